import { describe, expect, it } from 'vitest';

import { missionsOn } from '@/data/areas/missions/missions';
import { updateSettings } from '@/data/areas/settings/actions';
import { xpLevel } from '@/data/areas/xp/totals';
import { openTestApp, type TestApp } from '@/data/testing/test-app';

import { archiveHabit, createHabit, deleteHabit, unarchiveHabit, updateHabit } from './actions';
import { pauseHabits, resumeHabits, skipHabit, unskipHabit } from './breaks';
import { addHabitHistory } from './bulk';
import { habitCalendar, habitDetails } from './details';
import { bestCurrentStreak, computedHabits, habitScores } from './figures';
import { habitsOn, habitSummaries } from './queries';
import { countHabitsWithinReach } from './reach';
import { previewTick, setHabitTotal, tickHabit, untickHabit } from './ticks';

async function start(today, input = {}, options = {}) {
  const app = await openTestApp({ today, ...options });
  const { id } = await app.act(createHabit, { name: 'Read', ...input });
  const tickOn = async (...days: string[]) => {
    for (const day of days) {
      await app.openOn(day);
      await app.act(tickHabit, id);
    }
  };
  const streak = async () =>
    (await app.read(habitSummaries)).find(({ habit }) => habit.id === id)?.streak;
  return { app, id, tickOn, streak };
}

const xp = async (app: TestApp) => (await app.read(xpLevel)).total;

describe('streaks', () => {
  it('drops to 0 once a day has been missed, and comes back when it is backfilled', async () => {
    const { app, id, tickOn, streak } = await start('2027-01-02');
    await tickOn('2027-01-02', '2027-01-03', '2027-01-04');
    await app.openOn('2027-01-05');
    expect(await streak()).toBe(3);
    await app.openOn('2027-01-06');
    expect(await streak()).toBe(0);
    expect(await app.act(tickHabit, id, '2027-01-05')).toMatchObject({ streak: 4, justMet: true });
  });

  it('runs through week 53 and the new year', async () => {
    const { app, id, tickOn, streak } = await start('2026-12-21', { frequency: 'weekly' });
    await tickOn('2026-12-22', '2027-01-01', '2027-01-04');
    expect(await streak()).toBe(3);
    const computed = (await app.read(computedHabits)).get(id);
    expect(['2027-01-01', '2024-12-30'].map((day) => computed?.periodKeyOf(day))).toEqual([
      '2026-W53',
      '2025-W01',
    ]);
  });

  it('counts three a week by calendar weeks, however far apart the ticks are', async () => {
    const { tickOn, streak } = await start('2026-03-02', { frequency: 'weekly', target: 3 });
    await tickOn(...['02', '03', '04', '13', '14', '15'].map((day) => `2026-03-${day}`));
    expect(await streak()).toBe(2);
  });

  it('puts Sunday 8 March in the week that the setting says', async () => {
    const { app, tickOn } = await start('2026-03-02', { frequency: 'weekly', target: 3 });
    await tickOn('2026-03-07', '2026-03-08');
    const week = async () =>
      (await app.read(habitSummaries)).map(({ count, until }) => [count, until]);
    expect(await week()).toEqual([[2, '2026-03-08']]);
    await app.act(updateSettings, { weekStart: 'sunday' });
    expect(await week()).toEqual([[1, '2026-03-14']]);
  });

  it('survives a skip, a pause, a rest day and the archive', async () => {
    const { app, id, tickOn, streak } = await start('2027-01-07', { weekdays: [1, 2, 3, 4, 5] });
    await tickOn('2027-01-07', '2027-01-08', '2027-01-12');
    expect(await streak()).toBe(1);
    await app.act(skipHabit, id, '2027-01-11');
    await app.act(pauseHabits, [id], { fromDay: '2027-01-13', toDay: null });
    await app.openOn('2027-02-01');
    expect(await app.read(habitsOn)).toMatchObject([{ due: false, resting: 'pause' }]);
    await app.act(resumeHabits, [id]);
    await app.act(archiveHabit, id);
    await app.openOn('2027-06-01');
    await app.act(unarchiveHabit, id);
    expect(await streak()).toBe(3);
    await app.act(unskipHabit, id, '2027-01-11');
    expect(await streak()).toBe(1);
  });

  it('judges past periods by the target they had', async () => {
    const { app, id, tickOn, streak } = await start('2027-01-04');
    await tickOn('2027-01-04', '2027-01-05', '2027-01-06');
    await app.act(updateHabit, id, { target: 2 });
    expect(await streak()).toBe(2);
    await app.act(updateHabit, id, { frequency: 'weekly', target: 4 });
    expect(await app.read(habitsOn)).toMatchObject([{ count: 3, target: 4, due: true }]);
  });

  it('tells friends how long the best streak holds, and the review how a week went', async () => {
    const { app, tickOn } = await start('2027-01-04');
    await tickOn('2027-01-04', '2027-01-05', '2027-01-07', '2027-01-08');
    expect(await app.read(bestCurrentStreak)).toEqual({
      streak: 2,
      frequency: 'daily',
      holdsUntil: '2027-01-09',
    });
    await app.openOn('2027-01-12');
    expect(await app.read(habitScores, { from: '2027-01-04', to: '2027-01-10' })).toMatchObject({
      met: 4,
      due: 7,
    });
  });
});

