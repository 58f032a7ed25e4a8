import { UNSYNCED } from '../database/table';
import type { Change } from '../store/change';
import { settleXpOn } from '../xp/settle';

/**
 * Each device's records agree with themselves, so a merge can complete or break something only
 * where incoming rows meet this device's unsent ones.
 */
export async function settleMerge(change: Change): Promise<void> {
  const events = await change.all<{ day: string }>(
    `select distinct day from xp_events where ${UNSYNCED}`,
  );
  await settleXpOn(
    change,
    events.map(({ day }) => day),
  );
}
