import type { TimeOfDay } from '@/domain/calendar/days';
import type { ButtonSet, ReminderKind } from '@/domain/reminders/plan';

export type NotificationPermission = 'granted' | 'askable' | 'blocked' | 'unsupported';

export interface LocalNotification {
  id: string;
  kind: ReminderKind;
  /** Milliseconds since 1970. */
  at: number;
  /** Repeats it at this time every day, starting with the next. */
  dailyAt?: TimeOfDay;
  title: string;
  body: string;
  data: Record<string, string>;
  buttons?: ButtonSet;
}

export interface NotificationResponse {
  id: string;
  action: 'open' | 'done' | 'snooze';
  data: unknown;
  shownAt: number;
}

export interface NotificationLabels {
  channels: Record<ReminderKind, string>;
  done: string;
  snooze: string;
}

/** The system's scheduled and shown notifications. */
export interface NotificationQueue {
  /** `exact-on-request` is Android 12 and later; `while-open` is a browser. */
  delivery: 'exact' | 'exact-on-request' | 'while-open';
  /** How many notifications may wait at once. */
  capacity: number;
  /** From Android 14, on-time alarms are off until the user allows them. */
  startsInexact?: boolean;
  /** Names the Android channels and the buttons. Call it before asking or scheduling. */
  prepare(labels: NotificationLabels): Promise<void>;
  permission(): Promise<NotificationPermission>;
  askPermission(): Promise<NotificationPermission>;
  scheduledIds(): Promise<string[]>;
  shownIds(): Promise<string[]>;
  /** Replaces any with the same id. */
  schedule(notification: LocalNotification): Promise<void>;
  cancel(id: string): Promise<void>;
  dismiss(id: string): Promise<void>;
  clear(): Promise<void>;
  /** Also hears the tap that launched the app. */
  onResponse(listener: (response: NotificationResponse) => void): () => void;
}
