import { useState } from 'react';

import { changeSet } from '@/domain/workouts/edits';
import type { WorkoutExercise } from '@/domain/workouts/workout';

interface UnsavedTicks {
  mark: (setId: string, done: boolean) => void;
  /** Takes the entries that a write has just committed. */
  saved: (entries: WorkoutExercise[]) => void;
  /** The entries to draw. */
  without: (entries: WorkoutExercise[]) => WorkoutExercise[];
}

/** A tick tells the user that a set is safe, so it shows only once its write has committed. */
export function useUnsavedTicks(): UnsavedTicks {
  const [waiting, setWaiting] = useState<string[]>([]);
  return {
    mark: (setId, done) =>
      setWaiting((ids) => (done ? [...ids, setId] : ids.filter((id) => id !== setId))),
    saved(entries) {
      const done = entries.flatMap(({ sets }) => sets.filter((set) => set.done));
      setWaiting((ids) => ids.filter((id) => !done.some((set) => set.id === id)));
    },
    without: (entries) =>
      entries.map((entry) =>
        entry.sets
          .filter(({ id }) => waiting.includes(id))
          .reduce((shown, { id }) => changeSet(shown, id, { done: false }), entry),
      ),
  };
}
