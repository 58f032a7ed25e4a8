import { startHabitsDay } from './habits/upkeep';
import { mendOrphans } from './money/ledger/orphans';
import { startRepeatsDay } from './money/repeats/upkeep';
import type { Change } from './store/change';
import { startMissions } from './xp/missions';

/** Catches up with the calendar, on every open and when the day changes. Running it twice is harmless. */
export async function startDay(change: Change): Promise<void> {
  await mendOrphans(change);
  await startRepeatsDay(change);
  await startHabitsDay(change);
  await startMissions(change);
}
