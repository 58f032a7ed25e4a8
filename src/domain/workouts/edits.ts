import type { Exercise } from './exercise';
import { DEFAULT_REST_SECONDS } from './rest';
import { emptySet, isPerformed, type SetValues } from './sets';
import type { WeightUnit } from './units';
import { type WorkoutExercise, planSet, type WorkoutSet } from './workout';

const USUAL_SETS = 3;

/** As it was done last time, or with empty sets. */
export function newEntry(
  { id, measure }: Pick<Exercise, 'id' | 'measure'>,
  last: WorkoutExercise | null,
  unit: WeightUnit,
  newId: () => string,
): WorkoutExercise {
  const cardio = measure === 'distance';
  const sets = last?.sets ?? Array.from({ length: cardio ? 1 : USUAL_SETS }, () => emptySet(unit));
  return {
    id: newId(),
    exerciseId: id,
    note: null,
    restSeconds: last?.restSeconds ?? (cardio ? 0 : DEFAULT_REST_SECONDS),
    supersetWithNext: false,
    sets: sets.map((set) => planSet(set, newId())),
  };
}

export function addSet(entry: WorkoutExercise, unit: WeightUnit, id: string): WorkoutExercise {
  const added = planSet({ ...(entry.sets.at(-1) ?? emptySet(unit)), kind: 'normal' }, id);
  return { ...entry, sets: [...entry.sets, added] };
}

export function removeSet(entry: WorkoutExercise, id: string): WorkoutExercise {
  return { ...entry, sets: entry.sets.filter((set) => set.id !== id) };
}

export function changeSet(
  entry: WorkoutExercise,
  id: string,
  patch: Partial<WorkoutSet>,
): WorkoutExercise {
  return { ...entry, sets: entry.sets.map((set) => (set.id === id ? { ...set, ...patch } : set)) };
}

/** The sets right after this one that are still to do and hold the same value, or none. */
export function followersOf(entry: WorkoutExercise, id: string, field: keyof SetValues): string[] {
  const [leader, ...later] = entry.sets.slice(entry.sets.findIndex((set) => set.id === id));
  const follows = (set: WorkoutSet): boolean =>
    !set.done &&
    set.kind === leader?.kind &&
    (set[field] === null || (field === 'weight' && set.weight === leader.weight));
  const end = later.findIndex((set) => !follows(set));
  return later.slice(0, end < 0 ? undefined : end).map((set) => set.id);
}

export function moveEntry(
  entries: readonly WorkoutExercise[],
  id: string,
  step: -1 | 1,
): WorkoutExercise[] {
  const moved = [...entries];
  const from = moved.findIndex((entry) => entry.id === id);
  moved.splice(Math.max(0, from + step), 0, ...moved.splice(from, 1));
  return moved;
}

export function keepSets(
  entries: readonly WorkoutExercise[],
  keep: (set: WorkoutSet) => boolean,
): WorkoutExercise[] {
  return entries.map((entry) => ({ ...entry, sets: entry.sets.filter(keep) }));
}

/** A row with no number in it was not a set. */
export function withoutEmptySets(entries: readonly WorkoutExercise[]): WorkoutExercise[] {
  return keepSets(entries, (set) => isPerformed(set) || set.weight !== null);
}

export function hasPerformedSet(entries: readonly WorkoutExercise[]): boolean {
  return entries.some(({ sets }) => sets.some(isPerformed));
}

/** Adds sets that were done: in the place of the exercise's next unticked ones, or after them. */
export function withDoneSets(
  entries: readonly WorkoutExercise[],
  done: WorkoutExercise,
): WorkoutExercise[] {
  const isOpen = (set: WorkoutSet): boolean => !set.done && set.kind !== 'warmup';
  const same = entries.filter(({ exerciseId }) => exerciseId === done.exerciseId);
  const target = same.find(({ sets }) => sets.some(isOpen)) ?? same.at(-1);
  if (!target) {
    return [...entries, done];
  }
  const left = [...done.sets];
  const filled = target.sets.map((set) => {
    const said = isOpen(set) ? left.shift() : undefined;
    const load = said?.weight === null ? { weight: set.weight, weightUnit: set.weightUnit } : {};
    return said ? { ...said, ...load, id: set.id } : set;
  });
  return entries.map((entry) =>
    entry === target ? { ...entry, sets: [...filled, ...left] } : entry,
  );
}

/** Leaves out entries without joining their neighbours into a superset that they never were. */
export function keepEntries(
  entries: readonly WorkoutExercise[],
  keep: (entry: WorkoutExercise) => boolean,
): WorkoutExercise[] {
  const kept: WorkoutExercise[] = [];
  for (const entry of entries) {
    const previous = kept.at(-1);
    if (keep(entry)) {
      kept.push(entry);
    } else if (previous?.supersetWithNext && !entry.supersetWithNext) {
      kept[kept.length - 1] = { ...previous, supersetWithNext: false };
    }
  }
  return kept;
}

/** No rest comes between the exercises of a superset, or before a drop set. */
export function restAfter(entry: WorkoutExercise, setId: string): number {
  const next = entry.sets[entry.sets.findIndex(({ id }) => id === setId) + 1];
  return entry.supersetWithNext || next?.kind === 'drop' ? 0 : entry.restSeconds;
}

/** Undoes the removal of a set or an entry. */
export function restore<Item extends { id: string }>(
  items: Item[],
  item: Item | undefined,
  place: number,
): Item[] {
  return item && !items.some(({ id }) => id === item.id)
    ? [...items.slice(0, place), item, ...items.slice(place)]
    : items;
}
