import { router, useLocalSearchParams } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import { type ReactNode, useRef } from 'react';
import { type TextInput, useWindowDimensions } from 'react-native';

import { useAppContext } from '@/data/engine/live/live';
import { addDays } from '@/domain/calendar/days';
import { useText } from '@/i18n';
import { IconButton } from '@/ui/controls/button';
import { Segmented } from '@/ui/controls/segmented';
import { Screen } from '@/ui/layout/screen';
import { showMenu } from '@/ui/overlays/overlays';

import { TaskBar } from './add/task-bar';
import { useTaskLine } from './add/use-task-line';
import { CompletedList, TodayList, UpcomingList } from './lists/dated-lists';
import { ProjectTaskList } from './lists/project-list';
import { usePlannerReadAhead } from './planner/first-page';
import { ProjectsView } from './projects/projects-view';
import { SelectionContext, useSelection } from './select/selection';

const VIEWS = ['today', 'upcoming', 'inbox', 'projects', 'completed'] as const;
/** Below this width, search and Completed move to the menu. */
const ROOM_FOR_ALL = 350;
const ROOM_FOR_FIVE_NAMES = 420;

export function TasksScreen(): ReactNode {
  const { t } = useText();
  const { today } = useAppContext();
  const params = useLocalSearchParams<{ tab?: string }>();
  const view = VIEWS.find((name) => name === params.tab) ?? 'today';
  const isDated = view === 'today' || view === 'upcoming';
  const dueDay = isDated ? addDays(today, view === 'today' ? 0 : 1) : null;
  const line = useTaskLine({ dueDay });
  const input = useRef<TextInput>(null);
  const selection = useSelection(view);
  const canSelect = isDated || view === 'inbox';
  usePlannerReadAhead();
  const { width } = useWindowDimensions();
  const isNarrow = width < ROOM_FOR_ALL;
  const show = (tab: (typeof VIEWS)[number]): void => router.setParams({ tab });
  const tabs = VIEWS.filter((name) => name !== 'completed' || !isNarrow);
  const search = {
    icon: Search,
    label: t('tasks.search.label'),
    onPress: () => router.push('/task-search'),
  };
  const items = [
    isNarrow && search,
    canSelect && {
      label: t('tasks.select.start'),
      icon: ListChecks,
      onPress: () => selection.start(),
    },
    { label: t('tasks.walk.title'), icon: CalendarCheck, onPress: () => router.push('/plan-week') },
    isNarrow && {
      label: t('tasks.views.completed'),
      icon: CircleCheck,
      onPress: () => show('completed'),
    },
  ];
  const actions = (
    <>
      {!isNarrow && <IconButton {...search} />}
      <IconButton
        icon={CalendarDays}
        label={t('tasks.planner.open')}
        onPress={() => router.push('/planner')}
      />
      <IconButton
        icon={Ellipsis}
        label={t('common.moreActions')}
        onPress={() => showMenu({ title: t('tasks.title'), items })}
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
    <Segmented
      tabs
      label={t('tasks.views.label')}
      options={tabs.map((value) => ({
        value,
        label: t(`tasks.views.${value}`),
        symbol: value === 'completed' && width < ROOM_FOR_FIVE_NAMES ? CircleCheck : undefined,
      }))}
      value={view}
      onChange={show}
    />
  );
  const placeholder = t(`tasks.add.in.${isDated ? view : 'inbox'}`);
  return (
    <Screen
      title={t('tasks.title')}
      accent="tasks"
      scroll={false}
      actions={actions}
      header={header}
      bar={!selection.marks && <TaskBar {...{ line, input, placeholder }} />}
    >
      <SelectionContext value={canSelect ? selection : null}>
        {view === 'today' && <TodayList />}
        {view === 'upcoming' && <UpcomingList />}
        {view === 'inbox' && <ProjectTaskList projectId={null} />}
        {view === 'projects' && <ProjectsView />}
        {view === 'completed' && <CompletedList />}
      </SelectionContext>
    </Screen>
  );
}
