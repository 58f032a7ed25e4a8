import Tick from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { Animated, View } from 'react-native';

import type { HabitStatus } from '@/data/areas/habits/queries';
import { useAppContext } from '@/data/engine/live/live';
import { useText } from '@/i18n';
import { haptic } from '@/platform/feedback/haptics';
import { Icon } from '@/ui/content/icon';
import { Touchable } from '@/ui/controls/touchable';
import { spring } from '@/ui/theme/motion';
import { themedStyles, useColor } from '@/ui/theme/theme';
import { radius } from '@/ui/theme/tokens';

import { Arc } from './arc';
import { isTicked, type Ticking } from './use-ticking';

const SIZE = 52;
const RING_WIDTH = 3;

/** Today's ring: the habit's icon, and how far its period has come. A limit's logs one more. */
export function HabitCheck({
  status,
  pressRing,
  openDay,
}: Pick<Ticking, 'pressRing' | 'openDay'> & { status: HabitStatus }): ReactNode {
  const styles = useStyles();
  const { t } = useText();
  const { today } = useAppContext();
  const [scale] = useState(() => new Animated.Value(1));
  const { habit, count, target } = status;
  const checked = isTicked(status);
  const tone = habit.isLimit && count > target ? 'danger' : habit.color;
  const backgroundColor = useColor(tone);
  const logs = target === 0 ? 'habits.limit.logSlip' : 'habits.limit.log';

  function press(): void {
    pressRing(status);
    haptic('tap');
    if (!checked) {
      void spring(scale, 0.8, 1);
    }
  }

  return (
    <Touchable
      {...(habit.isLimit
        ? { label: t(logs, { name: habit.name }) }
        : { label: habit.name, role: 'checkbox', 'aria-checked': checked })}
      onPress={press}
      onLongPress={() => openDay(status, today)}
      style={styles.round}
    >
      <Animated.View
        style={[styles.round, checked && { backgroundColor }, { transform: [{ scale }] }]}
      >
        {!checked && <View style={styles.track} />}
        {!checked && count > 0 && (
          <Arc size={SIZE} width={RING_WIDTH} fill={count / target} color={tone} />
        )}
        <Icon icon={checked ? Tick : habit.icon} tone={checked ? 'background' : tone} size={22} />
        {habit.isLimit && (
          <View style={styles.badge}>
            <Icon icon={Plus} tone="text" size={12} strokeWidth={3} />
          </View>
        )}
      </Animated.View>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  round: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  track: {
    position: 'absolute',
    inset: 0,
    borderWidth: RING_WIDTH,
    borderRadius: radius.round,
    borderColor: colors.selected,
  },
  badge: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    padding: 3,
    borderRadius: radius.round,
    backgroundColor: colors.selected,
  },
}));
