import { type ReactNode, useEffect } from 'react';
import { AppState } from 'react-native';

import { useStore } from '@/data/engine/live/live';

import { serverAddress } from '../shared/server-address';
import { whenSignedIn } from '../shared/when-signed-in';

const RATES_AFTER_OPENING_MS = 15_000;
const LOOK_AT_RATES_EVERY_MS = 3_600_000;

const loadBackground = () => import('./background');

const SignedInWork = whenSignedIn(async () => (await loadBackground()).SignedInWork);

/** Loads the API client only for someone signed in, or well after the first screen for the rates. */
export function OnlineServices(): ReactNode {
  const store = useStore();
  useEffect(() => {
    if ('unavailable' in serverAddress()) {
      return undefined;
    }
    let timer: ReturnType<typeof setTimeout>;
    function lookIn(milliseconds: number): void {
      clearTimeout(timer);
      timer = setTimeout(() => {
        lookIn(LOOK_AT_RATES_EVERY_MS);
        // Offline, the rates that are held serve, and they show their date.
        loadBackground()
          .then(({ readRates }) => readRates(store))
          .catch(() => undefined);
      }, milliseconds);
    }
    lookIn(RATES_AFTER_OPENING_MS);
    const resumed = AppState.addEventListener(
      'change',
      (state) => state === 'active' && lookIn(RATES_AFTER_OPENING_MS),
    );
    return () => {
      clearTimeout(timer);
      resumed.remove();
    };
  }, [store]);
  return <SignedInWork />;
}
