import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { CategoryReport } from '@/data/areas/money/reports/spending';
import { minor } from '@/domain/money/amount';
import { useText } from '@/i18n';
import { ProgressBar } from '@/ui/content/progress-bar';
import { Row } from '@/ui/content/stack';
import { Text } from '@/ui/content/text';
import { Touchable } from '@/ui/controls/touchable';
import { Card } from '@/ui/layout/card';
import { space, TARGET } from '@/ui/theme/tokens';

import { amountsOf, type Share } from './shares-card';

/** A change smaller than this share of what it was reads as "same". */
const SAME_WITHIN = 0.01;

/** Spending by category, largest first, each against the month before or else as its share. */
export function SpendingBars({
  shares,
  before,
}: {
  shares: Share[];
  before: CategoryReport['before'];
}): ReactNode {
  const wording = useText();
  const { t, format } = wording;
  const sizes = shares.map(({ total }) => Math.max(0, total.amount));
  const whole = sizes.reduce((sum, size) => sum + size, 0);

  function comparison({ key, total: { amount, currency } }: Share): ReactNode {
    if (!before) {
      return amount > 0 && <Text variant="caption">{format.percent(amount / whole)}</Text>;
    }
    const was = before.spent[key] ?? 0;
    const size = format.money(minor(Math.abs(amount - was)), currency, { whole: true });
    const isSame = Math.abs(amount - was) <= was * SAME_WITHIN || !/[1-9]/.test(size);
    const way = isSame ? 'same' : amount > was ? 'more' : 'less';
    return (
      <Text variant="caption" tone={way === 'more' ? 'warning' : undefined} tabular>
        {t(`worth.reports.${way}`, { amount: size })}
      </Text>
    );
  }

  return (
    <Card
      rows
      testID="report-spending"
      title={t('worth.reports.byCategory')}
      aside={before ? t('worth.reports.against', { days: format.range(before) }) : undefined}
    >
      {shares.map((share) => (
        <Touchable key={share.key} style={styles.row} onPress={share.onPress}>
          <Row wrap justify="space-between">
            <Text>{share.title}</Text>
            <Row wrap gap={space.md} style={styles.figures}>
              {comparison(share)}
              <Text variant="strong" tabular>
                {amountsOf(wording, share.total)}
              </Text>
            </Row>
          </Row>
          <ProgressBar value={share.total.amount / Math.max(1, ...sizes)} tone={share.tone} />
          {share.subtitle ? <Text variant="caption">{share.subtitle}</Text> : null}
        </Touchable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { gap: 6, justifyContent: 'center', minHeight: TARGET, paddingVertical: space.sm },
  figures: { flexShrink: 1 },
});
