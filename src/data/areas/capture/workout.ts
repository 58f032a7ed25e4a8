import * as v from 'valibot';

import type { NamedExercise, NamedWorkout } from '@/data/areas/workouts/named';
import type { ExerciseEntry, WorkoutEntry } from '@/domain/capture/entries';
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
