import { awardXp } from '@/data/areas/xp/events';
import type { Row } from '@/data/engine/schema/rows';
import type { Change } from '@/data/engine/store/change';
import { refuseField } from '@/domain/refusal';
import { hasPerformedSet, keepEntries, keepSets, withoutEmptySets } from '@/domain/workouts/edits';
import { mergeEntries } from '@/domain/workouts/merge';
import { isPerformed } from '@/domain/workouts/sets';
import {
  type WorkoutExercise,
  type WorkoutSet,
  endOfTraining,
  liveMinutes,
  timedMinutes,
  planEntries,
} from '@/domain/workouts/workout';
import { XP } from '@/domain/xp/awards';

import { allDone, deleteWorkout } from './actions';
import { entriesOf, entryRows, replaceEntries, writeEntries } from './entries';
import { prefilled } from './prefill';
import { setRest } from './rest';
import { liveWorkout } from './sessions';
import { followedLifts, liftAt } from './targets';
import { templateEntries, type WorkoutPlan } from './templates';
import { requireWorkoutAllowance } from './usage';

export type WorkoutOrigin = { templateId: string } | { workoutId: string } | { plan: WorkoutPlan };

async function planFrom(
  change: Change,
  origin: WorkoutOrigin,
): Promise<WorkoutPlan & { templateId?: string | null }> {
  if ('workoutId' in origin) {
    const { name, templateId } = await change.get('workouts', origin.workoutId);
    return { name, templateId, entries: await entriesOf(change, origin.workoutId) };
  }
  if ('templateId' in origin) {
    const { id, name, note } = await change.get('workout_templates', origin.templateId);
    return { name, note, templateId: id, entries: await templateEntries(change, id) };
  }
  return origin.plan;
}

/** Starts a workout and returns its id. One that is under way is returned instead. */
export async function startWorkout(change: Change, origin?: WorkoutOrigin): Promise<string> {
  const running = await liveWorkout(change);
  if (running) {
    return running.id;
  }
  await requireWorkoutAllowance(change);
  const plan = await planFrom(change, origin ?? { plan: { name: null, entries: [] } });
  const { templateId = null } = plan;
  const { id } = change.insert('workouts', {
    name: plan.name,
    note: plan.note ?? null,
    day: change.today,
    status: 'live',
    startedAt: change.now,
    enteredOn: change.today,
    source: 'manual',
    templateId,
  });
  const lifts = await followedLifts(change, templateId);
  const entries = planEntries(await prefilled(change, plan.entries, lifts), change.newId);
  writeEntries(change, id, entries);
  for (const { after: row } of change.written('workout_entries')) {
    const place = entries.findIndex((entry) => entry.id === row.id);
    change.patch('workout_entries', row, {
      setsAsked: liftAt(lifts, entries, place)?.rule?.goal.length,
    });
  }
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
  for (const { before: was, after } of change.written('workout_sets')) {
    if (after.done && !was?.done && after.doneAt === null) {
      change.patch('workout_sets', after, { doneAt: change.now });
    }
  }
}

/** Ends the workout with these of its sets, unless it then has neither a set nor a length. */
async function end(
  change: Change,
  workout: Row<'workouts'>,
  done: WorkoutExercise[],
  now: number,
): Promise<boolean> {
  const rows = await entryRows(change, [workout.id], true);
  const tickTimes = rows.sets
    .filter((set) => set.done && set.deletedAt === null && isPerformed(set))
    .map(({ doneAt, updatedAt }) => doneAt ?? updatedAt);
  const performed = done.flatMap(({ sets }) => sets).filter(isPerformed).length;
  const endedAt = endOfTraining(tickTimes, performed, now);
  const lasted = liveMinutes(workout.startedAt ?? workout.createdAt, tickTimes, endedAt);
  if (lasted === null && !hasPerformedSet(done)) {
    return false;
  }
  const kept = keepEntries(
    withoutEmptySets(done),
    ({ sets, note }) => sets.length > 0 || Boolean(note),
  );
  writeEntries(change, workout.id, kept, rows);
  const durationMin = Math.max(lasted ?? 0, timedMinutes(done) ?? 0) || null;
  change.patch('workouts', workout, { status: 'finished', durationMin });
  return true;
}

/** Ends the workout with its XP. Filled sets that were not ticked are left out, or counted as done. */
export async function finishWorkout(
  change: Change,
  id: string,
  unticked: 'drop' | 'count',
): Promise<void> {
  const workout = await requireLive(change, id);
  const counts = (set: WorkoutSet): boolean =>
    set.done || (unticked === 'count' && isPerformed(set));
  const done = allDone(keepSets(await entriesOf(change, id), counts));
  if (unticked === 'count' && !hasPerformedSet(done)) {
    refuseField('form', { code: 'noSetsFilled' });
  }
  if (!(await end(change, workout, done, change.now))) {
    refuseField('form', { code: 'emptyWorkout' });
  }
  await setRest(change, null);
  await awardXp(change, 'workout', id, XP.workout);
}

export async function discardWorkout(change: Change, id: string): Promise<void> {
  await deleteWorkout(change, id);
  await setRest(change, null);
}

/** Where devices or a restore bring live workouts together, the latest goes on and the others end. */
export async function endExtraLiveWorkouts(
  change: Change,
  { earn }: { earn: boolean },
): Promise<void> {
  const [, ...earlier] = await change.rows('workouts', {
    where: "status = 'live'",
    orderBy: 'started_at desc, id',
  });
  for (const workout of earlier) {
    const ticked = keepSets(await entriesOf(change, workout.id), ({ done }) => done);
    if (!hasPerformedSet(ticked)) {
      await deleteWorkout(change, workout.id);
      continue;
    }
    // Nobody pressed Finish, so it ends with its last tick.
    await end(change, workout, ticked, Infinity);
    if (earn) {
      await awardXp(change, 'workout', workout.id, XP.workout, workout.day);
    }
  }
}
