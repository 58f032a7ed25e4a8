import type { Row } from '@/data/engine/schema/rows';
import type { Reader } from '@/data/engine/store/reader';
import { addDays, type Day, earlierOf } from '@/domain/calendar/days';
import { fingerprint } from '@/domain/importing/words';
import type { Money } from '@/domain/money/amount';
import { balancesOn, post, type Tab } from '@/domain/money/people/tab';
import { isListed } from '@/domain/plans/limits';

import { type Category, listCategories } from '../lists';
import { peopleBalances, peopleLedger, type PersonBalance, type PersonMove } from './balances';

export interface HistoryLine extends PersonMove {
  transaction: Row<'transactions'>;
  /** What the person owed just before it, and just after. */
  before: Money[];
  after: Money[];
}

export interface PersonHistory {
  person: PersonBalance;
  /** Newest first, within what the plan shows. Those dated later than today are not in the balance. */
  lines: HistoryLine[];
  hasMore: boolean;
  hidesOlder: boolean;
  categories: Category[];
  /** The debt from before, if one was given. */
  earlier: Row<'transactions'> | null;
  /** The day before their first line, and no later than today. */
  eve: Day;
}

/** Two devices that are told of the same debt make one record of it. */
export function earlierDebtId(personId: string): string {
  return `earlier.${fingerprint(personId)}`;
}

/** Null for someone who is deleted and settled, or was never there. */
export async function personHistory(
  db: Reader,
  id: string,
  limit: number,
): Promise<PersonHistory | null> {
  const [people, ledger, categories, earlier] = await Promise.all([
    peopleBalances(db),
    peopleLedger(db),
    listCategories(db),
    db.find('transactions', earlierDebtId(id)),
  ]);
  const person = people.find((one) => one.id === id);
  if (!person) {
    return null;
  }
  const moves = ledger.moves.filter(({ personId }) => personId === id);
  const newest = moves.slice(-limit);
  const rows = await db.findAllEvenDeleted(
    'transactions',
    newest.map(({ transactionId }) => transactionId),
  );
  const tab: Tab = new Map();
  moves.slice(0, -limit).forEach((move) => post(tab, move, ledger.rates));
  const all = newest.flatMap((move) => {
    const before = balancesOn(tab);
    post(tab, move, ledger.rates);
    const transaction = rows.get(move.transactionId);
    return transaction ? { ...move, transaction, before, after: balancesOn(tab) } : [];
  });
  const lines = all.filter(({ transaction }) => isListed(db, transaction)).reverse();
  const hidesOlder = lines.length < all.length;
  const hasMore = !hidesOlder && moves.length > limit;
  const eve = earlierOf(moves[0] ? addDays(moves[0].day, -1) : db.today, db.today);
  return { person, lines, hasMore, hidesOlder, categories, earlier, eve };
}
