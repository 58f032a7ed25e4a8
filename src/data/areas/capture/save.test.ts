import { expect, test } from 'vitest';

import { createHabit } from '@/data/areas/habits/actions';
import { createGoal } from '@/data/areas/money/goals/actions';
import { listGoals } from '@/data/areas/money/goals/queries';
import { createAccount } from '@/data/areas/money/ledger/accounts';
import { createTask } from '@/data/areas/tasks/actions';
import { openTestApp } from '@/data/testing/test-app';
import { captureOf } from '@/data/testing/typing';
import { minor } from '@/domain/money/amount';

import { saveCapture } from './save';
import { voiceCapturesLeft } from './voice-limit';

test('one line saves entries in every area, and one undo takes them all back', async () => {
  const app = await openTestApp();
  await app.act(createHabit, { name: 'Floss' });
  await app.act(createTask, { title: 'Renew the passport' });
  const rows = () =>
    app.read(async (db) => ({
      money: await db.rows('transactions'),
      ticks: await db.rows('habit_ticks'),
      tasks: await db.rows('tasks', { orderBy: 'title' }),
      workouts: await db.rows('workouts'),
    }));
  const line =
    'taxi 12.50, flossed, renewed the passport, bench 3x8 70kg and remind me to buy stamps tomorrow';
  const outcome = await app.store.run(saveCapture, await captureOf(app, line));
  expect(await rows()).toMatchObject({
    money: [{ amount: 1250, note: 'Taxi', categoryId: 'category.transport', source: 'voice' }],
    ticks: [{ day: '2027-01-06' }],
    tasks: [
      { title: 'Buy stamps', dueDay: '2027-01-07', priority: 4 },
      { completedOn: '2027-01-06' },
    ],
    workouts: [{ source: 'voice' }],
  });
  await (outcome.ok && outcome.undo());
  expect(await rows()).toMatchObject({
    money: [],
    ticks: [],
    tasks: [{ completedOn: null }],
    workouts: [],
  });
});

test('a bad entry is named by its place, and nothing is saved or counted', async () => {
  const app = await openTestApp();
  const refusal = await app.refused(saveCapture, await captureOf(app, 'taxi 12 and rent 1.200'));
  expect(refusal).toMatchObject({ problems: { '1.amount': { code: 'tooManyDecimals' } } });
  expect(await app.refused(saveCapture, await captureOf(app, 'taxi 12 pesos'))).toMatchObject({
    problems: { '0.currency': {} },
  });
  expect(await app.read((db) => db.rows('transactions'))).toEqual([]);
  expect(await app.read(voiceCapturesLeft)).toBe(10);
});

test('the free plan confirms ten spoken lines a day, and any number of typed ones', async () => {
  const app = await openTestApp();
  const spoken = await captureOf(app, 'bus 2 and tea 3');
  for (let count = 0; count < 10; count++) {
    await app.act(saveCapture, spoken);
  }
  expect(await app.refused(saveCapture, spoken)).toEqual({ kind: 'limit', limit: 'voicePerDay' });
  await app.act(saveCapture, { ...spoken, source: 'manual' });
  await app.openOn('2027-01-07');
  expect(await app.read(voiceCapturesLeft)).toBe(10);
  await app.setPlan('pro');
  expect(await app.read(voiceCapturesLeft)).toBeNull();
});

async function say(app: TestApp, text: string): Promise<void> {
  await app.act(saveCapture, await captureOf(app, text, 'manual'));
}

test('a repeat posts from its first day to its end, and an invoice waits without moving money', async () => {
  const app = await openTestApp();
  await say(app, 'netflix 15.99 every month until February 20');
  await say(app, 'invoiced Berlin 2000 due Feb 1');
  expect(
    await app.refused(saveCapture, await captureOf(app, 'Netflix 15.99 monthly until Feb 20')),
  ).toMatchObject({
    problems: { '0.form': { code: 'alreadyUpcoming' } },
  });
  await app.openOn('2027-04-10');
  expect(await app.read((db) => db.rows('transactions', { orderBy: 'day' }))).toMatchObject([
    { note: 'Netflix', amount: 1599, day: '2027-01-06' },
    { note: 'Netflix', amount: 1599, day: '2027-02-06' },
  ]);
  expect(await app.read((db) => db.rows('repeats', { where: "type = 'income'" }))).toMatchObject([
    { note: 'Berlin', amount: 200_000, startsOn: '2027-02-01', postsItself: false },
  ]);
});

test("a goal is added to and taken from, and a card's stated balance is what is owed", async () => {
  const app = await openTestApp();
  await app.act(createGoal, { name: 'Vacation', target: minor(100_000), currency: 'USD' });
  await app.act(createAccount, { name: 'Visa', kind: 'card', currency: 'USD' });
  await say(app, 'put 50 toward my vacation goal, took 20 from my vacation goal');
  await say(app, 'I owe 450 on the visa, cash balance is 80');
  expect(await app.read(listGoals)).toMatchObject([{ saved: 3000 }]);
  expect(await app.read((db) => db.rows('stated_balances', { orderBy: 'amount' }))).toMatchObject([
    { amount: -45_000 },
    { amount: 8000 },
  ]);
  expect(await app.read((db) => db.rows('transactions'))).toEqual([]);
});

test('a run is saved with its distance and seconds, and a new tag makes one project', async () => {
  const app = await openTestApp();
  await say(app, 'ran 5k in 27:30');
  await say(app, 'add task send quote #Acme and add task call Bo #acme');
  expect(await app.read((db) => db.rows('workout_entries'))).toMatchObject([
    { exerciseId: 'running' },
  ]);
  expect(await app.read((db) => db.rows('workout_sets'))).toMatchObject([
    { distance: 5, distanceUnit: 'km', seconds: 1650 },
  ]);
  const [project, ...more] = await app.read((db) => db.rows('projects'));
  expect([project?.name, more]).toEqual(['Acme', []]);
  expect(await app.read((db) => db.rows('tasks', { orderBy: 'title' }))).toMatchObject([
    { title: 'Call Bo', projectId: project?.id },
    { title: 'Send quote', projectId: project?.id },
  ]);
});

test('a cup of water is one of eight glasses', async () => {
  const app = await openTestApp();
  await app.act(createHabit, { name: 'Drink water', unit: 'glasses', target: 8 });
  await say(app, 'drank a cup of water');
  expect(await app.read((db) => db.rows('habit_ticks'))).toMatchObject([{ quantity: 1 }]);
});
