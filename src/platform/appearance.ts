import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

import type { ThemeChoice } from '@/domain/appearance';

/** The keyboard, the share sheet and the system's dialogs follow it. */
export function declareScheme(choice: ThemeChoice): void {
  Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice);
}

/** What shows behind the screens, as when they turn or the keyboard moves. */
export function paintWindow(_scheme: 'dark' | 'light', background: string): void {
  setBackgroundColorAsync(background).catch(console.error);
}
