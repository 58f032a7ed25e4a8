import { useEffect, useState } from 'react';

import { useStore } from '@/data/engine/live/live';
import type { Query } from '@/data/engine/store/reader';

/**
 * A query's result as of mounting, for a form's initial values. Unlike `useLive` it does not
 * follow writes, so saving or deleting does not redraw a form that is closing.
 */
export function useSnapshot<Args extends unknown[], Value>(
  query: Query<Args, Value>,
  ...args: Args
): Value | undefined {
  const store = useStore();
  const [read] = useState(() => () => store.readCached(query, ...args));
  const [value, setValue] = useState<Value>();
  useEffect(() => {
    // Throwing while React updates state hands the failure to the error screen.
    read().then(setValue, (error: unknown) =>
      setValue(() => {
        throw error;
      }),
    );
  }, [read]);
  return value;
}
