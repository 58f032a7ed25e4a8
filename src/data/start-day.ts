import { startHabitsDay } from './areas/habits/upkeep';
import { startMissions } from './areas/missions/missions';
import { mendOrphans } from './areas/money/ledger/orphans';
import { startRepeatsDay } from './areas/money/repeats/upkeep';
import type { Change } from './engine/store/change';

/** Catches up with the calendar, on every open and when the day changes. Running it twice is harmless. */
export async function startDay(change: Change): Promise<void> {
  await mendOrphans(change);
  await startRepeatsDay(change);
  await startHabitsDay(change);
  await startMissions(change);
}
