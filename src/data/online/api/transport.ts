import ky from 'ky';

import type { Wire } from './contract';
import { ApiFailure } from './failure';

const TIMEOUT_MS = 15_000;
const UPLOAD_TIMEOUT_MS = 300_000;

export interface AnyInput {
  path?: Record<string, string | number>;
  query?: Record<string, string | number | null>;
  json?: unknown;
  bytes?: Uint8Array;
}

function offline(): never {
  throw new ApiFailure('offline');
}

/** A proxy's error page or a hotel's sign-in page is no reply from our server. */
export async function readJson<Body>(response: Response): Promise<Body> {
  return (response.status === 204 ? undefined : await response.json().catch(offline)) as Body;
}

/** One attempt. Resolves only with a success, and otherwise throws an `ApiFailure`. */
export async function send(
  address: string,
  route: string,
  { path = {}, query = {}, json, bytes }: AnyInput,
  accessToken?: string,
): Promise<Response> {
  const [method, template = ''] = route.split(' ');
  const filled = template.replace(/\{(\w+)\}/g, (_, name: string) =>
    encodeURIComponent(String(path[name])),
  );
  const given = Object.entries(query).filter(([, value]) => value !== null && value !== undefined);
  const search = new URLSearchParams(given.map(([name, value]) => [name, String(value)]));
  const response = await ky(address + filled + (given.length > 0 ? `?${search.toString()}` : ''), {
    method,
    json,
    body: bytes as Uint8Array<ArrayBuffer> | undefined,
    headers: {
      Authorization: accessToken && `Bearer ${accessToken}`,
      ...(bytes && { 'Content-Type': 'application/octet-stream' }),
    },
    timeout: bytes ? UPLOAD_TIMEOUT_MS : TIMEOUT_MS,
    retry: 0,
    throwHttpErrors: false,
  }).catch(offline);
  if (response.ok) {
    return response;
  }
  const refusal = await readJson<Partial<Wire<'ApiError'>> | null>(response).catch(() => null);
  if (!refusal?.code || refusal.code === 'unavailable') {
    // A proxy that sheds load says in this header when to come back.
    const retryAfterSeconds = Number(response.headers.get('Retry-After')) || undefined;
    throw new ApiFailure('offline', { retryAfterSeconds });
  }
  throw new ApiFailure(refusal.code, refusal);
}
