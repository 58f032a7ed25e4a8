import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import RepeatIcon from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';

import { repeatOffers } from '@/data/areas/money/subscriptions/found';
import {
  type Costs,
  type RunningCosts,
  runningCosts,
} from '@/data/areas/money/subscriptions/views';
import { useLive } from '@/data/engine/live/live';
import { minor } from '@/domain/money/amount';
import { joinParts } from '@/domain/text';
import { useText } from '@/i18n';
import { Text } from '@/ui/content/text';
import { IconButton } from '@/ui/controls/button';
import { Card, SectionHeader } from '@/ui/layout/card';
import { ListRow } from '@/ui/layout/list-row';
import { EmptyState } from '@/ui/layout/notice';
import { Screen } from '@/ui/layout/screen';
import { space } from '@/ui/theme/tokens';

import { goBack } from '../../shared/navigation';
import { MainFigure } from '../main-figure';
import { PagedRows } from '../paged-rows';
import { looksOf } from '../repeats/due-rows';
import { TotalNotes } from '../total-notes';
import { FoundCard, RiseCard } from './offers';

const FIRST = { offers: 3, rows: 12 };

function CostRows({
  title,
  costs,
  names,
}: {
  title: string;
  costs: Costs;
  names: RunningCosts;
}): ReactNode {
  const wording = useText();
  const { t, format } = wording;
  const aYear = t('offers.aYear', {
    amount: format.money(costs.yearly.amount, costs.yearly.currency),
  });
  return (
    costs.rules.length > 0 && (
      <Card rows title={title} aside={aYear}>
        <PagedRows items={costs.rules} atFirst={FIRST.rows}>
          {(rule) => (
            <ListRow
              key={rule.id}
              testID="subscription"
              {...looksOf(wording, names, rule)}
              subtitle={joinParts(
                format.money(rule.amount, rule.currency),
                format.repeat(rule.schedule),
              )}
              value={format.money(rule.yearly, rule.currency)}
              onPress={() => router.push({ pathname: '/repeat-form', params: { id: rule.id } })}
            />
          )}
        </PagedRows>
      </Card>
    )
  );
}

/** What repeats cost in a year, and those that the history shows. */
export function SubscriptionsScreen(): ReactNode {
  const { t, format } = useText();
  const costs = useLive(runningCosts);
  const offers = useLive(repeatOffers);
  const add = { label: t('budgets.repeats.new'), onPress: () => router.push('/repeat-form') };
  const frame = {
    title: t('offers.subscriptions'),
    onBack: () => goBack('/money?tab=ahead'),
    actions: <IconButton icon={Plus} variant="tinted" {...add} />,
  };
  if (!costs || !offers) {
    return <Screen accent="money" {...frame} />;
  }
  const { subscriptions, bills, rises } = costs;
  const { amount, currency } = subscriptions.yearly;
  return (
    <Screen accent="money" {...frame}>
      {subscriptions.rules.length > 0 && (
        <Card leads="money" gap={space.xs}>
          <Text tone="muted">{t('offers.yearly', { count: subscriptions.rules.length })}</Text>
          <MainFigure testID="yearly-cost" text={format.money(amount, currency)} />
          <Text variant="caption">
            {t('offers.aMonth', { amount: format.money(minor(Math.round(amount / 12)), currency) })}
          </Text>
          <TotalNotes total={subscriptions.yearly} />
        </Card>
      )}
      <PagedRows items={rises} atFirst={FIRST.offers}>
        {(rise) => <RiseCard key={rise.id} rise={rise} names={costs} />}
      </PagedRows>
      {offers.length > 0 && <SectionHeader title={t('offers.found.title')} />}
      <PagedRows items={offers} atFirst={FIRST.offers}>
        {(offer) => <FoundCard key={offer.id} offer={offer} names={costs} />}
      </PagedRows>
      <CostRows title={t('offers.automatic')} costs={subscriptions} names={costs} />
      <CostRows title={t('offers.bills')} costs={bills} names={costs} />
      {offers.length + subscriptions.rules.length + bills.rules.length === 0 && (
        <EmptyState
          icon={RepeatIcon}
          title={t('offers.emptyTitle')}
          text={t('offers.emptyText')}
          action={add}
        />
      )}
    </Screen>
  );
}
