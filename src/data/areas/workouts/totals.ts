import type { Reader } from '@/data/engine/store/reader';
import { addDays, type Day, type DayRange, weekOf } from '@/domain/calendar/days';
import type { Muscle } from '@/domain/workouts/exercise';
import { countWorkingSets } from '@/domain/workouts/sets';
import type { WeightUnit } from '@/domain/workouts/units';
import { totalVolume, workoutMinutes } from '@/domain/workouts/workout';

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

/** Reads each set in the range, so it suits weeks and months. */
export async function trainingTotals(db: Reader, { from, to }: DayRange): Promise<TrainingTotals> {
  const workouts = await finishedSessions(db, { from, to });
  const [byWorkout, exerciseOf] = await Promise.all([
    entriesByWorkout(
      db,
      workouts.map(({ id }) => id),
    ),
    exerciseLookup(db),
  ]);
  const entries = [...byWorkout.values()].flat();
  const unit = db.settings.weightUnit;
  return {
    workouts: workouts.length,
    days: [...new Set(workouts.map(({ day }) => day))],
    minutes: workouts.reduce(
      (sum, workout) => sum + (workoutMinutes(workout, byWorkout.get(workout.id) ?? []) ?? 0),
      0,
    ),
    sets: countWorkingSets(entries.flatMap(({ sets }) => sets)),
    volume: Math.round(totalVolume(entries, exerciseOf, unit)),
    unit,
  };
}

export type MuscleSets = Partial<Record<Muscle, number>>;

/** The working sets of each muscle group that had any. Cardio is no muscle group. */
export async function setsByMuscle(db: Reader, { from, to }: DayRange): Promise<MuscleSets> {
  const [counts, exerciseOf] = await Promise.all([
    db.all<{ exerciseId: string; sets: number }>(
      `select exercise_id, count(*) as sets from set_log
        where exercise_id in (select exercise_id from workout_entries where workout_id in
          (select id from workouts where deleted_at is null and ${FINISHED_WITHIN}))
        and day between ? and ? and kind != 'warmup' group by exercise_id`,
      [from, to, from, to],
    ),
    exerciseLookup(db),
  ]);
  const byMuscle: MuscleSets = {};
  for (const { exerciseId, sets } of counts) {
    const { muscle } = exerciseOf(exerciseId);
    if (muscle !== 'cardio') {
      byMuscle[muscle] = (byMuscle[muscle] ?? 0) + sets;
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
