import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { todayAgenda } from '@/data/areas/tasks/agenda';
import { useAppContext, useLive } from '@/data/engine/live/live';
import { useText } from '@/i18n';
import { Card } from '@/ui/layout/card';
import { ListRow } from '@/ui/layout/list-row';
import { Accent } from '@/ui/theme/theme';

import { EntryRow } from './entry-row';
import { isOpen, useEntryRows } from './use-entry-rows';

const OPEN_ROWS = 5;

function openToday(): void {
  router.navigate('/tasks?tab=today');
}

export function TasksCard(): ReactNode {
  const { t } = useText();
  const { today } = useAppContext();
  const agenda = useLive(todayAgenda, OPEN_ROWS);
  const { rows: shown, actions } = useEntryRows(agenda?.entries, { isListed: isOpen });
  if (!agenda) {
    return null;
  }
  const { entries, left } = agenda;
  const hidden = left - entries.filter(({ completedOn }) => !completedOn).length;
  const finished = entries.length > 0 ? t('tasks.allDone') : t('tasks.nothingToday');
  return (
    <Accent value="tasks">
      <Card
        rows
        title={t('tasks.title')}
        aside={left > 0 ? t('tasks.left', { count: left }) : finished}
        onPress={openToday}
        testID="tasks-card"
      >
        {shown.map((entry) => (
          <EntryRow
            key={entry.key}
            entry={entry}
            actions={actions}
            today={today}
            listDay={today}
            hide="details"
          />
        ))}
        {hidden > 0 && (
          <ListRow
            chevron
            title={t('tasks.more', { count: hidden })}
            titleTone="muted"
            onPress={openToday}
          />
        )}
        {shown.length === 0 && (
          <ListRow
            icon={Plus}
            title={t('tasks.add.label')}
            onPress={() => router.push(`/task-form?dueDay=${today}`)}
          />
        )}
      </Card>
    </Accent>
  );
}
