import { screen, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';

import { createHabit, NEW_HABIT } from '@/data/areas/habits/actions';
import { habitOn } from '@/data/areas/habits/details';
import { createTask } from '@/data/areas/tasks/actions';
import { startWorkout } from '@/data/areas/workouts/live';
import { pressReminder, remindersOf, resumeAt } from '@/testing/phone-events';
import { renderApp } from '@/testing/render-app';

function launchBy(actionIdentifier: string, data: object) {
  const response = {
    actionIdentifier,
    notification: { request: { identifier: 'reminder', content: { data } } },
  };
  jest
    .mocked(Notifications.getLastNotificationResponse)
    .mockReturnValueOnce(response as Notifications.NotificationResponse);
}

test("Done launches the closed app and ticks the reminder's own day", async () => {
  let subjectId = '';
  const app = await renderApp('/', {
    async fill(data) {
      subjectId = (
        await data.act(createHabit, { ...NEW_HABIT, name: 'Read', reminderTime: '21:00' })
      ).id;
      launchBy('done', { kind: 'habit', subjectId, day: '2027-01-05' });
    },
  });
  await waitFor(async () =>
    expect((await app.read(habitOn, subjectId, '2027-01-05'))?.total).toBe(1),
  );
  expect((await app.read(habitOn, subjectId, '2027-01-06'))?.total).toBe(0);
});

test('a tap on the rest reminder launches the closed app into the live workout', async () => {
  launchBy(Notifications.DEFAULT_ACTION_IDENTIFIER, {
    kind: 'rest',
    subjectId: 'end',
    day: '2027-01-06',
  });
  await renderApp('/', { fill: (app) => app.act(startWorkout) });
  expect(await screen.findByText('The clock is running')).toBeOnTheScreen();
});

test("a repeating reminder's Done finishes its own day once, also after midnight, and a tap opens it", async () => {
  const ids = { task: '', habit: '' };
  const app = await renderApp('/', {
    async fill({ act }) {
      const repeat = { unit: 'day', interval: 1 } as const;
      ids.task = (await act(createTask, { title: 'Pills', dueTime: '20:00', repeat })).id;
      ids.habit = (
        await act(createHabit, { ...NEW_HABIT, name: 'Read', reminderTime: '21:00' })
      ).id;
    },
  });
  await waitFor(() => expect(remindersOf(ids.habit)).toHaveLength(1));
  const [[read], [pills]] = [remindersOf(ids.habit), remindersOf(ids.task)];
  expect(read.trigger).toMatchObject({ type: 'daily', hour: 21, minute: 0 });

  await resumeAt('2027-01-07T00:10');
  await pressReminder(read, '2027-01-06T21:00', 'done');
  const total = async (day) => (await app.read(habitOn, ids.habit, day))?.total;
  await waitFor(async () => expect(await total('2027-01-06')).toBe(1));
  expect(await total('2027-01-07')).toBe(0);

  // Wednesday's pills were missed, and the system delivers Thursday's Done twice.
  await resumeAt('2027-01-07T20:01');
  await pressReminder(pills, '2027-01-07T20:00', 'done');
  await screen.findByText('All done');
  await pressReminder(pills, '2027-01-07T20:00', 'done');
  await pressReminder(pills, '2027-01-07T20:00');
  expect(await screen.findByLabelText('Due date: Tomorrow')).toBeOnTheScreen();
  expect(await app.read((db) => db.get('tasks', ids.task))).toMatchObject({ round: 1 });
});
