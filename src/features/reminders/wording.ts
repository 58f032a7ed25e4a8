import type { ReminderWording } from '@/data/areas/reminders/service';
import { REMINDER_KINDS, type ReminderKind } from '@/domain/reminders/plan';
import { currentText } from '@/i18n';

export const reminderWording: ReminderWording = {
  labels() {
    const { t } = currentText();
    const channels = Object.fromEntries(
      REMINDER_KINDS.map((kind) => [kind, t(`reminders.${kind}.name`)]),
    );
    return { channels: channels as Record<ReminderKind, string>, done: t('common.done') };
  },
  message({ kind, name, at }) {
    const { t, format } = currentText();
    const title = kind === 'missions' || kind === 'rest' ? t(`reminders.${kind}.title`) : name;
    return { title, body: t(`reminders.${kind}.body`, { time: format.timeAt(at) }) };
  },
};
