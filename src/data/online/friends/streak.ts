import { bestCurrentStreak } from '@/data/areas/habits/figures';
import type { Reader } from '@/data/engine/store/reader';
import { type Day, daysBetween } from '@/domain/calendar/days';

import { firstOwnHabitDay } from '../account/handover';
import type { Wire } from '../api/contract';
import { signedInAccount } from '../api/owner';

type Frequency = Wire<'Streak'>['frequency'];
type BestStreak = Awaited<ReturnType<typeof bestCurrentStreak>>;

const DAYS_IN: Record<Frequency, number> = { daily: 1, weekly: 7, monthly: 31 };

/** How many periods a streak can have met from `first` on. It stands through the one after them. */
function mostPeriods({ frequency, holdsUntil }: BestStreak, first: Day, today: Day): number {
  const days = DAYS_IN[frequency];
  const untilItBreaks = Math.floor((daysBetween(first, holdsUntil) + 1) / days) - 1;
  const begun = Math.ceil((daysBetween(first, today) + 1) / days);
  return Math.max(0, Math.min(untilItBreaks, begun));
}

/** All that friends learn about habits: one length, and no name. An earlier owner's part is left out. */
export async function currentStreak(db: Reader): Promise<Wire<'Streak'>> {
  const best = await bestCurrentStreak(db);
  const { streak, frequency, holdsUntil } = best;
  const account = await signedInAccount(db);
  const first = account && (await firstOwnHabitDay(db, account.userId));
  const length = first ? Math.min(streak, mostPeriods(best, first, db.today)) : streak;
  return {
    length,
    frequency,
    holdsUntil: length > 0 ? holdsUntil : null,
    utcOffsetMinutes: -new Date(db.now).getTimezoneOffset(),
  };
}
