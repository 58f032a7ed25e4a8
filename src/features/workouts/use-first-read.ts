import { useEffect, useState } from 'react';

import { useStore } from '@/data/store/live';
import type { Query } from '@/data/store/reader';

/** A record as it is when a form opens. A live query could first show an older, cached copy. */
export function useFirstRead<Value>(query: Query<[string], Value>, id: string): Value | undefined {
  const store = useStore();
  const [value, setValue] = useState<Value>();
  useEffect(() => void store.read(query, id).then(setValue), [store, query, id]);
  return value;
}
