import type { Wire } from '../api/contract';
import { ApiFailure } from '../api/failure';
import { readJson, send } from '../api/transport';

const ADDRESS =
  /^(?:(https?):\/\/)?([a-z\d](?:[a-z\d.-]*[a-z\d])?|\[[\da-f:]+\])(:\d{1,5})?((?:\/[\w.~-]*)*)$/i;
const LOOPBACK = /^(localhost|127(\.\d{1,3}){3}|\[::1\])$/;

/** The address in its one spelling. Without a scheme it is HTTPS, or HTTP on loopback. */
export function readServerAddress(typed: string): string {
  const [, scheme, name, port = '', path = ''] = ADDRESS.exec(typed.trim()) ?? [];
  if (!name) {
    throw new ApiFailure('invalid_address');
  }
  const host = name.toLowerCase();
  const isLoopback = LOOPBACK.test(host);
  const protocol = scheme?.toLowerCase() ?? (isLoopback ? 'http' : 'https');
  if (protocol === 'http' && !isLoopback) {
    throw new ApiFailure('insecure_address');
  }
  return `${protocol}://${host}${port}${path.replace(/\/+$/, '')}`;
}

/** Resolves with the address if one of this app's servers answers there. It sends no token. */
export async function checkServer(typed: string): Promise<string> {
  const url = readServerAddress(typed);
  const health = await send(url, 'get /health', {})
    .then(readJson<Partial<Wire<'Health'>> | null>)
    .catch(() => null);
  // A server of the first release names no worker, and would refuse this app's sign-in.
  if (health?.status !== 'ok' || !health.worker) {
    throw new ApiFailure('not_a_server');
  }
  return url;
}
