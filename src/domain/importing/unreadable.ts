export const MAX_FILE_BYTES = 50_000_000;
export const MAX_UNPACKED_BYTES = 200_000_000;
export const MAX_ROWS = 500_000;
export const MAX_COLUMNS = 250;
export const MAX_FILE_ACCOUNTS = 100;

export type Cause =
  | 'tooLarge'
  | 'unpacksTooLarge'
  | 'tooManyRows'
  | 'tooManyAccounts'
  | 'empty'
  | 'damaged'
  | 'openQuote'
  | 'protected'
  | 'pdf'
  | 'backup'
  | 'loopNeedsZip'
  | 'noDates'
  | 'noAmounts'
  | 'unknown';

/** Thrown by a reader for a file that cannot be imported at all. */
export class Unreadable extends Error {
  readonly reason: Cause;
  readonly line: number;

  constructor(reason: Cause, line = 0) {
    super(`Unreadable file: ${reason}`);
    this.reason = reason;
    this.line = line;
  }
}
