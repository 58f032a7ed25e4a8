import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';

import { removePause } from '@/data/areas/habits/breaks';
import type { HabitDetails } from '@/data/areas/habits/details';
import { useText } from '@/i18n';
import { IconButton } from '@/ui/controls/button';
import { Card } from '@/ui/layout/card';
import { ListRow } from '@/ui/layout/list-row';

import { useAction } from '../../shared/use-action';
import { useSteadyRows } from '../../shared/use-steady-rows';

export function HabitPauses({ details }: { details: HabitDetails }): ReactNode {
  const { t, format } = useText();
  const remove = useAction(removePause, { message: t('habits.pause.removed'), undo: true });
  const { rows, holdBriefly, hasLeft } = useSteadyRows(details.pauses, ({ id }) => id);
  if (rows.length === 0) {
    return null;
  }
  return (
    <Card rows title={t('habits.pause.list')}>
      {rows.map((pause) => {
        const { id, fromDay, toDay } = pause;
        const days = toDay
          ? format.range({ from: fromDay, to: toDay })
          : t('habits.pause.since', { day: format.day(fromDay, 'short') });
        const button = (
          <IconButton
            icon={X}
            variant="ghost"
            label={t('habits.pause.remove', { days })}
            disabled={hasLeft(pause)}
            onPress={() => {
              holdBriefly(pause);
              void remove.run(id);
            }}
          />
        );
        return <ListRow key={id} title={days} trailing={!details.habit.archived && button} />;
      })}
    </Card>
  );
}
