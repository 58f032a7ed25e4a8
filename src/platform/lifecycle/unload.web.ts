import type * as native from './unload';

export const askBeforeUnload: typeof native.askBeforeUnload = () => {
  const listening = new AbortController();
  addEventListener('beforeunload', (event) => event.preventDefault(), { signal: listening.signal });
  return () => listening.abort();
};

// The router answers the browser's Back by resetting its state, which no screen can prevent.
export const catchBrowserBack: typeof native.catchBrowserBack = (onBack) => {
  const listening = new AbortController();
  // Older browsers have no Navigation API, and leave without asking.
  const history: Navigation | undefined = window.navigation;
  history?.addEventListener(
    'navigate',
    (event) => {
      const goesBack = event.destination.index < (history.currentEntry?.index ?? 0);
      if (
        event.navigationType === 'traverse' &&
        event.userInitiated &&
        event.cancelable &&
        goesBack
      ) {
        event.preventDefault();
        onBack();
      }
    },
    { signal: listening.signal },
  );
  return () => listening.abort();
};
