import { expect, test } from 'vitest';

import { MemoryVault } from '@/data/testing/memory-vault';
import { openTestApp } from '@/data/testing/test-app';

import { deleteCategory } from './categories';
import { createAccount, deleteAccount, editAccount } from './ledger/accounts';
import { addTransaction } from './ledger/transactions';
import { listCategories } from './lists';
import { accountBalances } from './sums/balances';
import { totalsWithin } from './sums/category-totals';

const [FOOD, FUN, GIFTS] = ['category.food', 'category.fun', 'category.gifts'];
const lunch = { type: 'expense', amount: 1000, accountId: 'account.cash.USD', categoryId: FOOD };

async function spendingOf(app) {
  const { categories } = await app.read(totalsWithin, { from: '2027-01-01', to: '2027-01-31' });
  return Object.fromEntries(categories.map(({ categoryId, amount }) => [categoryId, amount]));
}

async function twoDevices() {
  const vault = new MemoryVault();
  const [phone, tablet] = [await openTestApp(), await openTestApp()];
  async function syncBoth() {
    for (const app of [phone, tablet, phone, tablet]) {
      await vault.sync(app);
    }
  }
  await syncBoth();
  return { phone, tablet, syncBoth };
}

test('an account deleted on one device while another spends from it comes back', async () => {
  const { phone, tablet, syncBoth } = await twoDevices();
  const bank = { name: 'Bank', kind: 'bank', currency: 'USD', openingBalance: 5000 };
  const { id } = await phone.act(createAccount, bank);
  await syncBoth();
  await phone.act(deleteAccount, id);
  await tablet.act(addTransaction, { ...lunch, accountId: id });
  await syncBoth();
  for (const app of [phone, tablet]) {
    expect(await app.read(accountBalances)).toMatchObject([{}, { name: 'Bank', balance: 4000 }]);
  }
});

test('entries in a category deleted elsewhere follow its records, or bring it back', async () => {
  const { phone, tablet, syncBoth } = await twoDevices();
  await phone.act(deleteCategory, FUN, FOOD);
  await phone.act(deleteCategory, GIFTS, null);
  const splits = [
    { categoryId: FUN, amount: 300 },
    { categoryId: GIFTS, amount: 700 },
  ];
  await tablet.act(addTransaction, { ...lunch, splits });
  await tablet.act(addTransaction, { ...lunch, categoryId: FUN });
  await syncBoth();
  for (const app of [phone, tablet]) {
    expect(await spendingOf(app)).toEqual({ [FOOD]: 1300, [GIFTS]: 700 });
  }
});

test('two categories deleted into each other leave one, with all the records', async () => {
  const { phone, tablet, syncBoth } = await twoDevices();
  await phone.act(addTransaction, lunch);
  await phone.act(addTransaction, { ...lunch, categoryId: FUN });
  await syncBoth();
  await phone.act(deleteCategory, FUN, FOOD);
  await tablet.act(deleteCategory, FOOD, FUN);
  await syncBoth();
  for (const app of [phone, tablet]) {
    expect(await spendingOf(app)).toEqual({ [FOOD]: 2000 });
  }
});

test('records whose account and category were restored as only ids still count', async () => {
  const app = await openTestApp();
  const row = await app.act(addTransaction, lunch);
  await app.act(async (change) => {
    change.bury('accounts', 'gone');
    change.bury('categories', 'lost');
    change.patch('transactions', row, { accountId: 'gone', categoryId: 'lost', currency: 'EUR' });
  });
  expect((await app.read(accountBalances)).find(({ id }) => id === 'gone')).toMatchObject({
    name: 'Recovered',
    currency: 'EUR',
    balance: -1000,
  });
  expect((await app.read(listCategories)).find(({ id }) => id === 'lost')).toMatchObject({
    name: 'Recovered',
    kind: 'expense',
  });
});

test("changing an empty account's currency does not reprice what another device spent from it", async () => {
  const { phone, tablet, syncBoth } = await twoDevices();
  await phone.act(editAccount, lunch.accountId, { currency: 'JPY' });
  await tablet.act(addTransaction, lunch);
  await syncBoth();
  const accounts = await phone.read(accountBalances);
  expect(Object.fromEntries(accounts.map(({ currency, balance }) => [currency, balance]))).toEqual({
    USD: -1000,
    JPY: 0,
  });
});
