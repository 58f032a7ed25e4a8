export const STEP_KINDS = ['habit', 'task', 'plain'] as const;
export type StepKind = (typeof STEP_KINDS)[number];

export const MAX_STEPS = 100;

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
 * A habit with several ticks a day may sit in a morning and an evening routine, so there a tick
 * counts for the step that made it. Otherwise a tick from anywhere checks the step.
 */
export function isHabitStepDone({ total, met, daily, checked }: HabitStepFacts): boolean {
  return total > 0 && (met || checked || !daily);
}
