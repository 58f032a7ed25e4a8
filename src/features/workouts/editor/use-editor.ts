import { randomUUID } from 'expo-crypto';
import { useCallback, useMemo, useRef, useState } from 'react';

import { type Background, backgroundsOf, type Cutoff } from '@/data/areas/workouts/progress';
import { useStore } from '@/data/engine/live/live';
import { newEntry } from '@/domain/workouts/edits';
import type { EntriesEdit } from '@/domain/workouts/merge';
import { type WorkoutExercise, MAX_EXERCISES } from '@/domain/workouts/workout';
import { useLatest } from '@/ui/use-latest';

/** Never changes, so that only the card that was edited draws again. */
export interface EditorActions {
  changeEntries(edit: (entries: WorkoutExercise[]) => WorkoutExercise[]): void;
  changeEntry(id: string, edit: (entry: WorkoutExercise) => WorkoutExercise): void;
  /** Notes whether a field holds text that is not a usable number. */
  markField(key: string, unreadable: boolean): void;
  /** Adds exercises as they were done last time, at the end or in the place of an entry. */
  addExercises(exerciseIds: string[], replacing?: string): Promise<void>;
}

export interface Editor {
  entries: WorkoutExercise[];
  backgrounds: Record<string, Background>;
  actions: EditorActions;
  hasUnreadable: boolean;
  /** What the user has changed, if anything, for a form to save. */
  edit: EntriesEdit | undefined;
  /** Shows entries that were saved elsewhere, without saving them again. */
  reload(content: EditorContent): void;
}

export interface EditorContent {
  entries: WorkoutExercise[];
  backgrounds: Record<string, Background>;
  before?: Cutoff;
}

/** The exercises being edited. A change is drawn at once, and then given to `onChange`. */
export function useEditor(
  initial: EditorContent,
  onChange?: (entries: WorkoutExercise[], before: WorkoutExercise[]) => void,
): Editor {
  const store = useStore();
  const [entries, setEntries] = useState(initial.entries);
  const [backgrounds, setBackgrounds] = useState(initial.backgrounds);
  const [unreadable, setUnreadable] = useState<string[]>([]);
  const latest = useRef(entries);
  const { before } = initial;

  const changeEntries = useLatest((edit: (current: WorkoutExercise[]) => WorkoutExercise[]) => {
    const previous = latest.current;
    latest.current = edit(previous);
    setEntries(latest.current);
    onChange?.(latest.current, previous);
  });

  const addExercises = useLatest(async (exerciseIds: string[], replacing?: string) => {
    const found = await store.read(backgroundsOf, exerciseIds, before);
    const added = exerciseIds
      .flatMap((id) => found[id] ?? [])
      .map(({ exercise, last }) => {
        const earlier = latest.current.filter(({ exerciseId }) => exerciseId === exercise.id);
        const like = last[earlier.length] ?? last.at(-1) ?? null;
        return newEntry(exercise, like, store.context.settings.weightUnit, randomUUID);
      });
    setBackgrounds((known) => ({ ...known, ...found }));
    changeEntries((current) =>
      replacing
        ? current.flatMap((entry) => (entry.id === replacing ? added : entry))
        : [...current, ...added].slice(0, MAX_EXERCISES),
    );
  });

  const actions = useMemo(
    (): EditorActions => ({
      changeEntries,
      addExercises,
      changeEntry: (id, edit) =>
        changeEntries((current) => current.map((entry) => (entry.id === id ? edit(entry) : entry))),
      markField: (key, bad) =>
        setUnreadable((keys) => {
          if (keys.includes(key) === bad) {
            return keys;
          }
          return bad ? [...keys, key] : keys.filter((other) => other !== key);
        }),
    }),
    [changeEntries, addExercises],
  );

  const reload = useCallback((content: EditorContent) => {
    latest.current = content.entries;
    setEntries(content.entries);
    setBackgrounds(content.backgrounds);
  }, []);

  const edit = entries === initial.entries ? undefined : { before: initial.entries, entries };
  return { entries, backgrounds, actions, reload, edit, hasUnreadable: unreadable.length > 0 };
}
