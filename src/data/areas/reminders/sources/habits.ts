import { habitOn } from '@/data/areas/habits/details';
import { habitsOnDays } from '@/data/areas/habits/queries';
import { runningTimers } from '@/data/areas/habits/timers';
import type { Reader } from '@/data/engine/store/reader';
import { daysOf } from '@/domain/calendar/days';
import { reminderTimes } from '@/domain/habits/reminders';
import { MAX_TIMED_MINUTES, minutesAfter } from '@/domain/habits/timer';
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

/** A running timer rings when it has made up what its period lacked. */
export async function pendingTimers(db: Reader): Promise<Pending[]> {
  const pending: Pending[] = [];
  for (const { habit, day, startedAt } of await runningTimers(db)) {
    const { target = 0, count = 0 } = (await habitOn(db, habit.id, day)) ?? {};
    if (count < target && target - count <= MAX_TIMED_MINUTES) {
      const when = minutesAfter(startedAt, target - count);
      pending.push({ kind: 'timer', subjectId: habit.id, day, name: habit.name, when });
    }
  }
  return pending;
}
