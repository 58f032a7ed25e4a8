import { useEffect } from 'react';
import { AppState } from 'react-native';

import type { Store } from '@/data/engine/store/store';
import { startCourier } from '@/data/online/courier';
import { refreshRates } from '@/data/online/rates/from-server';

import { serverOf, useServer } from '../shared/server';

export function readRates(store: Store): Promise<void> {
  return refreshRates(serverOf(store));
}

export function SignedInWork(): null {
  const server = useServer();
  useEffect(() => {
    if (server.unavailable) {
      return undefined;
    }
    const courier = startCourier(server);
    const resumed = AppState.addEventListener(
      'change',
      (state) => state === 'active' && courier.check(),
    );
    return () => {
      resumed.remove();
      courier.stop();
    };
  }, [server]);
  return null;
}
