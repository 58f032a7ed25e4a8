import { useLocalSearchParams } from 'expo-router';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';

import { useAppContext } from '@/data/engine/live/live';
import { allowance } from '@/domain/plans/limits';
import { useText } from '@/i18n';
import { Row } from '@/ui/content/stack';
import { Button } from '@/ui/controls/button';
import { StepButtons } from '@/ui/controls/step-buttons';
import { EmptyState } from '@/ui/layout/notice';
import { Screen } from '@/ui/layout/screen';

import { goBack, openPaywall } from '../../shared/navigation';
import { OlderRecordsNotice } from '../../shared/plan-notices';
import { CurrencyView, ExchangeView } from './currency-views';
import { REPORT_KINDS, REPORTS } from './kinds';
import { PayeeView, TagView } from './label-views';
import { MonthView } from './month-view';
import { type PeriodChoice, usePeriod } from './use-period';

const VIEWS = {
  payee: PayeeView,
  tag: TagView,
  months: MonthView,
  currencies: CurrencyView,
  exchange: ExchangeView,
};

function PeriodBar({ period, name, days, showMonth, openMenu, sheet }: PeriodChoice): ReactNode {
  const { t } = useText();
  const menu = (
    <Button
      small
      grow
      variant="secondary"
      testID="report-period"
      icon={CalendarRange}
      label={days ?? name}
      onPress={openMenu}
    />
  );
  return (
    <Row>
      {period.kind === 'month' ? (
        <StepButtons
          previous={{
            label: t('worth.reports.previous'),
            onPress: () => showMonth(period.offset - 1),
          }}
          next={{
            label: t('worth.reports.next'),
            disabled: period.offset >= 0,
            onPress: () => showMonth(period.offset + 1),
          }}
        >
          {menu}
        </StepButtons>
      ) : (
        menu
      )}
      {sheet}
    </Row>
  );
}

export function ReportScreen(): ReactNode {
  const { t } = useText();
  const { plan } = useAppContext();
  const params = useLocalSearchParams<{ kind?: string }>();
  const kind = REPORT_KINDS.find((one) => one === params.kind) ?? 'months';
  // One month says nothing in a report that compares months.
  const choice = usePeriod({ kind: plan === 'free' ? 'days' : 'half' }, kind !== 'months');
  const { title, isPro } = REPORTS[kind];
  const isLocked = isPro && allowance(plan, 'advancedReports') === 0;
  const View = VIEWS[kind];
  return (
    <Screen
      title={t(`worth.reports.${title}`)}
      accent="money"
      onBack={() => goBack('/money?tab=past')}
      header={!isLocked && <PeriodBar {...choice} />}
    >
      {isLocked ? (
        <EmptyState
          icon={Lock}
          tone="xp"
          title={t('plans.hit.advancedReports')}
          action={{ label: t('plans.seePro'), onPress: () => openPaywall('advancedReports') }}
        />
      ) : (
        <>
          {choice.isCut && <OlderRecordsNotice />}
          <View range={choice.range} />
        </>
      )}
    </Screen>
  );
}
