import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';

import { startWorkout } from '@/data/areas/workouts/live';
import { logWorkout } from '@/data/areas/workouts/named';
import { currentRest } from '@/data/areas/workouts/rest';
import { renderApp } from '@/testing/render-app';

/** What the system holds, so that a reminder which moves or is skipped can be seen to go. */
const queued = new Map<string, Notifications.NotificationRequestInput>();
const restEnds = () =>
  [...queued.values()]
    .filter(({ content }) => content.data?.kind === 'rest')
    .map(({ trigger }) => Number((trigger as Notifications.DateTriggerInput).date));

beforeAll(() => {
  jest.mocked(Notifications.scheduleNotificationAsync).mockImplementation(async (request) => {
    queued.set(String(request.identifier), request);
    return String(request.identifier);
  });
  jest
    .mocked(Notifications.cancelScheduledNotificationAsync)
    .mockImplementation(async (id) => void queued.delete(id));
  jest
    .mocked(Notifications.getAllScheduledNotificationsAsync)
    .mockImplementation(async () => [...queued.values()] as Notifications.NotificationRequest[]);
});

test('a rest runs on under a locked screen, and its reminder moves and goes with it', async () => {
  const app = await renderApp('/live-workout', {
    async fill(data) {
      const exercises = [{ name: 'bench', sets: [{ weight: 60, reps: 8 }] }];
      await data.act(startWorkout, { workoutId: await data.act(logWorkout, { exercises }) });
    },
  });
  fireEvent.press(await screen.findByRole('checkbox', { name: 'Bench press, set 1' }));
  await waitFor(() => expect(restEnds()).toHaveLength(1));
  const { endsAt, seconds } = (await app.read(currentRest))!;
  const ringsAt = Math.ceil(endsAt / 1000) * 1000;
  expect([seconds, restEnds()]).toEqual([90, [ringsAt]]);

  // No timer fires while the screen is locked: the clock alone moves.
  jest.setSystemTime(endsAt - 31_000);
  await act(() => jest.advanceTimersByTimeAsync(1000));
  expect(screen.getByText(/^0:3[01]$/)).toBeOnTheScreen();

  fireEvent.press(screen.getByText('+15 s'));
  await waitFor(() => expect(restEnds()).toEqual([ringsAt + 15_000]));

  fireEvent.press(screen.getByText('Skip'));
  await waitFor(() => expect(restEnds()).toEqual([]));
  expect(screen.queryByText('+15 s')).toBeNull();
});
