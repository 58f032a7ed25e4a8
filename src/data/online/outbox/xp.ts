import { sha256 } from '@noble/hashes/sha2.js';
import { utf8ToBytes } from '@noble/hashes/utils.js';
import { base64urlnopad } from '@scure/base';

import { XP_COMPARISON } from '@/data/areas/xp/account-total';
import { deviceXp } from '@/data/areas/xp/totals';
import type { Change } from '@/data/engine/store/change';
import type { Reader } from '@/data/engine/store/reader';

import type { Wire } from '../api/contract';
import { signedInAccount } from '../api/owner';
import type { Server } from '../api/server';

export const EVENTS_PER_UPLOAD = 500;
const HASH_BYTES = 16;

interface Queued {
  id: string;
  wire: Wire<'XpEvent'>;
}

interface QueuedRow {
  id: string;
  updatedAt: number;
  deletedAt: number | null;
  /** Both are null in a deleted event that was restored, which holds only its id. */
  amount: number | null;
  earnedAt: number | null;
}

/** The local id says what earned the XP. The server gets a hash that all the account's devices share. */
function hashedId(userId: string, id: string): string {
  return base64urlnopad.encode(sha256(utf8ToBytes(`${userId}:${id}`)).slice(0, HASH_BYTES));
}

async function queuedFor(
  db: Reader,
  userId: string,
  cursor: string,
  limit: number,
): Promise<Queued[]> {
  const rows = await db.all<QueuedRow>(
    `select id, updated_at, deleted_at, amount, earned_at
     from xp_outbox cross join xp_events using (id)
     where xp_outbox.id > ? and (credited_to is null or credited_to = ?)
     order by xp_outbox.id limit ?`,
    [cursor, userId, limit],
  );
  return rows.map(({ id, updatedAt, deletedAt, amount, earnedAt }) => ({
    id,
    wire: {
      id: hashedId(userId, id),
      revision: updatedAt,
      amount: amount ?? 0,
      at: new Date(earnedAt ?? 0).toISOString(),
      voided: deletedAt !== null,
    },
  }));
}

async function queuedAfter(
  db: Reader,
  cursor: string,
  limit = EVENTS_PER_UPLOAD,
): Promise<Queued[]> {
  const account = await signedInAccount(db);
  return account ? queuedFor(db, account.userId, cursor, limit) : [];
}

export async function unsentEvents(db: Reader, userId: string): Promise<Wire<'XpEvent'>[]> {
  return (await queuedFor(db, userId, '', Number.MAX_SAFE_INTEGER)).map(({ wire }) => wire);
}

/** An event that changed while it was on its way stays in the queue. */
function dequeue(change: Change, delivered: Queued[]): Promise<void> {
  const revisions = Object.fromEntries(delivered.map(({ id, wire }) => [id, wire.revision]));
  return change.execute(
    `delete from xp_outbox where id in (
       select sent.key from json_each(?) as sent cross join xp_events on xp_events.id = sent.key
       where xp_events.updated_at = sent.value)`,
    [JSON.stringify(revisions)],
    ['xp_outbox'],
  );
}

/** Uploads the queue, and says whether it held anything. Safe to repeat or to run twice at once. */
export async function sendXp(server: Server): Promise<boolean> {
  let cursor = '';
  for (;;) {
    const queued = await server.store.read(queuedAfter, cursor);
    const last = queued.at(-1);
    if (!last) {
      return cursor !== '';
    }
    const events = queued.map(({ wire }) => wire);
    const { rejected } = await server.call('post /xp', { json: { events } });
    // A device whose clock runs ahead offers these again later.
    const early = new Set(
      rejected.filter(({ code }) => code === 'in_the_future').map(({ id }) => id),
    );
    await server.save(
      dequeue,
      queued.filter(({ wire }) => !early.has(wire.id)),
    );
    cursor = last.id;
  }
}

/** Null while XP waits to be uploaded. */
async function settledTotal(db: Reader): Promise<number | null> {
  return (await queuedAfter(db, '', 1)).length === 0 ? deviceXp(db) : null;
}

/** Makes the level on Home the one that the league and friends see. */
export async function compareXp(server: Server): Promise<void> {
  const device = await server.store.read(settledTotal);
  if (device === null) {
    return;
  }
  const { totalXp: account } = await server.call('get /me');
  await server.save(async (change) => {
    if ((await settledTotal(change)) === device) {
      const comparison = { account, device, at: change.now, day: change.today };
      await change.setLocal(XP_COMPARISON, account === device ? null : comparison);
    }
  });
}
