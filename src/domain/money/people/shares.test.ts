import fc from 'fast-check';
import { expect, test } from 'vitest';

import { claimsOf, divide, ownAmountOf, sharedLike } from './shares';

const amounts = fc.integer({ min: 1, max: 1e9 });
const shares = fc.array(
  fc.record({ personId: fc.constantFrom(null, 'ana', 'luis'), amount: fc.option(amounts) }),
  { minLength: 1, maxLength: 6 },
);

test('the user’s part and what the others owe always make the whole', () => {
  fc.assert(
    fc.property(amounts, shares, (amount, between) => {
      const payment = { type: 'expense', amount, shares: between };
      const owed = claimsOf(payment).reduce((sum, claim) => sum + claim.amount, 0);
      expect(ownAmountOf(payment) + owed).toBe(amount);
      expect(Math.min(...divide(amount, between))).toBeGreaterThanOrEqual(0);
    }),
    { seed: 1 },
  );
});

test('a refund in full takes back exactly what each was charged', () => {
  fc.assert(
    fc.property(amounts, shares, (amount, between) => {
      const purchase = { type: 'expense', amount, shares: between };
      const refund = { type: 'refund', amount, shares: sharedLike(purchase, amount) };
      const undone = claimsOf(refund).map((claim) => ({ ...claim, amount: -claim.amount }));
      expect(new Set(undone)).toEqual(new Set(claimsOf(purchase)));
    }),
    { seed: 1 },
  );
});
