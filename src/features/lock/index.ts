export { HideAmountsRow } from './hide-amounts-row';
export { LockGate } from './lock-gate';
export { LockRow } from './lock-row';
