import { expect, test } from 'vitest';

import { setManualRate } from '@/data/areas/rates/manual';
import { pendingReminders } from '@/data/areas/reminders/pending';
import { openTestApp } from '@/data/testing/test-app';
import { openWallet } from '@/data/testing/wallet';

import { createGoal } from '../goals/actions';
import { contribute } from '../goals/entries';
import { listGoals } from '../goals/queries';
import { createAccount } from '../ledger/accounts';
import { addTransaction } from '../ledger/transactions';
import { confirmOccurrence, setSkipped } from '../repeats/occurrence-actions';
import { createRepeat } from '../repeats/rules';
import { standing } from '../standing';
import { setBalance } from '../stated/actions';
import { setSpentFrom } from './accounts';
import { affordability } from './afford';
import { ALL_ACCOUNTS, forecast, SPENDING } from './forecast';
import { setSavedFor } from './large-bills';
import { outlook } from './outlook';
import { runway } from './runway';

const CASH = 'account.cash.USD';
const MONTHLY = { unit: 'month', interval: 1 };
const QUARTERLY = { schedule: { unit: 'month', interval: 3 } };
const ONCE = { schedule: { ...MONTHLY, times: 1 }, postsItself: false };

const open = (app, id, kind, balance, more = {}) =>
  app.act(
    createAccount,
    { name: id, kind, currency: 'USD', openingBalance: balance && balance * 100, ...more },
    id,
  );
const enter = (app, type, amount, accountId, more = {}) =>
  app.act(addTransaction, { type, amount: amount * 100, accountId, ...more });
const repeat = (app, note, amount, nextOn, more = {}) =>
  app.act(createRepeat, {
    type: amount < 0 ? 'expense' : 'income',
    amount: Math.abs(amount) * 100,
    accountId: 'bank',
    schedule: MONTHLY,
    postsItself: true,
    note,
    nextOn,
    ...more,
  });

async function withBank(balance, today = '2027-01-06') {
  const app = await openTestApp({ today });
  await open(app, 'bank', 'bank', balance);
  return app;
}

async function salaried(balance = 1000, rent = {}) {
  const app = await withBank(balance);
  await repeat(app, 'Rent', -600, '2027-01-10', rent);
  await repeat(app, 'Salary', 2000, '2027-01-25');
  return app;
}

/** Also holds that the lines shown add up to the figure. */
async function safe(app) {
  const { total, accounts, largeBills, steps } = await app.store.readCached(outlook);
  const lines = [
    ...accounts.map(({ isSpentFrom, value }) => (isSpentFrom ? value : 0)),
    ...largeBills.map(({ saved }) => -saved),
    ...steps.map(({ effect }) => effect),
  ];
  expect(lines.reduce((sum, line) => sum + line, 0)).toBe(total.amount);
  return total.amount / 100;
}

test('1,000 less rent of 600 leaves 400 until payday, at 21.05 a day', async () => {
  const app = await salaried();
  expect(await safe(app)).toBe(400);
  expect(await app.read(outlook)).toMatchObject({ daily: 2105, until: '2027-01-25' });
});

test('a card purchase counts at once, and paying the card does not count again', async () => {
  const app = await salaried();
  await open(app, 'card', 'card');
  await enter(app, 'expense', 50, 'card');
  expect(await safe(app)).toBe(350);
  await enter(app, 'transfer', 50, 'bank', { toAccountId: 'card', day: '2027-01-08' });
  expect(await safe(app)).toBe(350);
});

test('money paid to a card beyond what it is known to owe is gone', async () => {
  const app = await salaried();
  await open(app, 'card', 'card');
  await enter(app, 'transfer', 120, 'bank', { toAccountId: 'card' });
  expect(await safe(app)).toBe(280);
});

test('an invoice is left out until it arrives, overdue or not: 1,500, at 50.00 a day', async () => {
  const app = await withBank(3000, '2027-01-30');
  await repeat(app, 'Rent', -1500, '2027-02-01');
  await repeat(app, 'Invoice', 2000, '2027-02-05', ONCE);
  expect(await app.read(outlook)).toMatchObject({ total: { amount: 150_000 }, daily: 5000 });
  const { levels, hoped } = await app.read(forecast, 'bank', 0);
  expect([levels.at(-1).value, hoped.at(-1).value]).toEqual([150_000, 350_000]);

  await app.openOn('2027-02-08');
  expect(await safe(app)).toBe(0);
  const [invoice] = (await app.read(outlook)).events;
  expect(invoice).toMatchObject({ isExpected: true, dueDay: '2027-02-05' });
  await app.act(confirmOccurrence, invoice.id);
  expect(await safe(app)).toBe(2000);
});

