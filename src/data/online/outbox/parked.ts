import * as v from 'valibot';

import type { Change } from '@/data/engine/store/change';
import type { Local, Reader } from '@/data/engine/store/reader';

import type { Wire } from '../api/contract';
import { dataOwner, signedInAccount } from '../api/owner';
import type { Server } from '../api/server';
import { EVENTS_PER_UPLOAD, unsentEvents } from './xp';

export type ParkedXp = Record<string, Wire<'XpEvent'>[]>;

/** By account, XP that had not been uploaded when its records were erased. It says nothing of them. */
const PARKED: Local<ParkedXp> = {
  key: 'xp.parked',
  rule: v.fallback(v.record(v.string(), v.array(v.custom<Wire<'XpEvent'>>(Boolean))), {}),
};

/** What must outlive this database, so that its owner loses no XP when someone else erases it. */
export async function xpToPark(db: Reader): Promise<ParkedXp> {
  const [parked, owner] = await Promise.all([db.getLocal(PARKED), dataOwner(db)]);
  if (!owner || owner.status === 'deleted') {
    return parked;
  }
  const { userId } = owner;
  return { ...parked, [userId]: [...(parked[userId] ?? []), ...(await unsentEvents(db, userId))] };
}

export function parkXp(change: Change, parked: ParkedXp): Promise<void> {
  return change.setLocal(PARKED, parked);
}

export async function sendParkedXp(server: Server): Promise<void> {
  const [account, parked] = await server.store.read((db) =>
    Promise.all([signedInAccount(db), db.getLocal(PARKED)]),
  );
  const { [account?.userId ?? '']: own, ...others } = parked;
  if (!own) {
    return;
  }
  for (let start = 0; start < own.length; start += EVENTS_PER_UPLOAD) {
    const events = own.slice(start, start + EVENTS_PER_UPLOAD);
    await server.call('post /xp', { json: { events } });
  }
  await server.save(parkXp, others);
}
