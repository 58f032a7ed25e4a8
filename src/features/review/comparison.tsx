import type { ReactNode } from 'react';

import { useText } from '@/i18n';
import { type IconSource, IconTile } from '@/ui/content/icon';
import { Row } from '@/ui/content/stack';
import { Text } from '@/ui/content/text';
import { Card } from '@/ui/layout/card';
import { space, type Tone } from '@/ui/theme/tokens';

interface ComparisonProps {
  title: string;
  icon: IconSource;
  tone: Tone;
  /** Null where that week had nothing to measure. */
  value: number | null;
  before: number | null;
  formatValue: (value: number) => string;
  lowerIsBetter?: boolean;
  detail?: string;
  children?: ReactNode;
}

/** One area's figure for the week, against the week before. */
export function Comparison(props: ComparisonProps): ReactNode {
  const {
    title,
    icon,
    tone,
    value,
    before,
    formatValue,
    lowerIsBetter = false,
    detail,
    children,
  } = props;
  const { t } = useText();
  const change = value === null || before === null ? null : value - before;
  const improved = change !== null && change !== 0 && change < 0 === lowerIsBetter;
  const direction = change === 0 ? 'same' : Number(change) > 0 ? 'up' : 'down';
  return (
    <Card gap={space.sm} testID={`review-${tone}`}>
      <Row gap={space.md} wrap>
        <IconTile icon={icon} tone={tone} />
        <Text variant="strong" level={2} grow>
          {title}
        </Text>
        {value !== null && (
          <Text variant="heading" tabular>
            {formatValue(value)}
          </Text>
        )}
      </Row>
      {change !== null && (
        <Text variant="caption" tone={improved ? 'money' : 'muted'}>
          {t(`review.${direction}`, { before: formatValue(Number(before)) })}
        </Text>
      )}
      {detail ? <Text variant="caption">{detail}</Text> : null}
      {children}
    </Card>
  );
}

/** A named part of an area's figure. */
export function Share({ name, value }: { name: string; value: string }): ReactNode {
  return (
    <Row justify="space-between">
      <Text grow>{name}</Text>
      <Text tone="muted" tabular>
        {value}
      </Text>
    </Row>
  );
}
