import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { WorkoutSummary } from '@/data/areas/workouts/history';
import { useAppContext } from '@/data/engine/live/live';
import { joinParts } from '@/domain/text';
import { useText } from '@/i18n';
import { Text } from '@/ui/content/text';
import { ListRow } from '@/ui/layout/list-row';

import { volumeText, workoutName } from './wording';

export function WorkoutRow({
  summary: { id, name, day, durationMin, volume, exerciseNames },
}: {
  summary: WorkoutSummary;
}): ReactNode {
  const wording = useText();
  const { format } = wording;
  const { today, settings } = useAppContext();
  const when = [
    format.capitalize(format.relativeDay(day, today)),
    durationMin && format.duration(durationMin),
  ];
  const subtitle = (
    <>
      <Text variant="caption">{joinParts(...when)}</Text>
      {exerciseNames.length > 0 && (
        <Text variant="caption" numberOfLines={1}>
          {exerciseNames.join(', ')}
        </Text>
      )}
    </>
  );
  return (
    <ListRow
      icon="dumbbell"
      title={workoutName(wording, name)}
      subtitle={subtitle}
      value={volume > 0 ? volumeText(wording, volume, settings.weightUnit) : undefined}
      onPress={() => router.push({ pathname: '/workout', params: { id } })}
    />
  );
}
