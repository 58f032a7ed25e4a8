import { fromEpochDay, isoWeekKey, monthOf, toEpochDay, weekdayAt } from '../calendar/days';
import {
  breakWithin,
  type EpochDay,
  hasMeaning,
  type History,
  type Meaning,
  meaningOn,
  scheduleOn,
  totalWithin,
  weekStartOn,
  type WeekStarts,
} from './history';
import { type Frequency, periodDays, roundQuantity } from './schedule';

export interface Period extends Meaning {
  frequency: Frequency;
  /** The usual length of such a period. */
  days: number;
  from: EpochDay;
  to: EpochDay;
  /** Its week's or month's first day. That is before `from` after a change of frequency. */
  countsFrom: EpochDay;
  target: number;
  count: number;
  met: boolean;
  /** The habit's first period, or one cut short by a change of frequency, meaning or week start. */
  partial: boolean;
}

/** `open` can still be met. `excused` was not met, and breaks no streak. */
export type Verdict = 'met' | 'open' | 'excused' | 'missed';

/**
 * Each Sunday goes with the week that the setting of that Sunday says. So a change of week start
 * moves no past day, and makes one week a day shorter or longer.
 */
function weekAround(starts: WeekStarts, day: EpochDay): { from: EpochDay; to: EpochDay } {
  const beginning = (monday: EpochDay): EpochDay =>
    weekStartOn(starts, monday - 1) === 'sunday' ? monday - 1 : monday;
  const latest = day - weekdayAt(day) + 1;
  const monday = day < beginning(latest + 7) ? latest : latest + 7;
  return { from: beginning(monday), to: beginning(monday + 7) - 1 };
}

/** Intervals follow one another from the day on which their length was chosen. */
function intervalAround(history: History, day: EpochDay): { from: EpochDay; to: EpochDay } {
  const schedule = scheduleOn(history, day);
  const days = periodDays(schedule);
  const begun = history.schedules.filter(({ from }) => from <= schedule.from);
  const { from: first } =
    begun[begun.findLastIndex((one) => periodDays(one) !== days) + 1] ?? schedule;
  const from = first + Math.floor((day - first) / days) * days;
  return { from, to: from + days - 1 };
}

/** The day, week, month or interval around `day`. */
export function spanOf(history: History, day: EpochDay): { from: EpochDay; to: EpochDay } {
  const { frequency } = scheduleOn(history, day);
  if (frequency === 'interval') {
    return intervalAround(history, day);
  }
  if (frequency === 'daily') {
    return { from: day, to: day };
  }
  if (frequency === 'weekly') {
    return weekAround(history, day);
  }
  const month = monthOf(fromEpochDay(day));
  return { from: toEpochDay(month.from), to: toEpochDay(month.to) };
}

/** `2026-04-01`, `2026-W14`, `2026-04` or `2026-04-01_3`. A week has the same key under either week start. */
export function periodKey(history: History, day: EpochDay): string {
  const { frequency } = scheduleOn(history, day);
  if (frequency === 'interval') {
    const { from, to } = intervalAround(history, day);
    return `${fromEpochDay(from)}_${to - from + 1}`;
  }
  if (frequency === 'weekly') {
    return isoWeekKey(fromEpochDay(weekAround(history, day).from + 3));
  }
  return frequency === 'daily' ? fromEpochDay(day) : fromEpochDay(day).slice(0, 7);
}

/**
 * The period that holds `day`. A new target applies to the whole period in which it was set. A new
 * frequency ends the old period there, and the new one counts the ticks its week or month has had.
 */
export function periodAt(history: History, day: EpochDay): Period {
  const schedule = scheduleOn(history, day);
  const [{ frequency }, days] = [schedule, periodDays(schedule)];
  const span = spanOf(history, day);
  let { from, to } = span;
  if (history.schedules.length > 1) {
    from = day;
    to = day;
    while (from > span.from && periodDays(scheduleOn(history, from - 1)) === days) {
      from -= 1;
    }
    while (to < span.to && periodDays(scheduleOn(history, to + 1)) === days) {
      to += 1;
    }
  }
  const meaning = meaningOn(history, to);
  const { unit, isLimit } = meaning;
  const count = totalWithin(history, span.from, to, meaning);
  const { target } = scheduleOn(history, to);
  const isCutShort =
    from > span.from ||
    to < span.to ||
    !hasMeaning(history, from, meaning) ||
    history.formerAmounts.some((amount) => from <= amount.day && amount.day <= to) ||
    (frequency === 'weekly' && to - from < 6);
  const partial = from <= history.start || isCutShort;
  const { limit, start } = history;
  const met =
    limit && isLimit
      ? count <= target && start <= to && to < limit.today && !breakWithin(history, from, to)
      : count >= target && count > 0;
  const countsFrom = span.from;
  return { frequency, days, from, to, countsFrom, unit, isLimit, target, count, met, partial };
}

export function isRestDay(history: History, day: EpochDay): boolean {
  const { weekdays } = scheduleOn(history, day);
  return weekdays !== null && !weekdays.includes(weekdayAt(day));
}

/** Whether the habit asks for anything on that day, met or not. */
export function isScheduled(history: History, day: EpochDay): boolean {
  return day >= history.start && !isRestDay(history, day) && !breakWithin(history, day, day);
}

/** Going over is a miss at once, unless it was on days that were skipped or paused. */
function isBroken(history: History, period: Period): boolean {
  const { countsFrom, to, count, target } = period;
  let excused = 0;
  for (let day = countsFrom; count > target && day <= to; day += 1) {
    excused += breakWithin(history, day, day) ? totalWithin(history, day, day, period) : 0;
  }
  return roundQuantity(count - excused) > target;
}

export function verdictOf(history: History, period: Period, today: EpochDay): Verdict {
  const { from, to, met, partial, isLimit } = period;
  if (met) {
    return 'met';
  }
  if (isLimit && isBroken(history, period)) {
    return 'missed';
  }
  if (isRestDay(history, from) || breakWithin(history, from, to)) {
    return 'excused';
  }
  if (to >= today) {
    return 'open';
  }
  return partial || isLimit ? 'excused' : 'missed';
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
