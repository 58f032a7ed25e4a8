import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';

import { liveWorkoutInFull } from '@/data/areas/workouts/history';
import { renderApp } from '@/testing/render-app';

import { useSession } from '../shared/session';

test('a typed and ticked set is saved with its rest scheduled, and a synced set shows', async () => {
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

  // Written from outside the screen, as sync does.
  const reps = await screen.findByLabelText('Bench press, set 2, Reps');
  const id = (await app.read(liveWorkoutInFull))!.entries[0]!.sets[1]!.id;
  const session = useSession.getState();
  await act(async () => {
    if (session.status === 'open') {
      void session.store.run((change) => change.update('workout_sets', id, { reps: 12 }));
    }
  });
  await waitFor(() => expect(reps).toHaveDisplayValue('12'));
});
