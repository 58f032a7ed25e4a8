import { type BudgetStatus, budgetMonth } from '@/data/areas/money/budgets/month';
import { IS_LOGGED } from '@/data/areas/money/ledger-tables';
import { listCategories } from '@/data/areas/money/lists';
import { firstTransactionDay } from '@/data/areas/money/sums/balances';
import {
  type PeriodTotals,
  totalsOver,
  totalsWithin,
} from '@/data/areas/money/sums/category-totals';
import type { Reader } from '@/data/engine/store/reader';
import { type DayRange, daysBetween, overlapOf } from '@/domain/calendar/days';
import { median } from '@/domain/collections';
import { type Minor, minor } from '@/domain/money/amount';
import { firstVisibleDay } from '@/domain/plans/limits';
import { earlierSpans, slicesOf, type Span } from '@/domain/review/spans';

const TOP_CATEGORIES = 3;
/** A span in which the ledger began later than this is only a part of one. */
const DAYS_OF_GRACE = 3;

export interface MoneyReview extends Pick<PeriodTotals, 'spending' | 'income'> {
  /** Without an expense other than its bills, low spending says nothing about the span. */
  isLogged: boolean;
  /** The median of the spans before in which spending was logged. */
  usual: Minor | null;
  /** For each slice up to today. */
  spentBySlice: Minor[];
  /** `name` is null for no category, and for unlogged spending. */
  largest: { categoryId: string | null; name: string | null; amount: Minor }[];
  /** As they stand in the month that the span ends in. None for a year. */
  budgets: BudgetStatus[];
}

export async function isSpendingLogged(db: Reader, { from, to }: DayRange): Promise<boolean> {
  const sql = `select exists (select 1 from transactions where deleted_at is null
    and day between ? and ? and type = 'expense' and ${IS_LOGGED})`;
  return (await db.number(sql, [from, to])) === 1;
}

async function usualSpending(db: Reader, span: Span, whole: DayRange): Promise<Minor | null> {
  const firstRecord = (await firstTransactionDay(db)) ?? db.today;
  const earlier = earlierSpans(span, whole, db.today, db.settings).filter(
    ({ from }) =>
      from >= firstVisibleDay(db.plan, db.today) && daysBetween(from, firstRecord) <= DAYS_OF_GRACE,
  );
  const [totals, logged] = await Promise.all([
    totalsOver(db, earlier),
    Promise.all(earlier.map((range) => isSpendingLogged(db, range))),
  ]);
  const amounts = totals.filter((_, at) => logged[at]).map(({ spending }) => spending.amount);
  return amounts.length > 0 ? minor(Math.round(median(amounts))) : null;
}

export async function moneyReview(db: Reader, span: Span, whole: DayRange): Promise<MoneyReview> {
  const passed = overlapOf(whole, { from: whole.from, to: db.today });
  const slices = slicesOf(span, whole).filter(({ from }) => from <= db.today);
  const [totals, bySlice, isLogged, usual, categories, month] = await Promise.all([
    totalsWithin(db, passed),
    totalsOver(
      db,
      slices.map((slice) => overlapOf(slice, passed)),
    ),
    isSpendingLogged(db, passed),
    usualSpending(db, span, whole),
    listCategories(db),
    span === 'year' ? null : budgetMonth(db, passed.to),
  ]);
  const largest = totals.categories
    .filter(({ kind, amount }) => kind === 'expense' && amount > 0)
    .slice(0, TOP_CATEGORIES)
    .map(({ categoryId, amount }) => ({
      categoryId,
      name: categories.find(({ id }) => id === categoryId)?.name ?? null,
      amount,
    }));
  return {
    spending: totals.spending,
    income: totals.income,
    isLogged,
    usual,
    spentBySlice: bySlice.map(({ spending }) => spending.amount),
    largest,
    budgets: month?.budgets ?? [],
  };
}
