import {
  keepPreviousData,
  notifyManager,
  QueryClient,
  QueryClientProvider,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import {
  createContext,
  type ReactNode,
  useCallback,
  useContext,
  useEffect,
  useEffectEvent,
  useState,
  useSyncExternalStore,
} from 'react';

import { idOf } from '../store/kept-results';
import type { Context, Query } from '../store/reader';
import { isStale } from '../store/staleness';
import type { Store } from '../store/store';
import { countedAsRunning, deliverInBatch } from './result-batches';

notifyManager.setScheduler(deliverInBatch);

const UNUSED_RESULT_MS = 60_000;
const READ_AHEAD_AFTER_MS = 300;

interface Result<Value> {
  value: Value;
  sources: ReadonlySet<string>;
}

const StoreContext = createContext<Store | null>(null);

/** True under a tab that is out of sight. Its queries catch up when it shows again. */
export const LivePaused = createContext(false);

/** Give it a new `key` when the store is replaced. */
export function StoreProvider({
  store,
  children,
}: {
  store: Store;
  children: ReactNode;
}): ReactNode {
  const [client] = useState(() => new QueryClient());
  useEffect(
    () =>
      store.subscribe((event) => {
        void client.invalidateQueries({
          queryKey: ['live'],
          predicate: ({ state }) => !state.data || isStale(state.data as Result<unknown>, event),
        });
      }),
    [store, client],
  );
  return (
    <StoreContext value={store}>
      <QueryClientProvider client={client}>{children}</QueryClientProvider>
    </StoreContext>
  );
}

export function useStore(): Store {
  const store = useContext(StoreContext);
  if (!store) {
    throw new Error('useStore needs a StoreProvider above it');
  }
  return store;
}

/** Today, the settings and the plan. */
export function useAppContext(): Context {
  const store = useStore();
  const subscribe = useCallback((onChange: () => void) => store.subscribe(onChange), [store]);
  return useSyncExternalStore(subscribe, () => store.context);
}

function liveOptions<Args extends unknown[], Value>(
  store: Store,
  query: Query<Args, Value>,
  args: Args,
) {
  return {
    queryKey: ['live', idOf(query), ...args],
    queryFn: () =>
      countedAsRunning(
        store.readCached(async (db): Promise<Result<Value>> => {
          const value = await query(db, ...args);
          return { value, sources: db.sources };
        }),
      ),
    networkMode: 'always',
    staleTime: Infinity,
    gcTime: UNUSED_RESULT_MS,
    retry: false,
  } as const;
}

/**
 * A query's result, run again whenever a table that it read is written. Undefined until the first
 * result, which is never older than the last write. When the arguments change, the last result stays
 * until the new one arrives. `query` must be a module-level function, and its arguments plain JSON.
 */
export function useLive<Args extends unknown[], Value>(
  query: Query<Args, Value>,
  ...args: Args
): Value | undefined {
  const client = useQueryClient();
  const options = liveOptions(useStore(), query, args);
  const [outdated, setOutdated] = useState(
    () => client.getQueryState(options.queryKey)?.isInvalidated === true,
  );
  const result = useQuery({
    ...options,
    subscribed: !useContext(LivePaused),
    placeholderData: keepPreviousData,
    refetchOnWindowFocus: false,
    throwOnError: true,
  });
  if (outdated && !result.isStale) {
    setOutdated(false);
  }
  return outdated ? undefined : result.data?.value;
}

/**
 * Keeps the result ready for a screen that may open next, so that its first frame has the figures.
 * It reads soon after mounting and after a write, unless the last result still holds.
 */
export function useReadAhead<Args extends unknown[]>(
  query: Query<Args, unknown>,
  ...args: Args
): void {
  const store = useStore();
  const client = useQueryClient();
  const paused = useContext(LivePaused);
  const read = useEffectEvent(
    () => void client.prefetchQuery({ ...liveOptions(store, query, args), gcTime: Infinity }),
  );
  useEffect(() => {
    if (paused) {
      return undefined;
    }
    let timer: ReturnType<typeof setTimeout> | undefined;
    function readSoon(): void {
      clearTimeout(timer);
      timer = setTimeout(() => read(), READ_AHEAD_AFTER_MS);
    }
    readSoon();
    const unsubscribe = store.subscribe(readSoon);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [store, paused]);
}
