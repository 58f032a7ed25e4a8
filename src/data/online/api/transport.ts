import { concatBytes } from '@noble/hashes/utils.js';
import ky from 'ky';

import type { Wire } from './contract';
import { ApiFailure } from './failure';

const SILENCE_MS = 15_000;
const UPLOAD_TIMEOUT_MS = 300_000;

export interface AnyInput {
  path?: Record<string, string | number>;
  query?: Record<string, string | number | null>;
  json?: unknown;
  bytes?: Uint8Array;
}

export interface Credentials {
  accessToken?: string;
  withCookie?: boolean;
}

export interface WholeReply {
  status: number;
  headers: Headers;
  body: Uint8Array;
}

function offline(): never {
  throw new ApiFailure('offline');
}

/** A slow download may take as long as it needs, but not fall silent. */
async function readStream(stream: ReadableStream<Uint8Array>): Promise<Uint8Array> {
  const reader = stream.getReader();
  const chunks: Uint8Array[] = [];
  for (;;) {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const silence = new Promise<null>((resolve) => {
      timer = setTimeout(() => resolve(null), SILENCE_MS);
    });
    const next = await Promise.race([reader.read(), silence]).finally(() => clearTimeout(timer));
    if (!next) {
      reader.cancel().catch(() => undefined);
      return offline();
    }
    if (next.done) {
      return concatBytes(...chunks);
    }
    chunks.push(next.value);
  }
}

async function readWhole(response: Response): Promise<WholeReply> {
  const { status, headers, body: stream } = response;
  const body =
    stream && status !== 204 ? await readStream(stream).catch(offline) : new Uint8Array();
  // On Android, a body that was cut short ends like a whole one.
  const promised = headers.has('Content-Encoding') ? 0 : Number(headers.get('Content-Length'));
  return body.length < promised ? offline() : { status, headers, body };
}

/** A proxy's error page or a hotel's sign-in page is no reply from our server. */
export function readJson<Body>({ status, body }: WholeReply): Body {
  if (status === 204) {
    return undefined as Body;
  }
  try {
    return JSON.parse(new TextDecoder().decode(body)) as Body;
  } catch {
    return offline();
  }
}

function failureIn(reply: WholeReply): ApiFailure {
  const isJson = reply.headers.get('Content-Type')?.includes('json');
  // `starting` comes from scripts/web/serve.mjs, while the server beside it is on its way up.
  const refusal = isJson ? readJson<Partial<Wire<'ApiError'> & { starting: boolean }>>(reply) : {};
  if (!refusal?.code || refusal.code === 'unavailable') {
    // A proxy that sheds load says in this header when to come back.
    const retryAfterSeconds = Number(reply.headers.get('Retry-After')) || undefined;
    return new ApiFailure('offline', { retryAfterSeconds, starting: refusal?.starting });
  }
  return new ApiFailure(refusal.code, refusal);
}

/** One attempt. Resolves only with a success that arrived whole, or throws an `ApiFailure`. */
export async function send(
  address: string,
  route: string,
  { path = {}, query = {}, json, bytes }: AnyInput,
  { accessToken, withCookie }: Credentials = {},
): Promise<WholeReply> {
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
    credentials: withCookie ? 'include' : 'same-origin',
    timeout: bytes ? UPLOAD_TIMEOUT_MS : SILENCE_MS,
    retry: 0,
    throwHttpErrors: false,
  }).catch(offline);
  const reply = await readWhole(response);
  if (!response.ok) {
    throw failureIn(reply);
  }
  return reply;
}
