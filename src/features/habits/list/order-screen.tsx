import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { activeHabits } from '@/data/areas/habits/histories';
import { listRoutines } from '@/data/areas/routines/queries';
import { useLive } from '@/data/engine/live/live';
import { reorder } from '@/data/engine/store/positions';
import type { Reader } from '@/data/engine/store/reader';
import { useText } from '@/i18n';
import { Screen } from '@/ui/layout/screen';

import { goBack } from '../../shared/navigation';
import { type OrderItem, StoredOrder } from '../../shared/order-list';
import { useAction } from '../../shared/use-action';

async function orderItems(db: Reader, routines: boolean): Promise<OrderItem[]> {
  const rows = await (routines ? listRoutines(db) : activeHabits(db));
  return rows.map(({ id, name, icon, color }) => ({ key: id, title: name, icon, tone: color }));
}

export function HabitOrderScreen(): ReactNode {
  const { t } = useText();
  const routines = useLocalSearchParams<{ of?: string }>().of === 'routines';
  const stored = useLive(orderItems, routines);
  const { run } = useAction(reorder);

  return (
    <Screen
      title={t(routines ? 'habits.order.routines' : 'habits.order.habits')}
      accent="habits"
      scroll={false}
      onBack={() => goBack('/habits')}
    >
      {stored && (
        <StoredOrder stored={stored} save={(ids) => run(routines ? 'routines' : 'habits', ids)} />
      )}
    </Screen>
  );
}
