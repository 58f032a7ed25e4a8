import type { Clause } from '../clause';
import { readHabit } from './habit';
import type { Understood } from './reader';
import { readWorkout } from './workout';

/** Going to the gym can be both a workout and a habit. */
export function readTraining(clause: Clause): Understood[] {
  const ticks = readHabit(clause);
  // "Did my yoga" only ticks a habit of that name; with a time or sets it is a workout as well.
  const isOnlyTick =
    ticks.length > 0 &&
    clause.has('did') &&
    !clause.has('trained') &&
    clause.units.every(({ kind }) => kind === 'words' || kind === 'date');
  return isOnlyTick ? ticks : [...readWorkout(clause), ...ticks];
}
