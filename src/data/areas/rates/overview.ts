import type { Row } from '@/data/engine/schema/rows';
import type { Reader } from '@/data/engine/store/reader';
import type { Day } from '@/domain/calendar/days';
import type { Currency } from '@/domain/money/currency';

import { loadRates } from './load';

export interface Quote {
  currency: Currency;
  /** Units of the currency for one of the base currency, with the older rate's date. */
  found: { rate: number; day: Day } | null;
}

const COMMON = ['USD', 'EUR', 'GBP', 'MXN', 'JPY', 'CAD'];

/** Units of `currency` for one of `per`, or null without a rate. */
export async function knownRate(
  db: Reader,
  { per, currency }: { per: Currency; currency: Currency },
  day: Day,
): Promise<number | null> {
  const parity = (await loadRates(db, [per, currency])).between(per, currency, day);
  return parity && parity.to / parity.from;
}

async function quoteOf(db: Reader, currency: Currency, day: Day): Promise<Quote> {
  const base = db.settings.baseCurrency;
  const rates = await loadRates(db, [base, currency]);
  const parity = rates.between(base, currency, day);
  return { currency, found: parity && { rate: parity.to / parity.from, day: parity.day } };
}

/** The currencies of the user's accounts, entries and rates set by hand. */
export async function currenciesInUse(db: Reader): Promise<Currency[]> {
  const rows = await db.all<{ currency: Currency }>(
    `select currency from accounts where deleted_at is null
      union select currency from category_sums__keys
      union select currency from manual_rates where deleted_at is null
      union select per from manual_rates where deleted_at is null and per is not null`,
  );
  return [...new Set([db.settings.baseCurrency, ...rows.map(({ currency }) => currency)])];
}

/** Today's rates for the currencies in use and some common ones, and every rate set by hand. */
export async function ratesOverview(
  db: Reader,
): Promise<{ quotes: Quote[]; manual: Row<'manual_rates'>[] }> {
  const listed = new Set([...(await currenciesInUse(db)), ...COMMON]);
  listed.delete(db.settings.baseCurrency);
  const [manual, ...quotes] = await Promise.all([
    db.rows('manual_rates', { orderBy: 'day desc, currency' }),
    ...[...listed].map((currency) => quoteOf(db, currency, db.today)),
  ]);
  return { quotes, manual };
}
