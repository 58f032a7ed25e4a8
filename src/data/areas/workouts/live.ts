import { awardXp } from '@/data/areas/xp/events';
import type { Row } from '@/data/engine/schema/rows';
import type { Change } from '@/data/engine/store/change';
import { refuseField } from '@/domain/refusal';
import { keepEntries, withoutEmptySets } from '@/domain/workouts/edits';
import { mergeEntries } from '@/domain/workouts/merge';
import {
  type WorkoutExercise,
  liveMinutes,
  pairWithPrevious,
  planEntries,
  planSet,
} from '@/domain/workouts/workout';
import { XP } from '@/domain/xp/awards';

import { allDone, deleteWorkout } from './actions';
import { entriesOf, entryRows, replaceEntries, writeEntries } from './entries';
import { lastEntry } from './progress';
import { setRest } from './rest';
import { liveWorkout } from './sessions';
import { requireWorkoutAllowance } from './usage';

export type WorkoutOrigin = { templateId: string } | { workoutId: string } | { plan: WorkoutPlan };

export interface WorkoutPlan {
  name: string | null;
  note?: string | null;
  entries: WorkoutExercise[];
}

/** A template gives the exercises and sets; last time gives the numbers, where there was one. */
async function withLastNumbers(change: Change, entry: WorkoutExercise): Promise<WorkoutExercise> {
  const last = await lastEntry(change, entry.exerciseId);
  const previous = pairWithPrevious(entry.sets, last?.sets ?? []);
  const sets = entry.sets.map((set, index) => ({
    ...planSet(previous[index] ?? set, set.id),
    kind: set.kind,
  }));
  return { ...entry, sets };
}

async function planFrom(change: Change, origin: WorkoutOrigin): Promise<WorkoutPlan> {
  if ('workoutId' in origin) {
    const { name } = await change.get('workouts', origin.workoutId);
    return { name, entries: await entriesOf(change, origin.workoutId) };
  }
  const plan =
    'plan' in origin ? origin.plan : await change.get('workout_templates', origin.templateId);
  return {
    ...plan,
    entries: await Promise.all(plan.entries.map((entry) => withLastNumbers(change, entry))),
  };
}

/** Starts a workout and returns its id. One that is under way is returned instead. */
export async function startWorkout(change: Change, origin?: WorkoutOrigin): Promise<string> {
  const running = await liveWorkout(change);
  if (running) {
    return running.id;
  }
  await requireWorkoutAllowance(change);
  const plan: WorkoutPlan = origin ? await planFrom(change, origin) : { name: null, entries: [] };
  const { id } = change.insert('workouts', {
    name: plan.name,
    note: plan.note ?? null,
    day: change.today,
    status: 'live',
    startedAt: change.now,
    enteredOn: change.today,
    source: 'manual',
  });
  writeEntries(change, id, planEntries(plan.entries, change.newId));
  return id;
}

async function requireLive(change: Change, id: string): Promise<Row<'workouts'>> {
  const workout = await change.get('workouts', id);
  return workout.status === 'live' ? workout : refuseField('form', { code: 'missingRecord' });
}

/** Saves what differs from `before`, so that sets which arrived by sync meanwhile stand. */
export async function saveLiveEntries(
  change: Change,
  id: string,
  entries: WorkoutExercise[],
  before: WorkoutExercise[],
): Promise<void> {
  await requireLive(change, id);
  await replaceEntries(change, id, mergeEntries(before, entries, await entriesOf(change, id)));
}

export async function describeLiveWorkout(
  change: Change,
  id: string,
  name: string,
  note: string,
): Promise<void> {
  change.patch('workouts', await requireLive(change, id), {
    name: name.trim() || null,
    note: note.trim() || null,
  });
}

/** Ends the workout with its XP. Filled sets that were not ticked are left out, or counted as done. */
export async function finishWorkout(
  change: Change,
  id: string,
  unticked: 'drop' | 'count',
): Promise<void> {
  const workout = await requireLive(change, id);
  const entries = await entriesOf(change, id);
  const rows = await entryRows(change, [id], true);
  const counted = unticked === 'count' ? allDone(withoutEmptySets(entries)) : entries;
  const ticked = keepEntries(
    counted.map((entry) => ({ ...entry, sets: entry.sets.filter(({ done }) => done) })),
    ({ sets, note }) => sets.length > 0 || Boolean(note),
  );
  const setTimes = rows.sets.filter(({ done }) => done).map(({ updatedAt }) => updatedAt);
  const lastSetAt = setTimes.length > 0 ? Math.max(...setTimes) : null;
  writeEntries(change, id, ticked, rows);
  change.patch('workouts', workout, {
    status: 'finished',
    durationMin: liveMinutes(workout.startedAt ?? workout.createdAt, lastSetAt, change.now),
  });
  await setRest(change, null);
  await awardXp(change, 'workout', id, XP.workout);
}

export async function discardWorkout(change: Change, id: string): Promise<void> {
  await deleteWorkout(change, id);
  await setRest(change, null);
}
