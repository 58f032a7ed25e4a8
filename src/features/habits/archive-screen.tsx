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

import { goBack } from '../shared/navigation';
import { useAction } from '../shared/use-action';
import { openHabit } from './navigation';

export function ArchiveScreen(): ReactNode {
  const { t } = useText();
  const habits = useLive(archivedHabits);
  const unarchive = useAction(unarchiveHabit, { message: t('habits.unarchived'), undo: true });
  const back = (): void => goBack('/habits');
  return (
    <Screen title={t('habits.archive.title')} accent="habits" onBack={back}>
      {habits?.length === 0 && (
        <EmptyState
          icon={Archive}
          title={t('habits.archive.empty')}
          action={{ label: t('habits.seeAll'), onPress: back }}
        />
      )}
      {habits && habits.length > 0 && (
        <Card rows>
          {habits.map(({ id, name, icon, color }) => (
            <ListRow
              key={id}
              title={name}
              icon={icon}
              tone={color}
              onPress={() => openHabit(id)}
              trailing={
                <Chip
                  label={t('common.unarchive')}
                  accessibilityLabel={t('habits.archive.restore', { name })}
                  onPress={() => void unarchive.run(id)}
                />
              }
            />
          ))}
        </Card>
      )}
    </Screen>
  );
}
