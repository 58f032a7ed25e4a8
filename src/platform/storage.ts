export const JOURNAL_PRAGMAS: string = 'pragma journal_mode = wal; pragma synchronous = full';

/** A phone runs one copy of the app, so there is nobody to wait for. */
export async function claimStorage(_onWaiting: () => void): Promise<void> {}
