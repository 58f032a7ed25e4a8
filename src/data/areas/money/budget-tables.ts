import { amount, currency, day, note, reference } from '@/data/engine/schema/columns';
import { flag, json, oneOf, optional, table } from '@/data/engine/schema/table';
import { repeatSchema } from '@/domain/calendar/repeat';
import { REPEAT_TYPES } from '@/domain/money/repeats/occurrences';

export const budgetTables = {
  budgets: table({ categoryId: reference }),
  /** A budget's terms from one month on, so that changing them never rewrites past months. */
  budget_limits: table(
    { budgetId: reference, fromMonth: day, amount, currency, rollover: flag() },
    { mergeTogether: [['amount', 'currency']] },
  ),
  repeats: table(
    {
      type: oneOf(REPEAT_TYPES),
      amount,
      currency,
      accountId: reference,
      toAccountId: optional(reference),
      /** What a transfer brings in another currency. Null follows each day's rate. */
      toAmount: optional(amount),
      categoryId: optional(reference),
      note,
      schedule: json(repeatSchema),
      /** The schedule counts from here, which keeps its day of the month. */
      startsOn: day,
      /** Earlier days belong to what the rule was before an edit. */
      appliesFrom: day,
      endsOn: optional(day),
      /** Nothing earlier is still open, so reads need not walk the rule's whole life. */
      settledBefore: optional(day),
      /** Otherwise each occurrence waits for confirmation. */
      postsItself: flag(),
    },
    {
      mergeTogether: [
        ['type', 'amount', 'currency', 'accountId', 'toAccountId', 'toAmount'],
        ['schedule', 'startsOn', 'appliesFrom'],
      ],
    },
  ),
  /** What the user said about one occurrence. It has the same id as that occurrence's transaction. */
  repeat_exceptions: table(
    {
      repeatId: reference,
      scheduledOn: day,
      skipped: flag(),
      dueDay: optional(day),
      amount: optional(amount),
      currency: optional(currency),
      plannedDay: optional(day),
      confirmedOn: optional(day),
    },
    {
      indexes: { repeat: '(repeat_id, scheduled_on)' },
      mergeTogether: [['amount', 'currency']],
    },
  ),
};
