import type { Day, TimeOfDay } from '../calendar/days';

export const REMINDER_KINDS = ['habit', 'task', 'bill', 'overdraft', 'missions', 'rest'] as const;
export type ReminderKind = (typeof REMINDER_KINDS)[number];

/** iOS keeps only this many scheduled notifications. */
export const MAX_QUEUED = 64;
/** For bills and missions, which have a day but no time of their own. */
export const MORNING: TimeOfDay = '09:00';

/** What a reminder is about. A notification carries it, so that a tap knows its own day. */
export interface Subject {
  kind: ReminderKind;
  subjectId: string;
  day: Day;
}

/** Something not done yet. It falls at a wall-clock time, or for the rest timer at an instant. */
export interface Pending extends Subject {
  name: string;
  when: TimeOfDay | number;
}

export interface Reminder extends Subject {
  /** Changes with the instant, so that a reminder that moved is a different one. */
  id: string;
  name: string;
  at: number;
}

export interface ReminderPlan {
  /** Soonest first. */
  upcoming: Reminder[];
  /** Those whose time has come but which still apply, and so may stay on show. */
  standing: Reminder[];
}

export function planReminders(
  pending: readonly Pending[],
  now: number,
  instantOf: (day: Day, time: TimeOfDay) => number,
): ReminderPlan {
  const reminders = pending
    .map(({ when, ...subject }): Reminder => {
      const at = typeof when === 'number' ? when : instantOf(subject.day, when);
      return { ...subject, at, id: `${subject.kind}.${subject.subjectId}.${at}` };
    })
    .sort((first, second) => first.at - second.at);
  const future = reminders.filter(({ at }) => at > now);
  // One place is kept free, so that starting a rest never has to push another reminder out.
  const fitting = new Set(future.filter(({ kind }) => kind !== 'rest').slice(0, MAX_QUEUED - 1));
  return {
    upcoming: future.filter((reminder) => reminder.kind === 'rest' || fitting.has(reminder)),
    standing: reminders.filter(({ at }) => at <= now),
  };
}
