import { expect, test } from 'vitest';

import { createCategory, deleteCategory, editCategory } from '@/data/areas/money/categories';
import { createAccount } from '@/data/areas/money/ledger/accounts';
import { addTransaction, editTransaction } from '@/data/areas/money/ledger/transactions';
import { accountBalances } from '@/data/areas/money/sums/balances';
import { updateSettings } from '@/data/areas/settings/actions';
import { createTask, updateTask } from '@/data/areas/tasks/actions';
import { createProject } from '@/data/areas/tasks/projects';
import { MemoryVault } from '@/data/testing/memory-vault';
import { exportBytes, openZip } from '@/data/testing/records';
import { story, syncAll } from '@/data/testing/story';
import { openTestApp } from '@/data/testing/test-app';

import { restoreExport } from '../export/restore';

const LUNCH = {
  type: 'expense',
  amount: 1000,
  accountId: 'account.cash.USD',
  categoryId: 'category.food',
};
const PETS = { name: 'Pets', kind: 'expense', icon: 'tag', color: 'blue' };
const rowsOf = (app, table, where?) => app.read((db) => db.rows(table, { where }));
const restoreOn = async (app, zip) => app.act(restoreExport, openZip(zip));

story("Friday's name wins over Wednesday's", async ({ phone, tablet, sync }) => {
  const { id } = await phone.act(createTask, { title: 'Call' });
  await sync();
  await tablet.openOn('2027-01-08');
  await tablet.act(updateTask, id, { title: 'Friday' });
  await phone.act(updateTask, id, { title: 'Wednesday', priority: 1 });
  await sync();
  expect(await rowsOf(phone, 'tasks')).toMatchObject([{ title: 'Friday', priority: 1 }]);
});

story('a clock a year ahead wins only until the next edit', async ({ phone, tablet, sync }) => {
  const { id } = await phone.act(createTask, { title: 'Call' });
  await phone.openOn('2028-01-06');
  await phone.act(updateTask, id, { title: 'Next year' });
  await phone.openOn('2027-01-06');
  await sync();
  await phone.act(updateTask, id, { title: 'Wednesday' });
  await phone.act(updateTask, id, { title: 'Wednesday again' });
  await tablet.openOn('2027-01-08');
  await tablet.act(updateTask, id, { title: 'Friday' });
  await sync();
  expect(await rowsOf(phone, 'tasks')).toMatchObject([{ title: 'Friday' }]);
});

story(
  'an edit that was undone takes nothing from another device',
  async ({ phone, tablet, sync }) => {
    const { id } = await phone.act(createTask, { title: 'Call' });
    await sync();
    await phone.act(updateTask, id, { title: 'Kept' });
    await (await tablet.store.run(updateTask, id, { title: 'Undone' })).undo();
    await sync();
    expect(await rowsOf(tablet, 'tasks')).toMatchObject([{ title: 'Kept' }]);
  },
);

story(
  'an edit that was sent and then undone is undone everywhere',
  async ({ vault, phone, tablet, sync }) => {
    const { id } = await phone.act(createTask, { title: 'Call' });
    await sync();
    const { undo } = await phone.store.run(updateTask, id, { title: 'Undone' });
    await vault.sync(phone);
    await vault.sync(tablet);
    await tablet.act(updateTask, id, { priority: 1 });
    await undo();
    await sync();
    expect(await rowsOf(tablet, 'tasks')).toMatchObject([{ title: 'Call', priority: 1 }]);
  },
);

const INCOME = { type: 'income', categoryId: 'category.salary' };
const SPLITS = [
  { categoryId: 'category.food', amount: 750 },
  { categoryId: 'category.fun', amount: 250 },
];
const PAIRS = [
  [
    'income, then a category',
    INCOME,
    { categoryId: 'category.fun' },
    { type: 'expense', categoryId: 'category.fun', accountAmount: -1000 },
  ],
  [
    'a category, then income',
    { categoryId: 'category.fun' },
    INCOME,
    { ...INCOME, accountAmount: 1000 },
  ],
  ['an amount, then income', { amount: 2000 }, INCOME, { ...INCOME, accountAmount: 2000 }],
  ['income, then an amount', INCOME, { amount: 2000 }, { ...INCOME, accountAmount: 2000 }],
  [
    'an amount, then a category',
    { amount: 2000 },
    { categoryId: 'category.fun' },
    { categoryId: 'category.fun', accountAmount: -2000 },
  ],
  [
    'a split, then an amount',
    { splits: SPLITS },
    { amount: 2000 },
    { categoryId: null, splits: [{ amount: 1500 }, { amount: 500 }] },
  ],
  [
    'a transfer, then a category',
    { type: 'transfer' },
    { categoryId: 'category.fun' },
    { type: 'expense', toAccountId: null, toAmount: null },
  ],
  [
    'a category, then a transfer',
    { categoryId: 'category.fun' },
    { type: 'transfer' },
    { type: 'transfer', categoryId: null, toAmount: 1000 },
  ],
];
for (const [title, earlier, later, merged] of PAIRS) {
  story(`${title} make one valid entry`, async ({ phone, tablet, sync }) => {
    const bank = await phone.act(createAccount, { name: 'Bank', kind: 'bank', currency: 'USD' });
    const { id } = await phone.act(addTransaction, LUNCH);
    await sync();
    await phone.act(editTransaction, id, { ...LUNCH, toAccountId: bank.id, ...earlier });
    await tablet.act(editTransaction, id, { ...LUNCH, toAccountId: bank.id, ...later });
    await sync();
    expect(await rowsOf(phone, 'transactions')).toMatchObject([merged]);
  });
}

