import { planOccurrence } from '@/data/areas/money/repeats/occurrence-actions';
import { billsThrough } from '@/data/areas/money/repeats/views';
import type { Change } from '@/data/engine/store/change';
import type { Reader } from '@/data/engine/store/reader';
import type { Day } from '@/domain/calendar/days';
import { directionOf } from '@/domain/money/transactions';
import { DEFAULT_PRIORITY } from '@/domain/tasks/schedule';

import { planTask } from './actions';
import type { BillEntry, AgendaItem } from './entries';

/** Repeating transactions that wait for confirmation, as rows to put among the tasks. */
export async function billEntries(db: Reader, through: Day): Promise<BillEntry[]> {
  return (await billsThrough(db, through)).map((bill) => ({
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
  }));
}

export async function planEntry(
  change: Change,
  { kind, id }: Pick<AgendaItem, 'kind' | 'id'>,
  plannedDay: Day | null,
): Promise<void> {
  await (kind === 'bill' ? planOccurrence : planTask)(change, id, plannedDay);
}
