import { router, useLocalSearchParams } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';

import { deleteExercise } from '@/data/areas/workouts/exercises';
import { type ExerciseProgress, exerciseProgress } from '@/data/areas/workouts/progress';
import { useAppContext, useLive } from '@/data/engine/live/live';
import { joinParts } from '@/domain/text';
import type { Metric } from '@/domain/workouts/bests';
import { useText } from '@/i18n';
import { LineChart } from '@/ui/charts/line-chart';
import { Button, IconButton } from '@/ui/controls/button';
import { Segmented } from '@/ui/controls/segmented';
import { Card, SectionHeader } from '@/ui/layout/card';
import { ListRow } from '@/ui/layout/list-row';
import { EmptyState } from '@/ui/layout/notice';
import { Screen } from '@/ui/layout/screen';
import { Sheet } from '@/ui/overlays/sheet';
import { space } from '@/ui/theme/tokens';

import { GoneScreen } from '../shared/gone-screen';
import { goBack } from '../shared/navigation';
import { OlderRecordsNotice } from '../shared/plan-notices';
import { useAction } from '../shared/use-action';
import { Figures, LeadFigure } from './figures';
import { GuideCard } from './guide-card';
import { SetLines } from './set-lines';
import { useExerciseSheet } from './use-exercise-sheet';
import { metricText, paceText, setText, speedText } from './wording';

const leave = (): void => goBack('/workouts');

const FIRST_MONTHS = 12;

interface ProgressProps {
  progress: ExerciseProgress;
  onShowAll: () => void;
  guide: ReactNode;
}

function Progress({
  progress: { exercise, metrics, bestTimes, sessions, hasOlder },
  onShowAll,
  guide,
}: ProgressProps): ReactNode {
  const wording = useText();
  const { t, format } = wording;
  const { today, settings, plan } = useAppContext();
  const unit = settings.weightUnit;
  const [chosen, setChosen] = useState<Metric | null>(null);
  const charted = metrics.find(({ metric }) => metric === chosen) ?? metrics[0];
  if (!charted && sessions.length === 0) {
    return (
      <>
        {guide}
        <EmptyState
          icon="trending-up"
          title={t('workouts.exercise.emptyTitle')}
          text={t('workouts.exercise.emptyBody')}
        />
      </>
    );
  }
  const scoreText = (metric: Metric, value: number): string =>
    metric === 'speed'
      ? speedText(wording, value, exercise.id, unit)
      : metricText(wording, metric, value, unit);
  const options = metrics.map(({ metric }) => ({
    value: metric,
    label: t(`workouts.metrics.${metric}`),
  }));
  const [lead, ...bests] = metrics.map(({ metric, best }) => ({
    label: t(`workouts.metrics.${metric}`),
    value: scoreText(metric, best.value),
    detail: `${setText(wording, best.set, exercise.measure, unit, true)} · ${format.relativeDay(best.set.day, today)}`,
  }));
  return (
    <>
      {lead && (
        <Card title={t('workouts.exercise.bests')} leads="workouts" gap={space.md}>
          <LeadFigure {...lead} />
          {bests.length > 0 && <Figures figures={bests} />}
        </Card>
      )}
      {guide}
      {bestTimes.length > 0 && (
        <Card rows title={t('workouts.exercise.bestTimes')}>
          {bestTimes.map((set, index) => (
            <ListRow
              key={index}
              title={setText(wording, set, exercise.measure, unit)}
              subtitle={joinParts(
                paceText(wording, set, exercise.id, unit),
                format.relativeDay(set.day, today),
              )}
            />
          ))}
        </Card>
      )}
      {charted && metrics.some(({ points }) => points.length > 1) && (
        <Card gap={space.md}>
          {options.length > 1 && (
            <Segmented
              label={t('workouts.exercise.chart')}
              options={options}
              value={charted.metric}
              onChange={setChosen}
            />
          )}
          <LineChart
            label={t(`workouts.metrics.${charted.metric}`)}
            points={charted.points}
            formatValue={(value) => scoreText(charted.metric, value)}
          />
        </Card>
      )}
      {hasOlder &&
        (plan === 'free' ? (
          <OlderRecordsNotice />
        ) : (
          <Button
            small
            variant="ghost"
            label={t('workouts.exercise.chartAll')}
            onPress={onShowAll}
          />
        ))}
      {sessions.length > 0 && <SectionHeader title={t('workouts.recent')} />}
      {sessions.map(({ workoutId, day, sets }) => (
        <Card
          key={workoutId}
          title={format.capitalize(format.relativeDay(day, today))}
          onPress={() => router.push({ pathname: '/workout', params: { id: workoutId } })}
        >
          <SetLines sets={sets} exercise={exercise} />
        </Card>
      ))}
    </>
  );
}

export function ExerciseScreen(): ReactNode {
  const { t } = useText();
  const { id = '' } = useLocalSearchParams<{ id?: string }>();
  const [months, setMonths] = useState<number | null>(FIRST_MONTHS);
  const progress = useLive(exerciseProgress, id, months);
  const remove = useAction(deleteExercise, {
    message: t('workouts.exercise.deleted'),
    undo: true,
    onSaved: leave,
  });
  const editing = useExerciseSheet();
  if (!progress) {
    return <GoneScreen kind="workout" loading={progress === undefined} />;
  }
  const { exercise } = progress;
  const buttons = exercise.custom && (
    <>
      <IconButton icon="pencil" label={t('common.edit')} onPress={() => editing.open(exercise)} />
      <IconButton icon={Trash} label={t('common.delete')} onPress={() => void remove.run(id)} />
    </>
  );
  return (
    <Screen
      accent="workouts"
      eyebrow={t(`workouts.muscles.${exercise.muscle}`)}
      title={exercise.name}
      onBack={leave}
      actions={buttons}
    >
      <Progress
        progress={progress}
        onShowAll={() => setMonths(null)}
        guide={!exercise.custom && <GuideCard exerciseId={id} />}
      />
      {editing.sheet && <Sheet {...editing.sheet} />}
    </Screen>
  );
}
