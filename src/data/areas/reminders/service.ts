import type { Local } from '@/data/engine/store/reader';
import { isStale } from '@/data/engine/store/staleness';
import type { Store } from '@/data/engine/store/store';
import { BUTTONS_BY_KIND, subjectDayOf } from '@/domain/reminders/plan';
import { queueReminders, type Reminder, type ReminderQueue } from '@/domain/reminders/queue';
import { localInstantOf } from '@/platform/clock';
import type {
  LocalNotification,
  NotificationLabels,
  NotificationQueue,
} from '@/platform/notifications/notification-queue';

import { pendingReminders } from './pending';
import { EXACT_OFFERED, PERMISSION_ASKED } from './preferences';

/** In the current language. */
export interface ReminderWording {
  labels(): NotificationLabels;
  /** Whether the app lock is on, which keeps the records' names out of notifications. */
  isDiscreet(): Promise<boolean>;
  message(reminder: Reminder, isDiscreet: boolean): { title: string; body: string };
  /** Asks whether to open the system's setting for on-time alarms. */
  offerExactTiming(): void;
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
  private mayAsk = true;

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

  /** One refresh with nobody there to answer a question, for work in the background. */
  async refreshOnce(): Promise<void> {
    this.mayAsk = false;
    await this.refresh();
    await this.stop();
  }

  /** Android makes an alarm exact only as it is set, and never says that the user allowed that. */
  resume(): Promise<void> {
    if (this.queue.delivery === 'exact-on-request') {
      this.running = this.running.then(() => this.sent.clear());
    }
    return this.refresh();
  }

  /** Leaves the queue as it is. Resolves once nothing more will be added to it. */
  stop(): Promise<void> {
    this.stopped = true;
    this.unsubscribe();
    clearTimeout(this.timer);
    return this.running;
  }

  private async bringInStep(): Promise<void> {
    const plan = await this.store.readCached(async (db) => {
      const pending = await pendingReminders(db);
      this.sources = db.sources;
      const { now, today } = db;
      const { capacity } = this.queue;
      return queueReminders(pending, { now, today, capacity, instantOf: localInstantOf });
    });
    const labels = this.wording.labels();
    if (JSON.stringify(labels) !== this.preparedWith) {
      await this.queue.prepare(labels);
      this.preparedWith = JSON.stringify(labels);
    }
    const permission = await this.queue.permission();
    if (permission === 'granted') {
      await this.apply(plan);
      const isTimed = plan.upcoming.some(({ kind }) => ['habit', 'routine', 'task'].includes(kind));
      if (isTimed && this.queue.startsInexact && (await this.isFirst(EXACT_OFFERED))) {
        this.wording.offerExactTiming();
      }
      return;
    }
    await this.apply({ upcoming: [], standing: [], onShow: [] });
    // Missions come unasked, so they are no reason to interrupt with a question.
    const isWanted = plan.upcoming.some(({ kind }) => kind !== 'missions');
    if (permission === 'askable' && isWanted && (await this.isFirst(PERMISSION_ASKED))) {
      // The question may stay open for long, and the records may change meanwhile.
      void this.queue.askPermission().finally(() => this.refresh());
    }
  }

  /** Each question is asked once on a device. */
  private async isFirst(asked: Local<boolean>): Promise<boolean> {
    if (!this.mayAsk || (await this.store.read((db) => db.getLocal(asked)))) {
      return false;
    }
    return (await this.store.run((change) => change.setLocal(asked, true))).ok;
  }

  private async apply({ upcoming, standing, onShow }: ReminderQueue): Promise<void> {
    const { queue, sent } = this;
    const [scheduled, shown, isDiscreet] = await Promise.all([
      queue.scheduledIds(),
      queue.shownIds(),
      this.wording.isDiscreet(),
    ]);
    const wanted = new Set([...upcoming.map(({ id }) => id), ...standing]);
    await Promise.all([
      ...scheduled.filter((id) => !wanted.has(id)).map((id) => queue.cancel(id)),
      ...shown.filter((id) => !onShow.includes(id)).map((id) => queue.dismiss(id)),
    ]);
    const delivered = new Map<string, string>();
    this.sent = delivered;
    await Promise.all(
      upcoming.map(async (reminder) => {
        const notification = this.notificationFor(reminder, isDiscreet);
        const content = JSON.stringify(notification);
        if (sent.get(reminder.id) !== content || !scheduled.includes(reminder.id)) {
          await queue.schedule(notification);
        }
        delivered.set(reminder.id, content);
      }),
    );
  }

  private notificationFor(reminder: Reminder, isDiscreet: boolean): LocalNotification {
    const { id, kind, at, subjectId, dailyAt, together } = reminder;
    const subject = { kind, subjectId, day: subjectDayOf(reminder), ...(dailyAt && { dailyAt }) };
    return {
      id,
      kind,
      at,
      dailyAt,
      ...this.wording.message(reminder, isDiscreet),
      // One that stands for several has no one record to open or to finish.
      data: together ? {} : subject,
      buttons: together ? undefined : BUTTONS_BY_KIND[kind],
    };
  }
}
