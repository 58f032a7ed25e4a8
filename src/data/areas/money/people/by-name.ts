import type { Change } from '@/data/engine/store/change';
import { type Minor, sumOf, ZERO } from '@/domain/money/amount';
import { type PersonShare, tidyShares, whollyFor } from '@/domain/money/people/shares';
import { refuseField } from '@/domain/refusal';

import type { Content } from '../content-columns';
import { personNamed } from './actions';

/** A shared cost as it is said, by people's names. Those who are new are added. */
export interface NamedSharing {
  /** Null is the user. Without an amount, each has an equal part of the rest. */
  between: { name: string | null; amount?: Minor }[];
  /** The user, unless given. */
  paidBy?: string;
}

/** What to add to a transaction or a repeat of `total`, for it to be shared so. */
export async function sharedByName(
  change: Change,
  total: Minor,
  { between, paidBy }: NamedSharing,
): Promise<Pick<Content, 'shares' | 'paidById'>> {
  const given = sumOf(between.map(({ amount = ZERO }) => amount));
  const hasRest = between.length === 0 || between.some(({ amount }) => amount === undefined);
  if (hasRest ? given > total : given !== total) {
    refuseField('shares', { code: 'splitsDoNotAddUp' });
  }
  const shares: PersonShare[] = [];
  for (const { name, amount = null } of between) {
    shares.push({ personId: name === null ? null : (await personNamed(change, name)).id, amount });
  }
  const paidById = paidBy ? (await personNamed(change, paidBy)).id : null;
  return { shares: tidyShares(shares), paidById };
}

/** What makes a transaction money lent or paid back to this person or, unless `isOut`, had from them. */
export async function handedOverByName(
  change: Change,
  name: string,
  isOut: boolean,
): Promise<Pick<Content, 'type' | 'shares' | 'categoryId'>> {
  const { id } = await personNamed(change, name);
  return { type: isOut ? 'expense' : 'income', shares: whollyFor(id), categoryId: null };
}
