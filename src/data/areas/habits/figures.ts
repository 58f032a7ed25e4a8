import type { Reader } from '@/data/engine/store/reader';
import { type Day, type DayRange, fromEpochDay, toEpochDay } from '@/domain/calendar/days';
import { scheduleOn } from '@/domain/habits/history';
import { periodAt, periodKey, periodsWithin, verdictOf } from '@/domain/habits/periods';
import type { Frequency } from '@/domain/habits/schedule';
import { bestStreak, currentStreak, streakHoldsUntil, tally } from '@/domain/habits/streaks';

import { activeHabits, track, trackStreaks } from './histories';

export interface HabitScore {
  met: number;
  due: number;
}

interface NamedScore extends HabitScore {
  id: string;
  name: string;
  /** For a single week or month, whose ticks say more than "1 of 1". */
  progress: { count: number; target: number; unit: string | null } | null;
}

/** Periods that ended in the range, or are met and under way at its end, so none counts twice. */
export async function habitScores(
  db: Reader,
  range: DayRange,
): Promise<HabitScore & { habits: NamedScore[] }> {
  const today = toEpochDay(db.today);
  const to = toEpochDay(range.to);
  const all = await db.rows('habits', { orderBy: 'position, created_at' });
  const habits = (await track(db, all, range.from))
    .map(({ habit, history }) => {
      const last = periodAt(history, to);
      const end = last.to > to && to < today ? last.from - 1 : to;
      const { met, due } = tally(history, toEpochDay(range.from), end, today);
      const judged = periodsWithin(history, toEpochDay(range.from), end).find((period) =>
        ['met', 'missed'].includes(verdictOf(history, period, today)),
      );
      const progress =
        due === 1 && judged && judged.frequency !== 'daily'
          ? { count: judged.count, target: judged.target, unit: habit.unit }
          : null;
      return { id: habit.id, name: habit.name, met, due, progress };
    })
    .filter(({ due }) => due > 0);
  return {
    met: habits.reduce((sum, { met }) => sum + met, 0),
    due: habits.reduce((sum, { due }) => sum + due, 0),
    habits,
  };
}

/** The longest streak now running, and the last day it stands if nothing more is ticked. */
export async function bestCurrentStreak(
  db: Reader,
): Promise<{ streak: number; frequency: Frequency; holdsUntil: Day }> {
  const today = toEpochDay(db.today);
  const [best] = (await trackStreaks(db, await activeHabits(db)))
    .map(({ streak, history }) => ({ streak, history, until: streakHoldsUntil(history, today) }))
    .sort((one, other) => other.streak - one.streak || other.until - one.until);
  return {
    streak: best?.streak ?? 0,
    frequency: best ? scheduleOn(best.history, today).frequency : 'daily',
    holdsUntil: fromEpochDay(best?.until ?? today),
  };
}

export interface ComputedHabit {
  frequency: Frequency;
  targetPerPeriod: number;
  currentStreak: number;
  bestStreak: number;
  periodKeyOf: (day: Day) => string;
}

/** What an export shows beside the stored columns, by habit id. Archived habits are included. */
export async function computedHabits(db: Reader): Promise<Map<string, ComputedHabit>> {
  const today = toEpochDay(db.today);
  const tracked = await track(db, await db.rows('habits'));
  return new Map(
    tracked.map(({ habit, history }) => [
      habit.id,
      {
        frequency: scheduleOn(history, today).frequency,
        targetPerPeriod: scheduleOn(history, today).target,
        currentStreak: currentStreak(history, today).length,
        bestStreak: bestStreak(history, today),
        periodKeyOf: (day) =>
          periodKey(scheduleOn(history, toEpochDay(day)).frequency, day, history.weekStart),
      },
    ]),
  );
}
