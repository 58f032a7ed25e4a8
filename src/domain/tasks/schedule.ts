import {
  addDays,
  type Day,
  type DayRange,
  daysBetween,
  isDay,
  laterOf,
  type TimeOfDay,
} from '../calendar/days';
import { namesItsDays, nextOccurrence, occurrencesWithin, type Repeat } from '../calendar/repeat';

export const PRIORITIES = [1, 2, 3, 4] as const;
export const DEFAULT_PRIORITY = 4;
export const MINUTES_A_DAY = 1440;

/** No day is further than this from one that a monthly rule names. */
const DAYS_TO_NEAREST = 18;

/** What the user says of when a task is due. */
export interface ScheduleFields {
  dueDay: Day | null;
  dueTime: TimeOfDay | null;
  repeat: Repeat | null;
  repeatFromCompletion: boolean;
}

export interface Schedule extends ScheduleFields {
  /** The day that occurrences are counted from. */
  repeatStart: Day | null;
  /** The day that the repeat gave this occurrence, if it is due on another. */
  movedFrom: Day | null;
  round: number;
  /** The round at which the repeat last started. */
  startRound: number | null;
}

type PlannedSchedule = Schedule & { plannedDay: Day | null };

/** The day that names the current occurrence, wherever it was moved. */
export function scheduledDay(task: Pick<Schedule, 'dueDay' | 'movedFrom'>): Day | null {
  return task.movedFrom ?? task.dueDay;
}

/** How often a task that counts from completion is still due after this time. */
function timesLeft({ repeat, round, startRound }: Schedule): number {
  return (repeat?.times ?? Infinity) - (round - (startRound ?? 0)) - 1;
}

function nextFromCompletion(repeat: Repeat, scheduled: Day, finishedOn: Day): Day {
  const endless = { ...repeat, times: undefined };
  if (!namesItsDays(repeat)) {
    return nextOccurrence(finishedOn, endless, addDays(finishedOn, repeat.weekend ? 2 : 0));
  }
  // Done on a Thursday, "every Friday" has been done for that Friday.
  const from = addDays(finishedOn, -DAYS_TO_NEAREST);
  const around = { from, to: addDays(finishedOn, DAYS_TO_NEAREST) };
  const distance = (day: Day): number => Math.abs(daysBetween(finishedOn, day));
  const nearest = occurrencesWithin(from, { ...endless, interval: 1 }, around).reduce(
    (best, day) => (distance(day) < distance(best) ? day : best),
    from,
  );
  const done = laterOf(nearest, scheduled);
  return nextOccurrence(done, endless, done);
}

/** Nobody makes up for a missed daily or weekly chore, while two months' rent is still two. */
function isChore({ unit }: Repeat): boolean {
  return unit === 'day' || unit === 'week';
}

/**
 * When a task finished today is due again, or null. A chore passes over the days that were missed,
 * and any other only if told to. Today is passed over only by a chore that was put on it.
 */
export function nextDueDay(task: PlannedSchedule, today: Day, passesMissed = false): Day | null {
  const { repeat, repeatFromCompletion, repeatStart, dueDay, plannedDay } = task;
  if (!repeat || (repeatFromCompletion && timesLeft(task) < 1)) {
    return null;
  }
  const scheduled = scheduledDay(task) ?? today;
  const standsInForToday = isChore(repeat) && (dueDay === today || plannedDay === today);
  const past = standsInForToday ? today : addDays(today, -1);
  const covered = isChore(repeat) || passesMissed ? laterOf(scheduled, past) : scheduled;
  const next = repeatFromCompletion
    ? nextFromCompletion(repeat, scheduled, today)
    : nextOccurrence(repeatStart ?? scheduled, repeat, covered);
  return isDay(next) ? next : null;
}

/** When a task is due again if this occurrence is skipped, or null if it is the last. */
export function dueAfterSkip(task: PlannedSchedule, today: Day, passesMissed = false): Day | null {
  const skippedOn = task.repeatFromCompletion ? laterOf(task.dueDay ?? today, today) : today;
  return nextDueDay(task, skippedOn, passesMissed);
}

/** The days after its current one on which a task will be due, if each is finished on its day. */
export function laterDueDays(task: PlannedSchedule, range: DayRange, today: Day): Day[] {
  const { dueDay, repeat, repeatFromCompletion, repeatStart, movedFrom } = task;
  if (!repeat || !dueDay) {
    return [];
  }
  if (repeatFromCompletion) {
    const next = nextDueDay(task, laterOf(dueDay, today));
    const rest = { ...repeat, times: repeat.times && timesLeft(task) };
    return next ? occurrencesWithin(next, rest, range) : [];
  }
  const current = laterOf(dueDay, movedFrom ?? dueDay);
  return occurrencesWithin(repeatStart ?? dueDay, repeat, range).filter((day) => day > current);
}

/** Names one occurrence the same on every device. A task that never repeats has only round 0. */
export function occurrenceId(task: { id: string; seriesId: string | null; round: number }): string {
  return `${task.seriesId ?? task.id}.${task.round}`;
}
