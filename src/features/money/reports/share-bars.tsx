import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { CategoryReport } from '@/data/areas/money/reports/spending';
import { minor } from '@/domain/money/amount';
import type { Total } from '@/domain/money/rates/total';
import { useText, type Wording } from '@/i18n';
import { ProgressBar } from '@/ui/content/progress-bar';
import { Row } from '@/ui/content/stack';
import { Text } from '@/ui/content/text';
import { Touchable } from '@/ui/controls/touchable';
import { Card } from '@/ui/layout/card';
import { space, TARGET, type Tone } from '@/ui/theme/tokens';

import { TotalNotes } from '../total-notes';

export interface Share {
  key: string;
  title: string;
  subtitle?: string;
  tone: Tone;
  total: Total;
  onPress: () => void;
}

/** A change smaller than this share of what it was reads as "same". */
const SAME_WITHIN = 0.01;

/** A total, with whatever had no rate added in its own currency. */
function amountsOf({ format }: Wording, total: Total): string {
  const converted = total.amount !== 0 || total.notConverted.length === 0 ? [total] : [];
  return [...converted, ...total.notConverted]
    .map(({ amount, currency }) => format.money(amount, currency))
    .join(' + ');
}

interface ShareBarsProps {
  title: string;
  shares: Share[];
  /** What the shares add up to, where no figure above says it. */
  total?: Total;
  before?: CategoryReport['before'];
  /** How many of them to show. */
  limit?: number;
  testID: string;
}

/** The parts of a total, largest first, each against the period before or else as its share. */
export function ShareBars({
  title,
  shares,
  total,
  before,
  limit,
  testID,
}: ShareBarsProps): ReactNode {
  const wording = useText();
  const { t, format } = wording;
  const sizes = shares.map((share) => Math.max(0, share.total.amount));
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
      testID={testID}
      title={title}
      aside={
        before
          ? t('worth.reports.against', { days: format.range(before) })
          : total && amountsOf(wording, total)
      }
    >
      {shares.slice(0, limit).map((share) => (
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
      {total && <TotalNotes total={total} withDate={false} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { gap: 6, justifyContent: 'center', minHeight: TARGET, paddingVertical: space.sm },
  figures: { flexShrink: 1 },
});
