import { type Day, type DayRange, daysOf, toEpochDay } from '../calendar/days';
import { breakWithin, type History, totalOn } from './history';
import { isRestDay, type Period, periodAt } from './periods';
import { roundQuantity } from './schedule';

export type DayState = 'done' | 'partial' | 'skipped' | 'paused' | 'rest' | 'empty';

/** One cell of a week strip, a calendar or a heat map. */
export interface HabitDay {
  day: Day;
  total: number;
  state: DayState;
  /** From 0 to 1. */
  fill: number;
}

export function habitDays(history: History, range: DayRange): HabitDay[] {
  const first = toEpochDay(range.from);
  return daysOf(range).map((day, index) => {
    const at = first + index;
    const total = totalOn(history, at);
    if (total > 0) {
      const { frequency, target } = periodAt(history, at);
      const fill = frequency === 'daily' ? Math.min(1, total / target) : 1;
      return { day, total, state: fill < 1 ? 'partial' : 'done', fill };
    }
    const pause = breakWithin(history, at, at);
    if (pause) {
      return { day, total, state: pause.kind === 'skip' ? 'skipped' : 'paused', fill: 0 };
    }
    return { day, total, state: isRestDay(history, at) ? 'rest' : 'empty', fill: 0 };
  });
}

export interface Measure {
  unit: string | null;
  /** What one tap adds to a habit with a unit. Without it, the app asks. */
  step: number | null;
}

/** What a tick adds when nobody says how much: its step, or the rest of a day's target. */
export function usualQuantity({ unit, step }: Measure, period: Period): number {
  if (unit === null || step !== null) {
    return step ?? 1;
  }
  if (period.frequency !== 'daily') {
    return 1;
  }
  return period.met ? period.target : roundQuantity(period.target - period.count);
}

/** The day's total after one step back. Two devices may have overshot the target between them. */
export function totalAfterUntick({ unit, step }: Measure, period: Period, total: number): number {
  if (unit !== null && step === null) {
    return 0;
  }
  const counted = period.frequency === 'daily' ? Math.min(total, period.target) : total;
  return Math.max(0, roundQuantity(counted - (step ?? 1)));
}
