import type { Reader } from '@/data/engine/store/reader';
import { COPY_FOLDER } from '@/data/transfer/copies/folder';
import { DAY_MS } from '@/domain/calendar/days';

import { dataOwner } from '../api/owner';
import { activeBackup, BACKUP_LINK } from './link';

/** A weekend with no signal is no cause for alarm. */
const STALLED_AFTER_MS = 3 * DAY_MS;

export type Trouble = 'signInEnded' | 'signInEndedSync' | 'stopped' | 'stalled' | 'folder';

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
  if (active?.stopped) {
    return 'stopped';
  }
  if (active?.failing && active.failing.until - active.failing.since >= STALLED_AFTER_MS) {
    return 'stalled';
  }
  return folder?.hasFailed ? 'folder' : null;
}
