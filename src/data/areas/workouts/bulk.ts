import { UNDONE } from '@/data/engine/schema/table';
import { removeInSteps } from '@/data/engine/store/area-steps';
import type { Change } from '@/data/engine/store/change';
import type { Reader } from '@/data/engine/store/reader';
import type { Day } from '@/domain/calendar/days';
import { fingerprint } from '@/domain/importing/words';

import { cleanDetails, deleteWorkouts } from './actions';
import { replaceEntries, writeEntries } from './entries';
import { type NamedWorkout, resolveNames, toEntries } from './named';

export interface ImportedWorkout extends NamedWorkout {
  day: Day;
  /** Milliseconds since 1970. Orders the workouts of one day, and tells them apart. */
  startedAt?: number | null;
}

function keyOf({ day, startedAt, name }: ImportedWorkout): string {
  // The start's hour depends on the time zone of the import; its place in a quarter hour does not.
  return JSON.stringify([day, (startedAt ?? 0) % 900_000, name?.trim() || null]);
}

/** The ids that any device gives these workouts. Equal ones are numbered. */
function importedIds(workouts: ImportedWorkout[]): string[] {
  const counts = new Map<string, number>();
  return workouts.map((workout) => {
    const key = keyOf(workout);
    const count = counts.get(key) ?? 0;
    counts.set(key, count + 1);
    return `${workout.day}.${fingerprint(key)}.${count}`;
  });
}

/** For each workout, whether it came with an import that still stands, though edited or deleted since. */
export async function alreadyImported(db: Reader, workouts: ImportedWorkout[]): Promise<boolean[]> {
  const stored = await db.many<ImportedWorkout & { id: string }>(
    ['id', 'day', 'startedAt', 'name'],
    `select * from workouts where (deleted_at is null and source = 'import')
      or import_id in (select id from imports where deleted_at is null)`,
  );
  const ids = importedIds(workouts);
  const inFile = new Set(ids);
  // Version 1 gave imported workouts random ids.
  const others = stored.filter(({ id }) => !inFile.has(id));
  const known = new Set([...stored.map(({ id }) => id), ...importedIds(others)]);
  return ids.map((id) => known.has(id));
}

const WORKOUTS_PER_BATCH = 50;
const WORKOUTS_PER_UNDO_STEP = 250;

/** Adds history in bulk, with no XP and outside the plan's limit, leaving out what is here already. */
export async function importWorkouts(
  change: Change,
  workouts: ImportedWorkout[],
  importId: string | null,
  onProgress?: (done: number, total: number) => Promise<void> | void,
): Promise<{ added: number; duplicates: number }> {
  const known = await alreadyImported(change, workouts);
  const fresh = importedIds(workouts)
    .map((id, index) => ({ ...(workouts[index] as ImportedWorkout), id }))
    .filter((_, index) => !known[index]);
  const removed = await change.findAllEvenDeleted(
    'workouts',
    fresh.map(({ id }) => id),
  );
  const ids = await resolveNames(
    change,
    fresh.flatMap(({ exercises = [] }) => exercises),
    importId,
  );
  for (const [index, { id, ...workout }] of fresh.entries()) {
    const values = {
      ...cleanDetails(workout, workout.day),
      startedAt: workout.startedAt ?? null,
      status: 'finished',
      enteredOn: change.today,
      source: 'import',
      importId,
    } as const;
    const entries = toEntries(change, workout.exercises ?? [], ids, id);
    if (removed.has(id)) {
      await change.put('workouts', id, values);
      await replaceEntries(change, id, entries);
    } else {
      change.insert('workouts', values, id);
      writeEntries(change, id, entries);
    }
    if ((index + 1) % WORKOUTS_PER_BATCH === 0) {
      await change.flush();
      await onProgress?.(index + 1, fresh.length);
    }
  }
  return { added: fresh.length, duplicates: workouts.length - fresh.length };
}

/** Takes back an import: its workouts, and the exercises it made that nothing else uses. */
export async function removeImportedWorkouts(change: Change, importId: string): Promise<void> {
  const query = { where: 'import_id = ?', args: [importId], limit: WORKOUTS_PER_UNDO_STEP };
  await removeInSteps(change, 'workouts', query, (rows) => deleteWorkouts(change, rows, UNDONE));
  const unused = await change.rows('exercises', {
    where: `import_id = ? and id not in (select exercise_id from workout_entries where deleted_at is null
      union select exercise_id from template_exercises where deleted_at is null)`,
    args: [importId],
  });
  for (const exercise of unused) {
    change.patch('exercises', exercise, { deletedAt: UNDONE });
  }
}
