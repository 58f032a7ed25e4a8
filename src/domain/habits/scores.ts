import { type Day, type DayRange, fromEpochDay, toEpochDay } from '../calendar/days';
import { habitMarks } from './days';
import { breakWithin, type EpochDay, type History, scheduleOn, totalWithin } from './history';
import { isRestDay, isScheduled, type Period, periodsWithin, spanOf, verdictOf } from './periods';
import { type Frequency, periodDays } from './schedule';

const WEEK = 7;

/** How far a week or a month had come by the end of the days under review. */
export interface Progress {
  frequency: Frequency;
  from: Day;
  count: number;
  target: number;
  unit: string | null;
  isLimit: boolean;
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
  const { target, isLimit, met } = period;
  const isPast = (sum: number): boolean => (isLimit ? sum > target : sum >= target);
  const passes = isPast(count) && !(period.from < from && isPast(earlier));
  return {
    period,
    count,
    isTicked: count > earlier,
    isMet: isLimit ? met && period.to <= to : passes,
    isMissed: isLimit
      ? passes && verdictOf(history, period, today) === 'missed'
      : isMissedBy(history, period, to, today),
    days: end - Math.max(from, period.from) + 1,
  };
}

/** A longer period is worth a line in the weeks that add to it or end it; any other, unless it was off. */
function isWorthShowing(history: History, judged: Judged, range: Days): boolean {
  const { period, isTicked, isMet, isMissed } = judged;
  const { from, to, days } = period;
  const isOff = isRestDay(history, from) || breakWithin(history, from, to);
  const fits = days > 1 && (days <= WEEK || range.to - range.from >= WEEK);
  return isTicked || isMet || isMissed || (fits && !isOff);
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
 * falls or, if missed, where it ends, so it counts once and never moves. A limit's is missed where
 * it goes over, and met where it ends. Null with nothing to say.
 */
export function scoreWithin(history: History, days: Days, today: EpochDay): Score | null {
  const range = inOwnWeek(history, days);
  const judged = periodsWithin(history, range.from, Math.min(range.to, today))
    .map((period) => judge(history, period, range, today))
    .filter((one) => isWorthShowing(history, one, range));
  const met = judged.filter(({ isMet }) => isMet).length;
  const due = met + judged.filter(({ isMissed }) => isMissed).length;
  const [main] = judged
    .filter(({ period }) => period.days >= WEEK || due === 0)
    .sort((one, other) => Number(other.isTicked) - Number(one.isTicked) || other.days - one.days);
  if (!main) {
    return due > 0 ? { met, due, progress: null } : null;
  }
  const { frequency, from, target, unit, isLimit } = main.period;
  const progress = {
    frequency,
    from: fromEpochDay(from),
    count: main.count,
    target,
    unit,
    isLimit,
  };
  return { met, due, progress };
}

/** What a day adds to a picture of the habit, in days' worth of its target, and what it asked for. */
export interface Effort {
  done: number;
  asked: number;
}

export function effortsWithin(history: History, range: DayRange): Effort[] {
  const first = toEpochDay(range.from);
  return habitMarks(history, range).map(({ total, fill, isLimit }, at) => {
    const schedule = scheduleOn(history, first + at);
    const isSpread = schedule.frequency !== 'daily' && !isLimit && total > 0;
    return {
      done: isSpread ? (total / schedule.target) * periodDays(schedule) : fill,
      asked: Number(isScheduled(history, first + at)),
    };
  });
}

/** From 0 to 1. Three days in a week fill it for a habit of three a week. */
export function shareDone(efforts: Effort[]): number {
  const sum = (part: keyof Effort): number => efforts.reduce((all, one) => all + one[part], 0);
  return Math.min(1, sum('done') / Math.max(1, sum('asked')));
}
