import fc from 'fast-check';
import { expect } from 'vitest';

import { createCategory } from '@/data/areas/money/categories';
import { createAccount } from '@/data/areas/money/ledger/accounts';
import {
  addTransaction,
  deleteTransactions,
  editTransaction,
} from '@/data/areas/money/ledger/transactions';
import { setLoanTerms } from '@/data/areas/money/loans/actions';
import { setBalance } from '@/data/areas/money/stated/actions';
import { accountBalances } from '@/data/areas/money/sums/balances';
import { totalsWithin } from '@/data/areas/money/sums/category-totals';
import { addDays, type Day, FIRST_DAY } from '@/domain/calendar/days';
import { minor } from '@/domain/money/amount';

import type { Hands, LifePart, LifeStep } from './life';

interface LoanModel {
  turns: number;
  percent: number;
  /** In the order in which they were entered. */
  payments: { id: string; day: Day; amount: number; given: number | null }[];
}

type Step = fc.Arbitrary<LifeStep<LoanModel>>;

const [BANK, LOAN, CATEGORY] = ['loans.bank', 'loans.debt', 'loans.interest'];
const [BORROWED, PAYMENT] = [900_000_000, 20_000_000];
const DAYS_BACK = 300;

function setRate(act: Hands['act'], percent: number): Promise<void> {
  const terms = { yearlyRate: percent * 10_000, payment: minor(PAYMENT), categoryId: CATEGORY };
  return act(setLoanTerms, LOAN, terms);
}

const pay: Step = fc.nat(DAYS_BACK - 1).map((daysAgo) => ({
  title: `pay the loan, ${daysAgo} days ago`,
  async run({ act, today }, model) {
    model.turns += 1;
    const payment = { day: addDays(today, -daysAgo), amount: minor(PAYMENT + model.turns * 17) };
    const route = { type: 'transfer', accountId: BANK, toAccountId: LOAN } as const;
    const { id } = await act(addTransaction, { ...payment, ...route });
    model.payments.push({ ...payment, id, given: null });
  },
}));

const change: Step = fc
  .tuple(fc.nat(), fc.constantFrom('day', 'interest', 'delete'), fc.nat(DAYS_BACK - 1))
  .map(([draw, what, size]) => ({
    title: `${what} of loan payment ${draw}: ${size}`,
    async run({ act, today }, { payments }) {
      const payment = payments[draw % payments.length];
      if (payment && what === 'delete') {
        await act(deleteTransactions, [payment.id]);
        payments.splice(payments.indexOf(payment), 1);
      } else if (payment && what === 'day') {
        payment.day = addDays(today, -size);
        await act(editTransaction, payment.id, { day: payment.day });
      } else if (payment) {
        const loanInterest = payment.given === null ? minor(size * 1000) : null;
        payment.given = loanInterest;
        await act(editTransaction, payment.id, { loanInterest });
      }
    },
  }));

const correctRate: Step = fc.nat(20).map((percent) => ({
  title: `the loan’s rate is ${percent}%`,
  async run({ act }, model) {
    await setRate(act, percent);
    model.percent = percent;
  },
}));

/** A loan that is paid late and out of order, on accounts and in a category of its own. */
export const LOANS_LIFE: LifePart<LoanModel> = {
  async start({ act, today }) {
    const firstDay = addDays(today, -DAYS_BACK);
    await act(createAccount, { name: BANK, kind: 'bank', currency: 'USD' }, BANK);
    await act(createAccount, { name: LOAN, kind: 'debt', currency: 'USD' }, LOAN);
    await act(setBalance, LOAN, minor(-BORROWED), { day: firstDay });
    const look = { icon: 'tag', color: 'gray' } as const;
    await act(createCategory, { name: CATEGORY, kind: 'expense', ...look }, CATEGORY);
    await setRate(act, 6);
    return { turns: 0, percent: 6, payments: [] };
  },
  steps: fc.oneof(pay, pay, change, change, correctRate),
  async expectFigures(read, { payments, percent }, today) {
    let [owed, spent] = [BORROWED, 0];
    for (const { amount, given } of [...payments].sort((a, b) => a.day.localeCompare(b.day))) {
      const interest = given ?? Math.max(0, Math.round((owed * percent) / 1200));
      owed += interest - amount;
      spent += interest;
    }
    const only = { currency: 'USD', categoryIds: [CATEGORY] };
    const { spending } = await read(totalsWithin, { from: FIRST_DAY, to: today }, only);
    const loan = (await read(accountBalances)).find(({ id }) => id === LOAN);
    expect([loan?.balance, spending.amount]).toEqual([-owed, spent]);
  },
};
