import { amountIn, currency, day, note, owner, reference } from '@/data/engine/schema/columns';
import { flag, json, oneOf, optional, table, together } from '@/data/engine/schema/table';
import { repeatSchema } from '@/domain/calendar/repeat';
import { REPEAT_TYPES } from '@/domain/money/repeats/occurrences';

export const budgetTables = {
  budgets: table({ categoryId: owner('categories') }),
  /** A budget's terms from one month on, so that changing them never rewrites past months. */
  budget_limits: table({
    budgetId: owner('budgets'),
    fromMonth: day,
    ...together({ amount: amountIn('currency'), currency }),
    rollover: flag(),
  }),
  repeats: table({
    ...together({
      type: oneOf(REPEAT_TYPES),
      amount: amountIn('currency'),
      currency,
      accountId: reference('accounts'),
      toAccountId: optional(reference('accounts')),
      /** What a transfer brings in another currency. Null follows each day's rate. */
      toAmount: optional(amountIn('toAccountId')),
    }),
    categoryId: optional(reference('categories')),
    note,
    ...together({
      schedule: json(repeatSchema),
      /** The schedule counts from here, which keeps its day of the month. */
      startsOn: day,
      /** Earlier days belong to what the rule was before an edit. */
      appliesFrom: day,
    }),
    endsOn: optional(day),
    /** Nothing earlier is still open, so reads need not walk the rule's whole life. */
    settledBefore: optional(day),
    /** Otherwise each occurrence waits for confirmation. */
    postsItself: flag(),
  }),
  /** What the user said about one occurrence. It has the same id as that occurrence's transaction. */
  repeat_exceptions: table(
    {
      repeatId: owner('repeats'),
      scheduledOn: day,
      skipped: flag(),
      dueDay: optional(day),
      ...together({ amount: optional(amountIn('currency')), currency: optional(currency) }),
      plannedDay: optional(day),
      confirmedOn: optional(day),
    },
    {
      indexes: { repeat: '(repeat_id, scheduled_on)' },
    },
  ),
};

type BudgetTables = typeof budgetTables;
declare module '@/data/engine/schema/rows' {
  interface Tables extends BudgetTables {}
}
