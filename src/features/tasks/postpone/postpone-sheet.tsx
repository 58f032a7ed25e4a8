import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { findOccurrence } from '@/data/areas/tasks/series';
import { useAppContext, useLive } from '@/data/engine/live/live';
import type { Day } from '@/domain/calendar/days';
import { firstDayOf } from '@/domain/tasks/order';
import { useText } from '@/i18n';
import { Text } from '@/ui/content/text';
import { ignoreSecondTap } from '@/ui/controls/second-tap';
import { Sheet } from '@/ui/overlays/sheet';
import { DatePicker } from '@/ui/pickers/date-picker';
import { Accent } from '@/ui/theme/theme';

import { goBack } from '../../shared/navigation';
import { SkipChips } from './skip-chips';
import { useReschedule } from './use-postpone';

function close(): void {
  goBack('/tasks');
}

/** Picks another day for the occurrence whose key is `id`. */
export function PostponeSheet(): ReactNode {
  const { t } = useText();
  const { today } = useAppContext();
  const { id = '' } = useLocalSearchParams<{ id?: string }>();
  const live = useLive(findOccurrence, id);
  // The sheet outlives a skipped occurrence, so that it does not flash a notice on the way out.
  const [task, setTask] = useState(live);
  if (live && live !== task) {
    setTask(live);
  }
  const reschedule = useReschedule();
  if (!task) {
    return live === null && <Sheet title={t('tasks.form.gone')} onClose={close} />;
  }

  const day = firstDayOf(task);

  function moveTo(chosen: Day | null): void {
    ignoreSecondTap();
    reschedule([id], chosen);
  }

  return (
    <Accent value="tasks">
      <DatePicker
        title={task.title}
        shortcuts="future"
        // An overdue task's calendar opens on this month, not on the one that it was due in.
        value={day && day >= today ? day : null}
        onChange={moveTo}
        onClear={task.repeat || !day ? undefined : () => moveTo(null)}
        onClose={close}
      >
        {task.repeat && <Text variant="caption">{t('tasks.postpone.keepsRhythm')}</Text>}
        <SkipChips task={task} onSaved={close} />
      </DatePicker>
    </Accent>
  );
}
