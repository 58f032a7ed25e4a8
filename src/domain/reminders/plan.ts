import { addDays, type Day, type DayRange, type TimeOfDay } from '../calendar/days';
import { isUsed, type Uses } from '../home-layout';

export const REMINDER_KINDS = [
  'habit',
  'routine',
  'timer',
  'task',
  'bill',
  'overdraft',
  'missions',
  'rest',
] as const;
export type ReminderKind = (typeof REMINDER_KINDS)[number];

/** Whoever hides XP has no missions to be reminded of. */
export function reminderKindsFor(uses: Uses): ReminderKind[] {
  return REMINDER_KINDS.filter((kind) => kind !== 'missions' || isUsed(uses, 'xp'));
}

/** The buttons on a notification. A routine is done step by step, so one press cannot finish it. */
export const BUTTON_SETS = {
  finishable: ['done', 'snooze'],
  snoozable: ['snooze'],
} as const;
export type ButtonSet = keyof typeof BUTTON_SETS;

export const BUTTONS_BY_KIND: Partial<Record<ReminderKind, ButtonSet>> = {
  habit: 'finishable',
  task: 'finishable',
  routine: 'snoozable',
};

/** Reminders keep coming for this long with the app closed. */
const REMINDER_DAYS = 30;
/** For bills and missions, which have a day but no time of their own. */
export const MORNING: TimeOfDay = '09:00';

/** What a reminder is about. A notification carries it, so that a tap knows its own day. */
export interface Subject {
  kind: ReminderKind;
  subjectId: string;
  day: Day;
}

/** Something not done yet. It rings on `day` at a wall-clock time, or at an instant. */
export interface Pending extends Subject {
  name: string;
  when: TimeOfDay | number;
  /** The occurrence that it is about, which may come after it rings. */
  due?: { day: Day; time: TimeOfDay };
}

/** Yesterday's reminder stays on show, for a Done after midnight. */
export function remindedDays(today: Day): DayRange {
  return { from: addDays(today, -1), to: addDays(today, REMINDER_DAYS) };
}

export function subjectDayOf({ day, due }: Pending): Day {
  return due?.day ?? day;
}
