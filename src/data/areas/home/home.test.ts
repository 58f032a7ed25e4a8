import { expect, test } from 'vitest';

import { createHabit } from '@/data/areas/habits/actions';
import { missionsOn } from '@/data/areas/missions/missions';
import { listCategories } from '@/data/areas/money/lists';
import { createTask } from '@/data/areas/tasks/actions';
import { completeTask } from '@/data/areas/tasks/completion';
import { openTestApp } from '@/data/testing/test-app';
import { shownCards } from '@/domain/home-layout';

import { firstSteps } from './first-steps';
import { orderCards, showArea } from './layout';

const missionsOf = (app) => app.read(missionsOn, app.store.context.today);
const kindsOf = async (app) => (await missionsOf(app)).map(({ kind }) => kind);

test('hiding an area replaces its open missions today, and plans none for it later', async () => {
  const app = await openTestApp();
  await app.act(showArea, 'money', false);
  await app.act(showArea, 'workouts', false);
  expect(await kindsOf(app)).toEqual(['finish_task', 'finish_task', 'finish_task']);
  await app.act(createHabit, { name: 'Read' });
  await app.openOn('2027-01-07');
  expect(await kindsOf(app)).toEqual(['complete_habit', 'finish_task', 'complete_habit']);
});

test('a mission that is done stays when its area is hidden', async () => {
  const app = await openTestApp();
  for (const title of ['a', 'b', 'c']) {
    await app.act(completeTask, (await app.act(createTask, { title })).id);
  }
  const before = await missionsOf(app);
  await app.act(showArea, 'tasks', false);
  expect(before.some(({ kind, done }) => kind === 'finish_task' && done)).toBe(true);
  expect(await missionsOf(app)).toEqual(before);
});

test('the last area cannot be hidden', async () => {
  const app = await openTestApp({ hiddenAreas: ['money', 'tasks', 'workouts'] });
  expect(await app.refused(showArea, 'habits', false)).toMatchObject({ kind: 'invalid' });
});

test('a hidden card comes back where it was, whatever moved meanwhile', async () => {
  const app = await openTestApp({ hiddenAreas: ['habits'], hidesXp: true });
  await app.act(orderCards, ['review', 'tasks', 'money', 'workouts']);
  await app.act(showArea, 'habits', true);
  expect(shownCards(app.store.context.settings)).toEqual([
    'review',
    'habits',
    'routines',
    'tasks',
    'money',
    'workouts',
  ]);
});

test('first steps follow the areas, and go when done or after two weeks', async () => {
  const app = await openTestApp({ hiddenAreas: ['money'] });
  expect(await app.read(firstSteps)).toEqual([
    { name: 'habit', isDone: false },
    { name: 'file', isDone: false },
  ]);
  await app.act(createHabit, { name: 'Read' });
  expect(await app.read(firstSteps)).toEqual([]);
  await app.act(showArea, 'money', true);
  expect(await app.read(firstSteps)).toHaveLength(4);
  await app.openOn('2027-01-21');
  expect(await app.read(firstSteps)).toEqual([]);
});

test('seeded categories take the words of the region', async () => {
  const app = await openTestApp({ language: 'es', region: 'MX' });
  const names = (await app.read(listCategories)).map(({ name }) => name);
  expect(names).toEqual(expect.arrayContaining(['Servicios', 'Diversión', 'Comida']));
});
