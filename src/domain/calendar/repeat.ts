import * as v from 'valibot';

import {
  addDays,
  addMonths,
  type Day,
  type DayRange,
  daysBetween,
  earlierOf,
  LAST_DAY,
  laterOf,
  monthOf,
  monthsBetween,
  weekdayOf,
  weekOf,
  WEEKDAYS,
} from './days';

export const REPEAT_UNITS = ['day', 'week', 'month', 'year'] as const;
export const MAX_REPEAT_INTERVAL = 999;
export const MAX_REPEAT_TIMES = 999;
/** A day that a month is too short for falls on its last, so this one always does. */
export const LAST_OF_MONTH = 31;
/** Which of a month's Mondays, say. -1 is the last. */
export const NTHS = [1, 2, 3, 4, -1] as const;
/** Where a repeat that has ended goes next: later than every day. */
export const NEVER = '9999-12-31' as Day;

const upTo = (max: number): v.GenericSchema<number> =>
  v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(max));

export const repeatSchema = v.object({
  unit: v.picklist(REPEAT_UNITS),
  interval: upTo(MAX_REPEAT_INTERVAL),
  /** For weekly repeats. Without it, the weekday of the start. */
  weekdays: v.optional(v.array(v.picklist(WEEKDAYS))),
  /** For monthly repeats. Without this or `nthWeekday`, the start's day of the month. */
  monthDays: v.optional(v.pipe(v.array(upTo(LAST_OF_MONTH)), v.maxLength(LAST_OF_MONTH))),
  nthWeekday: v.optional(v.object({ nth: v.picklist(NTHS), weekday: v.picklist(WEEKDAYS) })),
  /** For monthly and yearly repeats: a Saturday or Sunday moves to the Friday or the Monday. */
  weekend: v.optional(v.picklist(['before', 'after'])),
  /** It ends after this many occurrences, counted from the start. */
  times: v.optional(upTo(MAX_REPEAT_TIMES)),
});
export type Repeat = v.InferOutput<typeof repeatSchema>;

export const MONTHLY: Repeat = { unit: 'month', interval: 1 };

/** Whether the rule says which days it falls on. Otherwise its start does. */
export function namesItsDays({ unit, weekdays, monthDays, nthWeekday }: Repeat): boolean {
  return Boolean(
    unit === 'week' ? weekdays?.length : unit === 'month' && (monthDays?.length || nthWeekday),
  );
}

/** Whether its unit and interval are all there is to say. */
export function isPlain(repeat: Repeat): boolean {
  return !namesItsDays(repeat) && !repeat.weekend && !repeat.times;
}

function offWeekend(day: Day, { weekend }: Repeat): Day {
  const weekday = weekdayOf(day);
  return weekend && weekday > 5 ? addDays(day, (weekend === 'before' ? 5 : 8) - weekday) : day;
}

function nthWeekdayIn(month: Day, { nth, weekday }: NonNullable<Repeat['nthWeekday']>): Day {
  const { from, to } = monthOf(month);
  const earliest = nth < 0 ? addDays(to, -6) : addDays(from, (nth - 1) * 7);
  return addDays(earliest, (weekday - weekdayOf(earliest) + 7) % 7);
}

/** The days that the rule gives the period that is `count` units after the start's, in order. */
function daysInPeriod(start: Day, repeat: Repeat, count: number): Day[] {
  const { unit, weekdays = [], monthDays = [], nthWeekday } = repeat;
  if (unit === 'day') {
    return [addDays(start, count)];
  }
  if (unit === 'week') {
    const chosen = weekdays.length > 0 ? weekdays : [weekdayOf(start)];
    return chosen.map((weekday) => addDays(start, count * 7 + weekday - weekdayOf(start))).sort();
  }
  let days = [addMonths(start, unit === 'year' ? count * 12 : count)];
  if (namesItsDays(repeat)) {
    days = nthWeekday
      ? days.map((month) => nthWeekdayIn(month, nthWeekday))
      : monthDays.map((dayOfMonth) => addMonths(start, count, dayOfMonth));
  }
  return days.map((day) => offWeekend(day, repeat)).sort();
}

function periodsBetween(from: Day, to: Day, unit: Repeat['unit']): number {
  if (unit === 'day' || unit === 'week') {
    return unit === 'day'
      ? daysBetween(from, to)
      : Math.floor(daysBetween(weekOf(from, 'monday').from, to) / 7);
  }
  return Math.floor(monthsBetween(from, to) / (unit === 'year' ? 12 : 1));
}

/** Intervals count from the first period with a day that fits. */
function firstPeriod(start: Day, repeat: Repeat): number {
  let period = namesItsDays(repeat) ? -1 : 0;
  while (namesItsDays(repeat) && !daysInPeriod(start, repeat, period).some((day) => day >= start)) {
    period += 1;
  }
  return period;
}

/**
 * Up to `limit` days of the rule within the range, whatever its end. Counting from `start` every
 * time is what keeps "monthly from 31 January" on the 31st after a short month.
 */
function daysOfRule(start: Day, repeat: Repeat, range: DayRange, limit = Infinity): Day[] {
  const { unit, interval } = repeat;
  const from = laterOf(range.from, start);
  const to = earlierOf(range.to, LAST_DAY);
  const first = firstPeriod(start, repeat);
  // A move off a weekend can carry a day into the period before or after its own.
  const passed = Math.floor((periodsBetween(start, from, unit) - 1 - first) / interval);
  const last = periodsBetween(start, to, unit) + 1;
  const days: Day[] = [];
  let period = first + Math.max(0, passed) * interval;
  for (; period <= last && days.length < limit; period += interval) {
    for (const day of daysInPeriod(start, repeat, period)) {
      if (from <= day && day <= to && day !== days.at(-1)) {
        days.push(day);
      }
    }
  }
  return days.slice(0, limit);
}

/** Null unless it ends after a number of times. */
export function lastOccurrence(start: Day, repeat: Repeat): Day | null {
  const always = { from: start, to: LAST_DAY };
  return repeat.times ? (daysOfRule(start, repeat, always, repeat.times).at(-1) ?? start) : null;
}

export function occurrencesWithin(
  start: Day,
  repeat: Repeat,
  { from, to }: DayRange,
  limit?: number,
): Day[] {
  const end = earlierOf(to, lastOccurrence(start, repeat) ?? to);
  return from > end ? [] : daysOfRule(start, repeat, { from, to: end }, limit);
}

/** The first occurrence later than `after`, or `NEVER`. */
export function nextOccurrence(start: Day, repeat: Repeat, after: Day): Day {
  const later = { from: addDays(earlierOf(after, LAST_DAY), 1), to: LAST_DAY };
  return occurrencesWithin(start, repeat, later, 1)[0] ?? NEVER;
}

/** The first day, from the start on, that fits the rule. */
export function firstOccurrence(start: Day, repeat: Repeat): Day {
  return nextOccurrence(start, repeat, addDays(start, -1));
}

/** The rule for a new start on `from`: the times before that day are used up, but for one. */
export function restarted(start: Day, repeat: Repeat, from: Day): Repeat {
  if (!repeat.times) {
    return repeat;
  }
  const used = occurrencesWithin(start, repeat, { from: start, to: addDays(from, -1) }).length;
  return { ...repeat, times: Math.max(1, repeat.times - used) };
}
