import { type ReactNode, useState } from 'react';

import { type Pause, pauseHabits } from '@/data/areas/habits/breaks';
import { useAppContext } from '@/data/engine/live/live';
import { useText } from '@/i18n';
import { Text } from '@/ui/content/text';
import { Button } from '@/ui/controls/button';
import { Sheet } from '@/ui/overlays/sheet';
import { DateField } from '@/ui/pickers/date-picker';

import { useAction } from '../../shared/use-action';

export function PauseSheet({
  habitIds,
  withAll = false,
  onClose,
}: {
  habitIds: string[];
  withAll?: boolean;
  onClose: () => void;
}): ReactNode {
  const { t } = useText();
  const { today } = useAppContext();
  const [days, setDays] = useState<Pause>({ fromDay: today, toDay: null });
  const pause = useAction(pauseHabits, { message: t('habits.pause.saved'), undo: true });

  async function submit(): Promise<void> {
    if ((await pause.run(habitIds, days, withAll)).ok) {
      onClose();
    }
  }

  return (
    <Sheet
      title={t('habits.pause.title')}
      onClose={onClose}
      footer={<Button label={t('habits.pause.action')} onPress={() => void submit()} />}
    >
      <Text tone="muted">{t('habits.pause.text')}</Text>
      <DateField
        label={t('habits.pause.from')}
        value={days.fromDay}
        shortcuts="future"
        error={pause.errors.fromDay}
        onChange={(fromDay) => setDays({ ...days, fromDay })}
      />
      <DateField
        label={t('habits.pause.to')}
        placeholder={t('habits.pause.open')}
        value={days.toDay}
        min={days.fromDay}
        shortcuts="future"
        error={pause.errors.toDay}
        onChange={(toDay) => setDays({ ...days, toDay })}
        onClear={() => setDays({ ...days, toDay: null })}
      />
    </Sheet>
  );
}
