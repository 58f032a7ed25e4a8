import { expect, test } from 'vitest';

import { createRoutine } from '@/data/areas/routines/actions';
import { routineRuns } from '@/data/areas/routines/queries';
import { xpLevel } from '@/data/areas/xp/totals';
import { openTestApp } from '@/data/testing/test-app';

import { archiveHabit, createHabit, updateHabit } from './actions';
import { pauseHabits, skipHabit, unskipHabit } from './breaks';
import { setHabitCost } from './costs';
import { habitCalendar, habitDetails } from './details';
import { habitScores } from './figures';
import { habitSummaries } from './queries';
import { logSaidHabit } from './said';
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

test('skipping a limit’s closed day takes its XP back, whichever came first, and unskipping returns it', async () => {
  const { app, id, xp } = await withHabit({ isLimit: true, target: 0 });
  await app.openOn('2027-01-07');
  await app.act(skipHabit, id, '2027-01-06');
  expect(await xp()).toBe(0);
  await app.openOn('2027-01-20');
  await app.act(unskipHabit, id, '2027-01-06');
  expect(await xp()).toBe(20);
});

test('the last slip before a limit was made starts its streak, and earns nothing', async () => {
  const { app, id, xp, details } = await withHabit({ isLimit: true, target: 0 });
  await app.act(tickHabit, id, '2026-09-01');
  await app.openOn('2027-01-06');
  expect([await details(), await xp()]).toMatchObject([{ streak: 126, daysSinceSlip: 127 }, 0]);
  expect(await app.read(habitSummaries)).toMatchObject([{ streak: 126 }]);
});

test('a limit is no routine’s step, and only a limit can be nothing', async () => {
  const { app, id } = await withHabit({ isLimit: true, target: 0 });
  await app.refused(updateHabit, id, { isLimit: false });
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

test('a habit that becomes a limit keeps its streak, and no tick turns into a slip', async () => {
  const { app, id, xp, details } = await withHabit({ name: 'No smoking' });
  await app.act(createRoutine, {
    name: 'Day',
    icon: 'sun',
    color: 'orange',
    steps: [{ kind: 'habit', refId: id }],
  });
  for (const day of ['2027-01-03', '2027-01-04', '2027-01-05', '2027-01-06']) {
    await app.act(tickHabit, id, day);
  }
  await app.act(updateHabit, id, { isLimit: true, target: 0 });
  expect([await details(), await xp()]).toMatchObject([
    { streak: 3, count: 0, daysSinceSlip: 0 },
    10,
  ]);
  expect(await app.read(routineRuns)).toMatchObject([{ steps: [] }]);

  await app.act(updateHabit, id, { isLimit: false, target: 1 });
  expect([await details(), await xp()]).toMatchObject([{ streak: 4, met: true }, 20]);

  await app.act(updateHabit, id, { isLimit: true, target: 0 });
  await app.openOn('2027-01-07');
  expect([await details(), await xp()]).toMatchObject([
    { streak: 4, daysSinceSlip: 1, lifetime: [{ total: 0 }] },
    20,
  ]);
  // “Smoked on Saturday” must not tick that day as kept.
  await app.refused(logSaidHabit, id, '2027-01-02');
  const days = { from: '2027-01-02', to: '2027-01-07' };
  expect((await app.read(habitCalendar, id, days)).map(({ state }) => state).join()).toBe(
    'empty,done,done,done,done,empty',
  );
  expect(await app.read(habitScores, days)).toMatchObject({ met: 4, due: 4 });
});

test('a week that was met and then becomes a limit is paid once, and its link ticks no slip', async () => {
  const { app, id, xp, details } = await withHabit({ frequency: 'weekly', link: 'noSpend' });
  await app.openOn('2027-01-07');
  expect(await xp()).toBe(10);
  await app.act(updateHabit, id, { isLimit: true, target: 0, link: null });
  await app.openOn('2027-01-08');
  await app.openOn('2027-01-11');
  expect([await details(), await xp()]).toMatchObject([{ streak: 1, daysSinceSlip: 4 }, 10]);
});

test('a clock that was ahead pays a limit nothing for good, archived or not', async () => {
  const { app, id, xp } = await withHabit({ isLimit: true, target: 0 });
  for (const day of ['2027-01-07', '2027-01-08', '2030-01-01']) {
    await app.openOn(day);
  }
  expect(await xp()).toBe(30);
  await app.openOn('2027-01-06');
  expect((await app.read(xpLevel)).total).toBe(0);
  await app.act(tickHabit, id);
  await app.openOn('2027-01-07');
  expect(await xp()).toBe(0);
  await app.openOn('2027-01-08');
  expect(await xp()).toBe(10);
  await app.openOn('2031-01-01');
  await app.act(archiveHabit, id);
  await app.openOn('2027-01-08');
  expect(await xp()).toBe(10);
});

test('a clock that was behind costs a limit none of its XP', async () => {
  const { app, xp } = await withHabit({ isLimit: true, target: 0 });
  for (const day of ['2027-01-07', '2027-01-08', '2027-01-09', '2025-06-01', '2027-01-09']) {
    await app.openOn(day);
  }
  expect(await xp()).toBe(30);
});

test('20 a day at 0.50 saves 10.00 a closed day, less slips and pauses, at each day’s price', async () => {
  const { app, id, details } = await withHabit({ isLimit: true, target: 0 });
  const cost = { amount: 50, currency: 'USD', usual: 20, per: 'daily' };
  const saved = async () => (await details()).saved?.amount;
  await app.act(tickHabit, id, '2027-01-02');
  await app.openOn('2027-01-08');
  await app.act(setHabitCost, id, cost);
  expect(await saved()).toBe(5000);
  await app.act(setHabitTotal, id, '2027-01-07', 3);
  await app.act(pauseHabits, [id], { fromDay: '2027-01-06', toDay: '2027-01-06' });
  expect(await saved()).toBe(3850);
  await app.openOn('2027-01-09');
  await app.act(setHabitCost, id, { ...cost, amount: 60 });
  await app.openOn('2027-01-10');
  expect(await saved()).toBe(6050);
  await app.act(setHabitCost, id, { ...cost, amount: 60 }, true);
  expect(await saved()).toBe(7020);
  await app.act(setHabitCost, id, null);
  expect(await saved()).toBeUndefined();
});
