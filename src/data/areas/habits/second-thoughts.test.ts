import { describe, expect, it } from 'vitest';

import { updateSettings } from '@/data/areas/settings/actions';
import { xpLevel } from '@/data/areas/xp/totals';
import { MemoryVault } from '@/data/testing/memory-vault';
import { exportBytes, openZip } from '@/data/testing/records';
import { openTestApp } from '@/data/testing/test-app';
import { restoreExport } from '@/data/transfer/export/restore';
import { daysOf } from '@/domain/calendar/days';

import { archiveHabit, createHabit, unarchiveHabit, updateHabit } from './actions';
import { pauseHabits, resumeAllHabits } from './breaks';
import { addHabitHistory } from './bulk';
import { habitDetails, habitOn } from './details';
import { habitScores } from './figures';
import { habitsOn, habitSummaries } from './queries';
import { previewTick, setHabitTotal, tickHabit, untickHabit } from './ticks';

const jan = (day: number) => `2027-01-${String(day).padStart(2, '0')}`;

async function start(day, input = {}, options = {}) {
  const app = await openTestApp({ today: jan(day), ...options });
  const { id } = await app.act(createHabit, { name: 'Read', ...input });
  const tickOn = async (...days: number[]) => {
    for (const one of days) {
      await app.openOn(jan(one));
      await app.act(tickHabit, id);
    }
  };
  return { app, id, tickOn, details: () => app.read(habitDetails, id) };
}

