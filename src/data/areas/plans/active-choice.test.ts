import { expect, test } from 'vitest';

import { createHabit } from '@/data/areas/habits/actions';
import { tickHabit } from '@/data/areas/habits/ticks';
import { createBudget } from '@/data/areas/money/budgets/actions';
import { openTestApp } from '@/data/testing/test-app';
import { seedCategoryId } from '@/domain/money/categories';

import { chooseActive, overflows } from './active-choice';

test('after a lapse the user chooses what stays active, once in 30 days', async () => {
  const app = await openTestApp({ plan: 'trial' });
  const habits = [];
  for (const name of ['A', 'B', 'C', 'D', 'E', 'F']) {
    habits.push((await app.act(createHabit, { name })).id);
  }
  const budgets = [];
  for (const key of ['food', 'fun', 'bills', 'travel']) {
    budgets.push(await app.act(createBudget, { categoryId: seedCategoryId(key), amount: 100 }));
  }
  expect(await app.read(overflows)).toEqual([]);

  await app.setPlan('free');
  const readOnly = async () =>
    (await app.read(overflows)).flatMap(({ records }) =>
      records.filter(({ active }) => !active).map(({ name, seedKey }) => name ?? seedKey),
    );
  expect(await readOnly()).toEqual(['travel', 'F']);
  expect(await app.refused(chooseActive, [...budgets.slice(1), ...habits])).toMatchObject({
    problems: { habits: { code: 'invalid' } },
  });

  await app.act(chooseActive, [...budgets.slice(1), ...habits.slice(1)]);
  expect(await readOnly()).toEqual(['food', 'A']);
  await app.act(tickHabit, habits[5]);
  expect(await app.refused(tickHabit, habits[0])).toEqual({ kind: 'readOnly', limit: 'habits' });

  const oldest = [...budgets.slice(0, 3), ...habits.slice(0, 5)];
  await app.openOn('2027-02-04');
  await app.refused(chooseActive, oldest);
  await app.openOn('2027-02-05');
  await app.act(chooseActive, oldest);
  expect(await readOnly()).toEqual(['travel', 'F']);
});
