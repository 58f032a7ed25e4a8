import type { Currency } from '@/domain/money/currency';
import { RATE_BASE } from '@/domain/money/rates/rates';
import type { useText } from '@/i18n';
import type { NumberFormats } from '@/i18n/number-formats';

const SHOWN_DIGITS = 6;

/** One unit of `per` buys `rate` units of `currency`. */
export interface Equation {
  per: Currency;
  currency: Currency;
  rate: number;
}

/** Turns a pair the way people quote it: per dollar, or else per unit of the dearer currency. */
export function asQuoted(equation: Equation): Equation {
  const { per, currency, rate } = equation;
  const isUsual = per === RATE_BASE || (currency !== RATE_BASE && rate >= 1);
  return isUsual ? equation : { per: currency, currency: per, rate: 1 / rate };
}

export function rateText(rate: number, format: NumberFormats): string {
  return format.number(rate, Math.max(0, SHOWN_DIGITS - 1 - Math.floor(Math.log10(rate))));
}

export function equationWords(
  { t, format }: ReturnType<typeof useText>,
  { per, currency, rate }: Equation,
): string {
  return t('money.rates.equation', { per, currency, rate: rateText(rate, format) });
}
