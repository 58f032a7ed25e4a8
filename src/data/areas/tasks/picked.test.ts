import { expect, test } from 'vitest';

import { pendingTasks } from '@/data/areas/reminders/sources/tasks';
import { listTags } from '@/data/areas/tags/tags';
import { xpLevel } from '@/data/areas/xp/totals';
import { MemoryVault } from '@/data/testing/memory-vault';
import { openTestApp } from '@/data/testing/test-app';

import { createTask, updateTask } from './actions';
import { todayAgenda, weekAgenda } from './agenda';
import { addTasksInBulk } from './bulk';
import { leftOver } from './left-over';
import { finishTasks, moveTasks, rescheduleTasks, tagTasks, undateTasks } from './picked';
import { createProject, deleteProject } from './projects';
import { projectTasks } from './queries';
import { createSection, deleteSection, listSections } from './sections';
import { subtasksOf } from './series';
import { taggedTasks } from './tagged';
import { addTypedList } from './typed';

const WEEKLY = { unit: 'week', interval: 1 };

async function withTasks(...inputs) {
  const app = await openTestApp({ today: '2027-01-06' });
  const ids = [];
  for (const input of inputs) {
    ids.push((await app.act(createTask, { title: `Task ${ids.length}`, ...input })).id);
  }
  const tasks = () => app.read((db) => Promise.all(ids.map((id) => db.find('tasks', id))));
  return { app, ids, keys: ids.map((id) => `${id}.0`), tasks };
}

test('finishing a selection twice finishes a repeat once, and leaves its next subtasks open', async () => {
  const { app, ids, keys, tasks } = await withTasks({ repeat: WEEKLY }, {});
  const subtask = await app.act(createTask, { title: 'Rinse', parentId: ids[0] });
  expect(await app.act(finishTasks, [...keys, `${subtask.id}.0`])).toBe(3);
  expect(await app.act(finishTasks, keys)).toBe(0);
  expect(await tasks()).toMatchObject([{ dueDay: '2027-01-13' }, { completedOn: '2027-01-06' }]);
  expect(await app.read(subtasksOf, ids[0])).toMatchObject([{ completedOn: null }]);
});

test('a pasted list finished at once earns for twenty tasks a day, however it is split', async () => {
  const { app } = await withTasks();
  const lines = Array.from({ length: 60 }, (_, at) => ({ title: `Line ${at}`, isIndented: false }));
  const keys = (await app.act(addTypedList, lines)).map(({ id }) => `${id}.0`);
  await app.act(finishTasks, keys.slice(0, 5));
  expect((await app.read(xpLevel)).earned).toBe(25);
  await app.act(finishTasks, keys.slice(5, 30));
  await app.act(finishTasks, keys.slice(30));
  expect((await app.read(xpLevel)).earned).toBe(100);
});

test('a list with one bad line adds nothing, and indented lines are subtasks', async () => {
  const { app } = await withTasks();
  const lines = [
    { title: 'Pack', tags: ['trip'] },
    { title: 'Socks', isIndented: true },
    { title: 'Hat', isIndented: true },
  ];
  await expect(app.act(addTypedList, [...lines, { title: 'x'.repeat(201) }])).rejects.toThrow();
  expect(await app.read(listTags)).toEqual([]);
  await app.act(addTypedList, lines);
  expect((await app.read(projectTasks, null, 9)).entries).toMatchObject([
    { title: 'Pack', subtasks: 2, tagLine: '#trip' },
  ]);
});

test('postponing shifts no repeat, and brings no deadline forward', async () => {
  const { app, keys, tasks } = await withTasks(
    { dueDay: '2027-01-06', repeat: WEEKLY },
    { plannedDay: '2027-01-06', dueDay: '2027-01-15' },
    { plannedDay: '2027-01-05', dueDay: '2027-01-06' },
  );
  await app.act(rescheduleTasks, keys, '2027-01-08');
  expect(await tasks()).toMatchObject([
    { dueDay: '2027-01-08' },
    { plannedDay: '2027-01-08', dueDay: '2027-01-15' },
    { plannedDay: null, dueDay: '2027-01-08' },
  ]);
  expect(await app.act(undateTasks, keys)).toBe(2);
  await app.act(finishTasks, keys);
  expect((await tasks())[0].dueDay).toBe('2027-01-13');
});

