import * as v from 'valibot';

import { currency, day } from '@/data/engine/schema/columns';
import { table, text } from '@/data/engine/schema/table';
import { MAX_RATE, MIN_RATE } from '@/domain/money/rates/rate-file';
import { because } from '@/domain/validation';

const rateRule = v.pipe(
  v.string(),
  v.check((rate) => Number(rate) >= MIN_RATE, because('notPositive')),
  v.check((rate) => Number(rate) <= MAX_RATE, because('tooLarge')),
);

export const rateTables = {
  /** Rates set by hand, as decimal text: units of the currency per US dollar. */
  manual_rates: table({ currency, day, rate: text(rateRule) }),
};

type RateTables = typeof rateTables;
declare module '@/data/engine/schema/rows' {
  interface Tables extends RateTables {}
}
