import { type Day, type DayRange, fromEpochDay, toEpochDay } from '../calendar/days';
import { breakWithin, type History, type Meaning, meaningOn, scheduleOn, totalOn } from './history';
import { isSlipOn } from './limits';
import { isRestDay, type Period, periodAt } from './periods';
import { roundQuantity } from './schedule';

export type DayState = 'done' | 'partial' | 'slip' | 'skipped' | 'paused' | 'rest' | 'empty';

/** One cell of a week strip, a calendar or a heat map. */
export interface HabitDay extends Meaning {
  day: Day;
  total: number;
  state: DayState;
  /** From 0 to 1. */
  fill: number;
}

type Mark = Pick<HabitDay, 'state' | 'fill'>;

/** A day within the limit is done once it is over. Until then it fills as the limit is used. */
function limitDay(history: History, day: number, today: number): Mark {
  if (isSlipOn(history, day)) {
    return { state: 'slip', fill: 0 };
  }
  if (history.start <= day && day < today) {
    return { state: 'done', fill: 1 };
  }
  const { count, target } = periodAt(history, day);
  return totalOn(history, day) > 0
    ? { state: 'partial', fill: count / target }
    : { state: 'empty', fill: 0 };
}

function markOn(history: History, day: number, isLimit: boolean): Mark {
  const pause = breakWithin(history, day, day);
  if (history.limit && isLimit && !pause) {
    return limitDay(history, day, history.limit.today);
  }
  const total = totalOn(history, day);
  if (total > 0 && !isLimit) {
    const { frequency, target } = scheduleOn(history, day);
    const fill = frequency === 'daily' ? Math.min(1, total / target) : 1;
    return { state: fill < 1 ? 'partial' : 'done', fill };
  }
  if (pause) {
    return { state: pause.kind === 'skip' ? 'skipped' : 'paused', fill: 0 };
  }
  return { state: isRestDay(history, day) ? 'rest' : 'empty', fill: 0 };
}

/** The cells without their dates, which cost more than the rest of them. */
export function habitMarks(history: History, range: DayRange): Omit<HabitDay, 'day'>[] {
  const cells = [];
  for (let at = toEpochDay(range.from), last = toEpochDay(range.to); at <= last; at += 1) {
    const { unit, isLimit } = meaningOn(history, at);
    const { state, fill } = markOn(history, at, isLimit);
    cells.push({ total: totalOn(history, at), unit, isLimit, state, fill });
  }
  return cells;
}

export function habitDays(history: History, range: DayRange): HabitDay[] {
  const first = toEpochDay(range.from);
  return habitMarks(history, range).map((cell, at) => ({ day: fromEpochDay(first + at), ...cell }));
}

export interface Measure extends Meaning {
  /** What one tap adds to a habit with a unit. Without it, the app asks. */
  step: number | null;
}

type Standing = Pick<Period, 'frequency' | 'met'> & { total: number };

/** Whether the day needs no further tick. A habit of so many times a week takes one a day. */
export function isDayDone(
  { unit, isLimit }: Measure,
  { frequency, met, total }: Standing,
): boolean {
  return !isLimit && total > 0 && (met || (unit === null && frequency !== 'daily'));
}

/**
 * What a tick adds when nobody says how much: its step, or the rest of a day's target. Without a
 * step, saying again that a day is done adds nothing.
 */
export function usualQuantity(measure: Measure, period: Period, total: number): number {
  if (measure.step !== null || measure.isLimit) {
    return measure.step ?? 1;
  }
  if (isDayDone(measure, { ...period, total })) {
    return 0;
  }
  return measure.unit !== null && period.frequency === 'daily'
    ? roundQuantity(period.target - period.count)
    : 1;
}

/** The day's total after one step back. */
export function totalAfterUntick(
  { unit, step, isLimit }: Measure,
  period: Period,
  total: number,
): number {
  if (unit !== null) {
    return step === null ? 0 : Math.max(0, roundQuantity(total - step));
  }
  if (isLimit) {
    return Math.max(0, total - 1);
  }
  // Two devices may have overshot the target between them.
  const times = period.frequency === 'daily' ? Math.min(total, period.target) - 1 : 0;
  return Math.max(0, Math.floor(times));
}
