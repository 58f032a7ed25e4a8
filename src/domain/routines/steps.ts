import { type Day, type Weekday, weekdayOf } from '../calendar/days';
import { roundQuantity } from '../habits/schedule';

export const STEP_KINDS = ['habit', 'task', 'plain'] as const;
export type StepKind = (typeof STEP_KINDS)[number];

export const MAX_STEPS = 100;

export function isRoutineDay(weekdays: Weekday[] | null, day: Day): boolean {
  return weekdays?.includes(weekdayOf(day)) ?? true;
}

export interface HabitStepFacts {
  /** The day's total. */
  total: number;
  /** The habit's period is met. */
  met: boolean;
  daily: boolean;
  /** This very step was checked today. */
  checked: boolean;
}

/**
 * The checks that a habit's total for the day still bears out, given the latest first. The others'
 * ticks were taken back elsewhere.
 */
export function standingChecks<Check extends { quantity: number | null }>(
  checks: Check[],
  total: number,
): Check[] {
  let left = total;
  return checks.filter(({ quantity }) => {
    left = roundQuantity(left - (quantity ?? 0));
    return left >= 0;
  });
}

/**
 * A habit with several ticks a day may sit in a morning and an evening routine, so there a tick
 * counts for the step that made it. Otherwise a tick from anywhere checks the step.
 */
export function isHabitStepDone({ total, met, daily, checked }: HabitStepFacts): boolean {
  return total > 0 && (met || checked || !daily);
}
