import { weekdayAt } from '../calendar/days';
import { type EpochDay, type History, scheduleOn } from './history';
import { periodAt, periodsWithin, verdictOf } from './periods';

export interface Streak {
  length: number;
  /** The earliest day that was looked at: nothing before it can change the length. */
  reached: EpochDay;
}

/** The quick way through the met and rest days of one daily schedule, back from a met day. */
function dailyRun(history: History, last: EpochDay): { met: number; stoppedAt: EpochDay } {
  const { totals, totalsFrom } = history;
  const schedule = scheduleOn(history, last);
  const { target, weekdays } = schedule;
  const first = schedule === history.schedules[0] ? history.start : schedule.from;
  let met = 1;
  let day = last - 1;
  for (; day >= first; day -= 1) {
    if ((totals[day - totalsFrom] ?? 0) >= target) {
      met += 1;
    } else if (weekdays?.includes(weekdayAt(day)) ?? true) {
      break;
    }
  }
  return { met, stoppedAt: day };
}

/** Walks back from today and stops at the first missed period. */
export function currentStreak(history: History, today: EpochDay): Streak {
  let length = 0;
  let day = today;
  while (day >= history.start) {
    const period = periodAt(history, day);
    if (verdictOf(history, period, today) === 'missed') {
      return { length, reached: period.from };
    }
    if (period.met && period.frequency === 'daily') {
      const { met, stoppedAt } = dailyRun(history, day);
      length += met;
      day = stoppedAt;
    } else {
      length += Number(period.met);
      day = period.from - 1;
    }
  }
  return { length, reached: day };
}

export interface Tally {
  met: number;
  /** Periods that were met or missed. Open and excused ones count neither way. */
  due: number;
  bestStreak: number;
}

/** Sums up the periods that reach into the range. */
export function tally(history: History, from: EpochDay, to: EpochDay, today: EpochDay): Tally {
  const result = { met: 0, due: 0, bestStreak: 0 };
  let run = 0;
  for (const period of periodsWithin(history, from, Math.min(to, today))) {
    const verdict = verdictOf(history, period, today);
    if (verdict === 'met') {
      run += 1;
      result.met += 1;
      result.due += 1;
      result.bestStreak = Math.max(result.bestStreak, run);
    } else if (verdict === 'missed') {
      run = 0;
      result.due += 1;
    }
  }
  return result;
}

export function bestStreak(history: History, today: EpochDay): number {
  return tally(history, history.start, today, today).bestStreak;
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
