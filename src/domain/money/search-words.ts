import { type NumberMarks, parseDecimal } from '../decimal';
import { fold } from '../text';
import type { Money } from './amount';
import { exponentOf } from './currency';

const MAX_WORDS = 12;
/** Sizes are compared in ten-thousandths, so that 500 means 500 yen as well as 500.00 euros. */
export const SIZE_DECIMALS = 4;
const EITHER_WAY: NumberMarks[] = [
  { decimal: '.', group: ',' },
  { decimal: ',', group: '.' },
];

export interface SearchWord {
  /** Folded. */
  text: string;
  /** The amounts that it may stand for. `below` is outside the range. */
  sizes: { from: number; below: number }[];
}

/** "45.99" finds that amount, and "45" any from 45.00 to 45.99. A sign or a symbol is ignored. */
function sizesOf(word: string): SearchWord['sizes'] {
  const digits = /^[-−+]?[$€£¥]?(\d[\d.,]*)[$€£¥]?$/.exec(word)?.[1] ?? '';
  // Without a mark, both ways read the same.
  const ways = /[.,]/.test(digits) ? EITHER_WAY : EITHER_WAY.slice(0, 1);
  return ways.flatMap((marks) => {
    const parsed = parseDecimal(digits, SIZE_DECIMALS, marks);
    const decimals = digits.split(marks.decimal)[1]?.length ?? 0;
    const isGrouped = decimals === 0 && /[.,]\d{1,2}$/.test(digits);
    return parsed.ok && !isGrouped
      ? [{ from: parsed.value, below: parsed.value + 10 ** Math.max(0, SIZE_DECIMALS - decimals) }]
      : [];
  });
}

/** A transaction matches when each word does, in any order. */
export function searchWords(text: string): SearchWord[] {
  const words = new Set(fold(text).split(/\s+/).filter(Boolean));
  return [...words].slice(0, MAX_WORDS).map((word) => ({ text: word, sizes: sizesOf(word) }));
}

export function isSizeOf({ sizes }: SearchWord, { amount, currency }: Money): boolean {
  const size = amount * 10 ** (SIZE_DECIMALS - exponentOf(currency));
  return sizes.some(({ from, below }) => from <= size && size < below);
}
