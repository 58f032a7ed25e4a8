import { expect, it } from 'vitest';

import { deleteCategory } from '@/data/areas/money/categories';
import { seedAccountId } from '@/data/areas/settings/actions';
import { deleteWorkout } from '@/data/areas/workouts/actions';
import { logWorkout } from '@/data/areas/workouts/named';
import { xpLevel } from '@/data/areas/xp/totals';
import { MemoryVault } from '@/data/testing/memory-vault';
import { exportBytes, openZip } from '@/data/testing/records';
import { openTestApp } from '@/data/testing/test-app';
import { restoreExport } from '@/data/transfer/export/restore';
import { seedCategoryId } from '@/domain/money/categories';

import { archiveHabit, createHabit, unarchiveHabit, updateHabit } from './actions';
import { habitCalendar } from './details';
import { answerLink, linkQuestions } from './links';
import { habitsOn } from './queries';
import { tickHabit, untickHabit } from './ticks';
import { recomputeHabits } from './upkeep';

const FOOD = seedCategoryId('food');
const FUN = seedCategoryId('fun');

async function start(input) {
  const app = await openTestApp({ today: '2027-01-04' });
  const { id } = await app.act(createHabit, { name: 'Linked', ...input });
  const ticked = async () =>
    (await app.read(habitCalendar, id, { from: '2027-01-01', to: '2027-01-31' }))
      .filter(({ total }) => total > 0)
      .map(({ day, total }) => `${day.slice(8)}x${total}`);
  const spend = (day, values) =>
    app.store.run(async (change) =>
      change.insert('transactions', {
        type: 'expense',
        amount: 500,
        currency: 'USD',
        accountId: seedAccountId('USD'),
        accountAmount: -500,
        day,
        source: 'manual',
        ...values,
      }),
    );
  return { app, id, ticked, spend };
}

it('ticks once for a day with workouts, earns XP, and corrects itself', async () => {
  const { app, id, ticked } = await start({ link: 'workout', frequency: 'weekly' });
  const first = await app.store.run(logWorkout, { durationMin: 30 });
  expect(first.xp).toBe(25);
  const second = await app.act(logWorkout, { durationMin: 20 });
  await app.act(tickHabit, id);
  expect(await ticked()).toEqual(['04x1']);
  await app.act(deleteWorkout, second);
  expect(await ticked()).toEqual(['04x1']);
  expect((await first.undo()).xp).toBe(-25);
  expect(await ticked()).toEqual([]);
});

it('leaves a day unticked once the user has cleared it', async () => {
  const { app, id, ticked } = await start({ link: 'workout' });
  await app.act(logWorkout, { durationMin: 30 });
  const cleared = await app.store.run(untickHabit, id);
  await app.act(recomputeHabits, { earn: true });
  expect(await ticked()).toEqual([]);
  await cleared.undo();
  expect(await ticked()).toEqual(['04x1']);
});

it('ticks for a new workout once the one whose tick was cleared has been deleted', async () => {
  const { app, id, ticked } = await start({ link: 'workout' });
  const mistake = await app.act(logWorkout, { durationMin: 30 });
  await app.act(untickHabit, id);
  await app.act(deleteWorkout, mistake);
  await app.act(logWorkout, { durationMin: 45 });
  expect(await ticked()).toEqual(['04x1']);
});

it('ticks a finished day with no spending in its categories, and follows later entries', async () => {
  const { app, ticked, spend } = await start({ link: 'noSpend', linkCategoryIds: [FOOD] });
  await spend('2027-01-04', { categoryId: FUN });
  expect(await ticked()).toEqual([]);
  await app.openOn('2027-01-05');
  expect(await ticked()).toEqual(['04x1']);
  const splits = [
    { categoryId: FUN, amount: 400 },
    { categoryId: FOOD, amount: 100 },
  ];
  const late = await spend('2027-01-04', { splits });
  expect([late.xp, await ticked()]).toEqual([-10, []]);
  await late.undo();
  expect(await ticked()).toEqual(['04x1']);
});

it('follows a deleted category to its heir without rewriting the days before', async () => {
  const { app, ticked, spend } = await start({ link: 'noSpend', linkCategoryIds: [FOOD] });
  await spend('2027-01-04', { categoryId: FOOD });
  await app.openOn('2027-01-05');
  await spend('2027-01-05', { categoryId: FUN });
  await app.openOn('2027-01-06');
  await app.openOn('2027-01-08');
  await app.act(deleteCategory, FOOD, FUN);
  await spend('2027-01-08', { categoryId: FUN });
  await app.openOn('2027-01-09');
  expect(await ticked()).toEqual(['05x1', '06x1']);
});

