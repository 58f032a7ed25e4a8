import type { Reader } from '@/data/engine/store/reader';
import type { Day, DayRange, TimeOfDay } from '@/domain/calendar/days';
import { laterDueDays } from '@/domain/tasks/schedule';

/** A day on which a repeating task will come back. It has no record until then. */
export interface LaterOccurrence {
  id: string;
  title: string;
  dueDay: Day;
  dueTime: TimeOfDay | null;
  durationMin: number | null;
  remindBeforeMin: number | null;
}

export async function laterOccurrences(db: Reader, range: DayRange): Promise<LaterOccurrence[]> {
  const tasks = await db.rows('tasks', {
    where: 'completed_on is null and repeat is not null and due_day < ?',
    args: [range.to],
  });
  return tasks.flatMap((task) => {
    const { id, title, dueTime, durationMin, remindBeforeMin } = task;
    const shared = { id, title, dueTime, durationMin, remindBeforeMin };
    return laterDueDays(task, range, db.today).map((dueDay) => ({ ...shared, dueDay }));
  });
}
