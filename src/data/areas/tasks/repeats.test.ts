import { expect, test } from 'vitest';

import { SCHEMA } from '@/data/area-list';
import { setBillDone } from '@/data/areas/money/repeats/occurrence-actions';
import { createRepeat } from '@/data/areas/money/repeats/rules';
import { MemoryVault } from '@/data/testing/memory-vault';
import { openTestApp } from '@/data/testing/test-app';
import { nextDueDay } from '@/domain/tasks/schedule';

import { createTask, deleteTask, moveOverdueToToday, planTask, updateTask } from './actions';
import { todayAgenda, unplannedTasks, weekAgenda } from './agenda';
import { completeTask, completeTaskFor, reopenTask } from './completion';
import { rescheduleTasks, skipOccurrence } from './picked';
import { listProjects } from './projects';
import { completedTasks, projectTasks } from './queries';
import { addSubtask, saveTask, setOccurrenceDone } from './save';
import { subtasksOf } from './series';
import { addTypedTask } from './typed';

const DAILY = { unit: 'day', interval: 1 };
const WEEKLY = { unit: 'week', interval: 1 };
const FRIDAYS = { ...WEEKLY, weekdays: [5] };
const MONTHLY = { unit: 'month', interval: 1 };

/** Today is Wednesday 6 January unless told otherwise. */
async function withTask(input, today = '2027-01-06') {
  const app = await openTestApp({ today });
  const { id } = await app.act(createTask, { title: 'Bins', ...input });
  const task = () => app.read((db) => db.findEvenDeleted('tasks', id));
  async function finishOn(day) {
    await app.openOn(day);
    await app.act(completeTask, id);
    const { dueDay, completedOn } = await task();
    return completedOn ? null : dueDay;
  }
  const titles = async (query, ...args) =>
    (await app.read(query, ...args, 20)).entries.map(({ title }) => title);
  return { app, id, task, finishOn, titles };
}

test('a task made on a Monday as weekly on Friday is due on Friday', async () => {
  const { task } = await withTask({ dueDay: '2027-01-04', repeat: FRIDAYS }, '2027-01-04');
  expect((await task()).dueDay).toBe('2027-01-08');
});

test.each([
  ['2027-01-07', '2027-01-15'],
  ['2027-01-09', '2027-01-15'],
  ['2027-01-14', '2027-01-22'],
])('every Friday from completion, finished on %s, returns on %s', async (day, next) => {
  const { finishOn } = await withTask({ repeat: FRIDAYS, repeatFromCompletion: true });
  expect(await finishOn(day)).toBe(next);
});

test('rent due 15 January and finished on 15 February is still due for February', async () => {
  for (const isMovedToToday of [false, true]) {
    const { app, finishOn } = await withTask({ dueDay: '2027-01-15', repeat: MONTHLY });
    await app.openOn('2027-02-15');
    if (isMovedToToday) {
      await app.act(moveOverdueToToday);
    }
    expect(await finishOn('2027-02-15')).toBe('2027-02-15');
    expect(await finishOn('2027-02-15')).toBe('2027-03-15');
  }
});

test('rent due 15 January and finished on 16 February loses no month', async () => {
  const { finishOn } = await withTask({ dueDay: '2027-01-15', repeat: MONTHLY });
  expect(await finishOn('2027-02-16')).toBe('2027-02-15');
  expect(await finishOn('2027-02-16')).toBe('2027-03-15');
});

test('skipping passes over one month, or all that are overdue, and never twice', async () => {
  const { app, id } = await withTask({ dueDay: '2027-01-15', repeat: MONTHLY });
  await app.openOn('2027-05-15');
  expect(await app.act(skipOccurrence, `${id}.0`)).toBe('2027-02-15');
  await expect(app.act(skipOccurrence, `${id}.0`)).rejects.toThrow();
  expect(await app.act(skipOccurrence, `${id}.1`, true)).toBe('2027-05-15');
});

