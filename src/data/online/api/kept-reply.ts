import * as v from 'valibot';

import type { Local } from '@/data/engine/store/reader';

/** The server's last reply of a kind, kept for when it is out of reach. */
export function keptReply<Body extends object>(name: string): Local<Body | null> {
  const isBody = v.custom<Body>((value) => typeof value === 'object');
  return { key: `server.${name}`, rule: v.fallback(v.nullable(isBody), null) };
}
