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

const SET_VALUES = {
  kind: v.picklist(SET_KINDS),
  weight: v.nullable(SET_RULES.weight),
  weightUnit: v.picklist(WEIGHT_UNITS),
  reps: v.nullable(SET_RULES.reps),
  seconds: v.nullable(SET_RULES.seconds),
  distance: v.nullable(SET_RULES.distance),
  distanceUnit: v.picklist(DISTANCE_UNITS),
  rpe: v.nullable(SET_RULES.rpe),
};
const setSchema = v.object({ id: idRule, done: v.boolean(), ...SET_VALUES });

export const plannedSetsRule: v.GenericSchema<SetValues[]> = v.pipe(
  v.array(v.object(SET_VALUES)),
  v.maxLength(MAX_SETS, because('tooMany', { max: MAX_SETS })),
);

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

/** How many entries before this one are of the same exercise, as heavy and light deadlifts are. */
export function occurrenceOf(entries: readonly WorkoutExercise[], index: number): number {
  const exerciseId = entries[index]?.exerciseId;
  return entries.slice(0, index).filter((entry) => entry.exerciseId === exerciseId).length;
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

/** The time that the sets themselves record, such as a run's. Null without a minute of it. */
export function timedMinutes(entries: readonly WorkoutExercise[]): number | null {
  const sets = entries.flatMap((entry) => entry.sets);
  const minutes = Math.round(sets.reduce((sum, { seconds }) => sum + (seconds ?? 0), 0) / 60);
  return Math.min(MAX_DURATION_MIN, minutes) || null;
}

export function workoutMinutes(
  { durationMin }: { durationMin: number | null },
  entries: readonly WorkoutExercise[],
): number | null {
  return durationMin ?? timedMinutes(entries);
}

export const FORGOTTEN_AFTER_MS = 3 * 3_600_000;

const LONGEST_COOL_DOWN_MS = 3_600_000;

/** When training ended. With every set ticked, an hour's wait for Finish was no part of it. */
export function endOfTraining(tickTimes: number[], sets: number, now: number): number {
  const lastTick = Math.max(...tickTimes);
  const isAllTicked = sets > 0 && tickTimes.length >= sets;
  return isAllTicked && now - lastTick > LONGEST_COOL_DOWN_MS ? lastTick : now;
}

/**
 * A live workout's length, from its start, its ticks and its end. Hours without a tick part it into
 * sittings, and the one with most ticks was the training. With no tick, such a workout has no length.
 */
export function liveMinutes(startedAt: number, tickTimes: number[], now: number): number | null {
  const sittings: { from: number; to: number; ticks: number }[] = [];
  for (const time of [startedAt, ...tickTimes, now].sort((one, other) => one - other)) {
    const last = sittings.at(-1);
    const ticks = Number(tickTimes.includes(time));
    if (last && time - last.to <= FORGOTTEN_AFTER_MS) {
      Object.assign(last, { to: time, ticks: last.ticks + ticks });
    } else {
      sittings.push({ from: time, to: time, ticks });
    }
  }
  const [main] = sittings.sort((one, other) => other.ticks - one.ticks);
  if (!main || (main.ticks === 0 && sittings.length > 1)) {
    return null;
  }
  const minutes = Math.min(MAX_DURATION_MIN, Math.round((main.to - main.from) / 60_000));
  return Math.max(minutes, Math.sign(main.ticks)) || null;
}
