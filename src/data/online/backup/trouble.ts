import * as v from 'valibot';

import type { Change } from '@/data/engine/store/change';
import type { Local, Reader } from '@/data/engine/store/reader';
import { COPY_FOLDER } from '@/data/transfer/copies/folder';
import { DAY_MS } from '@/domain/calendar/days';

import { dataOwner } from '../api/owner';
import { activeBackup, BACKUP_LINK } from './link';

/** A weekend with no signal is no cause for alarm. */
const STALLED_AFTER_MS = 3 * DAY_MS;

/** The account whose deletion the user has read of. */
const DELETION_TOLD: Local<string | null> = {
  key: 'account.deletion-told',
  rule: v.fallback(v.nullable(v.string()), null),
};

export type Trouble =
  | 'accountDeleted'
  | 'signInEnded'
  | 'signInEndedSync'
  | 'stopped'
  | 'stalled'
  | 'folder';

/** What has stopped working without the user's asking. */
export async function backupTrouble(db: Reader): Promise<Trouble | null> {
  const [owner, link, active, folder] = await Promise.all([
    dataOwner(db),
    db.getLocal(BACKUP_LINK),
    activeBackup(db),
    db.getLocal(COPY_FOLDER),
  ]);
  if (owner?.status === 'expired') {
    return link?.userId === owner.userId ? 'signInEndedSync' : 'signInEnded';
  }
  if (owner?.status === 'deleted' && (await db.getLocal(DELETION_TOLD)) !== owner.userId) {
    return 'accountDeleted';
  }
  if (active?.stopped) {
    return 'stopped';
  }
  if (active?.failing && active.failing.until - active.failing.since >= STALLED_AFTER_MS) {
    return 'stalled';
  }
  return folder?.hasFailed ? 'folder' : null;
}

export async function markDeletionTold(change: Change): Promise<void> {
  await change.setLocal(DELETION_TOLD, (await dataOwner(change))?.userId ?? null);
}
