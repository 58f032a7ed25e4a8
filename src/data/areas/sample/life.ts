import type { Change } from '@/data/engine/store/change';

import { sampleAhead } from './ahead';
import { sampleBudgets } from './budgets';
import { sampleRules } from './filing';
import { sampleGoals } from './goals';
import { sampleHabits } from './habits';
import { sampleLedger } from './ledger';
import { samplePeople } from './people';
import { createRandom, type Random } from './random';
import { sampleTasks } from './tasks';
import { sampleWorkouts } from './workouts';
import { sampleXp } from './xp';

export interface LifeSize {
  /** How far back the life goes from today. */
  days: number;
  transactions: number;
  habits: number;
  tasks: number;
  workouts: number;
}

export const TEN_YEARS: LifeSize = {
  days: 3652,
  transactions: 100_000,
  habits: 30,
  tasks: 10_000,
  workouts: 2000,
};
export const THREE_MONTHS: LifeSize = {
  days: 88,
  transactions: 260,
  habits: 4,
  tasks: 60,
  workouts: 24,
};

/** Fills one area, with names in the language of the settings. */
export type LifePart = (change: Change, size: LifeSize, random: Random) => Promise<void>;

const PARTS: LifePart[] = [
  sampleLedger,
  sampleRules,
  samplePeople,
  sampleBudgets,
  sampleGoals,
  sampleAhead,
  sampleTasks,
  sampleWorkouts,
  sampleHabits,
  sampleXp,
];

/** Fills an onboarded database with a believable life. The same seed gives the same life. */
export async function generateLife(change: Change, size: LifeSize, seed: number): Promise<void> {
  const random = createRandom(seed);
  for (const part of PARTS) {
    await part(change, size, random);
  }
}
