import type { Reader } from '@/data/engine/store/reader';
import { withClimb } from '@/domain/workouts/climb';
import { isJudged, withTarget } from '@/domain/workouts/progression';
import type { WeightUnit } from '@/domain/workouts/units';
import {
  occurrenceOf,
  pairWithPrevious,
  planSet,
  type WorkoutExercise,
  type WorkoutSet,
} from '@/domain/workouts/workout';

import { lastEntries } from './progress';
import { type Lift, liftAt } from './targets';

/** The programme's working sets, between last time's warm-ups and drop sets. */
function programmeSets(
  { entry, target, weight }: Lift,
  last: WorkoutSet[],
  unit: WeightUnit,
): WorkoutSet[] {
  const asked = weight
    ? withTarget(entry.sets, { weight, reps: target?.reps ?? [] }, unit)
    : entry.sets;
  const working = asked.filter(isJudged);
  return [
    ...last.filter(({ kind }) => kind === 'warmup'),
    ...working,
    ...last.filter(({ kind }) => kind === 'drop'),
  ];
}

/** A plan gives the exercises and sets. Its programme gives the numbers, or else last time does. */
export async function prefilled(
  db: Reader,
  entries: WorkoutExercise[],
  lifts: Lift[],
): Promise<WorkoutExercise[]> {
  const lastOf = await lastEntries(
    db,
    entries.map(({ exerciseId }) => exerciseId),
  );
  return entries.map((entry, place) => {
    const last = lastOf.get(entry.exerciseId)?.[occurrenceOf(entries, place)];
    const previous = pairWithPrevious(entry.sets, last?.sets ?? []);
    const sets = entry.sets.map((set, index) => ({
      ...planSet(previous[index] ?? set, set.id),
      kind: set.kind,
    }));
    const lift = liftAt(lifts, entries, place);
    if (lift?.rule) {
      return { ...entry, sets: programmeSets(lift, sets, db.settings.weightUnit) };
    }
    return { ...entry, sets: lift?.climb ? withClimb(sets, lift.climb) : sets };
  });
}

/** The lifts with the sets that their workout would start with. */
export async function filledIn(db: Reader, lifts: Lift[]): Promise<Lift[]> {
  const entries = await prefilled(
    db,
    lifts.map(({ entry }) => entry),
    lifts,
  );
  return lifts.map((lift, place) => ({ ...lift, entry: entries[place] ?? lift.entry }));
}
