import type { Reader } from '@/data/engine/store/reader';
import type { Day } from '@/domain/calendar/days';
import { accountGauge, courseOf, isSure, type Level } from '@/domain/money/ahead/forecast';
import { type SafeToSpend, safeToSpend } from '@/domain/money/ahead/safe-to-spend';
import { canBeSpentFrom } from '@/domain/money/ahead/spending-accounts';
import type { Minor } from '@/domain/money/amount';
import { addTo, emptyTotal, type Total } from '@/domain/money/rates/total';

import type { Category } from '../lists';
import type { AheadAccount } from './accounts';
import type { Coming } from './events';
import { type Facts, factsAhead, spendingGauge } from './facts';
import type { LargeBill } from './large-bills';

export interface Overdraft {
  accountId: string;
  name: string;
  /** The first day that would end below zero. */
  day: Day;
}

export interface Outlook extends SafeToSpend<Coming> {
  /** Whether an account that the user spends from has been given a balance. If not, show no figure. */
  isKnown: boolean;
  /** The figure: the spent-from accounts' values, less what is saved for bills, plus the steps. */
  total: Total;
  levels: Level[];
  /** The accounts in use, each with what it adds or would add to the figure. */
  accounts: (AheadAccount & { value: Minor })[];
  categories: Category[];
  /** As far as the figure looks, whichever accounts they touch. */
  events: Coming[];
  largeBills: LargeBill[];
  overdrafts: Overdraft[];
}

/** Cash and bank accounts that are not below zero now, and would be. Soonest first. */
function overdraftsIn({ accounts, events, horizon }: Facts, today: Day): Overdraft[] {
  const sure = events.filter(isSure);
  return accounts
    .filter((one) => canBeSpentFrom(one) && one.kind !== 'card' && one.isKnown && one.balance >= 0)
    .flatMap((account) => {
      const { levels } = courseOf(accountGauge(account), sure, { from: today, to: horizon });
      const day = levels.find(({ value }) => value < 0)?.from;
      return day ? { accountId: account.id, name: account.name, day } : [];
    })
    .sort((first, second) => first.day.localeCompare(second.day));
}

export async function comingOverdrafts(db: Reader): Promise<Overdraft[]> {
  return overdraftsIn(await factsAhead(db), db.today);
}

function totalOf(db: Reader, { accounts, events, books }: Facts, amount: Minor): Total {
  const total = emptyTotal(db.settings.baseCurrency);
  for (const { counted, currency } of accounts.filter(({ isSpentFrom }) => isSpentFrom)) {
    const held = { amount: counted, currency };
    addTo(total, books.rates.convert(held, total.currency, db.today), held);
  }
  for (const { content } of events.filter(({ moves }) => moves.length === 0)) {
    addTo(total, null, content);
  }
  return { ...total, amount };
}

/** Safe to spend, with all that explains it. */
export async function outlook(db: Reader): Promise<Outlook> {
  const facts = await factsAhead(db);
  const { accounts, events, horizon, largeBills, books } = facts;
  const gauge = spendingGauge(db, facts);
  const course = courseOf(gauge, events.filter(isSure), { from: db.today, to: horizon });
  const safe = safeToSpend(course);
  return {
    ...safe,
    isKnown: accounts.some((one) => one.isSpentFrom && one.isKnown && one.kind !== 'card'),
    total: totalOf(db, facts, safe.lowest.value),
    levels: course.levels,
    accounts: accounts.map((one) => ({ ...one, value: gauge.valueOf(one.id, one.counted) })),
    categories: [...books.categories.values()],
    events,
    largeBills,
    overdrafts: overdraftsIn(facts, db.today),
  };
}
