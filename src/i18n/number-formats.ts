import { cached } from '@/domain/cached';
import type { NumberMarks } from '@/domain/decimal';
import { type Minor, toDecimalText } from '@/domain/money/amount';
import { type Currency, exponentOf } from '@/domain/money/currency';

export interface MoneyStyle {
  /** Puts a plus before amounts above zero. */
  signed?: boolean;
  /** Rounds to whole units. */
  whole?: boolean;
}

export interface NumberFormats {
  marks: NumberMarks;
  money: (amount: Minor, currency: Currency, style?: MoneyStyle) => string;
  /** An amount as it would be typed in a field: no symbol and no grouping. */
  amountInput: (amount: Minor, currency: Currency) => string;
  /** The same for any other number. */
  numberInput: (value: number) => string;
  currencySymbol: (currency: Currency) => string;
  number: (value: number, maxDecimals?: number) => string;
  /** 0.25 is 25%. */
  percent: (fraction: number) => string;
}

// Hermes on iOS ignores `signDisplay`, and Intl's minus is a hyphen.
function withSign(value: number, size: string, signed = false): string {
  if (!/[1-9]/.test(size)) {
    return size;
  }
  if (value < 0) {
    return `−${size}`;
  }
  return signed ? `+${size}` : size;
}

export function numberFormats(locale: string): NumberFormats {
  const currencyFormat = (currency: Currency, digits: number): Intl.NumberFormat =>
    new Intl.NumberFormat(locale, {
      style: 'currency',
      currency,
      minimumFractionDigits: digits,
      maximumFractionDigits: digits,
    });
  const exact = cached((currency: Currency) => currencyFormat(currency, exponentOf(currency)));
  const rounded = cached((currency: Currency) => currencyFormat(currency, 0));
  const plain = cached(
    (digits: number) => new Intl.NumberFormat(locale, { maximumFractionDigits: digits }),
  );
  const percent = cached((style: 'percent') => new Intl.NumberFormat(locale, { style }));
  const sampleMarks = plain(2).format(1_234_567.5).replace(/\d/g, '');
  const marks: NumberMarks = {
    decimal: sampleMarks.endsWith(',') ? ',' : '.',
    group: sampleMarks.charAt(0),
  };

  return {
    marks,
    money(amount, currency, { signed, whole } = {}) {
      const units = Math.abs(amount) / 10 ** exponentOf(currency);
      // Rounded here because Hermes rounds halves to even.
      const size = whole
        ? rounded(currency).format(Math.round(units))
        : exact(currency).format(units);
      return withSign(amount, size, signed);
    },
    amountInput: (amount, currency) =>
      toDecimalText({ amount, currency }).replace('.', marks.decimal),
    numberInput: (value) => String(value).replace('.', marks.decimal),
    currencySymbol: (currency) =>
      rounded(currency)
        .format(0)
        .replace(/[\d\s]/g, ''),
    number: (value, maxDecimals = 2) => withSign(value, plain(maxDecimals).format(Math.abs(value))),
    percent: (fraction) => withSign(fraction, percent('percent').format(Math.abs(fraction))),
  };
}
