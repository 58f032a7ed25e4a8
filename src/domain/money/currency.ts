import * as iso4217 from 'dinero.js/currencies';

/** An ISO 4217 code in capitals. */
export type Currency = string;

// `Intl` gives display digits, which differ from ISO 4217 for COP, HUF and IDR among others.
// The ariary and the ouguiya divide by five, yet ISO 4217 writes both with two decimals.
const EXPONENTS = new Map<Currency, number>(
  Object.values(iso4217).map(({ code, base, exponent }) => [code, base === 10 ? exponent : 2]),
);

export const CURRENCIES: readonly Currency[] = [...EXPONENTS.keys()];

export function isCurrency(code: string): boolean {
  return EXPONENTS.has(code);
}

/** How many decimals the currency has. */
export function exponentOf(currency: Currency): number {
  const exponent = EXPONENTS.get(currency);
  if (exponent === undefined) {
    throw new RangeError(`Unknown currency ${currency}`);
  }
  return exponent;
}
