import { routineRuns } from '@/data/areas/routines/queries';
import type { Reader } from '@/data/engine/store/reader';
import { daysOf } from '@/domain/calendar/days';
import { type Pending, remindedDays } from '@/domain/reminders/plan';
import { isRoutineDay } from '@/domain/routines/steps';

/** A run cannot be made up for later, so yesterday's reminder goes. */
export async function pendingRoutines(db: Reader): Promise<Pending[]> {
  const sql = 'select count(reminder_time) from routines where deleted_at is null';
  if ((await db.number(sql)) === 0) {
    return [];
  }
  const days = daysOf({ ...remindedDays(db.today), from: db.today });
  return (await routineRuns(db)).flatMap(({ routine, steps, done, total }) => {
    const { id: subjectId, name, weekdays, reminderTime: when } = routine;
    return when && steps.length > 0
      ? days
          .filter((day) => isRoutineDay(weekdays, day) && (day > db.today || done < total))
          .map((day): Pending => ({ kind: 'routine', subjectId, day, name, when }))
      : [];
  });
}
