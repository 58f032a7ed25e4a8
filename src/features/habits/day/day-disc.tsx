import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/domain/appearance';
import type { DayState } from '@/domain/habits/days';
import { Text } from '@/ui/content/text';
import { themedStyles, useColors } from '@/ui/theme/theme';
import { radius } from '@/ui/theme/tokens';

import { Arc } from './arc';

const SIZE = 28;
const NUMBERED_SIZE = 34;

interface DayDiscProps {
  /** Shown in place of the mark. */
  text?: string;
  state: DayState;
  fill: number;
  color: ColorName;
  isToday: boolean;
}

/** Drawn with borders, since a list holds too many of them for an icon each. */
function Mark({ state }: { state: DayState }): ReactNode {
  const styles = useStyles();
  if (state === 'slip') {
    return ['45deg', '-45deg'].map((rotate) => (
      <View key={rotate} style={[styles.stroke, { transform: [{ rotate }] }]} />
    ));
  }
  return (state === 'done' || state === 'rest') && <View style={styles[state]} />;
}

/** Full when done, a slice when partly done, crossed for a slip, dashed when skipped or paused, bare on a rest day. */
export const DayDisc = memo(function DayDisc({
  text,
  state,
  fill,
  color,
  isToday,
}: DayDiscProps): ReactNode {
  const colors = useColors();
  const styles = useStyles();
  const size = text ? NUMBERED_SIZE : SIZE;
  const done = state === 'done';
  const quietEdge = state === 'rest' ? 'transparent' : colors.outline;
  const edge = state === 'slip' ? colors.danger : done || isToday ? colors[color] : quietEdge;
  return (
    <View style={[styles.disc, { width: size, height: size }]}>
      <View
        style={[
          styles.ring,
          (state === 'skipped' || state === 'paused') && styles.dashed,
          { borderColor: edge },
          done && { backgroundColor: edge },
        ]}
      />
      {state === 'partial' && <Arc {...{ size, fill, color }} width={text ? 3 : size / 2} />}
      {text ? (
        <Text
          variant="label"
          tone={done ? 'background' : isToday || state === 'partial' ? 'text' : 'muted'}
          maxFontSizeMultiplier={1.4}
          style={state === 'slip' && styles.struck}
        >
          {text}
        </Text>
      ) : (
        <Mark state={state} />
      )}
    </View>
  );
});

const useStyles = themedStyles((colors) => ({
  disc: { alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', inset: 0, borderWidth: 1.5, borderRadius: radius.round },
  dashed: { borderStyle: 'dashed' },
  struck: { textDecorationLine: 'line-through' },
  done: {
    width: 7,
    height: 13,
    marginTop: -3,
    borderRightWidth: 2,
    borderBottomWidth: 2,
    borderColor: colors.background,
    transform: [{ rotate: '45deg' }],
  },
  rest: { width: 5, height: 5, borderRadius: radius.round, backgroundColor: colors.outline },
  stroke: { position: 'absolute', width: 13, height: 2, backgroundColor: colors.danger },
}));
