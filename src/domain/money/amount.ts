import type { Brand } from 'valibot';

import { parseDecimal, type NumberMarks, type Parsed } from '../decimal';
import { type Currency, exponentOf } from './currency';

/** A whole number of a currency's minor unit: 1250 is 12.50 EUR or 1,250 JPY. */
export type Minor = number & Brand<'Minor'>;

/** Marks the result of arithmetic on amounts as an amount. It must be a whole number. */
export function minor(units: number): Minor {
  return units as Minor;
}

export const ZERO = minor(0);

export function sumOf(amounts: readonly Minor[]): Minor {
  return minor(amounts.reduce((sum: number, amount) => sum + amount, 0));
}

export interface Money {
  amount: Minor;
  currency: Currency;
}

/** Thirteen digits: room for a house in rupiah, and for 900 such amounts in one exact sum. */
export const MAX_AMOUNT = minor(9_999_999_999_999);

interface AmountRules {
  allowZero?: boolean;
  allowNegative?: boolean;
}

/** Reads what a person typed in an amount field. */
export function parseAmount(
  text: string,
  currency: Currency,
  marks: NumberMarks,
  { allowZero = false, allowNegative = false }: AmountRules = {},
): Parsed<Minor> {
  const parsed = parseDecimal(text, exponentOf(currency), marks);
  if (!parsed.ok) {
    return parsed;
  }
  if (Math.abs(parsed.value) > MAX_AMOUNT) {
    return { ok: false, problem: { code: 'tooLarge' } };
  }
  if (parsed.value < 0 && !allowNegative) {
    return { ok: false, problem: { code: allowZero ? 'negative' : 'notPositive' } };
  }
  if (parsed.value === 0 && !allowZero) {
    return { ok: false, problem: { code: 'notPositive' } };
  }
  return { ok: true, value: minor(parsed.value) };
}

/** Plain decimal text with a point and no grouping, such as `-1234.50`. */
export function toDecimalText({ amount, currency }: Money): string {
  const exponent = exponentOf(currency);
  const digits = String(Math.abs(amount)).padStart(exponent + 1, '0');
  const whole = digits.slice(0, digits.length - exponent);
  const fraction = exponent > 0 ? `.${digits.slice(-exponent)}` : '';
  return `${amount < 0 ? '-' : ''}${whole}${fraction}`;
}
