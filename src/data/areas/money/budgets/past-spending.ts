import type { Reader } from '@/data/engine/store/reader';
import { addDays, addMonths, type DayRange, laterOf } from '@/domain/calendar/days';
import type { Currency } from '@/domain/money/currency';

import { type CategoryTotal, totalsWithin } from '../sums/category-totals';

interface Wanted {
  currency: Currency;
  categoryIds: string[];
}

/**
 * Spending over a long range, in up to two totals a category. Foreign entries convert one by one,
 * so each part is kept until something in it changes. The recent part changes most, and is short.
 */
export async function pastSpending(
  db: Reader,
  { from, to }: DayRange,
  wanted: Wanted,
): Promise<CategoryTotal[]> {
  const recent = addMonths(db.today, -1, 1);
  const parts = [
    { from, to: to < recent ? to : addDays(recent, -1) },
    { from: laterOf(from, recent), to },
  ].filter((part) => part.from <= part.to);
  const totals = await Promise.all(
    parts.map((part) => db.keep(part.to, totalsWithin, part, wanted)),
  );
  return totals.flatMap(({ categories }) => categories);
}
