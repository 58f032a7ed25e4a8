import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import Papa from 'papaparse';
import { expect, test } from 'vitest';

import { SCHEMA } from '@/data/area-list';
import { addTransaction, deleteTransactions } from '@/data/areas/money/ledger/transactions';
import { accountBalances } from '@/data/areas/money/sums/balances';
import { generateLife, THREE_MONTHS } from '@/data/areas/sample/life';
import { createTask, deleteTask } from '@/data/areas/tasks/actions';
import { xpLevel } from '@/data/areas/xp/totals';
import { allRecords, exportBytes } from '@/data/testing/records';
import { openZip } from '@/data/testing/records';
import { openTestApp } from '@/data/testing/test-app';
import { stopIfCancelled } from '@/domain/refusal';

import { restoreExport } from './restore';
import { undoRestore } from './undo-restore';

const SPAIN = { decimal: ',', group: '.' };
const expense = (values) => ({
  type: 'expense',
  amount: 1250,
  accountId: 'account.cash.USD',
  categoryId: 'category.food',
  ...values,
});
const rowsOf = (app, table) => app.read((db) => db.rows(table));
const csvOf = (zip, table) =>
  Papa.parse(strFromU8(unzipSync(zip)[`csv/${table}.csv`]), { header: true, skipEmptyLines: true })
    .data;

async function restoredFrom(zip) {
  const app = await openTestApp({ onboarded: false });
  await app.act(restoreExport, openZip(zip));
  return app;
}

test('exporting and restoring gives the same data for any life', async () => {
  const sizes = fc.record({
    days: fc.integer({ min: 1, max: 200 }),
    transactions: fc.nat(300),
    habits: fc.nat(8),
    tasks: fc.nat(60),
    workouts: fc.nat(12),
  });
  await fc.assert(
    fc.asyncProperty(
      sizes,
      fc.nat(),
      fc.constantFrom('en', 'es'),
      fc.constantFrom('EUR', 'JPY', 'KWD'),
      async (size, seed, language, baseCurrency) => {
        const app = await openTestApp({ language, baseCurrency, plan: 'pro' });
        await app.act(generateLife, size, seed);
        const restored = await openTestApp({ onboarded: false, plan: 'pro' });
        await restored.act(restoreExport, openZip(await app.read(exportBytes)));
        expect(await restored.read(allRecords)).toEqual(await app.read(allRecords));
        expect(await restored.read(xpLevel)).toEqual(await app.read(xpLevel));
      },
    ),
    { seed: 7, numRuns: 4 },
  );
});

test('every entity has JSON and CSV, and a long list continues in further files', async () => {
  const app = await openTestApp();
  await app.act(async (change) => {
    for (let position = 0; position < 5001; position += 1) {
      change.insert('projects', { name: 'Work', color: 'blue', position });
    }
  });
  const zip = await app.read(exportBytes);
  const wanted = [...SCHEMA.tableNames, 'profile', 'fx_rates'].flatMap((name) => [
    `json/${name}.json`,
    `csv/${name}.csv`,
  ]);
  expect(Object.keys(unzipSync(zip))).toEqual(
    expect.arrayContaining([...wanted, 'json/projects.2.json']),
  );
  expect(csvOf(zip, 'projects')).toHaveLength(5001);
  expect(await rowsOf(await restoredFrom(zip), 'projects')).toHaveLength(5001);
});

test('12,50 exported in Spain opens as 12,50 in its spreadsheets and restores as 12.50 anywhere', async () => {
  const app = await openTestApp({ language: 'es' });
  await app.act(addTransaction, expense());
  const zip = await app.read(exportBytes, SPAIN);
  expect(csvOf(zip, 'transactions')).toMatchObject([
    { amount: '12,50', accountAmount: '-12,50', category: 'Comida', account: 'Efectivo' },
  ]);
  expect(csvOf(zip, 'accounts')).toMatchObject([{ name: 'Efectivo', balance: '-12,50' }]);
  expect(await rowsOf(await restoredFrom(zip), 'transactions')).toMatchObject([{ amount: 1250 }]);
});

test.each(['=1+1', '+34 600', '-5', '@home', '=A1\n"two", lines'])(
  'the note %j stays text in a spreadsheet and is restored unchanged',
  async (note) => {
    const app = await openTestApp();
    await app.act(addTransaction, expense({ note }));
    const zip = await app.read(exportBytes);
    expect(csvOf(zip, 'transactions')[0].note).toBe(`'${note}`);
    expect(await rowsOf(await restoredFrom(zip), 'transactions')).toMatchObject([{ note }]);
  },
);