test('with pay twice a month, the low after the first payday decides: 200, at 8.00 a day', async () => {
  const app = await withBank(900);
  await repeat(app, 'Pay', 500, '2027-01-15', { schedule: { ...MONTHLY, monthDays: [15, 31] } });
  await repeat(app, 'Rent', -1200, '2027-01-20');
  expect(await app.read(outlook)).toMatchObject({ total: { amount: 20_000 }, daily: 800 });
});

test('a salary that waits to be confirmed counts until its day, and then only once confirmed', async () => {
  const app = await withBank(1000);
  await repeat(app, 'Rent', -1500, '2027-02-01');
  await repeat(app, 'Pay', 2000, '2027-01-25', {
    postsItself: false,
    categoryId: 'category.salary',
  });
  expect(await safe(app)).toBe(1000);
  await app.openOn('2027-01-26');
  expect(await safe(app)).toBe(-500);
});

test('it looks as far as the next pay, when that is more than 30 days off', async () => {
  const app = await withBank(3000);
  await repeat(app, 'Rent', -600, '2027-01-10');
  await repeat(app, 'Grant', 4000, '2027-04-01', QUARTERLY);
  expect(await safe(app)).toBe(1200);
  expect(await app.read(outlook)).toMatchObject({ daily: 1411, until: '2027-04-01' });
});

test('a bill counts once: waiting, overdue or paid, and not at all once skipped', async () => {
  const app = await salaried(1000, { postsItself: false });
  await app.openOn('2027-01-12');
  expect(await safe(app)).toBe(400);
  const [rent] = (await app.read(outlook)).events;
  await app.act(setSkipped, rent.id, true);
  expect(await safe(app)).toBe(1000);
  await app.act(confirmOccurrence, rent.id);
  expect(await safe(app)).toBe(400);
});

test('there is no figure until an account that is spent from has a balance', async () => {
  const app = await openTestApp();
  await open(app, 'card', 'card', -40);
  await open(app, 'Savings', 'bank', 5000);
  expect((await app.read(outlook)).isKnown).toBe(false);
  await app.act(setBalance, CASH, 0);
  expect((await app.read(outlook)).isKnown).toBe(true);
});

test('spending logged in Cash before any balance was given does not count against the bank', async () => {
  const app = await openTestApp();
  await enter(app, 'expense', 900, CASH, { day: '2026-12-20' });
  await open(app, 'bank', 'bank', 1000);
  await enter(app, 'expense', 20, CASH);
  expect(await safe(app)).toBe(980);
});

test('savings and goals are outside it, until the user spends from that account', async () => {
  const app = await salaried();
  await open(app, 'Ahorros', 'bank', 5000);
  const goal = await app.act(createGoal, {
    name: 'Bike',
    target: 90_000,
    currency: 'USD',
    accountId: 'bank',
  });
  await app.act(contribute, goal.id, { amount: 10_000 });
  await repeat(app, 'Save', -50, '2027-01-07', { type: 'transfer', toAccountId: 'Ahorros' });
  expect(await safe(app)).toBe(250);
  await app.act(setSpentFrom, 'Ahorros', true);
  expect(await safe(app)).toBe(5300);
});

test('a "cuenta de ahorros" that is the only bank account is the everyday one', async () => {
  const app = await openTestApp();
  await open(app, 'only', 'bank', 700, { name: 'Cuenta de ahorros' });
  expect(await safe(app)).toBe(700);
  await open(app, 'bank', 'bank', 100);
  expect(await safe(app)).toBe(100);
});

test('other currencies count at today’s rate, and an account’s forecast is in its own', async () => {
  const app = await withBank(100);
  await app.act(setManualRate, { currency: 'EUR', rate: 0.5, pinned: true });
  await open(app, 'euros', 'bank', 300, { currency: 'EUR' });
  await repeat(app, 'Gym', -40, '2027-01-10', { accountId: 'euros', currency: 'USD' });
  expect(await safe(app)).toBe(660);
  expect(await app.read(forecast, 'euros', 0)).toMatchObject({
    currency: 'EUR',
    lowest: { value: 28_000 },
  });
});

