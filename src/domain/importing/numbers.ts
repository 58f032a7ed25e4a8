import { type Currency, isCurrency } from '../money/currency';
import { ask, type DecimalText, type Job } from './reading';

type Mark = '.' | ',';

/** A number as a file writes it, before its decimal mark is known. */
export interface Written {
  digits: string;
  /** 0 where it has no sign. */
  sign: -1 | 0 | 1;
  /** 1 for a credit mark such as CR, -1 for a debit mark. */
  flag: -1 | 0 | 1;
  currency?: Currency;
}

const MAX_NUMBER_LENGTH = 48;
const PLAIN = /^-?\d+(?:[.,]\d+)?$/;
// Higher powers are account numbers that a spreadsheet has mangled.
const SCIENTIFIC = /^-?\d(?:[.,]\d+e[-+]?|e[-+])0?\d$/i;
const PIECES = /^(\D*?)([.,]?\d(?:[\d.,'’\s]*\d)?)(\D*)$/;
const VALID = /^(?:\d*(?:[.,]\d+)?|\d{1,3}([., ])(?:\d{2,3}\1)*\d{3}(?:(?!\1)[.,]\d+)?)$/;
// A program that keeps money in floating point writes 12.3 as 12.299999999999999.
const FLOATING_POINT_NOISE = /^\d{0,3}(0{7}|9{7})\d+$/;
const OPEN = /^[1-9]\d{0,2}[.,]\d{3}$/;
const SIGNS: Record<string, Currency> = { '€': 'EUR', '£': 'GBP', '₹': 'INR' };
const LOCAL_SIGNS =
  /^(?:[a-z]{0,3}\$[a-z]?|rm|rs|rp|r|kr|zł|kč|ft|fr|lei|s\/|b\/|bs|gs|q|l|euros?)?$/i;
const FLAGS: Record<string, 1 | -1> = { CR: 1, C: 1, H: 1, DR: -1, DB: -1, D: -1, S: -1 };

export function currencyIn(text: string): Currency | undefined {
  const [found = ''] = /[€£₹]|\b[A-Z]{3}\b/.exec(text) ?? [];
  return SIGNS[found] ?? (isCurrency(found) ? found : undefined);
}

/** Takes signs, brackets, currencies and CR or DR off a number. Null for what is no number. */
export function readWritten(cell: string): Written | null {
  if (cell.length > MAX_NUMBER_LENGTH) {
    return null;
  }
  if (SCIENTIFIC.test(cell)) {
    const number = Number(cell.replace(',', '.'));
    return { digits: Math.abs(number).toFixed(8), sign: number < 0 ? -1 : 0, flag: 0 };
  }
  if (PLAIN.test(cell)) {
    const isNegative = cell.startsWith('-');
    return { digits: isNegative ? cell.slice(1) : cell, sign: isNegative ? -1 : 0, flag: 0 };
  }
  const [, before = '', number, after = ''] =
    PIECES.exec(cell.replace(/([a-z/])\.(?=[\s\d]|$)/gi, '$1 ')) ?? [];
  const digits = number?.replace(/['’\s]/g, ' ');
  if (digits === undefined || !VALID.test(digits)) {
    return null;
  }
  const around = `${before} ${after}`;
  const written: Written = { digits, sign: around.includes('+') ? 1 : 0, flag: 0 };
  if (/[-−–(]/.test(around)) {
    written.sign = -1;
  }
  const words = around.replace(/[€£₹¢-¥₠-₿\ufffd]/g, ' ').split(/[-−–+()\s'"=\u200e\u200f]+/);
  for (const word of words.map((text) => text.toUpperCase())) {
    written.flag = FLAGS[word] ?? written.flag;
    if (!FLAGS[word] && !isCurrency(word) && !LOCAL_SIGNS.test(word)) {
      return null;
    }
  }
  written.currency = currencyIn(around.toUpperCase());
  return written;
}

/** The decimal mark that a number shows by itself, if it does. */
function markOf(digits: string): Mark | null {
  const at = Math.max(digits.lastIndexOf('.'), digits.lastIndexOf(','));
  if (at < 0 || OPEN.test(digits)) {
    return null;
  }
  const last = digits[at] as Mark;
  const other = last === '.' ? ',' : '.';
  return digits.indexOf(last) < at ? other : last;
}

/** Without its sign. `mark` decides only a number such as 1.234, which could be read both ways. */
export function sizeOf({ digits }: Written, mark: Mark): DecimalText {
  let [whole = '', fraction = ''] = digits.split(markOf(digits) ?? mark);
  if (FLOATING_POINT_NOISE.test(fraction)) {
    const rounded = Number(`${whole.replace(/\D/g, '')}.${fraction}`).toFixed(8);
    [whole = '', fraction = ''] = rounded.split('.');
  }
  const decimals = fraction.replace(/0+$/, '');
  return (whole.replace(/^0+|\D/g, '') || '0') + (decimals && `.${decimals}`);
}

export function valueOf(written: Written, mark: Mark): DecimalText {
  return (written.sign < 0 ? '-' : '') + sizeOf(written, mark);
}

export function negate(amount: DecimalText): DecimalText {
  return amount.startsWith('-') ? amount.slice(1) : `-${amount}`;
}

/** Works out the decimal mark from a file's numbers and from `others` beside them, or asks. */
export function chooseMark(
  job: Job,
  numbers: (Written | null)[],
  others: (Written | null)[] = [],
): Mark {
  const open = numbers.find((written) => written && OPEN.test(written.digits))?.digits;
  const marksOf = (list: (Written | null)[]): Mark[] =>
    [...new Set(list.map((written) => written && markOf(written.digits)))].filter(
      (mark) => mark !== null,
    );
  const own = marksOf(numbers);
  const [shown, second] = own.length > 0 ? own : marksOf(others);
  if (shown && !second) {
    job.used['decimal-mark'] = shown;
    return shown;
  }
  if (!open) {
    return '.';
  }
  const options = (['.', ','] as const).map((value) => ({
    value,
    result: sizeOf({ digits: open, sign: 0, flag: 0 }, value),
  }));
  // Few currencies have three decimals, so the mark most likely groups thousands.
  const guess = open.includes('.') ? ',' : '.';
  return ask(job, { topic: 'decimal-mark', example: open, options }, guess);
}

/** Adds exactly. */
export function sumOf(amounts: DecimalText[]): DecimalText {
  const decimals = Math.max(...amounts.map((amount) => amount.split('.')[1]?.length ?? 0));
  const total = amounts.reduce((sum, amount) => {
    const [whole = '', fraction = ''] = amount.split('.');
    return sum + BigInt(whole + fraction.padEnd(decimals, '0'));
  }, BigInt(0));
  const digits = String(total)
    .replace('-', '')
    .padStart(decimals + 1, '0');
  const point = digits.length - decimals;
  const size = `${digits.slice(0, point)}.${digits.slice(point)}`.replace(/\.?0*$/, '');
  return total < 0 ? `-${size}` : size;
}
