import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';

import type { Habit } from '@/data/areas/habits/histories';
import { runningTimers, startTimer } from '@/data/areas/habits/timers';
import { useLive } from '@/data/engine/live/live';
import { useText } from '@/i18n';
import { Chip } from '@/ui/controls/chip';
import { ignoreSecondTap } from '@/ui/controls/second-tap';

import { useAction } from '../../shared/use-action';

/** For a habit in minutes. Draws nothing while its timer runs. */
export function TimerChip({
  habit,
  onStarted,
}: {
  habit: Habit;
  onStarted?: () => void;
}): ReactNode {
  const { t } = useText();
  const timers = useLive(runningTimers);
  const start = useAction(startTimer, { onSaved: onStarted });
  if (timers?.some((timer) => timer.habit.id === habit.id)) {
    return null;
  }
  return (
    <Chip
      icon={Timer}
      label={t('habits.timer.start')}
      onPress={() => {
        ignoreSecondTap();
        void start.run(habit.id);
      }}
    />
  );
}
