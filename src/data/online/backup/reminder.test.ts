import { expect, test } from 'vitest';

import { generateLife, THREE_MONTHS } from '@/data/areas/sample/life';
import { openTestApp } from '@/data/testing/test-app';

import { needsBackupReminder, quietBackupReminder } from './reminder';

test('the reminder waits for two weeks and some records, then rests for 90 days', async () => {
  const app = await openTestApp({ today: '2027-01-01', plan: 'pro' });
  const dueOn = (day) => app.openOn(day).then(() => app.read(needsBackupReminder));
  expect(await dueOn('2027-02-01')).toBe(false);
  await app.act(generateLife, THREE_MONTHS, 1);
  expect([await dueOn('2027-01-14'), await dueOn('2027-02-01')]).toEqual([false, true]);
  await app.act(quietBackupReminder);
  expect([await dueOn('2027-05-01'), await dueOn('2027-05-03')]).toEqual([false, true]);
});