test('a section holds tasks only of its own project, and deleting either loses none', async () => {
  const { app, ids, keys, tasks } = await withTasks({}, {}, {});
  const [flat, work] = [
    await app.act(createProject, { name: 'Flat' }),
    await app.act(createProject, { name: 'Work' }),
  ];
  const hall = await app.act(createSection, { projectId: flat.id, name: 'Hall' });
  const bath = await app.act(createSection, { projectId: flat.id, name: 'Bath' });
  await expect(app.act(createSection, { projectId: flat.id, name: 'HALL' })).rejects.toThrow();
  await app.act(moveTasks, keys, { projectId: flat.id, sectionId: bath.id });
  await app.act(updateTask, ids[2], { sectionId: hall.id });
  expect((await app.read(projectTasks, flat.id, 1)).entries).toMatchObject([{ id: ids[2] }]);
  await app.act(updateTask, ids[0], { projectId: work.id });
  await app.act(deleteSection, bath.id);
  expect(await tasks()).toMatchObject([
    { projectId: work.id, sectionId: null },
    { projectId: flat.id, sectionId: null },
    { projectId: flat.id, sectionId: hall.id },
  ]);
  await app.act(deleteProject, flat.id);
  expect(await app.read(listSections)).toEqual([]);
  expect((await app.read(projectTasks, null, 9)).entries).toHaveLength(2);
});

test('a project and section made on two devices become one, with the tasks of both', async () => {
  const devices = [await openTestApp({ plan: 'pro' }), await openTestApp({ plan: 'pro' })];
  const vault = new MemoryVault();
  for (const [at, device] of devices.entries()) {
    await device.act(addTasksInBulk, [{ title: `Task ${at}`, project: 'Flat', section: 'Hall' }]);
  }
  for (const device of [...devices, ...devices]) {
    await vault.sync(device);
  }
  for (const device of devices) {
    const [{ id, projectId }, ...others] = await device.read(listSections);
    expect(others).toEqual([]);
    expect((await device.read(projectTasks, projectId, 9)).entries).toMatchObject([
      { sectionId: id },
      { sectionId: id },
    ]);
  }
});

test('a tag gathers its tasks, with each finished occurrence', async () => {
  const { app, keys } = await withTasks({ repeat: WEEKLY }, {});
  const [{ tagIds }] = await app.act(addTypedList, [{ title: 'Pack', tags: ['trip'] }]);
  await app.act(tagTasks, [keys[0]], tagIds);
  await app.act(finishTasks, keys);
  expect(await app.read(taggedTasks, tagIds[0], 9)).toMatchObject({
    left: 2,
    entries: { length: 3 },
  });
});

test('a day’s load counts open tasks and a repeat’s later days', async () => {
  const { app, keys } = await withTasks(
    { dueDay: '2027-01-06', durationMin: 30, repeat: { unit: 'day', interval: 2 } },
    { dueDay: '2027-01-09', plannedDay: '2027-01-08', durationMin: 90 },
    { dueDay: '2027-01-06', durationMin: 15 },
  );
  await app.act(finishTasks, [keys[2]]);
  const days = await app.read(weekAgenda, { from: '2027-01-04', to: '2027-01-10' }, 8);
  expect(days.map(({ minutes }) => minutes)).toEqual([0, 0, 30, 0, 120, 0, 30]);
  expect(await app.read(todayAgenda, 9)).toMatchObject({ left: 1, done: 1, minutes: 30 });
});

test('planning the week asks about the most pressing first, and about each only once', async () => {
  const { app, ids, keys } = await withTasks(
    { dueDay: '2027-01-02' },
    { plannedDay: '2027-01-05', priority: 1 },
    { dueDay: '2027-01-01', plannedDay: '2027-01-07' },
    {},
  );
  expect(await app.read(leftOver, [], [])).toMatchObject({
    late: { count: 2, first: { id: ids[1] } },
    undated: { count: 1 },
  });
  await app.act(rescheduleTasks, [keys[1]], '2027-01-08');
  expect((await app.read(leftOver, [ids[0]], [])).late).toEqual({ count: 0, first: null });
});

test('an earlier reminder rings before the one at the due time, for later occurrences too', async () => {
  const { app } = await withTasks({
    dueDay: '2027-01-08',
    dueTime: '00:15',
    remindBeforeMin: 30,
    repeat: WEEKLY,
  });
  expect((await app.read(pendingTasks)).slice(0, 3)).toMatchObject([
    { day: '2027-01-07', when: '23:45', due: { day: '2027-01-08' } },
    { day: '2027-01-08', when: '00:15' },
    { day: '2027-01-14', when: '23:45' },
  ]);
});
