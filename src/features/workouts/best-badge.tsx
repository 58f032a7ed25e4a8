import Medal from 'lucide-react-native/icons/medal';
import type { ReactNode } from 'react';

import { useText } from '@/i18n';
import { Icon } from '@/ui/content/icon';
import { Row } from '@/ui/content/stack';
import { Text } from '@/ui/content/text';
import { themedStyles } from '@/ui/theme/theme';
import { radius, tint } from '@/ui/theme/tokens';

export function BestBadge({ text }: { text: string }): ReactNode {
  const styles = useStyles();
  const { t } = useText();
  return (
    <Row gap={6} style={styles.badge}>
      <Icon icon={Medal} tone="warning" size={15} />
      <Text variant="caption" weight="medium" tone="warning">
        {t('workouts.newBest', { set: text })}
      </Text>
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  badge: {
    minHeight: 32,
    maxWidth: '100%',
    paddingHorizontal: 10,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.warning,
    backgroundColor: tint(colors.warning),
  },
}));
