import { IN_LIST } from '@/data/engine/database/lists';
import type { Change } from '@/data/engine/store/change';
import type { Reader } from '@/data/engine/store/reader';
import {
  addMonths,
  type Day,
  DAY_MS,
  earlierOf,
  fromEpochDay,
  laterOf,
} from '@/domain/calendar/days';
import { isRarerThanMonthly, type Saving, savingFor } from '@/domain/money/ahead/large-bills';
import { type Minor, minor, ZERO } from '@/domain/money/amount';
import { compareText } from '@/domain/text';

import { occurrencesOf, occurrencesWithIds, openFrom } from '../repeats/occurrences';
import type { Terms } from '../repeats/terms';
import { closedIds, firstOpenSlot } from '../repeats/views';
import { type Groundwork, movesOf } from './events';

/** The next payment of a bill that comes less often than monthly. Amounts are in the base currency. */
export interface LargeBill extends Saving {
  /** The occurrence's. */
  id: string;
  terms: Terms;
  dueDay: Day;
  amount: Minor;
  isSavedFor: boolean;
}

interface History {
  id: string;
  enteredOn: Day | null;
  createdAt: number;
  lastPaidOn: Day | null;
  notSavedFor: number;
}

const HISTORIES = `select id, entered_on, created_at, not_saved_for, (select max(day) from transactions
    where deleted_at is null and repeat_id is not null and repeat_id = r.id and day <= ?) as last_paid_on
  from repeats r where id ${IN_LIST}`;

function savedSince({ enteredOn, createdAt, lastPaidOn }: History, today: Day): Day {
  const entered = enteredOn ?? fromEpochDay(Math.floor(createdAt / DAY_MS));
  return earlierOf(laterOf(entered, lastPaidOn ?? entered), today);
}

/** Those paid from these accounts, soonest first. */
export async function largeBills(
  db: Reader,
  { books, rules }: Groundwork,
  accountIds: string[],
): Promise<LargeBill[]> {
  const rare = rules.filter(
    ({ type, schedule }) => type === 'expense' && isRarerThanMonthly(schedule),
  );
  if (rare.length === 0) {
    return [];
  }
  const [recent, histories] = await Promise.all([
    // One that was paid or skipped ahead of its day gives way to the next.
    occurrencesOf(db, rare, addMonths(db.today, 12)),
    db.all<History>(HISTORIES, [db.today, JSON.stringify(rare.map(({ id }) => id))]),
  ]);
  const closed = closedIds(recent);
  const nextIds = rare.flatMap(
    (rule) => firstOpenSlot(rule, closed, openFrom(rule, db.today))?.id ?? [],
  );
  const bills = (await occurrencesWithIds(db, nextIds)).flatMap(({ id, rule, dueDay, state }) => {
    const history = histories.find((one) => one.id === rule.id);
    const currency = books.accounts.get(rule.accountId)?.currency;
    const [move] = movesOf(books, rule);
    if (
      state !== 'open' ||
      !history ||
      !currency ||
      !move ||
      !accountIds.includes(move.accountId)
    ) {
      return [];
    }
    const cost = { amount: minor(-move.amount), currency };
    const amount = books.rates.convert(cost, db.settings.baseCurrency, db.today)?.amount ?? ZERO;
    const isSavedFor = !history.notSavedFor;
    const since = savedSince(history, db.today);
    const saving = savingFor(isSavedFor ? amount : ZERO, since, dueDay, db.today);
    return { id, terms: rule, dueDay, amount, isSavedFor, ...saving };
  });
  return bills.sort((first, second) => compareText(first.dueDay, second.dueDay));
}

export async function setSavedFor(change: Change, repeatId: string, isOn: boolean): Promise<void> {
  await change.update('repeats', repeatId, { notSavedFor: !isOn });
}
