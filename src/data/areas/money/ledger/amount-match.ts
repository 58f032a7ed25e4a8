import { loadRates } from '@/data/areas/rates/load';
import { IN_LIST } from '@/data/engine/database/lists';
import type { Reader } from '@/data/engine/store/reader';
import type { DayRange } from '@/domain/calendar/days';
import { MAX_AMOUNT, type Minor, ZERO } from '@/domain/money/amount';
import { CURRENCIES, type Currency, exponentOf } from '@/domain/money/currency';
import { type SearchWord, SIZE_DECIMALS } from '@/domain/money/search-words';
import { type Priced, valueIn } from '@/domain/money/transactions';

import type { Condition } from './note-match';

const factorOf = (code: Currency): number => 10 ** (SIZE_DECIMALS - exponentOf(code));

function factorSql(): string {
  const unusual = CURRENCIES.filter((code) => exponentOf(code) !== 2);
  const cases = [...new Set(unusual.map(factorOf))].map((factor) => {
    const codes = unusual.filter((code) => factorOf(code) === factor);
    return `when currency in ('${codes.join("', '")}') then ${factor}`;
  });
  return `(case ${cases.join(' ')} else 100 end)`;
}

/** The amount as it was entered or, for a foreign one, as the account was charged in `base`. */
export function amountIs({ from, below }: SearchWord['sizes'][number], base: Currency): Condition {
  const fits = `between ${from} and ${below - 1}`;
  const factor = factorOf(base);
  const fitsBase = `between ${Math.ceil(from / factor)} and ${Math.ceil(below / factor) - 1}`;
  return {
    sql: `iif(currency = ?, amount ${fitsBase},
      amount * ${factorSql()} ${fits} or abs(account_amount) ${fitsBase}
        and account_id in (select id from accounts where accounts.currency = ?))`,
    args: [base, base],
  };
}

export function partIs({ from, below }: SearchWord['sizes'][number], days: DayRange): Condition {
  return {
    sql: `rowid in (select rowid from transactions indexed by transactions_by_split
      where deleted_at is null and splits is not null and day between ? and ? and exists (select 1 from json_each(splits)
        where (value ->> 'amount') * ${factorSql()} between ? and ?))`,
    args: [days.from, days.to, from, below - 1],
  };
}

/** By its worth in the base currency. Conversion is exact, so foreign rows are picked outside SQL. */
export async function worthBetween(
  db: Reader,
  { from, to }: DayRange,
  min: Minor = ZERO,
  max: Minor = MAX_AMOUNT,
): Promise<Condition> {
  const base = db.settings.baseCurrency;
  const foreign = await db.many<Priced & { position: number }>(
    ['position', 'day', 'amount', 'currency', 'accountAmount', 'accountCurrency'],
    `select t.rowid as position, day, amount, t.currency, account_amount, a.currency as account_currency
      from transactions t indexed by transactions_by_day left join accounts a on a.id = t.account_id
      where t.deleted_at is null and day between ? and ? and t.currency != ?`,
    [from, to, base],
  );
  const rates = await loadRates(db, [base, ...foreign.map(({ currency }) => currency)]);
  const fitting = foreign.filter((row) => {
    const worth = valueIn(row, base, rates)?.amount;
    return worth !== undefined && min <= worth && worth <= max;
  });
  return {
    sql: `iif(currency = ?, amount between ? and ?, rowid ${IN_LIST})`,
    args: [base, min, max, JSON.stringify(fitting.map(({ position }) => position))],
  };
}