test('a missed daily task is still due today, unless its reminder or routine was for today', async () => {
  const { app, id, task, finishOn } = await withTask({ repeat: DAILY });
  expect(await finishOn('2027-01-09')).toBe('2027-01-09');
  await app.openOn('2027-01-11');
  await app.act(completeTaskFor, id, '2027-01-11');
  expect((await task()).dueDay).toBe('2027-01-12');
});

test.each([
  ['postponed', (app, id) => app.act(rescheduleTasks, [`${id}.0`], '2027-01-06')],
  ['edited', (app, id) => app.act(updateTask, id, { dueDay: '2027-01-06' })],
])(
  'a weekly task due on the 8th, %s to the 6th and finished, is next on the 15th',
  async (_, move) => {
    for (const repeat of [WEEKLY, FRIDAYS]) {
      const { app, id, finishOn } = await withTask({ dueDay: '2027-01-08', repeat });
      await move(app, id);
      expect(await finishOn('2027-01-06')).toBe('2027-01-15');
      await app.act(reopenTask, id);
      expect(await finishOn('2027-01-06')).toBe('2027-01-15');
    }
  },
);

test('a subtask due the day before moves with the repeat, and back with an untick', async () => {
  const { app, id, finishOn } = await withTask({ dueDay: '2027-01-08', repeat: WEEKLY });
  await app.act(createTask, { title: 'Sort', parentId: id, dueDay: '2027-01-07' });
  await finishOn('2027-01-08');
  expect(await app.read(subtasksOf, id)).toMatchObject([{ dueDay: '2027-01-14' }]);
  await app.act(reopenTask, id);
  expect(await app.read(subtasksOf, id)).toMatchObject([{ dueDay: '2027-01-07' }]);
});

test('a note and a subtask added to a ticked occurrence stay when it is unticked', async () => {
  const { app, id, task, titles } = await withTask({ repeat: WEEKLY });
  const finished = await app.act(completeTask, id);
  await app.act(saveTask, { id: finished.id, fields: { note: 'Glass' }, newSubtasks: ['Rinse'] });
  await app.act(updateTask, id, { title: 'Recycling' });
  await app.act(reopenTask, finished.id);
  expect(await task()).toMatchObject({ title: 'Recycling', note: 'Glass', dueDay: '2027-01-06' });
  expect(await app.read(subtasksOf, id)).toMatchObject([{ title: 'Rinse' }]);
  expect(await titles(projectTasks, null)).toEqual(['Recycling']);
});

test('renaming or deleting a ticked occurrence reaches the repeat only for all', async () => {
  const { app, id, task, titles } = await withTask({ repeat: WEEKLY });
  const first = await app.act(completeTask, id);
  const second = await app.act(completeTask, id);
  await app.act(updateTask, first.id, { title: 'Once' }, 'one');
  expect((await task()).title).toBe('Bins');
  await app.act(updateTask, second.id, { title: 'Always' }, 'all');
  expect(await titles(completedTasks)).toEqual(['Always', 'Once']);
  await app.act(deleteTask, first.id, 'one');
  expect(await task()).toMatchObject({ title: 'Always', deletedAt: null });
  await app.act(deleteTask, second.id, 'all');
  expect(await titles(projectTasks, null)).toEqual([]);
});

test('deleting only this one of an open repeating task skips to the next', async () => {
  const { app, id, task, titles } = await withTask({ repeat: WEEKLY });
  await app.act(deleteTask, id, 'one');
  expect(await task()).toMatchObject({ dueDay: '2027-01-13', deletedAt: null });
  expect(await titles(completedTasks)).toEqual([]);
});

test('ticking one occurrence twice does not finish the next', async () => {
  const { app, id, task } = await withTask({ repeat: WEEKLY });
  await app.act(setOccurrenceDone, `${id}.0`, true);
  await app.act(setOccurrenceDone, `${id}.0`, true);
  expect((await task()).dueDay).toBe('2027-01-13');
});

test('a daily task dragged to Thursday shows there once, also when finished', async () => {
  const { app, id, finishOn } = await withTask({ repeat: DAILY });
  await app.act(planTask, id, '2027-01-07');
  async function onThursday() {
    const [day] = await app.read(weekAgenda, { from: '2027-01-07', to: '2027-01-13' }, 9);
    return [...day.entries, ...day.later];
  }
  expect(await onThursday()).toHaveLength(1);
  expect(await finishOn('2027-01-07')).toBe('2027-01-08');
  expect(await onThursday()).toHaveLength(1);
});

