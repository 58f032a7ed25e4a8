import * as v from 'valibot';

import { IN_LIST } from '@/data/engine/database/lists';
import type { Row } from '@/data/engine/schema/rows';
import type { Change } from '@/data/engine/store/change';
import type { Reader } from '@/data/engine/store/reader';
import { byId } from '@/domain/collections';
import { validate } from '@/domain/validation';
import { valuesOf } from '@/domain/workouts/sets';
import { entriesRule, type WorkoutExercise } from '@/domain/workouts/workout';

interface EntryRows {
  entries: Row<'workout_entries'>[];
  sets: Row<'workout_sets'>[];
}

export async function entryRows(
  db: Reader,
  workoutIds: string[],
  withDeleted = false,
): Promise<EntryRows> {
  const selection = { args: [JSON.stringify(workoutIds)], orderBy: 'position, id', withDeleted };
  const [entries, sets] = await Promise.all([
    db.rows('workout_entries', { ...selection, where: `workout_id ${IN_LIST}` }),
    db.rows('workout_sets', {
      ...selection,
      where: `entry_id in (select id from workout_entries where workout_id ${IN_LIST})`,
    }),
  ]);
  return { entries, sets };
}

/** The exercises of each of these workouts, in order, with their sets. */
export async function entriesByWorkout(
  db: Reader,
  workoutIds: string[],
): Promise<Map<string, WorkoutExercise[]>> {
  const rows = await entryRows(db, workoutIds);
  const byWorkout = new Map<string, WorkoutExercise[]>(workoutIds.map((id) => [id, []]));
  const entriesById = new Map<string, WorkoutExercise>();
  for (const { id, workoutId, exerciseId, note, restSeconds, supersetWithNext } of rows.entries) {
    const entry = { id, exerciseId, note, restSeconds, supersetWithNext, sets: [] };
    entriesById.set(id, entry);
    byWorkout.get(workoutId)?.push(entry);
  }
  for (const set of rows.sets) {
    entriesById.get(set.entryId)?.sets.push({ ...valuesOf(set), id: set.id, done: set.done });
  }
  return byWorkout;
}

export async function entriesOf(db: Reader, workoutId: string): Promise<WorkoutExercise[]> {
  return (await entriesByWorkout(db, [workoutId])).get(workoutId) ?? [];
}

const NO_ROWS: EntryRows = { entries: [], sets: [] };

/** Makes the workout hold exactly these entries, writing only what differs from the stored rows. */
export function writeEntries(
  change: Change,
  workoutId: string,
  wanted: WorkoutExercise[],
  stored = NO_ROWS,
): void {
  const { entries } = validate(v.object({ entries: entriesRule }), { entries: wanted });
  const spareEntries = byId(stored.entries);
  const spareSets = byId(stored.sets);
  for (const [position, { id: entryId, sets, ...fields }] of entries.entries()) {
    const entry = spareEntries.get(entryId);
    const values = { ...fields, note: fields.note || null, workoutId, position, deletedAt: null };
    if (entry) {
      change.patch('workout_entries', entry, values);
      spareEntries.delete(entryId);
    } else {
      change.insert('workout_entries', values, entryId);
    }
    for (const [setPosition, { id, ...setFields }] of sets.entries()) {
      const set = spareSets.get(id);
      const setValues = { ...setFields, entryId, position: setPosition, deletedAt: null };
      if (set) {
        change.patch('workout_sets', set, setValues);
        spareSets.delete(id);
      } else {
        change.insert('workout_sets', setValues, id);
      }
    }
  }
  discardRows(change, { entries: [...spareEntries.values()], sets: [...spareSets.values()] });
}

export async function replaceEntries(
  change: Change,
  workoutId: string,
  entries: WorkoutExercise[],
): Promise<void> {
  writeEntries(change, workoutId, entries, await entryRows(change, [workoutId], true));
}

export function discardRows(change: Change, { entries, sets }: EntryRows): void {
  for (const entry of entries.filter(({ deletedAt }) => deletedAt === null)) {
    change.discard('workout_entries', entry);
  }
  for (const set of sets.filter(({ deletedAt }) => deletedAt === null)) {
    change.discard('workout_sets', set);
  }
}
