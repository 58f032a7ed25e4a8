import { expect, test } from 'vitest';

import { openTestApp } from '@/data/testing/test-app';
import { dailyAllowance } from '@/domain/money/budgets/halves';

import { deleteCategory } from '../categories';
import { addTransaction } from '../ledger/transactions';
import { createBudget } from './actions';
import { budgetMonth } from './month';
import { moveBetweenBudgets } from './moves';
import { suggestedBudgets, takeSuggestedBudgets } from './suggestions';

const budget = (app, key, amount, more = {}) =>
  app.act(createBudget, { categoryId: `category.${key}`, amount: amount * 100, ...more });
const spend = (app, key, amount, day) =>
  app.act(addTransaction, {
    type: 'expense',
    amount: amount * 100,
    accountId: 'account.cash.USD',
    categoryId: `category.${key}`,
    day,
  });
const left = async (app) =>
  (await app.read(budgetMonth)).budgets.map(
    ({ available, spent }) => (available - spent.amount) / 100,
  );

test('8,000 in halves on the 15th and the last day leaves 1,115 on 28 January and 5,115 on the 31st', async () => {
  const app = await openTestApp({ today: '2027-01-28', monthStartDay: 15 });
  await budget(app, 'food', 8000, { secondPayday: 31, rollover: true });
  await spend(app, 'food', 2885);
  expect(await left(app)).toEqual([1115]);
  const { total, daysLeft } = await app.read(budgetMonth);
  expect(dailyAllowance(111_500, total, daysLeft)).toBe(28_416);
  await app.openOn('2027-01-31');
  expect(await left(app)).toEqual([5115]);
  await app.openOn('2027-02-15');
  expect(await left(app)).toEqual([9115]);
});

test('before the second half, a day’s share is of the first half alone', () => {
  const release = { day: '2027-01-31', amount: 400_000, daysBefore: 10, upcoming: 50_000 };
  expect(dailyAllowance(100_000, { upcoming: 70_000, release }, 25)).toBe(8000);
});

test('money moved between budgets keeps the total, holds for its month, and rolls over like the rest', async () => {
  const app = await openTestApp();
  const food = await budget(app, 'food', 100);
  const fun = await budget(app, 'fun', 80, { rollover: true });
  await spend(app, 'food', 130);
  expect(
    await app.refused(moveBetweenBudgets, { fromId: fun, toId: food, amount: 8001 }),
  ).toMatchObject({
    problems: { amount: { code: 'moreThanLeft' } },
  });
  await app.act(moveBetweenBudgets, { fromId: fun, toId: food, amount: 3000 });
  expect(await left(app)).toEqual([0, 50]);
  await app.openOn('2027-02-01');
  expect(await left(app)).toEqual([100, 130]);
});

test('merging a category brings what was moved to its budget', async () => {
  const app = await openTestApp();
  const [food, fun] = [await budget(app, 'food', 100), await budget(app, 'fun', 80)];
  await app.act(moveBetweenBudgets, { fromId: fun, toId: food, amount: 3000 });
  await app.act(deleteCategory, 'category.food', 'category.groceries');
  expect(await left(app)).toEqual([130, 50]);
});

test('first budgets are suggested from a month of everyday spending, rounded up', async () => {
  const app = await openTestApp();
  await spend(app, 'food', 312.5, '2026-12-20');
  expect(await app.read(suggestedBudgets)).toEqual([]);
  await spend(app, 'housing', 900, '2026-12-08');
  await spend(app, 'fun', 41, '2027-01-02');
  await app.act(takeSuggestedBudgets);
  expect(await left(app)).toEqual([320, 0]);
});
