import type { ReactNode } from 'react';

import { type RoutineRun, routineRuns } from '@/data/areas/routines/queries';
import { useLive } from '@/data/engine/live/live';
import { useText } from '@/i18n';
import { Card } from '@/ui/layout/card';
import { ListRow } from '@/ui/layout/list-row';

import { openRoutine } from '../shared/navigation';

function RoutineRow({ routine, done, total }: RoutineRun): ReactNode {
  const { t } = useText();
  const isFinished = done === total;
  return (
    <ListRow
      icon={routine.icon}
      tone={routine.color}
      title={routine.name}
      titleTone={isFinished ? 'muted' : 'text'}
      subtitle={
        isFinished
          ? t('habits.routines.finished')
          : t('habits.routines.stepsDone', { done, count: total })
      }
      value={
        isFinished ? undefined : t(done > 0 ? 'habits.routines.continue' : 'habits.routines.start')
      }
      valueTone="habits"
      onPress={() => openRoutine(routine.id)}
    />
  );
}

/** Today's routines. Draws nothing on a day without any. */
export function RoutinesCard(): ReactNode {
  const runs = useLive(routineRuns)?.filter(({ isDue, total }) => isDue && total > 0);
  return runs?.length ? (
    <Card rows testID="routines-card">
      {runs.map((run) => (
        <RoutineRow key={run.routine.id} {...run} />
      ))}
    </Card>
  ) : null;
}
