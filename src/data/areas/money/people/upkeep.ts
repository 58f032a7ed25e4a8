import { IN_LIST } from '@/data/engine/database/lists';
import type { Change } from '@/data/engine/store/change';
import { heirOf, repoint } from '@/data/engine/store/heirs';
import { deletedButUsed } from '@/data/engine/store/references';
import { byId } from '@/domain/collections';
import { RECOVERED_NAME } from '@/domain/money/names';
import { isShared, type PersonShare, sharedLike } from '@/domain/money/people/shares';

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

/** A refund is shared as its purchase is, whichever came first, until the user shares it otherwise. */
async function shareRefunds(change: Change): Promise<void> {
  const written = new Map(change.written('transactions').map((one) => [one.after.id, one]));
  const purchaseIds = [...written.values()].flatMap(({ before, after }) =>
    before && !areSame(before.shares, after.shares) ? after.id : (after.refundOfId ?? []),
  );
  if (purchaseIds.length === 0) {
    return;
  }
  const purchases = byId(
    await change.rows('transactions', {
      where: `id ${IN_LIST} and type = 'expense'`,
      args: [JSON.stringify(purchaseIds)],
    }),
  );
  for (const refund of await refundsOf(change, [...purchases.keys()])) {
    const purchase = purchases.get(refund.refundOfId ?? '');
    const was = written.get(purchase?.id ?? '')?.before ?? purchase;
    const { before = refund } = written.get(refund.id) ?? {};
    const follows = before
      ? was && areSame(refund.shares, sharedLike(was, before.amount))
      : refund.updatedAt >= change.now &&
        areSame(refund.shares ?? was?.shares ?? null, was?.shares ?? null);
    if (purchase && follows) {
      change.patch('transactions', refund, { shares: sharedLike(purchase, refund.amount) });
    }
  }
}

export async function keepPeopleInStep(change: Change): Promise<void> {
  await shareRefunds(change);
  const mayNameDeleted =
    change.written('people').some(({ after }) => after.deletedAt !== null) ||
    change.written('transactions').some(({ after }) => isShared(after));
  if (mayNameDeleted) {
    await mendPeople(change);
  }
}
