import * as v from 'valibot';

import type { Change } from '@/data/engine/store/change';
import type { Local, Reader } from '@/data/engine/store/reader';
import { fromEpochDay } from '@/domain/calendar/days';
import { type Currency, isCurrency } from '@/domain/money/currency';
import type { DatedRate } from '@/domain/money/rates/history';
import { type RateFile, rateFileSchema } from '@/domain/money/rates/rate-file';
import { RATE_BASE } from '@/domain/money/rates/rates';
import { dayRule, validate } from '@/domain/validation';

import { bundledRateSource } from './bundled';

const DAY_SECONDS = 86_400;

const NEWEST_TIMESTAMP: Local<number> = { key: 'rates.newest', rule: v.fallback(v.number(), 0) };
const datedRatesRule = v.fallback(v.array(v.object({ day: dayRule, rate: v.number() })), []);

/** A value per currency, so that a conversion reads only the two it needs. */
export function fetchedRates(currency: Currency): Local<DatedRate[]> {
  return { key: `rates.${currency}`, rule: datedRatesRule };
}

async function newestTimestamp(db: Reader): Promise<number> {
  const bundled = await bundledRateSource.latest();
  return Math.max(bundled.timestamp, await db.getLocal(NEWEST_TIMESTAMP));
}

/** In days since 1970. */
export async function newestRateDay(db: Reader): Promise<number> {
  return Math.floor((await newestTimestamp(db)) / DAY_SECONDS);
}

/** Keeps a source's files on this device, each under its own date. False if none is the newest seen. */
export async function storeRateFiles(change: Change, ...received: RateFile[]): Promise<boolean> {
  const newest = await newestTimestamp(change);
  // A file dated in the future would shut out every real one until then.
  const files = received
    .map((file) => validate(rateFileSchema, file))
    .filter(({ timestamp }) => timestamp > newest && timestamp <= change.now / 1000 + DAY_SECONDS)
    .sort((one, other) => one.timestamp - other.timestamp);
  const last = files.at(-1);
  if (!last) {
    return false;
  }
  await change.setLocal(NEWEST_TIMESTAMP, last.timestamp);
  const dated = files.map(({ timestamp, rates }) => ({
    day: fromEpochDay(Math.floor(timestamp / DAY_SECONDS)),
    rates,
  }));
  for (const currency of new Set(files.flatMap(({ rates }) => Object.keys(rates)))) {
    if (isCurrency(currency) && currency !== RATE_BASE) {
      const held = await change.getLocal(fetchedRates(currency));
      const fresh = dated.flatMap(({ day, rates }) =>
        rates[currency] ? { day, rate: rates[currency] } : [],
      );
      const byDay = new Map([...held, ...fresh].map((point) => [point.day, point]));
      await change.setLocal(fetchedRates(currency), [...byDay.values()]);
    }
  }
  return true;
}
