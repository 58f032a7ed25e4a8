import {
  addDays,
  addMonths,
  type Day,
  dayParts,
  type DayRange,
  makeDay,
  monthOf,
  weekOf,
} from '../../calendar/days';
import { moneyMonthOf } from '../../money/months';
import type { Span } from '../clause';
import { readDate } from '../dates/read-date';
import { move } from '../dates/when';
import type { CaptureContext } from '../entries';
import type { Line } from '../line';
import { readCount, readNumber } from '../numbers';
import type { Found } from '../phrases';

/** A question, and whether it looks ahead. */
interface Asking {
  line: Line;
  context: CaptureContext;
  isAhead: boolean;
}

type PeriodRule = (asking: Asking, index: number) => Found<DayRange> | null;

const MAX_YEARS_BACK = 50;

function yearOf(year: number): DayRange {
  return { from: makeDay(year, 1, 1), to: makeDay(year, 12, 31) };
}

/** The user's own weeks and, for money, their months from payday to payday. */
function shifted({ context, isAhead }: Asking, period: string, shift: number): DayRange | null {
  const { today, weekStart = 'monday', monthStartDay = 1 } = context;
  switch (period) {
    case 'week':
      return weekOf(addDays(today, 7 * shift), weekStart);
    case 'month':
      return moneyMonthOf(today, isAhead ? 1 : monthStartDay, shift);
    case 'year':
      return yearOf(dayParts(today).year + shift);
    default:
      return null;
  }
}

function yearAt({ line, context }: Asking, index: number): number | null {
  const year = /^\d{4}$/.test(line.word(index)) ? Number(line.word(index)) : 0;
  const ago = dayParts(context.today).year - year;
  return ago >= -1 && ago <= MAX_YEARS_BACK ? year : null;
}

/** "The last 30 days", "the past week", "los próximos 3 días". Today is one of them. */
const rolling: PeriodRule = ({ line, context }, index) => {
  const isPlural = /^(ultim|proxim)[oa]s$/.test(line.word(index));
  const shift = isPlural
    ? Number(line.word(index).startsWith('p')) * 2 - 1
    : line.findNumber('shift', index)?.value;
  const count = shift ? readNumber(line, index + 1) : null;
  const period = shift && line.find('period', count?.end ?? index + 1);
  if (!period || !(count ?? line.word(index) === 'past')) {
    return null;
  }
  const { today } = context;
  const far = move(today, shift * Math.ceil(count?.value ?? 1), period.value);
  const near = far && addDays(far, -shift);
  const value = near && (shift < 0 ? { from: near, to: today } : { from: today, to: near });
  return value && { value, end: period.end };
};

/** "Last month", "el año pasado", "this week's", "del mes". */
const calendar: PeriodRule = (asking, index) => {
  const { line } = asking;
  const before = line.findNumber('shift', index);
  const period = line.find('period', before?.end ?? index);
  const after = period && !before ? line.findNumber('shift', period.end) : null;
  const isThis = /^(the|my|el|del|la|mi)$/.test(line.word(index - 1));
  const shift = (before ?? after)?.value ?? (isThis ? 0 : null);
  const value = period && shift !== null && shifted(asking, period.value, shift);
  return value ? { value, end: (after ?? period).end } : null;
};

/** "Two months ago" and "hace dos semanas" are the whole month and week. */
const ago: PeriodRule = (asking, index) => {
  const { line } = asking;
  const start = line.skip('agoBefore', index);
  const count = readCount(line, start);
  const period = count && line.find('period', count.end);
  const end = period && line.skip('ago', period.end);
  const isSaid = end && (start > index || end > period.end) && Number.isInteger(count.value);
  const value = isSaid && shifted(asking, period.value, -count.value);
  return value ? { value, end } : null;
};

