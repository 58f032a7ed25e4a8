import type { Change } from '@/data/engine/store/change';
import type { Reader } from '@/data/engine/store/reader';
import type { Day } from '@/domain/calendar/days';
import { DEFAULT_REST_SECONDS } from '@/domain/workouts/rest';
import { emptySet, type SetValues } from '@/domain/workouts/sets';
import type { WorkoutExercise } from '@/domain/workouts/workout';

import { addWorkout, cleanDetails, deleteWorkouts, type WorkoutDetails } from './actions';
import { writeEntries } from './entries';
import { resolveExercise } from './exercises';

/** An exercise known only by a free-text name. A set's units default to the user's. */
export interface NamedExercise {
  name: string;
  sets: Partial<SetValues>[];
  note?: string | null;
  /** Neighbours with the same value form a superset. */
  superset?: string | null;
}

export interface NamedWorkout extends WorkoutDetails {
  exercises?: NamedExercise[];
}

export interface ImportedWorkout extends NamedWorkout {
  day: Day;
  /** Milliseconds since 1970. Orders the workouts of one day, and tells them apart. */
  startedAt?: number | null;
}

async function resolveNames(
  change: Change,
  exercises: NamedExercise[],
  importId: string | null,
): Promise<Map<string, string>> {
  const setsByName = new Map<string, Partial<SetValues>[]>();
  for (const { name, sets } of exercises) {
    const gathered = setsByName.get(name) ?? [];
    gathered.push(...sets);
    setsByName.set(name, gathered);
  }
  const ids = new Map<string, string>();
  for (const [name, sets] of setsByName) {
    ids.set(name, await resolveExercise(change, name, sets, importId));
  }
  return ids;
}

function toEntries(
  change: Change,
  exercises: NamedExercise[],
  ids: Map<string, string>,
): WorkoutExercise[] {
  const blank = emptySet(change.settings.weightUnit);
  return exercises.map(({ name, sets, note, superset }, index) => ({
    id: change.newId(),
    exerciseId: ids.get(name) ?? '',
    note: note ?? null,
    restSeconds: DEFAULT_REST_SECONDS,
    supersetWithNext: Boolean(superset) && superset === exercises[index + 1]?.superset,
    sets: sets.map((set) => ({
      kind: set.kind ?? blank.kind,
      weight: set.weight ?? null,
      weightUnit: set.weightUnit ?? blank.weightUnit,
      reps: set.reps ?? null,
      // Other apps write 0 for what they did not measure.
      seconds: set.seconds || null,
      distance: set.distance || null,
      distanceUnit: set.distanceUnit ?? blank.distanceUnit,
      rpe: set.rpe || null,
      id: change.newId(),
      done: true,
    })),
  }));
}

/** Records a spoken or typed workout, with its XP and within the plan's limit. Returns its id. */
export async function logWorkout(
  change: Change,
  workout: NamedWorkout & { source?: 'manual' | 'voice' },
): Promise<string> {
  const { exercises = [] } = workout;
  const entries = toEntries(change, exercises, await resolveNames(change, exercises, null));
  return addWorkout(change, { ...workout, entries });
}

/** For each workout, whether the same one is here already. Each stored workout stands for only one. */
export async function alreadyImported(db: Reader, workouts: ImportedWorkout[]): Promise<boolean[]> {
  const keyOf = ({ day, startedAt, name }: ImportedWorkout): string =>
    // The start's hour depends on the time zone of the import; its place in a quarter hour does not.
    JSON.stringify([day, (startedAt ?? 0) % 900_000, name?.trim() || null]);
  const stored = await db.all<ImportedWorkout>(
    "select day, started_at, name from workouts where deleted_at is null and source = 'import'",
  );
  const unmatched = new Map<string, number>();
  for (const key of stored.map(keyOf)) {
    unmatched.set(key, (unmatched.get(key) ?? 0) + 1);
  }
  return workouts.map(keyOf).map((key) => {
    const count = unmatched.get(key) ?? 0;
    unmatched.set(key, count - 1);
    return count > 0;
  });
}

const WORKOUTS_PER_BATCH = 50;

/** Adds history in bulk, with no XP and outside the plan's limit, leaving out what is here already. */
export async function importWorkouts(
  change: Change,
  workouts: ImportedWorkout[],
  importId: string | null,
  onProgress?: (done: number, total: number) => Promise<void> | void,
): Promise<{ added: number; duplicates: number }> {
  const known = await alreadyImported(change, workouts);
  const fresh = workouts.filter((_, index) => !known[index]);
  const ids = await resolveNames(
    change,
    fresh.flatMap(({ exercises = [] }) => exercises),
    importId,
  );
  for (const [index, workout] of fresh.entries()) {
    const { id } = change.insert('workouts', {
      ...cleanDetails(workout, workout.day),
      startedAt: workout.startedAt ?? null,
      status: 'finished',
      enteredOn: change.today,
      source: 'import',
      importId,
    });
    writeEntries(change, id, toEntries(change, workout.exercises ?? [], ids));
    if ((index + 1) % WORKOUTS_PER_BATCH === 0) {
      await change.flush();
      await onProgress?.(index + 1, fresh.length);
    }
  }
  return { added: fresh.length, duplicates: workouts.length - fresh.length };
}

/** Takes back an import: its workouts, and the exercises it made that nothing else uses. */
export async function removeImportedWorkouts(change: Change, importId: string): Promise<void> {
  await deleteWorkouts(
    change,
    await change.rows('workouts', { where: 'import_id = ?', args: [importId] }),
  );
  const unused = await change.rows('exercises', {
    where:
      'import_id = ? and id not in (select exercise_id from workout_entries where deleted_at is null)',
    args: [importId],
  });
  for (const exercise of unused) {
    change.discard('exercises', exercise);
  }
}
