import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TARGET } from '../theme/tokens';

/** Holds a week's seven targets side by side. On a narrow phone it reaches into the gutters for room. */
export function SevenAcross({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.week}>{children}</View>;
}

const styles = StyleSheet.create({
  week: { width: '100%', minWidth: 7 * TARGET, alignSelf: 'center' },
});
