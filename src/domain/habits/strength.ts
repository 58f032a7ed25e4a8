import type { EpochDay, History } from './history';
import { periodsWithin, verdictOf } from './periods';

/** A daily habit's past counts half as much after this many days. Longer periods fade more slowly. */
const HALF_LIFE_DAYS = 14;

export interface Strength {
  /** From this day until the next entry's. */
  from: EpochDay;
  /** From 0 to 1. */
  value: number;
}

/**
 * A moving average of the periods, oldest first, in which the latest weigh most. A missed period
 * counts for the share of it that was done. Open and excused ones change nothing.
 */
export function strengthOverTime(history: History, today: EpochDay): Strength[] {
  const course: Strength[] = [];
  let value = 0;
  for (const period of periodsWithin(history, history.start, today)) {
    const verdict = verdictOf(history, period, today);
    if (verdict === 'met' || verdict === 'missed') {
      const share = period.isLimit || period.count === 0 ? 0 : period.count / period.target;
      const kept = 0.5 ** (Math.sqrt(period.days) / HALF_LIFE_DAYS);
      value = value * kept + (verdict === 'met' ? 1 : share) * (1 - kept);
      course.push({ from: Math.min(period.to, today), value });
    }
  }
  return course;
}

export function strengthOn(course: Strength[], day: EpochDay): number {
  return course.findLast(({ from }) => from <= day)?.value ?? 0;
}
