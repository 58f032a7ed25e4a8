import * as v from 'valibot';

import { fromEpochDay } from '@/domain/calendar/days';
import { type Currency, isCurrency } from '@/domain/money/currency';
import type { DatedRate } from '@/domain/rates/history';
import { type RateFile, rateFileSchema } from '@/domain/rates/rate-file';
import { RATE_BASE } from '@/domain/rates/rates';
import { validate } from '@/domain/validation';

import type { Change } from '../store/change';
import type { Local } from '../store/reader';
import { bundledRateSource } from './bundled';

const DAY_SECONDS = 86_400;

const NEWEST_TIMESTAMP: Local<number> = { key: 'rates.newest', rule: v.fallback(v.number(), 0) };
const datedRatesRule = v.fallback(v.array(v.object({ day: v.string(), rate: v.number() })), []);

/** A value per currency, so that a conversion reads only the two it needs. */
export function fetchedRates(currency: Currency): Local<DatedRate[]> {
  return { key: `rates.${currency}`, rule: datedRatesRule };
}

/** Keeps a source's file on this device under its own date. False if it is not the newest seen. */
export async function storeRateFile(change: Change, received: RateFile): Promise<boolean> {
  const { timestamp, rates } = validate(rateFileSchema, received);
  const bundled = await bundledRateSource.latest();
  // A file dated in the future would shut out every real one until then.
  const isFuture = timestamp > change.now / 1000 + DAY_SECONDS;
  const newest = Math.max(bundled.timestamp, await change.getLocal(NEWEST_TIMESTAMP));
  if (isFuture || timestamp <= newest) {
    return false;
  }
  await change.setLocal(NEWEST_TIMESTAMP, timestamp);
  const day = fromEpochDay(Math.floor(timestamp / DAY_SECONDS));
  for (const [currency, rate] of Object.entries(rates)) {
    if (isCurrency(currency) && currency !== RATE_BASE) {
      const earlier = (await change.getLocal(fetchedRates(currency))).filter(
        (stored) => stored.day !== day,
      );
      await change.setLocal(fetchedRates(currency), [...earlier, { day, rate }]);
    }
  }
  return true;
}
