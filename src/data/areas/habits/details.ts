import { readOnlyIds } from '@/data/areas/plans/limits';
import type { Row } from '@/data/engine/schema/rows';
import type { Reader } from '@/data/engine/store/reader';
import {
  addMonths,
  type Day,
  type DayRange,
  fromEpochDay,
  laterOf,
  monthOf,
  toEpochDay,
} from '@/domain/calendar/days';
import { type HabitDay, habitDays } from '@/domain/habits/days';
import { lifetimeTotals } from '@/domain/habits/history';
import { daysSinceSlip } from '@/domain/habits/limits';
import { bestStreak, currentStreak, type Tally, tally } from '@/domain/habits/streaks';
import { firstVisibleDay } from '@/domain/plans/limits';

import { historyOf } from './histories';
import { type HabitStatus, statusOn } from './queries';

const CHART_MONTHS = 6;

export interface HabitDetails extends HabitStatus {
  streak: number;
  bestStreak: number;
  /** For a limit habit. */
  daysSinceSlip: number | null;
  score: Tally;
  lifetime: ReturnType<typeof lifetimeTotals>;
  start: Day;
  /** The recent months that the plan shows, oldest first. */
  months: (Tally & { month: Day })[];
  /** The pauses that the user set and the plan shows, latest first. */
  pauses: Row<'habit_breaks'>[];
}

export async function habitDetails(db: Reader, id: string): Promise<HabitDetails | null> {
  const habit = await db.find('habits', id);
  if (!habit) {
    return null;
  }
  const today = toEpochDay(db.today);
  const visible = firstVisibleDay(db.plan, db.today);
  const [history, readOnly, pauses] = await Promise.all([
    historyOf(db, habit),
    readOnlyIds(db, 'habits'),
    db.rows('habit_breaks', {
      where: "habit_id = ? and kind = 'pause' and (to_day is null or to_day >= ?)",
      args: [id, visible],
      orderBy: 'from_day desc',
      limit: 5,
    }),
  ]);
  const months = Array.from({ length: CHART_MONTHS }, (_, index) =>
    monthOf(addMonths(db.today, index + 1 - CHART_MONTHS)),
  )
    .filter(({ from, to }) => from >= visible && toEpochDay(to) >= history.start)
    .map(({ from, to }) => {
      const { met, due } = tally(history, toEpochDay(from), toEpochDay(to), today);
      return { month: from, met, due };
    });
  return {
    ...statusOn({ habit, history }, db.today, readOnly.includes(id)),
    streak: currentStreak(history, today).length,
    bestStreak: bestStreak(history, today),
    daysSinceSlip: habit.isLimit ? daysSinceSlip(history, today) : null,
    score: tally(history, history.start, today, today),
    lifetime: lifetimeTotals(history),
    start: fromEpochDay(history.start),
    months,
    pauses,
  };
}

/** The days of the range that the plan shows. */
export async function habitCalendar(db: Reader, id: string, range: DayRange): Promise<HabitDay[]> {
  const habit = await db.find('habits', id);
  const visible = firstVisibleDay(db.plan, db.today);
  const from = laterOf(range.from, visible);
  return habit ? habitDays(await historyOf(db, habit, from), { from, to: range.to }) : [];
}

export async function habitOn(db: Reader, id: string, day: Day): Promise<HabitStatus | null> {
  const habit = await db.find('habits', id);
  if (!habit) {
    return null;
  }
  const [history, readOnly] = await Promise.all([
    historyOf(db, habit, day),
    readOnlyIds(db, 'habits'),
  ]);
  return statusOn({ habit, history }, day, readOnly.includes(id));
}
