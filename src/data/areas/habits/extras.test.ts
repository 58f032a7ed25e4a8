import { expect, test } from 'vitest';

import { SCHEMA } from '@/data/area-list';
import { pendingReminders } from '@/data/areas/reminders/pending';
import { checkStep, createRoutine } from '@/data/areas/routines/actions';
import { routineRuns } from '@/data/areas/routines/queries';
import { openTestApp } from '@/data/testing/test-app';
import { addDays } from '@/domain/calendar/days';

import { createHabit, deleteHabit, updateHabit } from './actions';
import { skipHabit } from './breaks';
import { addHabitHistory } from './bulk';
import { habitDetails } from './details';
import { habitNote, setHabitNote } from './notes';
import { habitSummaries } from './queries';
import { setHabitTotal, tickHabit } from './ticks';
import { runningTimers, startTimer, stopTimer } from './timers';

const TODAY = '2027-01-06';

test('on a Monday the list still shows seven days that end today, morning first', async () => {
  const app = await openTestApp({ today: '2027-01-04' });
  await app.act(createHabit, { name: 'Leer' });
  await app.act(createHabit, { name: 'Journal', dayPart: 'evening' });
  await app.act(createHabit, { name: 'Stretch', dayPart: 'morning', color: 'gray' });
  const summaries = await app.read(habitSummaries);
  expect(summaries.map(({ habit }) => `${habit.icon} ${habit.color}`)).toEqual([
    'activity gray',
    'pencil purple',
    'book-open blue',
  ]);
  expect(summaries[0].week.map(({ day }) => day.slice(-2)).join()).toBe('29,30,31,01,02,03,04');
});

test('a released orange flame takes its look from its name, and a chosen look stays', () => {
  const old = {
    id: 'a',
    name: 'Drink water',
    icon: 'flame',
    color: 'orange',
    createdAt: 1,
    updatedAt: 1,
  };
  expect(SCHEMA.upgraded('habits', 1, old)).toMatchObject({ icon: 'droplet', color: 'teal' });
  expect(SCHEMA.upgraded('habits', 2, { ...old, color: 'red' })).toMatchObject({
    icon: 'flame',
    color: 'red',
  });
});

test('one missed day dents the strength, a skip does not, and weekdays show where it slips', async () => {
  const app = await openTestApp();
  const ticks = Array.from({ length: 84 }, (_, at) => ({ day: addDays(TODAY, -1 - at) }));
  await app.act(addHabitHistory, [{ name: 'Run', ticks }], null);
  const [{ habit }] = await app.read(habitSummaries);
  const details = () => app.read(habitDetails, habit.id);
  expect((await details()).strength).toBeCloseTo(0.984, 3);
  await app.act(setHabitTotal, habit.id, '2027-01-05', 0);
  expect(await details()).toMatchObject({ streak: 0, strength: expect.closeTo(0.936, 3) });
  expect((await details()).weekdayPattern.map(({ share }) => share)).toEqual([
    1,
    11 / 12,
    1,
    1,
    1,
    1,
    1,
  ]);
  await app.act(skipHabit, habit.id, '2027-01-05');
  expect((await details()).strength).toBeCloseTo(0.984, 3);
});

test('a note ticks nothing, earns nothing, and comes back with its habit', async () => {
  const app = await openTestApp();
  const { id } = await app.act(createHabit, { name: 'Run' });
  expect(await app.store.run(setHabitNote, id, TODAY, ' Sore knee ')).toMatchObject({ xp: 0 });
  expect(await app.read(habitSummaries)).toMatchObject([{ met: false }]);
  await app.refused(setHabitNote, id, 'soon', 'x');
  const deletion = await app.store.run(deleteHabit, id);
  expect(await app.read(habitNote, id, TODAY)).toBe('');
  await deletion.undo();
  expect(await app.read(habitNote, id, TODAY)).toBe('Sore knee');
});

test('a timer logs its minutes once, on the day it began, and Undo sets it running again', async () => {
  const app = await openTestApp();
  const { id } = await app.act(createHabit, { name: 'Piano', unit: 'Minutos', target: 20 });
  await app.act(startTimer, id);
  await app.openOn('2027-01-07');
  await app.act(startTimer, id);
  await app.act((change) =>
    change.update('habit_timers', id, { startedAt: change.now - 25.4 * 60_000 }),
  );
  const stopped = await app.store.run(stopTimer, id);
  expect(stopped).toMatchObject({ value: 25 });
  await stopped.undo();
  expect(await app.read(runningTimers)).toMatchObject([{ day: TODAY }]);
  expect([await app.act(stopTimer, id), await app.act(stopTimer, id)]).toEqual([25, 0]);
  expect((await app.read(habitSummaries))[0].week.map(({ total }) => total).slice(-2)).toEqual([
    25, 0,
  ]);
});

test('a timer logs nothing after days, nor in another unit', async () => {
  const app = await openTestApp();
  const { id } = await app.act(createHabit, { name: 'Read', unit: 'min', target: 20 });
  await app.act(startTimer, id);
  await app.openOn('2027-01-09');
  await app.refused(stopTimer, id);
  await app.act(updateHabit, id, { unit: 'pages' });
  await app.refused(startTimer, id);
  expect(await app.read(habitSummaries)).toMatchObject([{ count: 0 }]);
});

const ringing = async (app, kind, to) =>
  (await app.read(pendingReminders))
    .filter((pending) => pending.kind === kind && pending.day >= TODAY && pending.day <= to)
    .map(({ day, when }) => `${day.slice(-2)} ${when}`);

test('each of a day’s reminders rings until the habit is met', async () => {
  const app = await openTestApp();
  const times = { reminderTime: '20:00', laterReminderTimes: ['08:00', '20:00'] };
  const { id } = await app.act(createHabit, { name: 'Pills', target: 2, ...times });
  await app.act(tickHabit, id);
  expect(await ringing(app, 'habit', TODAY)).toEqual(['06 08:00', '06 20:00']);
  await app.act(tickHabit, id);
  expect(await ringing(app, 'habit', '2027-01-07')).toEqual(['07 08:00', '07 20:00']);
});

test('a routine is due and reminds on its own days, until its run is finished', async () => {
  const app = await openTestApp();
  const routine = {
    name: 'Gym bag',
    icon: 'sun',
    color: 'orange',
    reminderTime: '19:00',
    steps: [{ kind: 'plain', title: 'Pack' }],
  };
  await app.refused(createRoutine, { ...routine, weekdays: [] });
  await app.act(createRoutine, { ...routine, weekdays: [5, 3] });
  expect(await ringing(app, 'routine', '2027-01-12')).toEqual(['06 19:00', '08 19:00']);
  await app.act(checkStep, (await app.read(routineRuns))[0].steps[0].id);
  expect(await ringing(app, 'routine', '2027-01-12')).toEqual(['08 19:00']);
  await app.openOn('2027-01-07');
  expect(await app.read(routineRuns)).toMatchObject([{ isDue: false }]);
});

test('a timer rings when it has made up the rest of the target, unless it was stopped', async () => {
  const app = await openTestApp();
  const { id } = await app.act(createHabit, { name: 'Read', unit: 'min', target: 20 });
  await app.act(tickHabit, id, TODAY, 5);
  await app.act(startTimer, id);
  const [{ startedAt }] = await app.read(runningTimers);
  expect(await ringing(app, 'timer', TODAY)).toEqual([`06 ${startedAt + 15 * 60_000}`]);
  await app.act(stopTimer, id);
  expect(await ringing(app, 'timer', TODAY)).toEqual([]);
});
