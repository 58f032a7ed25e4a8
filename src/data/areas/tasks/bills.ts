import { listAccounts, listCategories } from '@/data/areas/money/lists';
import { planOccurrence } from '@/data/areas/money/repeats/occurrence-actions';
import { occurrencesWithIds } from '@/data/areas/money/repeats/occurrences';
import { type Bill, billsThrough, titleOf } from '@/data/areas/money/repeats/views';
import type { Change } from '@/data/engine/store/change';
import type { Reader } from '@/data/engine/store/reader';
import type { Day } from '@/domain/calendar/days';
import { directionOf } from '@/domain/money/transactions';
import { DEFAULT_PRIORITY } from '@/domain/tasks/schedule';

import { planTask } from './actions';
import type { BillEntry, AgendaItem } from './entries';

function entryOf(bill: Bill): BillEntry {
  return {
    kind: 'bill',
    id: bill.id,
    key: bill.id,
    title: bill.title,
    priority: DEFAULT_PRIORITY,
    position: Number.MIN_SAFE_INTEGER,
    dueDay: bill.dueDay,
    dueTime: null,
    plannedDay: bill.plannedDay,
    completedOn: bill.confirmedOn,
    amount: bill.amount,
    currency: bill.currency,
    isIncome: directionOf(bill.rule.type) > 0,
  };
}

/** Repeating transactions that wait for confirmation, as rows to put among the tasks. */
export async function billEntries(db: Reader, through: Day): Promise<BillEntry[]> {
  return (await billsThrough(db, through)).map(entryOf);
}

/** The latest `limit` of the bills ticked on `from` or later. */
export async function tickedBills(db: Reader, from: Day, limit: number): Promise<BillEntry[]> {
  const ids = await db.values<string>(
    'id',
    `select bill.id from repeat_exceptions bill cross join transactions paid on paid.id = bill.id
     where bill.deleted_at is null and paid.deleted_at is null and bill.confirmed_on >= ?
     order by bill.confirmed_on desc limit ?`,
    [from, limit],
  );
  if (ids.length === 0) {
    return [];
  }
  const [occurrences, accounts, categories] = await Promise.all([
    occurrencesWithIds(db, ids),
    listAccounts(db),
    listCategories(db),
  ]);
  return occurrences
    .filter(({ rule }) => !rule.postsItself)
    .map((bill) => entryOf({ ...bill, title: titleOf(bill.rule, { accounts, categories }) }));
}

export async function planEntry(
  change: Change,
  { kind, id }: Pick<AgendaItem, 'kind' | 'id'>,
  plannedDay: Day | null,
): Promise<void> {
  await (kind === 'bill' ? planOccurrence : planTask)(change, id, plannedDay);
}
