import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

export function haptic(kind: 'tap' | 'success' | 'error'): void {
  const { Success, Error: Failure } = NotificationFeedbackType;
  const felt =
    kind === 'tap' ? selectionAsync() : notificationAsync(kind === 'success' ? Success : Failure);
  // A device with no vibrator rejects, which is no reason to interrupt anyone.
  felt.catch(() => undefined);
}
