import type * as native from './storage';

// The browser's file system has no shared memory for WAL. One tab owns the file, so it keeps its lock.
export const JOURNAL_PRAGMAS: typeof native.JOURNAL_PRAGMAS =
  'pragma locking_mode = exclusive; pragma journal_mode = truncate; pragma temp_store = memory';

const WAITING_NOTICE_MS = 500;

let claimed: Promise<void> | undefined;

/** The browser's file handles are exclusive, so a tab holds this lock until it closes. */
export const claimStorage: typeof native.claimStorage = (onWaiting) => {
  claimed ??= new Promise((resolve, reject) => {
    const notice = setTimeout(onWaiting, WAITING_NOTICE_MS);
    navigator.locks
      .request('database', () => {
        clearTimeout(notice);
        void navigator.storage.persist();
        resolve();
        return new Promise<never>(() => undefined);
      })
      .catch(reject);
  });
  return claimed;
};
