import type { Row } from '@/data/engine/schema/rows';
import type { Reader } from '@/data/engine/store/reader';
import { addMonths, type Day, laterOf } from '@/domain/calendar/days';
import { type Minor, minor, sumOf, ZERO } from '@/domain/money/amount';
import { dividePayments, type LoanEntry, loanTermsOn } from '@/domain/money/loans/interest';
import { monthsInterest, type Payoff, payoffOf } from '@/domain/money/loans/terms';
import { compareText } from '@/domain/text';

import { findLoan } from '../loan-books';
import { type ListedRule, upcomingRepeats } from '../repeats/views';

export function isMonthly({ schedule }: ListedRule): boolean {
  return schedule.unit === 'month' && schedule.interval === 1;
}

/** The repeat that pays a debt: a running one before one that has ended, and the largest of those. */
export function repeatInto(rules: ListedRule[], accountId: string): ListedRule | undefined {
  return rules
    .filter(({ toAccountId }) => toAccountId === accountId)
    .sort((one, other) => Number(!one.nextOn) - Number(!other.nextOn) || other.amount - one.amount)
    .at(0);
}

export interface LoanOutlook {
  terms: Row<'loan_terms'>;
  /** The repeat's, where it pays monthly in the loan's currency. */
  payment: Minor;
  /** The same, unless less is left. */
  nextPayment: Minor;
  payerId: string | undefined;
  interestPaid: Minor;
  /** Nothing has happened to it since it was opened. */
  isUntouched: boolean;
  /** Null where these payments never end it. */
  payoff: (Payoff & { day: Day }) | null;
}

/** Null for a debt that has no terms. */
export async function loanOutlook(db: Reader, accountId: string): Promise<LoanOutlook | null> {
  const loan = await findLoan(db, accountId);
  if (!loan) {
    return null;
  }
  const { rules } = await upcomingRepeats(db);
  const repeat = repeatInto(rules, accountId);
  const terms = loanTermsOn(loan.terms, db.today);
  const paying = repeat?.nextOn && isMonthly(repeat) ? repeat : null;
  const payment = paying && paying.currency === loan.currency ? paying.amount : terms.payment;
  const last = loan.entries.findLast(({ kind }) => kind === 'payment');
  const next = paying?.nextOn ?? laterOf(addMonths(last?.day ?? db.today, 1), db.today);
  const payoff = payoffOf(loan.owed, { ...terms, payment });
  return {
    terms,
    payment,
    nextPayment: minor(Math.min(payment, loan.owed + monthsInterest(loan.owed, terms))),
    payerId: repeat?.accountId,
    interestPaid: sumOf(
      loan.interest.filter(({ day }) => day <= db.today).map(({ amount }) => amount),
    ),
    isUntouched: loan.entries.length === 0 && loan.stated.length <= 1,
    payoff: payoff && { ...payoff, day: addMonths(next, payoff.payments - 1) },
  };
}

/** The interest that the terms give a payment, saved or new. Null where the account is no loan. */
export async function interestFor(
  db: Reader,
  accountId: string,
  { id = '', day, amount }: Pick<LoanEntry, 'day' | 'amount'> & { id?: string },
): Promise<Minor | null> {
  const loan = await findLoan(db, accountId);
  if (!loan) {
    return null;
  }
  const saved = loan.entries.find((entry) => entry.id === id && entry.day === day);
  const stretch =
    saved?.stretch ??
    (await db.number(
      `select count(*) from stated_balances where deleted_at is null and account_id = ?
        and (day < ? or day = ? and stated_at is not null)`,
      [accountId, day, day],
    ));
  const payment: LoanEntry = { id, day, amount, kind: 'payment', given: null, stretch };
  const entries = saved
    ? loan.entries.map((entry) => (entry === saved ? payment : entry))
    : [...loan.entries.filter((entry) => entry.id !== id), payment].sort(
        (one, other) => one.stretch - other.stretch || compareText(one.day, other.day),
      );
  return dividePayments({ ...loan, entries }).interest.get(id) ?? ZERO;
}
