import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useAppContext } from '@/data/store/live';
import type { WorkoutSummary } from '@/data/workouts/history';
import { joinParts } from '@/domain/text';
import { useText } from '@/i18n';
import { ListRow } from '@/ui/list-row';
import { Text } from '@/ui/text';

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
