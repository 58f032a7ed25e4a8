import type { Reader } from '@/data/engine/store/reader';
import { addMonths, type Day, LAST_DAY, laterOf } from '@/domain/calendar/days';
import { addToGroup } from '@/domain/collections';
import { firstVisibleDay } from '@/domain/plans/limits';
import {
  bestSet,
  bestTimes,
  type Metric,
  METRICS,
  type Records,
  recordsOf,
  scoreOf,
} from '@/domain/workouts/bests';
import type { Exercise } from '@/domain/workouts/exercise';
import { isPerformed, type SetValues, valuesOf } from '@/domain/workouts/sets';
import type { WorkoutExercise } from '@/domain/workouts/workout';

import { entriesByWorkout } from './entries';
import { exerciseLookup, listExercises } from './exercises';
import { SET_NUMBERS, UNPACKED_NUMBERS } from './set-log';

/** A place in the history: a day, and the start of a workout on it. */
export type Cutoff = [day: Day, beganAt: number];

const END: Cutoff = [LAST_DAY, 0];
const NEWEST_FIRST = 'order by day desc, began_at desc';
const NUMBER_KEYS = [
  'weight',
  'weightUnit',
  'reps',
  'seconds',
  'distance',
  'distanceUnit',
] as const;

type DatedSet = SetValues & { day: Day };

interface LastSet extends SetValues, Pick<WorkoutExercise, 'exerciseId' | 'note' | 'restSeconds'> {
  id: string;
  entryId: string;
  supersetWithNext: number;
}

/**
 * Each exercise as it was last done: an entry for each time that it came in that workout. A lift
 * that was logged with no weight is passed over while there is one with.
 */
export async function lastEntries(
  db: Reader,
  exerciseIds: string[],
  before = END,
): Promise<Map<string, WorkoutExercise[]>> {
  const exerciseOf = await exerciseLookup(db);
  const wanted = [...new Set(exerciseIds)].map((id) => [id, exerciseOf(id).measure === 'weight']);
  const latest = (where: string): string => `(select workout_id from set_log
    where exercise_id = value ->> 0 and (day, began_at) < (?, ?) and ${where} ${NEWEST_FIRST} limit 1)`;
  const sets = await db.many<LastSet>(
    [
      'exerciseId',
      'entryId',
      'note',
      'restSeconds',
      'supersetWithNext',
      'id',
      'kind',
      'rpe',
      ...NUMBER_KEYS,
    ],
    `select e.exercise_id, e.note, e.rest_seconds, e.superset_with_next, s.* from json_each(?)
      cross join workout_entries e on e.exercise_id = value ->> 0 and e.workout_id =
        coalesce(${latest('(weight is not null or not value ->> 1)')}, ${latest('true')})
      cross join workout_sets s on s.entry_id = e.id
      where coalesce(e.deleted_at, s.deleted_at) is null order by e.position, e.id, s.position, s.id`,
    [JSON.stringify(wanted), ...before, ...before],
  );
  const entries = new Map<string, WorkoutExercise>();
  for (const set of sets.filter(isPerformed)) {
    const { entryId: id, exerciseId, note, restSeconds } = set;
    const supersetWithNext = Boolean(set.supersetWithNext);
    const entry = entries.get(id) ?? {
      id,
      exerciseId,
      note,
      restSeconds,
      supersetWithNext,
      sets: [],
    };
    entry.sets.push({ ...valuesOf(set), id: set.id, done: true });
    entries.set(id, entry);
  }
  const byExercise = new Map<string, WorkoutExercise[]>();
  entries.forEach((entry) => addToGroup(byExercise, entry.exerciseId, entry));
  return byExercise;
}

const LOGGED = ['day', ...NUMBER_KEYS] as const;

async function readSets(
  db: Reader,
  select: string,
  args: (string | number)[],
): Promise<DatedSet[]> {
  const sets = await db.many<Pick<DatedSet, (typeof LOGGED)[number]>>(LOGGED, select, args);
  return sets.map((set) => Object.assign(set, { kind: 'normal' as const, rpe: null }));
}

/** Each different working set, on the day it was first done. */
export function distinctSets(db: Reader, exerciseId: string, before: Cutoff): Promise<DatedSet[]> {
  return readSets(
    db,
    `select day, ${UNPACKED_NUMBERS} from set_log__firsts where exercise_id = ? and (day, began_at) < (?, ?) order by day`,
    [exerciseId, ...before],
  );
}