/** "Last quarter", "este trimestre", "Q3". */
const quarter: PeriodRule = ({ line, context }, index) => {
  const before = line.findNumber('shift', index);
  const at = before?.end ?? index;
  const isNumbered = line.word(at) === 'q' && /^[1-4]$/.test(line.word(at + 1));
  if (!isNumbered && !/^(quarter|trimestre)$/.test(line.word(at))) {
    return null;
  }
  const after = line.findNumber('shift', at + 1);
  const { year, month } = dayParts(context.today);
  const current = Math.floor((month - 1) / 3);
  const shift = isNumbered
    ? -((current + 5 - Number(line.word(at + 1))) % 4)
    : ((before ?? after)?.value ?? 0);
  const from = addMonths(makeDay(year, 1, 1), 3 * (current + shift));
  const value = { from, to: addDays(addMonths(from, 3), -1) };
  return { value, end: isNumbered ? at + 2 : (after?.end ?? at + 1) };
};

/** "Year to date", "YTD". */
const toDate: PeriodRule = (asking, index) => {
  const { line, context } = asking;
  const isSpelled = line.word(index + 1) === 'to' && line.word(index + 2) === 'date';
  const period = isSpelled ? line.word(index) : { ytd: 'year', mtd: 'month' }[line.word(index)];
  const whole = period && shifted(asking, period, 0);
  return whole
    ? { value: { ...whole, to: context.today }, end: index + (isSpelled ? 3 : 1) }
    : null;
};

/** "In March", "diciembre de 2026", "2026". */
const named: PeriodRule = (asking, index) => {
  const { line, context, isAhead } = asking;
  const month = line.findNumber('month', index);
  const isVerb = line.word(index) === 'may' && line.word(index + 1) === 'i';
  const yearStart = month ? line.skip('dateGlue', month.end) : index;
  const year = yearAt(asking, yearStart);
  if (!month || isVerb) {
    return year ? { value: yearOf(year), end: index + 1 } : null;
  }
  const now = dayParts(context.today);
  const nearest =
    now.year + (isAhead ? Number(month.value < now.month) : -Number(month.value > now.month));
  return {
    value: monthOf(makeDay(year ?? nearest, month.value, 1)),
    end: year ? yearStart + 1 : month.end,
  };
};

const dated: PeriodRule = ({ line, isAhead }, index) => {
  const date = readDate(line, index);
  if (!date) {
    return null;
  }
  const from: Day = isAhead ? date.value.future : date.value.past;
  const isWeekend = line.words
    .slice(index, date.end)
    .some((_, at) => line.find('weekend', index + at));
  return { value: { from, to: isWeekend ? addDays(from, 1) : from }, end: date.end };
};

/** By the rule that takes in most words, and of equals the earlier: "last month" is no single day. */
const onePeriod: PeriodRule = (asking, index) =>
  [rolling, calendar, ago, quarter, toDate, named, dated]
    .map((rule) => rule(asking, index))
    .reduce((best, next) => ((next?.end ?? 0) > (best?.end ?? 0) ? next : best));

/** The days that a question names: one period, two with "to" or "and" between, or one after "since". */
export function periodIn(asking: Asking): (Span & { range: DayRange }) | null {
  const { line, context } = asking;
  for (let start = 0; start < line.words.length; start++) {
    const first = onePeriod(asking, start);
    if (!first) {
      continue;
    }
    const lead = line.words.slice(Math.max(0, start - 2), start + 1).join(' ');
    const isJoined = /^(to|and|through|until|a|al|y|hasta)$/.test(line.word(first.end));
    const last = isJoined && onePeriod(asking, line.skip('dateGlue', first.end + 1));
    const { from, to } = first.value;
    if (last && last.value.to >= from) {
      return { range: { from, to: last.value.to }, start, end: last.end };
    }
    const isSince = /\b(since|desde)\b/.test(lead);
    const isUntil = asking.isAhead && /\b(by|until|before|hasta)\b/.test(lead);
    const range = { from: isUntil ? context.today : from, to: isSince ? context.today : to };
    return { range, start, end: first.end };
  }
  return null;
}
