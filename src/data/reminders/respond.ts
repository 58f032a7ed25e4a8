import * as v from 'valibot';

import { REMINDER_KINDS, type Subject } from '@/domain/reminders/plan';
import { dayRule, idRule } from '@/domain/validation';

import { habitOn } from '../habits/details';
import { tickHabit } from '../habits/ticks';
import type { Change } from '../store/change';
import type { Local } from '../store/reader';

const subjectSchema = v.object({
  kind: v.picklist(REMINDER_KINDS),
  subjectId: idRule,
  day: dayRule,
});

const ANSWERS_KEPT = 20;
/** The system can deliver one press twice: as an event, and as what launched the app. */
const ANSWERED: Local<string[]> = {
  key: 'reminders.answered',
  rule: v.fallback(v.array(v.string()), []),
};

export function subjectOf(data: unknown): Subject | null {
  const parsed = v.safeParse(subjectSchema, data);
  return parsed.success ? parsed.output : null;
}

/** Done on a habit's reminder: one tick on the reminder's own day. False if there was nothing to tick. */
export async function markReminderDone(
  change: Change,
  reminderId: string,
  { subjectId, day }: Subject,
): Promise<boolean> {
  const [answered, status] = await Promise.all([
    change.getLocal(ANSWERED),
    habitOn(change, subjectId, day),
  ]);
  if (answered.includes(reminderId) || !status || status.met) {
    return false;
  }
  await change.setLocal(ANSWERED, [reminderId, ...answered].slice(0, ANSWERS_KEPT));
  await tickHabit(change, subjectId, day);
  return true;
}
