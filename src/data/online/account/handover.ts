import type { Change } from '@/data/engine/store/change';
import type { Reader } from '@/data/engine/store/reader';
import { addDays, type Day } from '@/domain/calendar/days';

import type { Account } from '../api/owner';

/**
 * XP from before the owner left stays theirs, and what the newcomer once left here is theirs again.
 * What was earned in between is solo XP, and moves on.
 */
export async function handOverXp(change: Change, from: Account, toUserId: string): Promise<void> {
  const events = await change.rows('xp_events', {
    where: '(credited_to is null and created_at <= ?) or credited_to = ?',
    args: [from.status === 'signedIn' ? change.now : from.since, toUserId],
    withDeleted: true,
  });
  for (const event of events) {
    change.patch('xp_events', event, { creditedTo: event.creditedTo ? null : from.userId });
  }
}

/** The first day whose ticks are this account's own, if the habits came from another account. */
export async function firstOwnHabitDay(db: Reader, userId: string): Promise<Day | null> {
  const [first] = await db.rows('xp_events', {
    where: "reason = 'habit'",
    orderBy: 'day',
    limit: 1,
  });
  if (!first?.creditedTo || first.creditedTo === userId) {
    return null;
  }
  const [last = first] = await db.rows('xp_events', {
    where: "reason = 'habit' and credited_to <> ?",
    args: [userId],
    orderBy: 'day desc',
    limit: 1,
  });
  return addDays(last.day, 1);
}
