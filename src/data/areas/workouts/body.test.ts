import { expect, test } from 'vitest';

import { updateSettings } from '@/data/areas/settings/actions';
import { MemoryVault } from '@/data/testing/memory-vault';
import { openTestApp } from '@/data/testing/test-app';
import { recentChange, trendOf } from '@/domain/workouts/body';

import { editMeasurement, logMeasurement, readingsOf } from './body';

test('a day weighed twice, on two devices, keeps the later reading and earns nothing', async () => {
  const [phone, tablet, vault] = [await openTestApp(), await openTestApp(), new MemoryVault()];
  await phone.act(logMeasurement, { value: 81.4 });
  expect(await tablet.store.run(logMeasurement, { value: 81.1 })).toMatchObject({ xp: 0 });
  for (const app of [tablet, phone, tablet]) {
    await vault.sync(app);
  }
  for (const app of [phone, tablet]) {
    expect(await app.read(readingsOf, 'weight')).toEqual([{ day: '2027-01-06', value: 81.1 }]);
  }
});

test('a reading keeps its unit through a change of units and of its day', async () => {
  const app = await openTestApp();
  const id = await app.act(logMeasurement, { value: 180, unit: 'lb' });
  await app.act(logMeasurement, { kind: 'waist', value: 86 });
  expect(await app.read(readingsOf, 'weight')).toMatchObject([{ value: 81.65 }]);
  await app.act(editMeasurement, id, { day: '2027-01-02' });
  await app.act(updateSettings, { weightUnit: 'lb' });
  expect(await app.read(readingsOf, 'weight')).toEqual([{ day: '2027-01-02', value: 180 }]);
  expect(await app.read(readingsOf, 'waist')).toMatchObject([{ value: 33.86 }]);
});

test('a weight with its decimal mark left out, or dated tomorrow, is refused', async () => {
  const app = await openTestApp();
  expect(await app.refused(logMeasurement, { value: 814 })).toMatchObject({
    problems: { value: { code: 'outOfRange' } },
  });
  expect(await app.refused(logMeasurement, { value: 81, day: '2027-01-07' })).toMatchObject({
    problems: { day: { code: 'futureDate' } },
  });
});

test('one heavy morning barely moves the trend, and a reading after a long gap sets it', () => {
  const trend = trendOf([
    { day: '2027-01-01', value: 80 },
    { day: '2027-01-02', value: 82 },
    { day: '2027-04-01', value: 77 },
  ]);
  expect(trend.map(({ value }) => value)).toEqual([80, 80.2, 77]);
  expect(recentChange(trend)).toEqual({ since: '2027-01-02', by: -3.2 });
  expect(recentChange(trend.slice(0, 1))).toBeNull();
});
