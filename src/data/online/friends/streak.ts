import { bestCurrentStreak } from '@/data/areas/habits/figures';
import type { Reader } from '@/data/engine/store/reader';

import type { Wire } from '../api/contract';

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
