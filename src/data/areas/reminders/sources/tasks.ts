import { laterOccurrences } from '@/data/areas/tasks/occurrences';
import { timedTasks } from '@/data/areas/tasks/queries';
import type { Reader } from '@/data/engine/store/reader';
import { type Pending, remindedDays } from '@/domain/reminders/plan';
import { minutesBefore } from '@/domain/tasks/lead-time';

/** More than any system's queue holds, since today's earlier tasks come first in the list. */
const TIMED_TASKS = 500;

export async function pendingTasks(db: Reader): Promise<Pending[]> {
  const [current, later] = await Promise.all([
    timedTasks(db, TIMED_TASKS),
    // One missed day must not silence a repeating task.
    laterOccurrences(db, { from: db.today, to: remindedDays(db.today).to }),
  ]);
  return [...current, ...later].flatMap(({ id, title, dueDay, dueTime, remindBeforeMin }) => {
    if (!dueDay || !dueTime) {
      return [];
    }
    const due = { day: dueDay, time: dueTime };
    const rings = remindBeforeMin ? [minutesBefore(due, remindBeforeMin), due] : [due];
    return rings.map(({ day, time }): Pending => ({
      kind: 'task',
      subjectId: id,
      day,
      name: title,
      when: time,
      due,
    }));
  });
}
