import { expect, test } from 'vitest';

import { MemoryVault } from '@/data/testing/memory-vault';
import { openTestApp } from '@/data/testing/test-app';
import { recoverRecord } from '@/data/transfer/deleted/recent';

import { createCategory, deleteCategory } from '../categories';
import { addTransaction } from '../ledger/transactions';
import { createBudget } from './actions';
import { budgetMonth } from './month';

const FOOD = 'category.food';
const FUN = 'category.fun';
const spend = (app, amount, values = {}) =>
  app.act(addTransaction, {
    type: 'expense',
    amount,
    accountId: 'account.cash.USD',
    categoryId: FOOD,
    ...values,
  });
const first = async (app) => (await app.read(budgetMonth)).budgets[0];

test('a deleted category takes its budget to where its records went, and Undo parts them', async () => {
  const app = await openTestApp();
  await app.act(createBudget, { categoryId: FOOD, amount: 3000 });
  await app.act(createBudget, { categoryId: FUN, amount: 2000 });
  await app.act(createBudget, { categoryId: 'category.gifts', amount: 1000 });
  await spend(app, 500, { categoryId: FUN });
  await app.act(deleteCategory, 'category.gifts', null);
  const outcome = await app.store.run(deleteCategory, FUN, FOOD);
  expect((await app.read(budgetMonth)).budgets).toMatchObject([
    { limit: 5000, spent: { amount: 500 } },
  ]);
  await outcome.undo();
  expect((await app.read(budgetMonth)).budgets).toMatchObject([{ limit: 3000 }, { limit: 2000 }]);
});

test.each([
  ['one without rollover', { amount: 20_000 }, 155_000],
  ['one with its own', { amount: 20_000, rollover: true }, 155_000 + 15_000],
  ['a category without a budget', null, 135_000],
])(
  'merging a budget of 1,100 and 250 carried into %s keeps the total',
  async (_, heir, available) => {
    const app = await openTestApp();
    await app.act(createBudget, { categoryId: FUN, amount: 110_000, rollover: true });
    if (heir) {
      await app.act(createBudget, { ...heir, categoryId: FOOD });
    }
    await spend(app, 85_000, { categoryId: FUN });
    await spend(app, 5000);
    await app.openOn('2027-02-06');
    await app.act(deleteCategory, FUN, FOOD);
    expect((await app.read(budgetMonth)).budgets).toMatchObject([{ available, rollover: true }]);
    await app.openOn('2027-03-06');
    expect(await first(app)).toMatchObject({ carried: available });
    await spend(app, 5000, { day: '2027-01-20' });
    expect(await first(app), 'after a late entry').toMatchObject({ carried: available - 5000 });
  },
);

test('recovering a merged category does not count its budget twice', async () => {
  const app = await openTestApp();
  await app.act(createBudget, { categoryId: FOOD, amount: 3000 });
  await app.act(createBudget, { categoryId: FUN, amount: 2000 });
  await app.act(deleteCategory, FUN, FOOD);
  await app.act(recoverRecord, 'categories', FUN);
  expect((await app.read(budgetMonth)).total.available).toBe(5000);
  await app.act(createBudget, { categoryId: FUN, amount: 100 });
  expect((await app.read(budgetMonth)).total.available).toBe(5100);
});

test('a category and budget that two devices both made are one budget, not their sum', async () => {
  const [phone, tablet, vault] = [await openTestApp(), await openTestApp(), new MemoryVault()];
  for (const app of [phone, tablet]) {
    const pets = { name: 'Pets', kind: 'expense', icon: 'tag', color: 'gray' };
    await app.act(createBudget, {
      categoryId: (await app.act(createCategory, pets)).id,
      amount: 5000,
    });
  }
  for (const app of [phone, tablet, phone]) {
    await vault.sync(app);
  }
  for (const app of [phone, tablet]) {
    expect((await app.read(budgetMonth)).budgets).toMatchObject([{ limit: 5000 }]);
  }
});

test('two devices that merge the same categories on different days add the budget once', async () => {
  const [phone, tablet, vault] = [await openTestApp(), await openTestApp(), new MemoryVault()];
  await phone.act(createBudget, { categoryId: FOOD, amount: 3000 });
  await phone.act(createBudget, { categoryId: FUN, amount: 2000, rollover: true });
  await vault.sync(phone);
  await vault.sync(tablet);
  await phone.openOn('2027-02-06');
  await tablet.openOn('2027-02-08');
  for (const app of [phone, tablet]) {
    await app.act(deleteCategory, FUN, FOOD);
    await vault.sync(app);
  }
  expect((await tablet.read(budgetMonth)).total.available).toBe(7000);
});
