import * as v from 'valibot';

import { type NamedExercise, type NamedWorkout, previewWorkout } from '@/data/areas/workouts/named';
import type { Reader } from '@/data/engine/store/reader';
import type { CapturedEntry, ExerciseEntry, WorkoutEntry } from '@/domain/capture/entries';
import { integerRule, validate } from '@/domain/validation';

const SETS = v.object({ sets: integerRule(1, 100) });

function namedExercise({ name, sets, unit }: ExerciseEntry): NamedExercise {
  return {
    name,
    sets: sets.flatMap(({ count, reps, weight }) =>
      Array.from({ length: validate(SETS, { sets: count }).sets }, () => ({
        reps,
        weight,
        weightUnit: unit ?? undefined,
      })),
    ),
  };
}

/** A distance is one set of its sport, with the workout's time, which gives it a pace and bests. */
export function namedWorkout({
  name,
  day,
  durationMin,
  distance,
  exercises,
}: WorkoutEntry): NamedWorkout {
  const seconds = durationMin === null ? null : Math.round(durationMin * 60);
  const covered = distance
    ? [
        {
          name: distance.sport,
          sets: [{ distance: distance.value, distanceUnit: distance.unit, seconds }],
        },
      ]
    : [];
  return {
    name: name || null,
    day,
    durationMin: durationMin && Math.max(1, Math.round(durationMin)),
    exercises: [...covered, ...exercises.map(namedExercise)],
  };
}

/** For a workout: the exercises that its lifts were matched to, and whether they join a live one. */
export async function previewLifts(
  db: Reader,
  entry: CapturedEntry,
): Promise<{ names: string[]; joinsLive: boolean } | null> {
  const isValid = ({ sets }: ExerciseEntry): boolean =>
    sets.every(({ count }) => v.is(SETS, { sets: count }));
  if (entry.kind !== 'workout' || !entry.exercises.every(isValid)) {
    return null;
  }
  const { names, joinsLive } = await previewWorkout(db, namedWorkout(entry));
  return { names: names.slice(entry.distance ? 1 : 0), joinsLive };
}
