// A statement that writes many rows keeps a journal of its own, which would spill into a file.
export const JOURNAL_PRAGMAS: string =
  'pragma journal_mode = wal; pragma synchronous = full; pragma temp_store = memory';

/** A phone runs one copy of the app, so there is nobody to wait for. */
export async function claimStorage(_onWaiting: () => void): Promise<void> {}
