import fc from 'fast-check';
import { expect, test, vi } from 'vitest';

import { storeRateFiles } from '@/data/areas/rates/fetched';
import { setManualRate } from '@/data/areas/rates/manual';
import { updateSettings } from '@/data/areas/settings/actions';
import { MemoryVault } from '@/data/testing/memory-vault';
import { openTestApp } from '@/data/testing/test-app';
import { addDays, addMonths } from '@/domain/calendar/days';
import { monthKeyOf, monthNamed, perDay, standingOf } from '@/domain/money/budgets/terms';

import { moneyExportFields } from '../export-fields';
import { createAccount } from '../ledger/accounts';
import { addTransaction, deleteTransactions, editTransaction } from '../ledger/transactions';
import { createRepeat } from '../repeats/rules';
import { createBudget, deleteBudget, editBudget } from './actions';
import { budgetMonth } from './month';

const FOOD = 'category.food';
const FUN = 'category.fun';
const entry = (amount, values) => ({
  type: 'expense',
  amount,
  accountId: 'account.cash.USD',
  categoryId: FOOD,
  ...values,
});
const spend = (app, amount, values = {}) => app.act(addTransaction, entry(amount, values));
const first = async (app, day?) => (await app.read(budgetMonth, day)).budgets[0];

test('a bar is amber from 80% through 100%, and red only above', () => {
  const standings = [7999, 8000, 10_000, 10_001].map((spent) => standingOf(spent, 10_000));
  expect(standings).toEqual(['within', 'nearly', 'nearly', 'over']);
  expect([perDay(1000, 3), perDay(-5, 3)]).toEqual([333, 0]);
});

test('for any payday, months follow one another with a name each and no day left out', () => {
  for (let startDay = 1; startDay <= 31; startDay += 1) {
    for (let index = 0; index < 26; index += 1) {
      const key = addMonths('2027-01-01', index);
      const { from, to } = monthNamed(key, startDay);
      const keys = [from, to, addDays(to, 1)].map((day) => monthKeyOf(day, startDay));
      expect(keys).toEqual([key, key, addMonths(key, 1)]);
    }
  }
});

test('spent is expenses less refunds up to today; later entries and bills are upcoming', async () => {
  const app = await openTestApp();
  await app.act(createBudget, { categoryId: FOOD, amount: 30_000 });
  await spend(app, 5000);
  await spend(app, 1000, { type: 'refund' });
  await spend(app, 900, { day: '2026-12-31' });
  await spend(app, 700, { day: '2027-01-20' });
  await spend(app, 500, {
    splits: [
      { categoryId: FOOD, amount: 200 },
      { categoryId: FUN, amount: 300 },
    ],
  });
  const schedule = { unit: 'week', interval: 1 };
  await app.act(createRepeat, entry(1000, { schedule, nextOn: '2027-01-08', postsItself: true }));
  const { budgets, daysLeft, total } = await app.read(budgetMonth);
  expect(budgets).toMatchObject([{ spent: { amount: 4200 }, upcoming: 4700, available: 30_000 }]);
  expect([daysLeft, total.spent.amount]).toEqual([26, 4200]);
  const exported = (await app.read(moneyExportFields)).computed.budgets(budgets[0]);
  expect(exported).toEqual({
    monthlyLimit: { amount: 30_000, currency: 'USD' },
    currency: 'USD',
    spent: { amount: 4200, currency: 'USD' },
  });
});

test('a month that starts on the 25th counts from payday and is named after January', async () => {
  const app = await openTestApp();
  await app.act(updateSettings, { monthStartDay: 25 });
  await app.act(createBudget, { categoryId: FOOD, amount: 30_000 });
  await spend(app, 100, { day: '2026-12-24' });
  await spend(app, 200, { day: '2026-12-25' });
  expect(await app.read(budgetMonth)).toMatchObject({
    key: '2027-01-01',
    to: '2027-01-24',
    daysLeft: 19,
    budgets: [{ spent: { amount: 200 } }],
  });
});

