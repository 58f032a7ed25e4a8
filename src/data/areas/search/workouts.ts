import { listExercises } from '@/data/areas/workouts/exercises';
import { type WorkoutSummary, workoutSummaries } from '@/data/areas/workouts/history';
import { IN_LIST } from '@/data/engine/database/lists';
import { contains } from '@/data/engine/database/text-match';
import type { Reader } from '@/data/engine/store/reader';
import { firstVisibleDay } from '@/domain/plans/limits';
import { namedLike } from '@/domain/search';

const HAS_EXERCISE = `id in (
  select workout_id from workout_entries where deleted_at is null and exercise_id ${IN_LIST})`;

/** Finished workouts with every word in their name, their note or an exercise's name. */
async function matching(db: Reader, words: string[]): Promise<{ from: string; args: string[] }> {
  const exercises = await listExercises(db);
  const byWord = words.map((word) => {
    const ids = namedLike(exercises, [word]).map(({ id }) => id);
    const byExercise = ids.length > 0 ? [{ sql: HAS_EXERCISE, args: [JSON.stringify(ids)] }] : [];
    return [contains('name', word), contains('note', word), ...byExercise];
  });
  const conditions = byWord.map((ways) => `(${ways.map(({ sql }) => sql).join(' or ')})`);
  return {
    from: `workouts where deleted_at is null and status = 'finished' and ${conditions.join(' and ')}`,
    args: byWord.flat().flatMap(({ args }) => args),
  };
}

/** The newest first, of those that the plan shows. */
export async function workoutsMatching(
  db: Reader,
  words: string[],
  limit: number,
): Promise<WorkoutSummary[]> {
  const { from, args } = await matching(db, words);
  const ids = await db.values<string>(
    'id',
    `select id from ${from} and day >= ? order by day desc limit ?`,
    [...args, firstVisibleDay(db.plan, db.today), limit],
  );
  const summaries = ids.length > 0 ? await workoutSummaries(db, ids) : {};
  return ids.flatMap((id) => summaries[id] ?? []);
}

export async function countHiddenWorkouts(db: Reader, words: string[]): Promise<number> {
  const { from, args } = await matching(db, words);
  return db.number(`select count(*) from ${from} and day < ?`, [
    ...args,
    firstVisibleDay(db.plan, db.today),
  ]);
}
