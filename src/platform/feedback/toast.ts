import { dismissAllAlerts, toast } from 'burnt';
import { Platform } from 'react-native';

const TOAST_SECONDS = 2;

/** The system's brief message. Android draws only a title, so it is one line of text. */
export function showSystemToast(title: string, preset: 'done' | 'error'): void {
  void toast({ title, preset, duration: TOAST_SECONDS, haptic: 'none', from: 'top' });
}

/** Only a browser's can be taken down. A phone's leaves by itself. */
export function hideSystemToast(): void {
  if (Platform.OS === 'web') {
    void dismissAllAlerts();
  }
}
