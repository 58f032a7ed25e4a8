import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { strToU8 } from 'fflate';
import { expect, onTestFinished, test } from 'vitest';

import { deleteHabit } from '@/data/areas/habits/actions';
import { deleteCategory } from '@/data/areas/money/categories';
import { deleteGoal } from '@/data/areas/money/goals/actions';
import { createAccount, deleteAccount } from '@/data/areas/money/ledger/accounts';
import { addTransaction, deleteTransactions } from '@/data/areas/money/ledger/transactions';
import { accountBalances } from '@/data/areas/money/sums/balances';
import { checkStep, createRoutine, deleteRoutine } from '@/data/areas/routines/actions';
import { generateLife } from '@/data/areas/sample/life';
import { createTask, deleteTask, updateTask } from '@/data/areas/tasks/actions';
import { createProject, deleteProject } from '@/data/areas/tasks/projects';
import { addSubtask } from '@/data/areas/tasks/save';
import { deleteWorkout } from '@/data/areas/workouts/actions';
import { deleteExercise, exerciseLookup, saveExercise } from '@/data/areas/workouts/exercises';
import { MemoryVault } from '@/data/testing/memory-vault';
import { allRecords, exportBytes, openZip } from '@/data/testing/records';
import { openTestApp } from '@/data/testing/test-app';
import { importRows } from '@/data/testing/wallet';

import { restoreExport } from '../export/restore';
import { undoImport } from '../importing/history';
import { importFile } from '../importing/save';
import { countUnsent } from '../sync/unsent';
import { eraseOldDeletions } from './erase';
import { recentlyDeleted, recoverRecord } from './recent';

const LIFE = { days: 20, transactions: 10, habits: 2, tasks: 4, workouts: 2 };
const LUNCH = {
  type: 'expense',
  amount: 1250,
  accountId: 'account.cash.USD',
  categoryId: 'category.food',
};
const listed = (app) => app.read(recentlyDeleted, 100);
const rowsOf = (app, table) => app.read((db) => db.rows(table));

async function livedApp() {
  const app = await openTestApp({ plan: 'pro' });
  await app.act(generateLife, LIFE, 1);
  return app;
}

async function eraseOn(app, day) {
  await app.openOn(day);
  await app.act(eraseOldDeletions);
}

test.each([
  ['habits', deleteHabit, ['habit_ticks', 'habit_schedules']],
  ['goals', deleteGoal, ['goal_contributions']],
  ['workouts', deleteWorkout, ['workout_entries', 'workout_sets']],
])('one of the %s is listed once, and comes back with its parts', async (table, remove, parts) => {
  const app = await livedApp();
  const held = async () => {
    const records = await app.read(allRecords);
    return [table, ...parts].map((name) => records[name]);
  };
  const before = await held();
  const [{ id }] = await rowsOf(app, table);
  await app.act(remove, id);
  expect(await listed(app)).toMatchObject([{ table, id }]);
  await app.act(recoverRecord, table, id);
  await app.act(recoverRecord, table, id);
  expect([await held(), await listed(app)]).toEqual([before, []]);
});

test('an entry is named after its category, and brings back the account deleted since', async () => {
  const app = await openTestApp();
  const bank = await app.act(createAccount, { name: 'Bank', kind: 'bank', currency: 'USD' });
  const { id } = await app.act(addTransaction, { ...LUNCH, accountId: bank.id });
  await app.act(deleteTransactions, [id]);
  await app.act(deleteAccount, bank.id);
  await app.act(deleteCategory, 'category.food', 'category.fun');
  expect(await listed(app)).toMatchObject([
    { name: 'Food' },
    { name: 'Bank' },
    { name: 'Food', money: { amount: 1250, currency: 'USD' } },
  ]);
  await app.act(recoverRecord, 'transactions', id);
  expect(await rowsOf(app, 'transactions')).toMatchObject([{ categoryId: 'category.fun' }]);
  expect(await app.read(accountBalances)).toMatchObject([{ balance: 0 }, { balance: -1250 }]);
});

test('a part that was deleted earlier stays deleted, and what was undone is not listed', async () => {
  const app = await openTestApp();
  await (await app.store.run(createTask, { title: 'Mistake' })).undo();
  const { id } = await app.act(createTask, { title: 'Trip' });
  await app.act(addSubtask, id, 'Pack');
  await app.act(deleteTask, (await app.act(addSubtask, id, 'Earlier')).id);
  await app.act(deleteTask, id);
  expect(await listed(app)).toMatchObject([{ name: 'Trip' }]);
  await app.act(recoverRecord, 'tasks', id);
  expect(await rowsOf(app, 'tasks')).toMatchObject([{ title: 'Trip' }, { title: 'Pack' }]);
  expect(await listed(app)).toMatchObject([{ name: 'Earlier' }]);
});

test('an import that was taken back leaves nothing in the list', async () => {
  const app = await openTestApp();
  const bytes = strToU8('TYPE,CONTENT,PRIORITY,INDENT,DATE\ntask,One,4,1,\ntask,Two,4,1,');
  await importFile(app.store, { name: 'Home.csv', bytes }, { answers: {}, separate: [] });
  await importRows(app, ['2027-01-06,OLIVE GARDEN,62.40,']);
  const imports = await rowsOf(app, 'imports');
  for (const { id } of imports) {
    await app.act(undoImport, id);
  }
  expect([imports.length, await listed(app)]).toEqual([2, []]);
});

