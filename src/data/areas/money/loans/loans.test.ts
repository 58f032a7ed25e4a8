import { expect, test } from 'vitest';

import { figuresOf } from '@/data/testing/figures';
import { story } from '@/data/testing/story';
import { balanceOf, importRows, openWallet, restoredCopy } from '@/data/testing/wallet';

import { forecast } from '../ahead/forecast';
import { outlook } from '../ahead/outlook';
import { setBillPaid } from '../bills';
import { putLimit } from '../budgets/limits';
import { budgetMonth } from '../budgets/month';
import { createAccount } from '../ledger/accounts';
import { filteredTotal } from '../ledger/filtered-total';
import { addTransaction, deleteTransactions, editTransaction } from '../ledger/transactions';
import { allInterest } from '../loan-books';
import { createRepeat } from '../repeats/rules';
import { upcomingRepeats } from '../repeats/views';
import { setBalance } from '../stated/actions';
import { explainedBalances } from '../stated/differences';
import { deleteLoan, setLoanTerms } from './actions';
import { interestFor, loanOutlook } from './queries';

const TERMS = { yearlyRate: 60_000, payment: 20_000, categoryId: 'category.bills' };
const BILLED = { ...TERMS, payerId: 'bank', nextOn: '2027-01-15' };
const PAYMENT = { type: 'transfer', accountId: 'bank', toAccountId: 'loan', amount: 20_000 };

const openDebt = (app, owed = 1_000_000) =>
  app.act(
    createAccount,
    { name: 'Car loan', kind: 'debt', currency: 'USD', openingBalance: -owed },
    'loan',
  );

async function openLoan(terms = TERMS, owed = undefined) {
  const app = await openWallet();
  await openDebt(app, owed);
  await app.act(setBalance, 'bank', 100_000);
  await app.act(setLoanTerms, 'loan', terms);
  return app;
}

const pay = (app, day, rest = {}) => app.act(addTransaction, { ...PAYMENT, day, ...rest });
const interestOf = async (app) => (await app.read(allInterest)).map(({ amount }) => amount / 100);

test.each([
  ['in order', ['2027-01-15', '2027-02-15']],
  ['out of order', ['2027-02-15', '2027-01-15']],
  ['on one day', ['2027-01-15', '2027-01-15']],
])('two payments of 200 on 10,000 at six percent, %s, leave 9,699.25', async (_, days) => {
  const app = await openLoan();
  await app.openOn('2027-02-20');
  for (const day of days) {
    await pay(app, day);
  }
  expect(await interestOf(app)).toEqual([50, 49.25]);
  expect(await balanceOf(app, 'Car loan')).toBe(-9699.25);
  expect(await figuresOf(await restoredCopy(app))).toMatchObject({ spent: 99.25, worth: -9099.25 });
  const bills = { categoryIds: ['category.bills'], types: ['expense', 'refund'] };
  expect(await app.read(filteredTotal, bills)).toMatchObject({ count: 2, net: { amount: -9925 } });
});

test('later interest follows an edit or a deletion, and interest that was given stays', async () => {
  const app = await openLoan();
  await app.openOn('2027-03-20');
  const [first, second] = [await pay(app, '2027-01-15'), await pay(app, '2027-02-15')];
  await app.act(editTransaction, first.id, { amount: 105_000 });
  expect(await interestOf(app)).toEqual([50, 45]);
  expect(await app.read(interestFor, 'loan', { day: '2027-03-15', amount: 20_000 })).toBe(4423);
  await app.act(editTransaction, second.id, { loanInterest: 5210 });
  await app.act(deleteTransactions, [first.id]);
  expect([await interestOf(app), await balanceOf(app, 'Car loan')]).toEqual([[52.1], -9852.1]);
});

test('an extra payment goes wholly to the principal', async () => {
  const app = await openLoan();
  await app.openOn('2027-02-20');
  await pay(app, '2027-01-10', { amount: 100_000 });
  await pay(app, '2027-01-28');
  await pay(app, '2027-02-03', { amount: 50_000 });
  expect([await interestOf(app), await balanceOf(app, 'Car loan')]).toEqual([[45], -8345]);
});

test('a payment from before the opening balance has its interest, and leaves that balance', async () => {
  const app = await openLoan(TERMS, 985_000);
  await pay(app, '2026-12-15');
  expect([await interestOf(app), await balanceOf(app, 'Car loan')]).toEqual([[50], -9850]);
});

test('the lender’s balance agrees with the interest, and the next is worked out from it', async () => {
  const app = await openLoan();
  await app.openOn('2027-01-20');
  await pay(app, '2027-01-15');
  await app.act(setBalance, 'loan', -986_000);
  await app.openOn('2027-02-20');
  await pay(app, '2027-02-15');
  const stated = await app.read(explainedBalances, ({ accountId }) => accountId === 'loan');
  expect(stated.map(({ difference }) => difference)).toEqual([0, -1000]);
  expect([await interestOf(app), await balanceOf(app, 'Car loan')]).toEqual([[50, 49.3], -9709.3]);
});

test('interest that the lender’s own row records is not added again', async () => {
  const app = await openLoan();
  await pay(app, '2027-01-06');
  await app.act(addTransaction, {
    type: 'expense',
    accountId: 'loan',
    amount: 5100,
    note: 'Intereses',
  });
  expect([(await figuresOf(app)).spent, await balanceOf(app, 'Car loan')]).toEqual([51, -9851]);
});

