import { DATABASE_NAME } from '@/data/device-store';
import { startDay } from '@/data/engine/store/area-steps';
import type { Store } from '@/data/engine/store/store';
import { signedInAccount } from '@/data/online/api/owner';
import { syncBackup } from '@/data/online/backup/backup';
import { deliverOnce } from '@/data/online/courier';
import { runInBackground } from '@/platform/lifecycle/background-task';
import { homeWidget } from '@/platform/widgets/home-widget';

import { refillReminders } from '../reminders';
import { backupServices } from '../shared/backup-services';
import { serverOf } from '../shared/server';
import { settledSession } from '../shared/session';
import { refreshWidget } from '../widgets';
import { startSession } from './start';

/**
 * The screens' own store, opened if there are none yet. The system runs this code in the same
 * JavaScript as the app, so there is one writer, and an open screen hears of every change.
 */
async function usersStore(): Promise<Store | null> {
  startSession();
  const session = await settledSession();
  const isUsable = session.status === 'open' && session.name === DATABASE_NAME;
  return isUsable && session.store.context.settings.onboarded ? session.store : null;
}

async function catchUp(store: Store): Promise<void> {
  await refreshWidget(store).catch(console.warn);
  await store.run(startDay);
  await refillReminders(store);
}

/** The network comes second, so that the rest is done even if the system ends a slow run. */
async function keepUp(store: Store): Promise<void> {
  await catchUp(store);
  const server = serverOf(store);
  if (server.unavailable || !(await store.read(signedInAccount))) {
    return;
  }
  try {
    await syncBackup(backupServices(store)).finally(() => deliverOnce(server));
  } finally {
    await catchUp(store);
  }
}

async function withUsersStore(work: (store: Store) => Promise<void>): Promise<void> {
  const store = await usersStore();
  if (store) {
    await work(store);
  }
}

export function serveInBackground(): void {
  runInBackground(() => withUsersStore(keepUp));
  homeWidget.serve(() => withUsersStore(catchUp));
}
