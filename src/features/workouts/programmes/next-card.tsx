import { router } from 'expo-router';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';

import type { NextWorkout } from '@/data/areas/workouts/next-workout';
import { useAppContext } from '@/data/engine/live/live';
import { useText } from '@/i18n';
import { Column } from '@/ui/content/stack';
import { Text } from '@/ui/content/text';
import { Button } from '@/ui/controls/button';
import { Card } from '@/ui/layout/card';
import { space } from '@/ui/theme/tokens';

import { useStart } from '../use-start';
import { LiftRow } from './lift-row';

/** The next workout in full, as it will start. */
export function NextCard({ next }: { next: NextWorkout }): ReactNode {
  const { t, format } = useText();
  const { today } = useAppContext();
  const start = useStart();
  const { programme, name, day, lifts, templateId } = next;
  return (
    <Card
      leads="workouts"
      gap={space.md}
      title={programme.name}
      onPress={() => router.push({ pathname: '/programme', params: { id: programme.id } })}
    >
      <Column gap={0}>
        <Text variant="caption">
          {t('training.programme.nextOn', { day: format.relativeDay(day, today) })}
        </Text>
        <Text variant="title" maxFontSizeMultiplier={1.25}>
          {name}
        </Text>
      </Column>
      {lifts.map((lift) => (
        <LiftRow key={lift.entry.id} lift={lift} />
      ))}
      <Button
        icon={Play}
        label={t('workouts.template.start', { name })}
        onPress={() => void start({ templateId })}
      />
    </Card>
  );
}
