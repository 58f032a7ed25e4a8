import { awardXp, revokeTodaysXp } from '@/data/areas/xp/events';
import type { Row } from '@/data/engine/schema/rows';
import type { Change } from '@/data/engine/store/change';
import type { Day } from '@/domain/calendar/days';
import { refuseFutureDay } from '@/domain/refusal';
import type { WorkoutExercise } from '@/domain/workouts/workout';
import { XP } from '@/domain/xp/awards';

import { discardRows, entryRows, replaceEntries, writeEntries } from './entries';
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

function pastDetails(change: Change, details: WorkoutDetails): CleanDetails {
  refuseFutureDay(details.day ?? change.today, change.today);
  return cleanDetails(details, change.today);
}

export function allDone(entries: WorkoutExercise[]): WorkoutExercise[] {
  return entries.map((entry) => ({
    ...entry,
    sets: entry.sets.map((set) => ({ ...set, done: true })),
  }));
}

/** Records a workout that is already over, and returns its id. */
export async function addWorkout(change: Change, workout: FinishedWorkout): Promise<string> {
  await requireWorkoutAllowance(change);
  const { id } = change.insert('workouts', {
    ...pastDetails(change, workout),
    status: 'finished',
    enteredOn: change.today,
    source: workout.source ?? 'manual',
  });
  writeEntries(change, id, allDone(workout.entries));
  await awardXp(change, 'workout', id, XP.workout);
  return id;
}

export async function editWorkout(
  change: Change,
  id: string,
  workout: FinishedWorkout,
): Promise<string> {
  const stored = await change.get('workouts', id);
  // After flying west, the day it already has may lie ahead of today.
  const details =
    workout.day === stored.day ? cleanDetails(workout, stored.day) : pastDetails(change, workout);
  change.patch('workouts', stored, details);
  await replaceEntries(change, id, allDone(workout.entries));
  return id;
}

export async function deleteWorkouts(change: Change, workouts: Row<'workouts'>[]): Promise<void> {
  const ids = workouts.map(({ id }) => id);
  const rows = await entryRows(change, ids);
  for (const workout of workouts) {
    change.discard('workouts', workout);
  }
  await revokeTodaysXp(change, 'workout', ids);
  discardRows(change, rows);
}

export async function deleteWorkout(change: Change, id: string): Promise<void> {
  await deleteWorkouts(change, [await change.get('workouts', id)]);
}
