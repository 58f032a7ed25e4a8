import * as v from 'valibot';

import type { Change } from '@/data/engine/store/change';
import type { Local, Reader } from '@/data/engine/store/reader';
import { type Pending, type Subject, subjectDayOf } from '@/domain/reminders/plan';

import { SUBJECT_FIELDS } from './subject';

export const SNOOZE_MINUTES = 15;
const SNOOZES_KEPT = 20;

const SNOOZED: Local<(Subject & { until: number })[]> = {
  key: 'reminders.snoozed',
  rule: v.fallback(v.array(v.object({ ...SUBJECT_FIELDS, until: v.number() })), []),
};

/** Reminds of it once more. No record changes, so a task keeps its due time. */
export async function snoozeReminder(change: Change, subject: Subject): Promise<number> {
  const until = change.now + SNOOZE_MINUTES * 60_000;
  const others = (await change.getLocal(SNOOZED)).filter(
    ({ subjectId, day }) => subjectId !== subject.subjectId || day !== subject.day,
  );
  await change.setLocal(SNOOZED, [{ ...subject, until }, ...others].slice(0, SNOOZES_KEPT));
  return until;
}

/** A snooze lapses with what it is about. */
export async function snoozedAmong(db: Reader, pending: readonly Pending[]): Promise<Pending[]> {
  return (await db.getLocal(SNOOZED)).flatMap(({ kind, subjectId, day, until }) => {
    const snoozed = pending.find(
      (one) => one.subjectId === subjectId && one.kind === kind && subjectDayOf(one) === day,
    );
    return snoozed ? { ...snoozed, when: until } : [];
  });
}
