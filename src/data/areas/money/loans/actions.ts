import * as v from 'valibot';

import type { Change } from '@/data/engine/store/change';
import { type Day, FIRST_DAY } from '@/domain/calendar/days';
import { MONTHLY } from '@/domain/calendar/repeat';
import { fingerprint } from '@/domain/importing/words';
import {
  type LoanTerms,
  MAX_LOAN_YEARS,
  MAX_YEARLY_PERCENT,
  monthsInterest,
  ONE_PERCENT,
  payoffOf,
} from '@/domain/money/loans/terms';
import { refuseField } from '@/domain/refusal';
import { amountRule, validate } from '@/domain/validation';

import { deleteAccount } from '../ledger/accounts';
import { type Account, listAccounts } from '../lists';
import { findLoan } from '../loan-books';
import { editRepeat } from '../repeats/editing';
import { createRepeat, deleteRepeat } from '../repeats/rules';
import { upcomingRepeats } from '../repeats/views';
import { isMonthly, repeatInto } from './queries';

export interface LoanInput extends LoanTerms {
  categoryId?: string | null;
  /** The rate or the payment has changed, and earlier payments keep theirs. Otherwise it is a correction. */
  changedOn?: Day | null;
  /** The account that pays it, and when it next does. Without them it is no bill. */
  payerId?: string | null;
  nextOn?: Day;
  /** A repeating expense that has stood for this payment, and becomes it. */
  replacesId?: string | null;
}

const termsSchema = v.object({ payment: amountRule });

async function writeTerms(change: Change, accountId: string, input: LoanInput): Promise<void> {
  const { yearlyRate, payment, categoryId = null, changedOn } = input;
  const held = (await findLoan(change, accountId))?.terms ?? [];
  const last = held.at(-1);
  const isSame = last?.yearlyRate === yearlyRate && last.payment === payment;
  const isChange = last && changedOn && changedOn > last.fromDay && !isSame;
  const fromDay = isChange ? changedOn : (last?.fromDay ?? FIRST_DAY);
  // A corrected rate was as wrong before the payment last changed.
  const since = held.findLastIndex((terms) => terms.yearlyRate !== last?.yearlyRate) + 1;
  for (const terms of changedOn ? [] : held.slice(since)) {
    change.patch('loan_terms', terms, { yearlyRate });
  }
  const values = { accountId, fromDay, yearlyRate, payment, categoryId };
  await change.put('loan_terms', `loan.${fingerprint(accountId)}.${fromDay}`, values);
}

/** The payment is an ordinary repeating transfer, so it is a bill and meets the bank's row as any does. */
async function schedulePayment(change: Change, loan: Account, input: LoanInput): Promise<void> {
  const { payment, payerId, nextOn, replacesId } = input;
  if (!payerId || !nextOn) {
    return;
  }
  const { rules } = await upcomingRepeats(change);
  const repeat = repeatInto(rules, loan.id) ?? rules.find(({ id }) => id === replacesId);
  const transfer = {
    type: 'transfer',
    amount: payment,
    currency: loan.currency,
    accountId: payerId,
    toAccountId: loan.id,
  } as const;
  if (!repeat) {
    const bill = { ...transfer, note: loan.name, schedule: MONTHLY, nextOn, postsItself: false };
    // Two devices that are given the same loan make one repeat of it.
    const id = `loan-${fingerprint(loan.id)}`;
    await createRepeat(
      change,
      bill,
      (await change.findEvenDeleted('repeats', id)) ? undefined : id,
    );
  } else if (isMonthly(repeat)) {
    await editRepeat(change, repeat.id, {
      ...transfer,
      ...(nextOn !== repeat.nextOn && { nextOn }),
      ...(!repeat.nextOn && { endsOn: null }),
    });
  }
}

/** Makes a debt a loan, or changes its terms. Terms that would never pay it off are refused. */
export async function setLoanTerms(change: Change, id: string, input: LoanInput): Promise<void> {
  const account = (await listAccounts(change)).find((one) => one.id === id);
  if (account?.kind !== 'debt') {
    refuseField('form', { code: 'missingRecord' });
  }
  validate(termsSchema, input);
  if (!(input.yearlyRate >= 0 && input.yearlyRate <= MAX_YEARLY_PERCENT * ONE_PERCENT)) {
    refuseField('yearlyRate', { code: 'outOfRange', params: { min: 0, max: MAX_YEARLY_PERCENT } });
  }
  await writeTerms(change, id, input);
  const { owed = 0 } = (await findLoan(change, id)) ?? {};
  if (!payoffOf(owed, input)) {
    refuseField(
      'payment',
      monthsInterest(owed, input) >= input.payment
        ? { code: 'paymentBelowInterest' }
        : { code: 'loanTooLong', params: { max: MAX_LOAN_YEARS } },
    );
  }
  await schedulePayment(change, account, input);
}

/** Makes it a plain debt again, whose payments are transfers in full. Its repeat goes on. */
export async function removeLoanTerms(change: Change, id: string): Promise<void> {
  for (const terms of (await findLoan(change, id))?.terms ?? []) {
    change.discard('loan_terms', terms);
  }
}

/** Deletes a loan that has had no entry, with the repeat that was to pay it. */
export async function deleteLoan(change: Change, id: string): Promise<void> {
  for (const repeat of await change.rows('repeats', { where: 'to_account_id = ?', args: [id] })) {
    await deleteRepeat(change, repeat.id);
  }
  await deleteAccount(change, id);
}
