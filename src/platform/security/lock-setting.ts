import { File, Paths } from 'expo-file-system';

import { secrets } from './secrets';

/** A file beside the database, so that the system moves both to a new phone. The keychain stays. */
const marker = (): File => new File(Paths.document, 'app-lock');

export async function writeLockSetting(isOn: boolean): Promise<void> {
  const file = marker();
  if (isOn && !file.exists) {
    file.create();
  } else if (!isOn && file.exists) {
    file.delete();
  }
  await secrets.remove('app-lock');
}

async function readLockSetting(): Promise<boolean> {
  // Version 1.0 kept it in the keychain.
  if (!marker().exists && (await secrets.read('app-lock')) !== null) {
    await writeLockSetting(true);
  }
  return marker().exists;
}

/** A setting that cannot be read counts as on, since the owner can always get in. */
export function isLockOn(): Promise<boolean> {
  return readLockSetting().catch(() => true);
}
