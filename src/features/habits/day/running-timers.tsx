import Timer from 'lucide-react-native/icons/timer';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';

import { habitOn } from '@/data/areas/habits/details';
import {
  discardTimer,
  type HabitTimer,
  runningTimers,
  stopTimer,
} from '@/data/areas/habits/timers';
import { useLive, useStore } from '@/data/engine/live/live';
import { MAX_TIMED_MINUTES, minutesSince, seemsForgotten } from '@/domain/habits/timer';
import { joinParts } from '@/domain/text';
import { useText } from '@/i18n';
import { IconTile } from '@/ui/content/icon';
import { Column, Row } from '@/ui/content/stack';
import { Text } from '@/ui/content/text';
import { Button, IconButton } from '@/ui/controls/button';
import { ignoreSecondTap } from '@/ui/controls/second-tap';
import { Card } from '@/ui/layout/card';
import { showMenu } from '@/ui/overlays/overlays';
import { space } from '@/ui/theme/tokens';

import { useAction } from '../../shared/use-action';
import { useNow } from '../../shared/use-now';
import type { Ticking } from './use-ticking';

const CLOCK_ROOM = { flexGrow: 1, flexShrink: 1, flexBasis: 90 };

function TimerCard({
  timer,
  openDay,
}: Pick<Ticking, 'openDay'> & { timer: HabitTimer }): ReactNode {
  const { t, format } = useText();
  const store = useStore();
  const now = useNow();
  const { habit, day, startedAt, dailyTarget } = timer;
  const discard = useAction(discardTimer, { message: t('habits.timer.discarded'), undo: true });
  const stop = useAction(stopTimer, {
    message: (minutes) =>
      minutes > 0 ? joinParts(habit.name, format.duration(minutes)) : t('habits.timer.tooShort'),
    undo: true,
  });

  function run(action: typeof discard | typeof stop): void {
    ignoreSecondTap();
    void action.run(habit.id);
  }

  async function enterByHand(): Promise<void> {
    const status = await store.read(habitOn, habit.id, day);
    if (status && (await discard.run(habit.id)).ok) {
      openDay(status, day);
    }
  }

  function finish(): void {
    const minutes = minutesSince(startedAt, now);
    if (!seemsForgotten(minutes, dailyTarget)) {
      return run(stop);
    }
    const time = format.duration(minutes);
    showMenu({
      title: t('habits.timer.forgotten', { time }),
      items: [
        { label: t('habits.timer.enter'), icon: 'pencil', onPress: () => void enterByHand() },
        minutes <= MAX_TIMED_MINUTES && {
          label: t('habits.timer.logAll', { time }),
          icon: Timer,
          onPress: () => run(stop),
        },
        {
          label: t('habits.timer.discard'),
          icon: Trash,
          destructive: true,
          onPress: () => run(discard),
        },
      ],
    });
  }

  return (
    <Card rows>
      <Row wrap gap={space.md}>
        <IconTile icon={habit.icon} tone={habit.color} />
        <Column gap={0} style={CLOCK_ROOM}>
          <Text variant="heading" tabular role="timer">
            {format.clock(Math.max(0, Math.floor((now - startedAt) / 1000)))}
          </Text>
          <Text variant="caption">{habit.name}</Text>
        </Column>
        <Row gap={space.xs}>
          <IconButton
            icon={X}
            variant="ghost"
            label={t('habits.timer.discard')}
            onPress={() => run(discard)}
          />
          <Button
            small
            variant="tinted"
            tone={habit.color}
            label={t('habits.timer.stop')}
            onPress={finish}
          />
        </Row>
      </Row>
    </Card>
  );
}

/** Those of every habit, or of one. */
export function RunningTimers({
  habitId,
  openDay,
}: Pick<Ticking, 'openDay'> & { habitId?: string }): ReactNode {
  return useLive(runningTimers)
    ?.filter(({ habit }) => habit.id === (habitId ?? habit.id))
    .map((timer) => <TimerCard key={timer.habit.id} {...{ timer, openDay }} />);
}
