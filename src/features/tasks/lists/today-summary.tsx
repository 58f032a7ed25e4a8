import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { TodayAgenda } from '@/data/areas/tasks/agenda';
import { joinParts } from '@/domain/text';
import { useText } from '@/i18n';
import { ProgressBar } from '@/ui/content/progress-bar';
import { Column, Row } from '@/ui/content/stack';
import { Text } from '@/ui/content/text';
import { space } from '@/ui/theme/tokens';

/** How much of the day is left. Its height never changes, so a tick moves no row. */
export function TodaySummary({
  agenda: { left, done, minutes },
}: {
  agenda: TodayAgenda;
}): ReactNode {
  const { t, format } = useText();
  const progress = t('tasks.doneOf', { done, total: done + left });
  return (
    <Column gap={space.sm} style={styles.summary}>
      <Row justify="space-between" align="flex-end">
        <Text variant="heading" tabular maxFontSizeMultiplier={1.2}>
          {left > 0 ? t('tasks.left', { count: left }) : t('tasks.allDone')}
        </Text>
        <Text variant="caption" numberOfLines={1} maxFontSizeMultiplier={1.2}>
          {joinParts(minutes > 0 && format.duration(minutes), progress)}
        </Text>
      </Row>
      <ProgressBar label={progress} value={done / Math.max(1, done + left)} />
    </Column>
  );
}

const styles = StyleSheet.create({ summary: { paddingTop: space.xs, paddingBottom: space.lg } });
