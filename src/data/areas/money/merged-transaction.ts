import { type Minor, minor } from '@/domain/money/amount';
import { directionOf, refiled, rescaled, type TransactionType } from '@/domain/money/transactions';

import { type Content, PAYMENT_KEYS } from './content-columns';
import type { Told } from './sighting-columns';

type Stored = Omit<Content, 'type'> & {
  type: TransactionType;
  accountAmount: Minor;
  typedAmounts: ('accountAmount' | 'toAmount')[] | null;
  sightings: Told[] | null;
  deletedAt: number | null;
};

/** Makes one device's type and filing fit another's amount and accounts. */
function fitted(merged: Stored, later: Stored): Partial<Stored> {
  const { type, amount, splits, toAccountId, accountAmount } = merged;
  if (type === 'adjustment' || (type === 'transfer') !== (toAccountId !== null)) {
    const keys = [...PAYMENT_KEYS, 'typedAmounts' as const];
    return Object.fromEntries(keys.map((key) => [key, later[key]]));
  }
  return {
    accountAmount: minor(accountAmount && directionOf(type) * Math.abs(accountAmount)),
    ...(splits && refiled({ categoryId: null, splits: rescaled(splits, amount) }, () => undefined)),
  };
}

export function mendTransaction(merged: Stored, later: Stored, earlier: Stored): Partial<Stored> {
  // A deletion takes only the sources that its device knew of. Matching frees the rest.
  const deleted = [later, earlier].find(
    ({ deletedAt }) => deletedAt !== null && deletedAt === merged.deletedAt,
  );
  return { ...fitted(merged, later), sightings: (deleted ?? merged).sightings };
}
