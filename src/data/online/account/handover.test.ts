import { expect, test } from 'vitest';

import { createHabit } from '@/data/areas/habits/actions';
import { tickHabit, untickHabit } from '@/data/areas/habits/ticks';
import { collectMission, missionsOn } from '@/data/areas/missions/missions';
import { openTestApp } from '@/data/testing/test-app';

import { Server } from '../api/server';
import { currentStreak } from '../friends/streak';
import { unsentEvents } from '../outbox/xp';
import { beginSession, signOut } from './session';

/** Ana has ticked three habits for four days, and Ben has just kept her records. */
async function handedOver() {
  const app = await openTestApp({ today: '2027-01-03' });
  const noSecrets = { read: async () => null, write: async () => {}, remove: async () => {} };
  const server = new Server(app.store, { url: 'http://127.0.0.1' }, noSecrets);
  async function switchTo(userId) {
    await signOut(server);
    const plan = { name: 'free', serverTime: '2027-01-03T12:00:00Z' };
    await beginSession(server, { profile: { userId, email: userId, handle: userId, plan } });
  }
  const xpOf = async (userId) =>
    (await app.read(unsentEvents, userId)).reduce(
      (sum, { amount, voided }) => sum + (voided ? 0 : amount),
      0,
    );
  await switchTo('ana');
  const habits = [];
  for (const name of ['Read', 'Walk', 'Stretch']) {
    habits.push((await app.act(createHabit, { name })).id);
  }
  for (const day of ['2027-01-03', '2027-01-04', '2027-01-05', '2027-01-06']) {
    await app.openOn(day);
    for (const id of habits) {
      await app.act(tickHabit, id);
    }
  }
  await switchTo('ben');
  return { ...app, switchTo, xpOf, habit: habits[0] };
}

test('someone who keeps the records publishes only their own part of the streak', async () => {
  const app = await handedOver();
  const published = async () => (await app.read(currentStreak)).length;
  expect(await published()).toBe(0);
  await app.openOn('2027-01-07');
  expect(await published()).toBe(0);
  await app.act(tickHabit, app.habit);
  expect(await published()).toBe(1);
  await app.switchTo('ana');
  expect(await published()).toBe(5);
});

test('missions that the first owner finished pay them, and never the next', async () => {
  const app = await handedOver();
  const done = (await app.read(missionsOn, '2027-01-06')).filter((mission) => mission.done);
  expect(done.length).toBeGreaterThan(0);
  for (const { id } of done) {
    await app.act(collectMission, id);
  }
  await app.openOn('2027-01-07');
  expect(await app.xpOf('ben')).toBe(0);
});

test('the next owner’s untick takes nothing from the first', async () => {
  const app = await handedOver();
  const earned = await app.xpOf('ana');
  await app.act(untickHabit, app.habit);
  await app.switchTo('ana');
  expect([await app.xpOf('ana'), earned > 120]).toEqual([earned, true]);
});
