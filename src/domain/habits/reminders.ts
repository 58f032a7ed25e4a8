import type { TimeOfDay } from '../calendar/days';

export interface Reminders {
  /** The day's first. */
  reminderTime: TimeOfDay | null;
  laterReminderTimes: TimeOfDay[] | null;
}

/** Earliest first, each once. */
export function reminderTimes({ reminderTime, laterReminderTimes }: Reminders): TimeOfDay[] {
  const times = [reminderTime, ...(laterReminderTimes ?? [])].filter((time) => time !== null);
  return [...new Set(times)].sort();
}

export function remindersAt(times: TimeOfDay[]): Reminders {
  const [first = null, ...later] = reminderTimes({ reminderTime: null, laterReminderTimes: times });
  return { reminderTime: first, laterReminderTimes: later.length > 0 ? later : null };
}
