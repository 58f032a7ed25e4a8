import { readOnlyIds } from '@/data/areas/plans/limits';
import type { Row } from '@/data/engine/schema/rows';
import type { Reader } from '@/data/engine/store/reader';
import {
  addDays,
  type Day,
  type DayRange,
  fromEpochDay,
  laterOf,
  toEpochDay,
} from '@/domain/calendar/days';
import { type HabitDay, habitDays } from '@/domain/habits/days';
import { lifetimeTotals } from '@/domain/habits/history';
import { daysSinceSlip } from '@/domain/habits/limits';
import { bestStreak, currentStreak } from '@/domain/habits/streaks';
import { strengthOn, strengthOverTime } from '@/domain/habits/strength';
import { weekdayPattern, type WeekdayShare } from '@/domain/habits/weekdays';
import type { Money } from '@/domain/money/amount';
import { firstVisibleDay } from '@/domain/plans/limits';

import { savedBy } from './costs';
import { historyOf } from './histories';
import { type HabitStatus, statusOn } from './queries';

const CHART_WEEKS = 26;
const PATTERN_DAYS = 52 * 7;

export interface HabitDetails extends HabitStatus {
  streak: number;
  bestStreak: number;
  /** For a limit habit. */
  daysSinceSlip: number | null;
  /** For a limit with a cost. */
  saved: Money | null;
  /** From 0 to 1. */
  strength: number;
  lifetime: ReturnType<typeof lifetimeTotals>;
  start: Day;
  /** A week apart and ending today, as far back as the plan shows. */
  recentStrength: { day: Day; value: number }[];
  /** Over the last year, or as much of it as the plan shows. */
  weekdayPattern: WeekdayShare[];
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
  const start = fromEpochDay(history.start);
  const first = laterOf(start, visible);
  const strength = strengthOverTime(history, today);
  const recentStrength = Array.from({ length: CHART_WEEKS + 1 }, (_, week) =>
    addDays(db.today, 7 * (week - CHART_WEEKS)),
  )
    .filter((day) => day >= first)
    .map((day) => ({ day, value: strengthOn(strength, toEpochDay(day)) }));
  const lastYear = { from: laterOf(first, addDays(db.today, -PATTERN_DAYS)), to: db.today };
  return {
    ...statusOn({ habit, history }, db.today, readOnly.includes(id)),
    streak: currentStreak(history, today).length,
    bestStreak: bestStreak(history, today),
    daysSinceSlip: habit.isLimit ? daysSinceSlip(history, today) : null,
    saved: await savedBy(db, { habit, history }),
    strength: strengthOn(strength, today),
    lifetime: lifetimeTotals(history),
    start,
    recentStrength,
    weekdayPattern: weekdayPattern(habitDays(history, lastYear), db.today),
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
