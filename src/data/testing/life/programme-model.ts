import type { Day } from '@/domain/calendar/days';

/** One go at three sets of the programme's only lift. */
export interface Attempt {
  id: string;
  day: Day;
  template: number;
  weight: number;
  reps: number;
  minutes: number;
  /** The day on which it earned its XP. */
  earnedOn: Day;
}

export interface ProgrammeModel {
  id: string;
  templateIds: string[];
  /** In the order in which they were logged. */
  attempts: Attempt[];
  isFollowed: boolean;
  /** Whether some other workout is under way. */
  isBusy: boolean;
  xp: number;
  isDouble: boolean;
  step: number;
  deloadAfter: number;
}

export const FIRST_WEIGHT = 60;
export const GOAL = 5;
export const EXTRA_REPS = 2;

export interface Next {
  template: number;
  weight: number;
  reps: number;
}

export function expectedNext({ attempts, isDouble, step, deloadAfter }: ProgrammeModel): Next {
  const latestFirst = attempts
    .toSorted((one, other) => one.day.localeCompare(other.day))
    .toReversed();
  const [last] = latestFirst;
  if (!last) {
    return { template: 0, weight: FIRST_WEIGHT, reps: GOAL };
  }
  const same = { template: 1 - last.template, weight: last.weight, reps: GOAL };
  if (last.reps >= GOAL + (isDouble ? EXTRA_REPS : 0)) {
    return { ...same, weight: last.weight + step };
  }
  if (last.reps >= GOAL) {
    return { ...same, reps: last.reps + 1 };
  }
  const run = latestFirst.slice(0, deloadAfter);
  const isStuck =
    run.length === deloadAfter &&
    run.every(({ weight, reps }) => weight === last.weight && reps < GOAL);
  const lighter = Math.max(20, Math.floor((last.weight * 9) / 10 / step) * step);
  return isStuck ? { ...same, weight: lighter } : same;
}
