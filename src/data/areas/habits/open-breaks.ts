import { ENTITLEMENT } from '@/data/areas/plans/entitlement';
import { readOnlyIds } from '@/data/areas/plans/limits';
import type { Row } from '@/data/engine/schema/rows';
import type { Change } from '@/data/engine/store/change';
import type { Reader } from '@/data/engine/store/reader';
import { addDays, type Day, laterOf } from '@/domain/calendar/days';
import type { BreakKind } from '@/domain/habits/history';
import { validUntil } from '@/domain/plans/entitlement';
import { localDayOf } from '@/platform/clock';

export async function openBreak(
  change: Change,
  habitId: string,
  kind: BreakKind,
  fromDay: Day,
  toDay: Day | null = null,
): Promise<void> {
  const id = `${habitId}.${kind}.${fromDay}`;
  await change.put('habit_breaks', id, { habitId, kind, fromDay, toDay });
}

/** Ends it with yesterday, or removes it if it would then hold no day. */
export function endBreak(change: Change, row: Row<'habit_breaks'>): void {
  if (row.fromDay < change.today) {
    change.patch('habit_breaks', row, { toDay: addDays(change.today, -1) });
  } else {
    change.discard('habit_breaks', row);
  }
}

/** The latest day up to today on which the app was opened: each such day has missions. */
export async function lastOpenedDay(db: Reader): Promise<Day> {
  const [last] = await db.all<{ day: Day | null }>(
    'select max(day) as day from missions where day <= ?',
    [db.today],
  );
  return last?.day ?? db.today;
}

/** Today, unless the plan ran out while the app was closed. */
async function firstReadOnlyDay(db: Reader): Promise<Day> {
  const entitlement = await db.getLocal(ENTITLEMENT);
  if (!entitlement || entitlement.plan === 'free') {
    return db.today;
  }
  const ended = localDayOf(Math.min(validUntil(entitlement), db.now));
  const opened = await lastOpenedDay(db);
  return laterOf(ended, opened);
}

/** Records the stretches in which a habit is read-only, so that its streak waits for it. */
export async function pauseReadOnlyHabits(change: Change): Promise<void> {
  const readOnly = await readOnlyIds(change, 'habits');
  const open = await change.rows('habit_breaks', { where: "kind = 'plan' and to_day is null" });
  for (const row of open.filter(({ habitId }) => !readOnly.includes(habitId))) {
    endBreak(change, row);
  }
  const unpaused = readOnly.filter((id) => !open.some(({ habitId }) => habitId === id));
  if (unpaused.length > 0) {
    const fromDay = await firstReadOnlyDay(change);
    for (const habitId of unpaused) {
      await openBreak(change, habitId, 'plan', fromDay);
    }
  }
}
