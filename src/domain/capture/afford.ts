import { amountText, currencyOf } from './amounts';
import { Clause } from './clause';
import type { AffordQuestion, CaptureContext } from './entries';
import type { Line } from './line';
import { priceOf } from './prices';
import type { Unit } from './units';
import { ASKS_TO_AFFORD } from './words/questions';

/** "Can I afford 300 for a bike?" Null for any other line, and for one with no amount. */
export function readAffordQuestion(
  line: Line,
  context: CaptureContext,
  units: Unit[],
): AffordQuestion | null {
  if (!ASKS_TO_AFFORD.test(line.words.filter((word) => /[a-z\d]/.test(word)).join(' '))) {
    return null;
  }
  const price = priceOf(new Clause(line, context, units));
  const currency = price && (currencyOf(price.amount, context) ?? price.amount.currency?.codes[0]);
  return price && currency ? { amount: amountText(price.amount, context), currency } : null;
}
