import type { ReactNode } from 'react';

import { currencyReport, exchangeReport } from '@/data/areas/money/reports/currencies';
import { useLive } from '@/data/engine/live/live';
import { COLOR_NAMES } from '@/domain/appearance';
import type { Minor } from '@/domain/money/amount';
import { useText } from '@/i18n';
import { ProgressBar } from '@/ui/content/progress-bar';
import { Text } from '@/ui/content/text';
import { Card } from '@/ui/layout/card';
import { EmptyState } from '@/ui/layout/notice';
import { space, type Tone } from '@/ui/theme/tokens';

import { MainFigure } from '../main-figure';
import { TotalNotes } from '../total-notes';
import { drillDown, Figure, NothingToReport, type ViewProps } from './parts';
import { type Share, ShareBars } from './share-bars';

export function CurrencyView({ range }: ViewProps): ReactNode {
  const { t, format } = useText();
  const report = useLive(currencyReport, range);
  if (!report) {
    return report === null && <NothingToReport />;
  }
  const shares = report.lines.map(({ currency, spent, spending }, index): Share => ({
    key: currency,
    title: currency,
    subtitle: currency === spending.currency ? '' : format.money(spent, currency),
    // Neighbouring colours look alike, so every other one is taken.
    tone: COLOR_NAMES[(index * 2) % COLOR_NAMES.length] ?? 'gray',
    total: spending,
    onPress: () => drillDown(report, 'expense', { currency }),
  }));
  return (
    <ShareBars
      testID="report-currencies"
      title={t('worth.reports.spending')}
      total={report.spending}
      shares={shares}
    />
  );
}

const toneOf = (gain: number): Tone => (gain < 0 ? 'danger' : 'money');

export function ExchangeView({ range }: ViewProps): ReactNode {
  const { t, format } = useText();
  const report = useLive(exchangeReport, range);
  if (!report) {
    return (
      report === null && (
        <EmptyState
          icon="coins"
          title={t('worth.reports.noExchange')}
          text={t('worth.reports.exchangeText')}
        />
      )
    );
  }
  const { currency, amount } = report.gain;
  const signed = (value: Minor): string => format.money(value, currency, { signed: true });
  const largest = Math.max(1, ...report.lines.map(({ gain }) => Math.abs(gain)));
  return (
    <>
      <Card leads="money" gap={space.xs} testID="report-exchange">
        <Text tone="muted">{t('worth.reports.exchange')}</Text>
        <MainFigure tone={toneOf(amount)} text={signed(amount)} />
        <TotalNotes total={report.gain} />
      </Card>
      {report.lines.map(({ account, opening, flows, closing, gain }) => (
        <Card key={account.id} title={account.name} aside={account.currency} testID="exchange-line">
          <Figure label={t('worth.reports.opening')} value={format.money(opening, currency)} />
          <Figure label={t('worth.reports.flows')} value={signed(flows)} />
          <Figure label={t('worth.reports.closing')} value={format.money(closing, currency)} />
          <Figure
            label={t(gain < 0 ? 'worth.reports.loss' : 'worth.reports.gain')}
            value={signed(gain)}
            tone={toneOf(gain)}
          />
          {report.lines.length > 1 && (
            <ProgressBar value={Math.abs(gain) / largest} tone={toneOf(gain)} />
          )}
        </Card>
      ))}
    </>
  );
}