test('parts that outlived their record are erased with it, and not before', async () => {
  const app = await openTestApp();
  const steps = [{ kind: 'plain', title: 'Stretch' }];
  const { id } = await app.act(createRoutine, {
    name: 'Morning',
    icon: 'sun',
    color: 'blue',
    steps,
  });
  await app.act(checkStep, (await rowsOf(app, 'routine_steps'))[0].id);
  await app.act(deleteRoutine, id);
  const checks = () => app.read((db) => db.rows('routine_checks', { withDeleted: true }));
  await eraseOn(app, '2027-02-04');
  expect(await checks()).toMatchObject([{ day: '2027-01-06', deletedAt: null }]);
  await eraseOn(app, '2027-02-06');
  expect(await checks()).toMatchObject([{ day: '' }]);
});

test('a record whose name has been taken joins the one that took it', async () => {
  const app = await openTestApp();
  const { id } = await app.act(createProject, { name: 'Work' });
  await app.act(deleteProject, id);
  await app.act(createTask, {
    title: 'Call',
    projectId: (await app.act(createProject, { name: 'Work' })).id,
  });
  await app.act(recoverRecord, 'projects', id);
  expect(await rowsOf(app, 'projects')).toMatchObject([{ id }]);
  expect(await rowsOf(app, 'tasks')).toMatchObject([{ projectId: id }]);
});

test('after 30 days a deleted note is gone from the list and from the file', async () => {
  const folder = mkdtempSync(join(tmpdir(), 'erased-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const file = join(folder, 'life.db');
  const app = await openTestApp({ file });
  const { id } = await app.act(addTransaction, { ...LUNCH, note: 'zanzibar '.repeat(500) });
  await app.act(deleteTransactions, [id]);
  await eraseOn(app, '2027-02-04');
  expect(await listed(app)).toHaveLength(1);
  expect(readFileSync(file).includes('zanzibar')).toBe(true);
  await eraseOn(app, '2027-02-06');
  expect(await listed(app)).toEqual([]);
  expect(readFileSync(file).includes('zanzibar')).toBe(false);
  await app.refused(recoverRecord, 'transactions', id);
});

test('every table can be erased, and still syncs, exports and restores', async () => {
  const app = await livedApp();
  await app.act(async (change) => {
    for (const table of change.schema.tableNames.filter((name) => name !== 'settings')) {
      (await change.rows(table)).forEach((row) => change.discard(table, row));
    }
  });
  await eraseOn(app, '2027-03-01');
  const transactions = await app.read((db) => db.rows('transactions', { withDeleted: true }));
  expect(transactions.filter((row) => !app.store.schema.isBare('transactions', row))).toEqual([]);
  const blank = { onboarded: false, today: '2027-03-01' };
  const [vault, joined, restored] = [
    new MemoryVault(),
    await openTestApp(blank),
    await openTestApp(blank),
  ];
  await vault.sync(app);
  await vault.sync(joined);
  await restored.act(restoreExport, openZip(await app.read(exportBytes)));
  expect(await joined.read(allRecords)).toEqual(await app.read(allRecords));
  expect(await restored.read(allRecords)).toEqual(await app.read(allRecords));
});

test("a past workout's deleted exercise outlasts erasure and an export", async () => {
  const app = await livedApp();
  const { id } = await app.act(saveExercise, null, {
    name: 'Yoke',
    muscle: 'other',
    measure: 'weight',
  });
  const [entry] = await rowsOf(app, 'workout_entries');
  await app.act((change) => change.update('workout_entries', entry.id, { exerciseId: id }));
  await app.act(deleteExercise, id);
  await eraseOn(app, '2027-03-01');
  const restored = await openTestApp({ onboarded: false });
  await restored.act(restoreExport, openZip(await app.read(exportBytes)));
  expect((await restored.read(exerciseLookup))(id)).toMatchObject({ name: 'Yoke' });
  expect(await rowsOf(restored, 'exercises')).toEqual([]);
});

test('a device away for a year neither revives an erased record nor uploads it again', async () => {
  const [phone, tablet] = [await openTestApp(), await openTestApp()];
  const [first, second] = [new MemoryVault(), new MemoryVault('second')];
  const { id } = await phone.act(createTask, { title: 'Secret' });
  await first.sync(phone);
  await first.sync(tablet);
  await phone.act(deleteTask, id);
  await tablet.act(updateTask, id, { note: 'More' });
  await eraseOn(phone, '2028-01-06');
  await second.sync(phone);
  await second.sync(tablet);
  const fresh = await openTestApp({ onboarded: false });
  await second.sync(fresh);
  expect(await fresh.read((db) => db.findEvenDeleted('tasks', id))).toMatchObject({ title: '' });
  expect([await rowsOf(tablet, 'tasks'), await tablet.read(countUnsent)]).toEqual([[], 0]);
});
