import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { worthTrend } from '@/data/areas/money/worth/history';
import { useLive } from '@/data/engine/live/live';
import { useText } from '@/i18n';
import { Sparkline } from '@/ui/charts/sparkline';
import { Text } from '@/ui/content/text';
import { Card } from '@/ui/layout/card';
import { space } from '@/ui/theme/tokens';

import { CardFigure } from '../card-figure';
import { TotalNotes } from '../total-notes';
import { useWorthPrefetch } from './use-worth-prefetch';

const FLAT = [0, 0];

/** Home's net worth, in whole units, over its last three months. */
export function WorthCard(): ReactNode {
  const { t, format } = useText();
  const trend = useLive(worthTrend);
  useWorthPrefetch();
  const values = trend?.points.map(({ value }) => value) ?? [];
  return (
    <Card
      grow
      gap={space.xs}
      testID="worth-card"
      onPress={() => router.navigate('/money?tab=worth')}
    >
      <Text tone="muted">{t('worth.title')}</Text>
      <CardFigure
        text={trend && format.money(trend.total.amount, trend.total.currency, { whole: true })}
      />
      <Sparkline values={values.length === 1 ? FLAT : values} tone="money" />
      {trend && <TotalNotes total={trend.total} withDate={false} />}
    </Card>
  );
}
