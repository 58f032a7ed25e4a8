import type { Change } from '@/data/engine/store/change';
import type { Reader } from '@/data/engine/store/reader';
import { withDoneSets } from '@/domain/workouts/edits';
import { withoutEquipment } from '@/domain/workouts/library';
import { matchExercise } from '@/domain/workouts/match';
import { DEFAULT_REST_SECONDS } from '@/domain/workouts/rest';
import { emptySet, type SetValues } from '@/domain/workouts/sets';
import { FORGOTTEN_AFTER_MS, type WorkoutExercise } from '@/domain/workouts/workout';

import { recordWorkout, type WorkoutDetails } from './actions';
import { entriesOf } from './entries';
import { exerciseLookup, resolveExercise } from './exercises';
import { saveLiveEntries } from './live';
import { liveWorkout } from './sessions';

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

export async function resolveNames(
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

export function toEntries(
  change: Change,
  exercises: NamedExercise[],
  ids: Map<string, string>,
  stem = change.newId(),
): WorkoutExercise[] {
  const blank = emptySet(change.settings.weightUnit);
  return exercises.map(({ name, sets, note, superset }, index) => ({
    id: `${stem}.${index}`,
    exerciseId: ids.get(name) ?? '',
    note: note ?? null,
    restSeconds: DEFAULT_REST_SECONDS,
    supersetWithNext: Boolean(superset) && superset === exercises[index + 1]?.superset,
    sets: sets.map((set, place) => ({
      kind: set.kind ?? blank.kind,
      weight: set.weight ?? null,
      weightUnit: set.weightUnit ?? blank.weightUnit,
      reps: set.reps ?? null,
      // Other apps write 0 for what they did not measure.
      seconds: set.seconds || null,
      distance: set.distance || null,
      distanceUnit: set.distanceUnit ?? blank.distanceUnit,
      rpe: set.rpe || null,
      id: `${stem}.${index}.${place}`,
      done: true,
    })),
  }));
}

/** The live workout that these sets belong to. A day or a length of their own makes them another. */
async function workoutToJoin(db: Reader, workout: NamedWorkout): Promise<string | null> {
  const { day = db.today, durationMin, exercises = [] } = workout;
  const live = exercises.length > 0 && !durationMin ? await liveWorkout(db) : null;
  const isRecent = live && day === db.today && db.now - live.createdAt < FORGOTTEN_AFTER_MS;
  return live && (live.day === day || isRecent) ? live.id : null;
}

/** "Did 20 squats", one set with no weight, is not the barbell's lift, unless a workout has that. */
function asSaid(exerciseId: string, { sets }: NamedExercise, planned: WorkoutExercise[]): string {
  const isUnloaded = sets.length === 1 && !sets[0]?.weight;
  const isPlanned = planned.some((entry) => entry.exerciseId === exerciseId);
  return isUnloaded && !isPlanned ? withoutEquipment(exerciseId) : exerciseId;
}

/** What `logWorkout` would do: each exercise's name as it is known here, and whether it joins. */
export async function previewWorkout(
  db: Reader,
  workout: NamedWorkout,
): Promise<{ names: string[]; joinsLive: boolean }> {
  const [own, exerciseOf, liveId] = await Promise.all([
    db.rows('exercises'),
    exerciseLookup(db),
    workoutToJoin(db, workout),
  ]);
  const planned = liveId ? await entriesOf(db, liveId) : [];
  const names = (workout.exercises ?? []).map((exercise) => {
    const id = matchExercise(exercise.name, own);
    return id ? exerciseOf(asSaid(id, exercise, planned)).name : exercise.name;
  });
  return { names, joinsLive: liveId !== null };
}

/**
 * Records a spoken or typed workout, with its XP and within the plan's limit, or adds its sets to
 * the one under way. Returns the workout's id.
 */
export async function logWorkout(
  change: Change,
  workout: NamedWorkout & { source?: 'manual' | 'voice' },
): Promise<string> {
  const { exercises = [] } = workout;
  const liveId = await workoutToJoin(change, workout);
  const planned = liveId ? await entriesOf(change, liveId) : [];
  const entries = toEntries(change, exercises, await resolveNames(change, exercises, null)).map(
    (entry, index) => ({
      ...entry,
      exerciseId: asSaid(entry.exerciseId, exercises[index] as NamedExercise, planned),
    }),
  );
  if (!liveId) {
    return recordWorkout(change, { ...workout, entries });
  }
  await saveLiveEntries(change, liveId, entries.reduce(withDoneSets, planned), planned);
  return liveId;
}