test('an open subtask of a finished task is listed on its own', async () => {
  const { app, id, titles } = await withTask({});
  await app.act(addSubtask, id, 'Done with it');
  await app.act(completeTask, id);
  await app.act(addSubtask, id, 'Forgotten');
  expect(await titles(projectTasks, null)).toEqual(['Bins', 'Forgotten']);
  expect(await titles(unplannedTasks, '2027-01-04')).toEqual(['Forgotten']);
});

test.each([false, true])('a repeat ends after its times (from completion: %s)', async (from) => {
  const { finishOn } = await withTask({
    repeat: { ...WEEKLY, times: 2 },
    repeatFromCompletion: from,
  });
  expect([await finishOn('2027-01-06'), await finishOn('2027-01-13')]).toEqual([
    '2027-01-13',
    null,
  ]);
});

test('a new rule applies from today on, and so does a new number of times, keeping the 31st', async () => {
  const weekly = await withTask({ repeat: FRIDAYS });
  await weekly.finishOn('2027-01-08');
  await weekly.app.act(updateTask, weekly.id, { repeat: { ...WEEKLY, weekdays: [1, 5] } });
  expect((await weekly.task()).dueDay).toBe('2027-01-11');

  const monthly = await withTask({ dueDay: '2027-01-31', repeat: MONTHLY });
  await monthly.finishOn('2027-01-31');
  await monthly.app.act(updateTask, monthly.id, { repeat: { ...MONTHLY, times: 2 } });
  expect(await monthly.finishOn('2027-02-28')).toBe('2027-03-31');
  expect(await monthly.finishOn('2027-03-31')).toBeNull();
});

test('an occurrence finished on one device and moved on another is done once', async () => {
  const { app, id, task } = await withTask({ repeat: WEEKLY });
  const other = await openTestApp({ onboarded: false });
  const vault = new MemoryVault();
  await vault.sync(app);
  await vault.sync(other);
  await app.act(completeTask, id);
  await other.act(rescheduleTasks, [`${id}.0`], '2027-01-07');
  for (const device of [app, other, app]) {
    await vault.sync(device);
  }
  expect(await task()).toMatchObject({ dueDay: '2027-01-13', round: 1 });
});

test('a released fortnightly task that began after its weekday keeps its dates', () => {
  const repeat = { unit: 'week', interval: 2, weekdays: [1] };
  const released = {
    title: 'Bins',
    round: 1,
    repeat,
    repeatStart: '2027-01-06',
    dueDay: '2027-01-18',
  };
  expect(nextDueDay(SCHEMA.upgraded('tasks', 1, released), '2027-01-18')).toBe('2027-02-01');
});

test('a line with a new project makes both, and its Undo takes back both', async () => {
  const app = await openTestApp();
  const added = await app.store.run(addTypedTask, { title: 'Send quote', newProject: 'Acme' });
  expect(await app.read(listProjects)).toMatchObject([{ id: added.value.projectId, name: 'Acme' }]);
  await added.undo();
  expect(await app.read(listProjects)).toEqual([]);
});

test('a ticked bill is in Completed among the tasks, until it is unticked', async () => {
  const { app, finishOn, titles } = await withTask({});
  const rent = { type: 'expense', amount: 780, accountId: 'account.cash.USD', note: 'Rent' };
  await app.act(createRepeat, {
    ...rent,
    schedule: MONTHLY,
    nextOn: '2027-01-06',
    postsItself: false,
  });
  const [bill] = (await app.read(todayAgenda, 9)).entries;
  await app.act(setBillDone, bill.id, true);
  await finishOn('2027-03-20');
  expect(await titles(completedTasks)).toEqual(['Bins', 'Rent']);
  await app.act(setBillDone, bill.id, false);
  expect(await titles(completedTasks)).toEqual(['Bins']);
});
