import fc from 'fast-check';
import { expect, test } from 'vitest';

import { setManualRate } from '@/data/areas/rates/manual';
import { updateSettings } from '@/data/areas/settings/actions';
import { balanceOf, importRows, ledgerOf, openWallet } from '@/data/testing/wallet';

import { createBudget } from '../budgets/actions';
import { budgetMonth } from '../budgets/month';
import { createGoal } from '../goals/actions';
import { contribute } from '../goals/entries';
import { addTransaction } from '../ledger/transactions';
import { createRepeat } from '../repeats/rules';
import { totalsWithin } from '../sums/category-totals';
import { setBalance } from './actions';

const [FOOD, HEALTH, HOUSING] = ['category.food', 'category.health', 'category.housing'];
const PAID = { type: 'expense', accountId: 'bank', categoryId: FOOD };
const RENT = { ...PAID, amount: 80_000, note: 'Rent', categoryId: HOUSING };
const MONTHLY = { schedule: { unit: 'month', interval: 1 }, postsItself: true };
const parts = (food, health) => [
  { categoryId: FOOD, amount: food },
  { categoryId: HEALTH, amount: health },
];

test.each([
  ['a repeat', (app) => app.act(createRepeat, { ...RENT, ...MONTHLY, nextOn: '2027-01-06' })],
  ['a file', (app) => importRows(app, ['2027-01-06,RENT,800,'])],
])(
  "today's stated balance stays when a rent that it holds from %s is typed too",
  async (_, tell) => {
    const app = await openWallet();
    await tell(app);
    await app.act(setBalance, 'bank', 100_000);
    await app.act(addTransaction, RENT);
    expect(await ledgerOf(app)).toEqual(['01-06 Rent -800 Bank']);
    expect(await balanceOf(app, 'Bank')).toBe(1000);
  },
);

test("a file's closing balance of today stays when one of its rows is typed afterwards", async () => {
  const app = await openWallet();
  await importRows(app, ['2027-01-05,BAKERY,5,,1800', '2027-01-06,RENT,800,,1000']);
  await app.act(addTransaction, RENT);
  expect(await balanceOf(app, 'Bank')).toBe(1000);
});

test('a foreign bill is upcoming in its budget at what it is known to cost', async () => {
  const app = await openWallet();
  await app.act(createBudget, { categoryId: HOUSING, amount: 110_000 });
  const priced = { currency: 'EUR', accountAmount: 100_000 };
  await app.act(createRepeat, { ...RENT, ...MONTHLY, ...priced, nextOn: '2027-01-20' });
  expect((await app.read(budgetMonth)).total.upcoming).toBe(100_000);
});

const type = (values) => (app) => app.act(addTransaction, { ...PAID, ...values });
const FACTS = {
  repeat: (app) => app.act(createRepeat, { ...RENT, ...MONTHLY, nextOn: '2027-01-01' }),
  split: type({ amount: 10_000, note: 'Zorbax', day: '2027-01-04', splits: parts(8000, 2000) }),
  file: (app) => importRows(app, ['2027-01-01,RENT,800,,1200', '2027-01-05,ZORBAX,100,,1100']),
  refund: type({ type: 'refund', amount: 5000, day: '2027-01-09', splits: parts(4000, 1000) }),
  foreign: type({ amount: 900, currency: 'EUR', accountAmount: 1000, day: '2027-01-11' }),
  rate: (app) => app.act(setManualRate, { currency: 'EUR', rate: 0.5, day: '2027-01-10' }),
  stated: (app) =>
    app.act(setBalance, 'bank', 110_000, { day: '2027-01-15', countsAsSpending: true }),
  later: type({ amount: 700, day: '2027-01-18', categoryId: HEALTH }),
  async goal(app) {
    const trip = { name: 'Trip', target: 90_000, currency: 'USD', accountId: 'bank' };
    await app.act(contribute, (await app.act(createGoal, trip)).id, {
      amount: 20_000,
      day: '2027-01-12',
    });
  },
  budget: (app) => app.act(createBudget, { categoryId: HEALTH, amount: 5000, rollover: true }),
  payday: (app) => app.act(updateSettings, { monthStartDay: 25 }),
};

test('a month of every kind of fact gives the same figures in any order', async () => {
  const names = Object.keys(FACTS);
  await fc.assert(
    fc.asyncProperty(fc.shuffledSubarray(names, { minLength: names.length }), async (order) => {
      const app = await openWallet({ today: '2027-01-20' });
      for (const name of order) {
        await FACTS[name](app);
      }
      await app.openOn('2027-02-02');
      const { categories } = await app.read(totalsWithin, { from: '2027-01-01', to: '2027-01-31' });
      expect(
        Object.fromEntries(
          categories.filter(({ amount }) => amount).map((one) => [one.categoryId, one.amount]),
        ),
      ).toEqual({ [HOUSING]: 80_000, [FOOD]: 5000, [HEALTH]: 1700, unlogged: 4000 });
      expect(await balanceOf(app, 'Bank')).toBe(1100 - 7 - 200 - 800);
      expect((await app.read(budgetMonth)).budgets).toMatchObject([{ carried: 3300 }]);
    }),
    { seed: 12, numRuns: 20 },
  );
});
