import { expect, test } from 'vitest';

import { createRoutine } from '@/data/areas/routines/actions';
import { openTestApp } from '@/data/testing/test-app';

import { createHabit, updateHabit } from './actions';
import { habitCalendar, habitDetails } from './details';
import { habitScores } from './figures';
import { habitSummaries } from './queries';
import { setHabitTotal, tickHabit } from './ticks';

async function withHabit(terms) {
  const app = await openTestApp();
  const { id } = await app.act(createHabit, { name: 'Coffee', ...terms });
  const xp = () =>
    app.read((db) =>
      db.number(
        "select total(amount) from xp_events where reason = 'habit' and deleted_at is null",
      ),
    );
  return { app, id, xp, details: () => app.read(habitDetails, id) };
}

test('at most 2 a day, with 2, 0 and 3 on three closed days, is a streak of 2 and then 0', async () => {
  const { app, id, xp, details } = await withHabit({ isLimit: true, target: 2 });
  await app.act(tickHabit, id);
  await app.act(tickHabit, id);
  expect([await details(), await xp()]).toMatchObject([{ streak: 0, count: 2, due: false }, 0]);
  await app.openOn('2027-01-07');
  await app.openOn('2027-01-08');
  expect([await details(), await xp()]).toMatchObject([{ streak: 2 }, 20]);
  await app.act(setHabitTotal, id, '2027-01-08', 3);
  await app.openOn('2027-01-09');
  expect([await details(), await xp()]).toMatchObject([
    { streak: 0, bestStreak: 2, daysSinceSlip: 1 },
    20,
  ]);
  const days = { from: '2027-01-05', to: '2027-01-09' };
  expect((await app.read(habitCalendar, id, days)).map(({ state }) => state).join()).toBe(
    'empty,done,done,slip,empty',
  );
  expect(await app.read(habitScores, days)).toMatchObject({ met: 2, due: 3 });
});

test('a late slip takes its day’s XP back, and removing it gives that back once', async () => {
  const { app, id, xp } = await withHabit({ isLimit: true, target: 0 });
  await app.openOn('2027-01-07');
  await app.openOn('2027-01-20');
  expect(await xp()).toBe(20);
  for (const day of ['2027-01-06', '2027-01-19', '2027-01-12']) {
    await app.act(tickHabit, id, day);
  }
  expect(await xp()).toBe(0);
  for (const day of ['2027-01-06', '2027-01-19', '2027-01-12']) {
    await app.act(setHabitTotal, id, day, 0);
  }
  expect(await xp()).toBe(20);
});

test('the last slip before a limit was made starts its streak, and earns nothing', async () => {
  const { app, id, xp, details } = await withHabit({ isLimit: true, target: 0 });
  await app.act(tickHabit, id, '2026-09-01');
  await app.openOn('2027-01-06');
  expect([await details(), await xp()]).toMatchObject([{ streak: 126, daysSinceSlip: 127 }, 0]);
  expect(await app.read(habitSummaries)).toMatchObject([{ streak: 126 }]);
});

test('a limit stays one, and is no routine’s step', async () => {
  const { app, id } = await withHabit({ isLimit: true, target: 0 });
  expect(await app.act(updateHabit, id, { isLimit: false })).toMatchObject({ isLimit: true });
  const steps = [{ kind: 'habit', refId: id }];
  await app.refused(createRoutine, { name: 'Day', icon: 'sun', color: 'orange', steps });
  await app.refused(createHabit, { name: 'Read', target: 0 });
});

test('once in 200 days stays met for all of them, and is paid once however it is changed', async () => {
  const { app, id, xp } = await withHabit({ frequency: 'interval', everyDays: 200 });
  await app.act(tickHabit, id);
  await app.act(updateHabit, id, { everyDays: 3 });
  await app.act(updateHabit, id, { everyDays: 200 });
  await app.openOn('2027-07-24');
  await app.act(tickHabit, id);
  await app.act(setHabitTotal, id, '2027-07-24', 0);
  expect([await app.read(habitSummaries), await xp()]).toMatchObject([
    [{ due: false, streak: 1 }],
    10,
  ]);
  await app.openOn('2027-07-25');
  expect(await app.read(habitSummaries)).toMatchObject([{ due: true, streak: 1 }]);
  await app.act(setHabitTotal, id, '2027-01-06', 0);
  expect(await xp()).toBe(0);
});
