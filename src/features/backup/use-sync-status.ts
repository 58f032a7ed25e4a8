import { useLive } from '@/data/engine/live/live';
import type { BackupLink } from '@/data/online/backup/link';
import { isLevel } from '@/data/transfer/sync/unsent';

import { type Activity, useActivity } from './activity';

export type SyncStatus =
  | Exclude<Activity['phase'], 'idle'>
  | 'waiting'
  | 'down'
  | 'up'
  | 'synced'
  | 'stopped';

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
