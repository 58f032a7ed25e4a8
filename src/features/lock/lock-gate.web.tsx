import type * as native from './lock-gate';

/** Anyone at an unlocked computer can read a page's storage, so a lock here would only pretend. */
export const LockGate: typeof native.LockGate = ({ children }) => children;
