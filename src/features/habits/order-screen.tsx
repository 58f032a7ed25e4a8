import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { reorderHabits } from '@/data/habits/actions';
import { activeHabits } from '@/data/habits/histories';
import { reorderRoutines } from '@/data/routines/actions';
import { listRoutines } from '@/data/routines/queries';
import { useLive } from '@/data/store/live';
import type { Reader } from '@/data/store/reader';
import { useText } from '@/i18n';
import { Screen } from '@/ui/screen';

import { goBack } from '../shared/navigation';
import { useAction } from '../shared/use-action';
import { type OrderItem, OrderList } from './order-list';

async function orderItems(db: Reader, routines: boolean): Promise<OrderItem[]> {
  const rows = await (routines ? listRoutines(db) : activeHabits(db));
  return rows.map(({ id, name, icon, color }) => ({ key: id, title: name, icon, tone: color }));
}

export function OrderScreen(): ReactNode {
  const { t } = useText();
  const routines = useLocalSearchParams<{ of?: string }>().of === 'routines';
  const stored = useLive(orderItems, routines);
  // Shown until the save is read back, or the dropped row would jump home for a moment.
  const [dropped, setDropped] = useState<{ over: typeof stored; items: OrderItem[] } | null>(null);
  const reorder = useAction(routines ? reorderRoutines : reorderHabits);

  async function save(items: OrderItem[]): Promise<void> {
    setDropped({ over: stored, items });
    if (!(await reorder.run(items.map(({ key }) => key))).ok) {
      setDropped(null);
    }
  }

  return (
    <Screen
      title={t(routines ? 'habits.order.routines' : 'habits.order.habits')}
      accent="habits"
      scroll={false}
      onBack={() => goBack('/habits')}
    >
      {stored && (
        <OrderList
          items={dropped?.over === stored ? dropped.items : stored}
          onChange={(items) => void save(items)}
        />
      )}
    </Screen>
  );
}
