import { expect, it } from 'vitest';

import { archiveHabit, createHabit, unarchiveHabit } from '@/data/areas/habits/actions';
import { habitsOn } from '@/data/areas/habits/queries';
import { setHabitTotal, tickHabit, untickHabit } from '@/data/areas/habits/ticks';
import { createTask } from '@/data/areas/tasks/actions';
import { completeTask } from '@/data/areas/tasks/completion';
import { openTestApp } from '@/data/testing/test-app';

import { checkStep, createRoutine, editRoutine, uncheckStep } from './actions';
import { routineRun } from './queries';

async function routineOf(app, steps) {
  const input = { name: 'Morning', icon: 'sun', color: 'orange', steps };
  const { id } = await app.act(createRoutine, input);
  const run = async () => (await app.read(routineRun, id)).steps;
  const marks = async () => (await run()).map(({ title, done }) => `${title}${done ? '+' : ''}`);
  return { id, input, run, marks };
}

it('writes real ticks and finishes real tasks, then starts afresh without the one-off task', async () => {
  const app = await openTestApp();
  const habit = await app.act(createHabit, { name: 'Stretch' });
  const once = await app.act(createTask, { title: 'Post' });
  const daily = await app.act(createTask, {
    title: 'Mail',
    dueDay: '2027-01-06',
    repeat: { unit: 'day', interval: 1 },
  });
  const { run, marks } = await routineOf(app, [
    { kind: 'plain', title: 'Bed' },
    { kind: 'habit', refId: habit.id },
    { kind: 'task', refId: once.id },
    { kind: 'task', refId: daily.id },
  ]);
  const earned = async (action) => {
    const amounts = [];
    for (const { id } of await run()) {
      amounts.push((await app.store.run(action, id)).xp);
    }
    return amounts;
  };
  expect(await earned(checkStep)).toEqual([0, 10, 5, 5]);
  expect(await earned(checkStep)).toEqual([0, 0, 0, 0]);
  expect(await earned(uncheckStep)).toEqual([0, -10, -5, -5]);
  await earned(checkStep);
  expect(await marks()).toEqual(['Bed+', 'Stretch+', 'Post+', 'Mail+']);
  await app.openOn('2027-01-07');
  await app.act(tickHabit, habit.id);
  expect(await marks()).toEqual(['Bed', 'Stretch+', 'Mail']);
});

it('gives a twice-daily habit a tick from each of two routines', async () => {
  const app = await openTestApp();
  const habit = await app.act(createHabit, { name: 'Teeth', target: 2 });
  const morning = await routineOf(app, [{ kind: 'habit', refId: habit.id }]);
  const evening = await routineOf(app, [{ kind: 'habit', refId: habit.id }]);
  await app.act(checkStep, (await morning.run())[0].id);
  expect([await morning.marks(), await evening.marks()]).toEqual([['Teeth+'], ['Teeth']]);
  await app.act(checkStep, (await evening.run())[0].id);
  expect(await app.read(habitsOn)).toMatchObject([{ count: 2, met: true }]);
});

it('leaves the 45 pages that were typed elsewhere when its step is unchecked', async () => {
  const app = await openTestApp();
  const habit = await app.act(createHabit, { name: 'Read', unit: 'pages', target: 20 });
  const { run } = await routineOf(app, [{ kind: 'habit', refId: habit.id }]);
  await app.act(setHabitTotal, habit.id, '2027-01-06', 45);
  await app.act(uncheckStep, (await run())[0].id);
  expect(await app.read(habitsOn)).toMatchObject([{ total: 45 }]);
});

it('does not check a step whose tick was taken back with another routine’s tick', async () => {
  const app = await openTestApp();
  const habit = await app.act(createHabit, { name: 'Teeth', target: 2 });
  const morning = await routineOf(app, [{ kind: 'habit', refId: habit.id }]);
  const evening = await routineOf(app, [{ kind: 'habit', refId: habit.id }]);
  await app.act(checkStep, (await morning.run())[0].id);
  await app.act(untickHabit, habit.id);
  await app.act(checkStep, (await evening.run())[0].id);
  expect([await morning.marks(), await evening.marks()]).toEqual([['Teeth'], ['Teeth+']]);
});

it('still asks for today’s chore when only a missed one was ticked in the list', async () => {
  const app = await openTestApp();
  const task = await app.act(createTask, { title: 'Pills', repeat: { unit: 'day', interval: 1 } });
  const { run, marks } = await routineOf(app, [{ kind: 'task', refId: task.id }]);
  await app.openOn('2027-01-08');
  await app.act(completeTask, task.id);
  expect(await marks()).toEqual(['Pills']);
  await app.act(checkStep, (await run())[0].id);
  expect(await marks()).toEqual(['Pills+']);
});

it('can be finished without its no-spend habit', async () => {
  const app = await openTestApp();
  const habit = await app.act(createHabit, { name: 'Save', link: 'noSpend' });
  const steps = [
    { kind: 'plain', title: 'Bed' },
    { kind: 'habit', refId: habit.id },
  ];
  const { id, run } = await routineOf(app, steps);
  await app.act(checkStep, (await run())[0].id);
  expect(await app.read(routineRun, id)).toMatchObject({ done: 1, total: 1 });
});

it('keeps today’s checks and an archived habit’s step through an edit', async () => {
  const app = await openTestApp();
  const habit = await app.act(createHabit, { name: 'Stretch' });
  const { id, input, run, marks } = await routineOf(app, [
    { kind: 'plain', title: 'Bed' },
    { kind: 'plain', title: 'Tea' },
    { kind: 'habit', refId: habit.id },
  ]);
  await app.act(checkStep, (await run())[0].id);
  await app.act(archiveHabit, habit.id);
  await app.act(
    editRoutine,
    id,
    { ...input, steps: await run() },
    { ...input, steps: (await run()).reverse() },
  );
  await app.act(unarchiveHabit, habit.id);
  expect(await marks()).toEqual(['Tea', 'Bed+', 'Stretch']);
  expect(
    await app.refused(editRoutine, id, { ...input, steps: await run() }, { ...input, steps: [] }),
  ).toMatchObject({
    problems: { steps: { code: 'required' } },
  });
});
