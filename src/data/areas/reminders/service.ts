import { isStale } from '@/data/engine/store/staleness';
import type { Store } from '@/data/engine/store/store';
import { planReminders, type Reminder, type ReminderPlan } from '@/domain/reminders/plan';
import { localInstantOf } from '@/platform/clock';
import type {
  LocalNotification,
  NotificationLabels,
  NotificationQueue,
} from '@/platform/notifications/notification-queue';

import { pendingReminders } from './pending';
import { PERMISSION_ASKED } from './preferences';

/** In the current language. */
export interface ReminderWording {
  labels(): NotificationLabels;
  message(reminder: Reminder): { title: string; body: string };
}

/** Long enough for a save to be drawn first, and for a burst of ticks to count as one. */
const AFTER_SAVE_MS = 400;

/** Keeps the system's queue of notifications equal to what the records call for. */
export class ReminderService {
  private readonly store: Store;
  private readonly queue: NotificationQueue;
  private readonly wording: ReminderWording;
  private readonly unsubscribe: () => void;
  /** Empty at launch, so all are set again: Android lists alarms that a force stop has dropped. */
  private sent = new Map<string, string>();
  private preparedWith = '';
  private sources: ReadonlySet<string> = new Set();
  private timer: ReturnType<typeof setTimeout> | undefined;
  private running: Promise<void> = Promise.resolve();
  private stopped = false;

  constructor(store: Store, queue: NotificationQueue, wording: ReminderWording) {
    this.store = store;
    this.queue = queue;
    this.wording = wording;
    this.unsubscribe = store.subscribe((event) => {
      if (isStale({ sources: this.sources }, event)) {
        this.refreshSoon();
      }
    });
  }

  refreshSoon(): void {
    this.timer ??= setTimeout(() => void this.refresh(), AFTER_SAVE_MS);
  }

  /** Never rejects. What the system refused is tried again at the next refresh. */
  refresh(): Promise<void> {
    clearTimeout(this.timer);
    this.timer = undefined;
    this.running = this.running
      .then(() => (this.stopped ? undefined : this.bringInStep()))
      .catch((error: unknown) => console.warn('Reminders were not updated', error));
    return this.running;
  }

  /** Leaves the queue as it is. Resolves once nothing more will be added to it. */
  stop(): Promise<void> {
    this.stopped = true;
    this.unsubscribe();
    clearTimeout(this.timer);
    return this.running;
  }

  private async bringInStep(): Promise<void> {
    const plan = await this.store.read(async (db) => {
      const pending = await pendingReminders(db);
      this.sources = db.sources;
      return planReminders(pending, db.now, localInstantOf);
    });
    const labels = this.wording.labels();
    if (JSON.stringify(labels) !== this.preparedWith) {
      await this.queue.prepare(labels);
      this.preparedWith = JSON.stringify(labels);
    }
    const permission = await this.queue.permission();
    if (permission === 'granted') {
      await this.apply(plan);
      return;
    }
    await this.apply({ upcoming: [], standing: [] });
    // Missions come unasked, so they are no reason to interrupt with a question.
    if (permission === 'askable' && plan.upcoming.some(({ kind }) => kind !== 'missions')) {
      await this.askOnce();
    }
  }

  private async askOnce(): Promise<void> {
    if (!(await this.store.read((db) => db.getLocal(PERMISSION_ASKED)))) {
      await this.store.run((change) => change.setLocal(PERMISSION_ASKED, true));
      // The question may stay open for long, and the records may change meanwhile.
      void this.queue.askPermission().finally(() => this.refresh());
    }
  }

  private async apply({ upcoming, standing }: ReminderPlan): Promise<void> {
    const { queue, sent } = this;
    const [scheduled, shown] = await Promise.all([queue.scheduledIds(), queue.shownIds()]);
    const wanted = new Set([...upcoming, ...standing].map(({ id }) => id));
    await Promise.all([
      ...scheduled.filter((id) => !wanted.has(id)).map((id) => queue.cancel(id)),
      ...shown.filter((id) => !wanted.has(id)).map((id) => queue.dismiss(id)),
    ]);
    const delivered = new Map<string, string>();
    this.sent = delivered;
    await Promise.all(
      upcoming.map(async (reminder) => {
        const notification = this.notificationFor(reminder);
        const content = JSON.stringify(notification);
        if (sent.get(reminder.id) !== content || !scheduled.includes(reminder.id)) {
          await queue.schedule(notification);
        }
        delivered.set(reminder.id, content);
      }),
    );
  }

  private notificationFor(reminder: Reminder): LocalNotification {
    const { id, kind, at, subjectId, day } = reminder;
    return { id, kind, at, ...this.wording.message(reminder), data: { kind, subjectId, day } };
  }
}
