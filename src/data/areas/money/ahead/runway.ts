import type { Reader } from '@/data/engine/store/reader';
import { addDays } from '@/domain/calendar/days';
import { canBeSpentFrom } from '@/domain/money/ahead/spending-accounts';
import { type Minor, minor, sumOf } from '@/domain/money/amount';
import { moneyMonthOf } from '@/domain/money/months';

import { firstTransactionDay } from '../sums/balances';
import { totalsWithin } from '../sums/category-totals';
import { factsAhead, spendingGauge } from './facts';

const MONTHS_AVERAGED = 6;
/** A month whose records begin later than this is not a whole one. */
const DAYS_OF_GRACE = 6;

/** Monthly averages, in the base currency. */
export interface Runway {
  monthsAveraged: number;
  income: Minor;
  spending: Minor;
  /** How long cash and banks, less cards, would pay for that spending. Null if either is unknown. */
  monthsLeft: number | null;
}

/** For someone with income but no repeating pay, once a whole month is on record. */
export async function runway(db: Reader): Promise<Runway | null> {
  const [facts, first] = await Promise.all([factsAhead(db), firstTransactionDay(db)]);
  const months = Array.from({ length: MONTHS_AVERAGED }, (_, at) =>
    moneyMonthOf(db.today, db.settings.monthStartDay, at - MONTHS_AVERAGED),
  ).filter(({ from }) => first && first <= addDays(from, DAYS_OF_GRACE));
  const [from, to] = [months[0]?.from, months.at(-1)?.to];
  if (facts.payday || !from || !to) {
    return null;
  }
  const totals = await totalsWithin(db, { from, to });
  const income = minor(Math.round(totals.income.amount / months.length));
  const spending = minor(Math.round(totals.spending.amount / months.length));
  const accounts = facts.accounts.filter(canBeSpentFrom);
  const { valueOf } = spendingGauge(db, facts);
  const held = sumOf(accounts.map(({ id, counted }) => valueOf(id, counted)));
  const isKnown = spending > 0 && accounts.some((one) => one.isKnown && one.kind !== 'card');
  const monthsLeft = isKnown ? Math.floor((Math.max(0, held) / spending) * 10) / 10 : null;
  return income > 0 ? { monthsAveraged: months.length, income, spending, monthsLeft } : null;
}
