import { deviceXp } from '@/data/areas/xp/totals';
import { isStale, type Reads } from '@/data/engine/store/staleness';

import { refreshProfile } from './account/session';
import { createRunner } from './api/runner';
import type { Server } from './api/server';
import { refreshCircle } from './friends/circle';
import { currentStreak } from './friends/streak';
import { refreshStanding } from './leagues/standing';
import { sendParkedXp } from './outbox/parked';
import { compareXp, sendXp } from './outbox/xp';

const AFTER_SAVE_MS = 1500;
const CHECK_EVERY_MS = 15 * 60_000;

export interface Courier {
  /** Goes now, whatever the backoff: on opening, and on coming back to the app. */
  check(): void;
  stop(): void;
}

async function deliverXp(server: Server): Promise<void> {
  await sendParkedXp(server);
  if (await sendXp(server)) {
    await refreshStanding(server);
  }
  await compareXp(server);
}

/** One delivery, for work in the background. */
export async function deliverOnce(server: Server): Promise<void> {
  await server.call('put /me/streak', { json: await server.store.read(currentStreak) });
  await deliverXp(server);
}

/**
 * While someone is signed in, takes their XP and streak to the server, and brings back the plan,
 * the standing and the friends. It runs after saves, never inside them.
 */
export function startCourier(server: Server): Courier {
  let publishedStreak = '';
  let reads: Reads = { sources: new Set() };

  async function deliver(): Promise<void> {
    const streak = await server.store.read(async (db) => {
      reads = db;
      // The total stands for the queue, which a delivery itself writes.
      await deviceXp(db);
      return currentStreak(db);
    });
    if (JSON.stringify(streak) !== publishedStreak) {
      await server.call('put /me/streak', { json: streak });
      publishedStreak = JSON.stringify(streak);
    }
    await deliverXp(server);
  }

  async function collect(): Promise<void> {
    await refreshProfile(server);
    await refreshStanding(server);
    await refreshCircle(server);
  }

  // They back off apart, so that a refused upload cannot cost anyone their plan.
  const deliveries = createRunner(deliver, CHECK_EVERY_MS);
  const collections = createRunner(collect, CHECK_EVERY_MS);
  const unsubscribe = server.store.subscribe((event) => {
    if (isStale(reads, event)) {
      deliveries.request(AFTER_SAVE_MS);
    }
  });

  function check(): void {
    deliveries.request();
    collections.request();
  }

  check();
  return {
    check,
    stop() {
      unsubscribe();
      deliveries.stop();
      collections.stop();
    },
  };
}
