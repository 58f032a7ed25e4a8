import { loadRates } from '@/data/areas/rates/load';
import { IN_LIST } from '@/data/engine/database/lists';
import type { Reader } from '@/data/engine/store/reader';
import { type Day, type DayRange, FIRST_DAY } from '@/domain/calendar/days';
import type { Minor } from '@/domain/money/amount';
import { type CategoryKind, UNLOGGED } from '@/domain/money/categories';
import type { Currency } from '@/domain/money/currency';
import { exactly } from '@/domain/money/rates/rates';
import { addTo, emptyTotal, sumTotals, type Total } from '@/domain/money/rates/total';

import { IS_SHARED } from '../people-tables';
import { unloggedWithin } from '../stated/differences';
import { spreadShares } from './instalments';
import { interestShares } from './interest';
import { toPieces, WITH_PIECES } from './periods';
import { SHAREABLE, type Shareable, sharesOf } from './shares';

export interface CategoryTotal extends Total {
  /** Null for transactions without a category, or whose category is gone. May be `UNLOGGED`. */
  categoryId: string | null;
  kind: CategoryKind;
}

export interface PeriodTotals extends DayRange {
  /** Expenses less refunds, and unlogged spending. */
  spending: Total;
  income: Total;
  /** Largest first. */
  categories: CategoryTotal[];
}

export interface TotalsOptions {
  /** The base currency unless given. */
  currency?: Currency;
  /** Counts only these categories. */
  categoryIds?: string[];
  /** Counts only transactions made in this currency. */
  madeIn?: Currency;
}

interface Sum {
  rangeIndex: number;
  isIncome: number;
  categoryId: string;
  amount: Minor | null;
}

const SUMS = `${WITH_PIECES}
  select range_index, k.is_income, k.category_id, (
    select sum(amount) from category_sums s
    where s.currency = k.currency and s.is_income = k.is_income and s.category_id = k.category_id
      and period between first_period and last_period) as amount
  from category_sums__keys k cross join pieces
  where k.currency = ? and (k.category_id ${IN_LIST} or ?)`;

// Each of these is rounded on its own, so no stored sum can stand in for them.
const FOREIGN = `select json_group_array(${SHAREABLE}) as list
  from transactions t indexed by transactions_by_currency
  where deleted_at is null and day between ? and ? and type in ('expense', 'income', 'refund')
    and currency in (
      select currency from category_sums__keys where currency != ? and currency = coalesce(?, currency))
    and (category_id ${IN_LIST} or ? or splits is not null)`;

const SHARED = `select json_group_array(${SHAREABLE}) as list
  from transactions t indexed by transactions_by_shared
  where deleted_at is null and ${IS_SHARED} and shares is not null and day between ? and ?
    and type in ('expense', 'income', 'refund') and currency = ?
    and (category_id ${IN_LIST} or ? or splits is not null)`;

function rangeFinder(ranges: DayRange[]): (day: Day) => number {
  const found = new Map<Day, number>();
  return (day) => {
    const index = found.get(day) ?? ranges.findIndex(({ from, to }) => from <= day && day <= to);
    found.set(day, index);
    return index;
  };
}

/** Spending and income, in all and by category, for ranges that ascend and do not overlap. */
export async function totalsOver(
  db: Reader,
  ranges: DayRange[],
  { currency = db.settings.baseCurrency, categoryIds, madeIn }: TotalsOptions = {},
): Promise<PeriodTotals[]> {
  const wanted = [JSON.stringify(categoryIds ?? []), Number(!categoryIds)];
  const span = { from: ranges[0]?.from ?? FIRST_DAY, to: ranges.at(-1)?.to ?? FIRST_DAY };
  const summed = (madeIn ?? currency) === currency ? currency : '';
  const [sums, [foreign], [shared], living, shortfalls, spread, interest] = await Promise.all([
    db.many<Sum>(['rangeIndex', 'isIncome', 'categoryId', 'amount'], SUMS, [
      toPieces(ranges),
      summed,
      ...wanted,
    ]),
    db.all<{ list: string }>(FOREIGN, [span.from, span.to, currency, madeIn ?? null, ...wanted]),
    db.all<{ list: string }>(SHARED, [span.from, span.to, summed, ...wanted]),
    db.values<string>('id', 'select id from categories where deleted_at is null'),
    categoryIds ? [] : unloggedWithin(db, span),
    spreadShares(db, span, currency),
    interestShares(db, span, currency),
  ]);
  const known = new Set<string | null>([...living, UNLOGGED]);
  const periods = ranges.map(() => new Map<string, CategoryTotal>());

  function totalFor(index: number, isIncome: boolean, id: string | null): CategoryTotal {
    const kind = isIncome ? 'income' : 'expense';
    const categoryId = known.has(id) ? id : null;
    const key = `${kind} ${categoryId}`;
    const total = periods[index]?.get(key) ?? { ...emptyTotal(currency), categoryId, kind };
    periods[index]?.set(key, total);
    return total;
  }

  for (const { rangeIndex, isIncome, categoryId, amount } of sums) {
    if (amount) {
      addTo(totalFor(rangeIndex, isIncome === 1, categoryId), exactly(amount), {
        amount,
        currency,
      });
    }
  }
  const rangeOf = rangeFinder(ranges);
  const shares = await sharesOf(
    db,
    [foreign, shared].flatMap((found) => JSON.parse(found?.list ?? '[]') as Shareable[]),
    currency,
    (type) => (type === 'refund' ? -1 : 1),
  );
  const parts = [...spread, ...interest].filter(
    ({ original }) => original.currency === (madeIn ?? original.currency),
  );
  for (const { day, type, categoryId, converted, original } of shares.concat(parts)) {
    if (!categoryIds || categoryIds.includes(categoryId ?? '')) {
      addTo(totalFor(rangeOf(day), type === 'income', categoryId), converted, original);
    }
  }
  const counted = shortfalls.filter((row) => row.currency === (madeIn ?? row.currency));
  if (counted.length > 0) {
    const rates = await loadRates(db, [currency, ...counted.map((row) => row.currency)]);
    for (const { day, unlogged, currency: held } of counted) {
      const original = { amount: unlogged, currency: held };
      const converted = rates.convert(original, currency, day);
      addTo(totalFor(rangeOf(day), false, UNLOGGED), converted, original);
    }
  }
  return ranges.map(({ from, to }, index) => {
    const categories = [...(periods[index]?.values() ?? [])]
      .filter(({ amount, notConverted }) => amount !== 0 || notConverted.length > 0)
      .sort((first, second) => second.amount - first.amount);
    const sumOf = (wantedKind: CategoryKind): Total =>
      sumTotals(
        currency,
        categories.filter(({ kind }) => kind === wantedKind),
      );
    return { from, to, spending: sumOf('expense'), income: sumOf('income'), categories };
  });
}

export async function totalsWithin(
  db: Reader,
  range: DayRange,
  options: TotalsOptions = {},
): Promise<PeriodTotals> {
  const [totals] = await totalsOver(db, [range], options);
  return totals as PeriodTotals;
}
