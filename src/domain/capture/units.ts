import type { Repeat } from '../calendar/repeat';
import { type Amount, readAmount } from './amounts';
import { findCategories } from './categories';
import { readDate, readLedDate } from './dates/read-date';
import type { When } from './dates/when';
import type { Line } from './line';
import { readNumber } from './numbers';
import { once } from './once';
import type { Found } from './phrases';
import { type Clock, readDuration, readRepeat, readTime } from './times';
import type { Role } from './words/roles';

type Meaning =
  | { kind: 'date'; when: When }
  | { kind: 'time'; clock: Clock }
  | { kind: 'partOfDay'; half: string }
  | { kind: 'repeat'; repeat: Repeat }
  | { kind: 'duration'; minutes: number }
  | { kind: 'sets'; sets: number; reps: number }
  | { kind: 'amount'; amount: Amount }
  | { kind: 'words' };

/** A run of tokens with one meaning. Only `words` have roles. */
export type Unit = Meaning & { start: number; end: number; roles: Role[] };
export type UnitOf<Kind extends Unit['kind']> = Extract<Unit, { kind: Kind }>;

const MAX_SETS = 30;
const TIME_ONLY_ROLES: Role[] = ['timeLead', 'beforeHour'];

const hasExercise = once((line: Line): boolean =>
  line.words.some(
    (_, at) => line.find('exercise', at) ?? /^(kg|lb)$/.test(line.find('measure', at)?.value ?? ''),
  ),
);

function readSets(line: Line, index: number): Found<Meaning> | null {
  const count = (at: number): Found<number> | null => {
    const digits = /^\d+$/.test(line.word(at));
    return digits ? { value: Number(line.word(at)), end: at + 1 } : readNumber(line, at);
  };
  const sets = count(index);
  const word = sets && (line.find('sets', sets.end) ?? line.find('by', sets.end));
  const reps = word && count(word.end);
  if (!sets || !reps || sets.value > MAX_SETS || !Number.isInteger(sets.value + reps.value)) {
    return null;
  }
  // "Compré 2 por 30" is a price, so "por" and "by" need an exercise nearby.
  const isCertain = line.find('sets', sets.end) || line.find('reps', reps.end);
  const value: Meaning = { kind: 'sets', sets: sets.value, reps: reps.value };
  return isCertain || hasExercise(line) ? { value, end: line.skip('reps', reps.end) } : null;
}

function as<Value>(
  found: Found<Value> | null,
  meaning: (value: Value) => Meaning,
): Found<Meaning> | null {
  return found && { value: meaning(found.value), end: found.end };
}

function readQuantity(line: Line, index: number, before: Unit[]): Found<Meaning> | null {
  // After "3 by 8", "at 20" is a weight.
  const isLifting = before.slice(-4).some(({ kind }) => kind === 'sets');
  return (
    as(readRepeat(line, index), (repeat) => ({ kind: 'repeat', repeat })) ??
    as(readLedDate(line, index), (when) => ({ kind: 'date', when })) ??
    as(isLifting ? null : readTime(line, index), (clock) => ({ kind: 'time', clock })) ??
    as(line.find('partOfDay', index), (half) => ({ kind: 'partOfDay', half })) ??
    as(readDuration(line, index), (minutes) => ({ kind: 'duration', minutes })) ??
    readSets(line, index) ??
    as(readAmount(line, index), (amount) => ({ kind: 'amount', amount }))
  );
}

/** Where digits belong to a name: "7 Eleven", "PS5". */
function nameEnd(line: Line, index: number): number | null {
  const isNumber = /^\d/.test(line.word(index)) || line.find('number', index);
  const [merchant] = isNumber ? findCategories(line.words.slice(index, index + 2), 'en') : [];
  if (merchant?.start === 0 && merchant.end === 2) {
    return index + 2;
  }
  const previous = line.word(index - 1);
  if (isNumber && findCategories([previous, line.word(index)], 'es')[0]?.end === 2) {
    return index + 1;
  }
  if (isNumber && line.tokens[index + 1]?.glued && /^(st|nd|rd|th)$/.test(line.word(index + 1))) {
    return readDate(line, index) ? null : index + 2;
  }
  const isCode = /^\d+$/.test(line.word(index)) && /^[a-z]{1,3}$/.test(previous);
  return isCode && line.tokens[index]?.glued ? index + 1 : null;
}

export function readUnits(line: Line): Unit[] {
  const units: Unit[] = [];
  for (let start = 0; start < line.words.length;) {
    // Outside a time, "a la" and "20 to" are two words each: "a la Visa", "gave 20 to Ana".
    const senses = (line.senses[start] ?? []).filter(
      ({ value, end }) => !TIME_ONLY_ROLES.includes(value.role) || end === start + 1,
    );
    const name = nameEnd(line, start);
    const quantity = name ? null : readQuantity(line, start, units);
    const phraseEnd = name ?? senses[0]?.end ?? start + 1;
    if (quantity && quantity.end >= phraseEnd) {
      units.push({ ...quantity.value, start, end: quantity.end, roles: [] });
    } else {
      const roles = senses.filter(({ end }) => end === phraseEnd).map(({ value }) => value.role);
      units.push({ kind: 'words', start, end: phraseEnd, roles });
    }
    start = units.at(-1)?.end ?? line.words.length;
  }
  return units;
}
