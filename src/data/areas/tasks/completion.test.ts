import fc from 'fast-check';
import { expect, test } from 'vitest';

import { missionsOn } from '@/data/areas/missions/missions';
import { openTestApp } from '@/data/testing/test-app';
import { addDays } from '@/domain/calendar/days';

import { createTask, deleteTask, moveOverdueToToday, updateTask } from './actions';
import { addTasksInBulk } from './bulk';
import { completeTask, reopenTask } from './completion';
import { rescheduleTasks } from './picked';
import { saveTask } from './save';
import { subtasksOf } from './series';

const TODAY = '2027-01-06';
const DAILY = { unit: 'day', interval: 1 };
const MONTHLY = { unit: 'month', interval: 1 };

const taskXp = (db) =>
  db.number("select sum(amount) from xp_events where deleted_at is null and reason = 'task'");
const taskById = (db, id) => db.get('tasks', id);
const allTasks = (db) => db.rows('tasks', { orderBy: 'id' });

test('five ordinary tasks give exactly 25 XP, and a P1 task 10', async () => {
  const app = await openTestApp();
  for (const priority of [2, 3, 4, 4, 4]) {
    await app.act(completeTask, (await app.act(createTask, { title: 'Task', priority })).id);
  }
  expect(await app.read(taskXp)).toBe(25);
  const { id } = await app.act(createTask, { title: 'Urgent', priority: 1 });
  expect(await app.store.run(completeTask, id)).toMatchObject({ xp: 10 });
});

test('ticking one task three times over is 1 of a 3-task mission, and 5 XP', async () => {
  const app = await openTestApp();
  const mission = { day: TODAY, slot: 0, kind: 'finish_task', target: 3, xp: 15 };
  await app.act((change) => change.put('missions', `${TODAY}.0`, mission));
  const { id } = await app.act(createTask, { title: 'Once' });
  for (let turn = 0; turn < 3; turn += 1) {
    await app.act(reopenTask, id);
    await app.act(completeTask, id);
  }
  expect((await app.read(missionsOn, TODAY))[0]).toMatchObject({ progress: 1, done: false });
  expect(await app.read(taskXp)).toBe(5);
});

test('a task due monthly from 31 January returns to the 31st, even after being overdue', async () => {
  const app = await openTestApp({ today: '2027-01-31' });
  const { id } = await app.act(createTask, { title: 'Rent', repeat: MONTHLY });
  const dueDays = [];
  for (const day of ['2027-01-31', '2027-03-02', '2027-03-31']) {
    await app.openOn(day);
    await app.act(moveOverdueToToday);
    await app.act(completeTask, id);
    dueDays.push((await app.read(taskById, id)).dueDay);
  }
  expect(dueDays).toEqual(['2027-02-28', '2027-03-31', '2027-04-30']);
});

test('monthly from completion, due 20 April and done 5 May, is next due 5 June', async () => {
  const app = await openTestApp({ today: '2027-05-05' });
  const input = { dueDay: '2027-04-20', repeat: MONTHLY, repeatFromCompletion: true };
  const { id } = await app.act(createTask, { title: 'Filter', ...input });
  await app.act(completeTask, id);
  expect(await app.read(taskById, id)).toMatchObject({ dueDay: '2027-06-05', completedOn: null });
});

test('two devices that finish the same occurrence make the same record and XP event', async () => {
  const ids = [];
  for (const today of ['2027-03-02', '2027-03-03']) {
    const app = await openTestApp({ today });
    const task = { id: 'bins', title: 'Bins', dueDay: '2027-03-02', repeat: MONTHLY };
    await app.act(addTasksInBulk, [task]);
    await app.act(completeTask, 'bins');
    ids.push(await app.read((db) => db.all('select id from tasks union select id from xp_events')));
  }
  expect(ids[0]).toHaveLength(3);
  expect(ids[1]).toEqual(ids[0]);
});

test('reopening an occurrence brings back its day, plan and ticked subtasks', async () => {
  const app = await openTestApp();
  const input = { title: 'Pack', repeat: DAILY, plannedDay: '2027-01-05' };
  const { id } = await app.act(createTask, input);
  const step = await app.act(createTask, { title: 'Keys', parentId: id });
  expect(await app.store.run(completeTask, step.id)).toMatchObject({ xp: 0 });
  await app.act(completeTask, id);
  expect(await app.read(subtasksOf, id)).toMatchObject([{ completedOn: null }]);
  await app.act(reopenTask, id);
  expect(await app.read(taskById, id)).toMatchObject({ dueDay: TODAY, plannedDay: '2027-01-05' });
  expect(await app.read(subtasksOf, id)).toMatchObject([{ completedOn: TODAY }]);
  expect(await app.read(allTasks)).toHaveLength(2);
  expect(await app.read(taskXp)).toBe(0);
});

