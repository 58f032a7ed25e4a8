import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { BUTTON_SETS } from '@/domain/reminders/plan';
import { SMALLEST_QUEUE } from '@/domain/reminders/queue';

import type {
  LocalNotification,
  NotificationPermission,
  NotificationQueue,
} from './notification-queue';

/** Android refuses an app's 501st alarm. */
const ANDROID_QUEUE = 400;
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

function triggerFor({
  kind,
  at,
  dailyAt,
}: LocalNotification): Notifications.NotificationTriggerInput {
  const { DAILY, DATE } = Notifications.SchedulableTriggerInputTypes;
  if (dailyAt) {
    const [hour = 0, minute = 0] = dailyAt.split(':').map(Number);
    return { type: DAILY, hour, minute, channelId: kind };
  }
  // iOS drops the milliseconds, and throws if that leaves the date in the past.
  return { type: DATE, date: Math.ceil(at / 1000) * 1000, channelId: kind };
}

export const notifications: NotificationQueue = {
  delivery:
    Platform.OS === 'android' && Platform.Version >= ANDROID_12 ? 'exact-on-request' : 'exact',
  capacity: Platform.OS === 'ios' ? SMALLEST_QUEUE : ANDROID_QUEUE,
  startsInexact: Platform.OS === 'android' && Platform.Version >= ANDROID_14,

  async prepare({ channels, ...titles }) {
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
    for (const [name, buttons] of Object.entries(BUTTON_SETS)) {
      await Notifications.setNotificationCategoryAsync(
        name,
        buttons.map((identifier) => ({
          identifier,
          buttonTitle: titles[identifier],
          options: { opensAppToForeground: true },
        })),
      );
    }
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

  async schedule(notification) {
    const { id, kind, title, body, data, buttons } = notification;
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: {
        title,
        body,
        data,
        sound: kind !== 'missions',
        ...(buttons && { categoryIdentifier: buttons }),
      },
      trigger: triggerFor(notification),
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
      notification: { request, date },
    }: Notifications.NotificationResponse): void {
      Notifications.clearLastNotificationResponse();
      listener({
        id: request.identifier,
        action: BUTTON_SETS.finishable.find((button) => button === actionIdentifier) ?? 'open',
        data: request.content.data,
        // iOS counts in seconds, and Android in milliseconds.
        shownAt: Platform.OS === 'ios' ? date * 1000 : date,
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
