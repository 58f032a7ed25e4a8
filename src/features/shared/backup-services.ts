import type { Store } from '@/data/engine/store/store';
import type { BackupServices } from '@/data/online/backup/backup';
import { deviceCipher } from '@/platform/security/cipher';
import { secrets } from '@/platform/security/secrets';

import { serverOf } from './server';

export function backupServices(store: Store): BackupServices {
  return { server: serverOf(store), secrets, cipher: deviceCipher };
}
