import * as v from 'valibot';

import { xpWithin } from '@/data/areas/xp/totals';
import type { Change } from '@/data/engine/store/change';
import type { Local, Reader } from '@/data/engine/store/reader';
import { addDays, daysBetween, weekOf } from '@/domain/calendar/days';

const PROMPT_DAYS = 3;

const LAST_REVIEWED_ON: Local<string> = {
  key: 'last-reviewed-on',
  rule: v.fallback(v.string(), ''),
};

/** True in a week's first days, until the review is opened, if the past week had anything in it. */
export async function isReviewWaiting(db: Reader): Promise<boolean> {
  const { from } = weekOf(db.today, db.settings.weekStart);
  if (daysBetween(from, db.today) >= PROMPT_DAYS || (await db.getLocal(LAST_REVIEWED_ON)) >= from) {
    return false;
  }
  return (await xpWithin(db, { from: addDays(from, -7), to: addDays(from, -1) })) > 0;
}

export function markReviewed(change: Change): Promise<void> {
  return change.setLocal(LAST_REVIEWED_ON, change.today);
}
