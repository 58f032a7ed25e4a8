import type { Reader } from '@/data/engine/store/reader';
import { addDays, type Day, dayParts, daysBetween } from '@/domain/calendar/days';
import { type Minor, minor, ZERO } from '@/domain/money/amount';
import { usualSecondPayday } from '@/domain/money/budgets/halves';
import type { Currency } from '@/domain/money/currency';

import { type Category, listCategories } from '../lists';
import { runningRules } from '../repeats/terms';
import { firstTransactionDay } from '../sums/balances';
import { type CategoryTotal, type TotalsOptions, totalsWithin } from '../sums/category-totals';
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

/** By category, largest first: a month's spending at the recent pace. Empty with under a month of records. */
export async function usualByCategory(
  db: Reader,
  options: TotalsOptions,
): Promise<Map<string | null, Minor>> {
  const first = await firstTransactionDay(db);
  const days = Math.min(RECENT_DAYS, daysBetween(first ?? db.today, db.today) + 1);
  if (days < DAYS_A_MONTH) {
    return new Map();
  }
  const range = { from: addDays(db.today, 1 - days), to: db.today };
  const { categories } = await totalsWithin(db, range, options);
  return new Map(
    categories
      .filter(({ kind }) => kind === 'expense')
      .map(({ categoryId, amount }) => [
        categoryId,
        minor(Math.round((amount * DAYS_A_MONTH) / days)),
      ]),
  );
}

/** To help choose a limit. */
export async function usualSpending(
  db: Reader,
  categoryId: string,
  currency: Currency,
): Promise<Minor> {
  return (
    (await usualByCategory(db, { currency, categoryIds: [categoryId] })).get(categoryId) ?? ZERO
  );
}

/**
 * The day for a budget's second half: another budget's, or that of pay that repeats twice a month.
 * Null where nothing suggests two paydays, not even a month that starts on one.
 */
export async function likelySecondPayday(db: Reader): Promise<number | null> {
  const { monthStartDay } = db.settings;
  const [budgets, incomes] = await Promise.all([
    db.rows('budgets'),
    runningRules(db, ({ type }) => type === 'income'),
  ]);
  const paydays = incomes
    .filter(({ schedule }) => schedule.unit === 'month' && schedule.interval === 1)
    .flatMap(({ schedule, startsOn }) => schedule.monthDays ?? dayParts(startsOn).dayOfMonth);
  const usual = usualSecondPayday(monthStartDay);
  const [nearest] = (new Set(paydays).size > 1 ? paydays : [])
    .filter((day) => day !== monthStartDay)
    .sort((first, second) => Math.abs(first - usual) - Math.abs(second - usual));
  const chosen = budgets.find(({ secondPayday }) => secondPayday)?.secondPayday;
  const isPaidOften = incomes.some(({ schedule }) => schedule.unit === 'week');
  return chosen ?? nearest ?? (monthStartDay > 1 || isPaidOften ? usual : null);
}
