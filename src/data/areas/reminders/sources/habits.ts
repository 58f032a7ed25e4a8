import { habitsOnDays } from '@/data/areas/habits/queries';
import type { Reader } from '@/data/engine/store/reader';
import { daysOf } from '@/domain/calendar/days';
import { reminderTimes } from '@/domain/habits/reminders';
import { type Pending, remindedDays } from '@/domain/reminders/plan';

export async function pendingHabits(db: Reader): Promise<Pending[]> {
  if ((await db.number('select count(reminder_time) from habits where deleted_at is null')) === 0) {
    return [];
  }
  const days = daysOf(remindedDays(db.today));
  const statuses = await habitsOnDays(db, days);
  return days.flatMap((day) =>
    (statuses[day] ?? []).flatMap(({ habit, due, total, frequency }): Pending[] => {
      // Three times a week asks for no second time on the same day.
      const doneForTheDay = frequency !== 'daily' && total > 0;
      return due && !doneForTheDay
        ? reminderTimes(habit).map((when) => ({
            kind: 'habit',
            subjectId: habit.id,
            day,
            name: habit.name,
            when,
          }))
        : [];
    }),
  );
}
