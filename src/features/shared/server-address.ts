import { DATABASE_NAME } from '@/data/device-store';
import type { Address } from '@/data/online/api/server';
import { ownServer } from '@/platform/security/own-server';

import { useSession } from './session';

/** Any file but the user's own holds sample data, which never reaches the server. */
export function serverAddress(): Address {
  if (useSession.getState().name !== DATABASE_NAME) {
    return { unavailable: 'sample_data' };
  }
  const own = ownServer.read();
  const url = own ?? process.env.EXPO_PUBLIC_SERVER_URL;
  return url ? { url, isOwn: own !== null } : { unavailable: 'no_server' };
}
