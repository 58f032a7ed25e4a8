import { loadRates } from '@/data/areas/rates/load';
import type { Reader } from '@/data/engine/store/reader';
import {
  addDays,
  type Day,
  DAY_MS,
  earlierOf,
  FIRST_DAY,
  fromEpochDay,
  laterOf,
} from '@/domain/calendar/days';
import { type Minor, minor, ZERO } from '@/domain/money/amount';
import { addTo, sumTotals, type Total } from '@/domain/money/rates/total';
import { chartDays, type Span, spanStart } from '@/domain/money/worth/chart-days';
import { firstVisibleDay } from '@/domain/plans/limits';

import { owedOver } from '../people/balances';
import { holdingsOver } from '../sums/balances';

export interface WorthHistory {
  /** At the end of today. */
  total: Total;
  /** From the first day shown to today. */
  points: { day: Day; value: Minor }[];
  change: Minor;
  /** Some point is before a currency's first rate. */
  approximate: boolean;
  /** The plan hides earlier days that have records. */
  hasOlder: boolean;
}

/**
 * Net worth at the end of each of `days`, which must ascend. Money in goals counts with the account
 * that it came from, in that currency, so setting it aside cannot move the total even by rounding.
 */
export async function netWorthOver(db: Reader, days: Day[]): Promise<Total[]> {
  const base = db.settings.baseCurrency;
  const [accounts, owed] = await Promise.all([holdingsOver(db, days), owedOver(db, days)]);
  const rates = await loadRates(db, [base, ...accounts.map(({ currency }) => currency)]);
  return days.map((day, index) => {
    const people = [...(owed[index]?.values() ?? [])];
    const total = sumTotals(
      base,
      people.map((person) => person.total),
    );
    for (const { balances, currency } of accounts) {
      const held = { amount: balances[index] ?? ZERO, currency };
      addTo(total, rates.convert(held, base, day), held);
    }
    return total;
  });
}

/** The eve of the first record, which shows the opening balances, or the first account's day. */
export async function firstWorthDay(db: Reader): Promise<Day> {
  const [row] = await db.all<{ day: Day | null; opened: number | null }>(
    `select min(day) as day, (select min(created_at) from accounts where deleted_at is null) as opened
      from (select min(day) as day from transactions where deleted_at is null
        union all select min(day) from stated_balances where deleted_at is null and source != 'opening')`,
  );
  const eve = row?.day && row.day > FIRST_DAY ? addDays(row.day, -1) : row?.day;
  const opened = fromEpochDay(Math.floor((row?.opened ?? db.now) / DAY_MS));
  return earlierOf(earlierOf(eve ?? opened, opened), db.today);
}

/** Worked out from the ledger and dated rates, so backdating and a new base currency both show. */
export async function worthHistory(
  db: Reader,
  span: Span,
  maxPoints?: number,
): Promise<WorthHistory> {
  const first = await firstWorthDay(db);
  const visible = firstVisibleDay(db.plan, db.today);
  const from = laterOf(laterOf(first, visible), spanStart(span, db.today));
  const days = chartDays({ from, to: db.today }, maxPoints);
  const totals = await netWorthOver(db, days);
  const total = totals.at(-1) as Total;
  return {
    total,
    points: days.map((day, index) => ({ day, value: totals[index]?.amount ?? ZERO })),
    change: minor(total.amount - (totals[0]?.amount ?? 0)),
    approximate: totals.some(({ approximate }) => approximate),
    hasOlder: first < visible,
  };
}
