import { expect, test } from 'vitest';

import { updateSettings } from '@/data/areas/settings/actions';
import { openTestApp } from '@/data/testing/test-app';
import { loadBar } from '@/domain/workouts/plates';

import { rackOf, setBar, setPlatePairs } from './rack';

test('the user’s own bar and plates load the bar, and pounds have a rack of their own', async () => {
  const app = await openTestApp();
  const side = (weight) => loadBar(weight, rackOf(app.store.context.settings)).side;
  await app.act(setBar, 15);
  await app.act(setPlatePairs, 25, 0);
  await app.act(setPlatePairs, 0.5, 1);
  await app.refused(setPlatePairs, 0, 1);
  expect(side(66)).toEqual([20, 5, 0.5]);
  await app.act(updateSettings, { weightUnit: 'lb' });
  expect(side(135)).toEqual([45]);
});