test('a new rate leaves earlier payments as they were, and a correction does not', async () => {
  const app = await openLoan({ ...TERMS, yearlyRate: 6000 });
  await app.openOn('2027-02-20');
  await pay(app, '2027-01-15');
  await pay(app, '2027-02-15');
  await app.act(setLoanTerms, 'loan', TERMS);
  await app.act(setLoanTerms, 'loan', { ...TERMS, yearlyRate: 120_000, changedOn: '2027-02-01' });
  expect(await interestOf(app)).toEqual([50, 98.5]);
});

test.each([
  ['ticked', async (app) => app.act(setBillPaid, (await app.read(outlook)).events[0].id, true)],
  ['typed', (app) => pay(app, '2027-01-14')],
  ['imported', (app) => importRows(app, ['2027-01-14,WELLS FARGO HOME MORTGAGE,200,'])],
])('the payment is in safe to spend once, before and after it is %s', async (_, settle) => {
  const app = await openLoan({ ...BILLED });
  const payoff = { payments: 58, day: '2031-10-15' };
  expect((await app.read(loanOutlook, 'loan')).payoff).toMatchObject(payoff);
  await app.openOn('2027-01-14');
  expect((await app.read(outlook)).total.amount).toBe(80_000);
  await settle(app);
  expect((await app.read(outlook)).total.amount).toBe(80_000);
  expect([await interestOf(app), await balanceOf(app, 'Bank')]).toEqual([[50], 800]);
  expect((await app.read(loanOutlook, 'loan')).payoff).toMatchObject({ ...payoff, payments: 57 });
});

test('the last payment is what is left, and none comes after it', async () => {
  const app = await openLoan(BILLED, 25_000);
  const ends = async (id) => (await app.read(forecast, id, 12)).levels.at(-1).value;
  expect([await ends('loan'), await ends('bank')]).toEqual([0, 100_000 - 20_000 - 5151]);
  for (const day of ['2027-01-15', '2027-02-15']) {
    await app.openOn(day);
    await app.act(setBillPaid, (await app.read(outlook)).events[0].id, true);
  }
  expect(await balanceOf(app, 'Car loan')).toBe(0);
  expect(await app.read(upcomingRepeats)).toMatchObject({
    occurrences: [],
    rules: [{ nextOn: null }],
  });
});

test.each([
  ['transfer', PAYMENT],
  ['expense', { type: 'expense', accountId: 'bank', amount: 20_000, note: 'Car' }],
])('a repeating %s that was there already becomes the payment', async (_, content) => {
  const app = await openWallet();
  await openDebt(app);
  const timing = { schedule: { unit: 'month', interval: 1 }, nextOn: '2027-01-15' };
  const { id } = await app.act(createRepeat, { ...content, ...timing, postsItself: true });
  await app.act(setLoanTerms, 'loan', { ...BILLED, replacesId: id });
  await app.openOn('2027-01-15');
  expect([await interestOf(app), await balanceOf(app, 'Bank')]).toEqual([[50], -200]);
  expect((await app.read(upcomingRepeats)).rules).toHaveLength(1);
});

test.each([
  [{ payment: 5000 }, { payment: { code: 'paymentBelowInterest' } }],
  [{ payment: 5001 }, { payment: { code: 'loanTooLong' } }],
  [{ yearlyRate: 1e8 }, { yearlyRate: { code: 'outOfRange' } }],
])('impossible terms are refused with their cause: %o', async (terms, problems) => {
  const app = await openLoan();
  expect(await app.refused(setLoanTerms, 'loan', { ...TERMS, ...terms })).toMatchObject({
    problems,
  });
});

story('a loan set up and paid on two devices has one bill', async ({ phone, tablet, sync }) => {
  const accountId = 'account.cash.USD';
  await openDebt(phone);
  await sync();
  for (const app of [phone, tablet]) {
    await app.act(setLoanTerms, 'loan', { ...BILLED, payerId: accountId });
    await app.openOn('2027-02-20');
  }
  await pay(tablet, '2027-02-15', { accountId });
  await pay(phone, '2027-01-15', { accountId });
  await sync();
  expect(await interestOf(tablet)).toEqual([50, 49.25]);
  expect((await phone.read(upcomingRepeats)).rules).toHaveLength(1);
});

test('a budget counts this month’s interest as upcoming until it is paid, and then as spent', async () => {
  const app = await openLoan(BILLED);
  await app.act(async (change) => {
    await change.put('budgets', 'budget.category.bills', { categoryId: 'category.bills' });
    const limit = { fromDay: '2027-01-01', amount: 30_000, currency: 'USD', rollover: false };
    await putLimit(change, 'budget.category.bills', limit);
  });
  const bills = async () => (await app.read(budgetMonth)).total;
  expect(await bills()).toMatchObject({ spent: { amount: 0 }, upcoming: 5000 });
  await app.openOn('2027-01-15');
  await pay(app, '2027-01-15', { note: 'Car loan' });
  expect(await bills()).toMatchObject({ spent: { amount: 5000 }, upcoming: 0 });
});

test('a loan goes with its repeat, unless it has a payment', async () => {
  const app = await openLoan(BILLED);
  const paid = await pay(app, '2026-12-15');
  expect((await app.store.run(deleteLoan, 'loan')).ok).toBe(false);
  expect((await app.read(upcomingRepeats)).rules).toHaveLength(1);
  await app.act(deleteTransactions, [paid.id]);
  await app.act(deleteLoan, 'loan');
  expect((await app.read(upcomingRepeats)).rules).toEqual([]);
  expect(await figuresOf(app)).toMatchObject({ worth: 1000 });
});
