import { type NumberMarks, type Parsed, parseDecimal } from '../../decimal';
import type { Rate } from './history';

const RATE_DECIMALS = 8;
const MOST_LIKELY_CHANGE = 0.25;

/**
 * Rates often have three decimals, so "1.575" is not thousands just because the region groups that
 * way. It is whichever reading lies nearer the known rate, and a decimal where none is known.
 */
export function parseRate(text: string, marks: NumberMarks, known?: Rate): Parsed<Rate> {
  const [decimal, grouped] = ['', text.includes(',') ? ',' : '.'].map((group) =>
    parseDecimal(text, RATE_DECIMALS, { ...marks, group }),
  ) as [Parsed<number>, Parsed<number>];
  if (!decimal.ok) {
    return decimal;
  }
  const small = decimal.value / 10 ** RATE_DECIMALS;
  const large = grouped.ok ? grouped.value / 10 ** RATE_DECIMALS : small;
  if (small <= 0) {
    return { ok: false, problem: { code: 'notPositive' } };
  }
  return { ok: true, value: known && large / known < known / small ? large : small };
}

/** Such a rate is more likely a slip, or the pair the wrong way round. */
export function isFarFrom(known: Rate, typed: Rate): boolean {
  return Math.abs(typed - known) > known * MOST_LIKELY_CHANGE;
}
