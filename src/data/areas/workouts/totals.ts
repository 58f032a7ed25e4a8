import type { Reader } from '@/data/engine/store/reader';
import { addDays, type Day, type DayRange, weekOf } from '@/domain/calendar/days';
import type { Muscle } from '@/domain/workouts/exercise';
import { type Lifted, volumeOf } from '@/domain/workouts/sets';
import type { WeightUnit } from '@/domain/workouts/units';
import { workoutMinutes } from '@/domain/workouts/workout';

import { entriesByWorkout } from './entries';
import { exerciseLookup } from './exercises';
import { FINISHED_WITHIN, finishedSessions } from './sessions';

/** The days with a finished workout, in order. Not cut to the plan's visible history. */
export async function workoutDays(db: Reader, { from, to }: DayRange): Promise<Day[]> {
  const rows = await db.all<{ day: Day }>(
    `select distinct day from workouts where deleted_at is null and ${FINISHED_WITHIN} order by day`,
    [from, to],
  );
  return rows.map(({ day }) => day);
}

export interface TrainingTotals {
  workouts: number;
  days: Day[];
  minutes: number;
  /** Working sets, without warm-ups. */
  sets: number;
  /** In whole `unit`s. */
  volume: number;
  unit: WeightUnit;
}

/** The working sets of those days. Those that lifted the same come as one, so a year's are few. */
function workingSets(
  db: Reader,
  { from, to }: DayRange,
): Promise<(Lifted & { exerciseId: string; times: number })[]> {
  return db.many(
    ['exerciseId', 'kind', 'weight', 'weightUnit', 'reps', 'times'],
    `select exercise_id, kind, weight, weight_unit, reps, count(*) as times from set_log
      where exercise_id in (select exercise_id from workout_entries where workout_id in
        (select id from workouts where deleted_at is null and ${FINISHED_WITHIN}))
      and day between ? and ? and kind != 'warmup' group by 1, 2, 3, 4, 5`,
    [from, to, from, to],
  );
}

export async function trainingTotals(db: Reader, { from, to }: DayRange): Promise<TrainingTotals> {
  const workouts = await finishedSessions(db, { from, to });
  const untimed = workouts.filter(({ durationMin }) => durationMin === null).map(({ id }) => id);
  const [byWorkout, sets, exerciseOf] = await Promise.all([
    entriesByWorkout(db, untimed),
    workingSets(db, { from, to }),
    exerciseLookup(db),
  ]);
  const unit = db.settings.weightUnit;
  const volume = sets.reduce(
    (sum, set) => sum + set.times * volumeOf([set], exerciseOf(set.exerciseId).measure, unit),
    0,
  );
  return {
    workouts: workouts.length,
    days: [...new Set(workouts.map(({ day }) => day))],
    minutes: workouts.reduce(
      (sum, workout) => sum + (workoutMinutes(workout, byWorkout.get(workout.id) ?? []) ?? 0),
      0,
    ),
    sets: sets.reduce((sum, { times }) => sum + times, 0),
    volume: Math.round(volume),
    unit,
  };
}

export type MuscleSets = Partial<Record<Muscle, number>>;

/** The working sets of each muscle group that had any. Cardio is no muscle group. */
export async function setsByMuscle(db: Reader, range: DayRange): Promise<MuscleSets> {
  const [sets, exerciseOf] = await Promise.all([workingSets(db, range), exerciseLookup(db)]);
  const byMuscle: MuscleSets = {};
  for (const { exerciseId, times } of sets) {
    const { muscle } = exerciseOf(exerciseId);
    if (muscle !== 'cardio') {
      byMuscle[muscle] = (byMuscle[muscle] ?? 0) + times;
    }
  }
  return byMuscle;
}

/** Finished workouts in each of the last `count` weeks, oldest first. */
export async function weeklyCounts(
  db: Reader,
  count: number,
): Promise<{ from: Day; workouts: number }[]> {
  const thisWeek = weekOf(db.today, db.settings.weekStart);
  const starts = Array.from({ length: count }, (_, index) =>
    addDays(thisWeek.from, 7 * (index + 1 - count)),
  );
  const rows = await db.all<{ day: Day }>(
    `select day from workouts where deleted_at is null and ${FINISHED_WITHIN}`,
    [starts[0] ?? thisWeek.from, thisWeek.to],
  );
  return starts.map((from) => ({
    from,
    workouts: rows.filter(({ day }) => weekOf(day, db.settings.weekStart).from === from).length,
  }));
}
