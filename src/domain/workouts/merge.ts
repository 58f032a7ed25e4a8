import { changedFields } from '../changed-fields';
import { byId } from '../collections';
import type { WorkoutExercise } from './workout';

function mergeList<Item extends { id: string }>(
  before: readonly Item[],
  edited: readonly Item[],
  stored: readonly Item[],
  mergeItem: (before: Item, edited: Item, stored: Item) => Item,
): Item[] {
  const [was, mine, theirs] = [byId(before), byId(edited), byId(stored)];
  const kept = edited.flatMap((item) => {
    const old = was.get(item.id);
    const current = theirs.get(item.id);
    // What was removed elsewhere stays removed, unless it is the very thing being edited.
    return old && current ? mergeItem(old, item, current) : old === item ? [] : item;
  });
  return [...kept, ...stored.filter(({ id }) => !was.has(id) && !mine.has(id))];
}

/** A form's exercises: as it opened with them, and as the user left them. */
export interface EntriesEdit {
  before: WorkoutExercise[];
  entries: WorkoutExercise[];
}

/** Applies one edit, from `before` to `edited`, to entries that another device may have changed. */
export function mergeEntries(
  before: readonly WorkoutExercise[],
  edited: readonly WorkoutExercise[],
  stored: readonly WorkoutExercise[],
): WorkoutExercise[] {
  return mergeList(before, edited, stored, (old, entry, current) => ({
    ...current,
    ...changedFields(old, entry),
    sets: mergeList(old.sets, entry.sets, current.sets, (oldSet, set, currentSet) => ({
      ...currentSet,
      ...changedFields(oldSet, set),
    })),
  }));
}
