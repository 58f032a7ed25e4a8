import { cached } from '../cached';
import { writesMonthFirst } from '../calendar/date-order';
import { addDays, makeDay, type Day, daysBetween, FIRST_DAY, isDay } from '../calendar/days';
import { fold } from '../text';
import { type Answers, ask, type Job } from './reading';

type Order = NonNullable<Answers['date-order']>;

/** English, Spanish, German, French, Portuguese, Italian and Dutch. */
const MONTHS = [
  'jan|ene|gen',
  'feb|fev',
  'mar|mrz|mrt|maa|maer',
  'apr|abr|avr',
  'may|mai|mag|mei',
  'jun|juin|giu',
  'jul|juil|lug',
  'aug|ago|aou',
  'sep|set',
  'oct|okt|out|ott',
  'nov',
  'dec|dic|dez',
].map((starts) => new RegExp(`^(?:${starts})[a-z]{0,7}$`));
const MAX_DATE_LENGTH = 60;
const TIME = /(?:t|\b)(\d{1,2}):(\d\d)(?::(\d\d))?(?:[.,]\d+)?\s*(?:([ap])\.?\s?m\b)?.*$/;
const LEADING_TIME =
  /^(\d{1,2}:\d\d(?::\d\d)?(?: ?[ap]\.? ?m\b\.?| ?h(?:rs?)?\b)?)[\s,]+(?:- |on )?(.*\d.*)$/i;
