import { startHabitsDay } from './habits/upkeep';
import { rehomeBudgets } from './money/budgets/actions';
import { startRepeatsDay } from './money/repeats/upkeep';
import type { Change } from './store/change';
import { startMissions } from './xp/missions';

/** Catches up with the calendar, on every open and when the day changes. Running it twice is harmless. */
export async function startDay(change: Change): Promise<void> {
  await startRepeatsDay(change);
  await rehomeBudgets(change);
  await startHabitsDay(change);
  await startMissions(change);
}
