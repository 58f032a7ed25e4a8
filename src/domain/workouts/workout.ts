import * as v from 'valibot';

import { because, idRule, integerRule, MAX_NOTE_LENGTH, textRule } from '../validation';
import type { Exercise } from './exercise';
import { MAX_REST_SECONDS } from './rest';
import { SET_KINDS, SET_RULES, type SetValues, valuesOf, volumeOf } from './sets';
import { DISTANCE_UNITS, WEIGHT_UNITS, type WeightUnit } from './units';

export const MAX_EXERCISES = 100;
export const MAX_SETS = 200;
export const MAX_DURATION_MIN = 1440;

export interface WorkoutSet extends SetValues {
  id: string;
  done: boolean;
}

/** One exercise within a workout or a template. */
export interface WorkoutExercise {
  id: string;
  exerciseId: string;
  note: string | null;
  /** Zero for no rest timer. */
  restSeconds: number;
  supersetWithNext: boolean;
  sets: WorkoutSet[];
}

export const durationRule = integerRule(1, MAX_DURATION_MIN);
export const restRule = integerRule(0, MAX_REST_SECONDS);

const setSchema = v.object({
  id: idRule,
  done: v.boolean(),
  kind: v.picklist(SET_KINDS),
  weight: v.nullable(SET_RULES.weight),
  weightUnit: v.picklist(WEIGHT_UNITS),
  reps: v.nullable(SET_RULES.reps),
  seconds: v.nullable(SET_RULES.seconds),
  distance: v.nullable(SET_RULES.distance),
  distanceUnit: v.picklist(DISTANCE_UNITS),
  rpe: v.nullable(SET_RULES.rpe),
});

export const entriesRule: v.GenericSchema<WorkoutExercise[]> = v.pipe(
  v.array(
    v.object({
      id: idRule,
      exerciseId: idRule,
      note: v.nullable(textRule(MAX_NOTE_LENGTH)),
      restSeconds: restRule,
      supersetWithNext: v.boolean(),
      sets: v.pipe(
        v.array(setSchema),
        v.maxLength(MAX_SETS, because('tooMany', { max: MAX_SETS })),
      ),
    }),
  ),
  v.maxLength(MAX_EXERCISES, because('tooMany', { max: MAX_EXERCISES })),
);

/** The same numbers, still to be done. Effort belongs to the day, so it is not carried over. */
export function planSet(set: SetValues, id: string): WorkoutSet {
  return { ...valuesOf(set), rpe: null, id, done: false };
}

export function planEntries(
  entries: readonly WorkoutExercise[],
  newId: () => string,
): WorkoutExercise[] {
  return entries.map((entry) => ({
    ...entry,
    id: newId(),
    sets: entry.sets.map((set) => planSet(set, newId())),
  }));
}

/** Last time's set beside each of today's: warm-ups pair with warm-ups, working sets with working sets. */
export function pairWithPrevious(
  sets: readonly SetValues[],
  previous: readonly SetValues[],
): (SetValues | null)[] {
  const warmups = previous.filter(({ kind }) => kind === 'warmup');
  const working = previous.filter(({ kind }) => kind !== 'warmup');
  return sets.map(({ kind }) => (kind === 'warmup' ? warmups : working).shift() ?? null);
}

/** Working sets count from 1. Other kinds are shown by a letter and give null. */
export function setNumbers(sets: readonly SetValues[]): (number | null)[] {
  let count = 0;
  return sets.map(({ kind }) => {
    count += kind === 'normal' || kind === 'failure' ? 1 : 0;
    return kind === 'normal' ? count : null;
  });
}

export function totalVolume(
  entries: readonly WorkoutExercise[],
  exerciseOf: (id: string) => Pick<Exercise, 'measure'>,
  unit: WeightUnit,
): number {
  return entries.reduce(
    (sum, { sets, exerciseId }) => sum + volumeOf(sets, exerciseOf(exerciseId).measure, unit),
    0,
  );
}

const FORGOTTEN_AFTER_MS = 3 * 3_600_000;

/** A workout left running for hours after its last set ends with that set. With none, its length is unknown. */
export function liveMinutes(
  startedAt: number,
  lastSetAt: number | null,
  now: number,
): number | null {
  const end = now - (lastSetAt ?? startedAt) > FORGOTTEN_AFTER_MS ? lastSetAt : now;
  if (end === null) {
    return null;
  }
  return Math.min(MAX_DURATION_MIN, Math.max(1, Math.round((end - startedAt) / 60_000)));
}
