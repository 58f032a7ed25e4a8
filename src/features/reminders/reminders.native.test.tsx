import { screen, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';

import { createHabit, NEW_HABIT } from '@/data/habits/actions';
import { habitOn } from '@/data/habits/details';
import { startWorkout } from '@/data/workouts/live';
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
  await renderApp('/', { fill: (data) => data.act(startWorkout) });
  expect(await screen.findByText('The clock is running')).toBeOnTheScreen();
});
