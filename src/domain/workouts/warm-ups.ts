import { loadBar, type Rack } from './plates';
import { isJudged, roundDownTo, USUAL_STEP } from './progression';
import { emptySet, shownValue } from './sets';
import type { WeightUnit } from './units';
import { MAX_SETS, planSet, type WorkoutExercise } from './workout';

const RAMP = [
  { share: 0.4, reps: 8 },
  { share: 0.6, reps: 5 },
  { share: 0.8, reps: 3 },
];

/** The weight of the next working set to do, or of the last once all are done. */
export function weightInHand({ sets }: WorkoutExercise, unit: WeightUnit): number {
  const loaded = sets.filter((set) => isJudged(set) && set.weight);
  const set = loaded.find(({ done }) => !done) ?? loaded.at(-1);
  return (set && shownValue(set, 'weight', unit)) ?? 0;
}

/** Lighter sets that lead up to a weight. With a rack, they are ones that its plates can make. */
export function rampTo(
  working: number,
  unit: WeightUnit,
  rack: Rack | null,
): { weight: number; reps: number }[] {
  return RAMP.map(({ share, reps }) => {
    const rounded = roundDownTo(working * share, USUAL_STEP[unit]);
    return { weight: rack ? loadBar(rounded, rack).total : rounded, reps };
  }).filter(({ weight }, at, ramp) => weight < working && weight > (ramp[at - 1]?.weight ?? 0));
}

/** Puts a ramp before the working sets, in the place of the warm-ups that are still to do. */
export function withWarmUps(
  entry: WorkoutExercise,
  ramp: ReturnType<typeof rampTo>,
  unit: WeightUnit,
  newId: () => string,
): WorkoutExercise {
  const done = entry.sets.filter((set) => set.kind === 'warmup' && set.done);
  const working = entry.sets.filter(({ kind }) => kind !== 'warmup');
  const reached = Math.max(0, ...done.map((set) => shownValue(set, 'weight', unit) ?? 0));
  const added = ramp
    .filter(({ weight }) => weight > reached)
    .slice(0, MAX_SETS - done.length - working.length)
    .map((set) => planSet({ ...emptySet(unit), ...set, kind: 'warmup' }, newId()));
  return { ...entry, sets: [...done, ...added, ...working] };
}
