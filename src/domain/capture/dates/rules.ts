import {
  addDays,
  addMonths,
  type Day,
  dayParts,
  monthOf,
  weekdayOf,
  weekOf,
} from '../../calendar/days';
import type { PhraseList } from '../phrases';
import type { SaidDate } from './said-date';
import {
  dayOf,
  everyYear,
  exactly,
  inMonth,
  move,
  nearest,
  onDate,
  onWeekday,
  type When,
} from './when';

export interface DateRule {
  name: string;
  /** Sequences of part kinds (see `parts.ts`), in the notation of the word lists. */
  pattern: PhraseList;
  /** The day that each phrase means for a task on Wednesday 6 January 2027. A test checks them. */
  examples: Record<string, string>;
  /** Null where the words are no date after all, so that a shorter rule gets its turn. */
  read: (said: SaidDate) => When | null;
}

const FRIDAY = 5;
const SATURDAY = 6;
/** "Two Fridays ago". A larger number before a weekday is an amount. */
const MAX_WEEKDAYS_AGO = 4;
/** A number further than this from the present year is no year. */
const MAX_YEARS_AWAY = 25;

/** What may come before a day of the month: "Friday the 8th", "next 8th", "día 8". */
const BEFORE_DAY = '(weekday|) (shift|period|)';
const SHIFTED_PERIOD = '(shift period|period shift)';

function inShiftedWeek({ today, shift }: SaidDate, weekday: number): Day {
  return addDays(weekOf(today, 'monday').from, 7 * (shift ?? 0) + weekday - 1);
}

/** Spanish may say "día 8" for "el 8". */
function followsWordDay({ parts }: SaidDate): boolean {
  return parts[0]?.value === 'day';
}

/** The "5th" of "5th Avenue" and the "first" of "first aid". */
function isAdjective({ line, start, end, number }: SaidDate): boolean {
  const isNounNext = /^[a-z]/.test(line.word(end)) && line.senses[end]?.length === 0;
  const isSpelled = !/^\d/.test(line.word(start));
  const isLed = line.find('dateLead', start - 1) !== null;
  // Spanish has an ordinal for the first of the month only: "el cuarto" is a room.
  const isRank = line.language === 'es' && number > 1 && line.find('ordinal', start) !== null;
  return isRank || (isNounNext && line.language === 'en') || (isSpelled && (!isLed || isNounNext));
}

function nearestDayOfMonth({ today, number }: SaidDate): When | null {
  return nearest(today, (step) => inMonth(today, step, number));
}