describe('ticks', () => {
  it('dates a reminder’s Done by the reminder, even after midnight', async () => {
    const { app, id } = await start('2026-03-02');
    await app.openOn('2026-03-03');
    await app.act(tickHabit, id, '2026-03-02');
    const days = await app.read(habitCalendar, id, { from: '2026-03-02', to: '2026-03-03' });
    expect(days.map(({ state }) => state)).toEqual(['done', 'empty']);
  });

  it('adds amounts exactly and takes back the latest first', async () => {
    const { app, id } = await start('2027-01-06', { unit: 'km', target: 0.8 });
    await app.act(tickHabit, id, '2027-01-06', 0.1);
    expect(await app.read(previewTick, id, '2027-01-06', 0.7)).toMatchObject({
      met: true,
      streak: 1,
      xp: 10,
    });
    expect(await app.act(tickHabit, id, '2027-01-06', 0.7)).toMatchObject({
      count: 0.8,
      met: true,
    });
    await app.act(setHabitTotal, id, '2027-01-06', 0.3);
    expect(await app.read(habitsOn)).toMatchObject([{ total: 0.3, met: false }]);
    expect(await xp(app)).toBe(0);
  });

  it('refuses impossible targets, amounts and days at their fields', async () => {
    const { app, id } = await start('2027-01-06');
    const fields = async (action, ...args) =>
      Object.keys((await app.refused(action, ...args)).problems);
    expect(await fields(createHabit, { name: ' ' })).toEqual(['name']);
    expect(await fields(createHabit, { name: 'A', target: 32 })).toEqual(['target']);
    expect(await fields(createHabit, { name: 'A', weekdays: [] })).toEqual(['weekdays']);
    expect(
      await fields(createHabit, { name: 'A', frequency: 'weekly', target: 8, link: 'workout' }),
    ).toEqual(['target']);
    expect(await fields(tickHabit, id, '2027-01-07')).toEqual(['day']);
    expect(await fields(tickHabit, id, '2027-01-06', -1)).toEqual(['quantity']);
  });
});

describe('XP', () => {
  it('is 10 after any number of ticks and unticks that ends ticked, else 0', async () => {
    const { app, id } = await start('2027-01-06');
    for (let round = 0; round < 10; round += 1) {
      await app.act(tickHabit, id);
      expect(await xp(app)).toBe(10);
      await app.act(untickHabit, id);
      expect(await xp(app)).toBe(0);
    }
  });

  it('goes only to today’s and yesterday’s ticks, and leaves with the habit only on that day', async () => {
    const { app, id } = await start('2027-01-06');
    for (const day of ['2027-01-04', '2027-01-05', '2027-01-06']) {
      await app.act(tickHabit, id, day);
    }
    expect(await xp(app)).toBe(20);
    const deleted = await app.store.run(deleteHabit, id);
    expect(await xp(app)).toBe(0);
    await deleted.undo();
    expect(await app.read(habitSummaries)).toMatchObject([{ streak: 3 }]);
    await app.openOn('2027-01-07');
    await app.act(deleteHabit, id);
    expect(await xp(app)).toBe(20);
  });

  it('is taken back when an earlier tick of the period is undone', async () => {
    const { app, id } = await start('2027-01-06', { target: 2 });
    const first = await app.store.run(tickHabit, id);
    await app.act(tickHabit, id);
    await first.undo();
    expect(await xp(app)).toBe(0);
  });

  it('sets habit missions only as high as can be met today', async () => {
    const { app } = await start('2027-01-05');
    await app.act(createHabit, { name: 'Gym', frequency: 'weekly', target: 3 });
    await app.act(createHabit, { name: 'Hike', weekdays: [7] });
    await app.act(createHabit, { name: 'Save', link: 'noSpend' });
    await app.openOn('2027-01-06');
    expect(await app.read(countHabitsWithinReach)).toBe(1);
    const missions = await app.read(missionsOn, '2027-01-06');
    expect(missions.filter(({ kind, target }) => kind === 'complete_habit' && target > 1)).toEqual(
      [],
    );
  });
});

