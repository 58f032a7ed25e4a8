import type { Row } from '@/data/engine/schema/rows';
import type { Reader } from '@/data/engine/store/reader';
import { type Day, type DayRange, fromEpochDay, toEpochDay } from '@/domain/calendar/days';
import { scheduleOn } from '@/domain/habits/history';
import { periodKey } from '@/domain/habits/periods';
import type { Frequency } from '@/domain/habits/schedule';
import {
  type Effort,
  effortsWithin,
  type Score,
  scoreWithin,
  type Tally,
} from '@/domain/habits/scores';
import { bestStreak, currentStreak, streakHoldsUntil } from '@/domain/habits/streaks';

import { activeHabits, track, trackStreaks } from './histories';

interface ScoredHabit extends Score, Pick<Row<'habits'>, 'id' | 'name' | 'color'> {
  days: Effort[];
}

/** What the habits did on those days, together and one by one. */
export async function habitScores(
  db: Reader,
  range: DayRange,
): Promise<Tally & { habits: ScoredHabit[] }> {
  const days = { from: toEpochDay(range.from), to: toEpochDay(range.to) };
  const all = await db.rows('habits', { orderBy: 'position, created_at' });
  const habits = (await track(db, all, range.from)).flatMap(({ habit, history }) => {
    const score = scoreWithin(history, days, toEpochDay(db.today));
    const { id, name, color } = habit;
    return score ? { id, name, color, days: effortsWithin(history, range), ...score } : [];
  });
  return {
    met: habits.reduce((sum, { met }) => sum + met, 0),
    due: habits.reduce((sum, { due }) => sum + due, 0),
    habits,
  };
}

/** The longest streak of days, weeks or months now running, and the last day it stands if nothing more is ticked. */
export async function bestCurrentStreak(
  db: Reader,
): Promise<{ streak: number; frequency: Exclude<Frequency, 'interval'>; holdsUntil: Day }> {
  const today = toEpochDay(db.today);
  const [best] = (await trackStreaks(db, await activeHabits(db)))
    .flatMap(({ streak, history }) => {
      const { frequency } = scheduleOn(history, today);
      const until = streakHoldsUntil(history, today);
      return frequency === 'interval' ? [] : { streak, frequency, until };
    })
    .sort((one, other) => other.streak - one.streak || other.until - one.until);
  return {
    streak: best?.streak ?? 0,
    frequency: best?.frequency ?? 'daily',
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
        periodKeyOf: (day) => periodKey(history, toEpochDay(day)),
      },
    ]),
  );
}
