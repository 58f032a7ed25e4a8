import { comingOverdrafts } from '@/data/areas/money/ahead/outlook';
import { DAYS_AHEAD } from '@/data/areas/money/repeats/views';
import { billEntries } from '@/data/areas/tasks/bills';
import type { Reader } from '@/data/engine/store/reader';
import { addDays } from '@/domain/calendar/days';
import { MORNING, type Pending } from '@/domain/reminders/plan';

/** Time to move money, and a last call for what only came into view since. */
const OVERDRAFT_DAYS_BEFORE = [3, 1];

export async function pendingBills(db: Reader): Promise<Pending[]> {
  const bills = await billEntries(db, addDays(db.today, DAYS_AHEAD));
  return bills.flatMap(({ id, dueDay, title, completedOn }): Pending[] =>
    dueDay && !completedOn
      ? [{ kind: 'bill', subjectId: id, day: dueDay, name: title, when: MORNING }]
      : [],
  );
}

export async function pendingOverdrafts(db: Reader): Promise<Pending[]> {
  return (await comingOverdrafts(db)).flatMap(({ accountId, name, day }) =>
    OVERDRAFT_DAYS_BEFORE.map((before) => ({
      kind: 'overdraft',
      subjectId: accountId,
      day: addDays(day, -before),
      name,
      when: MORNING,
    })),
  );
}
