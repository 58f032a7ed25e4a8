import { randomUUID } from 'expo-crypto';
import { AppState } from 'react-native';

import type { CopyReason } from '@/domain/sync/copies';
import { currentMoment } from '@/platform/clock';
import { saveCopy } from '@/platform/database/copies';
import { openCopyFile } from '@/platform/database/copy-files';
import { connectTo, type DeviceConnection, openConnection } from '@/platform/database/sqlite';
import { deviceLocale } from '@/platform/locale';

import { takeWorthSnapshot } from './areas/money/worth/snapshot';
import { startDay } from './engine/store/area-steps';
import type { Store } from './engine/store/store';
import { openStore } from './open-store';

export const DATABASE_NAME = 'life.db';

const MINUTE_MS = 60_000;
// Long enough for Home to have its figures before the snapshot takes a turn at the database.
const SNAPSHOT_DELAY_MS = 1500;

const connections = new WeakMap<Store, DeviceConnection>();

async function storeOn(connection: DeviceConnection): Promise<Store> {
  // An upgrade is one transaction, so a disk too full for the copy need not hold it up.
  const beforeUpgrade = (): Promise<unknown> =>
    saveCopy(connection.database, 'upgrade').catch(console.warn);
  try {
    const store = await openStore(
      { connection, clock: currentMoment, newId: randomUUID, beforeUpgrade },
      deviceLocale().region,
    );
    connections.set(store, connection);
    return store;
  } catch (error) {
    await connection.close();
    throw error;
  }
}

export async function openDeviceStore(name: string, onWaiting: () => void): Promise<Store> {
  return storeOn(await openConnection(name, onWaiting));
}

export async function openCopyStore(copy: string): Promise<Store> {
  return storeOn(await connectTo(await openCopyFile(copy)));
}

/** Returns the copy's name. It takes a reader's turn, so that no write is under way. */
export function copyDatabase(store: Store, reason: CopyReason): Promise<string> {
  const { database } = connections.get(store) as DeviceConnection;
  return store.read(() => saveCopy(database, reason));
}

/** Starts each day as it comes, until the returned function is called. */
export function followCalendar(store: Store): () => void {
  let startedDay: string | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let snapshotTimer: ReturnType<typeof setTimeout> | undefined;

  /** Runs on a timer, or at once if the user leaves before that. */
  function takeSnapshot(): void {
    clearTimeout(snapshotTimer);
    snapshotTimer = undefined;
    void store.run(takeWorthSnapshot);
  }

  async function startDayOnce(): Promise<void> {
    const { today, settings, plan } = store.context;
    // A change of plan or of the active records pauses or resumes some, so the day starts again.
    const day = JSON.stringify([today, plan, settings.activeChoice]);
    if (settings.onboarded && startedDay !== day) {
      startedDay = day;
      // In a transaction of its own, so that it can neither delay nor fail the start of the day.
      clearTimeout(snapshotTimer);
      snapshotTimer = setTimeout(takeSnapshot, SNAPSHOT_DELAY_MS);
      if (!(await store.run(startDay)).ok) {
        startedDay = undefined;
      }
    }
  }

  // Looking on each minute finds midnight in any time zone, and a trial's end, with one timer.
  function check(): void {
    clearTimeout(timer);
    timer = setTimeout(check, MINUTE_MS - (Date.now() % MINUTE_MS));
    store.checkClock();
    void startDayOnce();
  }

  const unsubscribe = store.subscribe(
    ({ contextChanged }) => contextChanged && void startDayOnce(),
  );
  const resumed = AppState.addEventListener('change', (state) => {
    if (state === 'active') {
      check();
    } else if (snapshotTimer !== undefined) {
      takeSnapshot();
    }
  });
  check();
  return () => {
    clearTimeout(timer);
    clearTimeout(snapshotTimer);
    unsubscribe();
    resumed.remove();
  };
}
