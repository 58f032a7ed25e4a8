import type { Reader } from '@/data/engine/store/reader';

import { habitsOn, type HabitStatus } from './queries';

/** A weekly or monthly habit is within reach only when one more tick would meet it. */
function isWithinReach({ habit, frequency, target, count, total, due }: HabitStatus): boolean {
  // A no-spend day is ticked only once it is over.
  if (!due || habit.link === 'noSpend') {
    return false;
  }
  return frequency === 'daily' || (total === 0 && target - count <= (habit.step ?? 1));
}

/** How many habits can still be met today. */
export async function countHabitsWithinReach(db: Reader): Promise<number> {
  return (await habitsOn(db)).filter(isWithinReach).length;
}
