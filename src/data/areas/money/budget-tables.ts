import { amountIn, currency, day, owner } from '@/data/engine/schema/columns';
import { flag, table, together } from '@/data/engine/schema/table';

export const budgetTables = {
  budgets: table({ categoryId: owner('categories') }),
  /** A budget's terms from one month on, so that changing them never rewrites past months. */
  budget_limits: table({
    budgetId: owner('budgets'),
    fromMonth: day,
    ...together({ amount: amountIn('currency'), currency }),
    rollover: flag(),
  }),
};

type BudgetTables = typeof budgetTables;
declare module '@/data/engine/schema/rows' {
  interface Tables extends BudgetTables {}
}
