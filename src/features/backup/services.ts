import type { Store } from '@/data/store/store';
import type { BackupServices } from '@/data/sync/backup';
import { deviceCipher } from '@/platform/cipher';
import { secrets } from '@/platform/secrets';

import { serverOf } from '../shared/server';

export function backupServices(store: Store): BackupServices {
  return { server: serverOf(store), secrets, cipher: deviceCipher };
}
