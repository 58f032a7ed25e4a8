import * as v from 'valibot';

import type { Change } from '@/data/engine/store/change';
import type { Local, Reader } from '@/data/engine/store/reader';
import type { Rest } from '@/domain/workouts/rest';

/** Only the device in hand should ring, so the timer is not synced. */
const REST: Local<Rest | null> = {
  key: 'rest',
  rule: v.fallback(v.nullable(v.object({ endsAt: v.number(), seconds: v.number() })), null),
};

export function currentRest(db: Reader): Promise<Rest | null> {
  return db.getLocal(REST);
}

export function setRest(change: Change, rest: Rest | null): Promise<void> {
  return change.setLocal(REST, rest);
}
