export const STOP_REASONS = [
  // The wrong key, or a batch that was altered or moved.
  'unreadable',
  // A batch from a later version of the app.
  'newer',
  // The backup was deleted, or replaced from another device.
  'vaultGone',
  // The server lacks the first batches, and has no snapshot in their place.
  'rolledBack',
  'quotaFull',
  // The system moved the database to a new phone, which never gets the keychain's copy.
  'keyMissing',
] as const;
export type StopReason = (typeof STOP_REASONS)[number];

/** Sync cannot go on until the user acts. Unlike a network failure, trying again does not help. */
export class SyncStopped extends Error {
  readonly reason: StopReason;

  constructor(reason: StopReason) {
    super(`Sync stopped: ${reason}`);
    this.reason = reason;
  }
}
