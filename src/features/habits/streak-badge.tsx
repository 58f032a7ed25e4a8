import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useText } from '@/i18n';
import { Icon } from '@/ui/content/icon';
import { Row } from '@/ui/content/stack';
import { Text } from '@/ui/content/text';

export function StreakBadge({ streak, small }: { streak: number; small?: boolean }): ReactNode {
  const { t, format } = useText();
  return (
    <Row gap={6} accessible role="img" aria-label={t('habits.streak', { count: streak })}>
      <Icon icon="flame" tone={streak > 0 ? 'habits' : 'muted'} size={16} />
      <Text variant={small ? 'label' : 'strong'} align="right" tabular style={styles.count}>
        {format.number(streak)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ count: { minWidth: 18 } });
