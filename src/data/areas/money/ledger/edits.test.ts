import { describe, expect, test } from 'vitest';

import { setManualRate } from '@/data/areas/rates/manual';
import { MemoryVault } from '@/data/testing/memory-vault';
import { openTestApp } from '@/data/testing/test-app';

import { totalsWithin } from '../sums/category-totals';
import { createAccount } from './accounts';
import { countHidden } from './filter';
import { filteredTotal } from './filtered-total';
import { matchingIds, transactionPage } from './page';
import { refundedOf } from './refunds';
import { addTransaction, editTransaction, recategorise } from './transactions';

const [FOOD, FUN, HEALTH] = ['category.food', 'category.fun', 'category.health'];
const LUNCH = { type: 'expense', amount: 3500, accountId: 'account.cash.USD', categoryId: FOOD };

async function open(options?) {
  const app = await openTestApp(options);
  return {
    ...app,
    spend: (values) => app.act(addTransaction, { ...LUNCH, ...values }),
    edit: ({ id }, changes) => app.act(editTransaction, id, changes),
    account: async (currency) =>
      (await app.act(createAccount, { name: currency, kind: 'bank', currency })).id,
    euroRate: (rate, day) => app.act(setManualRate, { currency: 'EUR', rate, day }),
    notes: async (filter) =>
      (await app.read(transactionPage, filter, 50)).days
        .flatMap(({ transactions }) => transactions.map(({ note }) => note))
        .sort(),
    spending: async () => {
      const { categories } = await app.read(totalsWithin, { from: '2027-01-01', to: '2027-01-31' });
      const spent = categories.filter(({ amount }) => amount !== 0);
      return Object.fromEntries(spent.map(({ categoryId, amount }) => [categoryId, amount]));
    },
  };
}

describe('an edit changes what it names', () => {
  test('correcting a transfer of €600 → £500 to €601 keeps the £500', async () => {
    const app = await open();
    const [accountId, toAccountId] = [await app.account('EUR'), await app.account('GBP')];
    const sent = { type: 'transfer', amount: 60_000, accountId, toAccountId, toAmount: 50_000 };
    const edited = await app.edit(await app.spend(sent), { amount: 60_100, day: '2027-01-02' });
    expect(edited).toMatchObject({ accountAmount: -60_100, toAmount: 50_000 });
  });

  test('a conversion that was never typed follows the date, and a typed one does not', async () => {
    const app = await open();
    await app.euroRate(0.8, '2027-01-02');
    await app.euroRate(0.5, '2027-01-05');
    const converted = await app.spend({ currency: 'EUR', amount: 4000 });
    const typed = await app.spend({ currency: 'EUR', amount: 4000, accountAmount: 8000 });
    const day = '2027-01-03';
    expect(await app.edit(converted, { day })).toMatchObject({ accountAmount: -5000 });
    expect(await app.edit(typed, { day })).toMatchObject({ accountAmount: -8000 });
  });

  test('a new date on one device leaves the foreign amount that another corrected', async () => {
    const [phone, tablet, vault] = [await open(), await open(), new MemoryVault()];
    await phone.euroRate(0.8, '2027-01-02');
    await phone.euroRate(0.9, '2027-01-06');
    const dinner = await phone.spend({ currency: 'EUR' });
    await vault.sync(phone);
    await vault.sync(tablet);
    await phone.edit(dinner, { amount: 4500 });
    await tablet.edit(dinner, { day: '2027-01-02' });
    for (const app of [phone, tablet, phone]) {
      await vault.sync(app);
    }
    for (const app of [phone, tablet]) {
      const rows = await app.read((db) => db.rows('transactions'));
      expect(rows).toMatchObject([{ amount: 4500, day: '2027-01-02' }]);
    }
    await tablet.edit(dinner, { day: '2027-01-06' });
    await tablet.edit(dinner, { day: '2027-01-02' });
    await vault.sync(tablet);
    await vault.sync(phone);
    expect(await phone.spending()).toEqual({ [FOOD]: 5625 });
  });

  test("a released entry counts as converted if it holds its day's rate", async () => {
    const app = await open();
    await app.euroRate(0.8, '2027-01-02');
    await app.euroRate(0.5, '2027-01-05');
    for (const [accountAmount, moved] of [
      [8000, -5000],
      [8100, -8100],
    ]) {
      const row = await app.spend({ currency: 'EUR', amount: 4000, accountAmount });
      await app.act((change) => change.update('transactions', row.id, { typedAmounts: null }));
      expect(await app.edit(row, { day: '2027-01-03' })).toMatchObject({ accountAmount: moved });
    }
  });

  test('a new note moves no balance after the rate has changed, and no change writes nothing', async () => {
    const app = await open();
    await app.euroRate(0.8, '2027-01-02');
    const row = await app.spend({ currency: 'EUR', amount: 4000 });
    await app.euroRate(0.5, '2027-01-05');
    expect(await app.edit(row, {})).toEqual(row);
    expect(await app.edit(row, { note: 'Paris' })).toMatchObject({ accountAmount: -5000 });
  });

  test('a refund of 5 on a 35 purchase leaves 30 spent, and goes with it to another category', async () => {
    const app = await open();
    const purchase = await app.spend({});
    await app.spend({ type: 'refund', amount: 500, refundOfId: purchase.id });
    expect([await app.spending(), await app.read(refundedOf, purchase)]).toEqual([
      { [FOOD]: 3000 },
      500,
    ]);
    await app.edit(purchase, { categoryId: FUN });
    expect(await app.spending()).toEqual({ [FUN]: 3000 });
    await app.act(recategorise, [purchase.id], HEALTH);
    expect(await app.spending()).toEqual({ [HEALTH]: 3000 });
  });
});

