import type { Change } from '@/data/engine/store/change';
import { addDays, type DayRange, fromEpochDay, laterOf, toEpochDay } from '@/domain/calendar/days';
import { periodsWithin } from '@/domain/habits/periods';
import { localDayOf } from '@/platform/clock';

import { type Habit, historyOf } from './histories';
import { payIfMet, takeBackUnmet } from './xp';

/**
 * Makes a limit habit's XP follow its periods around these days. A period earns as if it were
 * ticked on its last day, and none earns that had closed before the habit was made or imported.
 */
export async function settleLimit(change: Change, habit: Habit, days: DayRange): Promise<void> {
  await takeBackUnmet(change, habit, days);
  const from = laterOf(days.from, localDayOf(habit.createdAt));
  const history = await historyOf(change, habit, from);
  for (const { to, met } of periodsWithin(history, toEpochDay(from), toEpochDay(days.to))) {
    if (met) {
      await payIfMet(change, habit.id, history, fromEpochDay(to));
    }
  }
}

/** Pays the periods that closed last night. After a sync, `since` reaches back for late slips. */
export async function settleLimits(
  change: Change,
  since = addDays(change.today, -1),
): Promise<void> {
  const yesterday = addDays(change.today, -1);
  for (const habit of await change.rows('habits', { where: 'is_limit and not archived' })) {
    if (since < yesterday) {
      await takeBackUnmet(change, habit, { from: since, to: yesterday });
    }
    await settleLimit(change, habit, { from: yesterday, to: yesterday });
  }
}
