import { loadRates } from '@/data/areas/rates/load';
import type { Reader } from '@/data/engine/store/reader';
import type { DayRange } from '@/domain/calendar/days';
import { minor } from '@/domain/money/amount';
import type { Currency } from '@/domain/money/currency';

import { allInterest } from '../loan-books';
import type { Share } from './shares';

/** The interest within loans' payments, as spending. Each has its payment's id. */
export async function interestShares(
  db: Reader,
  { from, to }: DayRange,
  target: Currency,
  sign: 1 | -1 = 1,
): Promise<(Share & { id: string })[]> {
  const paid = (await allInterest(db)).filter(({ day }) => from <= day && day <= to);
  const rates = await loadRates(db, [target, ...paid.map(({ currency }) => currency)]);
  return paid.map(({ id, day, categoryId, amount, currency }) => {
    const original = { amount: minor(sign * amount), currency };
    const converted = rates.convert(original, target, day);
    return { id, day, type: 'expense', categoryId, original, converted };
  });
}
