import * as v from 'valibot';

import {
  anyId,
  day,
  importId,
  instant,
  note,
  owner,
  position,
  reference,
} from '@/data/engine/schema/columns';
import {
  flag,
  json,
  listOf,
  number,
  oneOf,
  optional,
  partsOf,
  table,
  text,
  together,
} from '@/data/engine/schema/table';
import { WEEKDAYS } from '@/domain/calendar/days';
import { because, integerRule, MAX_TITLE_LENGTH, requiredTextRule } from '@/domain/validation';
import { BODY_KINDS, BODY_UNITS } from '@/domain/workouts/body';
import { MEASURES, MUSCLES } from '@/domain/workouts/exercise';
import { PROGRESSIONS } from '@/domain/workouts/progression';
import { MAX_PROGRAMME_DAYS, SCHEDULES } from '@/domain/workouts/schedule';
import { SET_KINDS, SET_RULES } from '@/domain/workouts/sets';
import { DISTANCE_UNITS, WEIGHT_UNITS } from '@/domain/workouts/units';
import {
  durationRule,
  entriesRule,
  MAX_SETS,
  plannedSetsRule,
  restRule,
} from '@/domain/workouts/workout';

// Other apps allow long names, and their history must fit.
const name = text(requiredTextRule(MAX_TITLE_LENGTH));

const exerciseInList = {
  /** An id from the library, or of a row in `exercises`. */
  exerciseId: reference('exercises'),
  position,
  note,
  restSeconds: number(restRule),
  supersetWithNext: flag(),
};

const weekdays = listOf(number(v.picklist(WEEKDAYS)));

const STEP_RANGE = because('outOfRange', { min: 0.1, max: 100 });
const step = together({
  /** What a success adds to the weight. */
  step: number(v.pipe(v.number(), v.minValue(0.1, STEP_RANGE), v.maxValue(100, STEP_RANGE))),
  stepUnit: oneOf(WEIGHT_UNITS),
});

export const workoutTables = {
  workouts: table(
    {
      name: optional(name),
      day,
      ...together({
        /** Only a finished workout counts for XP, history, bests and habits. */
        status: oneOf(['live', 'finished']),
        durationMin: optional(number(durationRule)),
      }),
      startedAt: optional(instant),
      note,
      enteredOn: day,
      source: oneOf(['manual', 'voice', 'import']),
      importId,
      /** The template that it was started from, which may be gone. */
      templateId: optional(anyId),
    },
    {
      recoverable: { where: "status = 'finished'" },
      indexes: {
        day: '(status, day) where deleted_at is null',
        entry: '(entered_on, source) where deleted_at is null',
      },
    },
  ),
  workout_entries: table(
    {
      workoutId: owner('workouts'),
      ...exerciseInList,
      /** How many sets a programme asked for, so that asking for more later makes no past miss. */
      setsAsked: optional(number(integerRule(1, MAX_SETS))),
    },
    { indexes: { workout: '(workout_id)' } },
  ),
  workout_sets: table(
    {
      entryId: owner('workout_entries'),
      position,
      kind: oneOf(SET_KINDS),
      ...together({ weight: optional(number(SET_RULES.weight)), weightUnit: oneOf(WEIGHT_UNITS) }),
      reps: optional(number(SET_RULES.reps)),
      seconds: optional(number(SET_RULES.seconds)),
      ...together({
        distance: optional(number(SET_RULES.distance)),
        distanceUnit: oneOf(DISTANCE_UNITS),
      }),
      rpe: optional(number(SET_RULES.rpe)),
      done: flag(),
      /** When it was first ticked in a live workout. */
      doneAt: optional(instant),
    },
    {
      indexes: { entry: '(entry_id)' },
    },
  ),
  /** The user's own exercises. The library is part of the app. */
  exercises: table(
    { name, muscle: oneOf(MUSCLES), measure: oneOf(MEASURES), importId },
    { uniqueName: { among: ['measure'] }, recoverable: {} },
  ),
  /** `entries` is where version 1 kept a template's exercises. It is emptied once they are edited. */
  workout_templates: table({ name, note, entries: json(entriesRule) }, { recoverable: {} }),
  /** A row for each exercise, so that two devices can each change another. */
  template_exercises: table(
    {
      templateId: owner('workout_templates'),
      ...exerciseInList,
      sets: json(plannedSetsRule),
    },
    { indexes: { template: '(template_id)' } },
  ),
  /** Its rules only. The next workout and its weights are computed from the logged sets. */
  programmes: table(
    {
      name,
      ...together({
        schedule: oneOf(SCHEDULES),
        days: partsOf({ templateId: reference('workout_templates'), weekdays }, MAX_PROGRAMME_DAYS),
      }),
      weekdays,
      progression: oneOf(PROGRESSIONS),
      extraReps: number(integerRule(1, 10)),
      ...step,
      deloadAfter: number(integerRule(0, 10)),
      deloadPercent: number(integerRule(5, 50)),
      followedAt: optional(instant),
    },
    { recoverable: {} },
  ),
  /** The lifts that go up by another step than their programme's. */
  programme_steps: table({
    programmeId: owner('programmes'),
    exerciseId: reference('exercises'),
    ...step,
  }),
  body_measurements: table(
    {
      kind: oneOf(BODY_KINDS),
      day,
      ...together({ value: number(SET_RULES.weight), unit: oneOf(BODY_UNITS) }),
    },
    { recoverable: {}, indexes: { day: '(kind, day) where deleted_at is null' } },
  ),
};

type WorkoutTables = typeof workoutTables;
declare module '@/data/engine/schema/rows' {
  interface Tables extends WorkoutTables {}
}
