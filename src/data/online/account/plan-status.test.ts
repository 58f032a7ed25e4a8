import { expect, test } from 'vitest';

import { openTestApp } from '@/data/testing/test-app';

import { keepPlan, markLapseTold, untoldLapse } from './plan-status';

const FREE = { name: 'free', renews: false, endsAt: null, serverTime: '2027-01-06T11:00:00Z' };

async function planOn(day, ...replies) {
  const app = await openTestApp({ today: day });
  for (const reply of replies) {
    await app.act(keepPlan, { ...FREE, serverTime: '2027-01-06T13:00:00Z', ...reply });
  }
  return app.store.context.plan;
}

test('offline, a plan that renews lasts seven days, and one that ends stops at its end', async () => {
  const pro = { name: 'pro', endsAt: '2027-01-08T00:00:00Z' };
  expect(await planOn('2027-01-13', { ...pro, renews: true })).toBe('pro');
  expect(await planOn('2027-01-14', { ...pro, renews: true })).toBe('free');
  expect(await planOn('2027-01-07', pro)).toBe('pro');
  expect(await planOn('2027-01-08', pro)).toBe('free');
});

test('a slow reply from before the trial does not end it', async () => {
  const trial = { name: 'trial', endsAt: '2027-01-13T13:00:00Z' };
  expect(await planOn('2027-01-07', trial, FREE)).toBe('trial');
});

test('an end is told once, offline too, but a plan that only awaits a check has not ended', async () => {
  const app = await openTestApp({ today: '2027-01-20' });
  await app.act(keepPlan, FREE);
  expect(await app.read(untoldLapse)).toBeNull();
  await app.act(keepPlan, { ...FREE, name: 'trial', endsAt: '2027-01-13T11:00:00Z' });
  expect(await app.read(untoldLapse)).toBe('trial');
  await app.act(markLapseTold);
  expect(await app.read(untoldLapse)).toBeNull();

  await app.act(keepPlan, { ...FREE, name: 'pro', endsAt: '2027-02-06T11:00:00Z' });
  expect([app.store.context.plan, await app.read(untoldLapse)]).toEqual(['free', null]);
  await app.act(keepPlan, FREE);
  expect(await app.read(untoldLapse)).toBe('pro');
});
