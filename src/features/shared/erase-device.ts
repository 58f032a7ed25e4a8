import { router } from 'expo-router';

import { DATABASE_NAME } from '@/data/device-store';
import type { Store } from '@/data/engine/store/store';
import { removeCopies } from '@/platform/database/copies';
import { deleteDatabase } from '@/platform/database/database-removal';
import { forgetSharedFiles } from '@/platform/files/share-file';
import { notifications } from '@/platform/notifications/notifications';
import { writeLockSetting } from '@/platform/security/lock-setting';
import { SECRET_NAMES } from '@/platform/security/secret-names';
import { secrets } from '@/platform/security/secrets';
import { homeWidget } from '@/platform/widgets/home-widget';

import { openSession, useSession } from './session';

async function removeEverything(): Promise<void> {
  await Promise.all(SECRET_NAMES.map((name) => secrets.remove(name)));
  await writeLockSetting(false);
  await deleteDatabase(DATABASE_NAME);
  await removeCopies();
  forgetSharedFiles();
  // With the store closed, nothing can set a reminder again.
  await notifications.clear();
  await homeWidget.show([], await homeWidget.ticks());
}

/**
 * Removes the user's records, copies, secrets, reminders, widget and shared files from this device, and reopens the
 * app empty. `prepare` runs on the new store before any screen sees it. False if a step failed.
 */
export async function eraseDevice(prepare?: (store: Store) => Promise<void>): Promise<boolean> {
  router.dismissTo('/');
  await openSession(DATABASE_NAME, { whileClosed: removeEverything, prepare });
  return useSession.getState().status === 'open';
}
