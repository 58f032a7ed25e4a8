import * as v from 'valibot';

import { newestRateDay, storeRateFiles } from '@/data/areas/rates/fetched';
import type { Local, Reader } from '@/data/engine/store/reader';
import { type Day, fromEpochDay } from '@/domain/calendar/days';
import type { RateFile, RateSource } from '@/domain/money/rates/rate-file';

import { failedWith } from '../api/failure';
import type { Server } from '../api/server';

const READ_EVERY_MS = 12 * 3_600_000;

const READ_AT: Local<number> = { key: 'rates.read-at', rule: v.fallback(v.number(), 0) };

/** It sends no token and names no currency, so it tells the server nothing about the user. */
function serverRateSource(server: Server, since: Day): RateSource<{ history?: RateFile[] }> {
  return { latest: () => server.callPublic('get /fx/latest', { query: { since } }) };
}

async function isDue(db: Reader): Promise<boolean> {
  return Math.abs(db.now - (await db.getLocal(READ_AT))) >= READ_EVERY_MS;
}

/** The history comes in pages. The latest file is stored last, or it would shut the rest out. */
async function catchUp(server: Server): Promise<void> {
  const since = fromEpochDay(await server.store.read(newestRateDay));
  const { history = [], ...latest } = await serverRateSource(server, since).latest();
  const advanced = await server.save(storeRateFiles, ...history);
  if (advanced && history.every(({ timestamp }) => timestamp < latest.timestamp)) {
    return catchUp(server);
  }
  await server.save(storeRateFiles, latest);
}

/** Reads the server's rates, with the days missed, if twelve hours have passed since the last time. */
export async function refreshRates(server: Server): Promise<void> {
  if (!(await server.store.read(isDue))) {
    return;
  }
  await catchUp(server).catch((error: unknown) => {
    if (!failedWith(error, 'no_rates')) {
      throw error;
    }
  });
  await server.save((change) => change.setLocal(READ_AT, change.now));
}
