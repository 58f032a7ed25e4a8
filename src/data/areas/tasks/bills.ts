import { planBill } from '@/data/areas/money/bills';
import { isWaiting, lastStatements, type Statement } from '@/data/areas/money/cards/statements';
import { tickedStatements } from '@/data/areas/money/cards/ticked';
import { listAccounts, listCategories } from '@/data/areas/money/lists';
import { occurrencesWithIds } from '@/data/areas/money/repeats/occurrences';
import { type Bill, billsThrough, titleOf } from '@/data/areas/money/repeats/views';
import type { Change } from '@/data/engine/store/change';
import type { Reader } from '@/data/engine/store/reader';
import type { Day } from '@/domain/calendar/days';
import { directionOf } from '@/domain/money/transactions';
import { DEFAULT_PRIORITY } from '@/domain/tasks/schedule';

import { planTask } from './actions';
import type { BillEntry, AgendaItem } from './entries';

const AS_A_TASK = {
  kind: 'bill',
  priority: DEFAULT_PRIORITY,
  position: Number.MIN_SAFE_INTEGER,
  dueTime: null,
  durationMin: null,
} as const;

function entryOf(bill: Bill): BillEntry {
  return {
    ...AS_A_TASK,
    id: bill.id,
    key: bill.id,
    title: bill.title,
    dueDay: bill.dueDay,
    plannedDay: bill.plannedDay,
    completedOn: bill.confirmedOn,
    amount: bill.amount,
    currency: bill.currency,
    isIncome: directionOf(bill.rule.type) > 0,
  };
}

/** None for a statement that was skipped, or paid by anything but its own tick. */
function statementEntries(statement: Statement): BillEntry[] {
  const { id, card, dueDay, toPay, said, payments } = statement;
  const ticked = toPay === 0 ? payments.at(-1) : undefined;
  const entry = {
    ...AS_A_TASK,
    id,
    key: id,
    title: card.name,
    dueDay,
    plannedDay: said?.plannedDay ?? null,
    completedOn: ticked ? (said?.confirmedOn ?? ticked.day) : null,
    amount: ticked?.toAmount ?? toPay,
    currency: card.currency,
    isIncome: false,
  };
  return ticked || isWaiting(statement) ? [entry] : [];
}

/** Repeats that wait for confirmation and cards' statements, as rows to put among the tasks. */
export async function billEntries(db: Reader, through: Day): Promise<BillEntry[]> {
  const [bills, statements] = await Promise.all([billsThrough(db, through), lastStatements(db)]);
  const inView = statements.filter(({ dueDay, said }) => dueDay <= through || said !== null);
  return [...bills.map(entryOf), ...inView.flatMap(statementEntries)];
}

async function tickedRepeats(db: Reader, from: Day, limit: number): Promise<BillEntry[]> {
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

/** At least the latest `limit` of the bills ticked on `from` or later. */
export async function tickedBills(db: Reader, from: Day, limit: number): Promise<BillEntry[]> {
  const [repeats, statements] = await Promise.all([
    tickedRepeats(db, from, limit),
    tickedStatements(db, from, limit),
  ]);
  return repeats.concat(
    statements.map(({ id, card, dueDay, confirmedOn, amount }) => ({
      ...AS_A_TASK,
      id,
      key: id,
      title: card.name,
      dueDay,
      plannedDay: null,
      completedOn: confirmedOn,
      amount,
      currency: card.currency,
      isIncome: false,
    })),
  );
}

export async function planEntry(
  change: Change,
  { kind, id }: Pick<AgendaItem, 'kind' | 'id'>,
  plannedDay: Day | null,
): Promise<void> {
  await (kind === 'bill' ? planBill : planTask)(change, id, plannedDay);
}
