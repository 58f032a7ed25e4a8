import { pauseHabits } from '@/data/areas/habits/breaks';
import { activeHabits, type Habit, track, type Tracked } from '@/data/areas/habits/histories';
import { setHabitTotal } from '@/data/areas/habits/ticks';
import { readOnlyIds } from '@/data/areas/plans/limits';
import type { Change } from '@/data/engine/store/change';
import type { Reader } from '@/data/engine/store/reader';
import { type Day, type DayRange, fromEpochDay } from '@/domain/calendar/days';
import type { Absence } from '@/domain/catch-up/absence';
import { lostDays } from '@/domain/catch-up/habit-gap';
import { type EpochDay, totalOn } from '@/domain/habits/history';
import { periodAt } from '@/domain/habits/periods';

/** Nobody remembers further back. */
const MAX_FILLED_DAYS = 31;

interface EmptyDay {
  day: Day;
  /** What the day holds once it is ticked. */
  total: number;
}

export interface HabitGap extends DayRange {
  habit: Habit;
  fillable: EmptyDay[];
}

/** A tick cannot say how much of a week's distance was run, nor that nothing was spent. */
function fillableDay({ habit, history }: Tracked, at: EpochDay): EmptyDay[] {
  const { frequency, unit, target } = periodAt(history, at);
  const isDaily = frequency === 'daily';
  const takesTick = isDaily || (unit === null && totalOn(history, at) === 0);
  return takesTick && habit.link !== 'noSpend'
    ? [{ day: fromEpochDay(at), total: isDaily ? target : 1 }]
    : [];
}

/** The habits whose streak the absence breaks, or may yet break. */
export async function habitGaps(db: Reader, absence: Absence): Promise<HabitGap[]> {
  const [habits, readOnly] = await Promise.all([activeHabits(db), readOnlyIds(db, 'habits')]);
  // A limit is broken only by a slip, and its ticks are slips.
  const atRisk = habits.filter(({ id, isLimit }) => !isLimit && !readOnly.includes(id));
  return (await track(db, atRisk, absence.leftOn)).flatMap((tracked) => {
    const days = lostDays(tracked.history, absence, db.today);
    const [first, last] = [days[0], days.at(-1)];
    if (first === undefined || last === undefined) {
      return [];
    }
    const fillable = days.slice(-MAX_FILLED_DAYS).flatMap((at) => fillableDay(tracked, at));
    return { habit: tracked.habit, from: fromEpochDay(first), to: fromEpochDay(last), fillable };
  });
}

/** Ticks the days that were done, by habit id, and pauses what is still lost after that. */
export async function closeHabitGaps(
  change: Change,
  absence: Absence,
  doneDays: Record<string, Day[]>,
): Promise<void> {
  for (const { habit, fillable } of await habitGaps(change, absence)) {
    for (const { day, total } of fillable) {
      if (doneDays[habit.id]?.includes(day)) {
        await setHabitTotal(change, habit.id, day, total);
      }
    }
  }
  for (const { habit, from, to } of await habitGaps(change, absence)) {
    await pauseHabits(change, [habit.id], { fromDay: from, toDay: to });
  }
}
