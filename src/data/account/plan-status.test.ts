import { expect, test } from 'vitest';

import { openTestApp } from '../testing/test-app';
import { keepPlan } from './plan-status';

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
