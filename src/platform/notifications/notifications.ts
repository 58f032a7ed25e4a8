import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { NotificationPermission, NotificationQueue } from './notification-queue';

const WITH_DONE = 'finishable';
const DONE_ACTION = 'done';
const ANDROID_12 = 31;
const ANDROID_14 = 34;

function permissionOf({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (granted) {
    return 'granted';
  }
  return canAskAgain ? 'askable' : 'blocked';
}

export const notifications: NotificationQueue = {
  delivery:
    Platform.OS === 'android' && Platform.Version >= ANDROID_12 ? 'exact-on-request' : 'exact',
  startsInexact: Platform.OS === 'android' && Platform.Version >= ANDROID_14,

  async prepare({ channels, done }) {
    Notifications.setNotificationHandler({
      handleNotification: () =>
        Promise.resolve({
          shouldShowBanner: true,
          shouldShowList: true,
          shouldPlaySound: true,
          shouldSetBadge: false,
        }),
    });
    // An action that leaves the app closed is not delivered once the app has been killed.
    await Notifications.setNotificationCategoryAsync(WITH_DONE, [
      { identifier: DONE_ACTION, buttonTitle: done, options: { opensAppToForeground: true } },
    ]);
    if (Platform.OS === 'android') {
      const { HIGH, LOW } = Notifications.AndroidImportance;
      for (const [kind, name] of Object.entries(channels)) {
        await Notifications.setNotificationChannelAsync(kind, {
          name,
          importance: kind === 'missions' ? LOW : HIGH,
        });
      }
    }
  },

  permission: async () => permissionOf(await Notifications.getPermissionsAsync()),

  askPermission: async () => permissionOf(await Notifications.requestPermissionsAsync()),

  scheduledIds: async () =>
    (await Notifications.getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier),

  shownIds: async () =>
    (await Notifications.getPresentedNotificationsAsync()).map(({ request }) => request.identifier),

  async schedule({ id, kind, at, title, body, data }) {
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: {
        title,
        body,
        data,
        sound: kind !== 'missions',
        ...((kind === 'habit' || kind === 'task') && { categoryIdentifier: WITH_DONE }),
      },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        // iOS drops the milliseconds, and throws if that leaves the date in the past.
        date: Math.ceil(at / 1000) * 1000,
        channelId: kind,
      },
    });
  },

  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),

  dismiss: (id) => Notifications.dismissNotificationAsync(id),

  async clear() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },

  onResponse(listener) {
    function deliver({
      actionIdentifier,
      notification: { request },
    }: Notifications.NotificationResponse): void {
      Notifications.clearLastNotificationResponse();
      listener({
        id: request.identifier,
        action: actionIdentifier === DONE_ACTION ? 'done' : 'open',
        data: request.content.data,
      });
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(deliver);
    const launchedBy = Notifications.getLastNotificationResponse();
    if (launchedBy) {
      deliver(launchedBy);
    }
    return () => subscription.remove();
  },
};
