import { create } from 'zustand';

import { DATABASE_NAME, openDeviceStore } from '@/data/device-store';
import type { Store } from '@/data/engine/store/store';
import { hideSnackbar } from '@/ui/overlays/overlays';

export type Session = { name: string } & (
  | { status: 'opening' }
  | { status: 'waiting' }
  | { status: 'failed'; error: unknown }
  | { status: 'open'; store: Store }
);

/** Which database file the app is showing, and how opening it went. */
export const useSession = create<Session>(() => ({ name: DATABASE_NAME, status: 'opening' }));

/** SQLite's name for a database with no file, so sample data can never reach the user's own. */
export const SAMPLE_DATABASE = ':memory:';

export function useIsSample(): boolean {
  return useSession(({ name }) => name === SAMPLE_DATABASE);
}

interface Steps {
  /** Runs once the old store is closed and before the next opens: the time to delete a file. */
  whileClosed?: () => Promise<void>;
  /** Runs on the new store before any screen sees it. */
  prepare?: (store: Store) => Promise<void>;
}

/** Closes the open store, if any, and opens the named file. Every screen starts afresh. */
export async function openSession(
  name: string,
  { whileClosed, prepare }: Steps = {},
): Promise<void> {
  const previous = useSession.getState();
  const report = (session: Session): void => useSession.setState(session, true);
  // Its Undo belongs to the store that is closing.
  hideSnackbar();
  report({ name, status: 'opening' });
  try {
    if (previous.status === 'open') {
      await previous.store.close();
    }
    await whileClosed?.();
    const store = await openDeviceStore(name, () => report({ name, status: 'waiting' }));
    await prepare?.(store).catch(async (error: unknown) => {
      await store.close();
      throw error;
    });
    report({ name, status: 'open', store });
  } catch (error) {
    report({ name, status: 'failed', error });
  }
}

/** Waits for a session that is opening. */
export function settledSession(): Promise<Session> {
  return new Promise((resolve) => {
    function check(session: Session): void {
      if (session.status !== 'opening') {
        stop();
        resolve(session);
      }
    }
    const stop = useSession.subscribe(check);
    check(useSession.getState());
  });
}
