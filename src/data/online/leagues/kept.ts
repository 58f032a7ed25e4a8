import type { Change } from '@/data/engine/store/change';
import type { Reader } from '@/data/engine/store/reader';

import type { Wire } from '../api/contract';
import { keptReply } from '../api/kept-reply';

export interface KeptStanding extends Wire<'Standing'> {
  /** The device's clock when it arrived, so that the countdown can follow the server's. */
  receivedAt: number;
}

export const STANDING = keptReply<KeptStanding>('standing');

/** A result that has been shown, until the server has been told so. */
export const SEEN_RESULT = keptReply<Wire<'SeenResult'>>('seen-result');

export async function keptStanding(db: Reader): Promise<KeptStanding | null> {
  const [standing, seen] = await Promise.all([db.getLocal(STANDING), db.getLocal(SEEN_RESULT)]);
  return standing && standing.result?.weekStart === seen?.weekStart
    ? { ...standing, result: null }
    : standing;
}

export function markResultSeen(change: Change, weekStart: string): Promise<void> {
  return change.setLocal(SEEN_RESULT, { weekStart });
}
