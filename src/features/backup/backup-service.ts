import { router } from 'expo-router';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useLive, useStore } from '@/data/engine/live/live';
import type { Store } from '@/data/engine/store/store';
import { ApiFailure, failedWith } from '@/data/online/api/failure';
import type { Account } from '@/data/online/api/owner';
import { createRunner } from '@/data/online/api/runner';
import { syncBackup } from '@/data/online/backup/backup';
import { activeBackup } from '@/data/online/backup/link';
import { takeRestoreOffer } from '@/data/online/backup/offer';
import { currentText } from '@/i18n';
import { confirm } from '@/ui/overlays/overlays';

import { backupServices } from '../shared/backup-services';
import { serverOf } from '../shared/server';
import { type Activity, useActivity } from './activity';

const AFTER_WRITE_MS = 2000;
const INTERVAL_MS = 120_000;

/** Keeps this device level with its backup until the returned function is called. */
function keepSyncing(store: Store): () => void {
  // A stop waits for the user, except that an update of the app may have lifted it.
  let triesStopped = true;
  let ended = false;
  const report = (activity: Partial<Activity>): unknown => ended || useActivity.setState(activity);

  const runner = createRunner(async () => {
    if (!triesStopped && (await store.read(activeBackup))?.stopped) {
      return;
    }
    report({ phase: 'syncing' });
    try {
      await syncBackup(backupServices(store), (progress) => report({ progress }));
      triesStopped = false;
      report({ phase: 'idle', progress: null });
    } catch (error) {
      const isOffline = failedWith(error, 'offline');
      if (!ended && !(error instanceof ApiFailure)) {
        console.error(error);
      }
      report({ phase: isOffline ? 'offline' : 'failed', progress: null });
      throw error;
    }
  }, INTERVAL_MS);

  function syncNow(): void {
    triesStopped = true;
    runner.request();
  }

  const unsubscribe = store.subscribe(({ writes }) => {
    if (store.schema.tableNames.some((table) => writes.has(table))) {
      runner.request(AFTER_WRITE_MS);
    }
  });
  // On leaving too: the system allows a few seconds, which is enough to send the last edit.
  const appState = AppState.addEventListener(
    'change',
    (state) => state !== 'inactive' && runner.request(),
  );
  report({ phase: 'idle', progress: null, syncNow });
  syncNow();
  return () => {
    ended = true;
    runner.stop();
    unsubscribe();
    appState.remove();
  };
}

/** Asks the server until it answers, and the user at most once. */
function offerRestore(store: Store, userId: string): () => void {
  const runner = createRunner(async () => {
    const isOffered = await takeRestoreOffer(serverOf(store), userId);
    runner.stop();
    const { t } = currentText();
    const question = {
      title: t('backup.sync.offerTitle'),
      message: t('backup.sync.offerMessage'),
      confirmLabel: t('backup.restore.title'),
      cancelLabel: t('backup.reminder.later'),
    };
    if (isOffered && !useActivity.getState().onScreen && (await confirm(question))) {
      router.push('/backup-restore');
    }
  }, INTERVAL_MS);
  runner.request();
  return runner.stop;
}

export function BackupService({ account: { userId } }: { account: Account }): null {
  const store = useStore();
  const link = useLive(activeBackup);
  const vaultId = link && link.vaultId;
  useEffect(() => {
    if (vaultId === undefined) {
      return undefined;
    }
    return vaultId ? keepSyncing(store) : offerRestore(store, userId);
  }, [store, userId, vaultId]);
  return null;
}
