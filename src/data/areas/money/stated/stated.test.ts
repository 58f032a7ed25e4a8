import fc from 'fast-check';
import { expect, test } from 'vitest';

import { setManualRate } from '@/data/areas/rates/manual';
import { updateSettings } from '@/data/areas/settings/actions';
import { MemoryVault } from '@/data/testing/memory-vault';
import { openTestApp } from '@/data/testing/test-app';
import { addDays } from '@/domain/calendar/days';

import { createBudget } from '../budgets/actions';
import { budgetMonth } from '../budgets/month';
import { createGoal, deleteGoal } from '../goals/actions';
import { contribute } from '../goals/entries';
import { createAccount, deleteAccount, editAccount } from '../ledger/accounts';
import { addTransaction, deleteTransactions, editTransaction } from '../ledger/transactions';
import { createRepeat } from '../repeats/rules';
import { categoryReport, monthReport } from '../reports/spending';
import { accountBalances } from '../sums/balances';
import { monthSpending } from '../sums/month-spending';
import { worthHistory } from '../worth/history';
import { deleteStatedBalance, editStatedBalance, setBalance } from './actions';
import { statedHistory } from './history';
import { accountsWithBalance, statedBalanceAfter } from './queries';

const BANK = 'bank';
const JANUARY = { from: '2027-01-01', to: '2027-01-31' };

const spend = (app, amount, values = {}) =>
  app.act(addTransaction, { type: 'expense', amount, accountId: BANK, ...values });
const balance = async (app, day?) =>
  (await app.read(accountBalances, day)).find(({ id }) => id === BANK).balance;
const history = (app) => app.read(statedHistory, BANK, '2000-01-01');

async function withBank(openingBalance, today = '2027-01-01') {
  const app = await openTestApp({ today });
  await app.act(
    createAccount,
    { name: 'Bank', kind: 'bank', currency: 'USD', openingBalance },
    BANK,
  );
  return app;
}

async function twoDevices() {
  const vault = new MemoryVault();
  const [phone, tablet] = [await withBank(90_000), await openTestApp({ today: '2027-01-01' })];
  async function syncBoth() {
    for (const app of [phone, tablet, phone]) {
      await vault.sync(app);
    }
    return [await balance(phone), await balance(tablet)];
  }
  await syncBoth();
  return { phone, tablet, syncBoth };
}

test('adding, editing or deleting an earlier entry moves the difference and not the balance', async () => {
  const app = await withBank(245_000);
  await app.openOn('2027-01-07');
  await app.act(setBalance, BANK, 243_117);
  const figures = async () => [await balance(app), (await history(app))[0].difference];
  expect(await figures()).toEqual([243_117, -1883]);
  const { id } = await spend(app, 1883, { day: '2027-01-05' });
  expect(await figures()).toEqual([243_117, 0]);
  await app.act(editTransaction, id, { amount: 2000 });
  expect(await figures()).toEqual([243_117, 117]);
  await app.act(deleteTransactions, [id]);
  expect(await figures()).toEqual([243_117, -1883]);
  expect((await app.read(monthSpending)).spending.amount).toBe(0);
});

test("today's opening balance already holds a rent that began on the 1st", async () => {
  const app = await withBank(200_000, '2027-01-07');
  await app.act(createRepeat, {
    type: 'expense',
    amount: 80_000,
    accountId: BANK,
    schedule: { unit: 'month', interval: 1 },
    nextOn: '2027-01-01',
    postsItself: true,
  });
  expect([await balance(app, '2026-12-31'), await balance(app)]).toEqual([280_000, 200_000]);
});

test("a file's closing balance is a new account's balance, with no difference", async () => {
  const app = await withBank(undefined, '2027-01-07');
  await spend(app, 3000, { day: '2027-01-04', source: 'import' });
  expect(await app.read(accountsWithBalance)).toEqual([]);
  await app.act(setBalance, BANK, 117_000, { day: '2027-01-04', source: 'file' });
  expect([await balance(app, '2027-01-03'), await balance(app)]).toEqual([120_000, 117_000]);
  expect(await app.read(accountsWithBalance)).toEqual([BANK]);
});

test("on the stated day, what is typed afterwards comes after it, and a file's rows only if told", async () => {
  const app = await withBank(100_000);
  const earlier = await spend(app, 500);
  const { id } = await app.act(setBalance, BANK, 89_000);
  const later = await spend(app, 450);
  const payroll = await spend(app, 200_000, { type: 'income', source: 'import' });
  expect(await balance(app)).toBe(88_550);
  expect((await history(app))[0].laterIds).toEqual([later.id]);
  const holder = async (entry) => (await app.read(statedBalanceAfter, entry))?.id;
  expect([await holder(earlier), await holder(later)]).toEqual([id, undefined]);
  expect(await holder({ accountId: BANK, day: '2027-01-01' })).toBeUndefined();
  await app.act(editStatedBalance, id, { importsAfter: true, balance: 89_100 });
  expect([await balance(app), await holder(payroll)]).toEqual([288_650, undefined]);
  await app.act(deleteStatedBalance, id);
  expect(await balance(app)).toBe(299_050);
});

