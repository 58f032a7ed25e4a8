import { type Day, type DayRange, daysOf, toEpochDay } from '../calendar/days';
import { breakWithin, type History, type Meaning, meaningOn, totalOn } from './history';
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

/** A day within the limit is done once it is over. Until then it fills as the limit is used. */
function limitDay(history: History, day: number, today: number): Pick<HabitDay, 'state' | 'fill'> {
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

export function habitDays(history: History, range: DayRange): HabitDay[] {
  const first = toEpochDay(range.from);
  return daysOf(range).map((day, index) => {
    const at = first + index;
    const total = totalOn(history, at);
    const { unit, isLimit } = meaningOn(history, at);
    const cell = { day, total, unit, isLimit, fill: 0 };
    if (history.limit && isLimit && !breakWithin(history, at, at)) {
      return { ...cell, ...limitDay(history, at, history.limit.today) };
    }
    if (total > 0 && !isLimit) {
      const { frequency, target } = periodAt(history, at);
      const fill = frequency === 'daily' ? Math.min(1, total / target) : 1;
      return { ...cell, state: fill < 1 ? 'partial' : 'done', fill };
    }
    const pause = breakWithin(history, at, at);
    if (pause) {
      return { ...cell, state: pause.kind === 'skip' ? 'skipped' : 'paused' };
    }
    return { ...cell, state: isRestDay(history, at) ? 'rest' : 'empty' };
  });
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
