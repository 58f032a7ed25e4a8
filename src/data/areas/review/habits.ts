import { habitScores } from '@/data/areas/habits/figures';
import type { Reader } from '@/data/engine/store/reader';
import type { ColorName } from '@/domain/appearance';
import { type DayRange, daysBetween } from '@/domain/calendar/days';
import { type Score, shareDone, type Tally } from '@/domain/habits/scores';

export interface HabitReview extends Score {
  id: string;
  name: string;
  color: ColorName;
  /** For each slice, how much of what its days so far asked for was done, from 0 to 1. */
  fills: number[];
}

export async function habitsReview(
  db: Reader,
  passed: DayRange,
  slices: DayRange[],
): Promise<Tally & { habits: HabitReview[] }> {
  const scores = await habitScores(db, passed);
  const habits = scores.habits.map(({ days, ...habit }) => {
    const fills = slices.map(({ from, to }) =>
      shareDone(days.slice(daysBetween(passed.from, from), daysBetween(passed.from, to) + 1)),
    );
    return { ...habit, fills };
  });
  return { ...scores, habits };
}
