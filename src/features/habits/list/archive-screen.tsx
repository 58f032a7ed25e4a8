import Archive from 'lucide-react-native/icons/archive';
import type { ReactNode } from 'react';

import { unarchiveHabit } from '@/data/areas/habits/actions';
import { archivedHabits } from '@/data/areas/habits/queries';
import { useLive } from '@/data/engine/live/live';
import { useText } from '@/i18n';
import { Chip } from '@/ui/controls/chip';
import { Card } from '@/ui/layout/card';
import { ListRow } from '@/ui/layout/list-row';
import { EmptyState } from '@/ui/layout/notice';
import { Screen } from '@/ui/layout/screen';

import { goBack } from '../../shared/navigation';
import { useAction } from '../../shared/use-action';
import { useSteadyRows } from '../../shared/use-steady-rows';
import { openHabit } from '../shared/navigation';

export function ArchiveScreen(): ReactNode {
  const { t } = useText();
  const archived = useLive(archivedHabits);
  const { rows: habits, hold, hasLeft } = useSteadyRows(archived ?? [], ({ id }) => id);
  const unarchive = useAction(unarchiveHabit, { message: t('habits.unarchived'), undo: true });
  const back = (): void => goBack('/habits');
  return (
    <Screen title={t('habits.archive.title')} accent="habits" onBack={back}>
      {archived && habits.length === 0 && (
        <EmptyState
          icon={Archive}
          title={t('habits.archive.empty')}
          action={{ label: t('habits.seeAll'), onPress: back }}
        />
      )}
      {habits.length > 0 && (
        <Card rows>
          {habits.map((habit) => (
            <ListRow
              key={habit.id}
              title={habit.name}
              icon={habit.icon}
              tone={habit.color}
              onPress={hasLeft(habit) ? undefined : () => openHabit(habit.id)}
              detail={hasLeft(habit) ? t('habits.unarchived') : undefined}
              trailing={
                !hasLeft(habit) && (
                  <Chip
                    label={t('common.unarchive')}
                    accessibilityLabel={t('habits.archive.restore', { name: habit.name })}
                    onPress={() => {
                      hold(habit);
                      void unarchive.run(habit.id);
                    }}
                  />
                )
              }
            />
          ))}
        </Card>
      )}
    </Screen>
  );
}
