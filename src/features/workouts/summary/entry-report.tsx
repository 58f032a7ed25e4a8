import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { EntryReport } from '@/data/areas/workouts/report';
import { useAppContext } from '@/data/engine/live/live';
import type { Difference } from '@/domain/workouts/comparison';
import { paceStyleOf } from '@/domain/workouts/pace';
import type { WeightUnit } from '@/domain/workouts/units';
import { useText, type Wording } from '@/i18n';
import { Text } from '@/ui/content/text';
import { Card } from '@/ui/layout/card';

import { SetLines } from '../set-lines';
import { metricText, setText, shownPaceText, signed } from '../wording';

function differenceText(
  wording: Wording,
  { metric, by }: Difference,
  exerciseId: string,
  unit: WeightUnit,
): string {
  return signed(by, (size) => {
    if (metric === 'speed') {
      return shownPaceText(wording, size, paceStyleOf(exerciseId, unit));
    }
    return metric === 'reps'
      ? wording.t('workouts.repCount', { count: size })
      : metricText(wording, metric, size, unit);
  });
}

/** One exercise of a finished workout, with how it went against the time before. */
export function EntryReportCard({
  report: { entry, exercise, bestSetId, last, difference },
  isInSuperset,
}: {
  report: EntryReport;
  isInSuperset: boolean;
}): ReactNode {
  const wording = useText();
  const { t } = wording;
  const unit = useAppContext().settings.weightUnit;
  const verdict = difference
    ? differenceText(wording, difference, exercise.id, unit)
    : t(last.length > 0 ? 'training.summary.same' : 'training.summary.first');
  const lastSets = last.map((set) => setText(wording, set, exercise.measure, unit, true));
  return (
    <Card
      title={exercise.name}
      aside={
        <Text
          variant={difference ? 'label' : 'caption'}
          tone={difference?.isBetter ? 'workouts' : 'muted'}
        >
          {verdict}
        </Text>
      }
      onPress={() => router.push({ pathname: '/exercise', params: { id: exercise.id } })}
    >
      {isInSuperset && (
        <Text variant="label" tone="xp">
          {t('workouts.entry.superset')}
        </Text>
      )}
      {entry.note ? <Text tone="muted">{entry.note}</Text> : null}
      <SetLines
        sets={entry.sets}
        exercise={exercise}
        best={entry.sets.find(({ id }) => id === bestSetId)}
      />
      {difference && (
        <Text variant="caption">{t('training.summary.last', { sets: lastSets.join(' · ') })}</Text>
      )}
    </Card>
  );
}
