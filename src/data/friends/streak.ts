import type { Wire } from '../api/contract';
import { bestCurrentStreak } from '../habits/figures';
import type { Reader } from '../store/reader';

/** All that friends learn about habits: one length, and no name. */
export async function currentStreak(db: Reader): Promise<Wire<'Streak'>> {
  const { streak, frequency, holdsUntil } = await bestCurrentStreak(db);
  return {
    length: streak,
    frequency,
    holdsUntil: streak > 0 ? holdsUntil : null,
    utcOffsetMinutes: -new Date(db.now).getTimezoneOffset(),
  };
}
