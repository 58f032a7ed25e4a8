import { expect, test } from 'vitest';

import { createHabit } from '@/data/areas/habits/actions';
import { setHabitNote } from '@/data/areas/habits/notes';
import { addTransaction } from '@/data/areas/money/ledger/transactions';
import { listAccounts } from '@/data/areas/money/lists';
import { createRepeat } from '@/data/areas/money/repeats/rules';
import { updateSettings } from '@/data/areas/settings/actions';
import { addTasksInBulk } from '@/data/areas/tasks/bulk';
import { logWorkout } from '@/data/areas/workouts/named';
import { openTestApp } from '@/data/testing/test-app';

import { countHiddenMatches, searchEverything } from './everything';

const LIMITS = { names: 9, transactions: 9, tasks: 9, notes: 9, workouts: 9 };

/** A trip in January 2026, and another a year later. */
async function withTwoTrips() {
  const app = await openTestApp({ today: '2026-01-06' });
  const [{ id: accountId }] = await app.read(listAccounts);
  for (const day of ['2026-01-06', '2027-01-06']) {
    await app.openOn(day);
    const payment = { type: 'expense', amount: 1250, currency: 'USD', accountId, day };
    await app.act(addTransaction, {
      ...payment,
      note: 'Pastries',
      payee: 'Café Belém',
      tags: ['Belem trip'],
    });
    await app.act(addTasksInBulk, [
      {
        title: 'Book 100% of it',
        project: 'Trip to Belém',
        tags: ['belem-trip'],
        completedOn: day,
      },
    ]);
    await app.act(logWorkout, {
      day,
      name: 'Belém gym',
      exercises: [{ name: 'Squat', sets: [{ weight: 60, reps: 5 }] }],
    });
  }
  const found = async (text) => {
    const { names, transactions, tasks, workouts } = await app.read(searchEverything, text, LIMITS);
    return [
      names.map(({ kind }) => kind).join(),
      transactions.length,
      tasks.length,
      workouts.length,
    ];
  };
  return { app, found };
}

test('one word finds every kind, whatever its accents, and counts what the free plan hides', async () => {
  const { app, found } = await withTwoTrips();
  expect(await found('BELEM')).toEqual(['payee,tag,project', 1, 1, 1]);
  expect((await app.read(countHiddenMatches, 'belem')).count).toBe(3);
  await app.setPlan('pro');
  expect(await found('belém')).toEqual(['payee,tag,project', 2, 2, 2]);
  expect((await app.read(countHiddenMatches, 'belem')).count).toBe(0);
});

test('tags, amounts and exercises find their records, and signs stay text', async () => {
  const { app, found } = await withTwoTrips();
  expect(await found('#belem')).toEqual(['tag', 1, 1, 0]);
  expect(await found('#belem-trip')).toEqual(['tag', 1, 1, 0]);
  expect(await found('12.50')).toEqual(['', 1, 0, 0]);
  expect(await found('squat gym')).toEqual(['', 0, 0, 1]);
  expect(await found('%')).toEqual(['', 0, 1, 0]);
  for (const text of ['', '  ', '*', "' or 1 --", '[a']) {
    expect(await found(text)).toEqual(['', 0, 0, 0]);
  }
  await app.act(updateSettings, { hiddenAreas: ['money'] });
  expect(await found('belem')).toEqual(['tag,project', 0, 1, 1]);
});

test('a bill that was never paid, and a note on a habit’s day, are found too', async () => {
  const app = await openTestApp();
  const [{ id: accountId }] = await app.read(listAccounts);
  const bill = { type: 'expense', amount: 4000, currency: 'USD', accountId, note: 'Knee physio' };
  const schedule = { unit: 'month', interval: 1 };
  await app.act(createRepeat, { ...bill, payee: 'Clínica Sol', schedule, nextOn: '2027-02-01' });
  const habit = await app.act(createHabit, { name: 'Run' });
  await app.act(setHabitNote, habit.id, '2027-01-06', 'Sore knee');
  expect(await app.read(searchEverything, 'knee', LIMITS)).toMatchObject({
    names: [{ kind: 'repeat', name: 'Knee physio · Clínica Sol' }],
    notes: [{ habitId: habit.id, habitName: 'Run', text: 'Sore knee' }],
  });
  await app.openOn('2027-06-01');
  expect((await app.read(searchEverything, 'sore', LIMITS)).notes).toEqual([]);
  expect((await app.read(countHiddenMatches, 'sore')).count).toBe(1);
});
