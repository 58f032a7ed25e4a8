export { LockGate } from './lock-gate';
export { LockRow } from './lock-row';
