import type { Change } from '@/data/engine/store/change';
import { heirOf, repoint } from '@/data/engine/store/heirs';
import { deletedButUsed } from '@/data/engine/store/references';
import { byId } from '@/domain/collections';
import { RECOVERED_NAME } from '@/domain/money/names';
import { peopleIn, type PersonShare, sharedLike } from '@/domain/money/people/shares';

import { refundsOf } from '../ledger/refunds';

/**
 * One device can merge or delete a person while another still names them. Their payments then go to
 * the heir, and whoever has no heir comes back.
 */
export async function mendPeople(change: Change): Promise<void> {
  const deleted = await deletedButUsed(change, 'people');
  const people = byId(deleted.length > 0 ? await change.rows('people', { withDeleted: true }) : []);
  for (const person of deleted) {
    const heirId = heirOf(person.id, people);
    if (heirId) {
      await repoint(change, 'people', person.id, heirId);
    } else {
      const name = person.name || RECOVERED_NAME[change.settings.language];
      const revived = { name, movedToId: null, deletedAt: null };
      people.set(person.id, change.patch('people', person, revived));
    }
  }
}

const areSame = (first: PersonShare[] | null, second: PersonShare[] | null): boolean =>
  JSON.stringify(first) === JSON.stringify(second);

/** A refund that was shared as its purchase is stays so, when either of them changes. */
async function reshareRefunds(change: Change): Promise<void> {
  const earlier = byId(change.written('transactions').flatMap(({ before }) => before ?? []));
  const purchaseIds = change.written('transactions').flatMap(({ before, after }) => {
    const isChanged =
      before && (before.amount !== after.amount || !areSame(before.shares, after.shares));
    return isChanged && (before.shares ?? after.shares) ? (after.refundOfId ?? after.id) : [];
  });
  const refunds = purchaseIds.length > 0 ? await refundsOf(change, purchaseIds) : [];
  for (const refund of refunds) {
    const purchase = await change.find('transactions', refund.refundOfId ?? '');
    const { amount } = earlier.get(refund.id) ?? refund;
    if (
      purchase &&
      areSame(refund.shares, sharedLike(earlier.get(purchase.id) ?? purchase, amount))
    ) {
      change.patch('transactions', refund, { shares: sharedLike(purchase, refund.amount) });
    }
  }
}

export async function keepPeopleInStep(change: Change): Promise<void> {
  await reshareRefunds(change);
  const named = new Set([
    ...change.written('people').map(({ after }) => after.id),
    ...change.written('transactions').flatMap(({ after }) => peopleIn(after)),
  ]);
  const people = named.size > 0 ? await change.findAllEvenDeleted('people', [...named]) : null;
  if ([...(people?.values() ?? [])].some(({ deletedAt }) => deletedAt !== null)) {
    await mendPeople(change);
  }
}
