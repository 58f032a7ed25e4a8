import { type ReactNode, useCallback } from 'react';
import { Animated, useWindowDimensions, View, type ViewProps } from 'react-native';
import { useStore } from 'zustand';

import { useText } from '@/i18n';
import { Text } from '@/ui/content/text';
import { themedStyles } from '@/ui/theme/theme';
import { radius, space, tint } from '@/ui/theme/tokens';

import { type Drag, type Place, TRAY } from './drag';

const GHOST_WIDTH = 220;
/** Above the finger, which would otherwise hide it. */
const GHOST_LIFT = 92;

interface DropTargetProps extends ViewProps {
  drag: Drag;
  place: Place;
  scrolls?: boolean;
}

export function DropTarget({
  drag,
  place,
  scrolls = false,
  style,
  ...rest
}: DropTargetProps): ReactNode {
  const styles = useStyles();
  const isOver = useStore(drag.state, ({ over }) => over === place);
  const register = useCallback(
    (view: View | null) => (view ? drag.addTarget({ place, view, scrolls }) : undefined),
    [drag, place, scrolls],
  );
  return (
    <View
      {...rest}
      ref={register}
      collapsable={false}
      style={[styles.target, style, isOver && styles.over]}
    />
  );
}

/** What is being dragged, and where it would land. */
export function Ghost({ drag }: { drag: Drag }): ReactNode {
  const styles = useStyles();
  const { t, format } = useText();
  const { entry, over } = useStore(drag.state);
  const { width } = useWindowDimensions();
  if (!entry) {
    return null;
  }
  const half = GHOST_WIDTH / 2;
  const translateX = drag.pointer.x.interpolate({
    inputRange: [half, width - half],
    outputRange: [0, width - GHOST_WIDTH],
    extrapolate: 'clamp',
  });
  const place =
    over === TRAY
      ? t('tasks.planner.unplanned')
      : over && format.capitalize(format.day(over, 'long'));
  return (
    <Animated.View
      aria-hidden
      testID="dragged"
      style={[styles.ghost, { transform: [{ translateX }, { translateY: drag.pointer.y }] }]}
    >
      <Text variant="strong" numberOfLines={1}>
        {entry.title}
      </Text>
      <Text variant="caption" tone={place ? 'tasks' : 'muted'} numberOfLines={1}>
        {place ?? t('tasks.planner.hint')}
      </Text>
    </Animated.View>
  );
}

const useStyles = themedStyles((colors) => ({
  target: {
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
  over: { borderColor: colors.tasks, backgroundColor: tint(colors.tasks) },
  ghost: {
    position: 'absolute',
    top: -GHOST_LIFT,
    left: 0,
    width: GHOST_WIDTH,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.tasks,
    backgroundColor: colors.selected,
    boxShadow: `0 8px 24px ${colors.shadow}`,
    pointerEvents: 'none',
  },
}));