describe('search', () => {
  test.each(['health', '20.00'])(
    '"%s" totals and moves the 20 of a 100 split, and its note the whole',
    async (text) => {
      const app = await open();
      const splits = [
        { categoryId: FOOD, amount: 8000 },
        { categoryId: HEALTH, amount: 2000 },
      ];
      await app.spend({ amount: 10_000, splits, note: 'Market' });
      const filter = { text };
      expect((await app.read(filteredTotal, filter)).net.amount).toBe(-2000);
      expect((await app.read(transactionPage, filter, 9)).days[0].net.amount).toBe(-2000);
      expect((await app.read(filteredTotal, { text: 'market' })).net.amount).toBe(-10_000);
      await app.act(recategorise, await app.read(matchingIds, filter), FUN, filter);
      expect(await app.spending()).toEqual({ [FOOD]: 8000, [FUN]: 2000 });
    },
  );

  test.each([
    ['45.99', ['Running shoes']],
    ['45,99', ['Running shoes']],
    ['-$45.99', ['Running shoes']],
    ['45', ['Bus 45', 'Lunch', 'Running shoes']],
    ['1,200', ['Laptop']],
    ['1.200,00', ['Laptop']],
    ['900', ['Ramen']],
    ['6.10', ['Ramen']],
    ['shoes run', ['Running shoes']],
    ['cash 45 food lunch', ['Lunch']],
    ['shoes laptop', []],
  ])('"%s" finds %j', async (text, notes) => {
    const app = await open();
    await app.spend({ amount: 4599, note: 'Running shoes' });
    await app.spend({ amount: 4500, note: 'Lunch' });
    await app.spend({ amount: 200, note: 'Bus 45' });
    await app.spend({ amount: 120_000, note: 'Laptop' });
    await app.spend({ amount: 900, currency: 'JPY', accountAmount: 610, note: 'Ramen' });
    expect(await app.notes({ text })).toEqual(notes);
  });

  test('"at least 100" in dollars leaves out ¥900, and takes in £90', async () => {
    const app = await open();
    await app.spend({ amount: 900, currency: 'JPY', note: 'yen' });
    await app.spend({ amount: 9000, accountId: await app.account('GBP'), note: 'pounds' });
    await app.spend({ amount: 10_000, note: 'dollars' });
    expect(await app.notes({ minAmount: 10_000 })).toEqual(['dollars', 'pounds']);
    expect(await app.notes({ maxAmount: 10_000 })).toEqual(['dollars', 'yen']);
  });
});

test('on the free plan a mistyped year stays in reach for 90 days, and search counts what is hidden', async () => {
  const app = await open();
  await app.spend({ day: '2026-01-06', note: 'cafe typed' });
  await app.spend({ day: '2026-01-07', note: 'cafe imported', source: 'import' });
  await app.spend({ day: '2026-01-07', note: 'bus', source: 'import' });
  await app.edit(await app.spend({ note: 'cafe edited', source: 'import' }), { day: '2017-01-06' });
  expect(await app.notes({})).toEqual(['cafe edited', 'cafe typed']);
  expect(await app.read(countHidden, { text: 'cafe' })).toBe(1);
  await app.openOn('2027-04-07');
  expect([await app.notes({}), await app.read(countHidden, { text: 'cafe' })]).toEqual([[], 3]);
});
