import { type Day, fromEpochDay } from '../calendar/days';
import { breakWithin, type EpochDay, type History, scheduleOn, totalWithin } from './history';
import { isRestDay, type Period, periodsWithin, spanOf, verdictOf } from './periods';
import type { Frequency } from './schedule';

/** How far a week or a month had come by the end of the days under review. */
export interface Progress {
  frequency: Frequency;
  from: Day;
  count: number;
  target: number;
  unit: string | null;
}

export interface Tally {
  met: number;
  /** Periods that were met or missed. Open and excused ones count neither way. */
  due: number;
}

export interface Score extends Tally {
  progress: Progress | null;
}

interface Days {
  from: EpochDay;
  to: EpochDay;
}

interface Judged {
  period: Period;
  count: number;
  isTicked: boolean;
  isMet: boolean;
  isMissed: boolean;
  days: number;
}

/** A week or month that the habit had from its first day can be missed, though it breaks no streak. */
function isMissedBy(history: History, period: Period, to: EpochDay, today: EpochDay): boolean {
  if (period.frequency === 'daily') {
    return verdictOf(history, period, today) === 'missed';
  }
  const before = { ...history, start: history.start - 1 };
  const [whole = period] = periodsWithin(before, period.to, period.to);
  return period.to <= to && verdictOf(before, whole, Infinity) === 'missed';
}

function judge(history: History, period: Period, { from, to }: Days, today: EpochDay): Judged {
  const end = Math.min(to, period.to);
  const countBy = (day: EpochDay): number => totalWithin(history, period.countsFrom, day, period);
  const [earlier, count] = [countBy(from - 1), countBy(end)];
  const wasMet = period.from < from && earlier >= period.target;
  return {
    period,
    count,
    isTicked: count > earlier,
    isMet: count >= period.target && !wasMet,
    isMissed: isMissedBy(history, period, to, today),
    days: end - Math.max(from, period.from) + 1,
  };
}

/** A month is worth a line in the weeks that add to it or end it; a week, unless it was off. */
function isWorthShowing(history: History, { period, isTicked, isMet, isMissed }: Judged): boolean {
  const { frequency, from, to } = period;
  const isOff = isRestDay(history, from) || breakWithin(history, from, to);
  return isTicked || isMet || isMissed || (frequency === 'weekly' && !isOff);
}

/** A weekly habit's past weeks stay whole, though weeks have since begun on another day. */
function inOwnWeek(history: History, week: Days): Days {
  const middle = week.from + 3;
  if (week.to - week.from !== 6 || scheduleOn(history, middle).frequency !== 'weekly') {
    return week;
  }
  return spanOf(history, middle);
}

/**
 * What a habit did on some days, such as a week's. A period counts where its last needed tick
 * falls or, if missed, where it ends, so it counts once and never moves. Null with nothing to say.
 */
export function scoreWithin(history: History, days: Days, today: EpochDay): Score | null {
  const range = inOwnWeek(history, days);
  const periods = periodsWithin(history, range.from, Math.min(range.to, today));
  // A limit's periods count where they end.
  const limits = periods
    .filter(({ isLimit, to }) => isLimit && to <= range.to)
    .map((period) => verdictOf(history, period, today))
    .map((verdict) => ({ isMet: verdict === 'met', isMissed: verdict === 'missed' }));
  const judged = periods
    .filter(({ isLimit }) => !isLimit)
    .map((period) => judge(history, period, range, today))
    .filter((one) => isWorthShowing(history, one));
  const met = [...limits, ...judged].filter(({ isMet }) => isMet).length;
  const due = met + [...limits, ...judged].filter(({ isMissed }) => isMissed).length;
  const [main] = judged
    .filter(({ period }) => period.frequency !== 'daily' || due === 0)
    .sort((one, other) => Number(other.isTicked) - Number(one.isTicked) || other.days - one.days);
  if (!main) {
    return due > 0 ? { met, due, progress: null } : null;
  }
  const { frequency, from, target, unit } = main.period;
  const progress = { frequency, from: fromEpochDay(from), count: main.count, target, unit };
  return { met, due, progress };
}
