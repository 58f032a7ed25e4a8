import { router, useLocalSearchParams } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import {
  type Commitments,
  commitments,
  type ListedPlan,
} from '@/data/areas/money/instalments/views';
import { useLive } from '@/data/engine/live/live';
import { namingDayOf } from '@/domain/money/months';
import { useText } from '@/i18n';
import { ProgressBar } from '@/ui/content/progress-bar';
import { Column } from '@/ui/content/stack';
import { Text } from '@/ui/content/text';
import { IconButton } from '@/ui/controls/button';
import { Card } from '@/ui/layout/card';
import { EmptyState } from '@/ui/layout/notice';
import { Screen } from '@/ui/layout/screen';
import { space } from '@/ui/theme/tokens';

import { goBack } from '../../shared/navigation';
import { MainFigure } from '../main-figure';
import { PagedRows } from '../paged-rows';
import { Figure } from '../reports/parts';
import { TotalNotes } from '../total-notes';
import { PlanRow } from './plan-row';

const FIRST_ROWS = 12;

function Months({ months }: Pick<Commitments, 'months'>): ReactNode {
  const { t, format } = useText();
  const most = Math.max(1, ...months.map(({ total }) => total.amount));
  return (
    <Card title={t('instalments.byMonth')} gap={space.md} testID="committed-months">
      <PagedRows items={months} atFirst={FIRST_ROWS}>
        {(month) => {
          const name = format.capitalize(format.month(namingDayOf(month), 'year'));
          const { amount, currency } = month.total;
          return (
            <Column key={month.from} gap={space.xs}>
              <Figure label={name} value={format.money(amount, currency)} />
              <ProgressBar value={amount / most} label={name} />
            </Column>
          );
        }}
      </PagedRows>
    </Card>
  );
}

function Plans({ title, plans }: { title: string; plans: ListedPlan[] }): ReactNode {
  return (
    plans.length > 0 && (
      <Card rows title={title}>
        <PagedRows items={plans} atFirst={FIRST_ROWS}>
          {(plan) => <PlanRow key={plan.id} plan={plan} />}
        </PagedRows>
      </Card>
    )
  );
}

/** What is committed month by month, on one card or on all. */
export function InstalmentsScreen(): ReactNode {
  const { t, format } = useText();
  const { accountId } = useLocalSearchParams<{ accountId?: string }>();
  const committed = useLive(commitments, accountId ?? null);
  const add = {
    label: t('instalments.add'),
    onPress: () =>
      router.push({
        pathname: '/transaction-form',
        params: { opens: 'instalments', ...(accountId && { accountId }) },
      }),
  };
  return (
    <Screen
      title={t('instalments.title')}
      accent="money"
      onBack={() => goBack('/money?tab=ahead')}
      actions={<IconButton icon={Plus} variant="tinted" {...add} />}
    >
      {committed?.running.length === 0 && (
        <EmptyState
          icon={CalendarClock}
          title={t('instalments.emptyTitle')}
          text={t('instalments.emptyText')}
          action={add}
        />
      )}
      {committed && committed.running.length > 0 && (
        <>
          <Card leads="money" gap={space.xs}>
            <Text tone="muted">{t('instalments.toCome')}</Text>
            <MainFigure
              testID="committed"
              text={format.money(committed.total.amount, committed.total.currency)}
            />
            <TotalNotes total={committed.total} />
          </Card>
          <Plans title={t('instalments.purchases')} plans={committed.running} />
          <Months months={committed.months} />
        </>
      )}
      {committed && <Plans title={t('instalments.ended')} plans={committed.finished} />}
    </Screen>
  );
}
