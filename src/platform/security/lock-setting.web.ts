import type * as native from './lock-setting';

// A browser has no app lock.
export const writeLockSetting: typeof native.writeLockSetting = () => Promise.resolve();
export const readLockSetting: typeof native.readLockSetting = () => Promise.resolve(false);
