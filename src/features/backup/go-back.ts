import { router } from 'expo-router';

import { copyDatabase, DATABASE_NAME } from '@/data/device-store';
import type { Store } from '@/data/engine/store/store';
import { BACKUP_LINK } from '@/data/online/backup/link';
import { deviceValues, putBackDeviceValues } from '@/data/transfer/copies/going-back';
import { removeOldCopies, replaceWithCopy } from '@/platform/database/copies';

import { openSession } from '../shared/session';

/**
 * Reopens the app on a copy, having first copied what it has now. Sync is turned off, since it
 * would bring back all that came later. False if nothing was changed.
 */
export async function goBackTo(store: Store, copy: string): Promise<boolean> {
  await copyDatabase(store, 'goingBack');
  const values = await store.read(deviceValues);
  let isReplaced = false;
  router.dismissTo('/');
  await openSession(DATABASE_NAME, {
    async whileClosed() {
      isReplaced = await replaceWithCopy(DATABASE_NAME, copy).then(
        () => true,
        () => false,
      );
    },
    async prepare(reopened) {
      if (isReplaced) {
        await reopened.run(putBackDeviceValues, { ...values, [BACKUP_LINK.key]: 'null' });
      }
    },
  });
  await removeOldCopies();
  return isReplaced;
}
