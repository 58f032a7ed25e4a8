import { strToU8 } from 'fflate';
import { expect, test } from 'vitest';

import { createAccount } from '@/data/areas/money/ledger/accounts';
import { accountBalances } from '@/data/areas/money/sums/balances';
import { MemoryVault } from '@/data/testing/memory-vault';
import { openTestApp } from '@/data/testing/test-app';

import { pastImports, undoImport } from './history';
import { importFile } from './save';

async function bring(app, name, rows, separate: number[] = []) {
  const bytes = strToU8(['Date,Payee,Debit,Credit', ...rows].join('\n'));
  const outcome = await importFile(app.store, { name, bytes }, { answers: {}, separate });
  expect(outcome).toMatchObject({ ok: true });
  return outcome.ok ? outcome.value : ({} as never);
}
const ledger = async (app) =>
  (await app.read((db) => db.rows('transactions', { orderBy: 'day, type, note' }))).map(
    ({ type, note }) => `${type} ${note}`,
  );
const balances = async (app) =>
  (await app.read(accountBalances)).map(({ name, balance }) => `${name} ${balance}`).slice(1);

async function twoDevices() {
  const vault = new MemoryVault();
  const [phone, tablet] = [await openTestApp(), await openTestApp()];
  async function syncBoth() {
    for (const app of [phone, tablet, phone]) {
      await vault.sync(app);
    }
    expect(await ledger(tablet)).toEqual(await ledger(phone));
  }
  await syncBoth();
  return { phone, tablet, syncBoth };
}

const FARES = ['2026-12-14,Metro,2.50,', '2026-12-14,Metro,2.50,'];
const LEAVING = ['2026-12-11,Transfer to savings,100,', '2026-12-12,Shop,20,'];
const ARRIVING = ['2026-12-13,Gift,,20', '2026-12-14,From Main,,100'];

test('a file imported on two devices before they sync is one account, import and set of rows', async () => {
  const { phone, tablet, syncBoth } = await twoDevices();
  await bring(phone, 'Bank.csv', FARES);
  await bring(tablet, 'Bank.csv', FARES);
  await syncBoth();
  expect(await balances(phone)).toEqual(['Bank -500']);
  expect(await tablet.read(pastImports)).toMatchObject([{ count: 2 }]);
});

test('files that overlap on two devices leave a stated balance as it was', async () => {
  const { phone, tablet, syncBoth } = await twoDevices();
  const bank = { name: 'Bank', kind: 'bank', currency: 'USD', openingBalance: 9000 } as const;
  await phone.act(createAccount, bank);
  await syncBoth();
  await bring(phone, 'Bank.csv', ['2026-12-01,Early,1,', ...FARES]);
  await bring(tablet, 'Bank.csv', [...FARES, '2026-12-20,Late,7,']);
  await syncBoth();
  expect((await ledger(phone)).filter((row) => row.startsWith('expense'))).toHaveLength(4);
  expect(await balances(phone)).toEqual(['Bank 9000']);
});

test.each(['phone', 'tablet'])('undoing on the %s spares what the other imported', async (name) => {
  const devices = await twoDevices();
  for (const other of ['phone', 'tablet']) {
    const { id } = await bring(devices[other], 'Bank.csv', FARES);
    await (other === name && devices[name].act(undoImport, id));
  }
  await devices.syncBoth();
  expect(await balances(devices.phone)).toEqual(['Bank -500']);
});

test.each([0, 1])(
  "a transfer in two banks' files is one, until import %i is undone",
  async (at) => {
    const app = await openTestApp();
    const files = [
      ['Main.csv', LEAVING],
      ['Savings.csv', ARRIVING],
    ] as const;
    const records = [await bring(app, ...files[0]), await bring(app, ...files[1])];
    const joined = ['transfer Transfer to savings', 'expense Shop', 'income Gift'];
    expect(await ledger(app)).toEqual(joined);
    expect(await balances(app)).toEqual(['Main -12000', 'Savings 12000']);
    for (const [name, rows] of files) {
      const again = await bring(app, name, rows);
      expect(again.count).toBe(0);
      await app.act(undoImport, again.id);
    }
    await app.act(undoImport, records[at].id);
    expect(await ledger(app)).toEqual(
      at === 0
        ? ['income Gift', 'income From Main']
        : ['expense Transfer to savings', 'expense Shop'],
    );
    await bring(app, files[at][0], files[at][1]);
    expect(await ledger(app)).toEqual(joined);
  },
);

test('a refused transfer stays spending and income', async () => {
  const app = await openTestApp();
  await bring(app, 'Main.csv', LEAVING);
  await bring(app, 'Savings.csv', ARRIVING, [1]);
  expect(await ledger(app)).toHaveLength(4);
});

test('a file of several accounts joins its own transfers', async () => {
  const app = await openTestApp();
  const bytes = strToU8(
    'Date,Account,Payee,Debit,Credit\n2026-12-14,Card,Thank you,,50\n2026-12-13,Main,Visa,50,',
  );
  await importFile(app.store, { name: 'All.csv', bytes });
  expect(await ledger(app)).toEqual(['transfer Visa']);
  expect(await balances(app)).toEqual(['Card 5000', 'Main -5000']);
});

test.each(['phone', 'tablet'])(
  'a transfer joined on the %s takes in the other’s row',
  async (name) => {
    const devices = await twoDevices();
    await bring(devices.phone, 'Main.csv', LEAVING);
    await bring(devices.tablet, 'Main.csv', LEAVING);
    await bring(devices[name], 'Savings.csv', ARRIVING);
    await devices.syncBoth();
    expect(await balances(devices.phone)).toEqual(['Main -12000', 'Savings 12000']);
  },
);
