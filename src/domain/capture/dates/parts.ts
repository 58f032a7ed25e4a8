import { readCurrency } from '../amounts';
import { merchantEnd } from '../digit-names';
import type { Line } from '../line';
import { readCount, readNumber } from '../numbers';
import { once } from '../once';
import type { Role } from '../words/roles';

/** The roles of the words that dates are made of. A word with several takes the earliest here. */
const PART_ROLES = [
  'day',
  'weekend',
  'weekday',
  'month',
  'period',
  'endOf',
  'partOf',
  'shift',
  'ago',
  'agoBefore',
  'within',
  'fromNow',
] as const satisfies Role[];

export type PartKind = (typeof PART_ROLES)[number] | 'number';

/** One meaningful word of a date. "The 4th of July" has two: a `number` and a `month`. */
export interface DatePart {
  kind: PartKind;
  value: string;
  start: number;
  end: number;
  /** Written as a day of the month: "21st", "el 21". */
  ordinal: boolean;
}

const MAX_PARTS = 5;
/** "The", "of" or a comma may stand between two parts. */
const MAX_GLUE_WORDS = 2;

function readOrdinalWord(line: Line, start: number): DatePart | null {
  const word = line.findNumber('number', start);
  const tens = word && word.value >= 20 && word.value % 10 === 0 ? word : null;
  const ordinal = line.findNumber('ordinal', tens?.end ?? start);
  const value = String((tens?.value ?? 0) + (ordinal?.value ?? 0));
  return ordinal && { kind: 'number', value, start, end: ordinal.end, ordinal: true };
}

function readCardinal(line: Line, start: number): DatePart | null {
  const digits = /^\d+$/.test(line.word(start)) && !line.find('scale', start + 1);
  const count = digits
    ? { value: Number(line.word(start)), end: start + 1 }
    : readCount(line, start);
  if (!count || !Number.isInteger(count.value) || readCurrency(line, count.end)) {
    return null;
  }
  const isArticle = !digits && !readNumber(line, start);
  if ((isArticle && !line.find('period', count.end)) || (digits && merchantEnd(line, start))) {
    return null;
  }
  const end = line.tokens[count.end]?.glued ? line.skip('ordinalEnding', count.end) : count.end;
  const ordinal = end > count.end || line.find('dayArticle', start - 1) !== null;
  return { kind: 'number', value: String(count.value), start, end, ordinal };
}

// A run of numbers would otherwise be read again from each of them.
const numberParts = once((_: Line) => new Map<number, DatePart | null>());

export function readNumberPart(line: Line, start: number): DatePart | null {
  const known = numberParts(line);
  if (!known.has(start)) {
    known.set(start, readOrdinalWord(line, start) ?? readCardinal(line, start));
  }
  return known.get(start) ?? null;
}

function canPlay(role: PartKind, line: Line, start: number, before: DatePart[]): boolean {
  switch (role) {
    // "Ago" is also August.
    case 'month':
      return before.at(-1)?.kind !== 'period';
    // "Last month's rent" names the rent, not the day it was paid.
    case 'period':
      return !/['’]/.test(line.slice(start, start + 1)) || line.word(start + 1) === 'time';
    case 'within':
    case 'partOf':
      return before.length === 0;
    default:
      return true;
  }
}

/** "Sat" and "sun" are days after "on" or at the end of a line, and never after "the". */
function readShortWeekday(line: Line, start: number, before: DatePart[]): DatePart | null {
  const short = line.find('shortWeekday', start);
  if (!short || line.word(start - 1) === 'the') {
    return null;
  }
  const isLed = before.length > 0 || line.find('dateLead', start - 1);
  const closes =
    short.end === line.words.length ||
    line.word(short.end) === '#' ||
    line.find('priority', short.end) ||
    (line.word(short.end) === 'at' && /^\d/.test(line.word(short.end + 1)));
  const isAcronym = /^[A-Z]+$/.test(line.slice(start, short.end)) && /[a-z]/.test(line.text);
  return isLed || (closes && !isAcronym)
    ? { kind: 'weekday', ...short, start, ordinal: false }
    : null;
}

function readPart(line: Line, start: number, before: DatePart[]): DatePart | null {
  for (const kind of line.senses[start]?.length ? PART_ROLES : []) {
    const found = line.find(kind, start);
    if (found && canPlay(kind, line, start, before)) {
      return { kind, ...found, start, ordinal: false };
    }
  }
  return readShortWeekday(line, start, before) ?? readNumberPart(line, start);
}

function isGlue(line: Line, position: number, last: DatePart): boolean {
  const isMark =
    /^[.,]$/.test(line.word(position)) && ['month', 'number', 'weekday'].includes(last.kind);
  return (
    position < last.end + MAX_GLUE_WORDS && (isMark || line.find('dateGlue', position) !== null)
  );
}

/** The run of parts that starts at `index`, of which a rule may use only the first few. */
export function readDateParts(line: Line, index: number): DatePart[] {
  const parts: DatePart[] = [];
  let position = index;
  while (parts.length < MAX_PARTS) {
    const part = readPart(line, position, parts);
    const last = parts.at(-1);
    // No date has three numbers in a row.
    if ([parts.at(-2), last, part].every((each) => each?.kind === 'number')) {
      break;
    }
    if (part) {
      parts.push(part);
      position = part.end;
    } else if (last && isGlue(line, position, last)) {
      position++;
    } else {
      break;
    }
  }
  return parts;
}
