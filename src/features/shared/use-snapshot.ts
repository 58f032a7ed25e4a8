import { useEffect, useState } from 'react';

import { useStore } from '@/data/store/live';
import type { Query } from '@/data/store/reader';

/**
 * A query's result as of mounting, for a form's initial values. `useLive` will not do there: its
 * first result may be the one cached before the record was last edited.
 */
export function useSnapshot<Args extends unknown[], Value>(
  query: Query<Args, Value>,
  ...args: Args
): Value | undefined {
  const store = useStore();
  const [read] = useState(() => () => store.read(query, ...args));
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
