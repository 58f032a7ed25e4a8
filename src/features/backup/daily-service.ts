import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useAppContext, useStore } from '@/data/engine/live/live';
import { onIdle } from '@/data/engine/live/result-batches';

const IDLE_MS = 8000;

/** Copying years of records holds the database for seconds, so it waits until the user rests or leaves. */
export function DailyService(): null {
  const store = useStore();
  const { today, settings } = useAppContext();
  useEffect(() => {
    if (!settings.onboarded) {
      return undefined;
    }
    const run = (): void =>
      void import('./daily-care')
        .then(({ takeDailyCare }) => takeDailyCare(store))
        .catch(console.warn);
    const stopWaiting = onIdle(IDLE_MS, run);
    const leaving = AppState.addEventListener('change', (state) => state === 'background' && run());
    return () => {
      stopWaiting();
      leaving.remove();
    };
  }, [store, today, settings.onboarded]);
  return null;
}
