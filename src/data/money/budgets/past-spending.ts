import { addDays, addMonths, type DayRange } from '@/domain/calendar/days';
import type { Currency } from '@/domain/money/currency';

import type { Reader } from '../../store/reader';
import { type CategoryTotal, totalsWithin } from '../sums/category-totals';

interface Wanted {
  currency: Currency;
  categoryIds: string[];
}

const MAX_REMEMBERED = 200;
const remembered = new Map<string, CategoryTotal[]>();

async function rememberedTotals(
  db: Reader,
  range: DayRange,
  wanted: Wanted,
): Promise<CategoryTotal[]> {
  const stamp = await db.number('select sum(stamp) from ledger_stamps where month <= ?', [
    range.to,
  ]);
  const key = JSON.stringify([stamp, range, wanted]);
  const totals = remembered.get(key) ?? (await totalsWithin(db, range, wanted)).categories;
  if (remembered.size >= MAX_REMEMBERED) {
    remembered.clear();
  }
  remembered.set(key, totals);
  return totals;
}

/**
 * Spending over a long range, in up to two totals a category. Foreign entries convert one by one,
 * so the part before last month is worked out once and kept until something in it changes.
 */
export async function pastSpending(
  db: Reader,
  { from, to }: DayRange,
  wanted: Wanted,
): Promise<CategoryTotal[]> {
  const recent = addMonths(db.today, -1, 1);
  const [old, lately] = await Promise.all([
    from < recent
      ? rememberedTotals(db, { from, to: to < recent ? to : addDays(recent, -1) }, wanted)
      : [],
    to >= recent ? totalsWithin(db, { from: from > recent ? from : recent, to }, wanted) : null,
  ]);
  return [...old, ...(lately?.categories ?? [])];
}
