import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import RepeatIcon from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';

import { commitments } from '@/data/areas/money/instalments/views';
import { repeatOffers } from '@/data/areas/money/subscriptions/found';
import { runningCosts } from '@/data/areas/money/subscriptions/views';
import { useLive } from '@/data/engine/live/live';
import { namingDayOf } from '@/domain/money/months';
import { joinParts } from '@/domain/text';
import { useText } from '@/i18n';
import { Text } from '@/ui/content/text';
import { Card } from '@/ui/layout/card';
import { ListRow } from '@/ui/layout/list-row';

/** The way to subscriptions and instalments. Nothing, for someone who has neither. */
export function CommitmentsCard(): ReactNode {
  const { t, format } = useText();
  const committed = useLive(commitments, null);
  const costs = useLive(runningCosts);
  const offers = useLive(repeatOffers) ?? [];
  const lastMonth = committed?.months.at(-1);
  const yearly = costs?.subscriptions.rules.length ? costs.subscriptions.yearly : null;
  const rises =
    (costs?.rises.length ?? 0) +
    offers.filter(({ roseFrom, content }) => roseFrom !== null && content.type === 'expense')
      .length;
  const news = joinParts(
    rises > 0 && t('offers.rise.count', { count: rises }),
    offers.length > 0 && t('offers.found.count', { count: offers.length }),
  );
  if (!lastMonth && !yearly && !news) {
    return null;
  }
  return (
    <Card rows testID="commitments">
      {(yearly || news !== '') && (
        <ListRow
          icon={RepeatIcon}
          tone="purple"
          title={t('offers.subscriptions')}
          subtitle={
            news && (
              <Text variant="caption" tone={rises > 0 ? 'warning' : 'accent'}>
                {news}
              </Text>
            )
          }
          value={yearly ? format.money(yearly.amount, yearly.currency) : undefined}
          detail={yearly ? t('offers.perYear') : undefined}
          chevron
          onPress={() => router.push('/subscriptions')}
        />
      )}
      {committed && lastMonth && (
        <ListRow
          icon={CalendarClock}
          tone="blue"
          title={t('instalments.title')}
          subtitle={t('instalments.lastIn', {
            month: format.month(namingDayOf(lastMonth), 'year'),
          })}
          value={format.money(committed.total.amount, committed.total.currency)}
          chevron
          onPress={() => router.push('/instalments')}
        />
      )}
    </Card>
  );
}
