import {
  addDays,
  addMonths,
  type Day,
  dayParts,
  daysBetween,
  monthsBetween,
  weekOf,
} from '../../calendar/days';
import type { Repeat } from '../../calendar/repeat';

/** The calendar period that holds at most one occurrence. */
export type Rhythm = Repeat['unit'];

export const DAYS_IN: Record<Rhythm, number> = { day: 1, week: 7, month: 31, year: 366 };

export function rhythmOf({ unit, weekdays = [], monthDays = [] }: Repeat): Rhythm {
  const isSeveral =
    (unit === 'week' && weekdays.length > 1) || (unit === 'month' && monthDays.length > 1);
  return isSeveral ? 'day' : unit;
}

/** Counts calendar periods, ignoring the days within them. Weeks start on Monday. */
export function periodsBetween(rhythm: Rhythm, from: Day, to: Day): number {
  switch (rhythm) {
    case 'day':
      return daysBetween(from, to);
    case 'week':
      return daysBetween(weekOf(from, 'monday').from, weekOf(to, 'monday').from) / 7;
    case 'month':
      return monthsBetween(from, to);
    case 'year':
      return dayParts(to).year - dayParts(from).year;
  }
}

export function addPeriods(rhythm: Rhythm, day: Day, count: number): Day {
  return rhythm === 'day' || rhythm === 'week'
    ? addDays(day, count * DAYS_IN[rhythm])
    : addMonths(day, rhythm === 'year' ? count * 12 : count);
}
