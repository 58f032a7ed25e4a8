import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { authenticateAsync, getEnrolledLevelAsync } from 'expo-local-authentication';

import { secrets } from '@/platform/security/secrets';
import { renderApp } from '@/testing/render-app';

import { followAppState } from './lock-state';

const refuseOnce = () =>
  jest.mocked(authenticateAsync).mockResolvedValueOnce({ success: false, error: 'user_cancel' });
const cover = () => screen.queryByTestId('lock-cover');

async function leaveFor(milliseconds: number) {
  await act(async () => followAppState('background'));
  expect(cover()).not.toBeNull();
  jest.setSystemTime(Date.now() + milliseconds);
  await act(async () => followAppState('active'));
}

test('the lock holds the app back, covers it when away, and never shuts its owner out', async () => {
  await secrets.write('app-lock', 'on');
  refuseOnce();
  await renderApp('/settings');
  const unlock = await screen.findByText('Unlock');
  expect(screen.queryByText('Settings', { includeHiddenElements: true })).toBeNull();
  fireEvent.press(unlock);
  expect(await screen.findByText('Settings')).toBeOnTheScreen();

  await leaveFor(5000);
  expect(cover()).toBeNull();
  expect(authenticateAsync).toHaveBeenCalledTimes(2);

  refuseOnce();
  await leaveFor(31_000);
  expect(cover()).not.toBeNull();

  // The phone's screen lock was removed meanwhile.
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(0);
  fireEvent.press(screen.getByText('Unlock'));
  await waitFor(() => expect(cover()).toBeNull());
  fireEvent.press(screen.getByText('App lock'));
  await waitFor(async () => expect(await secrets.read('app-lock')).toBeNull());
  fireEvent.press(screen.getByText('App lock'));
  expect(await screen.findByText('Set a screen lock on this phone first')).toBeOnTheScreen();
});
