import { awardXp, revokeTodaysXp } from '@/data/areas/xp/events';
import type { Row } from '@/data/engine/schema/rows';
import type { Change } from '@/data/engine/store/change';
import type { Day } from '@/domain/calendar/days';
import { refuseField, refuseFutureDay } from '@/domain/refusal';
import { hasPerformedSet, withoutEmptySets } from '@/domain/workouts/edits';
import { type EntriesEdit, mergeEntries } from '@/domain/workouts/merge';
import type { WorkoutExercise } from '@/domain/workouts/workout';
import { XP } from '@/domain/xp/awards';

import { discardRows, entriesOf, entryRows, replaceEntries, writeEntries } from './entries';
import { requireWorkoutAllowance } from './usage';

export interface WorkoutDetails {
  name?: string | null;
  day?: Day;
  durationMin?: number | null;
  note?: string | null;
}

export interface FinishedWorkout extends WorkoutDetails {
  entries: WorkoutExercise[];
  source?: 'manual' | 'voice';
}

type CleanDetails = Pick<Row<'workouts'>, 'name' | 'day' | 'durationMin' | 'note'>;

export function cleanDetails(
  { name, day, durationMin, note }: WorkoutDetails,
  today: Day,
): CleanDetails {
  return {
    name: name?.trim() || null,
    day: day ?? today,
    durationMin: durationMin ?? null,
    note: note?.trim() || null,
  };
}

export function allDone(entries: WorkoutExercise[]): WorkoutExercise[] {
  return entries.map((entry) => ({
    ...entry,
    sets: entry.sets.map((set) => ({ ...set, done: true })),
  }));
}

/** Records that the user trained, however little they say of it, and returns the workout's id. */
export async function recordWorkout(change: Change, workout: FinishedWorkout): Promise<string> {
  await requireWorkoutAllowance(change);
  refuseFutureDay(workout.day ?? change.today, change.today);
  const { id } = change.insert('workouts', {
    ...cleanDetails(workout, change.today),
    status: 'finished',
    enteredOn: change.today,
    source: workout.source ?? 'manual',
  });
  writeEntries(change, id, allDone(workout.entries));
  await awardXp(change, 'workout', id, XP.workout);
  return id;
}

/** `recordWorkout` for the form, which may have been saved with nothing in it. */
export function addWorkout(change: Change, workout: FinishedWorkout): Promise<string> {
  const { name, durationMin, note } = cleanDetails(workout, change.today);
  if ((name ?? durationMin ?? note) === null && !hasPerformedSet(workout.entries)) {
    refuseField('form', { code: 'emptyWorkout' });
  }
  return recordWorkout(change, { ...workout, entries: withoutEmptySets(workout.entries) });
}

/** Changes only what is given, so that what another device changed meanwhile stands. */
export async function editWorkout(
  change: Change,
  id: string,
  details: WorkoutDetails,
  edit?: EntriesEdit,
): Promise<void> {
  const stored = await change.get('workouts', id);
  // After flying west, the day it already has may lie ahead of today.
  if (details.day && details.day !== stored.day) {
    refuseFutureDay(details.day, change.today);
  }
  change.patch('workouts', stored, cleanDetails({ ...stored, ...details }, stored.day));
  if (edit) {
    const merged = mergeEntries(edit.before, edit.entries, await entriesOf(change, id));
    await replaceEntries(change, id, allDone(withoutEmptySets(merged)));
  }
}

export async function deleteWorkouts(
  change: Change,
  workouts: Row<'workouts'>[],
  deletedAt = change.now,
): Promise<void> {
  const ids = workouts.map(({ id }) => id);
  const rows = await entryRows(change, ids);
  for (const workout of workouts) {
    change.patch('workouts', workout, { deletedAt });
  }
  await revokeTodaysXp(change, 'workout', ids);
  discardRows(change, rows);
}

export async function deleteWorkout(change: Change, id: string): Promise<void> {
  await deleteWorkouts(change, [await change.get('workouts', id)]);
}
