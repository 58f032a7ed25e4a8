import fc from 'fast-check';
import { expect, test } from 'vitest';

import { createHabit } from '@/data/areas/habits/actions';
import { tickHabit, untickHabit } from '@/data/areas/habits/ticks';
import {
  addTransaction,
  deleteTransactions,
  editTransaction,
} from '@/data/areas/money/ledger/transactions';
import { accountBalances } from '@/data/areas/money/sums/balances';
import { createTask } from '@/data/areas/tasks/actions';
import { completeTask, reopenTask } from '@/data/areas/tasks/completion';
import { xpLevel } from '@/data/areas/xp/totals';
import { MemoryVault } from '@/data/testing/memory-vault';
import { allRecords } from '@/data/testing/records';
import { openTestApp } from '@/data/testing/test-app';

import { countUnsent } from './unsent';

const expense = (amount, note) => ({
  type: 'expense',
  amount,
  note,
  accountId: 'account.cash.USD',
  categoryId: 'category.food',
});
const transactions = (app) => app.read((db) => db.rows('transactions', { orderBy: 'id' }));

async function threeDevices() {
  const vault = new MemoryVault();
  const devices = [await openTestApp(), await openTestApp(), await openTestApp()];
  const habit = await devices[0].act(createHabit, { name: 'Water', target: 2 });
  const task = await devices[0].act(createTask, { title: 'Call' });
  async function syncAll() {
    for (const app of [...devices, ...devices]) {
      await vault.sync(app);
    }
  }
  await syncAll();
  return { vault, devices, habit, task, syncAll };
}

/** A network on which one thing goes wrong around the next upload. */
function troubled(vault, trouble, rival) {
  let happened = false;
  return {
    pull: (after) =>
      trouble === 'cut' && after > 0 && happened
        ? Promise.reject(new Error('network'))
        : vault.pull(after),
    async append(sequence, bytes) {
      const now = !happened;
      happened = true;
      if (now && ['race', 'cut'].includes(trouble)) {
        await vault.sync(rival);
      }
      const accepted =
        now && trouble === 'lostRequest' ? false : await vault.append(sequence, bytes);
      if (now && trouble.startsWith('lost')) {
        throw new Error('network');
      }
      return accepted;
    },
  };
}

const steps = fc.array(
  fc.record({
    device: fc.nat(2),
    kind: fc.constantFrom(
      'add',
      'add',
      'post',
      'reprice',
      'rename',
      'delete',
      'tick',
      'untick',
      'finish',
      'reopen',
      'sync',
      'sync',
      'sync',
      'sync',
    ),
    trouble: fc.constantFrom('none', 'race', 'cut', 'lostRequest', 'lostReply'),
    number: fc.integer({ min: 1, max: 9999 }),
  }),
  { minLength: 20, maxLength: 50 },
);

test('three devices converge through races, lost replies and interruptions', async () => {
  await fc.assert(
    fc.asyncProperty(steps, async (script) => {
      const { vault, devices, habit, task, syncAll } = await threeDevices();
      const [made, deleted] = [new Set(), new Set()];
      for (const { device, kind, trouble, number } of script) {
        const app = devices[device];
        const rows = await transactions(app);
        const row = rows[number % rows.length];
        const effects = {
          add: async () => made.add((await app.act(addTransaction, expense(number))).id),
          async post() {
            const id = `rent.${number % 2}`;
            await app.act(addTransaction, { ...expense(500), id, source: 'repeat' });
            made.add(id);
          },
          reprice: () => row && app.act(editTransaction, row.id, expense(number, row.note)),
          rename: () =>
            row && app.act(editTransaction, row.id, expense(row.amount, `note ${number}`)),
          delete: () => row && deleted.add(row.id) && app.act(deleteTransactions, [row.id]),
          tick: () => app.act(tickHabit, habit.id),
          untick: () => app.act(untickHabit, habit.id),
          finish: () => app.act(completeTask, task.id),
          reopen: () => app.act(reopenTask, task.id),
          sync: () =>
            vault
              .sync(app, { vault: troubled(vault, trouble, devices[(device + 1) % 3]) })
              .catch((error) => expect(error.message).toBe('network')),
        };
        await effects[kind]();
      }
      await syncAll();
      const [first, ...others] = devices;
      const kept = await transactions(first);
      expect(kept.map(({ id }) => id)).toEqual([...made].filter((id) => !deleted.has(id)).sort());
      const spent = kept.reduce((sum, { amount }) => sum + amount, 0);
      for (const app of others) {
        expect(await app.read(countUnsent)).toBe(0);
        expect(await app.read(allRecords)).toEqual(await first.read(allRecords));
        expect(await app.read(xpLevel)).toEqual(await first.read(xpLevel));
        expect((await app.read(accountBalances))[0].balance + spent).toBe(0);
      }
    }),
    { seed: 3, numRuns: Number(process.env.LIVES ?? 10) },
  );
});

test('a habit that two devices met between them earns its XP once', async () => {
  const { devices, habit, syncAll } = await threeDevices();
  await devices[0].act(tickHabit, habit.id);
  await devices[1].act(tickHabit, habit.id);
  await syncAll();
  expect((await devices[2].read(xpLevel)).total).toBe(10);
});

test('a task finished here keeps its XP though another device ticked and unticked it', async () => {
  const { devices, task, syncAll } = await threeDevices();
  await devices[0].act(completeTask, task.id);
  await devices[0].act(reopenTask, task.id);
  await devices[1].act(completeTask, task.id);
  await syncAll();
  expect((await devices[2].read(xpLevel)).total).toBe(5);
});

test('an amount and its currency come from the same device', async () => {
  const { devices, syncAll } = await threeDevices();
  const { id } = await devices[0].act(addTransaction, expense(1000));
  await syncAll();
  await devices[0].act(editTransaction, id, { ...expense(1000, 'Lunch'), currency: 'EUR' });
  await devices[1].act(editTransaction, id, expense(2000));
  await syncAll();
  expect(await transactions(devices[2])).toMatchObject([
    { amount: 2000, currency: 'USD', accountAmount: -2000, note: 'Lunch' },
  ]);
});
