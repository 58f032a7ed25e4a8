import { router } from 'expo-router';
import RepeatIcon from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';

import type { LaterOccurrence } from '@/data/areas/tasks/occurrences';
import { nextWorkout, type PlannedWorkout } from '@/data/areas/workouts/next-workout';
import { useLive } from '@/data/engine/live/live';
import { joinParts } from '@/domain/text';
import { useText } from '@/i18n';
import { Icon, type IconSource } from '@/ui/content/icon';
import { Text } from '@/ui/content/text';
import { Touchable } from '@/ui/controls/touchable';
import { themedStyles } from '@/ui/theme/theme';
import { radius, space, TARGET, type Tone } from '@/ui/theme/tokens';

import { workoutHeadline } from '../../shared/workout-headline';
import type { Board } from './planner-card';

interface OutlineProps {
  icon: IconSource;
  tone?: Tone;
  words: string;
  label: string;
  board: Board;
  onPress: () => void;
}

/** Shows that a day is spoken for, by something that cannot be ticked or moved here. */
function Outline({ icon, tone, words, board, ...press }: OutlineProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable {...press} highlight style={[styles.card, board.wide && styles.wideCard]}>
      <Icon icon={icon} tone={tone} size={16} />
      <Text
        grow
        variant={board.wide ? 'caption' : 'body'}
        tone="muted"
        numberOfLines={board.wide ? 3 : undefined}
      >
        {words}
      </Text>
    </Touchable>
  );
}

/** A repeating task's later day, which waits for the earlier ones to be done. */
export function LaterCard({
  occurrence,
  board,
}: {
  occurrence: LaterOccurrence;
  board: Board;
}): ReactNode {
  const { t, format } = useText();
  const { title, dueTime, durationMin } = occurrence;
  const words = joinParts(
    title,
    dueTime && format.time(dueTime),
    durationMin && format.duration(durationMin),
  );
  return (
    <Outline
      {...{ words, board }}
      icon={RepeatIcon}
      label={`${t('tasks.editNamed', { title: words })}, ${t('tasks.repeats')}`}
      onPress={() => board.actions.open(occurrence)}
    />
  );
}

export function WorkoutCard({
  workout,
  board,
}: {
  workout: PlannedWorkout;
  board: Board;
}): ReactNode {
  const wording = useText();
  // Only the next has its weights, since the others' depend on it.
  const next = useLive(nextWorkout);
  const isNext = next?.day === workout.day && next.templateId === workout.templateId;
  const words = joinParts(workout.name, isNext && workoutHeadline(wording, next.lifts));
  return (
    <Outline
      icon="dumbbell"
      tone="workouts"
      words={words}
      label={`${words}, ${wording.t('search.workout')}`}
      board={board}
      onPress={() => router.push('/programme')}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    minHeight: TARGET,
    paddingHorizontal: space.lg,
    paddingVertical: 6,
    borderRadius: radius.small,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.selected,
  },
  wideCard: { gap: 10, paddingLeft: 10, paddingRight: space.xs },
}));
