import type * as native from './unload';

export const askBeforeUnload: typeof native.askBeforeUnload = () => {
  const listening = new AbortController();
  addEventListener('beforeunload', (event) => event.preventDefault(), { signal: listening.signal });
  return () => listening.abort();
};
