import * as v from 'valibot';

import { addDays } from '@/domain/calendar/days';
import { REMINDER_KINDS, type Subject } from '@/domain/reminders/plan';
import { dayRule, idRule, timeRule } from '@/domain/validation';
import { localDayOf, localInstantOf } from '@/platform/clock';

export const SUBJECT_FIELDS = { kind: v.picklist(REMINDER_KINDS), subjectId: idRule, day: dayRule };

const dataSchema = v.object({ ...SUBJECT_FIELDS, dailyAt: v.optional(timeRule) });

/** A notification that the system repeats is about the last day on which its time had come. */
export function subjectOf(data: unknown, shownAt = 0): Subject | null {
  const parsed = v.safeParse(dataSchema, data);
  if (!parsed.success) {
    return null;
  }
  const { dailyAt, ...subject } = parsed.output;
  if (!dailyAt) {
    return subject;
  }
  const day = localDayOf(shownAt);
  return { ...subject, day: localInstantOf(day, dailyAt) <= shownAt ? day : addDays(day, -1) };
}
