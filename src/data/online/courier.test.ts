import { expect, onTestFinished, test, vi } from 'vitest';

import { createHabit } from '@/data/areas/habits/actions';
import { tickHabit } from '@/data/areas/habits/ticks';
import { createProject } from '@/data/areas/tasks/projects';
import { awardXp } from '@/data/areas/xp/events';
import { openTestApp } from '@/data/testing/test-app';

import { ACCOUNT } from './api/owner';
import { startCourier } from './courier';

async function startSignedIn() {
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  const app = await openTestApp();
  const account = { userId: 'ana', email: '', handle: 'ana', status: 'signedIn', since: 0 };
  await app.act((change) => change.setLocal(ACCOUNT, account));
  const calls = [];
  const call = async (route) => {
    calls.push(route);
    return { rejected: [], totalXp: 0, incoming: [], friends: [] };
  };
  onTestFinished(startCourier({ store: app.store, save: app.act, call }).stop);
  async function callsSince() {
    await vi.advanceTimersByTimeAsync(60_000);
    return calls.splice(0);
  }
  await callsSince();
  return { app, callsSince };
}

test('a save that changes XP or a streak is delivered once, and no other save is', async () => {
  const { app, callsSince } = await startSignedIn();
  await app.act(createProject, { name: 'Garden' });
  expect(await callsSince()).toEqual([]);

  await app.act(awardXp, 'mission', 'first', 5);
  expect(await callsSince()).toEqual(['post /xp', 'get /league', 'get /me']);

  const habit = await app.act(createHabit, { name: 'Read' });
  await app.act(tickHabit, habit.id);
  expect(await callsSince()).toContain('put /me/streak');
  expect(await callsSince()).toEqual([]);
});
