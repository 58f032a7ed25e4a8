import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';

import { liveWorkoutInFull } from '@/data/workouts/history';
import { renderApp } from '@/testing/render-app';

test('a typed and ticked set is saved, and its rest is scheduled with the system', async () => {
  const app = await renderApp('/workouts');
  fireEvent.press(await screen.findByLabelText('Start Push day'));
  fireEvent.changeText(await screen.findByLabelText('Bench press, set 1, kg'), '60');
  fireEvent.press(screen.getByRole('checkbox', { name: 'Bench press, set 1' }));

  await waitFor(() =>
    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith(
      expect.objectContaining({
        trigger: expect.objectContaining({ type: 'date', channelId: 'rest' }),
      }),
    ),
  );
  expect((await app.read(liveWorkoutInFull))?.entries[0]?.sets[0]).toMatchObject({
    weight: 60,
    done: true,
  });
});
