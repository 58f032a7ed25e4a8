import { convertMoney } from '@/data/areas/rates/load';
import type { Reader } from '@/data/engine/store/reader';
import type { Day } from '@/domain/calendar/days';
import { courseOf, isSure } from '@/domain/money/ahead/forecast';
import { afterSpending, firstDayToAfford, safeToSpend } from '@/domain/money/ahead/safe-to-spend';
import type { Minor, Money } from '@/domain/money/amount';

import { factsAhead, spendingGauge } from './facts';
import { outlook } from './outlook';

/** Amounts are in the base currency. */
export interface Affordability {
  /** Safe to spend as it is. */
  safe: Minor;
  /** What it would be after spending that today. Below zero, the answer is no. */
  left: Minor;
  daily: Minor;
  until: Day;
  /** If not today: the first day from which it would fit, as far as safe to spend looks. */
  fitsFrom: Day | null;
}

export async function affordability(
  db: Reader,
  price: Money,
): Promise<Affordability | 'noBalance' | 'noRate'> {
  const [{ isKnown, total }, facts, cost] = await Promise.all([
    outlook(db),
    factsAhead(db),
    convertMoney(db, price, db.settings.baseCurrency, db.today),
  ]);
  if (!isKnown || !cost) {
    return isKnown ? 'noRate' : 'noBalance';
  }
  const range = { from: db.today, to: facts.horizon };
  const course = courseOf(spendingGauge(db, facts), facts.events.filter(isSure), range);
  const after = afterSpending(course, cost.amount);
  const { lowest, daily, until } = safeToSpend(after);
  return {
    safe: total.amount,
    left: lowest.value,
    daily,
    until,
    fitsFrom: firstDayToAfford(after),
  };
}
