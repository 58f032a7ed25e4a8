import FastForward from 'lucide-react-native/icons/fast-forward';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import type { ReactNode } from 'react';

import type { Task } from '@/data/areas/tasks/series';
import { useAppContext } from '@/data/engine/live/live';
import { dueAfterSkip, occurrenceId } from '@/domain/tasks/schedule';
import { useText } from '@/i18n';
import { Row } from '@/ui/content/stack';
import { Chip } from '@/ui/controls/chip';
import { ignoreSecondTap } from '@/ui/controls/second-tap';

import { useSkip } from './use-postpone';

/** For an open repeating task. The second chip shows when the next occurrence is overdue too. */
export function SkipChips({ task, onSaved }: { task: Task; onSaved?: () => void }): ReactNode {
  const { t } = useText();
  const { today } = useAppContext();
  const run = useSkip(onSaved);
  if (!task.repeat || task.completedOn) {
    return null;
  }

  function skip(passesMissed: boolean): void {
    ignoreSecondTap();
    void run(occurrenceId(task), passesMissed);
  }

  return (
    <Row wrap gap={6}>
      <Chip icon={SkipForward} label={t('tasks.skip.one')} onPress={() => skip(false)} />
      {(dueAfterSkip(task, today) ?? today) < today && (
        <Chip icon={FastForward} label={t('tasks.skip.missed')} onPress={() => skip(true)} />
      )}
    </Row>
  );
}
