import type { ReactNode } from 'react';
import { Platform, ScrollView, StyleSheet } from 'react-native';

import { useBodyPadding } from '@/ui/layout/screen';
import { space } from '@/ui/theme/tokens';

/** The body of a Money section that is not a `List`. */
export function SectionScroll({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      tabIndex={Platform.OS === 'web' ? 0 : undefined}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.body, useBodyPadding()]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ body: { gap: space.md } });
