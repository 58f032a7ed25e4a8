import { useEffect } from 'react';

import { useAppContext, useStore } from '@/data/engine/live/live';

/** Long enough for the first screen, and for the entry that the app was opened to make. */
const DELAY_MS = 8000;

export function DailyService(): null {
  const store = useStore();
  const { today, settings } = useAppContext();
  useEffect(() => {
    const run = (): void =>
      void import('./daily-care')
        .then(({ takeDailyCare }) => takeDailyCare(store))
        .catch(console.warn);
    const timer = settings.onboarded ? setTimeout(run, DELAY_MS) : undefined;
    return () => clearTimeout(timer);
  }, [store, today, settings.onboarded]);
  return null;
}
