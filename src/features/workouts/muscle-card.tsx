import { type ReactNode, useState } from 'react';

import { setsByMuscle } from '@/data/areas/workouts/totals';
import { useAppContext, useLive } from '@/data/engine/live/live';
import { addDays, weekOf } from '@/domain/calendar/days';
import { MUSCLES } from '@/domain/workouts/exercise';
import { useText } from '@/i18n';
import { ProgressBar } from '@/ui/content/progress-bar';
import { Column, Row } from '@/ui/content/stack';
import { Text } from '@/ui/content/text';
import { StepButtons } from '@/ui/controls/step-buttons';
import { Card } from '@/ui/layout/card';
import { space } from '@/ui/theme/tokens';

/** A week's working sets for each muscle group, beside the week before's. */
export function MuscleCard(): ReactNode {
  const { t, format } = useText();
  const { today, settings } = useAppContext();
  const [weeksBack, setWeeksBack] = useState(0);
  const week = weekOf(addDays(today, -7 * weeksBack), settings.weekStart);
  const sets = useLive(setsByMuscle, week);
  const before = useLive(setsByMuscle, weekOf(addDays(week.from, -1), settings.weekStart));
  const muscles = MUSCLES.filter((muscle) => sets?.[muscle] ?? before?.[muscle]);
  if (muscles.length === 0 && weeksBack === 0) {
    return null;
  }
  const most = Math.max(...Object.values({ ...sets }), ...Object.values({ ...before }));
  return (
    <Card title={t('training.muscles.title')} gap={space.md} testID="muscle-sets">
      <Row>
        <StepButtons
          previous={{
            label: t('training.muscles.earlier'),
            onPress: () => setWeeksBack(weeksBack + 1),
          }}
          next={{
            label: t('training.muscles.later'),
            disabled: weeksBack === 0,
            onPress: () => setWeeksBack(weeksBack - 1),
          }}
        >
          <Text grow align="center" weight="medium" aria-live="polite">
            {weeksBack === 0 ? t('workouts.thisWeek') : format.range(week)}
          </Text>
        </StepButtons>
      </Row>
      {muscles.length === 0 && <Text tone="muted">{t('training.muscles.none')}</Text>}
      {muscles.map((muscle) => (
        <Column key={muscle} gap={space.xs}>
          <Row wrap justify="space-between">
            <Text>
              {t(`workouts.muscles.${muscle}`)}{' '}
              <Text variant="strong" tabular>
                {format.number(sets?.[muscle] ?? 0)}
              </Text>
            </Text>
            <Text variant="caption">
              {t('training.muscles.before', { sets: before?.[muscle] ?? 0 })}
            </Text>
          </Row>
          <ProgressBar value={(sets?.[muscle] ?? 0) / most} />
        </Column>
      ))}
    </Card>
  );
}
