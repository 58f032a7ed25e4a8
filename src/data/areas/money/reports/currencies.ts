import { loadRates } from '@/data/areas/rates/load';
import type { Reader } from '@/data/engine/store/reader';
import { addDays, type Day, type DayRange } from '@/domain/calendar/days';
import { type Minor, minor, ZERO } from '@/domain/money/amount';
import type { Currency } from '@/domain/money/currency';
import { addTo, emptyTotal, sumTotals, type Total } from '@/domain/money/rates/total';
import { allowance } from '@/domain/plans/limits';

import type { Account } from '../lists';
import { findLoan } from '../loan-books';
import { explainedBalances } from '../stated/differences';
import { holdingsOver } from '../sums/balances';
import { totalsWithin } from '../sums/category-totals';
import { firstWorthDay } from '../worth/history';
import { reportedRange } from './spending';

/** These reports are for Pro, so on the free plan no range has any. */
function proRange(db: Reader, asked: DayRange): DayRange | null {
  return allowance(db.plan, 'advancedReports') > 0 ? reportedRange(db, asked) : null;
}

export interface CurrencyLine {
  currency: Currency;
  /** Expenses less refunds, as they were entered. */
  spent: Minor;
  /** The same in the base currency. */
  spending: Total;
}

export interface CurrencyReport extends DayRange {
  /** Largest first. */
  lines: CurrencyLine[];
  spending: Total;
}

/** Spending by the currency it was made in. Null when there is nothing to report. */
export async function currencyReport(db: Reader, asked: DayRange): Promise<CurrencyReport | null> {
  const range = proRange(db, asked);
  if (!range) {
    return null;
  }
  const used = await db.all<{ currency: Currency }>(
    'select currency from category_sums__keys union select currency from accounts where deleted_at is null',
  );
  const all = await Promise.all(
    used.map(async ({ currency }) => {
      const [own, converted] = await Promise.all([
        totalsWithin(db, range, { madeIn: currency, currency }),
        totalsWithin(db, range, { madeIn: currency }),
      ]);
      return { currency, spent: own.spending.amount, spending: converted.spending };
    }),
  );
  const lines = all
    .filter(({ spent, spending }) => spent !== 0 || spending.amount !== 0)
    .sort((first, second) => second.spending.amount - first.spending.amount);
  const spending = sumTotals(
    db.settings.baseCurrency,
    lines.map((line) => line.spending),
  );
  return lines.length > 0 ? { ...range, lines, spending } : null;
}

/** All in the base currency. The gain is closing − opening − flows. */
export interface ExchangeLine {
  account: Account;
  opening: Minor;
  flows: Minor;
  closing: Minor;
  gain: Minor;
}

export interface ExchangeReport {
  lines: ExchangeLine[];
  /** An account without a rate has no line, and its closing balance is listed as not converted. */
  gain: Total;
}

const FLOWS = `
  select day, account_amount as amount from transactions
    where deleted_at is null and account_id = ? and day between ? and ?
  union all select day, to_amount from transactions
    where deleted_at is null and to_account_id = ? and to_amount is not null and day between ? and ?`;

interface Flow {
  day: Day;
  amount: Minor;
}

/** What rates did to each account in another currency. Null when there is nothing to report. */
export async function exchangeReport(db: Reader, asked: DayRange): Promise<ExchangeReport | null> {
  const range = proRange(db, asked);
  const first = await firstWorthDay(db);
  if (!range || first > range.to) {
    return null;
  }
  const base = db.settings.baseCurrency;
  const { from, to } = range;
  const eve = from > first ? addDays(from, -1) : first;
  const accounts = (await holdingsOver(db, [eve, to])).filter(({ currency }) => currency !== base);
  const rates = await loadRates(db, [base, ...accounts.map(({ currency }) => currency)]);
  const stated = await explainedBalances(db, () => true, { from: addDays(eve, 1), to });
  const report: ExchangeReport = { lines: [], gain: emptyTotal(base) };
  for (const {
    balances: [opened = ZERO, closed = ZERO],
    ...account
  } of accounts) {
    const within = [account.id, addDays(eve, 1), to];
    const moves = await db.many<Flow>(['day', 'amount'], FLOWS, [...within, ...within]);
    for (const { accountId, day, difference } of stated) {
      if (accountId === account.id && difference !== 0) {
        moves.push({ day, amount: difference });
      }
    }
    for (const { day, amount } of (await findLoan(db, account.id))?.interest ?? []) {
      if (eve < day && day <= to) {
        moves.push({ day, amount: minor(-amount) });
      }
    }
    const valueOf = (amounts: Flow[]): Total => {
      const total = emptyTotal(base);
      for (const { day, amount } of amounts) {
        const money = { amount, currency: account.currency };
        addTo(total, rates.convert(money, base, day), money);
      }
      return total;
    };
    const [opening, flows, closing] = [
      valueOf([{ day: eve, amount: opened }]),
      valueOf(moves),
      valueOf([{ day: to, amount: closed }]),
    ];
    const parts = sumTotals(base, [opening, flows, closing]);
    const gain = minor(closing.amount - opening.amount - flows.amount);
    const held = { amount: closed, currency: account.currency };
    if (parts.notConverted.length > 0) {
      addTo(report.gain, null, held);
    } else if (opened !== 0 || moves.length > 0) {
      addTo(report.gain, { ...parts, amount: gain }, held);
      report.lines.push({
        account,
        opening: opening.amount,
        flows: flows.amount,
        closing: closing.amount,
        gain,
      });
    }
  }
  return report.lines.length + report.gain.notConverted.length > 0 ? report : null;
}
