import { type NumberMarks, parseDecimal, type Parsed } from '@/domain/decimal';
import { WEIGHT_DECIMALS } from '@/domain/workouts/units';

/** A typed weight or length. */
export function readNumber(text: string, marks: NumberMarks): Parsed<number> {
  const parsed = parseDecimal(text, WEIGHT_DECIMALS, marks);
  return parsed.ok ? { ok: true, value: parsed.value / 10 ** WEIGHT_DECIMALS } : parsed;
}
