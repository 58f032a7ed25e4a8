import { type ReactNode, useState } from 'react';
import { Animated, PanResponder, Platform, View, type ViewStyle } from 'react-native';

import { haptic } from '@/platform/feedback/haptics';

import { Icon, type IconSource } from '../content/icon';
import { Text } from '../content/text';
import { themedStyles, useColor } from '../theme/theme';
import { CARD_PADDING, space, tint, type Tone } from '../theme/tokens';
import { useLatest } from '../use-latest';

const SLOP = 14;
const COMMIT_DISTANCE = 72;

export interface SwipeAction {
  label: string;
  icon: IconSource;
  tone: Tone;
  onSwipe: () => void;
}

interface SwipeRowProps {
  /** By the way that the row is pulled. */
  right: SwipeAction;
  left: SwipeAction;
  disabled?: boolean;
  children: ReactNode;
}

interface Pull {
  side: 'left' | 'right';
  /** Letting go now does the action. */
  isArmed: boolean;
}

function pullOf(dx: number): Pull {
  return { side: dx < 0 ? 'left' : 'right', isArmed: Math.abs(dx) >= COMMIT_DISTANCE };
}

function Underlay({ action, pull }: { action: SwipeAction; pull: Pull }): ReactNode {
  const styles = useStyles();
  const color = useColor(action.tone);
  const ink = pull.isArmed ? 'background' : action.tone;
  const backgroundColor = pull.isArmed ? color : tint(color);
  return (
    <View
      aria-hidden
      style={[styles.underlay, pull.side === 'left' && styles.fromRight, { backgroundColor }]}
    >
      <Icon icon={action.icon} tone={ink} />
      <Text variant="label" tone={ink} maxFontSizeMultiplier={1.3}>
        {action.label}
      </Text>
    </View>
  );
}

/**
 * A row of a card that is pulled sideways to act on it. Both actions also need a control. It uses
 * React Native's own responder, since the gesture library would join the first screen's code.
 */
export function SwipeRow({ right, left, disabled, children }: SwipeRowProps): ReactNode {
  const styles = useStyles();
  const [pull, setPull] = useState<Pull | null>(null);
  const actions = { right, left };
  const isSwipe = useLatest(
    (dx: number, dy: number) => !disabled && Math.abs(dx) > Math.max(SLOP, 2 * Math.abs(dy)),
  );
  const follow = useLatest((next: Pull) => {
    if (next.isArmed && !pull?.isArmed) {
      haptic('tap');
    }
    setPull(next.side === pull?.side && next.isArmed === pull.isArmed ? pull : next);
  });
  const commit = useLatest(({ side, isArmed }: Pull) => isArmed && actions[side].onSwipe());
  const [{ offset, panHandlers }] = useState(() => {
    const x = new Animated.Value(0);
    const rest = (): void => {
      x.setValue(0);
      setPull(null);
    };
    const responder = PanResponder.create({
      onMoveShouldSetPanResponderCapture: (_, { dx, dy }) => isSwipe(dx, dy),
      onPanResponderTerminationRequest: () => false,
      onPanResponderMove(_, { dx }) {
        x.setValue(dx);
        follow(pullOf(dx));
      },
      onPanResponderTerminate: rest,
      onPanResponderRelease(_, { dx }) {
        rest();
        commit(pullOf(dx));
      },
    });
    return { offset: x, panHandlers: responder.panHandlers };
  });
  return (
    <View {...panHandlers} style={[styles.track, WEB_TOUCH]}>
      {pull && <Underlay action={actions[pull.side]} pull={pull} />}
      <Animated.View
        style={[styles.row, pull && styles.pulled, { transform: [{ translateX: offset }] }]}
      >
        {children}
      </Animated.View>
    </View>
  );
}

// A browser keeps upright movement for scrolling, and leaves the rest to the row.
const WEB_TOUCH = Platform.select({
  web: { touchAction: 'pan-y pinch-zoom' } as unknown as ViewStyle,
});

const useStyles = themedStyles((colors) => ({
  track: { marginHorizontal: -CARD_PADDING, overflow: 'hidden' },
  row: { paddingHorizontal: CARD_PADDING },
  // A mouse that lets go over the row must not click it.
  pulled: { backgroundColor: colors.raised, pointerEvents: 'none' },
  underlay: {
    position: 'absolute',
    inset: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: CARD_PADDING,
  },
  fromRight: { flexDirection: 'row-reverse' },
}));
