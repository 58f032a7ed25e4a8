import { router } from 'expo-router';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import type { ReactNode } from 'react';

import type { DayRange } from '@/domain/calendar/days';
import type { CategoryKind } from '@/domain/money/categories';
import { useText } from '@/i18n';
import { Row } from '@/ui/content/stack';
import { Text } from '@/ui/content/text';
import { EmptyState } from '@/ui/layout/notice';
import type { Tone } from '@/ui/theme/tokens';

export interface ViewProps {
  range: DayRange;
}

const TYPES = { expense: 'expense,refund', income: 'income', both: 'expense,refund,income' };

/** Opens the transactions behind a figure. */
export function drillDown(
  { from, to }: DayRange,
  kind: CategoryKind | 'both',
  filter: { categoryId?: string; currency?: string; payeeId?: string; tagId?: string } = {},
): void {
  router.push({ pathname: '/transactions', params: { from, to, type: TYPES[kind], ...filter } });
}

export function NothingToReport(): ReactNode {
  const { t } = useText();
  return (
    <EmptyState
      icon={ChartPie}
      title={t('worth.reports.emptyTitle')}
      text={t('worth.reports.emptyText')}
    />
  );
}

export function Figure({
  label,
  value,
  tone,
}: {
  label: string;
  value: string;
  tone?: Tone;
}): ReactNode {
  return (
    <Row justify="space-between" wrap>
      <Text tone="muted">{label}</Text>
      <Text variant="strong" tone={tone} tabular>
        {value}
      </Text>
    </Row>
  );
}
