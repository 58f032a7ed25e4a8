import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/domain/appearance';
import type { DayState } from '@/domain/habits/days';
import { Text } from '@/ui/content/text';
import { themedStyles, useColors } from '@/ui/theme/theme';
import { radius } from '@/ui/theme/tokens';

interface DayDiscProps {
  text: string;
  state: DayState;
  fill: number;
  color: ColorName;
  isToday: boolean;
}

/** Full when done, filled from below when partly done, struck out for a slip, dashed when skipped or paused, bare on a rest day. */
export function DayDisc({ text, state, fill, color, isToday }: DayDiscProps): ReactNode {
  const colors = useColors();
  const styles = useStyles();
  const paint = colors[color];
  const done = state === 'done';
  const excused = state === 'skipped' || state === 'paused';
  return (
    <View
      style={[styles.disc, state === 'rest' && styles.bare, done && { backgroundColor: paint }]}
    >
      {state === 'partial' && (
        <View style={[styles.level, { backgroundColor: paint, height: `${fill * 100}%` }]} />
      )}
      {state === 'slip' && <View style={[styles.ring, { borderColor: colors.danger }]} />}
      {(excused || (isToday && !done && state !== 'slip')) && (
        <View style={[styles.ring, excused && styles.dashed, isToday && { borderColor: paint }]} />
      )}
      <Text
        variant="label"
        tone={done ? 'background' : isToday || state === 'partial' ? 'text' : 'muted'}
        maxFontSizeMultiplier={1.4}
        style={state === 'slip' && styles.struck}
      >
        {text}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  disc: {
    width: 37,
    maxWidth: '90%',
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.raised,
    overflow: 'hidden',
  },
  struck: { textDecorationLine: 'line-through' },
  bare: { backgroundColor: 'transparent' },
  level: { position: 'absolute', left: 0, right: 0, bottom: 0, opacity: 0.4 },
  ring: { position: 'absolute', inset: 0, borderWidth: 2, borderRadius: radius.round },
  dashed: { borderWidth: 1.5, borderStyle: 'dashed', borderColor: colors.outline },
}));
