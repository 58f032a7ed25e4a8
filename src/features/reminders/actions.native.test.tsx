import { screen, waitFor } from '@testing-library/react-native';

import { createHabit, NEW_HABIT } from '@/data/areas/habits/actions';
import { habitOn } from '@/data/areas/habits/details';
import { missionsOn } from '@/data/areas/missions/missions';
import { createTask } from '@/data/areas/tasks/actions';
import { pressReminder, remindersOf, resumeAt } from '@/testing/phone-events';
import { renderApp } from '@/testing/render-app';

const PILLS = { title: 'Pills', dueTime: '20:00', repeat: { unit: 'day', interval: 1 } };

async function openWith(action, input) {
  let id = '';
  const app = await renderApp('/', {
    async fill(data) {
      ({ id } = await data.act(action, input));
    },
  });
  await waitFor(() => expect(remindersOf(id).length).toBeGreaterThan(1));
  return { app, id, reminders: remindersOf(id) };
}

test('Done finishes one occurrence however often it is delivered, and a tap opens the task', async () => {
  const { app, id, reminders } = await openWith(createTask, PILLS);
  await pressReminder(reminders[0], 'done');
  await screen.findByText('All done');
  await pressReminder(reminders[0], 'done');
  await pressReminder(reminders[1]);
  expect(await screen.findByLabelText('Due date: Tomorrow')).toBeOnTheScreen();
  expect(await app.read((db) => db.get('tasks', id))).toMatchObject({ round: 1 });
});

test("Done on today's reminder finishes today's, though yesterday was missed", async () => {
  const { app, id, reminders } = await openWith(createTask, PILLS);
  await resumeAt('2027-01-07T20:01');
  await pressReminder(reminders[1], 'done');
  await screen.findByText('All done');
  expect(await app.read((db) => db.get('tasks', id))).toMatchObject({ dueDay: '2027-01-08' });
});

test("resumed after midnight, it is the new day, and last night's Done ticks last night", async () => {
  const habit = { ...NEW_HABIT, name: 'Read', reminderTime: '21:00' };
  const { app, id, reminders } = await openWith(createHabit, habit);
  await resumeAt('2027-01-07T00:10');
  await pressReminder(reminders[0], 'done');
  expect(await screen.findByText(/Thursday, January 7/i)).toBeOnTheScreen();
  await waitFor(async () => expect((await app.read(habitOn, id, '2027-01-06'))?.total).toBe(1));
  expect((await app.read(habitOn, id, '2027-01-07'))?.total).toBe(0);
  expect(await app.read(missionsOn, '2027-01-07')).toHaveLength(3);
});
