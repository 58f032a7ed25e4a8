import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { monthSpending } from '@/data/money/sums/month-spending';
import { useAppContext, useLive } from '@/data/store/live';
import { moneyMonthOf, namingDayOf } from '@/domain/money/months';
import { useText } from '@/i18n';
import { Card } from '@/ui/card';
import { Text } from '@/ui/text';
import { space } from '@/ui/tokens';

import { TotalNotes } from './total-notes';

const NOTHING_YET = '\u00a0';

/** Home's figure for the month so far, with the latest expense under it. */
export function SpentCard(): ReactNode {
  const { t, format } = useText();
  const { today, settings } = useAppContext();
  const figures = useLive(monthSpending);
  const month = format.month(namingDayOf(moneyMonthOf(today, settings.monthStartDay)));
  const latest = figures?.latest;
  const latestText =
    latest &&
    [format.money(-latest.amount, latest.currency), latest.note].filter(Boolean).join(' · ');
  return (
    <Card
      grow
      gap={space.xs}
      testID="spent-card"
      onPress={() => router.navigate('/money?tab=transactions')}
    >
      <Text tone="muted">{t('money.spentIn', { month })}</Text>
      <Text variant="heading" tabular>
        {figures ? format.money(figures.spending.amount, figures.spending.currency) : NOTHING_YET}
      </Text>
      <Text variant="caption" numberOfLines={2}>
        {figures ? (latestText ?? t('money.nothingSpent')) : NOTHING_YET}
      </Text>
      {figures && <TotalNotes total={figures.spending} withDate={false} />}
    </Card>
  );
}
