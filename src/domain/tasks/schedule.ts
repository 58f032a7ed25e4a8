import { addDays, type Day, type DayRange, isDay, laterOf, type TimeOfDay } from '../calendar/days';
import { nextOccurrence, occurrencesWithin, type Repeat } from '../calendar/repeat';

export const PRIORITIES = [1, 2, 3, 4] as const;
export const DEFAULT_PRIORITY = 4;

export interface Schedule {
  dueDay: Day | null;
  dueTime: TimeOfDay | null;
  repeat: Repeat | null;
  repeatFromCompletion: boolean;
  /** The day that occurrences are counted from, so that postponing one does not shift the rest. */
  repeatStart: Day | null;
}

/** A time or a repeat needs a day: without one, it gets the first that fits from today on. */
export function settleSchedule(schedule: Schedule, today: Day): Schedule {
  const { dueDay, dueTime, repeat, repeatFromCompletion, repeatStart } = schedule;
  if (!repeat) {
    const day = dueDay ?? (dueTime ? today : null);
    return { dueDay: day, dueTime, repeat, repeatFromCompletion: false, repeatStart: null };
  }
  const day = dueDay ?? nextOccurrence(today, { ...repeat, interval: 1 }, addDays(today, -1));
  return { dueDay: day, dueTime, repeat, repeatFromCompletion, repeatStart: repeatStart ?? day };
}

/** When a task finished today is due again. Missed occurrences are skipped. Null if never. */
export function nextDueDay(schedule: Schedule, today: Day): Day | null {
  const { repeat, repeatFromCompletion, repeatStart } = schedule;
  if (!repeat) {
    return null;
  }
  const dueDay = schedule.dueDay ?? today;
  const next = repeatFromCompletion
    ? nextOccurrence(today, repeat, today)
    : nextOccurrence(repeatStart ?? dueDay, repeat, laterOf(dueDay, today));
  return isDay(next) ? next : null;
}

/** The days after its current one on which a task will be due, if each is finished on its day. */
export function laterDueDays(schedule: Schedule, range: DayRange, today: Day): Day[] {
  const { dueDay, repeat, repeatFromCompletion, repeatStart } = schedule;
  if (!repeat || !dueDay) {
    return [];
  }
  const finishedOn = laterOf(dueDay, today);
  const start = repeatFromCompletion ? finishedOn : (repeatStart ?? dueDay);
  return occurrencesWithin(start, repeat, range).filter((day) => day > dueDay);
}

/** Names one occurrence the same on every device. A task that never repeats has only round 0. */
export function occurrenceId(task: { id: string; seriesId: string | null; round: number }): string {
  return `${task.seriesId ?? task.id}.${task.round}`;
}
