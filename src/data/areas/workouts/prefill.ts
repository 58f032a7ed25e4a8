import type { Reader } from '@/data/engine/store/reader';
import { isJudged, topSets, withTarget } from '@/domain/workouts/progression';
import { shownValue } from '@/domain/workouts/sets';
import type { WeightUnit } from '@/domain/workouts/units';
import {
  occurrenceOf,
  pairWithPrevious,
  planSet,
  type WorkoutExercise,
  type WorkoutSet,
} from '@/domain/workouts/workout';

import { exerciseLookup } from './exercises';
import { lastEntries } from './progress';
import { type Lift, liftAt } from './targets';

/** The programme's working sets, between last time's warm-ups and drop sets. */
function programmeSets(
  { entry, target }: Lift,
  last: WorkoutSet[],
  unit: WeightUnit,
): WorkoutSet[] {
  const [first] = [...topSets(entry.sets), ...topSets(last)].filter(({ weight }) => weight);
  const weight = target?.weight ?? (first && shownValue(first, 'weight', unit));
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
  const exerciseOf = await exerciseLookup(db);
  const filled = entries.map(async (entry, place) => {
    const last = await lastEntries(db, exerciseOf(entry.exerciseId));
    const previous = pairWithPrevious(entry.sets, last[occurrenceOf(entries, place)]?.sets ?? []);
    const sets = entry.sets.map((set, index) => ({
      ...planSet(previous[index] ?? set, set.id),
      kind: set.kind,
    }));
    const lift = liftAt(lifts, entries, place);
    return {
      ...entry,
      sets: lift?.rule ? programmeSets(lift, sets, db.settings.weightUnit) : sets,
    };
  });
  return Promise.all(filled);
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
