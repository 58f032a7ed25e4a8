import {
  amountIn,
  currency,
  day,
  dayOfMonth,
  owner,
  signedAmountIn,
} from '@/data/engine/schema/columns';
import { flag, oneOf, optional, table, together } from '@/data/engine/schema/table';

export const budgetTables = {
  budgets: table(
    {
      categoryId: owner('categories'),
      /** The day of the month until which half of the limit is held back. */
      secondPayday: optional(dayOfMonth),
    },
    { recoverable: { namedAfter: 'categoryId' } },
  ),
  /** A budget's terms from the month of one day on, so that changing them never rewrites the past. */
  budget_limits: table({
    budgetId: owner('budgets'),
    fromDay: optional(day),
    /** From version 1, in place of the day: the name of its month. */
    fromMonth: optional(day),
    ...together({ amount: amountIn('currency'), currency }),
    rollover: flag(),
    onlyThisMonth: flag(),
    /** Set when the user changed just that one. The other is as the limit before has it. */
    changes: optional(oneOf(['amount', 'rollover'])),
  }),
  /** What a budget gains or loses on a day: a merged category's rollover, or a move. */
  budget_carries: table({
    budgetId: owner('budgets'),
    day,
    ...together({ amount: signedAmountIn('currency'), currency }),
    /** One side of a move between budgets. It counts in its month, with or without rollover. */
    isMove: flag(),
  }),
};

type BudgetTables = typeof budgetTables;
declare module '@/data/engine/schema/rows' {
  interface Tables extends BudgetTables {}
}
