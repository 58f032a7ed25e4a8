import { expect, test } from 'vitest';

import { addTransaction } from '@/data/areas/money/ledger/transactions';
import { accountBalances } from '@/data/areas/money/sums/balances';
import { MemoryVault } from '@/data/testing/memory-vault';
import { allRecords } from '@/data/testing/records';
import { openTestApp } from '@/data/testing/test-app';
import { importRows, ledgerOf } from '@/data/testing/wallet';

import { undoImport } from '../importing/history';
import { countUnsent } from './unsent';

const enter = (app, type, amount) =>
  app.act(addTransaction, { type, amount, accountId: 'account.cash.USD' });
const balance = async (app) => (await app.read(accountBalances))[0].balance;
const addProjects = async (change, count) =>
  Array.from({ length: count }, (_, position) =>
    change.insert('projects', { name: change.newId(), color: 'blue', position }),
  );
const renameAll = async (change) => {
  for (const row of await change.rows('projects')) {
    change.patch('projects', row, { name: change.newId() });
  }
};
const killed = () => Promise.reject(new Error('killed'));

async function twoDevices(projects = 0) {
  const vault = new MemoryVault();
  const [phone, tablet] = [await openTestApp(), await openTestApp()];
  await phone.act(addProjects, projects);
  await enter(phone, 'income', 100_000);
  const syncBoth = async () => {
    for (const app of [phone, tablet, phone]) {
      await vault.sync(app);
    }
  };
  await syncBoth();
  return { vault, phone, tablet, syncBoth };
}

async function expectHeld(vault, app) {
  const fresh = await openTestApp({ onboarded: false });
  await vault.sync(fresh);
  expect(await fresh.read(allRecords)).toEqual(await app.read(allRecords));
}

test.each([0, 1, 2, 5])(
  'what a server put back from a dump has lost is sent again, after %i batches from another device',
  async (batches) => {
    const { vault, phone, tablet, syncBoth } = await twoDevices();
    const putBack = vault.dump();
    for (const amount of [20_000, 10_000]) {
      await enter(phone, 'expense', amount);
      await vault.sync(phone);
    }
    putBack();
    for (let sent = 0; sent < batches; sent += 1) {
      await enter(tablet, 'expense', 1000);
      await vault.sync(tablet);
    }
    await syncBoth();
    const left = 70_000 - batches * 1000;
    expect([await balance(phone), await balance(tablet)]).toEqual([left, left]);
    await expectHeld(vault, phone);
  },
);

test('a server put back revives no import that was taken back twice', async () => {
  const [vault, app] = [new MemoryVault(), await openTestApp()];
  const statement = ['2027-01-06,OLIVE GARDEN,62.40,'];
  const first = await importRows(app, statement);
  await vault.sync(app);
  const putBack = vault.dump();
  await app.act(undoImport, first.id);
  await app.act(undoImport, (await importRows(app, statement)).id);
  await vault.sync(app);
  putBack();
  await vault.sync(app);
  expect(await ledgerOf(app)).toEqual([]);
  await expectHeld(vault, app);
});

test('daily use stays within twice the size of one snapshot', async () => {
  const { vault, phone } = await twoDevices(900);
  const sizes = [];
  for (let day = 0; day < 150; day += 1) {
    await enter(phone, 'expense', 100);
    await vault.sync(phone);
    sizes.push(vault.usedBytes);
  }
  const snapshot = new MemoryVault('snapshot');
  await expectHeld(vault, phone);
  await snapshot.sync(phone);
  expect(vault.dropped).toBeGreaterThan(0);
  expect(Math.max(...sizes)).toBeLessThan(2 * snapshot.usedBytes);
});

test.each(
  [1, 2, 3, 4, 5].flatMap((call) => [
    [call, 'before'],
    [call, 'after'],
  ]),
)('a kill at call %i of a compaction, %s the server acts, loses nothing', async (call, when) => {
  const { vault, phone, tablet, syncBoth } = await twoDevices(2100);
  await phone.act(renameAll);
  let calls = 0;
  const dying =
    (name) =>
    async (...args) => {
      calls += 1;
      const result =
        calls === call && when === 'before' ? await killed() : await vault[name](...args);
      return calls === call ? killed() : result;
    };
  const faults = { append: dying('append'), dropBefore: dying('dropBefore') };
  await expect(vault.sync(phone, { vault: faults })).rejects.toThrow('killed');
  await enter(tablet, 'expense', 500);
  await syncBoth();
  expect(vault.dropped).toBeGreaterThan(0);
  expect(await balance(phone)).toBe(99_500);
  await expectHeld(vault, phone);
  await expectHeld(vault, tablet);
});

test('a device that was away through a compaction keeps its edits and revives nothing', async () => {
  const { vault, phone, tablet, syncBoth } = await twoDevices(1500);
  const [gone, edited] = await phone.read((db) => db.rows('projects', { limit: 2 }));
  await phone.act(renameAll);
  await phone.act((change) => change.remove('projects', gone.id));
  await vault.sync(phone);
  expect(vault.dropped).toBeGreaterThan(0);
  await tablet.act((change) => change.update('projects', edited.id, { color: 'red' }));
  const { head } = vault;
  await syncBoth();
  expect(vault.head).toBe(head + 1);
  expect(await tablet.read(countUnsent)).toBe(0);
  expect(await tablet.read((db) => db.find('projects', gone.id))).toBeNull();
  expect(await phone.read((db) => db.get('projects', edited.id))).toMatchObject({ color: 'red' });
});

test('a server that leaves out the first batches, with no snapshot, stops sync', async () => {
  const { vault, phone } = await twoDevices();
  await enter(phone, 'expense', 100);
  await vault.sync(phone);
  vault.dropped += vault.batches.splice(0, 1).length;
  await expect(vault.sync(await openTestApp())).rejects.toMatchObject({ reason: 'rolledBack' });
});
