import * as v from 'valibot';

import type { Change } from '@/data/engine/store/change';
import type { Local } from '@/data/engine/store/reader';

import type { Server } from '../api/server';

/** The account that has had its one offer to restore on this device. */
const OFFERED_TO: Local<string> = { key: 'backup-offered', rule: v.fallback(v.string(), '') };

export function markOffered(change: Change, userId: string): Promise<void> {
  return change.setLocal(OFFERED_TO, userId);
}

/** True once per account and device, if the account has a backup that this device has not joined. */
export async function takeRestoreOffer(server: Server, userId: string): Promise<boolean> {
  const wasOffered = async (): Promise<boolean> =>
    (await server.store.read((db) => db.getLocal(OFFERED_TO))) === userId;
  if ((await wasOffered()) || !(await server.call('get /vault')).vault || (await wasOffered())) {
    return false;
  }
  await server.save(markOffered, userId);
  return true;
}