test('finishing a task finishes its open subtasks, and reopening it reopens only those', async () => {
  const app = await openTestApp();
  const { id } = await app.act(createTask, { title: 'Move' });
  const first = await app.act(createTask, { title: 'Boxes', parentId: id });
  await app.act(createTask, { title: 'Van', parentId: id });
  const doneDays = async () => (await app.read(subtasksOf, id)).map((task) => task.completedOn);
  await app.act(completeTask, first.id);
  await app.act(completeTask, id);
  expect(await doneDays()).toEqual([TODAY, TODAY]);
  await app.act(reopenTask, id);
  expect(await doneDays()).toEqual([TODAY, null]);
});

test('deleting takes XP back only on the day it was earned', async () => {
  const app = await openTestApp();
  const finish = async () =>
    app.act(completeTask, (await app.act(createTask, { title: 'Task' })).id);
  const [first, second] = [await finish(), await finish()];
  await app.act(deleteTask, first.id);
  await app.openOn('2027-01-07');
  await app.act(deleteTask, second.id);
  expect(await app.read(taskXp)).toBe(5);
});

test('a task that was imported as done earns nothing when ticked again', async () => {
  const app = await openTestApp();
  await app.act(addTasksInBulk, [{ id: 'old', title: 'Old', completedOn: TODAY }], 'file');
  await app.act(reopenTask, 'old');
  await app.act(completeTask, 'old');
  expect(await app.read(taskXp)).toBe(0);
});

test('a daily task earns each day, but a monthly one cannot be ticked ahead day after day', async () => {
  const app = await openTestApp();
  const daily = await app.act(createTask, { title: 'Daily', repeat: DAILY });
  const monthly = await app.act(createTask, { title: 'Monthly', repeat: MONTHLY });
  const earned = { [daily.id]: [], [monthly.id]: [] };
  for (let day = 0; day < 4; day += 1) {
    await app.openOn(addDays(TODAY, day));
    for (const { id } of [daily, monthly]) {
      earned[id].push((await app.store.run(completeTask, id)).xp);
    }
  }
  expect(earned).toEqual({ [daily.id]: [5, 5, 5, 5], [monthly.id]: [5, 5, 0, 0] });
});

test('no order of ticks, unticks, undos and new due days earns more than once a day', async () => {
  const steps = fc.array(
    fc.tuple(
      fc.constantFrom('tick', 'tick', 'untick', 'untick', 'undo', 'redate', 'sleep'),
      fc.nat(9),
    ),
    { maxLength: 25, size: 'max' },
  );
  const repeats = fc.constantFrom(null, DAILY, MONTHLY);
  await fc.assert(
    fc.asyncProperty(repeats, fc.boolean(), steps, async (repeat, repeatFromCompletion, moves) => {
      const app = await openTestApp();
      const { id } = await app.act(createTask, { title: 'Task', repeat, repeatFromCompletion });
      let days = 1;
      let last = null;
      for (const [move, pick] of moves) {
        const tasks = await app.read(allTasks);
        if (move === 'sleep') {
          await app.openOn(addDays(TODAY, days++));
          last = null;
        } else if (move === 'undo') {
          await last?.undo();
          last = null;
        } else if (move === 'redate') {
          last = await app.store.run(updateTask, id, { dueDay: addDays(TODAY, pick - 3) });
        } else {
          const action = move === 'tick' ? completeTask : reopenTask;
          last = await app.store.run(action, tasks[pick % tasks.length].id);
        }
        const finished = (await app.read(allTasks)).filter((task) => task.completedOn).length;
        expect(await app.read(taskXp)).toBeLessThanOrEqual(5 * Math.min(days, finished));
        expect(await app.read(taskXp)).toBeGreaterThanOrEqual(repeat ? 0 : 5 * finished);
      }
    }),
    { seed: 4, numRuns: 40 },
  );
}, 30_000);

test('an edit saved while reopening an occurrence reaches the repeating task', async () => {
  const app = await openTestApp();
  const { id } = await app.act(createTask, { title: 'Bins', repeat: DAILY });
  const finished = await app.act(completeTask, id);
  await app.act(saveTask, {
    id: finished.id,
    fields: { note: 'Glass too' },
    newSubtasks: [],
    done: false,
  });
  expect(await app.read(allTasks)).toMatchObject([{ id, note: 'Glass too', dueDay: TODAY }]);
});

test('postponing moves one occurrence, and a new due date for all moves them all', async () => {
  const app = await openTestApp();
  const { id } = await app.act(createTask, { title: 'Rent', repeat: MONTHLY });
  await app.act(rescheduleTasks, [`${id}.0`], '2027-01-09');
  await app.act(completeTask, id);
  expect((await app.read(taskById, id)).dueDay).toBe('2027-02-06');
  await app.act(updateTask, id, { dueDay: '2027-02-10' }, 'all');
  await app.act(completeTask, id);
  expect((await app.read(taskById, id)).dueDay).toBe('2027-03-10');
});
