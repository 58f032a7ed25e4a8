import { router } from 'expo-router';
import type { ReactNode } from 'react';

import {
  type NextWorkout,
  nextWorkout,
  type PlannedWorkout,
} from '@/data/areas/workouts/next-workout';
import { useAppContext, useLive } from '@/data/engine/live/live';
import { joinParts } from '@/domain/text';
import { useText } from '@/i18n';
import { ListRow } from '@/ui/layout/list-row';

import { useStart } from '../use-start';
import { headline } from './wording';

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
      subtitle={joinParts(when, headline(wording, next.lifts))}
      value={t('training.next.start')}
      valueTone="workouts"
      onPress={() => void start({ templateId: next.templateId })}
    />
  );
}

/** A workout in the planner. Only the next has its weights, since the others' depend on it. */
export function PlannedWorkoutRow({ workout }: { workout: PlannedWorkout }): ReactNode {
  const wording = useText();
  const next = useLive(nextWorkout);
  const isNext = next?.day === workout.day && next.templateId === workout.templateId;
  return (
    <ListRow
      icon="dumbbell"
      tone="workouts"
      title={workout.name}
      subtitle={isNext ? headline(wording, next.lifts) : undefined}
      chevron
      onPress={() => router.push('/programme')}
    />
  );
}
