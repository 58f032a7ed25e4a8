import { router, useLocalSearchParams } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';

import { useAppContext } from '@/data/engine/live/live';
import { addDays } from '@/domain/calendar/days';
import { useText } from '@/i18n';
import { IconButton } from '@/ui/controls/button';
import { ChipTabs } from '@/ui/controls/chip';
import { Screen } from '@/ui/layout/screen';

import { AddField } from './add/add-field';
import { CompletedList, TodayList, UpcomingList } from './lists/dated-lists';
import { ProjectTaskList } from './lists/project-list';
import { usePlannerReadAhead } from './planner/first-page';
import { ProjectsView } from './projects/projects-view';

const VIEWS = ['today', 'upcoming', 'inbox', 'projects', 'completed'] as const;

export function TasksScreen(): ReactNode {
  const { t } = useText();
  const { today } = useAppContext();
  const params = useLocalSearchParams<{ tab?: string }>();
  const view = VIEWS.find((name) => name === params.tab) ?? 'today';
  const dueDay = { today, upcoming: addDays(today, 1) }[view as string] ?? null;
  usePlannerReadAhead();
  const actions = (
    <>
      <IconButton
        icon={Search}
        label={t('tasks.search.label')}
        onPress={() => router.push('/task-search')}
      />
      <IconButton
        icon={CalendarDays}
        label={t('tasks.planner.open')}
        onPress={() => router.push('/planner')}
      />
      <IconButton
        icon={Plus}
        variant="tinted"
        label={t('tasks.form.new')}
        onPress={() => router.push(dueDay ? `/task-form?dueDay=${dueDay}` : '/task-form')}
      />
    </>
  );
  const header = (
    <>
      <ChipTabs
        label={t('tasks.views.label')}
        options={VIEWS.map((value) => ({ value, label: t(`tasks.views.${value}`) }))}
        value={view}
        onChange={(tab) => router.setParams({ tab })}
      />
      <AddField defaults={{ dueDay }} />
    </>
  );
  return (
    <Screen
      title={t('tasks.title')}
      accent="tasks"
      scroll={false}
      actions={actions}
      header={header}
    >
      {view === 'today' && <TodayList />}
      {view === 'upcoming' && <UpcomingList />}
      {view === 'inbox' && <ProjectTaskList projectId={null} />}
      {view === 'projects' && <ProjectsView />}
      {view === 'completed' && <CompletedList />}
    </Screen>
  );
}
