import { Linking } from 'react-native';

import type { ReminderWording } from '@/data/areas/reminders/service';
import { SNOOZE_MINUTES } from '@/data/areas/reminders/snooze';
import { REMINDER_KINDS, type ReminderKind } from '@/domain/reminders/plan';
import { currentText } from '@/i18n';
import { isLockOn } from '@/platform/security/lock-setting';
import { confirm } from '@/ui/overlays/overlays';

export function openExactTiming(): void {
  Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM').catch(console.error);
}

export const reminderWording: ReminderWording = {
  labels() {
    const { t } = currentText();
    const channels = Object.fromEntries(
      REMINDER_KINDS.map((kind) => [kind, t(`reminders.${kind}.name`)]),
    );
    return {
      channels: channels as Record<ReminderKind, string>,
      done: t('common.done'),
      snooze: t('reminders.snooze', { minutes: SNOOZE_MINUTES }),
    };
  },
  offerExactTiming() {
    const { t } = currentText();
    const question = {
      title: t('reminders.exact'),
      message: t('reminders.exactWhy'),
      confirmLabel: t('reminders.openSettings'),
      cancelLabel: t('backup.reminder.later'),
    };
    void confirm(question).then((isWanted) => isWanted && openExactTiming());
  },
  isDiscreet: isLockOn,
  message({ kind, name, day, due, together }, isDiscreet) {
    const { t, format } = currentText();
    if (together) {
      return {
        title: t('reminders.several.title'),
        body: isDiscreet ? t('reminders.several.body') : together.join(' · '),
      };
    }
    const hasName = kind !== 'missions' && kind !== 'rest';
    const title = hasName && !isDiscreet ? name : t(`reminders.${kind}.title`);
    const time = due ? format.time(due.time) : '';
    return due && due.day !== day
      ? { title, body: t('reminders.dueOn', { day: format.day(due.day, 'weekday'), time }) }
      : { title, body: t(`reminders.${kind}.body`, { time }) };
  },
};
