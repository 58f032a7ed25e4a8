import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactNode } from 'react';

import { type RoutineRun, routineRuns } from '@/data/areas/routines/queries';
import { useLive } from '@/data/engine/live/live';
import { useText } from '@/i18n';
import { ProgressBar } from '@/ui/content/progress-bar';
import { Row } from '@/ui/content/stack';
import { Text } from '@/ui/content/text';
import { Chip } from '@/ui/controls/chip';
import { Card } from '@/ui/layout/card';
import { ListRow } from '@/ui/layout/list-row';
import { EmptyState } from '@/ui/layout/notice';

import { ReorderChip } from '../../shared/reorder-chip';
import { openRoutine, openRoutineForm } from '../shared/navigation';
import { routineText } from '../shared/wording';
import { routineStarters } from './starters';

function RoutineTile({ routine, isDue, steps, done, total }: RoutineRun): ReactNode {
  const wording = useText();
  const { t } = wording;
  const next = steps.find((step) => step.expected && !step.done);
  const finished = t(total > 0 ? 'habits.routines.finished' : 'habits.routines.nothingToday');
  const state = next ? t('habits.routines.next', { step: next.title }) : finished;
  const isUnderWay = isDue && total > 0;
  return (
    <Card gap={6} onPress={() => openRoutine(routine.id)}>
      <ListRow
        icon={routine.icon}
        tone={routine.color}
        title={routine.name}
        subtitle={isDue ? state : t('habits.routines.dayOff')}
        detail={isUnderWay ? t('common.countOf', { done, total }) : undefined}
        chevron
      />
      {isUnderWay && <ProgressBar value={done / total} tone={routine.color} />}
      <Text variant="caption">{routineText(wording, routine)}</Text>
    </Card>
  );
}

export function RoutineList(): ReactNode {
  const { t } = useText();
  const runs = useLive(routineRuns);
  if (runs?.length === 0) {
    return (
      <EmptyState
        icon={ListChecks}
        title={t('habits.routines.emptyTitle')}
        text={t('habits.routines.emptyText')}
        action={{ label: t('habits.routines.new'), onPress: () => openRoutineForm() }}
      >
        <Row wrap gap={6} justify="center">
          {routineStarters(t).map(({ key, name, icon }) => (
            <Chip
              key={key}
              label={name}
              icon={icon}
              onPress={() => openRoutineForm({ starter: key })}
            />
          ))}
        </Row>
      </EmptyState>
    );
  }
  return (
    <>
      {runs?.map((run) => (
        <RoutineTile key={run.routine.id} {...run} />
      ))}
      {runs && runs.length > 1 && (
        <Row justify="center">
          <ReorderChip href="/habit-order?of=routines" />
        </Row>
      )}
    </>
  );
}
