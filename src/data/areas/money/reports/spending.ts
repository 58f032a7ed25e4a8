import type { Reader } from '@/data/engine/store/reader';
import { addDays, type DayRange, FIRST_DAY, laterOf, overlapOf } from '@/domain/calendar/days';
import { byId } from '@/domain/collections';
import type { Minor } from '@/domain/money/amount';
import { moneyMonthOf } from '@/domain/money/months';
import { sumTotals, type Total } from '@/domain/money/rates/total';
import { periodBefore } from '@/domain/money/worth/periods';
import { firstVisibleDay } from '@/domain/plans/limits';

import { IS_LOGGED } from '../ledger-tables';
import { NO_CATEGORY } from '../ledger/filter';
import { type Category, listCategories } from '../lists';
import { firstTransactionDay } from '../sums/balances';
import {
  type CategoryTotal,
  type PeriodTotals,
  totalsOver,
  totalsWithin,
} from '../sums/category-totals';

/** The part of a range that the plan shows, up to today. Null when that leaves nothing. */
export function reportedRange(db: Reader, range: DayRange): DayRange | null {
  const visible = firstVisibleDay(db.plan, db.today);
  const { from, to } = overlapOf(range, { from: visible, to: db.today });
  return from <= to ? { from, to } : null;
}

export interface CategoryLine extends CategoryTotal {
  category: Category | null;
}

export interface CategoryReport extends PeriodTotals {
  categories: CategoryLine[];
  /** Spending by category over as many days of the period before. */
  before: (DayRange & { spent: Record<string, Minor> }) | null;
}

/** Null unless the period before is on record and within the plan. */
async function spentBefore(db: Reader, asked: DayRange): Promise<CategoryReport['before']> {
  const { from, to } = periodBefore(asked, db.today, db.settings.monthStartDay);
  if (asked.from === FIRST_DAY || from < firstVisibleDay(db.plan, db.today)) {
    return null;
  }
  const lines = (await totalsWithin(db, { from, to })).categories.filter(
    ({ kind }) => kind === 'expense',
  );
  const spent = Object.fromEntries(
    lines.map((line) => [line.categoryId ?? NO_CATEGORY, line.amount]),
  );
  return lines.length > 0 ? { from, to, spent } : null;
}

/** Null when there is nothing to report. */
export async function categoryReport(db: Reader, asked: DayRange): Promise<CategoryReport | null> {
  const range = reportedRange(db, asked);
  if (!range) {
    return null;
  }
  const [totals, list, before] = await Promise.all([
    totalsWithin(db, range),
    listCategories(db),
    spentBefore(db, asked),
  ]);
  const known = byId(list);
  const categories = totals.categories.map((total) => ({
    ...total,
    category: known.get(total.categoryId ?? '') ?? null,
  }));
  return categories.length > 0 ? { ...totals, categories, before } : null;
}

export interface MonthLine extends Omit<PeriodTotals, 'categories'> {
  /** The whole month, of which the range may hold only a part. */
  month: DayRange;
  /** Without anything typed or imported, its figures are only those of its repeats. */
  isLogged: boolean;
}

export interface MonthReport {
  /** Oldest first, from the month of the first transaction. */
  months: MonthLine[];
  income: Total;
  spending: Total;
}

const LOGGED = `select exists (select 1 from transactions where deleted_at is null
    and day between value ->> 'from' and value ->> 'to' and ${IS_LOGGED}) as logged
  from json_each(?)`;

/** Income against spending. Null when there is nothing to report. */
export async function monthReport(db: Reader, asked: DayRange): Promise<MonthReport | null> {
  const range = reportedRange(db, asked);
  const first = await firstTransactionDay(db);
  if (!range || !first || first > range.to) {
    return null;
  }
  const { monthStartDay, baseCurrency } = db.settings;
  const wholeMonths: DayRange[] = [];
  for (
    let month = moneyMonthOf(laterOf(first, range.from), monthStartDay);
    month.from <= range.to;
    month = moneyMonthOf(addDays(month.to, 1), monthStartDay)
  ) {
    wholeMonths.push(month);
  }
  const ranges = wholeMonths.map((month) => overlapOf(month, range));
  const [totals, logged] = await Promise.all([
    totalsOver(db, ranges),
    db.values<number>('logged', LOGGED, [JSON.stringify(ranges)]),
  ]);
  if (totals.every(({ categories }) => categories.length === 0)) {
    return null;
  }
  return {
    months: totals.map(({ categories: _categories, ...line }, index) => ({
      ...line,
      month: wholeMonths[index] as DayRange,
      isLogged: logged[index] === 1,
    })),
    income: sumTotals(
      baseCurrency,
      totals.map(({ income }) => income),
    ),
    spending: sumTotals(
      baseCurrency,
      totals.map(({ spending }) => spending),
    ),
  };
}