test('the forecast is lowest at −100 from 10 to 24 January, and warns beforehand', async () => {
  const app = await salaried(500);
  for (const scope of ['bank', ALL_ACCOUNTS, SPENDING]) {
    const { lowest, levels } = await app.read(forecast, scope, 12);
    expect(lowest).toEqual({ value: -10_000, from: '2027-01-10', to: '2027-01-24' });
    expect(levels.at(-1)).toMatchObject({ value: 1_730_000, to: '2028-01-06' });
  }
  const warned = async () =>
    (await app.read(pendingReminders)).flatMap(({ kind, day }) =>
      kind === 'overdraft' ? day : [],
    );
  expect(await warned()).toEqual(['2027-01-07', '2027-01-09']);
  expect((await app.read(outlook)).daily).toBe(0);
  await enter(app, 'income', 100, 'bank');
  expect(await warned()).toEqual([]);
});

test('tax of 2,400 due in April lowers it by 800, then 1,600, then 2,400 and no more', async () => {
  const [plain, taxed] = [await salaried(), await salaried()];
  await repeat(taxed, 'Tax', -2400, '2027-04-15', QUARTERLY);
  const lowered = [];
  for (const day of ['01-06', '02-03', '03-02', '03-20', '04-14', '04-16']) {
    await Promise.all([plain, taxed].map((app) => app.openOn(`2027-${day}`)));
    lowered.push((await safe(plain)) - (await safe(taxed)));
  }
  expect(lowered).toEqual([800, 1600, 2400, 2400, 2400, 3200]);
});

test('quarterly tax and yearly insurance ask for 915 a month, unless the user says no', async () => {
  const app = await withBank(5000);
  const tax = await repeat(app, 'Tax', -2400, '2027-04-06', QUARTERLY);
  await repeat(app, 'Insurance', -1380, '2028-01-06', { schedule: { unit: 'year', interval: 1 } });
  const monthly = async () =>
    (await app.read(outlook)).largeBills.map((bill) => bill.monthly / 100);
  expect(await monthly()).toEqual([800, 115]);
  expect(await safe(app)).toBe(4085);
  await app.act(setSavedFor, tax.id, false);
  expect(await monthly()).toEqual([0, 115]);
  expect(await safe(app)).toBe(4885);
});

test('without fixed pay, whole months give the average income and how long the money lasts', async () => {
  const app = await openTestApp();
  await enter(app, 'income', 999, CASH, { day: '2026-10-20' });
  await enter(app, 'income', 5000, CASH, { day: '2026-11-12' });
  await enter(app, 'expense', 3000, CASH, { day: '2026-12-02' });
  await app.act(setBalance, CASH, 0);
  await open(app, 'bank', 'bank', 1000);
  await open(app, 'Savings', 'bank', 4000);
  expect(await app.read(runway)).toEqual({
    monthsAveraged: 2,
    income: 250_000,
    spending: 150_000,
    monthsLeft: 3.3,
  });
  await repeat(app, 'Salary', 2000, '2027-01-25');
  expect(await app.read(runway)).toBeNull();
});

test('a goal of 8,000 that follows an account of 4,000 is half way, and is counted once', async () => {
  const app = await withBank(0);
  await open(app, 'Rainy', 'bank', 4000);
  const goal = {
    name: 'Fund',
    target: 800_000,
    currency: 'USD',
    accountId: 'Rainy',
    follows: true,
  };
  const { id } = await app.act(createGoal, goal);
  expect(await app.read(listGoals)).toMatchObject([{ saved: 400_000 }]);
  expect((await app.read(standing)).worth.amount).toBe(400_000);
  expect(await safe(app)).toBe(0);
  expect(await app.refused(contribute, id, { amount: 100 })).toMatchObject({
    problems: { form: { code: 'goalFollowsAccount' } },
  });
});

test('“can I afford it?” says what would be left, or from when it would fit', async () => {
  const app = await salaried();
  const ask = (amount) => app.read(affordability, { amount, currency: 'USD' });
  expect(await ask(21_000)).toMatchObject({ left: 19_000, daily: 1000, until: '2027-01-25' });
  expect(await ask(150_000)).toMatchObject({ left: -110_000, fitsFrom: '2027-01-25' });
  expect(await ask(300_000)).toMatchObject({ fitsFrom: null });
});

test('a large bill that is paid 18 days early is not asked for again', async () => {
  const app = await openWallet({ today: '2027-03-28' });
  await app.act(setBalance, 'bank', 100_000);
  const tax = { type: 'expense', amount: 90_000, accountId: 'bank', note: 'Tax' };
  const schedule = { unit: 'month', interval: 3 };
  await app.act(createRepeat, { ...tax, schedule, nextOn: '2027-04-15', postsItself: false });
  await app.act(addTransaction, tax);
  await app.openOn('2027-04-02');
  expect(await app.read(outlook)).toMatchObject({
    events: [],
    largeBills: [{ dueDay: '2027-07-15' }],
  });
});
