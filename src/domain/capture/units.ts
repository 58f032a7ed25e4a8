import type { Repeat } from '../calendar/repeat';
import { type Amount, readAmount } from './amounts';
import { findCategories } from './categories';
import { readDate, readLedDate } from './dates/read-date';
import type { When } from './dates/when';
import { merchantEnd } from './digit-names';
import { readInstalmentCount, readInstalmentPrice } from './instalments';
import type { Line } from './line';
import { readSharingWords, type SharingWords } from './people';
import type { Found } from './phrases';
import { readRepeat } from './repeats';
import { readSetFigures, type SetFigures } from './set-figures';
import { readSurcharge } from './surcharges';
import { type Clock, readDuration, readStopwatch, readTime } from './times';
import type { Role } from './words/roles';

type Meaning =
  | { kind: 'date'; when: When }
  | { kind: 'time'; clock: Clock }
  | { kind: 'partOfDay'; half: string }
  | { kind: 'repeat'; repeat: Repeat }
  | { kind: 'duration'; minutes: number }
  | { kind: 'surcharge'; percent: number }
  | { kind: 'instalments'; count: number }
  | ({ kind: 'sharing' } & SharingWords)
  | ({ kind: 'sets' } & SetFigures)
  | { kind: 'amount'; amount: Amount }
  | { kind: 'words' };

/** A run of tokens with one meaning. Only `words` have roles. */
export type Unit = Meaning & { start: number; end: number; roles: Role[] };
export type UnitOf<Kind extends Unit['kind']> = Extract<Unit, { kind: Kind }>;

/** Outside their own quantity these are plain words: "a la Visa", "gave 20 to Ana". */
const QUANTITY_ONLY_ROLES: Role[] = ['timeLead', 'beforeHour', 'ofTheMonth'];

function as<Value>(
  found: Found<Value> | null,
  meaning: (value: Value) => Meaning,
): Found<Meaning> | null {
  return found && { value: meaning(found.value), end: found.end };
}

function readQuantity(line: Line, index: number, before: Unit[]): Found<Meaning> | null {
  // After "3 by 8" or "8 reps", "at 20" is a weight.
  const isLifting = before
    .slice(-4)
    .some(({ kind, roles }) => kind === 'sets' || roles.includes('reps'));
  return (
    as(readInstalmentPrice(line, index), (amount) => ({ kind: 'amount', amount })) ??
    as(readInstalmentCount(line, index), (count) => ({ kind: 'instalments', count })) ??
    as(readSharingWords(line, index), (words) => ({ kind: 'sharing', ...words })) ??
    as(readRepeat(line, index), (repeat) => ({ kind: 'repeat', repeat })) ??
    as(readSurcharge(line, index), (percent) => ({ kind: 'surcharge', percent })) ??
    as(readSetFigures(line, index), (sets) => ({ kind: 'sets', ...sets })) ??
    as(readLedDate(line, index), (when) => ({ kind: 'date', when })) ??
    as(readStopwatch(line, index), (minutes) => ({ kind: 'duration', minutes })) ??
    as(isLifting ? null : readTime(line, index), (clock) => ({ kind: 'time', clock })) ??
    as(line.find('partOfDay', index), (half) => ({ kind: 'partOfDay', half })) ??
    as(readDuration(line, index), (minutes) => ({ kind: 'duration', minutes })) ??
    as(readAmount(line, index), (amount) => ({ kind: 'amount', amount }))
  );
}

/** Where digits belong to a name: "7 Eleven", "PS5", "5th Avenue". */
function nameEnd(line: Line, index: number): number | null {
  if (!/^\d/.test(line.word(index)) && !line.find('number', index)) {
    return null;
  }
  const merchant = merchantEnd(line, index);
  if (merchant) {
    return merchant;
  }
  const previous = line.word(index - 1);
  if (findCategories([previous, line.word(index)], 'es')[0]?.end === 2) {
    return index + 1;
  }
  if (line.tokens[index + 1]?.glued && /^(st|nd|rd|th)$/.test(line.word(index + 1))) {
    return (readRepeat(line, index) ?? readDate(line, index)) ? null : index + 2;
  }
  const isTimes = previous === 'x' && line.mentions('exercise');
  const isCode = /^\d+$/.test(line.word(index)) && /^[a-z]{1,3}$/.test(previous) && !isTimes;
  return isCode && line.tokens[index]?.glued ? index + 1 : null;
}

export function readUnits(line: Line): Unit[] {
  const units: Unit[] = [];
  for (let start = 0; start < line.words.length;) {
    const senses = (line.senses[start] ?? []).filter(
      ({ value, end }) => !QUANTITY_ONLY_ROLES.includes(value.role) || end === start + 1,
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
