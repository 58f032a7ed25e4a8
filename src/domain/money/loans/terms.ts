import { type Minor, minor, ZERO } from '../amount';
import { divideRounded } from '../rates/convert';

/** A yearly rate is held in ten-thousandths of a percent, so 6.25% is 62,500. */
export const RATE_DECIMALS = 4;
export const ONE_PERCENT = 10 ** RATE_DECIMALS;
export const MAX_YEARLY_PERCENT = 1000;
export const MAX_LOAN_YEARS = 100;

const MONTHLY_SCALE = 12 * 100 * ONE_PERCENT;

export interface LoanTerms {
  yearlyRate: number;
  /** What is paid each month. */
  payment: Minor;
}

/** What is owed times a twelfth of the rate, rounded once. */
export function monthsInterest(owed: number, { yearlyRate }: LoanTerms): Minor {
  return owed > 0
    ? minor(Number(divideRounded(BigInt(owed) * BigInt(yearlyRate), BigInt(MONTHLY_SCALE))))
    : ZERO;
}

/** The same, from what was owed once that interest had been added. */
export function interestWithin(owedWithIt: number, { yearlyRate }: LoanTerms): Minor {
  const scale = BigInt(MONTHLY_SCALE + yearlyRate);
  return owedWithIt > 0
    ? minor(Number(divideRounded(BigInt(owedWithIt) * BigInt(yearlyRate), scale)))
    : ZERO;
}

export interface Payoff {
  payments: number;
  /** All that is still to be paid in interest. */
  interest: Minor;
}

/** Null where the payments never end the loan, or not within `MAX_LOAN_YEARS`. */
export function payoffOf(owed: number, terms: LoanTerms): Payoff | null {
  const payoff = { payments: 0, interest: ZERO };
  for (let left = owed; left > 0; payoff.payments += 1) {
    const interest = monthsInterest(left, terms);
    if (interest >= terms.payment || payoff.payments >= MAX_LOAN_YEARS * 12) {
      return null;
    }
    payoff.interest = minor(payoff.interest + interest);
    left += interest - terms.payment;
  }
  return payoff;
}
