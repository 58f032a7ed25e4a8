import type {
  LocalNotification,
  NotificationPermission,
  NotificationQueue,
  NotificationResponse,
} from './notification-queue';

// A page cannot schedule a notification, so these wait in the open tab and end with it.
// One that repeats is set again by the refresh at midnight.
const waiting = new Map<string, ReturnType<typeof setTimeout>>();
const shown = new Map<string, Notification>();
const listeners = new Set<(response: NotificationResponse) => void>();

// Timers stand still while a computer sleeps, so a long wait is taken in steps.
const LONGEST_WAIT_MS = 60_000;

function currentPermission(): NotificationPermission {
  // Chrome on Android has the class, but allows it only from a service worker.
  if (!('Notification' in globalThis) || navigator.userAgent.includes('Android')) {
    return 'unsupported';
  }
  return ({ granted: 'granted', default: 'askable', denied: 'blocked' } as const)[
    Notification.permission
  ];
}

function show({ id, at, title, body, data }: LocalNotification): void {
  const notification = new Notification(title, { body, tag: id });
  notification.addEventListener('click', () => {
    window.focus();
    for (const listener of listeners) {
      listener({ id, action: 'open', data, shownAt: at });
    }
  });
  shown.set(id, notification);
}

function cancel(id: string): void {
  clearTimeout(waiting.get(id));
  waiting.delete(id);
}

function dismiss(id: string): void {
  shown.get(id)?.close();
  shown.delete(id);
}

function showWhenDue(notification: LocalNotification): void {
  const wait = notification.at - Date.now();
  cancel(notification.id);
  if (wait > 0) {
    waiting.set(
      notification.id,
      setTimeout(showWhenDue, Math.min(wait, LONGEST_WAIT_MS), notification),
    );
  } else {
    show(notification);
  }
}

export const notifications: NotificationQueue = {
  delivery: 'while-open',
  capacity: Infinity,
  prepare: async () => undefined,
  permission: async () => currentPermission(),
  async askPermission() {
    await Notification.requestPermission();
    return currentPermission();
  },
  scheduledIds: async () => [...waiting.keys()],
  shownIds: async () => [...shown.keys()],
  schedule: async (notification) => showWhenDue(notification),
  cancel: async (id) => cancel(id),
  dismiss: async (id) => dismiss(id),
  async clear() {
    for (const id of [...waiting.keys(), ...shown.keys()]) {
      cancel(id);
      dismiss(id);
    }
  },
  onResponse(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};
