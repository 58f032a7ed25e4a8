import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState } from 'react';

import { liveWorkoutInFull, type WorkoutInFull } from '@/data/areas/workouts/history';
import { useStore } from '@/data/engine/live/live';
import { isStale, type Reads } from '@/data/engine/store/staleness';

/** Marks a write as the screen's own, which it has drawn already. */
export type OwnWrite = <Value>(write: Promise<Value>) => Promise<Value>;

/**
 * The screen leads and the database follows, so the workout is read only when it comes into view
 * and when something else, such as sync, has written to it.
 */
export function useLiveWorkout(): [stored: WorkoutInFull | null | undefined, own: OwnWrite] {
  const store = useStore();
  const [stored, setStored] = useState<WorkoutInFull | null>();
  const writes = useRef({ begun: 0, ended: 0 });

  useFocusEffect(
    useCallback(() => {
      let reads: Reads = { sources: new Set() };
      async function read(): Promise<void> {
        const { begun } = writes.current;
        const workout = await store.readCached((db) => {
          reads = db;
          return liveWorkoutInFull(db);
        });
        // What was typed during the read is not in it.
        return begun === writes.current.begun ? setStored(workout) : read();
      }
      void read();
      return store.subscribe((event) => {
        const { begun, ended } = writes.current;
        if (begun === ended && isStale(reads, event)) {
          void read();
        }
      });
    }, [store]),
  );

  const own = useCallback<OwnWrite>((write) => {
    writes.current.begun += 1;
    return write.finally(() => (writes.current.ended += 1));
  }, []);

  return [stored, own];
}