story('the same name on two devices is one record', async ({ phone, tablet, sync }) => {
  for (const [app, name] of [
    [phone, 'Pets'],
    [tablet, 'pets'],
  ]) {
    const account = await app.act(createAccount, { name, kind: 'bank', currency: 'USD' });
    const category = await app.act(createCategory, { ...PETS, name });
    await app.act(addTransaction, { ...LUNCH, accountId: account.id, categoryId: category.id });
    await app.act(createTask, {
      title: 'Vet',
      projectId: (await app.act(createProject, { name })).id,
    });
  }
  await sync();
  const [categories, projects] = [
    await rowsOf(phone, 'categories', 'name is not null'),
    await rowsOf(phone, 'projects'),
  ];
  expect([categories, projects]).toMatchObject([[{ name: 'Pets' }], [{ name: 'Pets' }]]);
  expect(await rowsOf(phone, 'transactions', `category_id = '${categories[0].id}'`)).toHaveLength(
    2,
  );
  expect(await rowsOf(phone, 'tasks', `project_id = '${projects[0].id}'`)).toHaveLength(2);
  expect(await phone.read(accountBalances)).toMatchObject([{ balance: 0 }, { balance: -2000 }]);
});

test('what a third device filed under a namesake follows it', async () => {
  const vault = new MemoryVault();
  const devices = [await openTestApp(), await openTestApp(), await openTestApp()];
  const [phone, tablet, laptop] = devices;
  const bank = { name: 'Bank', kind: 'bank', currency: 'USD' };
  await phone.act(createAccount, bank);
  const { id } = await tablet.act(createAccount, bank);
  await syncAll(vault, [tablet, laptop]);
  await laptop.act(addTransaction, { ...LUNCH, accountId: id });
  await syncAll(vault, devices);
  expect(await phone.read(accountBalances)).toMatchObject([{ balance: 0 }, { balance: -1000 }]);
});

test("a new phone's starter rows beat no edit, even where they reach the vault first", async () => {
  const old = await openTestApp();
  await old.act(editCategory, 'category.food', { ...PETS, name: 'Eating out' });
  await old.act(deleteCategory, 'category.gifts', null);
  await old.act(updateSettings, { language: 'es' });
  const fresh = await openTestApp({ today: '2027-03-01' });
  await syncAll(new MemoryVault(), [fresh, old]);
  const starters = await rowsOf(fresh, 'categories', "seed_key in ('food', 'gifts')");
  expect(starters).toMatchObject([{ name: 'Eating out' }]);
  expect(fresh.store.context.settings.language).toBe('es');
});

story('an edit after a restore outlasts the old phone joining', async ({ phone, tablet, sync }) => {
  const { id } = await phone.act(addTransaction, LUNCH);
  await phone.act(editTransaction, id, { ...LUNCH, amount: 1100 });
  await restoreOn(tablet, await phone.read(exportBytes));
  await tablet.act(editTransaction, id, { ...LUNCH, amount: 1200 });
  await sync();
  expect(await rowsOf(phone, 'transactions')).toMatchObject([{ amount: 1200 }]);
});

story('an old export on a new phone takes back no later edit', async ({ phone, tablet, sync }) => {
  await phone.act(editCategory, 'category.food', { ...PETS, name: 'October' });
  const zip = await phone.read(exportBytes);
  await phone.act(editCategory, 'category.food', { ...PETS, name: 'November' });
  await restoreOn(tablet, zip);
  await sync();
  expect(await rowsOf(phone, 'categories', 'name is not null')).toMatchObject([
    { name: 'November' },
  ]);
});

story('a restore over later edits holds on every device', async ({ phone, tablet, sync }) => {
  const { id } = await phone.act(createTask, { title: 'Call' });
  const zip = await phone.read(exportBytes);
  await phone.act(updateTask, id, { title: 'Wrong' });
  await sync();
  await tablet.act(updateTask, id, { priority: 1 });
  await restoreOn(phone, zip);
  await sync();
  expect(await rowsOf(tablet, 'tasks')).toMatchObject([{ title: 'Call', priority: 1 }]);
});

test('a starter category that the file has as deleted stays deleted, unless it is in use', async () => {
  const [old, fresh] = [await openTestApp(), await openTestApp()];
  await old.act(deleteCategory, 'category.gifts', null);
  await old.act(deleteCategory, 'category.food', null);
  await fresh.act(addTransaction, LUNCH);
  await restoreOn(fresh, await old.read(exportBytes));
  const starters = await rowsOf(fresh, 'categories', "seed_key in ('food', 'gifts')");
  expect(starters).toMatchObject([{ seedKey: 'food' }]);
});

test('text that was cut inside an emoji still syncs and restores', async () => {
  const [old, restored, joined] = [await openTestApp(), await openTestApp(), await openTestApp()];
  const cut = `${'a'.repeat(199)}😀`.slice(0, 200);
  await old.act(createTask, { title: cut });
  const { id } = await old.act(createTask, { title: 'As the first release stored it' });
  await old.connection.query('update tasks set title = ? where id = ?', [cut, id]);
  await restoreOn(restored, await old.read(exportBytes));
  const title = 'a'.repeat(199);
  expect(await rowsOf(restored, 'tasks')).toMatchObject([{ title }, { title }]);
  await syncAll(new MemoryVault(), [old, joined]);
});
