import { expect, test } from 'vitest';

import { createHabit, NEW_HABIT } from '@/data/areas/habits/actions';
import { habitOn } from '@/data/areas/habits/details';
import { tickHabit, untickHabit } from '@/data/areas/habits/ticks';
import { outlook } from '@/data/areas/money/ahead/outlook';
import { createAccount } from '@/data/areas/money/ledger/accounts';
import { createRepeat } from '@/data/areas/money/repeats/rules';
import { createTask, deleteTask } from '@/data/areas/tasks/actions';
import { deviceXp } from '@/data/areas/xp/totals';
import { openTestApp } from '@/data/testing/test-app';

import { widgetDays } from './days';
import { saveWidgetTicks } from './ticks';

const addHabit = (app, name, more = {}) => app.act(createHabit, { ...NEW_HABIT, name, ...more });
const titlesOf = ({ rows }) => rows.map(({ title, taps }) => `${title} ${taps}`);

async function tickOn(app, title, localTime) {
  const page = (await widgetDays(app.store)).find(({ day }) => localTime.startsWith(day));
  const { kind, subjectId, day } = page.rows.find((row) => row.title === title);
  return { kind, subjectId, day, at: new Date(localTime).getTime() };
}

test('each coming day shows the safe to spend that the app shows on that day, and nothing is written', async () => {
  const app = await openTestApp();
  const bank = { name: 'Bank', kind: 'bank', currency: 'USD', openingBalance: 100_000 };
  const { id: accountId } = await app.act(createAccount, bank);
  const monthly = { accountId, schedule: { unit: 'month', interval: 1 }, postsItself: true };
  await app.act(createRepeat, {
    ...monthly,
    type: 'expense',
    amount: 60_000,
    nextOn: '2027-01-08',
  });
  await app.act(createRepeat, {
    ...monthly,
    type: 'income',
    amount: 200_000,
    nextOn: '2027-01-10',
  });

  const days = await widgetDays(app.store);
  expect(await app.read((db) => db.rows('transactions'))).toEqual([]);
  expect(days.map(({ safe }) => safe.total.amount / 100)).toEqual([
    400, 400, 400, 400, 1800, 1800, 1800,
  ]);
  for (const { day, safe } of days) {
    await app.openOn(day);
    expect(await app.read(outlook)).toMatchObject(safe);
  }
});

test('tomorrow’s page has the habit that is done today, and the task that falls due', async () => {
  const app = await openTestApp();
  await app.act(tickHabit, (await addHabit(app, 'Read')).id);
  await app.act(tickHabit, (await addHabit(app, 'Water', { target: 3 })).id);
  await addHabit(app, 'Run', { frequency: 'weekly', target: 20, unit: 'km' });
  await app.act(createTask, { title: 'Call', dueDay: '2027-01-07' });
  const [today, tomorrow] = await widgetDays(app.store);
  expect(today.safe).toBeNull();
  expect(titlesOf(today)).toEqual(['Water 2', 'Run 0']);
  expect(titlesOf(tomorrow)).toEqual(['Read 1', 'Call 1', 'Water 3', 'Run 0']);
});

test('ticks that waited for days count once, on the day each was made, with their XP', async () => {
  const app = await openTestApp();
  const water = await addHabit(app, 'Water', { target: 2 });
  const call = await app.act(createTask, { title: 'Call', dueDay: '2027-01-06' });
  const ticks = [
    await tickOn(app, 'Water', '2027-01-07T09:00'),
    await tickOn(app, 'Water', '2027-01-07T23:59'),
    await tickOn(app, 'Call', '2027-01-07T10:00'),
    await tickOn(app, 'Call', '2027-01-08T10:00'),
  ];
  await app.openOn('2027-01-11');
  expect(await saveWidgetTicks(app.store, ticks)).toHaveLength(4);
  expect((await app.read(habitOn, water.id, '2027-01-07')).total).toBe(2);
  expect((await app.read((db) => db.get('tasks', call.id))).completedOn).toBe('2027-01-07');
  expect(await app.read(deviceXp)).toBe(15);
  expect(app.store.context.today).toBe('2027-01-11');

  // The app was killed before it could tell the widget, and the user has since changed their mind.
  await app.act(untickHabit, water.id, '2027-01-07');
  await saveWidgetTicks(app.store, ticks);
  expect((await app.read(habitOn, water.id, '2027-01-07')).total).toBe(1);
});

test('a weekly task that is ticked on two days’ pages moves on once, and a deleted one is let go', async () => {
  const app = await openTestApp();
  const repeat = { unit: 'week', interval: 1 };
  const bins = await app.act(createTask, { title: 'Bins', dueDay: '2027-01-06', repeat });
  const gone = await app.act(createTask, { title: 'Gone', dueDay: '2027-01-06' });
  const ticks = [
    await tickOn(app, 'Bins', '2027-01-06T20:00'),
    await tickOn(app, 'Bins', '2027-01-07T08:00'),
    await tickOn(app, 'Gone', '2027-01-07T08:00'),
  ];
  await app.act(deleteTask, gone.id);
  await app.openOn('2027-01-08');
  expect(await saveWidgetTicks(app.store, ticks)).toHaveLength(3);
  expect(await app.read((db) => db.get('tasks', bins.id))).toMatchObject({
    dueDay: '2027-01-13',
    round: 1,
  });
});
