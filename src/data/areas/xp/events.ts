import type { Row } from '@/data/engine/schema/rows';
import type { Change } from '@/data/engine/store/change';
import type { Day } from '@/domain/calendar/days';
import { xpEventId, type XpReason } from '@/domain/xp/awards';

/** Earns XP once for `source`: a record's id, or a habit's id and period. */
export async function awardXp(
  change: Change,
  reason: XpReason,
  source: string,
  amount: number,
  day: Day = change.today,
  earnedAt: number = change.now,
): Promise<void> {
  const id = xpEventId(reason, source);
  const event = await change.findEvenDeleted('xp_events', id);
  if (!event) {
    change.insert('xp_events', { amount, reason, day, earnedAt }, id);
  } else if (event.deletedAt !== null && !event.creditedTo) {
    const earnedAgain = event.keepsDay ? {} : { amount, reason, day, earnedAt };
    change.patch('xp_events', event, { ...earnedAgain, deletedAt: null });
  }
}

/** For unticking: takes the XP back whenever it was earned. */
export async function revokeXp(change: Change, reason: XpReason, source: string): Promise<void> {
  const event = await change.find('xp_events', xpEventId(reason, source));
  if (event && !event.creditedTo) {
    const keepsDay = event.keepsDay || event.day !== change.today;
    change.patch('xp_events', event, { keepsDay, deletedAt: change.now });
  }
}

/** For deleting records: takes their XP back only on the day it was earned. */
export async function revokeTodaysXp(
  change: Change,
  reason: XpReason,
  sources: string[],
): Promise<void> {
  const ids = new Set(sources.map((source) => xpEventId(reason, source)));
  const events = await change.rows('xp_events', {
    where: 'day = ? and reason = ? and credited_to is null',
    args: [change.today, reason],
  });
  for (const event of events.filter(({ id }) => ids.has(id))) {
    change.discard('xp_events', event);
  }
}

function worth(event: Row<'xp_events'> | null): number {
  return event?.deletedAt === null ? event.amount : 0;
}

/** By how much this action has changed the total. */
export function xpGained(change: Change): number {
  return change
    .written('xp_events')
    .reduce((sum, { before, after }) => sum + worth(after) - worth(before), 0);
}
