import { type Minor, minor, type Money } from '../amount';
import { type Currency, exponentOf } from '../currency';
import type { Rate } from './history';

// Below this size a float's error is under a tenth of the margin, so it rounds as the exact value does.
const FLOAT_LIMIT = 1e11;
const TIE_MARGIN = 1e-3;

/** Rounds half away from zero. The divisor must be positive. */
export function divideRounded(dividend: bigint, divisor: bigint): bigint {
  const size = ((dividend < 0n ? -dividend : dividend) * 2n + divisor) / (divisor * 2n);
  return dividend < 0n ? -size : size;
}

/** The rate as digits × 10^exponent. */
function decimalOf(rate: Rate): { digits: bigint; exponent: number } {
  const [mantissa = '', power = ''] = rate.toExponential().split('e');
  const digits = mantissa.replace('.', '');
  return { digits: BigInt(digits), exponent: Number(power) - digits.length + 1 };
}

/** amount ÷ fromRate × toRate, exactly, rounded once and half away from zero. */
export function convertAt(money: Money, fromRate: Rate, target: Currency, toRate: Rate): Minor {
  const shift = exponentOf(target) - exponentOf(money.currency);
  const estimate = ((Math.abs(money.amount) * toRate) / fromRate) * 10 ** shift;
  if (estimate < FLOAT_LIMIT && Math.abs((estimate % 1) - 0.5) > TIE_MARGIN) {
    return money.amount < 0 ? minor(0 - Math.round(estimate)) : minor(Math.round(estimate));
  }
  const from = decimalOf(fromRate);
  const to = decimalOf(toRate);
  const power = shift + to.exponent - from.exponent;
  const dividend = BigInt(money.amount) * to.digits * BigInt(`1${'0'.repeat(Math.max(power, 0))}`);
  const divisor = from.digits * BigInt(`1${'0'.repeat(Math.max(-power, 0))}`);
  return minor(Number(divideRounded(dividend, divisor)));
}

/** Shares `total` in proportion to the positive `weights`. The shares add up to it exactly. */
export function allocate(total: Minor, weights: number[]): Minor[] {
  const whole = BigInt(weights.reduce((sum, weight) => sum + weight, 0));
  let weighed = 0;
  let given = 0;
  return weights.map((weight) => {
    weighed += weight;
    const share = Number(divideRounded(BigInt(total) * BigInt(weighed), whole)) - given;
    given += share;
    return minor(share);
  });
}
