import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { authenticateAsync, getEnrolledLevelAsync } from 'expo-local-authentication';
import { preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';

import { isLockOn, writeLockSetting } from '@/platform/security/lock-setting';
import { secrets } from '@/platform/security/secrets';
import { renderApp } from '@/testing/render-app';

import { followAppState, startLock, useLock } from './lock-state';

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

  expect(await secrets.read('app-lock')).toBeNull();
  expect(await isLockOn()).toBe(true);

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
  await waitFor(async () => expect(await isLockOn()).toBe(false));
  fireEvent.press(screen.getByText('App lock'));
  expect(await screen.findByText('Set a screen lock on this phone first')).toBeOnTheScreen();
});

test('screens that are recreated after a long absence are locked, hidden again, and can be unlocked', async () => {
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(1);
  await writeLockSetting(true);
  await startLock();
  followAppState('background');
  useLock.setState({ asking: true });
  jest.setSystemTime(Date.now() + 31_000);
  jest.mocked(authenticateAsync).mockClear();

  await startLock();
  await waitFor(() => expect(useLock.getState()).toMatchObject({ away: false, locked: false }));
  expect(authenticateAsync).toHaveBeenCalledTimes(1);
  const keys = jest.mocked(preventScreenCaptureAsync).mock.calls.map(([key]) => key);
  expect(new Set(keys).size).toBe(keys.length);
  expect(keys.length >= 2).toBe(Platform.OS === 'android');
});
