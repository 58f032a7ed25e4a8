import { minor, type Money, ZERO } from '../amount';
import type { Currency } from '../currency';
import type { Converted } from './rates';

/** A sum in one currency. Its `ratesAsOf` is the date of the newest rate that went into it. */
export interface Total extends Converted, Money {
  /** What had no rate and is left out of `amount`, summed by currency. */
  notConverted: Money[];
}

export function emptyTotal(currency: Currency): Total {
  return { amount: ZERO, currency, approximate: false, ratesAsOf: null, notConverted: [] };
}

/** Adds `converted` to the total in place or, if it is null, lists `original` as not converted. */
export function addTo(total: Total, converted: Converted | null, original: Money): void {
  if (converted) {
    total.amount = minor(total.amount + converted.amount);
    total.approximate ||= converted.approximate;
    if ((converted.oldRatesOf ?? '') > (total.oldRatesOf ?? '')) {
      total.oldRatesOf = converted.oldRatesOf;
    }
    if ((converted.ratesAsOf ?? '') > (total.ratesAsOf ?? '')) {
      total.ratesAsOf = converted.ratesAsOf;
    }
    return;
  }
  const same = total.notConverted.find(({ currency }) => currency === original.currency);
  if (same) {
    same.amount = minor(same.amount + original.amount);
  } else {
    total.notConverted.push({ amount: original.amount, currency: original.currency });
  }
}

/** The parts must all be in `currency`. */
export function sumTotals(currency: Currency, parts: Total[]): Total {
  const total = emptyTotal(currency);
  for (const part of parts) {
    addTo(total, part, part);
    for (const money of part.notConverted) {
      addTo(total, null, money);
    }
  }
  return total;
}
