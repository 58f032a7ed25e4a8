import { weekdayAt } from '../calendar/days';
import { breakWithin, type EpochDay, type History, isLimitOn, scheduleOn } from './history';
import { periodAt, periodsWithin, verdictOf } from './periods';
import { periodDays } from './schedule';

export interface Streak {
  length: number;
  /** The earliest day that was looked at: nothing before it can change the length. */
  reached: EpochDay;
}

/** The time from `since` up to `end`, less any skips and pauses, in periods of `unit` days. */
function timeLasted(history: History, since: EpochDay, end: EpochDay, unit: number): number {
  let days = 0;
  for (let day = Math.max(since, history.start); day < end; day += 1) {
    days += breakWithin(history, day, day) ? 0 : 1;
  }
  return Math.round(days / unit);
}

/** The quick way through the met and rest days of one daily schedule, back from a met day. */
function dailyRun(history: History, last: EpochDay): { met: number; since: EpochDay } {
  const { totals, totalsFrom } = history;
  const schedule = scheduleOn(history, last);
  const { target, weekdays } = schedule;
  const first = schedule === history.schedules[0] ? history.start : schedule.from;
  let met = 1;
  let since = last;
  for (let day = last - 1; day >= first; day -= 1) {
    const total = totals[day - totalsFrom] ?? 0;
    const isMet = isLimitOn(history, day)
      ? total <= target && !breakWithin(history, day, day)
      : total >= target && total > 0;
    if (isMet) {
      met += 1;
      since = day;
    } else if (weekdays?.includes(weekdayAt(day)) ?? true) {
      break;
    }
  }
  return { met, since };
}

/**
 * Walks back from today and stops at the first missed period. What came before a change of
 * frequency counts as the time that it lasted.
 */
export function currentStreak(history: History, today: EpochDay): Streak {
  const present = periodDays(scheduleOn(history, today));
  let length = 0;
  let since = Infinity;
  let countedFrom = today;
  let hasChanged = false;
  let day = today;
  while (day >= history.start) {
    const period = periodAt(history, day);
    if (verdictOf(history, period, today) === 'missed') {
      day = period.from;
      break;
    }
    const run =
      period.met && period.frequency === 'daily'
        ? dailyRun(history, day)
        : { met: Number(period.met), since: period.countsFrom };
    hasChanged ||= period.days !== present;
    if (!hasChanged) {
      length += run.met;
      countedFrom = run.since;
    }
    since = period.met ? Math.min(since, run.since) : since;
    day = (period.frequency === 'daily' ? run.since : period.from) - 1;
  }
  return { length: length + timeLasted(history, since, countedFrom, present), reached: day };
}

/** The longest that the streak has been, in the periods that the habit has today. */
export function bestStreak(history: History, today: EpochDay): number {
  const present = periodDays(scheduleOn(history, today));
  let days = periodDays(scheduleOn(history, history.start));
  let best = 0;
  let length = 0;
  let since = Infinity;
  let end = -Infinity;
  const endRun = (): void => {
    // A run that ended under another frequency was never counted in today's periods.
    best = days === present ? best : Math.max(best, timeLasted(history, since, end, present));
    length = 0;
    since = Infinity;
  };
  for (const period of periodsWithin(history, history.start, today)) {
    if (period.days !== days) {
      ({ days } = period);
      length = timeLasted(history, since, period.countsFrom, days);
    }
    if (period.met) {
      length += 1;
      since = Math.min(since, period.countsFrom);
      end = period.to + 1;
    }
    best = days === present ? Math.max(best, length) : best;
    if (verdictOf(history, period, today) === 'missed') {
      endRun();
    }
  }
  return best;
}

/** A pause with no end would hold a streak for ever, so the promise stops here. */
const MAX_HOLD_DAYS = 92;

/** The last day on which the streak still stands if nothing more is ticked. */
export function streakHoldsUntil(history: History, today: EpochDay): EpochDay {
  const horizon = today + MAX_HOLD_DAYS;
  const breaking = periodsWithin(history, today, horizon).find(
    (period) => verdictOf(history, period, Infinity) === 'missed',
  );
  return breaking?.to ?? horizon;
}