test('limits and rollover agree with a month-by-month model, and the past never changes', async () => {
  const month = fc.record({
    edit: fc.option(
      fc.record({
        amount: fc.integer({ min: 1, max: 900 }),
        rollover: fc.boolean(),
        onlyThisMonth: fc.boolean(),
      }),
    ),
    spent: fc.integer({ min: 1, max: 900 }),
  });
  await fc.assert(
    fc.asyncProperty(
      fc.array(month, { minLength: 3, maxLength: 8 }),
      fc.constantFrom(1, 16, 25, 31),
      async (months, monthStartDay) => {
        const app = await openTestApp({ today: '2027-01-10' });
        await app.act(updateSettings, { monthStartDay });
        const id = await app.act(createBudget, { categoryId: FOOD, amount: 500, rollover: true });
        let usual = { amount: 500, rollover: true };
        let left = 0;
        const expected = [];
        for (const [index, { edit, spent }] of months.entries()) {
          await app.openOn(addMonths('2027-01-10', index));
          await spend(app, spent);
          if (edit) {
            await app.act(editBudget, id, edit);
          }
          const { amount, rollover } = edit ?? usual;
          const available = amount + (rollover ? left : 0);
          expected.push({ limit: amount, available, spent: { amount: spent } });
          left = rollover ? available - spent : 0;
          usual = edit?.onlyThisMonth ? usual : { amount, rollover };
        }
        for (const [index, figures] of expected.entries()) {
          expect(await first(app, addMonths('2027-01-10', index))).toMatchObject(figures);
        }
      },
    ),
    { seed: 3, numRuns: 15 },
  );
});

test('a budget in another currency converts its spending, and its leftover when that changes', async () => {
  const app = await openTestApp();
  await app.act(setManualRate, { currency: 'EUR', rate: 0.9 });
  const id = await app.act(createBudget, {
    categoryId: FOOD,
    amount: 18_000,
    currency: 'EUR',
    rollover: true,
  });
  await spend(app, 10_000);
  expect(await app.read(budgetMonth)).toMatchObject({
    budgets: [{ spent: { amount: 9000 } }],
    total: { available: 20_000, spent: { amount: 10_000 } },
  });
  await app.openOn('2027-02-01');
  await app.act(editBudget, id, { amount: 5000, currency: 'USD' });
  expect(await first(app)).toMatchObject({ carried: 10_000, available: 15_000 });
});

test('what rolls over follows every later change to old entries and to their rates', async () => {
  const app = await openTestApp();
  await app.act(createBudget, { categoryId: FOOD, amount: 1000, currency: 'EUR', rollover: true });
  await app.openOn('2027-06-06');
  const carried = async () => (await first(app)).carried;
  expect(await carried()).toBe(5000);
  await app.act(setManualRate, { currency: 'EUR', rate: 0.5, day: '2027-01-20' });
  const { id } = await spend(app, 1000, { day: '2027-02-10' });
  expect(await carried()).toBe(4500);
  await app.act(setManualRate, { currency: 'EUR', rate: 0.6, day: '2027-01-20' });
  expect(await carried()).toBe(4400);
  await app.act(storeRateFiles, {
    timestamp: Date.UTC(2027, 1, 1) / 1000,
    base: 'USD',
    rates: { EUR: 0.7 },
  });
  expect(await carried()).toBe(4300);
  await app.act(editTransaction, id, entry(1000, { categoryId: FUN }));
  expect(await carried()).toBe(5000);
  await app.act(editTransaction, id, entry(2000));
  expect(await carried()).toBe(3600);
  await app.act(deleteTransactions, [id]);
  expect(await carried()).toBe(5000);
});

test('the free plan has three budgets, one a category, and keeps any beyond them read-only', async () => {
  const app = await openTestApp();
  const create = (key) => [createBudget, { categoryId: `category.${key}`, amount: 100 }];
  for (const key of ['food', 'fun', 'gifts']) {
    await app.act(...create(key));
  }
  expect(await app.refused(...create('food'))).toMatchObject({
    problems: { categoryId: { code: 'budgetExists' } },
  });
  expect(await app.refused(...create('travel'))).toEqual({ kind: 'limit', limit: 'budgets' });
  await app.setPlan('pro');
  const id = await app.act(...create('travel'));
  await app.setPlan('free');
  expect(await app.refused(editBudget, id, { amount: 5 })).toMatchObject({ kind: 'readOnly' });
  await app.act(deleteBudget, id);
  await app.openOn('2027-06-06');
  expect((await app.read(budgetMonth, '2027-04-01')).earlier).toBe('shown');
  expect((await app.read(budgetMonth, '2027-03-01')).earlier).toBe('hidden');
});

