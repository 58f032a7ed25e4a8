import { day, importId, instant, note, position, reference } from '@/data/engine/schema/columns';
import { flag, json, number, oneOf, optional, table, text } from '@/data/engine/schema/table';
import { MAX_TITLE_LENGTH, requiredTextRule } from '@/domain/validation';
import { MEASURES, MUSCLES } from '@/domain/workouts/exercise';
import { SET_KINDS, SET_RULES } from '@/domain/workouts/sets';
import { DISTANCE_UNITS, WEIGHT_UNITS } from '@/domain/workouts/units';
import { durationRule, entriesRule, restRule } from '@/domain/workouts/workout';

// Other apps allow long names, and their history must fit.
const name = text(requiredTextRule(MAX_TITLE_LENGTH));

export const workoutTables = {
  workouts: table(
    {
      name: optional(name),
      day,
      /** Only a finished workout counts for XP, history, bests and habits. */
      status: oneOf(['live', 'finished']),
      startedAt: optional(instant),
      durationMin: optional(number(durationRule)),
      note,
      enteredOn: day,
      source: oneOf(['manual', 'voice', 'import']),
      importId,
    },
    {
      indexes: {
        day: '(status, day) where deleted_at is null',
        entry: '(entered_on, source) where deleted_at is null',
      },
      mergeTogether: [['status', 'durationMin']],
    },
  ),
  workout_entries: table(
    {
      workoutId: reference,
      /** An id from the library, or of a row in `exercises`. */
      exerciseId: reference,
      position,
      note,
      restSeconds: number(restRule),
      supersetWithNext: flag(),
    },
    { indexes: { workout: '(workout_id)' } },
  ),
  workout_sets: table(
    {
      entryId: reference,
      position,
      kind: oneOf(SET_KINDS),
      weight: optional(number(SET_RULES.weight)),
      weightUnit: oneOf(WEIGHT_UNITS),
      reps: optional(number(SET_RULES.reps)),
      seconds: optional(number(SET_RULES.seconds)),
      distance: optional(number(SET_RULES.distance)),
      distanceUnit: oneOf(DISTANCE_UNITS),
      rpe: optional(number(SET_RULES.rpe)),
      done: flag(),
    },
    {
      indexes: { entry: '(entry_id)' },
      mergeTogether: [
        ['weight', 'weightUnit'],
        ['distance', 'distanceUnit'],
      ],
    },
  ),
  /** The user's own exercises. The library is part of the app. */
  exercises: table({ name, muscle: oneOf(MUSCLES), measure: oneOf(MEASURES), importId }),
  workout_templates: table({ name, note, entries: json(entriesRule) }),
};
