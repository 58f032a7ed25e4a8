import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconSource } from '@/ui/content/icon';
import { Text } from '@/ui/content/text';
import { Touchable } from '@/ui/controls/touchable';
import { radius, space } from '@/ui/theme/tokens';

interface ToolProps {
  icon: IconSource;
  label: string;
  disabled?: boolean;
  onPress: () => void;
}

/** One of a row of actions that share its width: an icon over its name. */
export function Tool({ icon, label, ...press }: ToolProps): ReactNode {
  return (
    <Touchable {...press} highlight style={styles.tool}>
      <Icon icon={icon} tone="tasks" size={22} />
      <Text variant="tiny" align="center" maxFontSizeMultiplier={1.15}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tool: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    minHeight: 52,
    borderRadius: radius.control,
  },
});
