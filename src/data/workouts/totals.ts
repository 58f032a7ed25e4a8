import type { Day, DayRange } from '@/domain/calendar/days';
import { volumeOf } from '@/domain/workouts/sets';
import type { WeightUnit } from '@/domain/workouts/units';

import type { Row } from '../database/schema';
import type { Reader } from '../store/reader';
import { entriesByWorkout } from './entries';
import { exerciseLookup } from './exercises';

export const FINISHED_WITHIN = "status = 'finished' and day between ? and ?";

export async function liveWorkout(db: Reader): Promise<Row<'workouts'> | null> {
  const [workout] = await db.rows('workouts', {
    where: "status = 'live'",
    orderBy: 'started_at desc',
    limit: 1,
  });
  return workout ?? null;
}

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
  const workouts = await db.rows('workouts', {
    where: FINISHED_WITHIN,
    args: [from, to],
    orderBy: 'day',
  });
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
    minutes: workouts.reduce((sum, { durationMin }) => sum + (durationMin ?? 0), 0),
    sets: entries.flatMap(({ sets }) => sets).filter(({ kind }) => kind !== 'warmup').length,
    volume: Math.round(
      entries.reduce(
        (sum, entry) => sum + volumeOf(entry.sets, exerciseOf(entry.exerciseId).measure, unit),
        0,
      ),
    ),
    unit,
  };
}
