import { waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';

import { createHabit, NEW_HABIT } from '@/data/areas/habits/actions';
import { habitOn } from '@/data/areas/habits/details';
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
