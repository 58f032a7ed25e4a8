import { UNDONE } from '@/data/engine/schema/table';
import type { Change } from '@/data/engine/store/change';
import type { Reader } from '@/data/engine/store/reader';
import { byId } from '@/domain/collections';
import { mayBeOne } from '@/domain/money/matching/matcher';
import { pairKey } from '@/domain/money/matching/payment';
import { refuseField } from '@/domain/refusal';

import { billsWithIds } from './bills';
import { joinAsInstalment } from './instalments';
import { joinPairs } from './join';
import { notePair } from './pairs';
import { type Paid, paymentsWithIds } from './payments';

/** The list shows the newest, and older ones move up as these are answered. */
const DOUBTS_SHOWN = 100;

export interface Doubt {
  id: string;
  first: Paid;
  second: Paid;
}

const IS_THERE = (column: string): string =>
  `not exists (select 1 from transactions t where t.id = ${column}
    and t.deleted_at is not null and (t.deleted_at != ${UNDONE} or t.repeat_id is null))`;

async function doubtsWhere(db: Reader, where: string, args: string[]): Promise<Doubt[]> {
  const pairs = await db.rows('payment_pairs', {
    where: `state = 'doubt' and ${where} and ${IS_THERE('first_id')} and ${IS_THERE('second_id')}`,
    args,
    orderBy: 'day desc, id',
    limit: DOUBTS_SHOWN,
  });
  if (pairs.length === 0) {
    return [];
  }
  const ids = pairs.flatMap(({ firstId, secondId }) => [firstId, secondId]);
  const stored = byId(await paymentsWithIds(db, ids));
  const bills = await billsWithIds(
    db,
    ids.filter((id) => !stored.has(id)),
  );
  const payments = new Map([...stored, ...byId(bills)]);
  const apart = await db.rows('payment_pairs', { where: "state = 'apart'" });
  const settled = new Set(apart.map(({ firstId, secondId }) => pairKey(firstId, secondId)));
  return pairs.flatMap(({ id, firstId, secondId }) => {
    const [first, second] = [payments.get(firstId), payments.get(secondId)];
    const key = pairKey(firstId, secondId);
    const isOpen = first && second && !settled.has(key) && mayBeOne(first, second);
    settled.add(key);
    return isOpen ? [{ id, first, second }] : [];
  });
}

/** The pairs that may be one payment, the newest first. Until answered, both count. */
export function doubtsToCheck(db: Reader): Promise<Doubt[]> {
  return doubtsWhere(db, 'true', []);
}

export async function countDoubts(db: Reader): Promise<number> {
  return (await doubtsToCheck(db)).length;
}

export async function answerDoubt(change: Change, id: string, isSame: boolean): Promise<void> {
  const [doubt] = await doubtsWhere(change, 'id = ?', [id]);
  const { first, second } = doubt ?? refuseField('form', { code: 'missingRecord' });
  await change.update('payment_pairs', id, { deletedAt: UNDONE });
  if (!isSame) {
    await notePair(change, 'apart', first, second);
  } else if (!(await joinAsInstalment(change, first, second))) {
    await joinPairs(change, [[first, second]]);
  }
}
