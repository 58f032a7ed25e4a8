import type { Reader } from '@/data/engine/store/reader';
import type { Day } from '@/domain/calendar/days';
import type { Money } from '@/domain/money/amount';
import type { Currency } from '@/domain/money/currency';
import { type RateSeries, withRates } from '@/domain/money/rates/history';
import { type Converted, RATE_BASE, Rates } from '@/domain/money/rates/rates';

import { bundledSeries } from './bundled';
import { fetchedRates } from './fetched';

/** Bundled, fetched and hand-set rates together. On one day, a rate set by hand wins. */
async function seriesOf(db: Reader, currency: Currency): Promise<[Currency, RateSeries]> {
  const [bundled, fetched, manual] = await Promise.all([
    bundledSeries(currency),
    db.getLocal(fetchedRates(currency)),
    db.all<{ day: Day; rate: string }>(
      'select day, rate from manual_rates where deleted_at is null and currency = ?',
      [currency],
    ),
  ]);
  const byHand = manual.map(({ day, rate }) => ({ day, rate: Number(rate) }));
  return [currency, withRates(bundled, [...fetched, ...byHand])];
}

/** Rates for converting among these currencies, the target included. For one currency it reads nothing. */
export async function loadRates(db: Reader, currencies: Iterable<Currency>): Promise<Rates> {
  const distinct = [...new Set(currencies)];
  const needed = distinct.length > 1 ? distinct.filter((code) => code !== RATE_BASE) : [];
  return new Rates(new Map(await Promise.all(needed.map((code) => seriesOf(db, code)))));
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
