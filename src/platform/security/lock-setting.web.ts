import type * as native from './lock-setting';

// A browser has no app lock.
export const writeLockSetting: typeof native.writeLockSetting = () => Promise.resolve();
export const isLockOn: typeof native.isLockOn = () => Promise.resolve(false);
