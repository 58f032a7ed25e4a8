import * as v from 'valibot';

import type { Change } from '@/data/engine/store/change';
import type { Local } from '@/data/engine/store/reader';

const KINDS = [
  'plan',
  'last-pro-plan',
  'standing',
  'seen-result',
  'circle',
  'seen-nudges',
] as const;

/** The server's last reply of a kind, kept for when it is out of reach. */
export function keptReply<Body extends object>(kind: (typeof KINDS)[number]): Local<Body | null> {
  const isBody = v.custom<Body>((value) => typeof value === 'object');
  return { key: `server.${kind}`, rule: v.fallback(v.nullable(isBody), null) };
}

export async function forgetKeptReplies(change: Change): Promise<void> {
  for (const kind of KINDS) {
    await change.setLocal(keptReply(kind), null);
  }
}
