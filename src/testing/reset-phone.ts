import { Paths } from 'expo-file-system';
import * as LocalAuthentication from 'expo-local-authentication';
import * as Notifications from 'expo-notifications';
import * as Sharing from 'expo-sharing';
import { View } from 'react-native';

import { useLock } from '@/features/lock/lock-state';
import { showLanguage } from '@/features/shared/language';
import { secrets } from '@/platform/security/secrets';

import { launcher } from './fake-widgets';

/** The fakes to which tests give answers of their own, each with its usual one. */
const FAKES = [LocalAuthentication, Notifications, Sharing, View.prototype]
  .flatMap((module) => Object.values(module))
  .filter((value): value is jest.Mock => jest.isMockFunction(value))
  .map((fake) => ({ fake, usual: fake.getMockImplementation() }));

/** Takes back what one file's tests leave on the phone, and in the app outside its database. */
export async function resetPhone(): Promise<void> {
  jest.restoreAllMocks();
  jest.clearAllMocks();
  for (const { fake, usual } of FAKES) {
    fake.mockReset().mockImplementation(usual);
  }
  delete process.env.EXPO_PUBLIC_SERVER_URL;
  await Promise.all([secrets.remove('tokens'), secrets.remove('recovery-key')]);
  for (const entry of [...Paths.document.list(), ...Paths.cache.list()]) {
    entry.delete();
  }
  launcher.ios.timeline = [];
  useLock.setState(useLock.getInitialState());
  showLanguage('en');
}
