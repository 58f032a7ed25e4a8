import { useLive } from '@/data/store/live';
import type { Reader } from '@/data/store/reader';
import type { BackupLink } from '@/data/sync/link';
import { SYNC_POSITION } from '@/data/sync/position';
import { countUnsent } from '@/data/sync/unsent';

import { type Activity, useActivity } from './activity';

export type SyncStatus =
  | Exclude<Activity['phase'], 'idle'>
  | 'waiting'
  | 'down'
  | 'up'
  | 'synced'
  | 'stopped';

/** Marking rows as sent moves the position, and reading that makes this run again. */
async function isLevel(db: Reader): Promise<boolean> {
  return (await db.getLocal(SYNC_POSITION)) !== null && (await countUnsent(db)) === 0;
}

export function useSyncStatus({ stopped, syncedAt }: BackupLink): SyncStatus {
  const { phase, progress } = useActivity();
  const level = useLive(isLevel);
  if (stopped) {
    return 'stopped';
  }
  if (phase !== 'idle') {
    return progress?.direction ?? phase;
  }
  return level && syncedAt ? 'synced' : 'waiting';
}
