import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Row } from '@/ui/content/stack';
import { themedStyles } from '@/ui/theme/theme';

const TALLEST = 112;
const SHORTEST = 36;

/** One end of the bar. A plate's size follows its weight against the `heaviest` that the user has. */
export function BarDrawing({ side, heaviest }: { side: number[]; heaviest: number }): ReactNode {
  const styles = useStyles();
  return (
    <Row gap={3} aria-hidden style={styles.frame}>
      <View style={styles.shaft} />
      <View style={styles.collar} />
      {side.map((plate, place) => {
        const size = Math.sqrt(plate / heaviest);
        const shape = { height: SHORTEST + (TALLEST - SHORTEST) * size, width: 8 + 16 * size };
        return <View key={place} style={[styles.plate, shape]} />;
      })}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: { height: TALLEST, paddingLeft: 56 },
  shaft: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: 12,
    borderRadius: 4,
    backgroundColor: colors.outline,
  },
  collar: { width: 10, height: 30, borderRadius: 3, backgroundColor: colors.outline },
  plate: { flexShrink: 1, borderRadius: 5, backgroundColor: colors.workouts },
}));
