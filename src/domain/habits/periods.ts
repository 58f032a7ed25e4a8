import {
  type Day,
  fromEpochDay,
  isoWeekKey,
  monthOf,
  toEpochDay,
  weekdayAt,
  type WeekStart,
} from '../calendar/days';
import { breakWithin, type EpochDay, type History, scheduleOn, totalOn } from './history';
import { type Frequency, roundQuantity } from './schedule';

export interface Period {
  frequency: Frequency;
  from: EpochDay;
  to: EpochDay;
  target: number;
  count: number;
  met: boolean;
  /** The habit's first period, or one cut short by a change of frequency. */
  partial: boolean;
}

/** `open` can still be met. `excused` was not met, and breaks no streak. */
export type Verdict = 'met' | 'open' | 'excused' | 'missed';

/** The calendar's day, week or month around `day`. */
export function spanOf(
  frequency: Frequency,
  day: EpochDay,
  weekStart: WeekStart,
): { from: EpochDay; to: EpochDay } {
  if (frequency === 'daily') {
    return { from: day, to: day };
  }
  if (frequency === 'weekly') {
    const from = day - (weekStart === 'monday' ? weekdayAt(day) - 1 : weekdayAt(day) % 7);
    return { from, to: from + 6 };
  }
  const month = monthOf(fromEpochDay(day));
  return { from: toEpochDay(month.from), to: toEpochDay(month.to) };
}

/** `2026-04-01`, `2026-W14` or `2026-04`. A week has the same key under either week start. */
export function periodKey(frequency: Frequency, day: Day, weekStart: WeekStart): string {
  if (frequency === 'weekly') {
    const midweek = spanOf(frequency, toEpochDay(day), weekStart).from + 3;
    return isoWeekKey(fromEpochDay(midweek));
  }
  return frequency === 'daily' ? day : day.slice(0, 7);
}

/**
 * The period that holds `day`. A new target applies to the whole period in which it was set. A new
 * frequency ends the old period there, and the new one counts the ticks its week or month has had.
 */
export function periodAt(history: History, day: EpochDay): Period {
  const { frequency } = scheduleOn(history, day);
  const span = spanOf(frequency, day, history.weekStart);
  let { from, to } = span;
  if (history.schedules.length > 1) {
    from = day;
    to = day;
    while (from > span.from && scheduleOn(history, from - 1).frequency === frequency) {
      from -= 1;
    }
    while (to < span.to && scheduleOn(history, to + 1).frequency === frequency) {
      to += 1;
    }
  }
  let sum = 0;
  for (let counted = span.from; counted <= to; counted += 1) {
    sum += totalOn(history, counted);
  }
  const count = Number.isInteger(sum) ? sum : roundQuantity(sum);
  const { target } = scheduleOn(history, to);
  const partial = from <= history.start || from > span.from || to < span.to;
  return { frequency, from, to, target, count, met: count >= target, partial };
}

export function isRestDay(history: History, day: EpochDay): boolean {
  const { weekdays } = scheduleOn(history, day);
  return weekdays !== null && !weekdays.includes(weekdayAt(day));
}

/** Whether the habit asks for anything on that day, met or not. */
export function isScheduled(history: History, day: EpochDay): boolean {
  return day >= history.start && !isRestDay(history, day) && !breakWithin(history, day, day);
}

export function verdictOf(history: History, period: Period, today: EpochDay): Verdict {
  const { from, to, met, partial } = period;
  if (met) {
    return 'met';
  }
  if (isRestDay(history, from) || breakWithin(history, from, to)) {
    return 'excused';
  }
  if (to >= today) {
    return 'open';
  }
  return partial ? 'excused' : 'missed';
}

/** The periods that reach into the range, oldest first. */
export function periodsWithin(history: History, from: EpochDay, to: EpochDay): Period[] {
  const periods: Period[] = [];
  for (let day = Math.max(from, history.start); day <= to;) {
    const period = periodAt(history, day);
    periods.push(period);
    day = period.to + 1;
  }
  return periods;
}
