import type { Problem } from './problems';

/** The marks of the device's region. `group` may be a kind of space or an apostrophe. */
export interface NumberMarks {
  decimal: '.' | ',';
  group: string;
}

export type Parsed<Value> = { ok: true; value: Value } | { ok: false; problem: Problem };

const NOT_A_NUMBER = { ok: false, problem: { code: 'notANumber' } } as const;
const PLAIN = /^(\d*)(?:[.,](\d*))?$/;
// Pairs of digits allow the lakh grouping, 1,23,456.
const GROUPED = /^([1-9]\d{0,2}([.,\s'’])(?:\d{2,3}\2)*\d{3})(?:(?!\2)[.,](\d*))?$/;

function splitDigits(text: string, marks: NumberMarks): [string, string] | null {
  const plain = PLAIN.exec(text);
  const grouped = GROUPED.exec(text);
  // Both match only for a lone mark before exactly three digits, which the region decides.
  if (grouped && (!plain || grouped[2] === marks.group)) {
    return [(grouped[1] ?? '').replace(/\D/g, ''), grouped[3] ?? ''];
  }
  return plain && /\d/.test(text) ? [plain[1] ?? '', plain[2] ?? ''] : null;
}

/** Reads a typed number with either decimal mark, exactly, as a whole count of 10^-decimals. */
export function parseDecimal(text: string, decimals: number, marks: NumberMarks): Parsed<number> {
  const trimmed = text.trim();
  if (trimmed === '') {
    return { ok: false, problem: { code: 'required' } };
  }
  const digits = splitDigits(trimmed.replace(/^[-−+]\s*/, ''), marks);
  if (!digits) {
    return NOT_A_NUMBER;
  }
  const [whole, fraction] = digits;
  // "12.000" under a decimal point may have meant twelve thousand, so it is never read as 12.
  const significant = fraction.length === 3 ? fraction : fraction.replace(/0+$/, '');
  if (significant.length > decimals) {
    const code = decimals === 0 ? 'noDecimals' : 'tooManyDecimals';
    return { ok: false, problem: { code, params: { max: decimals } } };
  }
  const size = Number(whole + significant.padEnd(decimals, '0'));
  if (!Number.isSafeInteger(size)) {
    return { ok: false, problem: { code: 'tooLarge' } };
  }
  return { ok: true, value: /^[-−]/.test(trimmed) && size > 0 ? -size : size };
}
