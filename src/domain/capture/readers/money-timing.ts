import type { Repeat } from '../../calendar/repeat';
import { type Clause, is, type Span } from '../clause';
import type { MoneyEntry } from '../entries';
import { isPast } from '../names';
import { rateIn, scheduleOf } from '../schedule';
import type { UnitOf } from '../units';
import { verbOf } from './money-kind';

export interface Timing extends Pick<MoneyEntry, 'day' | 'repeat' | 'isAwaited'> {
  spans: Span[];
}

/** The date of "due Feb 1", "vence el 10" and "payable on the 20th". */
function dueDateIn(clause: Clause): UnitOf<'date'> | undefined {
  return clause
    .all('date')
    .find((date) => clause.line.find('due', date.start) ?? is(clause.previous(date), 'due'));
}

/** "15 a month" repeats in a note of a price. In a sentence it only describes a custom. */
export function repeatIn(clause: Clause): (Span & { repeat: Repeat }) | null {
  return (
    clause.all('repeat').at(-1) ??
    (verbOf(clause) || is(clause.body[0], 'small') ? null : rateIn(clause))
  );
}

/** When money moves: once, again and again, or on a day that is still to come. */
export function timingOf(clause: Clause): Timing {
  const { today } = clause.context;
  const verb = verbOf(clause);
  const said = repeatIn(clause);
  if (said) {
    const isPaid = isPast(clause, verb?.unit);
    const { repeat, first, spans } = scheduleOf(clause, said, ({ when }) =>
      isPaid ? when.past : when.future,
    );
    return { day: first, repeat, isAwaited: false, spans };
  }
  const [date] = clause.all('date');
  const isBilled = clause.has('billed');
  // "Bought tickets for Saturday" names the day of the show, and "paid the rent due Friday" of the bill.
  const isFor =
    date && /^(for|para)$/.test(clause.line.word(date.start)) && date.when.future > today;
  const due = dueDateIn(clause) ?? (isFor && verb ? date : undefined);
  if (due && verb && !isBilled) {
    return { day: today, repeat: null, isAwaited: false, spans: [] };
  }
  const shaping = due ?? date;
  return {
    day: due?.when.future ?? clause.day,
    repeat: null,
    isAwaited: isBilled || due !== undefined,
    spans: shaping ? [shaping] : [],
  };
}
