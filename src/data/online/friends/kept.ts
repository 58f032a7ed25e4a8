import type { Change } from '@/data/engine/store/change';
import type { Reader } from '@/data/engine/store/reader';

import type { Wire } from '../api/contract';
import { keptReply } from '../api/kept-reply';

export const CIRCLE = keptReply<Wire<'Circle'>>('circle');

/** The newest nudge that has been dismissed on this device. */
export const SEEN_NUDGES = keptReply<Wire<'SeenNudges'>>('seen-nudges');

export async function keptCircle(db: Reader): Promise<Wire<'Circle'> | null> {
  const [circle, seen] = await Promise.all([db.getLocal(CIRCLE), db.getLocal(SEEN_NUDGES)]);
  if (!circle || !seen) {
    return circle;
  }
  const nudges = circle.nudges.filter(({ sentAt }) => Date.parse(sentAt) > Date.parse(seen.upTo));
  return { ...circle, nudges };
}

export async function hasFriendNews(db: Reader): Promise<boolean> {
  const circle = await keptCircle(db);
  return circle !== null && circle.nudges.length + circle.incoming.length > 0;
}

export async function markNudgesSeen(change: Change, shown: Wire<'Nudge'>[]): Promise<void> {
  const [newest] = [...shown].sort(
    (one, other) => Date.parse(other.sentAt) - Date.parse(one.sentAt),
  );
  if (newest) {
    await change.setLocal(SEEN_NUDGES, { upTo: newest.sentAt });
  }
}