const NUMERIC = /^(\d{1,4}) ?([-/. ]) ?(\d{1,2}) ?[-/.' ] ?(\d{1,4})\.?$/;
const NAMED = /^(?:[a-z]+\W+)??(?:(\d{1,4})\W*([a-z]{3,})|([a-z]{3,})\W*(\d{1,2})\b)\W*(\d{1,4})$/;
const CENTURY_PIVOT = 70;

function withTimeLast(cell: string): string {
  return cell.replace(LEADING_TIME, '$2 $1');
}

function dayOf(year: string, month: string | number, dayOfMonth: string): Day | null {
  const century = Number(year) < CENTURY_PIVOT ? 2000 : 1900;
  const fullYear = year.length > 2 ? year : century + Number(year);
  const day = `${fullYear}-${String(month).padStart(2, '0')}-${dayOfMonth.padStart(2, '0')}`;
  return isDay(day) ? day : null;
}

function namedDay(text: string): Day | null {
  const bare = text.replace(/\b(?:del?|of|at|a las)\b|(\d)(?:st|nd|rd|th)\b/g, '$1').trim();
  const [, before, nameAfter, nameFirst, after, last = ''] = NAMED.exec(bare) ?? [];
  const month = MONTHS.findIndex((names) => names.test(nameAfter ?? nameFirst ?? '')) + 1;
  const first = before ?? after ?? '';
  if (first.length === 4) {
    return dayOf(first, month, last);
  }
  return dayOf(last, month, first);
}

/** The date as written, whatever time or zone stands beside it. `order` matters only where it is open. */
export function readDay(cell: string, order: Order): Day | null {
  if (cell.length < 5 || cell.length > MAX_DATE_LENGTH || !/\d/.test(cell)) {
    return null;
  }
  const text = fold(withTimeLast(cell))
    .replace(/\[.*/, '')
    .replace(TIME, '')
    .replace(/^[\s']+|[\s,'-]+$|z$/g, '');
  const [, year, month = '', dayOfMonth = ''] = /^(\d{4})(\d\d)(\d\d)(?:\d{6})?$/.exec(text) ?? [];
  if (year) {
    // No month is 19 or 20, so 20122026 can only end with its year.
    const spaced = text.replace(/^(\d\d)(\d\d)(19\d\d|20\d\d)$/, '$1/$2/$3');
    return dayOf(year, month, dayOfMonth) ?? (spaced === text ? null : readDay(spaced, order));
  }
  const [, first, , second = '', third = ''] = NUMERIC.exec(text.replace(/^[a-z]+\W+/, '')) ?? [];
  if (first === undefined) {
    return namedDay(text);
  }
  if (first.length === 4 || (order === 'ymd' && first.length === 2 && third.length === 2)) {
    return dayOf(first, second, third);
  }
  if (order === 'ymd' || (third.length === 1 && !text.includes("'"))) {
    return null;
  }
  return order === 'dmy' ? dayOf(third, second, first) : dayOf(third, first, second);
}

export function looksLikeDate(cell: string): boolean {
  return (readDay(cell, 'dmy') ?? readDay(cell, 'mdy')) !== null;
}

export function readSecondOfDay(cell: string): number {
  const [, hour = 0, minute = 0, second = 0, half] = TIME.exec(cell.toLowerCase()) ?? [];
  const hours = half ? (Number(hour) % 12) + (half === 'p' ? 12 : 0) : Number(hour);
  return hours * 3600 + Number(minute) * 60 + Number(second);
}

/** Spreadsheets count days from the end of 1899. */
export function serialDay(serial: number): Day {
  return addDays(makeDay(1899, 12, 30), Math.floor(serial));
}

/** A date that a spreadsheet saved without its format: 1982 to 2064. */
export function isSerialDay(cell: string): boolean {
  return /^[345]\d{4}(?:[.,]\d+)?$/.test(cell);
}

function spanOf(days: (Day | null)[]): number {
  const sorted = days.filter((day) => day !== null).sort();
  return daysBetween(sorted[0] ?? FIRST_DAY, sorted.at(-1) ?? FIRST_DAY);
}

function chooseOrder(job: Job, cells: string[]): Order {
  const open = [
    ...new Set(cells.map((cell) => withTimeLast(cell).replace(/[ ,]+\d+:.*/, ''))),
  ].filter((cell) => !/^\d{4}\D/.test(cell));
  const readings = (['dmy', 'mdy', 'ymd'] as const).map((order) => {
    const days = open.map((cell) => readDay(cell, order));
    return { order, days, count: days.filter(Boolean).length };
  });
  const most = Math.max(...readings.map(({ count }) => count));
  // A file that mixes day-first and month-first dates has no right reading, so it is asked too.
  const fitting = readings.filter(
    ({ order, days, count }) =>
      count === most ||
      (order !== 'ymd' &&
        days.some(
          (day, at) => day && readings.some((best) => best.count === most && !best.days[at]),
        )),
  );
  // 24/01/15 may start with its year, but that is likely only if it brings the dates closer together.
  const possible = fitting.filter(
    (reading) =>
      reading.order !== 'ymd' ||
      fitting.every((other) => other === reading || spanOf(reading.days) < spanOf(other.days)),
  );
  const local = writesMonthFirst(job.region) ? 'mdy' : 'dmy';
  const likeliest = possible.filter(({ count }) => count === most).map(({ order }) => order);
  const guess =
    (['ymd', local] as const).find((order) => likeliest.includes(order)) ?? likeliest[0];
  const differs = (at: number): boolean => new Set(possible.map(({ days }) => days[at])).size > 1;
  const telling = open.findIndex((_, at) => differs(at));
  if (telling < 0) {
    job.used['date-order'] = possible.length === 1 ? guess : undefined;
    return guess ?? local;
  }
  const options = possible.map(({ order, days }) => ({
    value: order,
    result: days[telling] ?? '',
  }));
  return ask(job, { topic: 'date-order', example: open[telling] ?? '', options }, guess ?? local);
}

/** Works out the order of day and month from all of a file's dates, or asks. */
export function dayReader(job: Job, cells: string[]): (cell: string) => Day | null {
  const order = chooseOrder(job, cells);
  return cached((cell) =>
    isSerialDay(cell) ? serialDay(Number(cell.slice(0, 5))) : readDay(cell, order),
  );
}
