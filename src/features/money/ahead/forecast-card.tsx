import { router, useLocalSearchParams } from 'expo-router';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactNode, useMemo, useState } from 'react';

import {
  ALL_ACCOUNTS,
  type Forecast,
  forecast,
  FORECAST_MONTHS,
  SPENDING,
} from '@/data/areas/money/ahead/forecast';
import type { Outlook } from '@/data/areas/money/ahead/outlook';
import { useLive } from '@/data/engine/live/live';
import { daysBetween } from '@/domain/calendar/days';
import { minor } from '@/domain/money/amount';
import { useText } from '@/i18n';
import { LineChart } from '@/ui/charts/line-chart';
import { Column, Row } from '@/ui/content/stack';
import { Text } from '@/ui/content/text';
import { Chip } from '@/ui/controls/chip';
import { Card } from '@/ui/layout/card';
import { OptionPicker } from '@/ui/pickers/option-picker';
import { space } from '@/ui/theme/tokens';

import { briefAmount } from '../brief-amount';
import { MainFigure } from '../main-figure';
import { accountOption } from '../options';
import { RatesDate } from '../total-notes';
import { BalancePrompt } from './balance-prompt';
import { pointsOf } from './chart-points';
import { OverdraftLine, SafeFigure } from './safe-figure';
import { SumSheet } from './sum-sheet';

function ForecastChart({ levels, hoped, lowest, currency }: Forecast): ReactNode {
  const wording = useText();
  const { t, format } = wording;
  const points = useMemo(() => pointsOf(levels), [levels]);
  const dashed = useMemo(() => (hoped ? pointsOf(hoped) : undefined), [hoped]);
  const days = lowest.from === lowest.to ? format.day(lowest.from) : format.range(lowest);
  return (
    <>
      <LineChart
        stepped
        label={t('ahead.forecast.title')}
        points={points}
        dashed={dashed}
        height={130}
        restsOn={{ day: lowest.from, caption: t('ahead.forecast.lowest', { days }) }}
        formatValue={(value) => format.money(minor(value), currency)}
        formatAxis={(value) => briefAmount(wording, minor(value), currency)}
      />
      {hoped && <Text variant="caption">{t('ahead.forecast.dashed')}</Text>}
    </>
  );
}

/** Safe to spend over its forecast, or the forecast of one account or of all. */
export function ForecastCard({ outlook }: { outlook: Outlook }): ReactNode {
  const { t, format } = useText();
  const { of = SPENDING } = useLocalSearchParams<{ of?: string }>();
  const [months, setMonths] = useState(0);
  const [open, setOpen] = useState<'sum' | 'scope' | 'months' | null>(null);
  const shown = useLive(forecast, of, months);
  const close = (): void => setOpen(null);
  const sum = open === 'sum' && <SumSheet outlook={outlook} onClose={close} />;
  if (!outlook.isKnown && of === SPENDING) {
    return (
      <Card leads="money">
        <Text variant="strong">{t('ahead.safe')}</Text>
        <Text tone="muted">{t('ahead.prompt.why')}</Text>
        <BalancePrompt onChoose={() => setOpen('sum')} />
        {sum}
      </Card>
    );
  }
  const scopes = [
    { value: SPENDING, label: t('ahead.forecast.spending') },
    { value: ALL_ACCOUNTS, label: t('ahead.forecast.all') },
    ...outlook.accounts.map(accountOption),
  ];
  const days = outlook.levels.reduce((all, { from, to }) => all + daysBetween(from, to) + 1, 0);
  const spans = FORECAST_MONTHS.map((value: number) => ({
    value,
    label: value
      ? t('ahead.forecast.months', { months: value })
      : t('ahead.forecast.days', { days }),
  }));
  const scope = scopes.find(({ value }) => value === (shown?.scope ?? of));
  const span = spans.find(({ value }) => value === months);
  return (
    <Card leads="money" gap={space.md} testID="forecast">
      <Row align="flex-start">
        {!shown || shown.scope === SPENDING ? (
          <SafeFigure outlook={outlook} onPress={() => setOpen('sum')} />
        ) : (
          <Column grow gap={0}>
            <Text variant="caption">
              {t('ahead.forecast.lowestOf', { name: scope?.label ?? '' })}
            </Text>
            <MainFigure
              text={format.money(shown.lowest.value, shown.currency)}
              tone={shown.lowest.value < 0 ? 'danger' : undefined}
            />
          </Column>
        )}
      </Row>
      {shown && <ForecastChart {...shown} />}
      <OverdraftLine overdrafts={outlook.overdrafts} />
      <Row wrap>
        <Chip
          icon={ChevronDown}
          label={scope?.label ?? ''}
          accessibilityLabel={`${t('ahead.forecast.of')}: ${scope?.label ?? ''}`}
          onPress={() => setOpen('scope')}
        />
        <Chip
          icon={ChevronDown}
          label={span?.label ?? ''}
          accessibilityLabel={`${t('ahead.forecast.span')}: ${span?.label ?? ''}`}
          onPress={() => setOpen('months')}
        />
      </Row>
      <RatesDate day={outlook.total.oldRatesOf} />
      {sum}
      {open === 'scope' && (
        <OptionPicker
          title={t('ahead.forecast.of')}
          options={scopes}
          value={scope?.value}
          onChange={(chosen) => router.setParams({ of: chosen })}
          onClose={close}
        />
      )}
      {open === 'months' && (
        <OptionPicker
          title={t('ahead.forecast.span')}
          options={spans}
          value={months}
          onChange={setMonths}
          onClose={close}
        />
      )}
    </Card>
  );
}
