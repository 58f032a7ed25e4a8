import { IN_LIST } from '@/data/engine/database/lists';
import type { Row } from '@/data/engine/schema/rows';
import { UNDONE } from '@/data/engine/schema/table';
import type { Change } from '@/data/engine/store/change';
import { fingerprint } from '@/domain/importing/words';
import { pairKey } from '@/domain/money/matching/payment';

import type { Paid } from './payments';

type Member = Pick<Paid, 'id' | 'day'>;

/** Every device gives a pair the same id, and an answer another than its question. */
export async function notePair(
  change: Change,
  state: Row<'payment_pairs'>['state'],
  first: Member,
  second: Member,
): Promise<void> {
  const id = `${state}.${fingerprint(pairKey(first.id, second.id))}`;
  if (!(await change.find('payment_pairs', id))) {
    const values = { state, firstId: first.id, secondId: second.id, day: first.day };
    await change.put('payment_pairs', id, values);
  }
}

export async function dropDoubts(change: Change, paymentIds: string[]): Promise<void> {
  const ids = JSON.stringify(paymentIds);
  const where = `state = 'doubt' and (first_id ${IN_LIST} or second_id ${IN_LIST})`;
  const doubts =
    paymentIds.length > 0 ? await change.rows('payment_pairs', { where, args: [ids, ids] }) : [];
  doubts.forEach((doubt) => change.patch('payment_pairs', doubt, { deletedAt: UNDONE }));
}
