import type { Reader } from '@/data/engine/store/reader';
import type { Day } from '@/domain/calendar/days';
import { newBest } from '@/domain/workouts/bests';
import { type Difference, differenceFrom } from '@/domain/workouts/comparison';
import type { Exercise } from '@/domain/workouts/exercise';
import { countWorkingSets, type SetValues } from '@/domain/workouts/sets';
import {
  occurrenceOf,
  totalVolume,
  type WorkoutExercise,
  workoutMinutes,
} from '@/domain/workouts/workout';

import { entriesOf } from './entries';
import { exerciseLookup } from './exercises';
import { type WorkoutInFull, workoutInFull } from './history';
import { filledIn } from './prefill';
import { followedLifts, type Lift } from './targets';

export interface WorkoutTotals {
  day: Day;
  minutes: number | null;
  /** In whole units. */
  volume: number;
  sets: number;
}

export interface EntryReport {
  entry: WorkoutExercise;
  exercise: Exercise;
  bestSetId: string | null;
  /** The working sets of the time before. None for a first time. */
  last: SetValues[];
  difference: Difference | null;
}

export interface WorkoutReport {
  workout: WorkoutInFull['workout'];
  totals: WorkoutTotals;
  /** Those of the workout before it from the same template, or of the same name. */
  lastTotals: WorkoutTotals | null;
  entries: EntryReport[];
  /** What its programme asks next, while no later workout has had a say in that. */
  nextLifts: Lift[];
}

async function totalsOf(
  db: Reader,
  workout: WorkoutReport['workout'],
  entries: WorkoutExercise[],
): Promise<WorkoutTotals> {
  return {
    day: workout.day,
    minutes: workoutMinutes(workout, entries),
    volume: Math.round(totalVolume(entries, await exerciseLookup(db), db.settings.weightUnit)),
    sets: countWorkingSets(entries.flatMap(({ sets }) => sets)),
  };
}

const PLACE = '(day, coalesce(started_at, created_at))';

/** A finished workout, held against last time. */
export async function workoutReport(db: Reader, id: string): Promise<WorkoutReport | null> {
  const stored = await workoutInFull(db, id);
  if (!stored) {
    return null;
  }
  const { workout, entries, backgrounds, before } = stored;
  const [[earlier], later] = await Promise.all([
    db.rows('workouts', {
      where: `status = 'finished' and ${PLACE} < (?, ?) and (template_id = ? or name = ?)`,
      args: [...before, workout.templateId, workout.name],
      orderBy: 'day desc, coalesce(started_at, created_at) desc',
      limit: 1,
    }),
    db.rows('workouts', {
      where: `status = 'finished' and day >= ? and ${PLACE} > (?, ?)`,
      args: [workout.day, ...before],
      limit: 1,
    }),
  ]);
  const reports = entries.flatMap((entry, place) => {
    const background = backgrounds[entry.exerciseId];
    if (!background) {
      return [];
    }
    const { exercise, records } = background;
    const lastSets = background.last[occurrenceOf(entries, place)]?.sets ?? [];
    const last = lastSets.filter(({ kind }) => kind !== 'warmup');
    const difference =
      last.length > 0 ? differenceFrom(last, entry.sets, exercise, db.settings.weightUnit) : null;
    const bestSetId = newBest(entry.sets, exercise.measure, records)?.id ?? null;
    return { entry, exercise, bestSetId, last, difference };
  });
  const lifts = later.length > 0 ? [] : await followedLifts(db, workout.templateId);
  return {
    workout,
    totals: await totalsOf(db, workout, entries),
    lastTotals: earlier ? await totalsOf(db, earlier, await entriesOf(db, earlier.id)) : null,
    entries: reports,
    nextLifts: (await filledIn(db, lifts)).filter(({ target, climb }) => target ?? climb),
  };
}
