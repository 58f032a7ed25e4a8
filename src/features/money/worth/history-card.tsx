import { type ReactNode, useState } from 'react';

import { worthHistory } from '@/data/areas/money/worth/history';
import { useAppContext, useLive } from '@/data/engine/live/live';
import { minor } from '@/domain/money/amount';
import { type Span, SPANS, spanStart, usualSpan } from '@/domain/money/worth/chart-days';
import { firstVisibleDay } from '@/domain/plans/limits';
import { useText } from '@/i18n';
import { LineChart } from '@/ui/charts/line-chart';
import { Column, Row } from '@/ui/content/stack';
import { Text } from '@/ui/content/text';
import { Segmented } from '@/ui/controls/segmented';
import { Card } from '@/ui/layout/card';
import { space } from '@/ui/theme/tokens';

import { openPaywall } from '../../shared/navigation';
import { OlderRecordsNotice } from '../../shared/plan-notices';
import { MainFigure } from '../main-figure';
import { TotalNotes } from '../total-notes';

/** Net worth, its change over the chosen range, and the chart. `children` wait for it, so they never jump. */
export function HistoryCard({ children }: { children: ReactNode }): ReactNode {
  const { t, format } = useText();
  const { plan, today } = useAppContext();
  const [wanted, setWanted] = useState<Span | null>(null);
  const isAllowed = (option: Span): boolean =>
    spanStart(option, today) >= firstVisibleDay(plan, today);
  const span = wanted && isAllowed(wanted) ? wanted : usualSpan(plan);
  const history = useLive(worthHistory, span);
  if (!history) {
    return null;
  }
  const { total, points, change, approximate, hasOlder } = history;
  const hasChart = points.length > 1;
  return (
    <>
      <Card leads="money" gap={space.md}>
        <Column gap={2}>
          <Text tone="muted">{t('worth.title')}</Text>
          <MainFigure testID="net-worth" text={format.money(total.amount, total.currency)} />
          {hasChart && (
            <Row wrap gap={6} testID="worth-change">
              <Text variant="label" tone={change < 0 ? 'danger' : 'money'} tabular>
                {format.money(change, total.currency, { signed: true })}
              </Text>
              <Text variant="caption">
                {t('worth.since', { day: format.day(points[0]?.day ?? today) })}
              </Text>
            </Row>
          )}
          <TotalNotes total={{ ...total, approximate }} />
        </Column>
        {hasChart ? (
          <>
            <LineChart
              label={t('worth.chart')}
              points={points}
              height={140}
              formatValue={(value) => format.money(minor(value), total.currency)}
            />
            <Segmented
              label={t('worth.range')}
              options={SPANS.map((value) => ({ value, label: t(`worth.spans.${value}`) }))}
              value={span}
              onChange={(chosen) => {
                if (isAllowed(chosen)) {
                  setWanted(chosen);
                } else {
                  openPaywall('historyDays');
                }
              }}
            />
          </>
        ) : (
          <Text variant="caption">{t('worth.noHistory')}</Text>
        )}
      </Card>
      {hasOlder && <OlderRecordsNotice />}
      {children}
    </>
  );
}
