import { type NumberMarks, type Parsed, parseDecimal } from '../decimal';
import { MAX_AMOUNT, type Minor, minor, parseAmount } from './amount';
import { type Currency, exponentOf } from './currency';
import { divideRounded } from './rates/convert';

export const OPERATORS = ['÷', '×', '−', '+'] as const;
export const BACKSPACE = 'backspace';
export const MAX_EXPRESSION_LENGTH = 120;

const FACTOR_DECIMALS = 6;
const FACTOR_SCALE = 1_000_000n;
const TRAILING_OPERATOR = /[÷×−+]\s*$/;

interface Fraction {
  top: bigint;
  bottom: bigint;
}

/** Puts a keyboard's operators in the keypad's spelling. */
export function withKeypadOperators(text: string): string {
  return text.replace(/-/g, '−').replace(/[*xX]/g, '×').replace(/\//g, '÷');
}

export function hasArithmetic(text: string): boolean {
  return /.[÷×−+]/.test(text.trim());
}

/** What the text becomes after a digit, the decimal mark, an operator or backspace. */
export function pressKey(text: string, key: string): string {
  if (key === BACKSPACE) {
    return text.slice(0, -1);
  }
  if (text.length >= MAX_EXPRESSION_LENGTH) {
    return text;
  }
  const operand = /[^÷×−+]*$/.exec(text)?.[0] ?? '';
  if (TRAILING_OPERATOR.test(key)) {
    return text === '' ? text : text.replace(TRAILING_OPERATOR, '') + key;
  }
  if (key === '.' || key === ',') {
    return operand.includes(key) ? text : `${text}${operand === '' ? '0' : ''}${key}`;
  }
  return (operand === '0' ? text.slice(0, -1) : text) + key;
}

/** One product or quotient, in minor units. Only a lone amount must fit the currency's decimals. */
function evaluateTerm(term: string, currency: Currency, marks: NumberMarks): Parsed<Fraction> {
  if (!/[÷×]/.test(term)) {
    const amount = parseAmount(term, currency, marks, { allowZero: true });
    return amount.ok ? { ok: true, value: { top: BigInt(amount.value), bottom: 1n } } : amount;
  }
  let value: Fraction = { top: BigInt(10 ** exponentOf(currency)), bottom: 1n };
  for (const [, operator, operand = ''] of `×${term}`.matchAll(/([÷×])([^÷×]*)/g)) {
    const factor = parseDecimal(operand, FACTOR_DECIMALS, marks);
    if (!factor.ok) {
      return factor;
    }
    const size = BigInt(factor.value);
    const [top, bottom] = operator === '×' ? [size, FACTOR_SCALE] : [FACTOR_SCALE, size];
    value = { top: value.top * top, bottom: value.bottom * bottom };
  }
  return value.bottom === 0n ? { ok: false, problem: { code: 'notANumber' } } : { ok: true, value };
}

/** Works out an amount such as `12.50+3×2` exactly, products first, and rounds once at the end. */
export function evaluateAmount(
  text: string,
  currency: Currency,
  marks: NumberMarks,
): Parsed<Minor> {
  const complete = text.trim().replace(TRAILING_OPERATOR, '');
  if (!hasArithmetic(complete)) {
    return parseAmount(complete, currency, marks);
  }
  let sum: Fraction = { top: 0n, bottom: 1n };
  const signed = /^[−+]/.test(complete) ? complete : `+${complete}`;
  for (const [, sign, term = ''] of signed.matchAll(/([−+])([^−+]*)/g)) {
    const parsed = evaluateTerm(term, currency, marks);
    if (!parsed.ok) {
      return parsed.problem.code === 'required'
        ? { ok: false, problem: { code: 'notANumber' } }
        : parsed;
    }
    const { top, bottom } = parsed.value;
    sum = {
      top: sum.top * bottom + (sign === '+' ? top : -top) * sum.bottom,
      bottom: sum.bottom * bottom,
    };
  }
  const amount = minor(Number(divideRounded(sum.top, sum.bottom)));
  if (amount <= 0 || amount > MAX_AMOUNT) {
    return { ok: false, problem: { code: amount > 0 ? 'tooLarge' : 'notPositive' } };
  }
  return { ok: true, value: amount };
}