/** The longest pattern is tried first, and of equal ones the earlier here. */
export const DATE_RULES: DateRule[] = [
  {
    name: 'a day with a word of its own',
    pattern: 'day',
    examples: { yesterday: '2027-01-05', 'pasado mañana': '2027-01-08' },
    read: ({ today, day }) => exactly(addDays(today, day)),
  },
  {
    name: 'a day and a month',
    pattern: `${BEFORE_DAY} (number month|month number) (number|)`,
    examples: { 'March 3rd': '2027-03-03', 'el 4 de julio de 2028': '2028-07-04' },
    read({ line, today, parts, end, month, number, ordinal, secondNumber: year }) {
      const isYear = year === undefined || Math.abs(year - dayParts(today).year) <= MAX_YEARS_AWAY;
      // In "20 March 3" the 20 is an amount.
      const isDayNext =
        parts.length === 2 &&
        parts[1]?.kind === 'month' &&
        Number.parseInt(line.word(end), 10) <= 31;
      const isAmount = isDayNext && !ordinal && line.language === 'en';
      return isYear && !isAmount ? onDate(today, month, number, year) : null;
    },
  },
  {
    name: 'a day and a month by its number',
    pattern: `${BEFORE_DAY} number number`,
    examples: { 'el 3 del 4': '2027-04-03' },
    read: ({ line, today, part, number, secondNumber: month = 0 }) =>
      line.word(part('number')?.end ?? 0) === 'del' ? onDate(today, month, number) : null,
  },
  {
    name: 'a day of last, this or next month',
    pattern: `${BEFORE_DAY} number ${SHIFTED_PERIOD}`,
    examples: { 'the 3rd of next month': '2027-02-03', 'el 9 del mes que viene': '2027-02-09' },
    read: (said) =>
      said.period === 'month' && (said.ordinal || followsWordDay(said))
        ? exactly(inMonth(said.today, said.shift ?? 0, said.number))
        : null,
  },
  {
    name: 'a weekday with its day of the month, where the two agree',
    pattern: 'weekday (shift|period|) number',
    examples: { 'Friday the 15th': '2027-01-15', 'el lunes 18': '2027-01-18' },
    read(said) {
      const when = said.ordinal || said.line.language === 'es' ? nearestDayOfMonth(said) : null;
      return exactly(
        [when?.past, when?.future].find((day) => day && weekdayOf(day) === said.weekday),
      );
    },
  },
  {
    name: 'a day of the month after the word "día"',
    pattern: 'period number',
    examples: { 'el día 20': '2027-01-20' },
    read: (said) =>
      followsWordDay(said) && said.line.language === 'es' && !said.line.find('measure', said.end)
        ? nearestDayOfMonth(said)
        : null,
  },
  {
    name: 'a day of the month alone',
    pattern: 'number',
    examples: { 'on the 2nd': '2027-02-02', 'el 27': '2027-01-27' },
    read: (said) =>
      said.ordinal && !isAdjective(said) && !said.line.find('measure', said.end)
        ? nearestDayOfMonth(said)
        : null,
  },
  {
    name: 'a weekday',
    pattern: '(shift|) (shift|) weekday (shift|)',
    examples: { 'this coming Friday': '2027-01-08', 'el lunes pasado': '2027-01-04' },
    read: ({ today, weekday, shift }) => onWeekday(today, weekday, shift),
  },
  {
    name: 'a weekday of last, this or next week',
    pattern: `weekday ${SHIFTED_PERIOD}, ${SHIFTED_PERIOD} weekday`,
    examples: { 'Friday next week': '2027-01-15', 'la próxima semana el martes': '2027-01-12' },
    read: (said) => (said.period === 'week' ? exactly(inShiftedWeek(said, said.weekday)) : null),
  },
  {
    name: 'the weekday before last',
    pattern: 'weekday ago shift',
    examples: { 'Friday before last': '2026-12-25' },
    read: ({ today, weekday, shift }) =>
      shift === -1 ? exactly(addDays(onWeekday(today, weekday, -1).past, -7)) : null,
  },
  {
    name: 'some weekdays ago',
    pattern: 'number weekday ago',
    examples: { 'two Fridays ago': '2026-12-25' },
    read: ({ today, number, weekday }) =>
      number <= MAX_WEEKDAYS_AGO
        ? exactly(move(onWeekday(today, weekday, -1).past, 1 - number, 'week'))
        : null,
  },
  {
    name: 'a weekend',
    pattern: '(shift|) weekend (shift|)',
    examples: { 'this weekend': '2027-01-09', 'el finde pasado': '2027-01-02' },
    read: ({ today, shift }) => onWeekday(today, SATURDAY, shift ?? 0),
  },
  {
    name: 'some time ago',
    pattern: 'number period ago (day|), agoBefore number period',
    examples: { '3 days ago': '2027-01-03', 'hace dos semanas': '2026-12-23' },
    read: ({ today, day, number, period }) => exactly(move(addDays(today, day), -number, period)),
  },
  {
    name: 'some time before a weekday',
    pattern: 'number period ago weekday',
    examples: { 'a week ago Friday': '2026-12-25' },
    read: ({ today, weekday, number, period }) =>
      exactly(move(onWeekday(today, weekday, 0).past, -number, period)),
  },
  {
    name: 'some time ahead',
    pattern: 'within number period (fromNow|), number period fromNow (day|)',
    examples: { 'dentro de 3 días': '2027-01-09', 'a week from tomorrow': '2027-01-14' },
    read: ({ today, day, number, period }) => exactly(move(addDays(today, day), number, period)),
  },
  {
    name: 'some time after a weekday',
    pattern: 'number period fromNow weekday',
    examples: { 'two weeks from Friday': '2027-01-22' },
    read: ({ today, weekday, number, period }) =>
      exactly(move(onWeekday(today, weekday, 0).future, number, period)),
  },
  {
    name: 'the British "a week tomorrow"',
    pattern: 'number period day',
    examples: { 'a week tomorrow': '2027-01-14' },
    read: ({ line, today, day, number, period }) =>
      period === 'week' && line.language === 'en' && day > 0
        ? exactly(move(addDays(today, day), number, period))
        : null,
  },
  {
    name: 'the British "a week on Friday"',
    pattern: 'number period weekday',
    examples: { 'a week on Friday': '2027-01-15' },
    read: ({ line, today, part, weekday, number, period }) =>
      period === 'week' && line.word(part('period')?.end ?? 0) === 'on'
        ? exactly(move(onWeekday(today, weekday, 0).future, number, period))
        : null,
  },
  {
    name: 'the end of a named month',
    pattern: 'endOf month',
    examples: { 'end of February': '2027-02-28' },
    read: ({ today, month }) => everyYear(today, (year) => monthOf(dayOf(year, month, 1)).to),
  },
  {
    name: 'the end of a week or month',
    pattern: 'endOf (shift|) period (shift|)',
    examples: { 'end of next week': '2027-01-15', 'a fin de mes': '2027-01-31' },
    read(said) {
      if (said.period === 'month') {
        return exactly(monthOf(addMonths(said.today, said.shift ?? 0)).to);
      }
      return said.period === 'week' ? exactly(inShiftedWeek(said, FRIDAY)) : null;
    },
  },
  {
    name: 'the start or middle of a named month',
    pattern: 'partOf month',
    examples: { 'mid February': '2027-02-15', 'a principios de marzo': '2027-03-01' },
    read: ({ today, part, month }) => onDate(today, month, Number(part('partOf')?.value)),
  },
  {
    name: 'the start or middle of a month',
    pattern: `partOf ${SHIFTED_PERIOD}, partOf period`,
    examples: { 'start of next month': '2027-02-01', 'a mediados de mes': '2027-01-15' },
    read(said) {
      const number = Number(said.part('partOf')?.value);
      if (said.period !== 'month') {
        return null;
      }
      return said.shift === null
        ? nearestDayOfMonth({ ...said, number })
        : exactly(inMonth(said.today, said.shift, number));
    },
  },
  {
    name: 'last, this or next week, month or year',
    pattern: SHIFTED_PERIOD,
    examples: { 'next week': '2027-01-11', 'este mes': '2027-01-31' },
    read({ line, today, start, period, shift }) {
      const day = period === 'day' ? null : move(today, shift ?? 0, period);
      if (!day) {
        return null;
      }
      const range = period === 'month' ? monthOf(day) : weekOf(day, 'monday');
      // "The rent for last month" was paid today.
      const isSubject = period !== 'week' && /^(for|de|del)$/.test(line.word(start - 1));
      return { past: isSubject ? today : day, future: shift === 0 ? range.to : range.from };
    },
  },
];
