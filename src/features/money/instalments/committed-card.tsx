import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactNode } from 'react';

import { commitments } from '@/data/areas/money/instalments/views';
import { useLive } from '@/data/engine/live/live';
import { namingDayOf } from '@/domain/money/months';
import { useText } from '@/i18n';
import { Card } from '@/ui/layout/card';
import { ListRow } from '@/ui/layout/list-row';

/** Nothing, for someone with no instalments to come. */
export function CommittedCard(): ReactNode {
  const { t, format } = useText();
  const committed = useLive(commitments, null);
  const last = committed?.months.at(-1);
  return (
    committed &&
    last && (
      <Card rows>
        <ListRow
          icon={CalendarClock}
          tone="blue"
          title={t('instalments.title')}
          subtitle={t('instalments.lastIn', { month: format.month(namingDayOf(last)) })}
          value={format.money(committed.total.amount, committed.total.currency)}
          chevron
          onPress={() => router.push('/instalments')}
        />
      </Card>
    )
  );
}
