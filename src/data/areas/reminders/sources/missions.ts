import * as v from 'valibot';

import type { Change } from '@/data/engine/store/change';
import type { Local, Reader } from '@/data/engine/store/reader';
import { addDays, type Day, daysOf } from '@/domain/calendar/days';
import { MORNING, type Pending } from '@/domain/reminders/plan';
import { dayRule } from '@/domain/validation';

/** Someone who stays away longer than this is not nagged about missions. */
const DAYS_AFTER_USE = 3;

/** Work in the background refills the queue too, and is no sign of the user. */
const LAST_USED: Local<Day | null> = {
  key: 'reminders.last-used',
  rule: v.fallback(v.nullable(dayRule), null),
};

export async function noteUse(change: Change): Promise<void> {
  if ((await change.getLocal(LAST_USED)) !== change.today) {
    await change.setLocal(LAST_USED, change.today);
  }
}

export async function pendingMissions(db: Reader): Promise<Pending[]> {
  const seenOn = (await db.getLocal(LAST_USED)) ?? db.today;
  const days = daysOf({ from: addDays(seenOn, 1), to: addDays(seenOn, DAYS_AFTER_USE) });
  return days.map((day) => ({ kind: 'missions', subjectId: 'new', day, name: '', when: MORNING }));
}