describe('a change leaves the past as it was', () => {
  it.each([
    [1, 10],
    [2, 11],
    [4, 13],
    [5, 14],
  ])('counts a daily streak from %i to %i January as 2 weeks once weekly', async (from, to) => {
    const { app, id, tickOn, details } = await start(from);
    await tickOn(...daysOf({ from: jan(from), to: jan(to) }).map((day) => Number(day.slice(8))));
    await app.act(updateHabit, id, { frequency: 'weekly' });
    const streak = from === 1 ? 1 : 2;
    expect(await details()).toMatchObject({ streak, bestStreak: streak });
    await app.act(updateHabit, id, { frequency: 'daily' });
    expect(await details()).toMatchObject({ streak: 10, bestStreak: 10 });
  });

  it('counts two met weeks as 14 days once daily', async () => {
    const { app, id, tickOn, details } = await start(4, { frequency: 'weekly' });
    await tickOn(5, 12);
    await app.openOn(jan(18));
    await app.act(updateHabit, id, { frequency: 'daily' });
    expect(await details()).toMatchObject({ streak: 14 });
  });

  it.each([
    ['monday', 'sunday', [4, 6, 10, 11, 13, 17], 17],
    ['monday', 'sunday', [4, 6, 10, 11, 13, 17], 20],
    ['sunday', 'monday', [3, 5, 9, 10, 12, 14], 14],
    ['sunday', 'monday', [3, 5, 9, 10, 12, 14], 19],
  ])('keeps two met weeks when %s becomes %s (%j, on %i)', async (from, to, ticks, day) => {
    const weekly = { frequency: 'weekly', target: 3 };
    const { app, id, tickOn, details } = await start(ticks[0], weekly, { weekStart: from });
    await tickOn(...ticks);
    await app.openOn(jan(day));
    const xp = await app.read(xpLevel);
    await app.act(updateSettings, { weekStart: to });
    expect([(await details()).streak, await app.read(xpLevel)]).toEqual([2, xp]);

    const restored = await openTestApp({ today: jan(day), weekStart: from });
    await restored.act(restoreExport, openZip(await app.read(exportBytes)));
    expect(await restored.read(habitDetails, id)).toMatchObject({ streak: 2 });
  });

  it('leaves no trace of a change of week start that was undone', async () => {
    const { app, tickOn, details } = await start(4, { frequency: 'weekly' });
    await tickOn(10);
    await app.openOn(jan(12));
    await (await app.store.run(updateSettings, { weekStart: 'sunday' })).undo();
    expect(await details()).toMatchObject({ count: 0, streak: 1 });
  });

  it('keeps pages as pages when the unit becomes minutes', async () => {
    const { app, id, tickOn, details } = await start(4, { unit: 'pages', target: 20 });
    await tickOn(4, 5);
    await app.openOn(jan(6));
    await app.act(updateHabit, id, { unit: 'minutes', target: 30 });
    await app.act(tickHabit, id, jan(6), 14.5);
    expect(await details()).toMatchObject({
      streak: 2,
      lifetime: [
        { total: 40, unit: 'pages' },
        { total: 14.5, unit: 'minutes' },
      ],
    });
    expect(await app.read(habitOn, id, jan(5))).toMatchObject({
      habit: { unit: 'pages' },
      target: 20,
    });
  });

  it('keeps this morning’s pages as pages, and has them back if the unit is changed back', async () => {
    const { app, id, tickOn, details } = await start(4, { unit: 'pages', target: 20 });
    await tickOn(4, 5, 6);
    await app.act(updateHabit, id, { unit: 'minutes' });
    expect(await details()).toMatchObject({ total: 0, lifetime: [{ total: 60, unit: 'pages' }] });
    await app.act(tickHabit, id, jan(6), 5);
    await app.act(updateHabit, id, { unit: 'pages' });
    expect(await details()).toMatchObject({ total: 20, streak: 3 });
    expect((await app.read(xpLevel)).earned).toBeGreaterThanOrEqual(30);

    await app.act(updateHabit, id, { unit: 'minutes' });
    await tickOn(7);
    expect(await details()).toMatchObject({
      streak: 3,
      lifetime: [
        { total: 60, unit: 'pages' },
        { total: 25, unit: 'minutes' },
      ],
    });
  });

  it('keeps today’s pages once when two devices both change the unit', async () => {
    const { app, id, tickOn, details } = await start(4, { unit: 'pages', target: 20 });
    const other = await openTestApp({ today: jan(5), onboarded: false });
    const vault = new MemoryVault();
    await tickOn(4, 5);
    await vault.sync(app);
    await vault.sync(other);
    for (const device of [other, app]) {
      await device.act(updateHabit, id, { unit: 'minutes' });
      await vault.sync(device);
    }
    expect((await details()).lifetime).toEqual([{ total: 40, unit: 'pages' }]);
  });

  it('counts no runs as kilometres in the week that a habit gets a unit', async () => {
    const { app, id, tickOn, details } = await start(4, { frequency: 'weekly', target: 3 });
    await tickOn(4, 5);
    await app.openOn(jan(6));
    await app.act(updateHabit, id, { unit: 'km', target: 12 });
    expect(await details()).toMatchObject({ count: 0, target: 12 });
  });

  it('takes a better spelling of a unit as the same unit', async () => {
    const { app, id, tickOn, details } = await start(4, { unit: 'Page', target: 20 });
    await tickOn(4, 5);
    await app.act(updateHabit, id, { unit: 'pages' });
    expect((await details()).lifetime).toEqual([{ total: 40, unit: 'pages' }]);
  });

  it('leaves a habit’s own pause when all are paused and resumed', async () => {
    const { app, id } = await start(6);
    const ids = [id, (await app.act(createHabit, { name: 'Walk' })).id];
    await app.act(pauseHabits, [id], { fromDay: jan(6), toDay: '2027-02-20' });
    await app.act(pauseHabits, ids, { fromDay: jan(6), toDay: null }, true);
    await app.openOn(jan(9));
    await app.act(resumeAllHabits, ids);
    expect(await app.read(habitsOn)).toMatchObject([
      { resting: 'pause', restingUntil: '2027-02-20' },
      { resting: null },
    ]);
  });

  it('resumes a habit that was archived while all were paused', async () => {
    const { app, id, details } = await start(6);
    const walk = await app.act(createHabit, { name: 'Walk' });
    await app.act(pauseHabits, [id, walk.id], { fromDay: jan(6), toDay: null }, true);
    await app.act(archiveHabit, id);
    await app.openOn(jan(9));
    await app.act(resumeAllHabits, [walk.id]);
    await app.act(unarchiveHabit, id);
    expect((await details()).resting).toBeNull();
  });
});

