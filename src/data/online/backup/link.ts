import * as v from 'valibot';

import type { Change } from '@/data/engine/store/change';
import type { Local, Reader } from '@/data/engine/store/reader';
import { STOP_REASONS } from '@/data/transfer/sync/stop';

import { signedInAccount } from '../api/owner';

const linkRule = v.object({
  userId: v.string(),
  vaultId: v.string(),
  /** When this device was last level with the vault. */
  syncedAt: v.nullable(v.number()),
  stopped: v.nullable(v.picklist(STOP_REASONS)),
  /** When the runs began to fail, and when the last one did. */
  failing: v.optional(v.object({ since: v.number(), until: v.number() })),
});
export type BackupLink = v.InferOutput<typeof linkRule>;

/** The backup that this device takes part in. It outlasts signing out, and serves only its owner. */
export const BACKUP_LINK: Local<BackupLink | null> = {
  key: 'backup',
  rule: v.fallback(v.nullable(linkRule), null),
};

export async function activeBackup(db: Reader): Promise<BackupLink | null> {
  const [account, link] = await Promise.all([signedInAccount(db), db.getLocal(BACKUP_LINK)]);
  return link?.userId === account?.userId ? link : null;
}

/** Does nothing if the device has left that vault meanwhile. */
export async function noteSyncResult(
  change: Change,
  vaultId: string,
  stopped: BackupLink['stopped'],
): Promise<void> {
  const link = await change.getLocal(BACKUP_LINK);
  if (link?.vaultId === vaultId) {
    const syncedAt = stopped ? link.syncedAt : change.now;
    await change.setLocal(BACKUP_LINK, { ...link, syncedAt, stopped, failing: undefined });
  }
}

export async function noteSyncFailure(change: Change, vaultId: string): Promise<void> {
  const link = await change.getLocal(BACKUP_LINK);
  if (link?.vaultId === vaultId) {
    const failing = { since: link.failing?.since ?? change.now, until: change.now };
    await change.setLocal(BACKUP_LINK, { ...link, failing });
  }
}
