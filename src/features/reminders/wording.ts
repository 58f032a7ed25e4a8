import { Linking } from 'react-native';

import type { ReminderWording } from '@/data/areas/reminders/service';
import { REMINDER_KINDS, type ReminderKind } from '@/domain/reminders/plan';
import { currentText } from '@/i18n';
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
    return { channels: channels as Record<ReminderKind, string>, done: t('common.done') };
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
  message({ kind, name, at }) {
    const { t, format } = currentText();
    const title = kind === 'missions' || kind === 'rest' ? t(`reminders.${kind}.title`) : name;
    return { title, body: t(`reminders.${kind}.body`, { time: format.timeAt(at) }) };
  },
};
