import { useStore } from '@/data/engine/live/live';
import type { Store } from '@/data/engine/store/store';
import { Server } from '@/data/online/api/server';
import { secrets } from '@/platform/security/secrets';
import { thisDevice } from '@/platform/security/this-device';

import { serverAddress } from './server-address';

const servers = new WeakMap<Store, Server>();

/** Importing this loads the API client, so code of the first screen must do it lazily. */
export function serverOf(store: Store): Server {
  const server = servers.get(store) ?? new Server(store, serverAddress(), secrets, thisDevice());
  servers.set(store, server);
  return server;
}

export function useServer(): Server {
  return serverOf(useStore());
}
