import { expect, test } from 'vitest';

import { createHabit } from '@/data/areas/habits/actions';
import { setHabitTotal, tickHabit } from '@/data/areas/habits/ticks';
import { addTransaction } from '@/data/areas/money/ledger/transactions';
import { generateLife, THREE_MONTHS } from '@/data/areas/sample/life';
import { seedAccountId, updateSettings } from '@/data/areas/settings/actions';
import { logWorkout } from '@/data/areas/workouts/named';
import { openTestApp } from '@/data/testing/test-app';
import { SPANS } from '@/domain/review/spans';

import { review } from './review';

const expense = { type: 'expense', accountId: seedAccountId('USD'), categoryId: 'category.food' };

async function spending(today, amountsByDay) {
  const app = await openTestApp({ today });
  for (const [day, amount] of Object.entries(amountsByDay)) {
    await app.act(addTransaction, { ...expense, amount, day });
  }
  return app;
}

test('a week whose only expense posted itself has no spending to praise', async () => {
  const app = await spending('2027-01-12', { '2026-12-30': 30_000 });
  await app.act(addTransaction, { ...expense, amount: 999, day: '2027-01-05', source: 'repeat' });
  expect((await app.read(review, 'week', -1)).headline).toEqual([]);
});

test('the usual week is the median of those with spending, so one large bill does not move it', async () => {
  const app = await spending('2027-01-12', {
    '2026-12-08': 10_000,
    '2026-12-22': 12_000,
    '2026-12-29': 90_000,
    '2027-01-05': 7800,
  });
  await app.act(logWorkout, { durationMin: 45, day: '2027-01-06' });
  expect((await app.read(review, 'week', -1)).headline).toEqual([
    { about: 'trained', value: 1 },
    { about: 'spentLess', value: 4200 },
  ]);
});

test('a month under way is held against as many days of the whole months before', async () => {
  const app = await spending('2027-01-12', {
    '2026-11-10': 100,
    '2026-12-12': 5000,
    '2026-12-13': 70_000,
    '2027-01-09': 6000,
    '2027-01-20': 11_111,
  });
  const { headline, money } = await app.read(review, 'month', 0);
  expect(headline).toEqual([{ about: 'spentMore', value: 1000 }]);
  expect(money.spentBySlice).toEqual([0, 6000]);
});

test('a hidden area leaves the review', async () => {
  const app = await spending('2027-01-10', { '2027-01-09': 6000 });
  await app.act(tickHabit, (await app.act(createHabit, { name: 'Read' })).id);
  await app.act(updateSettings, { hiddenAreas: ['money'], hidesXp: true });
  expect(await app.read(review, 'week', 0)).toMatchObject({
    headline: [{ about: 'keptAll' }],
    habits: [{ name: 'Read', fills: [0, 0, 0, 0, 0, 0, 1] }],
    money: null,
    xp: 0,
  });
});

async function withHabit(terms) {
  const app = await openTestApp({ today: '2027-01-04' });
  const { id } = await app.act(createHabit, { name: 'Habit', ...terms });
  await app.act(tickHabit, id);
  return { app, id, week: (offset = 0) => app.read(review, 'week', offset) };
}

test('a weekly habit under way is neither nothing logged nor every habit kept', async () => {
  const { app, week } = await withHabit({ frequency: 'weekly', target: 3 });
  expect((await week()).headline).toEqual([{ about: 'workedOn', value: 1 }]);
  await app.act(tickHabit, (await app.act(createHabit, { name: 'Read' })).id);
  expect((await week()).headline).toEqual([{ about: 'keptSoFar' }]);
});

test('a weekly limit shows its week under way, and is missed once, as soon as it goes over', async () => {
  const { app, id, week } = await withHabit({ frequency: 'weekly', target: 3, isLimit: true });
  expect((await week()).habits).toMatchObject([{ due: 0, progress: { count: 1, isLimit: true } }]);
  await app.act(setHabitTotal, id, '2027-01-04', 4);
  const missed = [{ met: 0, due: 1, progress: { count: 4, target: 3 } }];
  expect((await week()).habits).toMatchObject(missed);
  await app.openOn('2027-01-18');
  expect((await week(-2)).habits).toMatchObject(missed);
  expect((await week(-1)).habits).toMatchObject([{ met: 1, due: 1 }]);
});

test('every two days reads 4 of 4 in a week, and fills its stretch of the month', async () => {
  const { app, id, week } = await withHabit({ frequency: 'interval', everyDays: 2 });
  await app.openOn('2027-01-10');
  for (const day of ['2027-01-06', '2027-01-08', '2027-01-10']) {
    await app.act(tickHabit, id, day);
  }
  expect((await week()).habits).toMatchObject([{ met: 4, due: 4, progress: null }]);
  expect((await app.read(review, 'month', 0)).habits[0].fills).toEqual([1, 1, 0, 0, 0]);
});

test('a best is the set that beat all before the span, and a first attempt is none', async () => {
  const app = await openTestApp({ today: '2027-01-12' });
  const lift = (day, name, weight) =>
    app.act(logWorkout, { day, exercises: [{ name, sets: [{ weight, reps: 5 }] }] });
  await lift('2026-12-29', 'Bench press', 55);
  await lift('2027-01-05', 'Bench press', 60);
  await lift('2027-01-07', 'Bench press', 57.5);
  await lift('2027-01-07', 'Squat', 80);
  await lift('2027-01-11', 'Bench press', 65);
  expect((await app.read(review, 'week', -1)).bests).toMatchObject([{ set: { weight: 60 } }]);
});

test('the columns of every span add up to its spending', async () => {
  const app = await openTestApp({ today: '2027-03-20', plan: 'pro', monthStartDay: 25 });
  await app.act(generateLife, THREE_MONTHS, 1);
  for (const span of SPANS) {
    const { money } = await app.read(review, span, 0);
    expect(money.spending.amount).toBeGreaterThan(0);
    expect(money.spentBySlice.reduce((sum, amount) => sum + amount)).toBe(money.spending.amount);
  }
});
