import * as v from 'valibot';

import {
  addDays,
  addMonths,
  type Day,
  type DayRange,
  daysBetween,
  monthsBetween,
  weekdayOf,
  weekOf,
  WEEKDAYS,
} from './days';

export const REPEAT_UNITS = ['day', 'week', 'month', 'year'] as const;
export const MAX_REPEAT_INTERVAL = 999;

export const repeatSchema = v.object({
  unit: v.picklist(REPEAT_UNITS),
  interval: v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(MAX_REPEAT_INTERVAL)),
  /** For weekly repeats. Without it, the weekday of the first occurrence. */
  weekdays: v.optional(v.array(v.picklist(WEEKDAYS))),
});
export type Repeat = v.InferOutput<typeof repeatSchema>;

function nextOnWeekdays(start: Day, repeat: Repeat, after: Day): Day {
  const firstMonday = weekOf(start, 'monday').from;
  let day = after < start ? start : addDays(after, 1);
  for (;;) {
    const weeksPast = Math.floor(daysBetween(firstMonday, day) / 7) % repeat.interval;
    if (weeksPast > 0) {
      day = addDays(weekOf(day, 'monday').from, (repeat.interval - weeksPast) * 7);
    } else if (repeat.weekdays?.includes(weekdayOf(day))) {
      return day;
    } else {
      day = addDays(day, 1);
    }
  }
}

/**
 * The first occurrence later than `after`. Counting from `start` every time is what keeps
 * "monthly from 31 January" on the 31st after a short month.
 */
export function nextOccurrence(start: Day, repeat: Repeat, after: Day): Day {
  if (repeat.unit === 'week' && repeat.weekdays?.length) {
    return nextOnWeekdays(start, repeat, after);
  }
  if (after < start) {
    return start;
  }
  if (repeat.unit === 'day' || repeat.unit === 'week') {
    const days = repeat.interval * (repeat.unit === 'week' ? 7 : 1);
    return addDays(start, (Math.floor(daysBetween(start, after) / days) + 1) * days);
  }
  const months = repeat.interval * (repeat.unit === 'year' ? 12 : 1);
  const passed = Math.floor(monthsBetween(start, after) / months) * months;
  const candidate = addMonths(start, passed);
  return candidate > after ? candidate : addMonths(start, passed + months);
}

export function occurrencesWithin(start: Day, repeat: Repeat, range: DayRange): Day[] {
  const days: Day[] = [];
  let day = nextOccurrence(start, repeat, addDays(range.from, -1));
  while (day <= range.to) {
    days.push(day);
    day = nextOccurrence(start, repeat, day);
  }
  return days;
}

export const MONTHLY: Repeat = { unit: 'month', interval: 1 };
