import type { Reader } from '@/data/engine/store/reader';
import type { Day, DayRange } from '@/domain/calendar/days';
import { type Minor, minor, ZERO } from '@/domain/money/amount';
import type { Currency } from '@/domain/money/currency';
import { spreadOver } from '@/domain/money/instalments/parts';

import { type Plan, plansWithin } from '../instalment-plans';
import { type Share, sharesOf } from './shares';

/** It comes from the purchase with this id. */
export type SpreadShare = Share & { id: string };

function spread({ id, day, parts }: Plan, shares: Share[]): SpreadShare[] {
  const sizesOf = (wholes: Minor[]): Minor[][] => [
    wholes.map((whole) => minor(0 - whole)),
    ...spreadOver(parts, wholes),
  ];
  const originals = sizesOf(shares.map(({ original }) => original.amount));
  const values = sizesOf(shares.map(({ converted }) => converted?.amount ?? ZERO));
  return [{ day }, ...parts].flatMap((part, row) =>
    shares.map(({ original, converted, ...share }, at) => ({
      ...share,
      id,
      day: part.day,
      original: { ...original, amount: originals[row]?.[at] ?? ZERO },
      converted: converted && { ...converted, amount: values[row]?.[at] ?? ZERO },
    })),
  );
}

/**
 * What to add to a sum of transactions so that it takes instalments one part a month: each purchase
 * is taken back from its day, and its parts are put on theirs, at the purchase's rate.
 */
export async function spreadShares(
  db: Reader,
  range: DayRange,
  target: Currency,
): Promise<SpreadShare[]> {
  const isWithin = ({ day }: { day: Day }): boolean => range.from <= day && day <= range.to;
  const plans = await plansWithin(db, range);
  const shares = await sharesOf(db, plans, target, () => 1);
  return plans
    .flatMap((plan) => spread(plan, shares.splice(0, plan.splits?.length ?? 1)))
    .filter(isWithin);
}
