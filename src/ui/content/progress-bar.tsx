import type { ReactNode } from 'react';
import { View } from 'react-native';

import { themedStyles, useColor } from '../theme/theme';
import { radius, type Tone } from '../theme/tokens';

interface ProgressBarProps {
  /** From 0 to 1. Beyond that the bar stays full. */
  value: number;
  /** Leave it out where words beside the bar say the same. */
  label?: string;
  tone?: Tone;
  height?: number;
}

export function ProgressBar({ value, label, tone, height = 6 }: ProgressBarProps): ReactNode {
  const styles = useStyles();
  const backgroundColor = useColor(tone);
  const percent = value > 0 ? Math.min(1, value) * 100 : 0;
  const spoken = label
    ? ({
        accessible: true,
        role: 'progressbar',
        'aria-label': label,
        'aria-valuemin': 0,
        'aria-valuemax': 100,
        'aria-valuenow': Math.round(percent),
      } as const)
    : null;
  return (
    <View {...spoken} style={styles.track}>
      <View style={[styles.fill, { backgroundColor, height, width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: {
    alignSelf: 'stretch',
    borderRadius: radius.round,
    backgroundColor: colors.line,
    overflow: 'hidden',
  },
  fill: { borderRadius: radius.round },
}));