it('takes back an early no-spend tick, with its XP, when the day has spending after all', async () => {
  const { app, id, ticked, spend } = await start({ link: 'noSpend' });
  expect([(await app.store.run(tickHabit, id)).xp, await ticked()]).toEqual([10, ['04x1']]);
  const lunch = await spend('2027-01-04', { categoryId: FOOD });
  expect([lunch.xp, await ticked()]).toEqual([-10, []]);
  expect(await app.refused(tickHabit, id)).toMatchObject({
    problems: { day: { code: 'spentThatDay' } },
  });
  await lunch.undo();
  expect(await ticked()).toEqual(['04x1']);
});

it('still judges a no-spend day at its end after an early tick was taken back', async () => {
  const { app, id, ticked } = await start({ link: 'noSpend' });
  await app.act(tickHabit, id);
  await app.act(untickHabit, id);
  expect(await ticked()).toEqual([]);
  await app.openOn('2027-01-05');
  expect(await ticked()).toEqual(['04x1']);
});

it('judges past days by the categories that they had, late expenses too', async () => {
  const { app, id, ticked, spend } = await start({ link: 'noSpend', linkCategoryIds: [FOOD] });
  await app.openOn('2027-01-05');
  await app.openOn('2027-01-06');
  await app.act(updateHabit, id, { linkCategoryIds: [FOOD, FUN] });
  await spend('2027-01-04', { categoryId: FOOD });
  await spend('2027-01-05', { categoryId: FUN });
  expect(await ticked()).toEqual(['05x1']);
});

it('takes a tick away with its workout, though it was unticked and ticked again', async () => {
  const { app, id, ticked } = await start({ link: 'workout' });
  const workout = await app.act(logWorkout, { durationMin: 30 });
  await app.act(untickHabit, id);
  expect([(await app.store.run(tickHabit, id)).xp, await ticked()]).toEqual([10, ['04x1']]);
  await app.act(deleteWorkout, workout);
  expect(await ticked()).toEqual([]);
});

it('restores an export that holds a deleted workout', async () => {
  const { app } = await start({ link: 'workout' });
  await app.act(deleteWorkout, await app.act(logWorkout, { durationMin: 30 }));
  const restored = await openTestApp({ today: '2027-01-04' });
  await restored.act(restoreExport, openZip(await app.read(exportBytes)));
  expect(await restored.read(habitsOn)).toMatchObject([{ total: 0 }]);
});

it('follows late expenses past a deleted category and a time in the archive', async () => {
  const { app, id, ticked, spend } = await start({ link: 'noSpend', linkCategoryIds: [FOOD, FUN] });
  await app.openOn('2027-01-05');
  await app.openOn('2027-01-06');
  await app.act(deleteCategory, FUN, seedCategoryId('other'));
  await spend('2027-01-04', { categoryId: FOOD });
  expect(await ticked()).toEqual(['05x1']);
  await app.act(archiveHabit, id);
  await spend('2027-01-05', { categoryId: FOOD });
  await app.act(unarchiveHabit, id);
  expect(await ticked()).toEqual([]);
});

it('takes back a tick and its XP when another device had ended the link', async () => {
  const { app, id, ticked } = await start({ link: 'noSpend' });
  const other = await openTestApp({ today: '2027-01-04', onboarded: false });
  const vault = new MemoryVault();
  await vault.sync(app);
  await vault.sync(other);
  await other.act(updateHabit, id, { link: null });
  await vault.sync(other);
  await app.openOn('2027-01-05');
  expect(await ticked()).toEqual(['04x1']);
  await vault.sync(app);
  expect([await ticked(), (await app.read(xpLevel)).earned]).toEqual([[], 0]);
});

it('asks about days on which the app was not opened', async () => {
  const { app, id, ticked, spend } = await start({ link: 'noSpend' });
  await app.openOn('2027-01-08');
  await spend('2027-01-07', { categoryId: FUN });
  expect(await ticked()).toEqual(['04x1']);
  expect(await app.read(linkQuestions)).toMatchObject([{ days: ['2027-01-05', '2027-01-06'] }]);
  await app.act(answerLink, id, ['2027-01-05'], true);
  await app.act(answerLink, id, ['2027-01-06'], false);
  expect([await ticked(), await app.read(linkQuestions)]).toEqual([['04x1', '05x1'], []]);
});

it('works links and XP out again from rows that a sync wrote directly', async () => {
  const { app, ticked } = await start({ link: 'workout' });
  const water = await app.act(createHabit, { name: 'Water', target: 2 });
  await app.act(tickHabit, water.id);
  await app.connection.exec(`
    insert into workouts (id, day, status, entered_on, source) values ('w', '2027-01-04', 'finished', '2027-01-04', 'manual');
    insert into habit_ticks (id, habit_id, day, quantity, source) values ('t', '${water.id}', '2027-01-04', 1, 'manual');`);
  expect((await app.store.run(recomputeHabits, { earn: true })).xp).toBe(20);
  expect(await ticked()).toEqual(['04x1']);
  expect(await app.read(habitsOn)).toMatchObject([{ met: true }, { met: true }]);
  expect((await app.store.run(recomputeHabits, { earn: true })).xp).toBe(0);
});
