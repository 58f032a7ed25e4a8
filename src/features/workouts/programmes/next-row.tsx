import type { ReactNode } from 'react';

import type { NextWorkout } from '@/data/areas/workouts/next-workout';
import { useAppContext } from '@/data/engine/live/live';
import { joinParts } from '@/domain/text';
import { useText } from '@/i18n';
import { ListRow } from '@/ui/layout/list-row';

import { workoutHeadline } from '../../shared/workout-headline';
import { useStart } from '../use-start';

/** The next workout with its most telling change. A tap starts it. */
export function NextWorkoutRow({ next }: { next: NextWorkout }): ReactNode {
  const wording = useText();
  const { t, format } = wording;
  const { today } = useAppContext();
  const start = useStart();
  const when = next.day !== today && format.capitalize(format.relativeDay(next.day, today));
  return (
    <ListRow
      icon="dumbbell"
      tone="workouts"
      title={next.name}
      subtitle={joinParts(when, workoutHeadline(wording, next.lifts))}
      value={t('training.next.start')}
      valueTone="workouts"
      onPress={() => void start({ templateId: next.templateId })}
    />
  );
}
