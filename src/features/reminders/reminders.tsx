import { type Href, router } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { AppState } from 'react-native';

import { markReminderDone } from '@/data/areas/reminders/respond';
import { ReminderService } from '@/data/areas/reminders/service';
import { snoozeReminder } from '@/data/areas/reminders/snooze';
import { noteUse } from '@/data/areas/reminders/sources/missions';
import { subjectOf } from '@/data/areas/reminders/subject';
import { useStore } from '@/data/engine/live/live';
import type { Store } from '@/data/engine/store/store';
import type { ReminderKind, Subject } from '@/domain/reminders/plan';
import { useText } from '@/i18n';
import { notifications } from '@/platform/notifications/notifications';

import { billHref } from '../shared/navigation';
import { useAction } from '../shared/use-action';
import { reminderWording } from './wording';

function screenFor({ kind, subjectId }: Subject): Href {
  const screens: Record<ReminderKind, Href> = {
    timer: { pathname: '/habit', params: { id: subjectId } },
    routine: { pathname: '/routine', params: { id: subjectId } },
    habit: { pathname: '/habit', params: { id: subjectId } },
    task: `/task-form?id=${subjectId}`,
    bill: billHref(subjectId),
    overdraft: `/money?tab=ahead&of=${subjectId}`,
    missions: '/',
    rest: '/live-workout',
  };
  return screens[kind];
}

let running: ReminderService | null = null;

/** After the user has changed the permission. */
export function refreshReminders(): void {
  void running?.refresh();
}

/** For work in the background, where the screens may never have started. */
export function refillReminders(store: Store): Promise<void> {
  return (
    running?.refresh() ?? new ReminderService(store, notifications, reminderWording).refreshOnce()
  );
}

/** Keeps reminders in step with the open database, and answers taps on them. */
export function Reminders(): ReactNode {
  const { t, format, locale } = useText();
  const store = useStore();
  const markDone = useAction(markReminderDone, {
    message: (result) => t(`reminders.done.${result}`),
  }).run;
  const snooze = useAction(snoozeReminder, {
    message: (until) => t('reminders.snoozed', { time: format.timeAt(until) }),
  }).run;

  useEffect(() => {
    const service = new ReminderService(store, notifications, reminderWording);
    running = service;
    // Coming back finds a new time zone or permission. Leaving must not wait for a timer.
    const subscription = AppState.addEventListener('change', (state) => {
      void store.run(noteUse);
      void (state === 'active' ? service.resume() : service.refresh());
    });
    void store.run(noteUse);
    return () => {
      subscription.remove();
      running = running === service ? null : running;
      void service.stop();
    };
  }, [store]);

  useEffect(() => running?.refreshSoon(), [store, locale]);

  useEffect(
    () =>
      notifications.onResponse(({ id, action, data, shownAt }) => {
        const subject = subjectOf(data, shownAt);
        if (!subject) {
          return;
        }
        if (action === 'open') {
          router.navigate(screenFor(subject));
          return;
        }
        // Android leaves a notification up after one of its buttons is pressed.
        void notifications.dismiss(id);
        if (action === 'snooze') {
          void snooze(subject);
          return;
        }
        void markDone(id, subject).then((outcome) => {
          if (outcome.ok && outcome.value === 'needsAmount') {
            router.navigate(screenFor(subject));
          }
        });
      }),
    [markDone, snooze],
  );
  return null;
}
