import { screen } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';

import { startWorkout } from '@/data/areas/workouts/live';
import { renderApp } from '@/testing/render-app';

test('a tap on the rest reminder launches the closed app into the live workout', async () => {
  const data: object = { kind: 'rest', subjectId: 'end', day: '2027-01-06' };
  jest.mocked(Notifications.getLastNotificationResponse).mockReturnValueOnce({
    actionIdentifier: Notifications.DEFAULT_ACTION_IDENTIFIER,
    notification: { request: { identifier: 'reminder', content: { data } } },
  } as Notifications.NotificationResponse);
  await renderApp('/', { fill: (app) => app.act(startWorkout) });
  expect(await screen.findByText('The clock is running')).toBeOnTheScreen();
});
