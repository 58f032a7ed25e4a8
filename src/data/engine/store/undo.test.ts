import { expect, test } from 'vitest';

import { createTask, deleteTask, updateTask } from '@/data/areas/tasks/actions';
import { createProject, deleteProject } from '@/data/areas/tasks/projects';
import { addSubtask } from '@/data/areas/tasks/save';
import { discardWorkout, startWorkout } from '@/data/areas/workouts/live';
import { openTestApp } from '@/data/testing/test-app';

import { wasUndone } from '../schema/table';

const rowsOf = (db, table) => db.rows(table);
const project = { name: 'Work', color: 'blue', position: 0 };

async function expectOutdated(outcome) {
  expect(await outcome.canUndo()).toBe(false);
  expect((await outcome.undo()).refusal.problems).toEqual({ form: { code: 'undoOutdated' } });
}

test('a discarded workout cannot come back beside one started since', async () => {
  const app = await openTestApp();
  const discarded = await app.store.run(discardWorkout, await app.act(startWorkout));
  const second = await app.act(startWorkout);
  await expectOutdated(discarded);
  expect(await app.read(rowsOf, 'workouts')).toMatchObject([{ id: second }]);
});

test('an undo is refused once what it would take back has changed', async () => {
  const app = await openTestApp();
  const added = await app.store.run(createTask, { title: 'Call' });
  const edited = await app.store.run(updateTask, added.value.id, { title: 'Ring', priority: 1 });
  await app.act(updateTask, added.value.id, { priority: 2 });
  await expectOutdated(added);
  await expectOutdated(edited);
  expect(await app.read(rowsOf, 'tasks')).toMatchObject([{ title: 'Ring', priority: 2 }]);
});

test('an undo neither removes what a later record is in, nor revives a part of what has gone', async () => {
  const app = await openTestApp();
  const added = await app.store.run(createTask, { title: 'Trip' });
  const subtask = await app.act(addSubtask, added.value.id, 'Pack');
  await expectOutdated(added);
  const deleted = await app.store.run(deleteTask, subtask.id);
  await app.act(deleteTask, added.value.id);
  await expectOutdated(deleted);
});

test('a deleted project cannot come back once its name is taken', async () => {
  const app = await openTestApp();
  const deleted = await app.store.run(deleteProject, (await app.act(createProject, project)).id);
  await app.act(createProject, { name: 'work' });
  await expectOutdated(deleted);
});

test('an undo outlasts unrelated changes, trying it changes nothing, and it works once', async () => {
  const app = await openTestApp();
  const added = await app.store.run(createTask, { title: 'Call' });
  await app.act(createTask, { title: 'Write' });
  expect(await added.canUndo()).toBe(true);
  expect(await app.read(rowsOf, 'tasks')).toHaveLength(2);
  expect((await added.undo()).ok).toBe(true);
  expect(await app.read(rowsOf, 'tasks')).toMatchObject([{ title: 'Write' }]);
  await expectOutdated(added);
});

test('undoing a revival leaves the deleted row as it was', async () => {
  const app = await openTestApp();
  await app.act((change) => change.put('projects', 'fixed', project));
  const { updatedAt: _, ...deleted } = await app.act((change) =>
    change.remove('projects', 'fixed'),
  );
  const revived = await app.store.run((change) =>
    change.put('projects', 'fixed', { ...project, name: 'Job' }),
  );
  await revived.undo();
  expect(await app.read((db) => db.findEvenDeleted('projects', 'fixed'))).toMatchObject(deleted);
});

test('a fixed id whose making was undone starts afresh', async () => {
  const app = await openTestApp();
  const task = { title: 'Call', position: 0, priority: 4, round: 0 };
  const made = await app.store.run((change) =>
    change.put('tasks', 'fixed', { ...task, note: 'Undone' }),
  );
  await made.undo();
  expect(wasUndone(await app.read((db) => db.findEvenDeleted('tasks', 'fixed')))).toBe(true);
  await app.act((change) => change.put('tasks', 'fixed', task));
  expect(await app.read(rowsOf, 'tasks')).toMatchObject([{ title: 'Call', note: null }]);
});
