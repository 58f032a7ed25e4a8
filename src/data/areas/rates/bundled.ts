import * as v from 'valibot';

import type { Currency } from '@/domain/money/currency';
import { type RateSeries, unpackHistory } from '@/domain/money/rates/history';
import { rateFileSchema, type RateSource } from '@/domain/money/rates/rate-file';

// Both files load on first use, so someone with one currency never pays for them.
export const bundledRateSource: RateSource = {
  latest: async () => v.parse(rateFileSchema, (await import('./bundle/latest.json')).default),
};

const unpacked = new Map<Currency, RateSeries>();

/** The history holds the latest file's day too. It is empty for a currency that it lacks. */
export async function bundledSeries(currency: Currency): Promise<RateSeries> {
  const history: Record<string, string> = (await import('./bundle/history.json')).default;
  const series = unpacked.get(currency) ?? unpackHistory(history[currency] ?? '0');
  unpacked.set(currency, series);
  return series;
}
