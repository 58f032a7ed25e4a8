import Lock from 'lucide-react-native/icons/lock';
import { type ReactNode, useState } from 'react';

import { firstTransactionDay } from '@/data/areas/money/sums/balances';
import { useAppContext, useLive } from '@/data/engine/live/live';
import { type Period, rangeOf } from '@/domain/money/worth/periods';
import { allowance, firstVisibleDay } from '@/domain/plans/limits';
import { useText } from '@/i18n';
import { Segmented } from '@/ui/controls/segmented';
import { EmptyState } from '@/ui/layout/notice';

import { openPaywall } from '../../shared/navigation';
import { OlderRecordsNotice } from '../../shared/plan-notices';
import { SectionScroll } from '../section-scroll';
import { CategoryView } from './category-view';
import { CurrencyView, ExchangeView } from './currency-views';
import { HeadlineCard } from './headline-card';
import { MonthView } from './month-view';
import { PeriodBar } from './period-bar';

const REPORTS = {
  categories: { View: CategoryView, isLong: false, pro: null },
  months: { View: MonthView, isLong: true, pro: null },
  currencies: { View: CurrencyView, isLong: false, pro: 'byCurrency' },
  exchange: { View: ExchangeView, isLong: true, pro: 'exchange' },
} as const;
type Kind = keyof typeof REPORTS;

/** What was spent, and the reports behind it. */
export function PastSection(): ReactNode {
  const { t } = useText();
  const { today, plan, settings } = useAppContext();
  const [kind, setKind] = useState<Kind>('categories');
  const [chosen, setChosen] = useState<Period | null>(null);
  const firstRecord = useLive(firstTransactionDay);
  const { View, isLong, pro } = REPORTS[kind];
  const usual: Period = isLong
    ? { kind: plan === 'free' ? 'days' : 'half' }
    : { kind: 'month', offset: 0 };
  // One month says nothing in a report that compares months.
  const period = !chosen || (kind === 'months' && chosen.kind === 'month') ? usual : chosen;
  const range = rangeOf(period, today, settings.monthStartDay);
  const firstDay = firstVisibleDay(plan, today);

  function showMonth(month: Period): void {
    setChosen(month);
    setKind(kind === 'months' ? 'categories' : kind);
  }

  return (
    <SectionScroll>
      <HeadlineCard period={period} onChange={showMonth}>
        <PeriodBar period={period} offersMonth={kind !== 'months'} onChange={setChosen} />
      </HeadlineCard>
      <Segmented
        tabs
        label={t('worth.reports.kind')}
        options={(Object.keys(REPORTS) as Kind[]).map((value) => ({
          value,
          label: t(`worth.reports.kinds.${value}`),
        }))}
        value={kind}
        onChange={setKind}
      />
      {pro && allowance(plan, 'advancedReports') === 0 ? (
        <EmptyState
          icon={Lock}
          tone="xp"
          title={t(`worth.reports.${pro}`)}
          text={t(`worth.reports.${pro}Text`)}
          action={{ label: t('plans.seePro'), onPress: () => openPaywall('advancedReports') }}
        />
      ) : (
        <>
          {range.from <= firstDay && (firstRecord ?? today) < firstDay && <OlderRecordsNotice />}
          <View range={range} />
        </>
      )}
    </SectionScroll>
  );
}
