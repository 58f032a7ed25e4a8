import {
  addDays,
  type Day,
  type DayRange,
  earlierOf,
  isDay,
  LAST_DAY,
  laterOf,
  overlapOf,
} from '../../calendar/days';
import { nextOccurrence, occurrencesWithin, type Repeat } from '../../calendar/repeat';
import { addPeriods, DAYS_IN, periodsBetween, rhythmOf } from './periods';

export const MONEY_REPEAT_UNITS = ['week', 'month', 'year'] as const;

const DAY_LENGTH = 'YYYY-MM-DD'.length;
const WEEKEND_DAYS = 2;

export interface Timing {
  schedule: Repeat;
  startsOn: Day;
  appliesFrom: Day;
  shift: number | null;
  endsOn: Day | null;
}

/** A repeat's terms from a day until the next version's. */
export interface Version<Terms extends Timing> {
  from: Day;
  terms: Terms;
}

export interface Series<Terms extends Timing = Timing> {
  id: string;
  /** By day. The first is the repeat as it was entered. */
  versions: [Version<Terms>, ...Version<Terms>[]];
}

export interface Slot {
  id: string;
  scheduledOn: Day;
}

export function repeatIdOf(occurrenceId: string): string {
  return occurrenceId.slice(0, occurrenceId.lastIndexOf('.'));
}

export function termsOn<Terms extends Timing>({ versions }: Series<Terms>, day: Day): Terms {
  return (versions.filter(({ from }) => from <= day).at(-1) ?? versions[0]).terms;
}

/** The day that an occurrence had before it was moved off a weekend. */
function nominalDay({ schedule, startsOn }: Timing, day: Day): Day {
  if (!schedule.weekend) {
    return day;
  }
  const unmoved = { ...schedule, weekend: undefined, times: undefined };
  const nominal = nextOccurrence(startsOn, unmoved, addDays(day, -WEEKEND_DAYS - 1));
  return nominal <= addDays(day, WEEKEND_DAYS) ? nominal : day;
}

/**
 * An occurrence is named by its week, month or year, spelled as the day on which the repeat as first
 * entered falls in it. So January's rent has one id on every device, whichever day it is moved to.
 */
function slotOn({ id, versions: [{ terms: first }] }: Series, terms: Timing, day: Day): Slot {
  const rhythm = rhythmOf(terms.schedule);
  const periods = periodsBetween(rhythm, first.startsOn, nominalDay(terms, day));
  const named = addPeriods(rhythm, first.startsOn, periods + shiftOf(terms));
  const prefix = rhythm === rhythmOf(first.schedule) ? '' : `${rhythm}-`;
  return { id: `${id}.${prefix}${named}`, scheduledOn: day };
}

function shiftOf({ schedule, shift }: Timing): number {
  return rhythmOf(schedule) === 'day' ? 0 : (shift ?? 0);
}

/** The days on which a version can schedule something. */
function spanOf({ versions }: Series, at: number): DayRange {
  const { from, terms } = versions[at] ?? versions[0];
  const next = versions[at + 1];
  return {
    from: laterOf(from, terms.appliesFrom),
    to: earlierOf(terms.endsOn ?? LAST_DAY, next ? addDays(next.from, -1) : LAST_DAY),
  };
}

function slotsOfVersion(series: Series, at: number, range: DayRange): Slot[] {
  const { terms } = series.versions[at] ?? series.versions[0];
  const days = overlapOf(spanOf(series, at), range);
  return days.from > days.to
    ? []
    : occurrencesWithin(terms.startsOn, terms.schedule, days).map((day) =>
        slotOn(series, terms, day),
      );
}

/** Where the earliest version that has this occurrence puts it. */
export function slotWithId(series: Series, id: string): Slot | null {
  const named = id.slice(-DAY_LENGTH);
  if (!isDay(named)) {
    return null;
  }
  for (const [at, { terms }] of series.versions.entries()) {
    const rhythm = rhythmOf(terms.schedule);
    const near = addPeriods(rhythm, named, -shiftOf(terms));
    const reach = DAYS_IN[rhythm] + WEEKEND_DAYS;
    const range = { from: addDays(near, -reach), to: addDays(near, reach) };
    const slot = slotsOfVersion(series, at, range).find((candidate) => candidate.id === id);
    if (slot) {
      return slot;
    }
  }
  return null;
}

/** By day. A period that an earlier version has had already does not come again. */
export function slotsWithin(series: Series, range: DayRange): Slot[] {
  return series.versions.flatMap((_, at) =>
    slotsOfVersion(series, at, range).filter(
      ({ id, scheduledOn }) => at === 0 || slotWithId(series, id)?.scheduledOn === scheduledOn,
    ),
  );
}

/** Null once the repeat has ended. */
export function slotAfter(series: Series, after: Day): Slot | null {
  for (const [at, { terms }] of series.versions.entries()) {
    const { from, to } = spanOf(series, at);
    const following = (day: Day): Day => nextOccurrence(terms.startsOn, terms.schedule, day);
    for (let day = following(laterOf(after, addDays(from, -1))); day <= to; day = following(day)) {
      const [slot] = slotsWithin(series, { from: day, to: day });
      if (slot) {
        return slot;
      }
    }
  }
  return null;
}
