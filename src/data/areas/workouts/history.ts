import { IN_LIST } from '@/data/engine/database/lists';
import type { Row } from '@/data/engine/schema/rows';
import type { Reader } from '@/data/engine/store/reader';
import { type Day, LAST_DAY } from '@/domain/calendar/days';
import { firstVisibleDay } from '@/domain/plans/limits';
import { type WorkoutExercise, totalVolume, workoutMinutes } from '@/domain/workouts/workout';

import { entriesByWorkout, entriesOf } from './entries';
import { exerciseLookup } from './exercises';
import { type Background, backgroundsOf, type Cutoff } from './progress';
import { FINISHED_WITHIN, liveWorkout } from './sessions';
import { followedLifts, type Lift } from './targets';

export interface WorkoutSummary {
  id: string;
  name: string | null;
  day: Day;
  durationMin: number | null;
  volume: number;
  exerciseNames: string[];
}

/** The ids of visible workouts, newest first, and how many older ones the free plan hides. */
export async function workoutHistory(
  db: Reader,
  limit = -1,
): Promise<{ ids: string[]; hidden: number }> {
  const from = firstVisibleDay(db.plan, db.today);
  const [ids, hidden] = await Promise.all([
    db.values<string>(
      'id',
      `select id from workouts
        where deleted_at is null and ${FINISHED_WITHIN} order by day desc, coalesce(started_at, created_at) desc limit ?`,
      [from, LAST_DAY, limit],
    ),
    db.number(
      "select count(*) from workouts where deleted_at is null and status = 'finished' and day < ?",
      [from],
    ),
  ]);
  return { ids, hidden };
}

/** One page of the history, so that a list reads only the sets of the rows in sight. */
export async function workoutSummaries(
  db: Reader,
  ids: string[],
): Promise<Record<string, WorkoutSummary>> {
  const [workouts, byWorkout, exerciseOf] = await Promise.all([
    db.rows('workouts', {
      where: `id ${IN_LIST}`,
      args: [JSON.stringify(ids)],
    }),
    entriesByWorkout(db, ids),
    exerciseLookup(db),
  ]);
  const summaries = workouts.map(({ id, name, day, durationMin }) => {
    const entries = byWorkout.get(id) ?? [];
    const volume = totalVolume(entries, exerciseOf, db.settings.weightUnit);
    const exerciseNames = entries.map(({ exerciseId }) => exerciseOf(exerciseId).name);
    const minutes = workoutMinutes({ durationMin }, entries);
    return [id, { id, name, day, durationMin: minutes, volume, exerciseNames }] as const;
  });
  return Object.fromEntries(summaries);
}

export interface WorkoutInFull {
  workout: Row<'workouts'>;
  entries: WorkoutExercise[];
  /** By exercise id, as things stood before this workout. */
  backgrounds: Record<string, Background>;
  before: Cutoff;
  /** What the followed programme asks of a live workout. */
  lifts: Lift[];
}

export async function workoutInFull(db: Reader, id: string): Promise<WorkoutInFull | null> {
  const [workout, entries] = await Promise.all([db.find('workouts', id), entriesOf(db, id)]);
  if (!workout) {
    return null;
  }
  const before: Cutoff =
    workout.status === 'live'
      ? [LAST_DAY, 0]
      : [workout.day, workout.startedAt ?? workout.createdAt];
  const backgrounds = await backgroundsOf(
    db,
    entries.map(({ exerciseId }) => exerciseId),
    before,
  );
  const lifts = workout.status === 'live' ? await followedLifts(db, workout.templateId) : [];
  return { workout, entries, backgrounds, before, lifts };
}

export async function liveWorkoutInFull(db: Reader): Promise<WorkoutInFull | null> {
  const workout = await liveWorkout(db);
  return workout && workoutInFull(db, workout.id);
}

export async function recentWorkouts(db: Reader, count: number): Promise<WorkoutSummary[]> {
  const ids = (await workoutHistory(db, count)).ids;
  const summaries = await workoutSummaries(db, ids);
  return ids.flatMap((id) => summaries[id] ?? []);
}
