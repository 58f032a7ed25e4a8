import { habitFinder, missingNotes, recordedDays } from '@/data/areas/habits/bulk';
import { alreadyImported, type ImportedWorkout } from '@/data/areas/workouts/bulk';
import type { Reader } from '@/data/engine/store/reader';
import { isSameUnit } from '@/domain/habits/schedule';
import type { ReadHabit, ReadTask, ReadWorkout, Skipped } from '@/domain/importing/reading';
import { MAX_NAME_LENGTH } from '@/domain/validation';
import { localInstantOf } from '@/platform/clock';

import { readOnlyArrivals } from './read-only';

/** What is new in a file, and how many of its records are here already. */
export interface Novelty<Item> {
  fresh: Item[];
  duplicates: number;
  skipped?: Skipped[];
}

export function startedLocally(workout: ReadWorkout): ImportedWorkout {
  const time = new Date(workout.secondOfDay * 1000).toISOString().slice(11, 16);
  const startedAt = localInstantOf(workout.day, time) + (workout.secondOfDay % 60) * 1000;
  return { ...workout, startedAt: Math.max(0, startedAt) };
}

export async function newWorkouts(
  db: Reader,
  workouts: ReadWorkout[],
): Promise<Novelty<ReadWorkout>> {
  const known = await alreadyImported(db, workouts.map(startedLocally));
  const fresh = workouts.filter((_, at) => !known[at]);
  return { fresh, duplicates: workouts.length - fresh.length };
}

export async function newTasks(db: Reader, tasks: ReadTask[]): Promise<Novelty<ReadTask>> {
  const all = tasks.flatMap((task) => [task, ...task.subtasks]);
  const stored = await db.findAllEvenDeleted(
    'tasks',
    all.map(({ id }) => id),
  );
  const fresh = all.filter(({ id }) => stored.get(id)?.deletedAt !== null);
  return { fresh, duplicates: all.length - fresh.length };
}

/** A name under which the habit joins none that counts something else. */
async function freeName(db: Reader, { name, unit, isLimit }: ReadHabit): Promise<string> {
  const [find, former] = await Promise.all([habitFinder(db), db.rows('habit_former_units')]);
  for (let count = 0; ; count++) {
    const suffix = count === 1 && unit ? ` (${unit})` : ` (${count + 1})`;
    const tried = count === 0 ? name : name.slice(0, MAX_NAME_LENGTH - suffix.length) + suffix;
    const known = find(tried);
    const terms = known ? [known, ...former.filter(({ habitId }) => habitId === known.id)] : [];
    if (!known || (known.isLimit === isLimit && terms.some((one) => isSameUnit(one.unit, unit)))) {
      return tried;
    }
  }
}

/** Each habit that is new or has new days, with only those days. */
export async function newHabits(db: Reader, habits: ReadHabit[]): Promise<Novelty<ReadHabit>> {
  const find = await habitFinder(db);
  const fresh: ReadHabit[] = [];
  const changes: Skipped[] = [];
  for (const habit of habits) {
    const name = await freeName(db, habit);
    const known = find(name);
    const taken = await recordedDays(db, known);
    const ticks = habit.ticks.filter(({ day }) => !taken.has(day) && day <= db.today);
    const notes = await missingNotes(db, known, habit.notes);
    if (!known || ticks.length + notes.length > 0 || habit.skips.some((day) => !taken.has(day))) {
      fresh.push({ ...habit, name, ticks, notes });
      if (known ? !known.importId : name !== habit.name) {
        changes.push({ line: null, reason: known ? 'sameHabit' : 'otherHabit', text: name });
      }
    }
  }
  const arriving = fresh.filter(({ name, archived }) => !archived && !find(name));
  const skipped = changes.concat(await readOnlyArrivals(db, 'habits', arriving));
  return { fresh, duplicates: habits.length - fresh.length, skipped };
}
