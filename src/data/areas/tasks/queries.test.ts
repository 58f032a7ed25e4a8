import { expect, test } from 'vitest';

import { THREE_MONTHS } from '@/data/areas/sample/life';
import { createRandom } from '@/data/areas/sample/random';
import { sampleTasks } from '@/data/areas/sample/tasks';
import { reorder } from '@/data/engine/store/positions';
import { openTestApp } from '@/data/testing/test-app';

import { createTask, moveOverdueToToday, planTask, updateTask } from './actions';
import { todayAgenda, unplannedTasks, upcomingAgenda, weekAgenda } from './agenda';
import { addTasksInBulk } from './bulk';
import { completeTask } from './completion';
import { createProject, deleteProject } from './projects';
import {
  completedTasks,
  projectsWithCounts,
  projectTasks,
  taskCounts,
  timedTasks,
} from './queries';
import { searchTasks } from './search';

const WEEK = { from: '2027-01-04', to: '2027-01-10' };
const titles = ({ entries }) => entries.map(({ title }) => title);

async function appWith(tasks, options) {
  const app = await openTestApp(options);
  await app.act(
    addTasksInBulk,
    tasks.map((task) => ({ id: task.title.replace(/\W/g, '_'), ...task })),
  );
  return app;
}

const DATED = [
  { title: 'today', dueDay: '2027-01-06' },
  { title: 'timed', dueDay: '2027-01-06', dueTime: '09:00' },
  { title: 'overdue', dueDay: '2026-12-30' },
  { title: 'planned', plannedDay: '2027-01-05', dueDay: '2027-01-20', priority: 1 },
  { title: 'later', dueDay: '2027-01-08' },
  { title: 'undated' },
];

test('Today holds what is overdue, due or planned, and a tick does not move a row', async () => {
  const app = await appWith(DATED);
  const order = ['overdue', 'timed', 'planned', 'today'];
  expect(titles(await app.read(todayAgenda, 50))).toEqual(order);
  expect(titles(await app.read(upcomingAgenda, 50))).toEqual(['later']);
  expect(await app.read(timedTasks, 9)).toMatchObject([{ title: 'timed' }]);
  await app.act(completeTask, 'timed');
  expect(titles(await app.read(todayAgenda, 50))).toEqual(order);
  expect(await app.read(todayAgenda, 1)).toMatchObject({ left: 3, overdue: 1, hasMore: true });
  expect(await app.read(taskCounts, WEEK)).toEqual({ done: 1, left: 3 });
  expect(await app.act(moveOverdueToToday)).toBe(1);
  expect(await app.read(todayAgenda, 50)).toMatchObject({ left: 3, overdue: 0 });
});

test('a ticked repeating task keeps its row, and its next occurrence gets another', async () => {
  const app = await appWith([{ title: 'bins', repeat: { unit: 'day', interval: 1 } }]);
  const [before] = (await app.read(todayAgenda, 50)).entries;
  await app.act(completeTask, 'bins');
  const { entries } = await app.read(todayAgenda, 50);
  expect(entries).toMatchObject([{ key: before.key, completedOn: '2027-01-06' }]);
  expect((await app.read(upcomingAgenda, 50)).entries[0].key).not.toBe(before.key);
});

test('the planner shows a task on its planned day, else its due day, else in the tray', async () => {
  const app = await appWith(DATED);
  const planned = await app.act(planTask, 'later', '2027-01-07');
  expect(planned.dueDay).toBe('2027-01-08');
  const week = await app.read(weekAgenda, WEEK, 50);
  expect(week.map(titles)).toEqual([[], ['planned'], ['timed', 'today'], ['later'], [], [], []]);
  expect((await app.read(weekAgenda, WEEK, 1))[2]).toMatchObject({ left: 2, hasMore: true });
  expect(titles(await app.read(unplannedTasks, WEEK.from, 50))).toEqual(['overdue', 'undated']);
});

test('the free plan hides tasks finished over 90 days ago, and never an open one', async () => {
  const app = await appWith([
    { title: 'old hidden', completedOn: '2026-10-08' },
    { title: 'old shown', completedOn: '2026-10-09' },
    { title: 'old open', dueDay: '2020-01-01' },
  ]);
  expect(await app.read(completedTasks, 50)).toMatchObject({ entries: [{}], hasHidden: true });
  expect(titles(await app.read(searchTasks, 'old', 50))).toEqual(['old open', 'old shown']);
  expect(titles(await app.read(todayAgenda, 50))).toEqual(['old open']);
  await app.setPlan('pro');
  expect(titles(await app.read(completedTasks, 50))).toEqual(['old shown', 'old hidden']);
});

