import { addDays, type Day, earlierOf, LAST_DAY, laterOf } from '../../calendar/days';
import { nextOccurrence, occurrencesWithin, type Repeat } from '../../calendar/repeat';

export const REPEAT_TYPES = ['expense', 'income', 'transfer'] as const;
export type RepeatType = (typeof REPEAT_TYPES)[number];
export const MONEY_REPEAT_UNITS = ['week', 'month', 'year'] as const;

export interface Timing {
  schedule: Repeat;
  startsOn: Day;
  appliesFrom: Day;
  endsOn: Day | null;
  settledBefore: Day | null;
}

/** Every device makes the same id, so an occurrence is posted once however many of them try. */
export function occurrenceIdOf(repeatId: string, scheduledOn: Day): string {
  return `${repeatId}.${scheduledOn}`;
}

export function splitOccurrenceId(id: string): { repeatId: string; scheduledOn: Day } {
  const dot = id.lastIndexOf('.');
  return { repeatId: id.slice(0, dot), scheduledOn: id.slice(dot + 1) as Day };
}

export function openFrom({ appliesFrom, settledBefore }: Timing): Day {
  return laterOf(settledBefore ?? appliesFrom, appliesFrom);
}

/** The scheduled days that may still be open, up to `through`. */
export function scheduledDays(timing: Timing, through: Day): Day[] {
  const to = earlierOf(timing.endsOn ?? through, through);
  return occurrencesWithin(timing.startsOn, timing.schedule, { from: openFrom(timing), to });
}

/** Null once the rule has ended. */
export function scheduledAfter(timing: Timing, after: Day): Day | null {
  const eve = addDays(openFrom(timing), -1);
  const day = nextOccurrence(timing.startsOn, timing.schedule, laterOf(after, eve));
  return day <= (timing.endsOn ?? LAST_DAY) ? day : null;
}

/** Keeps the old start where it leads to `nextOn`, so that a rule for the 31st survives February. */
export function startFor(oldStart: Day, schedule: Repeat, nextOn: Day): Day {
  return nextOccurrence(oldStart, schedule, addDays(nextOn, -1)) === nextOn ? oldStart : nextOn;
}
