import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';

import type { TimeOfDay } from '@/domain/calendar/days';
import { MAX_REMINDERS } from '@/domain/habits/schedule';
import { useText } from '@/i18n';
import { Row } from '@/ui/content/stack';
import { Chip } from '@/ui/controls/chip';
import { TimeField, TimePicker } from '@/ui/pickers/time-picker';

import type { DraftProps } from './habit-draft';

/** One field, and under it the day's further reminders once there is a first. */
export function ReminderFields({ values: { times }, set }: DraftProps): ReactNode {
  const { t, format } = useText();
  const [picking, setPicking] = useState<number | null>(null);

  function replace(at: number, time?: TimeOfDay): void {
    const others = times.filter((_, index) => index !== at);
    set({ times: [...new Set([...others, ...(time ? [time] : [])])].sort() });
  }

  return (
    <>
      <TimeField
        label={t('habits.form.reminder')}
        placeholder={t('habits.form.noReminder')}
        value={times[0] ?? null}
        onChange={(time) => replace(0, time)}
        onClear={() => replace(0)}
      />
      {times.length > 0 && (
        <Row wrap gap={6}>
          {times.slice(1).map((time, at) => (
            <Chip key={time} label={format.time(time)} onPress={() => setPicking(at + 1)} />
          ))}
          {times.length < MAX_REMINDERS && (
            <Chip
              icon={Plus}
              label={t('habits.form.anotherReminder')}
              onPress={() => setPicking(times.length)}
            />
          )}
        </Row>
      )}
      {picking !== null && (
        <TimePicker
          title={t('habits.form.reminder')}
          value={times[picking] ?? times.at(-1) ?? null}
          onChange={(time) => replace(picking, time)}
          onClear={() => replace(picking)}
          onClose={() => setPicking(null)}
        />
      )}
    </>
  );
}
