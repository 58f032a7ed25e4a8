import { readOnlyIds } from '@/data/areas/plans/limits';
import type { Reader } from '@/data/engine/store/reader';
import { addDays, type Day, fromEpochDay, toEpochDay } from '@/domain/calendar/days';
import { type HabitDay, habitDays } from '@/domain/habits/days';
import { breakWithin, scheduleOn, totalOn } from '@/domain/habits/history';
import { isScheduled, periodAt } from '@/domain/habits/periods';
import { DAY_PARTS, type Schedule } from '@/domain/habits/schedule';

import {
  activeHabits,
  type Habit,
  habitAsOn,
  type Tracked,
  track,
  trackStreaks,
} from './histories';

/** Where a habit stands on one day. */
export interface HabitStatus extends Schedule {
  /** With that day's unit and kind. */
  habit: Habit;
  /** What that day holds. */
  total: number;
  /** What its period holds. */
  count: number;
  met: boolean;
  /** Its period's last day. */
  until: Day;
  /** Scheduled for that day and not yet met. */
  due: boolean;
  /** Why the habit asks for nothing on that day. */
  resting: 'weekday' | 'skip' | 'pause' | null;
  /** The last day of that skip or pause, if it has one. */
  restingUntil: Day | null;
  readOnly: boolean;
}

export function statusOn(tracked: Tracked, day: Day, readOnly: boolean): HabitStatus {
  const { history } = tracked;
  const habit = habitAsOn(tracked, day);
  const at = toEpochDay(day);
  const { frequency, unit, isLimit, target, count, met, to } = periodAt(history, at);
  const schedule = scheduleOn(history, at);
  // An upgrade frees a habit at once, before its read-only stretch has been closed.
  const own = { ...history, breaks: history.breaks.filter(({ kind }) => kind !== 'plan') };
  const pause = breakWithin(own, at, at);
  const scheduled = isScheduled(own, at);
  const offDay = scheduled ? null : 'weekday';
  return {
    habit,
    frequency,
    target: unit === habit.unit && isLimit === habit.isLimit ? target : schedule.target,
    weekdays: schedule.weekdays,
    everyDays: schedule.everyDays,
    until: fromEpochDay(to),
    total: totalOn(history, at),
    count,
    met,
    due: scheduled && !met && !readOnly && !habit.isLimit,
    resting: pause ? (pause.kind === 'skip' ? 'skip' : 'pause') : offDay,
    restingUntil: pause && pause.to < Infinity ? fromEpochDay(pause.to) : null,
    readOnly,
  };
}

/** Every active habit on each of those days, as things stand now. Reads no old history. */
export async function habitsOnDays(db: Reader, days: Day[]): Promise<Record<Day, HabitStatus[]>> {
  const [habits, readOnly] = await Promise.all([activeHabits(db), readOnlyIds(db, 'habits')]);
  const tracked = await track(db, habits, [...days].sort()[0]);
  return Object.fromEntries(
    days.map((day) => [
      day,
      tracked.map((one) => statusOn(one, day, readOnly.includes(one.habit.id))),
    ]),
  );
}

export async function habitsOn(db: Reader, day: Day = db.today): Promise<HabitStatus[]> {
  return (await habitsOnDays(db, [day]))[day] ?? [];
}

export interface HabitSummary extends HabitStatus {
  streak: number;
  /** The seven days that end today. */
  week: HabitDay[];
}

function placeInDay({ dayPart }: Habit): number {
  return dayPart ? DAY_PARTS.indexOf(dayPart) : DAY_PARTS.length;
}

/** The active habits by part of the day and then in the user's order, as they stand today. */
export async function habitSummaries(db: Reader): Promise<HabitSummary[]> {
  const [habits, readOnly] = await Promise.all([activeHabits(db), readOnlyIds(db, 'habits')]);
  const week = { from: addDays(db.today, -6), to: db.today };
  const inOrder = [...habits].sort((one, other) => placeInDay(one) - placeInDay(other));
  return (await trackStreaks(db, inOrder)).map((tracked) => ({
    ...statusOn(tracked, db.today, readOnly.includes(tracked.habit.id)),
    streak: tracked.streak,
    week: habitDays(tracked.history, week),
  }));
}

export function archivedHabits(db: Reader): Promise<Habit[]> {
  return db.rows('habits', { where: 'archived', orderBy: 'name' });
}
