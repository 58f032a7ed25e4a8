import * as v from 'valibot';

export const MIN_RATE = 1e-9;
export const MAX_RATE = 1e9;

const YEAR_2200 = 7_258_118_400;

/** One moment's rates per US dollar. `timestamp` is in seconds since 1970. */
export const rateFileSchema = v.object({
  timestamp: v.pipe(v.number(), v.minValue(0), v.ltValue(YEAR_2200)),
  base: v.literal('USD'),
  rates: v.record(v.string(), v.pipe(v.number(), v.finite(), v.gtValue(0))),
});
export type RateFile = v.InferOutput<typeof rateFileSchema>;

export interface RateSource<Extra = unknown> {
  latest(): Promise<RateFile & Extra>;
}
