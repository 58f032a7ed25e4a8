import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import { allowScreenCaptureAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';

let previewKey = 0;

export type OwnerCheck = 'passed' | 'refused' | 'noScreenLock';

/** Biometrics, with the phone's passcode as the way in when they fail or are not set up. */
export async function checkOwner(promptMessage: string): Promise<OwnerCheck> {
  if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) {
    return 'noScreenLock';
  }
  const result = await authenticateAsync({ promptMessage, requireConfirmation: false });
  if (result.success) {
    return 'passed';
  }
  // Android's enrolled level counts a SIM lock, which its prompt then cannot ask for.
  return ['not_enrolled', 'passcode_not_set'].includes(result.error) ? 'noScreenLock' : 'refused';
}

/**
 * Android takes the app switcher's picture before the app can draw a cover, so the window is marked
 * secure, which also stops screenshots. iOS gives notice in time. A recreated activity has a new
 * window, and the module skips a key that it holds, so each call marks it under a new key.
 */
export async function hidePreview(hidden: boolean): Promise<void> {
  if (Platform.OS !== 'android') {
    return;
  }
  const held = previewKey++;
  await Promise.all([
    hidden && preventScreenCaptureAsync(`lock-${previewKey}`),
    allowScreenCaptureAsync(`lock-${held}`),
  ]);
}
