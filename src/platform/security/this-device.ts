import Constants from 'expo-constants';
import { Platform } from 'react-native';

export interface ThisDevice {
  /** For the account's list of signed-in devices. */
  name: string | null;
  /** It has no keychain, so the server keeps its refresh token in a cookie. */
  isBrowser: boolean;
}

export function thisDevice(): ThisDevice {
  // Android's `deviceName` may be one that its owner typed, and the model says enough.
  const name = Platform.OS === 'android' ? Platform.constants.Model : Constants.deviceName;
  return { name: name ?? null, isBrowser: false };
}
