import type { Brand } from 'valibot';

/** A local calendar day, `YYYY-MM-DD`. Days compare and sort as text, and no time zone moves them. */
export type Day = string & Brand<'Day'>;
/** A local time of day, `HH:MM`. */
export type TimeOfDay = string;
/** ISO numbering: Monday is 1, Sunday is 7. */
export type Weekday = 1 | 2 | 3 | 4 | 5 | 6 | 7;
export type WeekStart = 'monday' | 'sunday';

/** Both ends are included. */
export interface DayRange {
  from: Day;
  to: Day;
}

export interface DayParts {
  year: number;
  month: number;
  dayOfMonth: number;
}

export const FIRST_DAY = '1900-01-01' as Day;
export const LAST_DAY = '2199-12-31' as Day;
export const WEEKDAYS: readonly Weekday[] = [1, 2, 3, 4, 5, 6, 7];

export const DAY_MS = 86_400_000;

export function dayParts(day: Day): DayParts {
  return {
    year: Number(day.slice(0, 4)),
    month: Number(day.slice(5, 7)),
    dayOfMonth: Number(day.slice(8, 10)),
  };
}

/** Days since 1970-01-01. */
export function toEpochDay(day: Day): number {
  const { year, month, dayOfMonth } = dayParts(day);
  return Date.UTC(year, month - 1, dayOfMonth) / DAY_MS;
}

export function fromEpochDay(epochDay: number): Day {
  return new Date(epochDay * DAY_MS).toISOString().slice(0, 10) as Day;
}

/** Parts out of range roll over: month 13 is January of the next year, day 0 ends the month before. */
export function makeDay(year: number, month: number, dayOfMonth: number): Day {
  return fromEpochDay(Date.UTC(year, month - 1, dayOfMonth) / DAY_MS);
}

export function daysInMonth(year: number, month: number): number {
  return (Date.UTC(year, month, 1) - Date.UTC(year, month - 1, 1)) / DAY_MS;
}

export function isDay(text: string): text is Day {
  if (!/^\d{4}-(0[1-9]|1[0-2])-\d\d$/.test(text) || text < FIRST_DAY || text > LAST_DAY) {
    return false;
  }
  const { year, month, dayOfMonth } = dayParts(text as Day);
  return dayOfMonth >= 1 && dayOfMonth <= daysInMonth(year, month);
}

/** For a day written in the code. */
export function asDay(text: string): Day {
  if (!isDay(text)) {
    throw new RangeError(`${text} is not a day`);
  }
  return text;
}

export function isTimeOfDay(text: string): boolean {
  return /^([01]\d|2[0-3]):[0-5]\d$/.test(text);
}

export function addDays(day: Day, count: number): Day {
  return fromEpochDay(toEpochDay(day) + count);
}

/** Negative when `to` is the earlier day. */
export function daysBetween(from: Day, to: Day): number {
  return toEpochDay(to) - toEpochDay(from);
}

/** Lands on `dayOfMonth`, or on the last day of a month too short for it. */
export function addMonths(day: Day, count: number, dayOfMonth = dayParts(day).dayOfMonth): Day {
  const { year, month } = dayParts(day);
  return makeDay(year, month + count, Math.min(dayOfMonth, daysInMonth(year, month + count)));
}

/** Counts calendar months, ignoring the days within them. */
export function monthsBetween(from: Day, to: Day): number {
  const start = dayParts(from);
  const end = dayParts(to);
  return (end.year - start.year) * 12 + end.month - start.month;
}

export function earlierOf(first: Day, second: Day): Day {
  return first < second ? first : second;
}

export function laterOf(first: Day, second: Day): Day {
  return first > second ? first : second;
}

/** The days that both ranges hold. With none, its `from` is later than its `to`. */
export function overlapOf(first: DayRange, second: DayRange): DayRange {
  return { from: laterOf(first.from, second.from), to: earlierOf(first.to, second.to) };
}

export function weekdayAt(epochDay: number): Weekday {
  // 1 January 1970 was a Thursday.
  return (((((epochDay + 3) % 7) + 7) % 7) + 1) as Weekday;
}

export function weekdayOf(day: Day): Weekday {
  return weekdayAt(toEpochDay(day));
}

export function weekOf(day: Day, weekStart: WeekStart): DayRange {
  const weekday = weekdayOf(day);
  const from = addDays(day, weekStart === 'monday' ? 1 - weekday : -(weekday % 7));
  return { from, to: addDays(from, 6) };
}

export function monthOf(day: Day): DayRange {
  return { from: addMonths(day, 0, 1), to: addMonths(day, 0, 31) };
}

export function daysOf({ from, to }: DayRange): Day[] {
  const first = toEpochDay(from);
  const length = Math.max(0, toEpochDay(to) - first + 1);
  return Array.from({ length }, (_, index) => fromEpochDay(first + index));
}

/** The ISO 8601 week, such as `2026-W14`. A week belongs to the year that holds its Thursday. */
export function isoWeekKey(day: Day): string {
  const thursday = addDays(day, 4 - weekdayOf(day));
  const { year } = dayParts(thursday);
  const week = Math.floor(daysBetween(makeDay(year, 1, 1), thursday) / 7) + 1;
  return `${year}-W${String(week).padStart(2, '0')}`;
}
