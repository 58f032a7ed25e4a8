import fc from 'fast-check';
import { expect, test } from 'vitest';

import { MAX_AMOUNT, parseAmount, toDecimalText } from './amount';
import { CURRENCIES, exponentOf } from './currency';

const POINT = { decimal: '.', group: ',' };
const COMMA = { decimal: ',', group: '.' };

test.each([
  ['12.50', 'EUR', COMMA, 1250],
  ['12,50', 'USD', POINT, 1250],
  ['1,234', 'USD', POINT, 123_400],
  ['1.234', 'EUR', COMMA, 123_400],
  ['1.234,5', 'USD', POINT, 123_450],
  ['1 234,56', 'EUR', COMMA, 123_456],
  ['1,23,456.70', 'INR', POINT, 12_345_670],
  ['1.234', 'KWD', POINT, 1234],
  ['.5', 'USD', POINT, 50],
  [' 500 ', 'JPY', POINT, 500],
])('"%s" in %s is read exactly', (text, currency, marks, value) => {
  expect(parseAmount(text, currency, marks)).toEqual({ ok: true, value });
});

test.each([
  ['', 'USD', 'required'],
  ['0.00', 'USD', 'notPositive'],
  ['-5', 'USD', 'notPositive'],
  ['1.234', 'USD', 'tooManyDecimals'],
  ['12.000', 'USD', 'tooManyDecimals'],
  ['10.5', 'JPY', 'noDecimals'],
  ['1e9', 'USD', 'notANumber'],
  ['1.2.3', 'USD', 'notANumber'],
  ['999999999999', 'USD', 'tooLarge'],
])('"%s" in %s is refused as %s', (text, currency, code) => {
  expect(parseAmount(text, currency, POINT)).toMatchObject({ ok: false, problem: { code } });
});

test('decimals follow ISO 4217, not what is displayed', () => {
  expect(['COP', 'HUF', 'IDR', 'MGA', 'JPY', 'CLP', 'KWD'].map(exponentOf)).toEqual([
    2, 2, 2, 2, 0, 0, 3,
  ]);
});

test('any amount in any currency survives being written and read', () => {
  const amounts = fc.integer({ min: -MAX_AMOUNT, max: MAX_AMOUNT });
  fc.assert(
    fc.property(amounts, fc.constantFrom(...CURRENCIES), (amount, currency) => {
      const text = toDecimalText({ amount, currency });
      const parsed = parseAmount(text, currency, POINT, { allowZero: true, allowNegative: true });
      expect(parsed).toEqual({ ok: true, value: amount });
    }),
    { seed: 1, numRuns: 500 },
  );
});
