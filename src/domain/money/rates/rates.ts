import { type Day, earlierOf } from '../../calendar/days';
import type { Minor, Money } from '../amount';
import type { Currency } from '../currency';
import { convertAt } from './convert';
import { type DatedRate, rateOn, type RateSeries } from './history';

export const RATE_BASE: Currency = 'USD';

export interface Converted {
  amount: Minor;
  /** The day is earlier than a currency's first rate, which was used instead. */
  approximate: boolean;
  /** The date of the older of the two rates. Null when no rate was needed. */
  ratesAsOf: Day | null;
}

export function exactly(amount: Minor): Converted {
  return { amount, approximate: false, ratesAsOf: null };
}

/** The dated rates of some currencies. */
export class Rates {
  private readonly series: ReadonlyMap<Currency, RateSeries>;
  // Sums walk through the ledger in order of day, so most look-ups repeat the one before.
  private readonly lastFound = new Map<Currency, { day: Day; found: DatedRate | null }>();

  constructor(series: ReadonlyMap<Currency, RateSeries>) {
    this.series = series;
  }

  on(currency: Currency, day: Day): DatedRate | null {
    if (currency === RATE_BASE) {
      return { day, rate: 1 };
    }
    const last = this.lastFound.get(currency);
    if (last?.day === day) {
      return last.found;
    }
    const series = this.series.get(currency);
    const found = series ? rateOn(series, day) : null;
    this.lastFound.set(currency, { day, found });
    return found;
  }

  /** Null when either currency has no rate at all. */
  convert(money: Money, target: Currency, day: Day): Converted | null {
    if (money.currency === target || money.amount === 0) {
      return exactly(money.amount);
    }
    const from = this.on(money.currency, day);
    const to = this.on(target, day);
    if (!from || !to) {
      return null;
    }
    return {
      amount: convertAt(money, from.rate, target, to.rate),
      approximate: from.day > day || to.day > day,
      ratesAsOf: earlierOf(from.day, to.day),
    };
  }
}
