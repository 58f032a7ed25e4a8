import * as v from 'valibot';

import { currency, day } from '@/data/engine/schema/columns';
import { flag, optional, table, text, together } from '@/data/engine/schema/table';
import { MAX_RATE, MIN_RATE } from '@/domain/money/rates/rate-file';
import { because } from '@/domain/validation';

const rateRule = v.pipe(
  v.string(),
  v.check((rate) => Number(rate) >= MIN_RATE, because('notPositive')),
  v.check((rate) => Number(rate) <= MAX_RATE, because('tooLarge')),
);

export const rateTables = {
  /** Rates set by hand, as they were typed. */
  manual_rates: table(
    {
      ...together({
        currency,
        /** Units of `currency` for one of `per`, as decimal text. */
        rate: text(rateRule),
        /** Null in version 1, whose rates are against the dollar and move every pair of `currency`. */
        per: optional(currency),
      }),
      day,
      pinned: flag(),
    },
    { nameOf: (row) => `${row.per ?? 'USD'} / ${row.currency}`, recoverable: {} },
  ),
};

type RateTables = typeof rateTables;
declare module '@/data/engine/schema/rows' {
  interface Tables extends RateTables {}
}
