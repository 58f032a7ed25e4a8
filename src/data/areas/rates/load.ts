import type { Row } from '@/data/engine/schema/rows';
import type { Reader } from '@/data/engine/store/reader';
import type { Day } from '@/domain/calendar/days';
import type { Money } from '@/domain/money/amount';
import type { Currency } from '@/domain/money/currency';
import { type RateSeries, withRates } from '@/domain/money/rates/history';
import { type Converted, type PairRate, RATE_BASE, Rates } from '@/domain/money/rates/rates';

import { bundledSeries } from './bundled';
import { fetchedRates } from './fetched';

type SetByHand = Omit<PairRate, 'per'> & { per: Currency | null };

async function setByHand(db: Reader): Promise<SetByHand[]> {
  const rows = await db.many<Row<'manual_rates'>>(
    ['currency', 'per', 'day', 'rate', 'pinned'],
    'select * from manual_rates where deleted_at is null order by day',
  );
  return rows.map((row) => ({ ...row, rate: Number(row.rate), pinned: Boolean(row.pinned) }));
}

/** Rates for converting among these currencies, the target included. For one currency it reads nothing. */
export async function loadRates(db: Reader, currencies: Iterable<Currency>): Promise<Rates> {
  const distinct = [...new Set(currencies)];
  if (distinct.length < 2) {
    return new Rates(new Map());
  }
  const quoted = distinct.filter((code) => code !== RATE_BASE);
  const [byHand, ...sources] = await Promise.all([
    setByHand(db),
    ...quoted.map((code) =>
      Promise.all([code, bundledSeries(code), db.getLocal(fetchedRates(code))]),
    ),
  ]);
  const series = sources.map(([code, bundled, fetched]): [Currency, RateSeries] => {
    const unpaired = byHand.filter(({ per, currency }) => per === null && currency === code);
    return [code, withRates(bundled, [...fetched, ...unpaired])];
  });
  const pairs = byHand.filter((rate): rate is PairRate => rate.per !== null);
  return new Rates(new Map(series), pairs);
}

/** Null when there is no rate. */
export async function convertMoney(
  db: Reader,
  money: Money,
  target: Currency,
  day: Day,
): Promise<Converted | null> {
  return (await loadRates(db, [money.currency, target])).convert(money, target, day);
}