/** What a workout's exercise is held against. */
export interface Background {
  exercise: Exercise;
  last: WorkoutExercise[];
  records: Records;
}

export async function backgroundsOf(
  db: Reader,
  exerciseIds: string[],
  before = END,
): Promise<Record<string, Background>> {
  const [exerciseOf, lastOf] = await Promise.all([
    exerciseLookup(db),
    lastEntries(db, exerciseIds, before),
  ]);
  const pairs = [...new Set(exerciseIds)].map(async (id) => {
    const exercise = exerciseOf(id);
    const records = recordsOf(await distinctSets(db, id, before), exercise.measure);
    return [id, { exercise, last: lastOf.get(id) ?? [], records }] as const;
  });
  return Object.fromEntries(await Promise.all(pairs));
}

export interface UsedExercise extends Exercise {
  lastDay: Day | null;
}

/** Those that the user has done come first, the latest on top; then the rest by name. */
export async function exercisesByUse(db: Reader): Promise<UsedExercise[]> {
  const exercises = await listExercises(db);
  const rows = await db.all<{ lastDay: Day | null }>(
    'select (select max(day) from set_log where exercise_id = value) as last_day from json_each(?) order by key',
    [JSON.stringify(exercises.map(({ id }) => id))],
  );
  const { compare } = new Intl.Collator(db.settings.language);
  return exercises
    .map((exercise, index) => ({ ...exercise, lastDay: rows[index]?.lastDay ?? null }))
    .sort(
      (first, second) =>
        compare(second.lastDay ?? '', first.lastDay ?? '') || compare(first.name, second.name),
    );
}

export interface MetricProgress {
  metric: Metric;
  /** From all of the history, whatever the plan shows. */
  best: { value: number; set: DatedSet };
  /** The best of each visible day, in the user's unit. */
  points: { day: Day; value: number }[];
}

export interface ExerciseProgress {
  exercise: Exercise;
  metrics: MetricProgress[];
  bestTimes: DatedSet[];
  sessions: { workoutId: string; day: Day; sets: SetValues[] }[];
  /** Whether there are sets from before the chart begins. */
  hasOlder: boolean;
}

const RECENT_SESSIONS = 6;

async function recentSessions(
  db: Reader,
  exerciseId: string,
  from: Day,
): Promise<ExerciseProgress['sessions']> {
  const sessions = await db.all<{ workoutId: string; day: Day }>(
    `select distinct workout_id, day from set_log where exercise_id = ? and day >= ? ${NEWEST_FIRST} limit ?`,
    [exerciseId, from, RECENT_SESSIONS],
  );
  const entries = await entriesByWorkout(
    db,
    sessions.map(({ workoutId }) => workoutId),
  );
  return sessions.map((session) => ({
    ...session,
    sets: (entries.get(session.workoutId) ?? [])
      .filter((entry) => entry.exerciseId === exerciseId)
      .flatMap(({ sets }) => sets),
  }));
}

/** The chart covers the last `months`, or with null all that the plan shows. */
export async function exerciseProgress(
  db: Reader,
  exerciseId: string,
  months: number | null = null,
): Promise<ExerciseProgress> {
  const from = firstVisibleDay(db.plan, db.today);
  const asked = months === null ? from : addMonths(db.today, -months);
  const chartFrom = laterOf(asked, from);
  const unit = db.settings.weightUnit;
  const [exerciseOf, sets, visible, sessions] = await Promise.all([
    exerciseLookup(db),
    distinctSets(db, exerciseId, END),
    readSets(
      db,
      `select day, ${SET_NUMBERS} from set_log where exercise_id = ? and day >= ? and kind != 'warmup' order by day`,
      [exerciseId, chartFrom],
    ),
    recentSessions(db, exerciseId, from),
  ]);
  const exercise = exerciseOf(exerciseId);
  const metrics = METRICS[exercise.measure].flatMap((metric) => {
    const byDay = new Map<Day, number>();
    for (const set of visible) {
      byDay.set(set.day, Math.max(byDay.get(set.day) ?? 0, scoreOf(set, metric, unit)));
    }
    const points = [...byDay]
      .filter(([, value]) => value > 0)
      .map(([day, value]) => ({ day, value }));
    const set = bestSet(sets, metric);
    return set ? [{ metric, best: { set, value: scoreOf(set, metric, unit) }, points }] : [];
  });
  const hasOlder = sets.some(({ day }) => day < chartFrom);
  return { exercise, metrics, bestTimes: bestTimes(sets, unit), sessions, hasOlder };
}
