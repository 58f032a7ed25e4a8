import { addDays, type Day, monthOf } from '../calendar/days';
import {
  firstOccurrence,
  MAX_REPEAT_TIMES,
  occurrencesWithin,
  type Repeat,
} from '../calendar/repeat';
import { type Clause, is, overlaps, type Span } from './clause';
import { dayOf, everyYear, move } from './dates/when';
import { once } from './once';
import { repeatNamed } from './repeats';
import type { UnitOf } from './units';

/** A repeat, with the words that start and end it. */
export interface Schedule {
  repeat: Repeat;
  /** Its first occurrence. */
  first: Day;
  spans: Span[];
}

type Ending = Span & ({ until: Day } | { times: number });

/** "Until March 1", or "hasta junio", which takes in all of June. */
function endingOnDate(clause: Clause, start: Day): Ending | null {
  const { line } = clause;
  for (const unit of clause.units) {
    const lead = line.find('until', unit.start);
    if (lead && unit.kind === 'date') {
      return { ...unit, until: unit.when.future };
    }
    const next = lead && clause.next(unit);
    if (next?.kind === 'date') {
      return { start: unit.start, end: next.end, until: next.when.future };
    }
    const month = lead && line.findNumber('month', lead.end);
    const when = month && everyYear(start, (year) => monthOf(dayOf(year, month.value, 1)).to);
    if (when) {
      return { start: unit.start, end: month.end, until: when.future };
    }
  }
  return null;
}

/** "For 6 weeks", "10 times". */
function endingByCount(clause: Clause, first: Day, after: number): Ending | null {
  const { line } = clause;
  for (const unit of clause.all('amount').filter(({ start }) => start >= after)) {
    const before = clause.previous(unit);
    const start = before && is(before, 'during') ? before.start : unit.start;
    const { value, measure } = unit.amount;
    const period = start < unit.start ? line.find('period', unit.end - 1) : null;
    const next = period && Number.isInteger(value) ? move(first, value, period.value) : null;
    if (next) {
      return { start, end: unit.end, until: addDays(next, -1) };
    }
    if (measure === 'times' && Number.isInteger(value)) {
      return { start, end: unit.end, times: value };
    }
  }
  return null;
}

function timesOf(ending: Ending, start: Day, repeat: Repeat): number {
  return 'times' in ending
    ? ending.times
    : occurrencesWithin(start, repeat, { from: start, to: ending.until }, MAX_REPEAT_TIMES + 1)
        .length;
}

/** `startOf` chooses the day that a date stands for, since "paid it Friday" looks back. */
export function scheduleOf(
  clause: Clause,
  said: Span & { repeat: Repeat },
  startOf: (date: UnitOf<'date'>) => Day = ({ when }) => when.future,
): Schedule {
  const { today } = clause.context;
  const { repeat } = said;
  const dated = endingOnDate(clause, today);
  const date = clause
    .all('date')
    .filter((unit) => !dated || !overlaps(dated, unit))
    .at(-1);
  const start = date ? startOf(date) : today;
  const first = firstOccurrence(start, repeat);
  const ending = endingOnDate(clause, first) ?? endingByCount(clause, first, said.end);
  const times = ending ? timesOf(ending, first, repeat) : 0;
  // An end that no repeat can have stays among the other words, in plain sight.
  const ends = ending && times >= 1 && times <= MAX_REPEAT_TIMES;
  return {
    repeat: ends ? { ...repeat, times } : repeat,
    first,
    spans: [said, date ?? [], ends ? ending : []].flat(),
  };
}

/** "A month" and "al mes" after an amount. */
export const rateIn = once((clause: Clause): (Span & { repeat: Repeat }) | null => {
  for (const unit of clause.all('amount')) {
    const rate = clause.line.find('rate', unit.end);
    if (rate?.value && !clause.line.find('ago', rate.end)) {
      return { start: unit.end, end: rate.end, repeat: repeatNamed(rate.value) };
    }
  }
  return null;
});
