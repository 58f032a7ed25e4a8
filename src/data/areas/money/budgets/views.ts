import type { Reader } from '@/data/engine/store/reader';
import { addDays, type Day, daysBetween } from '@/domain/calendar/days';
import { type Minor, minor, ZERO } from '@/domain/money/amount';
import type { Currency } from '@/domain/money/currency';

import { type Category, listCategories } from '../lists';
import { firstTransactionDay } from '../sums/balances';
import { type CategoryTotal, totalsWithin } from '../sums/category-totals';
import { type BudgetMonth, budgetMonth } from './month';

export interface BudgetOverview extends BudgetMonth {
  /** The month's other spending, largest first. The category is null for what has none. */
  unbudgeted: { category: Category | null; spent: CategoryTotal }[];
}

export async function budgetOverview(db: Reader, day: Day): Promise<BudgetOverview> {
  const [month, categories] = await Promise.all([budgetMonth(db, day), listCategories(db)]);
  const range = { from: month.from, to: month.spentThrough };
  const unbudgeted = (await totalsWithin(db, range)).categories
    .filter(({ kind }) => kind === 'expense')
    .filter(({ categoryId }) => !month.budgets.some(({ category }) => category.id === categoryId))
    .map((spent) => ({
      spent,
      category: categories.find(({ id }) => id === spent.categoryId) ?? null,
    }));
  return { ...month, unbudgeted };
}

const RECENT_DAYS = 90;
const DAYS_A_MONTH = 30;

/** A month's spending at the recent pace, to help choose a limit. 0 with under a month of records. */
export async function usualSpending(
  db: Reader,
  categoryId: string,
  currency: Currency,
): Promise<Minor> {
  const first = await firstTransactionDay(db);
  const days = Math.min(RECENT_DAYS, daysBetween(first ?? db.today, db.today) + 1);
  if (days < DAYS_A_MONTH) {
    return ZERO;
  }
  const range = { from: addDays(db.today, 1 - days), to: db.today };
  const { spending } = await totalsWithin(db, range, { currency, categoryIds: [categoryId] });
  return minor(Math.round((spending.amount * DAYS_A_MONTH) / days));
}
