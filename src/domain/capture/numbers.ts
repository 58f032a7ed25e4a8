import { parseDecimal } from '../decimal';
import type { Line } from './line';
import type { Found } from './phrases';

export interface Numeral extends Found<number> {
  /** The digits as written, when they are the whole number. */
  digits: string | null;
}

const DIGITS = /^[\d.,]*\d$/;

function readDigits(line: Line, index: number): Numeral | null {
  let digits = line.word(index);
  if (!DIGITS.test(digits)) {
    return null;
  }
  let end = index + 1;
  // Spaces may group thousands, as in "40 000".
  while (/^[1-9]\d{0,2}( \d{3})*$/.test(digits) && /^\d{3}([.,]\d\d?)?$/.test(line.word(end))) {
    if (!/^\d+\s\d/.test(line.slice(end - 1, end + 1))) {
      break;
    }
    digits += ` ${line.word(end++)}`;
  }
  // Spain writes decimals with an apostrophe too.
  if (/^\d+['’]\d\d?$/.test(line.slice(index, end))) {
    digits = line.slice(index, end).replace(/['’]/, line.setting.marks.decimal);
  }
  const parsed = parseDecimal(digits, 3, line.setting.marks);
  return parsed.ok ? { value: parsed.value / 1000, end, digits } : null;
}

/** A number word, or "un" where it ends a larger number or counts a scale. */
function readWord(line: Line, index: number, inside: boolean): Found<number> | null {
  const one = line.find('one', index);
  const counts = one && (inside ? line.language === 'es' : line.find('scale', one.end));
  return line.findNumber('number', index) ?? (counts ? { value: 1, end: one.end } : null);
}

/** The largest value that may follow within one group: 9 after "twenty", 99 after "ciento". */
function roomAfter(value: number): number {
  if (value >= 1000) {
    return 999;
  }
  if (value >= 100 && value % 100 === 0) {
    return 99;
  }
  return value >= 20 && value % 10 === 0 ? 9 : 0;
}

/** Words and digits multiplied by scales: "two hundred and six", "15 mil 500", "half a million". */
function readWhole(line: Line, index: number): Numeral | null {
  const literal = readDigits(line, index);
  const fraction = line.findNumber('fraction', index);
  const first =
    fraction && line.find('scale', fraction.end) ? fraction : readWord(line, index, false);
  const opening = literal ?? first;
  if (!opening && (!line.find('scale', index) || line.word(index).length < 3)) {
    return null;
  }
  const closed: number[] = [];
  let group = opening?.value ?? 0;
  let end = opening?.end ?? index;
  // A recogniser may leave half of a Spanish number in words: "30 y cinco", "200 cincuenta".
  let room = literal && (line.language !== 'es' || group >= 1000) ? 0 : roomAfter(group);
  let lastScale = 1;
  for (;;) {
    const scale = line.findNumber('scale', end);
    const part = line.findNumber('andFraction', end);
    // "Mil" needs no "un", even after "millones".
    const isBareThousand = scale?.value === 1000 && group === 0 && lastScale > 1000;
    if (scale && (group > 0 || scale.value > lastScale || isBareThousand)) {
      while (scale.value >= 1000 && (closed.at(-1) ?? Infinity) < scale.value) {
        group += closed.pop() ?? 0;
      }
      group = (end === index || isBareThousand ? 1 : group) * scale.value;
      if (scale.value >= 1000) {
        closed.push(group);
        group = 0;
      }
      lastScale = scale.value;
      // Nothing is added to "a dozen" or to "5k", as in "5k 28 min".
      room = scale.value === 12 || line.word(end) === 'k' ? 0 : Math.min(scale.value - 1, 999);
      end = scale.end;
      continue;
    }
    if (part) {
      group += part.value * (group === 0 || lastScale === 12 ? lastScale : 1);
      room = 0;
      end = part.end;
      continue;
    }
    const joined = line.skip('numberAnd', end);
    const isHalfSpelled = (joined > end || group >= 100) && !literal && line.language === 'es';
    const digits = lastScale > 1 || isHalfSpelled ? readDigits(line, joined) : null;
    const next = digits ?? readWord(line, joined, true);
    // In "mil y un café" the "un" starts the next thing bought.
    const isArticle = line.find('one', joined) && (literal ?? (room > 9 && joined > end));
    const isApart = literal?.end === end && group < 100 !== joined > end;
    if (!next || next.value > room || next.value === 0 || isArticle || isApart) {
      break;
    }
    group += next.value;
    room = digits ? 0 : roomAfter(next.value);
    end = next.end;
  }
  const value = closed.reduce((sum, part) => sum + part, group);
  return { value, end, digits: literal?.end === end ? literal.digits : null };
}

/** What follows "point": "zero three", "seventy-one", "5". */
function readDecimals(line: Line, index: number): Found<string> | null {
  let value = '';
  let end = index;
  while (value.length < 3) {
    const tens = (line.findNumber('number', end)?.value ?? 0) >= 20;
    const next = tens ? readWhole(line, end) : line.findNumber('number', end);
    if (/^\d+$/.test(line.word(end))) {
      return { value: value + line.word(end), end: end + 1 };
    }
    if (!next || !Number.isInteger(next.value)) {
      break;
    }
    value += String(next.value);
    end = next.end;
  }
  return value === '' ? null : { value, end };
}

export function readNumber(line: Line, index: number): Numeral | null {
  const whole = readWhole(line, index);
  const point = line.find('point', whole?.end ?? index);
  const decimals = point && Number.isInteger(whole?.value ?? 0) && readDecimals(line, point.end);
  if (!decimals) {
    return whole;
  }
  const scale = line.findNumber('scale', decimals.end);
  const value = Number(`${whole?.value ?? 0}.${decimals.value}`) * (scale?.value ?? 1);
  return { value, end: scale?.end ?? decimals.end, digits: null };
}

/** A number before a unit, where "a", "un" and "half a" count too. */
export function readCount(line: Line, index: number): Found<number> | null {
  const one = line.find('one', index);
  const number = readNumber(line, index);
  const fraction = line.findNumber('fraction', index);
  if (fraction && fraction.end > (number?.end ?? 0)) {
    return fraction;
  }
  return number ?? (one && { value: 1, end: one.end });
}
