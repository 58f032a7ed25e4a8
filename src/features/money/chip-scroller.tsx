import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Row } from '@/ui/content/stack';
import { GUTTER } from '@/ui/theme/tokens';

/** One line of chips that scrolls from edge to edge of the screen. */
export function ChipScroller({
  label,
  children,
}: {
  label?: string;
  children: ReactNode;
}): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      <Row role="group" aria-label={label} gap={6} style={styles.chips}>
        {children}
      </Row>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -GUTTER },
  chips: { paddingHorizontal: GUTTER },
});