describe('a second tap', () => {
  it('toggles the day of a three-a-week habit', async () => {
    const { app, id, tickOn, details } = await start(4, { frequency: 'weekly', target: 3 });
    await tickOn(4, 4, 4);
    expect(await details()).toMatchObject({ count: 1, met: false });
    await app.act(setHabitTotal, id, jan(4), 2);
    await app.act(untickHabit, id);
    expect(await details()).toMatchObject({ count: 0 });
  });

  it('adds nothing to a habit that is done, and previews so', async () => {
    const { app, id, tickOn, details } = await start(4);
    await tickOn(4, 4);
    expect(await app.read(previewTick, id)).toMatchObject({ quantity: 0, count: 1, xp: 0 });
    expect(await details()).toMatchObject({ count: 1 });
  });
});

describe('two devices', () => {
  async function apart(first, work) {
    const vault = new MemoryVault();
    const second = await openTestApp({ onboarded: false });
    await vault.sync(first);
    await vault.sync(second);
    await work(first);
    await work(second);
    for (const app of [first, second, first]) {
      await vault.sync(app);
    }
    return Promise.all([first, second].map((app) => app.read(habitSummaries)));
  }

  it('that both set the day’s total to 20 hold 20', async () => {
    const { app, id } = await start(6, { unit: 'pages', target: 30 });
    await app.act(tickHabit, id, jan(6), 5);
    const both = await apart(app, (device) => device.act(setHabitTotal, id, jan(6), 20));
    expect(both).toMatchObject([[{ total: 20 }], [{ total: 20 }]]);
  });

  it('that both import one file hold it once', async () => {
    const file = [{ name: 'Run', ticks: [{ day: jan(4) }, { day: jan(6) }], skips: [jan(5)] }];
    const both = await apart(await openTestApp(), (device) =>
      device.act(addHabitHistory, file, null),
    );
    expect(both).toMatchObject([[{ total: 1, streak: 2 }], [{ total: 1, streak: 2 }]]);
  });
});

describe('the review', () => {
  const week = (from: number) => ({ from: jan(from), to: jan(from + 6) });

  it.each([10, 11])('lists a first week’s three habits, seen on %i January', async (today) => {
    const { app, tickOn } = await start(4);
    const gym = await app.act(createHabit, { name: 'Gym', frequency: 'weekly', target: 3 });
    const run = await app.act(createHabit, {
      name: 'Run',
      frequency: 'weekly',
      target: 10,
      unit: 'km',
    });
    await app.act(tickHabit, gym.id);
    await app.act(tickHabit, run.id, jan(4), 2);
    await tickOn(4, 5, 6, 7, 8, 9, 10);
    await app.openOn(jan(today));
    expect(await app.read(habitScores, week(4))).toMatchObject({
      met: 7,
      due: 9,
      habits: [
        { met: 7, due: 7, progress: null },
        { progress: { count: 1, target: 3 } },
        { progress: { count: 2, target: 10, unit: 'km' } },
      ],
    });
  });

  it('shows an unmet weekly habit’s progress in the week under way', async () => {
    const { app, tickOn } = await start(1, { frequency: 'weekly', target: 3 });
    await tickOn(5);
    expect(await app.read(habitScores, { from: jan(4), to: jan(5) })).toMatchObject({
      due: 0,
      habits: [{ progress: { count: 1, target: 3 } }],
    });
  });

  it('shows two met weeks as met after the week’s first day has changed', async () => {
    const { app, tickOn } = await start(4, { frequency: 'weekly', target: 2 });
    await tickOn(4, 10, 11, 17);
    await app.openOn(jan(19));
    await app.act(updateSettings, { weekStart: 'sunday' });
    for (const from of [3, 10]) {
      expect(await app.read(habitScores, week(from))).toMatchObject({
        met: 1,
        habits: [{ progress: { count: 2 } }],
      });
    }
  });

  it('keeps a monthly habit in the week of its tick, whenever it is opened', async () => {
    const { app, tickOn } = await start(1, { frequency: 'monthly' });
    await tickOn(11);
    for (const today of [jan(17), jan(26), '2027-02-10']) {
      await app.openOn(today);
      const weeks = await Promise.all(
        [4, 11, 18, 25].map((from) => app.read(habitScores, week(from))),
      );
      expect(weeks.map(({ met, habits }) => [met, habits.length])).toEqual([
        [0, 0],
        [1, 1],
        [0, 0],
        [0, 0],
      ]);
    }
  });
});
