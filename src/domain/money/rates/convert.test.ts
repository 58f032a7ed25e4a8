import fc from 'fast-check';
import { expect, it } from 'vitest';

import { exponentOf } from '../currency';
import { allocate, convertAt } from './convert';
import { Rates } from './rates';

it('rounds an exact half away from zero where floats would fall short', () => {
  expect(convertAt({ amount: 100, currency: 'USD' }, 1, 'EUR', 1.005)).toBe(101);
  expect(convertAt({ amount: -100, currency: 'USD' }, 1, 'EUR', 1.005)).toBe(-101);
  expect(convertAt({ amount: -1, currency: 'USD' }, 1, 'EUR', 0.1)).toBe(0);
});

it('agrees with whole-number arithmetic for any amount, rate and exponent', () => {
  const currency = fc.constantFrom('USD', 'JPY', 'KWD');
  const units = fc.oneof(
    fc.integer({ min: 1000, max: 1e6 }),
    fc.constantFrom(5000, 20_000, 12_500),
  );
  const amounts = fc.oneof(fc.integer({ min: 1, max: 9999 }), fc.integer({ min: 1, max: 2e9 }));
  fc.assert(
    fc.property(
      amounts,
      currency,
      currency,
      units,
      units,
      (amount, from, to, fromUnits, toUnits) => {
        const dividend = BigInt(amount) * BigInt(toUnits) * 10n ** BigInt(exponentOf(to));
        const divisor = BigInt(fromUnits) * 10n ** BigInt(exponentOf(from));
        const exact = dividend / divisor + ((dividend % divisor) * 2n >= divisor ? 1n : 0n);
        expect(convertAt({ amount, currency: from }, fromUnits / 1e4, to, toUnits / 1e4)).toBe(
          Number(exact),
        );
      },
    ),
    { seed: 1, numRuns: 3000 },
  );
});

it('shares a total without losing a unit', () => {
  fc.assert(
    fc.property(
      fc.nat(),
      fc.array(fc.integer({ min: 1, max: 1e9 }), { minLength: 1 }),
      (total, weights) => {
        expect(allocate(total, weights).reduce((sum, share) => sum + share)).toBe(total);
      },
    ),
    { seed: 1 },
  );
});

it('does not convert a currency that has no rate', () => {
  expect(
    new Rates(new Map()).convert({ amount: 5, currency: 'EUR' }, 'USD', '2027-01-06'),
  ).toBeNull();
});

it('names a rate that is over a week old on the day that it serves, unless it is pinned', () => {
  const set = { per: 'USD', currency: 'EUR', rate: 0.9, day: '2027-01-01' };
  const oldOn = (day, pinned = false) =>
    new Rates(new Map(), [{ ...set, pinned }]).convert({ amount: 90, currency: 'EUR' }, 'USD', day)
      .oldRatesOf;
  expect([oldOn('2027-01-08'), oldOn('2027-01-09'), oldOn('2027-01-09', true)]).toEqual([
    undefined,
    '2027-01-01',
    undefined,
  ]);
});
