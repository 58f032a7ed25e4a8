import { expect, test } from 'vitest';

import { createGoal } from '@/data/areas/money/goals/actions';
import { contribute } from '@/data/areas/money/goals/entries';
import { editRepeat } from '@/data/areas/money/repeats/editing';
import { createRepeat, deleteRepeat } from '@/data/areas/money/repeats/rules';
import { createTask, deleteTask } from '@/data/areas/tasks/actions';
import { MemoryVault } from '@/data/testing/memory-vault';
import { exportBytes } from '@/data/testing/records';
import { openZip } from '@/data/testing/records';
import { openTestApp } from '@/data/testing/test-app';

import { restoreExport } from '../export/restore';
import { undoRestore } from '../export/undo-restore';

const RENT = {
  type: 'expense',
  amount: 90_000,
  accountId: 'account.cash.USD',
  categoryId: 'category.housing',
  schedule: { unit: 'month', interval: 1 },
  nextOn: '2027-03-02',
  postsItself: true,
};
const rowsOf = (app, table) => app.read((db) => db.rows(table));

async function twoDevicesWith(action, input) {
  const vault = new MemoryVault();
  const today = '2027-02-20';
  const [phone, tablet] = [await openTestApp({ today }), await openTestApp({ today })];
  const made = await phone.act(action, input);
  async function syncBoth() {
    for (const app of [phone, tablet, phone]) {
      await vault.sync(app);
    }
  }
  await syncBoth();
  return { vault, phone, tablet, id: made.id ?? made, syncBoth };
}

test('an occurrence that both devices post is one record', async () => {
  const { phone, tablet, syncBoth } = await twoDevicesWith(createRepeat, RENT);
  await phone.openOn('2027-03-02');
  await tablet.openOn('2027-03-03');
  await syncBoth();
  expect(await rowsOf(phone, 'transactions')).toMatchObject([{ day: '2027-03-02' }]);
  expect(await rowsOf(tablet, 'transactions')).toEqual(await rowsOf(phone, 'transactions'));
});

test.each([
  ['repriced', { amount: 95_000 }, [{ day: '2027-03-02', amount: 95_000 }]],
  ['moved', { nextOn: '2027-03-04' }, [{ day: '2027-03-04', amount: 90_000 }]],
  ['ended', { endsOn: '2027-03-01' }, []],
  ['deleted', null, []],
])(
  'a stale device that posts a repeat %s elsewhere follows the edit',
  async (_kind, edit, rows) => {
    const { vault, phone, tablet, id, syncBoth } = await twoDevicesWith(createRepeat, RENT);
    await (edit ? phone.act(editRepeat, id, { ...RENT, ...edit }) : phone.act(deleteRepeat, id));
    await vault.sync(phone);
    await tablet.openOn('2027-03-05');
    expect(await rowsOf(tablet, 'transactions')).toHaveLength(1);
    await syncBoth();
    expect(await rowsOf(phone, 'transactions')).toMatchObject(rows);
  },
);

test('50 added to a goal on one device and 30 on another make 80 on both', async () => {
  const goal = { name: 'Trip', target: 100_000, currency: 'USD' };
  const { phone, tablet, id, syncBoth } = await twoDevicesWith(createGoal, goal);
  await phone.act(contribute, id, { amount: 5000 });
  await tablet.act(contribute, id, { amount: 3000 });
  await syncBoth();
  for (const app of [phone, tablet]) {
    const entries = await rowsOf(app, 'goal_contributions');
    expect(entries.reduce((sum, { amount }) => sum + amount, 0)).toBe(8000);
  }
});

test('a new backup made from a stale device does not revive what another had deleted', async () => {
  const { vault, phone, tablet, id } = await twoDevicesWith(createTask, { title: 'Call' });
  await tablet.act(deleteTask, id);
  await vault.sync(tablet);
  const replacement = new MemoryVault('replacement');
  for (const app of [phone, tablet, phone]) {
    await replacement.sync(app);
  }
  expect([await rowsOf(phone, 'tasks'), await rowsOf(tablet, 'tasks')]).toEqual([[], []]);
});

test('an undone restore deletes nothing on the device that the file came from', async () => {
  const [old, fresh] = [await openTestApp(), await openTestApp()];
  await old.act(createTask, { title: 'Call' });
  const restored = await fresh.act(restoreExport, openZip(await old.read(exportBytes)));
  await fresh.act(undoRestore, restored);
  expect(await rowsOf(fresh, 'tasks')).toEqual([]);
  const vault = new MemoryVault();
  for (const app of [fresh, old, fresh]) {
    await vault.sync(app);
  }
  expect(await rowsOf(old, 'tasks')).toHaveLength(1);
  expect(await rowsOf(fresh, 'tasks')).toHaveLength(1);
});

test('a pull writes no ids into its SQL, which the connection would keep', async () => {
  const { phone, tablet, syncBoth } = await twoDevicesWith(createTask, { title: 'Call' });
  const { id } = await phone.act(createTask, { title: 'Write' });
  const statements = [];
  const { query } = tablet.connection;
  tablet.connection.query = (sql, args) => statements.push(sql) && query(sql, args);
  await syncBoth();
  expect(await rowsOf(tablet, 'tasks')).toHaveLength(2);
  expect(statements.join()).not.toContain(id);
});
