import { startHabitsDay } from './habits/upkeep';
import type { Change } from './store/change';
import { startMissions } from './xp/missions';

/** Catches up with the calendar, on every open and when the day changes. Running it twice is harmless. */
export async function startDay(change: Change): Promise<void> {
  await startHabitsDay(change);
  await startMissions(change);
}