test('a shortfall counted as spending shrinks as the real entries arrive', async () => {
  const app = await withBank(180_000);
  await app.openOn('2027-01-20');
  await app.act(setBalance, BANK, 131_000, { countsAsSpending: true });
  expect((await app.read(monthReport, JANUARY)).spending.amount).toBe(49_000);
  await spend(app, 40_000, { day: '2027-01-12', source: 'import', categoryId: 'category.food' });
  expect([await balance(app), (await app.read(monthSpending)).spending.amount]).toEqual([
    131_000, 49_000,
  ]);
  expect((await app.read(categoryReport, JANUARY)).categories).toMatchObject([
    { categoryId: 'category.food', amount: 40_000 },
    { categoryId: 'unlogged', amount: 9000 },
  ]);
  await spend(app, 10_000, { day: '2027-01-13' });
  expect(await app.read(monthReport, JANUARY)).toMatchObject({
    spending: { amount: 50_000 },
    income: { amount: 0 },
  });
});

test("a balance stated without a goal's money still gets that money back", async () => {
  const app = await withBank(100_000);
  const goal = await app.act(createGoal, {
    name: 'Trip',
    target: 1,
    currency: 'USD',
    accountId: BANK,
  });
  await app.act(contribute, goal.id, { amount: 30_000 });
  await app.act(setBalance, BANK, 65_000, { withGoals: false });
  expect(await balance(app)).toBe(65_000);
  await app.act(deleteGoal, goal.id);
  expect(await balance(app)).toBe(95_000);
});

test('two devices that both set 900 to 800 agree on 800', async () => {
  const { phone, tablet, syncBoth } = await twoDevices();
  await phone.act(setBalance, BANK, 80_000, { countsAsSpending: true });
  await tablet.act(setBalance, BANK, 80_000, { countsAsSpending: true });
  expect(await syncBoth()).toEqual([80_000, 80_000]);
  expect((await phone.read(monthSpending)).spending.amount).toBe(10_000);
});

test("one device logs 50, and next day the other states the bank's 850", async () => {
  const { phone, tablet, syncBoth } = await twoDevices();
  await spend(phone, 5000);
  await phone.openOn('2027-01-02');
  await tablet.openOn('2027-01-02');
  await tablet.act(setBalance, BANK, 85_000);
  expect(await syncBoth()).toEqual([85_000, 85_000]);
});

test('an opening balance follows its account through a new currency, and is deleted with it', async () => {
  const app = await withBank(5000);
  const id = await app.act(editAccount, BANK, { currency: 'EUR', openingBalance: 6000 });
  expect((await app.read(accountBalances))[1]).toMatchObject({ id, balance: 6000 });
  await app.act(deleteAccount, id);
  expect(await app.read((db) => db.rows('stated_balances'))).toEqual([]);
});

test('a stated balance is refused for the future, and locks the account like any record', async () => {
  const app = await withBank(5000);
  expect(await app.refused(setBalance, BANK, 1, { day: '2027-01-02' })).toMatchObject({
    problems: { day: { code: 'futureDate' } },
  });
  await app.act(setBalance, BANK, 1);
  expect(await app.refused(deleteAccount, BANK)).toMatchObject({
    problems: { form: { code: 'accountHasRecords' } },
  });
});

test('the same dated facts give the same figures in any order', async () => {
  const fact = fc.record({
    kind: fc.constantFrom('expense', 'income', 'balance', 'rate'),
    amount: fc.integer({ min: 1, max: 99_999 }),
    ago: fc.integer({ min: 1, max: 12 }),
  });
  async function figuresAfter(facts) {
    const app = await openTestApp({ today: '2027-01-20', plan: 'pro' });
    await app.act(createAccount, { name: 'Bank', kind: 'bank', currency: 'EUR' }, BANK);
    for (const { kind, amount, ago } of facts) {
      const day = addDays('2027-01-20', -ago);
      const categoryId = kind === 'expense' ? 'category.food' : null;
      await {
        expense: () => spend(app, amount, { day, categoryId }),
        income: () => spend(app, amount, { day, type: kind }),
        balance: () => app.act(setBalance, BANK, amount, { day, countsAsSpending: true }),
        rate: () => app.act(setManualRate, { currency: 'EUR', rate: amount / 1000, day }),
        payday: () => app.act(updateSettings, { monthStartDay: 15 }),
        budget: () =>
          app.act(createBudget, { categoryId: 'category.food', amount, rollover: true }),
      }[kind]();
    }
    await app.openOn('2027-02-20');
    const { total } = await app.read(budgetMonth);
    return [total, await app.read(worthHistory, 'all'), await app.read(monthReport, JANUARY)];
  }
  const orders = fc
    .uniqueArray(fact, { minLength: 8, maxLength: 14, selector: ({ kind, ago }) => kind + ago })
    .map((facts) => [...facts, { kind: 'payday', ago: 0 }, { kind: 'budget', amount: 500, ago: 0 }])
    .chain((facts) =>
      fc.tuple(fc.constant(facts), fc.shuffledSubarray(facts, { minLength: facts.length })),
    );
  await fc.assert(
    fc.asyncProperty(orders, async ([first, second]) => {
      expect(await figuresAfter(second)).toEqual(await figuresAfter(first));
    }),
    { seed: 5, numRuns: 8 },
  );
});