test('a restore revives deleted tasks, removes nothing, and can be undone', async () => {
  const app = await openTestApp();
  for (const title of ['One', 'Two', 'Three']) {
    await app.act(createTask, { title });
  }
  const zip = await app.read(exportBytes);
  for (const { id } of await rowsOf(app, 'tasks')) {
    await app.act(deleteTask, id);
  }
  await app.act(createTask, { title: 'Later' });
  const restored = await app.act(restoreExport, openZip(zip));
  expect(await rowsOf(app, 'tasks')).toHaveLength(4);
  await app.act(undoRestore, restored);
  expect(await rowsOf(app, 'tasks')).toMatchObject([{ title: 'Later' }]);
});

test('undoing the restore of a whole life leaves the records and their sums as they were', async () => {
  const [source, app] = [await openTestApp({ plan: 'pro' }), await openTestApp()];
  await source.act(generateLife, THREE_MONTHS, 1);
  await app.act(addTransaction, expense());
  const balances = async (db) => (await accountBalances(db)).map(({ balance }) => balance);
  const state = () => Promise.all([allRecords, balances, xpLevel].map((query) => app.read(query)));
  const before = await state();
  const restored = await app.act(restoreExport, openZip(await source.read(exportBytes)));
  const announced = [];
  app.store.subscribe(({ writes }) => announced.push(...writes.keys()));
  await app.act(undoRestore, restored);
  expect(await state()).toEqual(before);
  expect(announced).toEqual(expect.arrayContaining(['transactions', 'tasks', 'workouts']));
  expect(await app.read((db) => db.number('select count(*) from set_log'))).toBe(0);
});

test('a deleted record leaves only its id, which keeps it from being made again', async () => {
  const app = await openTestApp();
  await app.act(addTransaction, expense({ id: 'rent.february', note: 'zanzibar' }));
  await app.act(deleteTransactions, ['rent.february']);
  const zip = await app.read(exportBytes);
  expect(
    Object.values(unzipSync(zip))
      .map((file) => strFromU8(file))
      .join(),
  ).not.toContain('zanzibar');
  const restored = await restoredFrom(zip);
  await restored.act(addTransaction, expense({ id: 'rent.february', source: 'repeat' }));
  expect(await rowsOf(restored, 'transactions')).toEqual([]);
});

test('a restore cannot change the plan', async () => {
  const pro = await openTestApp({ plan: 'pro' });
  expect((await restoredFrom(await pro.read(exportBytes))).store.context.plan).toBe('free');
});

test('an export that was unpacked and zipped again in a folder still restores', async () => {
  const app = await openTestApp();
  await app.act(addTransaction, expense());
  const zip = zipSync({ 'My export': unzipSync(await app.read(exportBytes)) });
  expect(await rowsOf(await restoredFrom(zip), 'transactions')).toHaveLength(1);
});

const withText = (name, from, to) => (zip) => {
  const files = unzipSync(zip);
  return zipSync({ ...files, [name]: strToU8(strFromU8(files[name]).replace(from, to)) });
};

test.each([
  ['a text file', 'notAnExport', () => strToU8('date,amount')],
  [
    "another app's zip",
    'notAnExport',
    () => zipSync({ 'manifest.json': strToU8('{"name":"other"}') }),
  ],
  ['half a file', 'damaged', (zip) => zip.slice(0, zip.length >> 1)],
  ['a changed digit', 'damaged', withText('json/transactions.json', '1250', '1350')],
  ['a later format', 'newer', withText('manifest.json', '"format": 1', '"format": 2')],
  ['a later schema', 'newer', withText('manifest.json', /"schema": \d+/, '"schema": 999')],
])('%s is refused as %s and changes nothing', async (_kind, fault, spoil) => {
  const source = await openTestApp();
  await source.act(addTransaction, expense());
  const zip = spoil(await source.read(exportBytes));
  const app = await openTestApp({ baseCurrency: 'EUR' });
  const before = await app.read(allRecords);
  const refusal = await app.refused((change) => restoreExport(change, openZip(zip)));
  expect(refusal.cause.fault).toBe(fault);
  expect(await app.read(allRecords)).toEqual(before);
});

test('a restore that is cancelled half-way leaves nothing behind', async () => {
  const source = await openTestApp({ plan: 'pro' });
  await source.act(generateLife, THREE_MONTHS, 1);
  const app = await openTestApp();
  const before = await app.read(allRecords);
  const zip = openZip(await source.read(exportBytes));
  const refusal = await app.refused(restoreExport, zip, (share) =>
    stopIfCancelled({ aborted: share > 0.5 }),
  );
  expect(refusal).toEqual({ kind: 'cancelled' });
  expect(await app.read(allRecords)).toEqual(before);
});
