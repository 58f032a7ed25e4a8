import fc from 'fast-check';
import { expect, test } from 'vitest';

import { addDays } from '../../calendar/days';
import { sumOf } from '../amount';
import { partsOf } from './parts';
import { quoteOf, readQuoteText } from './quote';

const read = (text) =>
  readQuoteText({ price: '', each: '', count: '12', paid: '', ...text }, 'USD', {
    decimal: '.',
    group: ',',
  });

test.each([
  [{ price: '1200' }, 120_000, { count: 12 }],
  [{ each: '100' }, 120_000, { count: 12 }],
  [{ price: '1000', each: '333.34', count: '3' }, 100_000, { count: 3 }],
  [{ price: '1200', each: '115', paid: '5' }, 80_500, { count: 12, paid: 5, interest: 18_000 }],
])('%o leaves %i to pay, and reads back the same', (text, amount, instalments) => {
  const { value } = read(text);
  expect(value).toEqual({ amount, instalments });
  expect(quoteOf(value).price).toBe(Number(text.price ?? 1200) * 100);
});

test.each([
  [{}, 'price', 'required'],
  [{ price: '1200', each: '90' }, 'each', 'lessThanPrice'],
  [{ price: '1200', count: '1' }, 'count', 'outOfRange'],
  [{ price: '1200', paid: '12' }, 'paid', 'outOfRange'],
  [{ price: '0.05' }, 'count', 'tooMany'],
])('%o is refused at %s', (text, field, code) => {
  expect(read(text)).toMatchObject({ field, problem: { code } });
});

test('whatever is refunded or paid off, and in whatever order, the parts add up to the purchase', () => {
  const day = fc.integer({ min: -30, max: 400 }).map((days) => addDays('2027-01-31', days));
  const amount = fc.integer({ min: 1, max: 500_000 });
  const refunds = fc.array(fc.record({ day, amount }), { maxLength: 4 });
  fc.assert(
    fc.property(
      amount,
      fc.integer({ min: 2, max: 24 }),
      refunds,
      fc.option(day),
      (whole, count, back, paidOffOn) => {
        const bought = { day: '2027-01-31', amount: whole, instalments: { count } };
        const numbered = (order) =>
          partsOf(bought, order, paidOffOn).filter(({ number }) => number);
        expect(sumOf(partsOf(bought, back, paidOffOn).map((part) => part.amount))).toBe(whole);
        expect(numbered([...back].reverse())).toEqual(numbered(back));
      },
    ),
    { seed: 1 },
  );
});