test('a bill still waiting from last month is set against what rolled over', async () => {
  const app = await openTestApp();
  const categoryId = 'category.housing';
  const id = await app.act(createBudget, { categoryId, amount: 90_000, rollover: true });
  await app.act(createRepeat, {
    type: 'expense',
    amount: 78_000,
    accountId: 'account.cash.USD',
    categoryId,
    schedule: { unit: 'month', interval: 1 },
    nextOn: '2027-01-10',
    postsItself: false,
  });
  await app.openOn('2027-02-03');
  const figures = async () => (await app.read(budgetMonth)).budgets[0];
  expect(await figures()).toMatchObject({ available: 180_000, upcoming: 156_000 });
  await app.act(editBudget, id, { amount: 90_000, rollover: false });
  expect(await figures()).toMatchObject({ available: 90_000, upcoming: 78_000 });
});

test('a kept rollover follows fetched rates, and outlasts a save that cannot touch it', async () => {
  const app = await openTestApp({ today: '2026-12-02' });
  await app.act(createBudget, {
    categoryId: FOOD,
    amount: 50_000,
    currency: 'USD',
    rollover: true,
  });
  await spend(app, 10_000, {
    currency: 'EUR',
    accountId: (await app.act(createAccount, { name: 'Euros', kind: 'bank', currency: 'EUR' })).id,
  });
  await app.openOn('2027-03-05');
  const carried = async () => (await app.store.readCached(budgetMonth)).budgets[0].carried;
  await carried();
  const timestamp = Date.parse('2026-12-01T00:00Z') / 1000;
  await app.act(storeRateFiles, { timestamp, base: 'USD', rates: { EUR: 0.5 } });
  expect(await carried()).toBe(3 * 50_000 - 20_000);

  await spend(app, 100);
  const query = vi.spyOn(app.connection, 'query');
  await carried();
  expect(query.mock.calls.filter(([, args]) => args.includes('2026-12-01'))).toEqual([]);
  await spend(app, 100, { day: '2026-12-20' });
  expect(await carried()).toBe(3 * 50_000 - 20_100);
});

test('a payday set after a budget was made carries nothing from before the budget', async () => {
  const app = await openTestApp({ today: '2027-01-26' });
  await app.act(createBudget, { categoryId: FOOD, amount: 110_000, rollover: true });
  await app.act(updateSettings, { monthStartDay: 25 });
  expect(await first(app)).toMatchObject({ available: 110_000 });
});

test("a payday set after a budget was made still carries that first month's leftover", async () => {
  const app = await openTestApp({ today: '2027-01-07' });
  await app.act(createBudget, { categoryId: FOOD, amount: 110_000, rollover: true });
  await app.act(updateSettings, { monthStartDay: 15 });
  await spend(app, 100_000, { day: '2027-01-10' });
  await app.openOn('2027-01-15');
  expect(await first(app)).toMatchObject({ carried: 10_000 });
});

test('rollover turned off for only this month is on again the next', async () => {
  const app = await openTestApp();
  const id = await app.act(createBudget, { categoryId: FOOD, amount: 1000, rollover: true });
  await app.openOn('2027-02-06');
  await app.act(editBudget, id, { rollover: false, onlyThisMonth: true });
  expect(await first(app)).toMatchObject({ rollover: false, onlyThisMonth: true, available: 1000 });
  await app.openOn('2027-03-06');
  expect(await first(app)).toMatchObject({ rollover: true, onlyThisMonth: false });
});

test.each(['2027-01-06', '2027-01-08'])(
  'a new limit on one device and rollover on another, on %s, both hold',
  async (day) => {
    const [phone, tablet, vault] = [await openTestApp(), await openTestApp(), new MemoryVault()];
    const id = await phone.act(createBudget, { categoryId: FOOD, amount: 300 });
    await vault.sync(phone);
    await vault.sync(tablet);
    await phone.act(editBudget, id, { amount: 500 });
    await tablet.openOn(day);
    await tablet.act(editBudget, id, { rollover: true });
    await vault.sync(phone);
    await vault.sync(tablet);
    expect(await first(tablet)).toMatchObject({ limit: 500, rollover: true });
  },
);
