import type { NumberMarks } from '../../decimal';
import { type Currency, exponentOf, isCurrency } from '../../money/currency';
import { Phrases, phrasesOf } from '../phrases';
import { BANK_SIGNS, CURRENCY_NAMES, type CurrencyName, PLAIN_CODES } from '../words/currencies';
import type { Mark } from './marks';

const SIGNS = new Phrases<CurrencyName>();
for (const [list, name] of [...BANK_SIGNS, ...CURRENCY_NAMES].filter(([, { worth }]) => !worth)) {
  phrasesOf(list).forEach((words) => SIGNS.add(words, name));
}
const CODES = new Set(phrasesOf(PLAIN_CODES).flat());

/** A message's marks, with the text that they were cut from. */
export interface Marked {
  text: string;
  marks: Mark[];
  words: string[];
}

/** A number with a currency before or after it. */
export interface Figure {
  digits: string;
  currency: CurrencyName;
  /** The index after its last mark. */
  end: number;
}

function currencyAt(
  { text, marks, words }: Marked,
  index: number,
): { name: CurrencyName; end: number } | null {
  const mark = marks[index];
  const code = mark?.word.toUpperCase() ?? '';
  if (
    mark &&
    isCurrency(code) &&
    (CODES.has(mark.word) || text.startsWith(code.slice(0, 2), mark.start))
  ) {
    return { name: { codes: [code] }, end: index + (words[index + 1] === '$' ? 2 : 1) };
  }
  const [found] = SIGNS.at(words, index);
  // "A$5" is Australian, where "a $5 purchase" is not.
  const isApart = words[index + 1] === '$' && mark?.end !== marks[index + 1]?.start;
  return found && !isApart ? { name: found.value, end: found.end } : null;
}

/** One letter is a currency only as a capital before an amount: "N5,000", "R 120.00", "S/ 25". */
function isLetterSign({ text, marks }: Marked, index: number, number: Mark): boolean {
  const { start = 0, end = 0 } = marks[index] ?? {};
  const isAmount =
    /[.,]/.test(number.word) || (end === number.start && /^[1-9]\d{0,4}$/.test(number.word));
  return /^[A-Z]/.test(text.charAt(start)) && (isAmount || text.charAt(end) === '/');
}

export function figureAt(marked: Marked, index: number): Figure | null {
  const { marks, words } = marked;
  const before = currencyAt(marked, index);
  let at = before?.end ?? index;
  while (before && at < before.end + 2 && /^[.:+]$/.test(words[at] ?? '')) {
    at++;
  }
  const number = marks[at];
  const isLetter = before?.end === index + 1 && /^[a-z]$/.test(words[index] ?? '');
  if (number?.kind !== 'number' || (isLetter && !isLetterSign(marked, index, number))) {
    return null;
  }
  const after = currencyAt(marked, at + 1);
  // In "card 1234 AED 50" the currency belongs to the next number, as it does not in "50 EUR 12:30".
  const next = after && marks[after.end + Number(words[after.end] === '.')];
  const leadsNext = next?.kind === 'number' && (before !== null || !/[.,]/.test(number.word));
  const suffix = after && !leadsNext && !/^[a-z]$/.test(words[at + 1] ?? '') ? after : null;
  const named = before?.name.codes.length === 1 ? before : (suffix ?? before);
  const end = suffix && (named === suffix || suffix.name.codes[0] === named?.name.codes[0]);
  return named && { digits: number.word, currency: named.name, end: end ? suffix.end : at + 1 };
}

/** As it would be typed here. A bank groups digits in its own way, whatever the reader's region. */
export function typedAmount(digits: string, currency: Currency, marks: NumberMarks): string {
  const decimals = exponentOf(currency) === 3 ? /\.(\d{1,3})$/ : /[.,](\d\d?|\d{4})$/;
  const fraction = decimals.exec(digits);
  const whole = digits.slice(0, fraction?.index).replace(/\D/g, '').replace(/^0+\B/, '') || '0';
  return fraction && Number(fraction[1]) > 0 ? `${whole}${marks.decimal}${fraction[1]}` : whole;
}
