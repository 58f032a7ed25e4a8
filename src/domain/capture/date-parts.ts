import { readCurrency } from './amounts';
import type { Line } from './line';
import { readCount, readNumber } from './numbers';
import { once } from './once';
import type { Role } from './words/roles';

/** One meaningful word of a date. A run of letters, such as `NM` for "4 July", is its shape. */
export interface DatePart {
  letter: string;
  value: string;
  start: number;
  end: number;
  /** Written as a day of the month: "21st", "el 21". */
  ordinal: boolean;
}

const LETTERS: [Role, string][] = [
  ['day', 'D'],
  ['weekend', 'K'],
  ['weekday', 'W'],
  ['month', 'M'],
  ['period', 'P'],
  ['endOf', 'E'],
  ['shift', 'S'],
  ['ago', 'A'],
  ['agoBefore', 'B'],
  ['within', 'I'],
  ['fromNow', 'F'],
];
const MAX_PARTS = 5;

function readNumberPart(line: Line, start: number): DatePart | null {
  const word = line.findNumber('number', start);
  const tens = word && word.value >= 20 && word.value % 10 === 0 ? word : null;
  const ordinal = line.findNumber('ordinal', tens?.end ?? start);
  if (ordinal) {
    const value = String((tens?.value ?? 0) + ordinal.value);
    return { letter: 'N', value, start, end: ordinal.end, ordinal: true };
  }
  const digits = /^\d+$/.test(line.word(start)) && !line.find('scale', start + 1);
  const count = digits
    ? { value: Number(line.word(start)), end: start + 1 }
    : readCount(line, start);
  if (!count || !Number.isInteger(count.value) || readCurrency(line, count.end)) {
    return null;
  }
  if (!digits && !readNumber(line, start) && !line.find('period', count.end)) {
    return null;
  }
  const end = line.tokens[count.end]?.glued ? line.skip('ordinalEnding', count.end) : count.end;
  const marked = end > count.end || line.find('dayArticle', start - 1) !== null;
  return { letter: 'N', value: String(count.value), start, end, ordinal: marked };
}

const numberParts = once((_: Line) => new Map<number, DatePart | null>());

function readPart(line: Line, start: number, parts: DatePart[]): DatePart | null {
  // "Ago" is also August, and which one depends on what came before.
  const afterPeriod = parts.at(-1)?.letter === 'P';
  for (const [role, letter] of line.senses[start]?.length ? LETTERS : []) {
    const found = line.find(role, start);
    // "Last month's rent" names the rent, not the day it was paid.
    const owns =
      role === 'period' &&
      /['’]/.test(line.slice(start, start + 1)) &&
      line.word(start + 1) !== 'time';
    if (found && !owns && !(role === 'month' && afterPeriod) && !(role === 'within' && parts[0])) {
      return { letter, ...found, start, ordinal: false };
    }
  }
  const short = line.find('shortWeekday', start);
  const isLed = parts.length > 0 || line.find('dateLead', start - 1);
  const closes =
    short &&
    (short.end === line.words.length ||
      line.word(short.end) === '#' ||
      line.find('priority', short.end) ||
      /^at \d/.test(line.slice(short.end, Math.min(short.end + 2, line.words.length))));
  if (short && (closes || (isLed && line.word(start - 1) !== 'the'))) {
    return { letter: 'W', ...short, start, ordinal: false };
  }
  // A run of numbers would otherwise be read again from each of them.
  const known = numberParts(line);
  if (!known.has(start)) {
    known.set(start, readNumberPart(line, start));
  }
  return known.get(start) ?? null;
}

export function readDateParts(line: Line, index: number): DatePart[] {
  const parts: DatePart[] = [];
  let position = index;
  while (parts.length < MAX_PARTS) {
    const part = readPart(line, position, parts);
    const last = parts.at(-1);
    const isMark = /^[.,]$/.test(line.word(position)) && /[MNW]/.test(last?.letter ?? '');
    // No date has three numbers in a row.
    if (part?.letter === 'N' && last?.letter === 'N' && parts.at(-2)?.letter === 'N') {
      break;
    }
    if (part) {
      parts.push(part);
      position = part.end;
    } else if (last && position < last.end + 2 && (isMark || line.find('dateGlue', position))) {
      position++;
    } else {
      break;
    }
  }
  return parts;
}