test.each([
  ['MAMA llamar', ['Llamar a mamá']],
  ['ÁRBOL', ['arbol 50%']],
  ['nino', ['Llamar a mamá']],
  ['%', ['arbol 50%']],
  ['[*', ['a [*] b?']],
  ['?', ['a [*] b?']],
  ['МОЛОКО', ['Молоко 1']],
  ["' or 1 --", []],
  ['  ', []],
])('searching for %s ignores case and accents, and takes signs as text', async (text, found) => {
  const app = await appWith([
    { title: 'Llamar a mamá', note: 'El NIÑO' },
    { title: 'arbol 50%' },
    { title: 'a [*] b?' },
    { title: 'Молоко 1' },
  ]);
  expect(titles(await app.read(searchTasks, text, 50))).toEqual(found);
});

test('tasks reach the inbox when their project or parent is deleted, here or elsewhere', async () => {
  const app = await appWith([
    { title: 'here', project: 'Home' },
    { title: 'elsewhere', project: 'Work' },
    { title: 'parent', subtasks: [{ title: 'child' }] },
  ]);
  const [home, work] = await app.read(projectsWithCounts);
  expect(titles(await app.read(projectTasks, null, 50))).toEqual(['parent']);
  await app.act(deleteProject, home.id);
  await app.act((change) => change.remove('projects', work.id));
  await app.act((change) => change.remove('tasks', 'parent'));
  const inbox = await app.read(projectTasks, null, 50);
  expect(titles(inbox)).toEqual(['here', 'elsewhere', 'child']);
  expect(inbox.entries.map(({ projectName }) => projectName)).toEqual([null, null, null]);
});

test('bad titles and a repeated project name are refused at their field', async () => {
  const app = await appWith([{ title: 'task', project: 'Café' }]);
  const problems = async (...call) => (await app.refused(...call)).problems;
  expect(await problems(createTask, { title: ' ' })).toEqual({ title: { code: 'required' } });
  expect(await problems(updateTask, 'task', { title: 'x'.repeat(201) })).toMatchObject({
    title: { code: 'tooLong' },
  });
  expect(await problems(createProject, { name: 'cafe ' })).toEqual({ name: { code: 'nameTaken' } });
});

test('adding the same tasks in bulk twice adds them once', async () => {
  const app = await openTestApp();
  const tasks = [{ id: 'a', title: 'A', project: 'P', subtasks: [{ id: 'b', title: 'B' }] }];
  expect(await app.act(addTasksInBulk, tasks, 'first')).toBe(2);
  expect(await app.act(addTasksInBulk, tasks, 'second')).toBe(0);
  expect(await app.read(projectsWithCounts)).toMatchObject([{ name: 'P', open: 1 }]);
});

test('the sample life has tasks for today in the chosen language', async () => {
  const app = await openTestApp({ language: 'es' });
  await app.act(sampleTasks, THREE_MONTHS, createRandom(1));
  expect(titles(await app.read(todayAgenda, 50))).toContain('Regar las plantas');
});

test('the inbox keeps the order that the user gave it, through a tick and a new task', async () => {
  const app = await appWith([{ title: 'A' }, { title: 'B', priority: 1 }, { title: 'C' }]);
  await app.act(reorder, 'tasks', ['C', 'A', 'B']);
  await app.act(completeTask, 'A');
  await app.openOn('2027-01-07');
  await app.act(createTask, { title: 'D', priority: 1 });
  expect(titles(await app.read(projectTasks, null, 10))).toEqual(['C', 'B', 'D']);
});

test('the planner shows the days on which a repeating task will come back', async () => {
  const app = await appWith([
    {
      title: 'Bins',
      dueDay: '2027-01-04',
      repeat: { unit: 'week', interval: 1, weekdays: [1, 3, 5] },
    },
    {
      title: 'Plants',
      dueDay: '2027-01-05',
      repeat: { unit: 'day', interval: 3 },
      repeatFromCompletion: true,
    },
  ]);
  const later = async (week) =>
    (await app.read(weekAgenda, week, 8)).map((day) => titles({ entries: day.later }).join());
  expect(await later(WEEK)).toEqual(['', '', 'Bins', '', 'Bins', 'Plants', '']);
  expect(await later({ from: '2026-12-28', to: '2027-01-03' })).toEqual(Array(7).fill(''));
  await app.act(completeTask, 'Bins');
  expect(await later(WEEK)).toEqual(['', '', '', '', 'Bins', 'Plants', '']);
});
