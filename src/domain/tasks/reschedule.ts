import { addDays, type Day, dayParts, earlierOf, isDay } from '../calendar/days';
import {
  firstOccurrence,
  namesItsDays,
  nextOccurrence,
  type Repeat,
  restarted,
} from '../calendar/repeat';
import { type Schedule, scheduledDay, type ScheduleFields } from './schedule';

/** How much of a repeating task an edit means: this occurrence, or all to come as well. */
export type Scope = 'one' | 'all';

/** A time or a repeat needs a day. A repeat is first due on the first day that fits from there. */
export function newSchedule(fields: ScheduleFields, today: Day, round = 0): Schedule {
  const { dueDay, dueTime, repeat } = fields;
  const start = dueDay ?? today;
  const first = repeat && firstOccurrence(start, repeat);
  return {
    dueDay: first && isDay(first) ? first : (dueDay ?? (dueTime || repeat ? today : null)),
    dueTime,
    repeat,
    repeatFromCompletion: repeat !== null && fields.repeatFromCompletion,
    repeatStart: repeat && start,
    movedFrom: null,
    round,
    startRound: repeat && round,
  };
}

/** Puts an occurrence on another day, where it is still that occurrence. */
export function movedTo(
  task: Pick<Schedule, 'dueDay' | 'movedFrom'>,
  dueDay: Day | null,
): Pick<Schedule, 'dueDay' | 'movedFrom'> {
  const scheduled = scheduledDay(task);
  return { dueDay, movedFrom: scheduled === dueDay ? null : scheduled };
}

/** Putting off a task that is planned ahead of its deadline must not bring the deadline forward. */
export function movesOnlyPlan(
  { dueDay, plannedDay }: { dueDay: Day | null; plannedDay: Day | null },
  day: Day,
): boolean {
  return plannedDay !== null && day <= (dueDay ?? day);
}

function hasNewDay(saved: Schedule, { dueDay }: ScheduleFields): boolean {
  return dueDay !== saved.dueDay;
}

function ruleText(repeat: Repeat | null): string {
  const { unit, weekdays, monthDays, nthWeekday } = repeat ?? {};
  return JSON.stringify([unit, weekdays, monthDays, nthWeekday]);
}

function hasNewRule(saved: Schedule, { repeat, repeatFromCompletion }: ScheduleFields): boolean {
  return (
    ruleText(repeat) !== ruleText(saved.repeat) ||
    (['interval', 'weekend', 'times'] as const).some(
      (key) => repeat?.[key] !== saved.repeat?.[key],
    ) ||
    repeatFromCompletion !== saved.repeatFromCompletion
  );
}

/** Whether the edit could as well mean this occurrence as all: a new day for a rule that follows it. */
export function leavesScopeOpen(saved: Schedule, edited: ScheduleFields): boolean {
  const { repeat, repeatFromCompletion } = edited;
  const followsItsDay = repeat !== null && !namesItsDays(repeat) && !repeatFromCompletion;
  return followsItsDay && hasNewDay(saved, edited) && !hasNewRule(saved, edited);
}

/** The rule for a new start, so that one for the 31st can start again on 28 February. */
function withDayOf(oldStart: Day, newStart: Day, repeat: Repeat): Repeat {
  const { dayOfMonth } = dayParts(oldStart);
  const wouldDrift =
    repeat.unit === 'month' &&
    !namesItsDays(repeat) &&
    dayParts(newStart).dayOfMonth !== dayOfMonth;
  return wouldDrift ? { ...repeat, monthDays: [dayOfMonth] } : repeat;
}

/**
 * A new rule applies from today on: the current occurrence stays if it fits, or is overdue. A new
 * number of times counts from it.
 */
function withNewRule(
  saved: Schedule,
  edited: ScheduleFields,
  repeat: Repeat,
  today: Day,
): Schedule {
  const scheduled = scheduledDay(saved) ?? today;
  const hasSameDays = ruleText(repeat) === ruleText(saved.repeat);
  const start = saved.repeatStart ?? scheduled;
  const stillFits =
    (saved.repeatFromCompletion && edited.repeatFromCompletion) ||
    nextOccurrence(start, { ...repeat, times: undefined }, addDays(scheduled, -1)) === scheduled;
  if (hasSameDays && stillFits) {
    const recounted = repeat.times !== saved.repeat?.times && {
      repeat: edited.repeatFromCompletion ? repeat : withDayOf(start, scheduled, repeat),
      repeatStart: scheduled,
      startRound: saved.round,
    };
    return { ...saved, ...edited, ...recounted };
  }
  if ((saved.dueDay ?? today) < today) {
    const repeatStart = namesItsDays(repeat) ? today : scheduled;
    return { ...saved, ...edited, repeatStart, startRound: saved.round };
  }
  // A running repeat may have a new day before the one that it was next due on.
  const isRunning = saved.round > 0 && !hasSameDays && namesItsDays(repeat);
  const dueDay = isRunning ? earlierOf(saved.dueDay ?? today, addDays(today, 1)) : saved.dueDay;
  return newSchedule({ ...edited, dueDay }, today, saved.round);
}

/** The schedule after an edit. With `all`, a new due day starts the repeat again from it. */
export function editSchedule(
  task: Schedule,
  edits: Partial<ScheduleFields>,
  today: Day,
  scope: Scope = 'one',
): Schedule {
  const { repeatStart, movedFrom, round, startRound } = task;
  const saved = { ...fieldsOf(task), repeatStart, movedFrom, round, startRound };
  const edited = fieldsOf({ ...saved, ...edits });
  const { repeat, dueDay } = edited;
  if (!repeat || !dueDay || (hasNewRule(saved, edited) && hasNewDay(saved, edited))) {
    return newSchedule(edited, today, round);
  }
  if (hasNewRule(saved, edited)) {
    return withNewRule(saved, edited, repeat, today);
  }
  if (scope === 'all' && leavesScopeOpen(saved, edited)) {
    const rest = restarted(repeatStart ?? dueDay, repeat, scheduledDay(saved) ?? dueDay);
    return newSchedule({ ...edited, repeat: rest }, today, round);
  }
  return { ...saved, ...edited, ...movedTo(saved, dueDay) };
}

function fieldsOf({
  dueDay,
  dueTime,
  repeat,
  repeatFromCompletion,
}: ScheduleFields): ScheduleFields {
  return { dueDay, dueTime, repeat, repeatFromCompletion };
}