describe('the free plan', () => {
  it('refuses a sixth habit, also by way of the archive', async () => {
    const { app, id } = await start('2027-01-06');
    await app.act(archiveHabit, id);
    for (const name of 'ABCDE') {
      await app.act(createHabit, { name });
    }
    expect(await app.refused(createHabit, { name: 'F' })).toEqual({
      kind: 'limit',
      limit: 'habits',
    });
    expect(await app.refused(unarchiveHabit, id)).toEqual({ kind: 'limit', limit: 'habits' });
  });

  it('keeps the first five of an imported list editable', async () => {
    const app = await openTestApp();
    await app.act(
      addHabitHistory,
      [...'ABCDEFG'].map((name) => ({ name, ticks: [] })),
      'loop',
    );
    const readOnly = (await app.read(habitsOn)).filter((status) => status.readOnly);
    expect(readOnly.map(({ habit }) => habit.name)).toEqual(['F', 'G']);
  });

  it('pauses the streak of a habit that a lapse made read-only', async () => {
    const app = await openTestApp({ today: '2027-01-05', plan: 'pro' });
    for (const name of 'ABCDE') {
      await app.act(createHabit, { name });
    }
    const { id } = await app.act(createHabit, { name: 'F' });
    await app.act(tickHabit, id);
    await app.setPlan('free');
    await app.openOn('2027-01-06');
    expect(await app.refused(tickHabit, id)).toEqual({ kind: 'readOnly', limit: 'habits' });
    await app.openOn('2027-01-20');
    await app.setPlan('pro');
    expect(await app.act(tickHabit, id)).toMatchObject({ streak: 2 });
    await app.openOn('2027-01-23');
    expect(await app.read(habitDetails, id)).toMatchObject({ streak: 0, bestStreak: 2 });
  });
});

it('adds a long history once, for no XP, and counts all of it behind the 90 days shown', async () => {
  const app = await openTestApp();
  const ticks = Array.from({ length: 400 }, (_, back) => ({
    day: new Date(Date.UTC(2027, 0, 6 - back)).toISOString().slice(0, 10),
  }));
  expect(await app.act(addHabitHistory, [{ name: 'Read', ticks }], 'loop')).toEqual({
    habits: 1,
    ticks: 400,
    skipped: 0,
  });
  expect(await app.act(addHabitHistory, [{ name: 'READ', ticks }], 'again')).toEqual({
    habits: 0,
    ticks: 0,
    skipped: 400,
  });
  const [summary] = await app.read(habitSummaries);
  expect(summary?.streak).toBe(400);
  expect(
    await app.read(habitCalendar, summary.habit.id, { from: '2026-01-01', to: '2027-01-06' }),
  ).toHaveLength(90);
  expect(await xp(app)).toBe(0);
});

it('gives the review a weekly habit’s ticks against its target', async () => {
  const { app, tickOn } = await start('2026-12-21', { frequency: 'weekly', target: 3 });
  await tickOn('2026-12-29', '2027-01-02');
  await app.openOn('2027-01-06');
  const { habits } = await app.read(habitScores, { from: '2026-12-28', to: '2027-01-03' });
  expect(habits).toMatchObject([{ met: 0, due: 1, progress: { count: 2, target: 3 } }]);
});
