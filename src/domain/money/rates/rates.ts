import { type Day, daysBetween, earlierOf } from '../../calendar/days';
import type { Minor, Money } from '../amount';
import type { Currency } from '../currency';
import { convertAt } from './convert';
import { type DatedRate, type Rate, rateOn, type RateSeries } from './history';

export const RATE_BASE: Currency = 'USD';

export interface Converted {
  amount: Minor;
  /** The day is earlier than a currency's first rate, which was used instead. */
  approximate: boolean;
  /** The date of the older of the two rates. Null when no rate was needed. */
  ratesAsOf: Day | null;
  /** The date of a rate that was over a week old on the day that it served. */
  oldRatesOf?: Day;
}

/** A rate set by hand: one unit of `per` buys `rate` units of `currency`, and the other way round. */
export interface PairRate extends DatedRate {
  per: Currency;
  currency: Currency;
  /** It outlasts newer rates from other sources. */
  pinned: boolean;
}

/** `from` units of one currency are worth `to` units of another. */
export interface Parity {
  from: Rate;
  to: Rate;
  day: Day;
  approximate: boolean;
  isPinned?: boolean;
}

const FRESH_DAYS = 7;

function isOld(parity: Parity, day: Day): boolean {
  return parity.day !== day && !parity.isPinned && daysBetween(parity.day, day) > FRESH_DAYS;
}

export function exactly(amount: Minor): Converted {
  return { amount, approximate: false, ratesAsOf: null };
}

/** The dated rates of some currencies against the dollar, and those set by hand between them. */
export class Rates {
  private readonly series: ReadonlyMap<Currency, RateSeries>;
  private readonly byHand: readonly PairRate[];
  // Sums walk through the ledger in order of day, so most look-ups repeat the one before.
  private readonly lastFound = new Map<string, { day: Day; found: Parity | null }>();

  /** `byHand` is oldest first. */
  constructor(series: ReadonlyMap<Currency, RateSeries>, byHand: readonly PairRate[] = []) {
    this.series = series;
    this.byHand = byHand;
  }

  /** Null when the pair has no rate at all. */
  between(from: Currency, to: Currency, day: Day): Parity | null {
    const last = this.lastFound.get(from + to);
    if (last?.day === day) {
      return last.found;
    }
    const found = this.find(from, to, day);
    this.lastFound.set(from + to, { day, found });
    return found;
  }

  /** Null when the pair has no rate at all. */
  convert(money: Money, target: Currency, day: Day): Converted | null {
    if (money.currency === target || money.amount === 0) {
      return exactly(money.amount);
    }
    const parity = this.between(money.currency, target, day);
    return (
      parity && {
        amount: convertAt(money, parity.from, target, parity.to),
        approximate: parity.approximate,
        ratesAsOf: parity.day,
        oldRatesOf: isOld(parity, day) ? parity.day : undefined,
      }
    );
  }

  private find(from: Currency, to: Currency, day: Day): Parity | null {
    const published = this.published(from, to, day);
    const own = this.byHand.filter(
      ({ per, currency }) => (per === from && currency === to) || (per === to && currency === from),
    );
    const set = own.findLast((rate) => rate.day <= day) ?? (published ? undefined : own[0]);
    const isOutdated = published && !published.approximate && published.day > (set?.day ?? '');
    if (!set || (isOutdated && !set.pinned)) {
      return published;
    }
    const sides = set.per === from ? { from: 1, to: set.rate } : { from: set.rate, to: 1 };
    return {
      ...sides,
      day: set.day,
      approximate: set.day > day,
      isPinned: set.pinned || undefined,
    };
  }

  private published(from: Currency, to: Currency, day: Day): Parity | null {
    const [first, second] = [from, to].map((currency) => {
      const series = this.series.get(currency);
      return currency === RATE_BASE ? { day, rate: 1 } : series && rateOn(series, day);
    });
    if (!first || !second) {
      return null;
    }
    return {
      from: first.rate,
      to: second.rate,
      day: earlierOf(first.day, second.day),
      approximate: first.day > day || second.day > day,
    };
  }
}
