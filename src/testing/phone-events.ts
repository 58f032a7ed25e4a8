import { act } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { AppState, type AppStateStatus } from 'react-native';

function changeAppState(state: AppStateStatus): Promise<void> {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  const listening = calls.filter(
    ([type], at) => type === 'change' && results[at]?.value.remove.mock.calls.length === 0,
  );
  return act(async () => listening.forEach(([, listener]) => listener(state)));
}

/** The phone sleeps until this local time, with no timer firing, and the app is opened again. */
export async function resumeAt(localTime: string): Promise<void> {
  await changeAppState('background');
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

/** Presses a reminder, or one of its buttons, while the app is running. */
export function pressReminder(
  request: Notifications.NotificationRequestInput | undefined,
  actionIdentifier = Notifications.DEFAULT_ACTION_IDENTIFIER,
): Promise<void> {
  const [listener] =
    jest.mocked(Notifications.addNotificationResponseReceivedListener).mock.lastCall ?? [];
  const response = { actionIdentifier, notification: { request } };
  return act(async () => listener?.(response as Notifications.NotificationResponse));
}
