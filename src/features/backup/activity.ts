import { create } from 'zustand';

import type { SyncProgress } from '@/data/transfer/sync/run';

export interface Activity {
  phase: 'idle' | 'syncing' | 'offline' | 'failed';
  progress: SyncProgress | null;
  syncNow: () => void;
  /** The backup's own screen is open, so restoring needs no offer. */
  onScreen: boolean;
}

/** What the background service is doing, for the screens that show it. */
export const useActivity = create<Activity>(() => ({
  phase: 'idle',
  progress: null,
  syncNow: () => undefined,
  onScreen: false,
}));
