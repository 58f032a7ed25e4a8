import { act } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { AppState, type AppStateStatus, Platform } from 'react-native';

function changeAppState(state: AppStateStatus): Promise<void> {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  const listening = calls.filter(
    ([type], at) => type === 'change' && results[at]?.value.remove.mock.calls.length === 0,
  );
  return act(async () => listening.forEach(([, listener]) => listener(state)));
}

export function leaveApp(): Promise<void> {
  return changeAppState('background');
}

/** The phone sleeps until this local time, with no timer firing, and the app is opened again. */
export async function resumeAt(localTime: string): Promise<void> {
  await leaveApp();
  jest.setSystemTime(new Date(localTime));
  await changeAppState('active');
}

/** The reminders that the app has handed to the system about this record, oldest first. */
export function remindersOf(subjectId: string): Notifications.NotificationRequestInput[] {
  const { calls } = jest.mocked(Notifications.scheduleNotificationAsync).mock;
  return calls.flatMap(([request]) =>
    request.content.data?.subjectId === subjectId ? request : [],
  );
}

/** Presses a reminder that came at this local time, or one of its buttons, while the app is running. */
export function pressReminder(
  request: Notifications.NotificationRequestInput | undefined,
  shownAt: string,
  actionIdentifier = Notifications.DEFAULT_ACTION_IDENTIFIER,
): Promise<void> {
  const [listener] =
    jest.mocked(Notifications.addNotificationResponseReceivedListener).mock.lastCall ?? [];
  const date = new Date(shownAt).getTime() / (Platform.OS === 'ios' ? 1000 : 1);
  const response = { actionIdentifier, notification: { request, date } };
  return act(async () => listener?.(response as Notifications.NotificationResponse));
}
