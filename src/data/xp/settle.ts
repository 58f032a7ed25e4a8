import type { Day } from '@/domain/calendar/days';
import { TRANSACTION_XP_PER_DAY, XP } from '@/domain/xp/awards';

import type { Change } from '../store/change';
import { settleMissions } from './missions';

/** Every entered transaction has an event; those past the day's cap are worth nothing. */
async function capTransactionXp(change: Change, day: Day): Promise<void> {
  const events = await change.rows('xp_events', {
    where: "day = ? and reason = 'transaction'",
    args: [day],
    orderBy: 'earned_at, id',
  });
  for (const [index, event] of events.entries()) {
    const withinCap = (index + 1) * XP.transaction <= TRANSACTION_XP_PER_DAY;
    change.patch('xp_events', event, { amount: withinCap ? XP.transaction : 0 });
  }
}

export async function settleXpOn(change: Change, days: Iterable<Day>): Promise<void> {
  for (const day of new Set(days)) {
    await capTransactionXp(change, day);
    await settleMissions(change, day);
  }
}

export function settleXp(change: Change): Promise<void> {
  const days = change.written('xp_events').map(({ after }) => after.day);
  return settleXpOn(change, days);
}
