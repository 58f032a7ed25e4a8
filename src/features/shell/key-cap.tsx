import type { ReactNode } from 'react';
import { View } from 'react-native';

import { hasMouse } from '@/platform/feedback/dragging';
import { Text } from '@/ui/content/text';
import { themedStyles } from '@/ui/theme/theme';

/** Names a control's key, on a device that is likely to have a keyboard. */
export function KeyCap({ name }: { name: string }): ReactNode {
  const styles = useStyles();
  return hasMouse() ? (
    <View aria-hidden style={styles.cap}>
      <Text variant="tiny" tone="muted" align="center" maxFontSizeMultiplier={1.2}>
        {name}
      </Text>
    </View>
  ) : null;
}

const useStyles = themedStyles((colors) => ({
  cap: {
    marginLeft: 'auto',
    minWidth: 20,
    padding: 2,
    borderRadius: 6,
    borderWidth: 1,
    borderColor: colors.selected,
  },
}));
