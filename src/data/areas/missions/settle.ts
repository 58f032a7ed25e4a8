import { IN_LIST } from '@/data/engine/database/lists';
import { UNSYNCED } from '@/data/engine/schema/table';
import type { Change } from '@/data/engine/store/change';
import type { Day } from '@/domain/calendar/days';
import { TRANSACTION_XP_PER_DAY, XP } from '@/domain/xp/awards';

import { settleMissions } from './missions';

/** Every entered transaction has an event; those past the day's cap are worth nothing. */
async function capTransactionXp(change: Change, days: Day[]): Promise<void> {
  const mispriced = await change.all<{ id: string; due: number }>(
    `select id, due from (
       select id, amount,
         iif(row_number() over (partition by day order by earned_at, id) <= ?, ?, 0) as due
       from xp_events
       where deleted_at is null and reason = 'transaction' and day ${IN_LIST})
     where amount != due`,
    [TRANSACTION_XP_PER_DAY / XP.transaction, XP.transaction, JSON.stringify(days)],
  );
  for (const { id, due } of mispriced) {
    await change.update('xp_events', id, { amount: due });
  }
}

async function settleXpOn(change: Change, days: Day[], isMerge = false): Promise<void> {
  if (days.length > 0) {
    const distinct = [...new Set(days)];
    await capTransactionXp(change, distinct);
    await settleMissions(change, distinct, isMerge);
  }
}

export function settleXp(change: Change): Promise<void> {
  const days = change.written('xp_events').map(({ after }) => after.day);
  return settleXpOn(change, days);
}

export async function settleMergedXp(change: Change): Promise<void> {
  const unsent = `select distinct day from xp_events where ${UNSYNCED}`;
  await settleXpOn(change, await change.values<Day>('day', unsent), true);
}
