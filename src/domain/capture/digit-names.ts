import { findCategories } from './categories';
import type { Line } from './line';

/** The end of a name that begins with the number at `index`: "7 Eleven", "7-eleven". */
export function merchantEnd(line: Line, index: number): number | null {
  const [merchant] = findCategories(line.words.slice(index, index + 2), 'en');
  return merchant?.start === 0 && merchant.end === 2 ? index + 2 : null;
}
