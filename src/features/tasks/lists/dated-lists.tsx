import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { moveOverdueToToday } from '@/data/areas/tasks/actions';
import { todayAgenda, upcomingAgenda } from '@/data/areas/tasks/agenda';
import type { AgendaItem } from '@/data/areas/tasks/entries';
import { completedTasks } from '@/data/areas/tasks/queries';
import { useAppContext, useLive } from '@/data/engine/live/live';
import type { Day } from '@/domain/calendar/days';
import { firstDayOf } from '@/domain/tasks/order';
import { useText } from '@/i18n';
import { Text } from '@/ui/content/text';
import { Button } from '@/ui/controls/button';
import { EmptyState, type Offer } from '@/ui/layout/notice';
import { space } from '@/ui/theme/tokens';

import { ImportLink } from '../../shared/import-link';
import { OlderRecordsNotice } from '../../shared/plan-notices';
import { useAction } from '../../shared/use-action';
import { usePaging } from '../../shared/use-paging';
import { isOpen, useEntryRows } from '../use-entry-rows';
import { EntryList, type Section, sectionsByDay } from './entry-list';
import { TodaySummary } from './today-summary';

function useDayTitle(): (day: Day) => string {
  const { format } = useText();
  const { today } = useAppContext();
  return (day) => format.capitalize(format.relativeDay(day, today));
}

function usePlannerOffer(): Offer {
  return { label: useText().t('tasks.planner.open'), onPress: () => router.push('/planner') };
}

export function TodayList(): ReactNode {
  const { t } = useText();
  const { today } = useAppContext();
  const { limit, showMore } = usePaging();
  const agenda = useLive(todayAgenda, limit);
  const { rows, actions, asListed } = useEntryRows(agenda?.entries);
  const planner = usePlannerOffer();
  const move = useAction(moveOverdueToToday, {
    message: (count) => t('tasks.movedToToday', { count }),
    undo: true,
  });
  if (!agenda) {
    return null;
  }
  const sectionOf = (entry: AgendaItem): string => {
    const { completedOn, dueDay } = asListed(entry);
    if (completedOn) {
      return 'done';
    }
    return dueDay && dueDay < today ? 'overdue' : 'today';
  };
  const moveAll = (
    <Button
      small
      variant="ghost"
      label={t('tasks.moveToToday')}
      onPress={() => void move.run()}
      style={styles.move}
    />
  );
  const canMove = rows.some(
    (entry) => entry.kind === 'task' && !entry.completedOn && sectionOf(entry) === 'overdue',
  );
  const sections: Section[] = [
    { key: 'overdue', title: t('tasks.overdue'), aside: canMove && moveAll },
    {
      key: 'today',
      title: t('common.today'),
    },
    { key: 'done', title: t('tasks.doneToday') },
  ].map((section) => ({
    ...section,
    day: today,
    entries: rows.filter((entry) => sectionOf(entry) === section.key),
  }));
  return (
    <EntryList
      sections={agenda.hasMore ? sections.slice(0, 2) : sections}
      header={<TodaySummary agenda={agenda} />}
      actions={actions}
      onEndReached={() => agenda.hasMore && showMore(agenda.entries.length)}
      empty={
        <EmptyState
          icon="sun"
          title={t('tasks.empty.today.title')}
          text={t('tasks.empty.today.text')}
          action={planner}
        >
          <ImportLink area="tasks" />
        </EmptyState>
      }
    />
  );
}

export function UpcomingList(): ReactNode {
  const { t } = useText();
  const { limit, showMore } = usePaging();
  const page = useLive(upcomingAgenda, limit);
  const { rows, actions } = useEntryRows(page?.entries, { isListed: isOpen });
  const dayTitle = useDayTitle();
  const planner = usePlannerOffer();
  if (!page) {
    return null;
  }
  return (
    <EntryList
      sections={sectionsByDay(rows, firstDayOf, dayTitle)}
      actions={actions}
      onEndReached={() => page.hasMore && showMore(page.entries.length)}
      empty={
        <EmptyState
          icon={CalendarDays}
          title={t('tasks.empty.upcoming.title')}
          text={t('tasks.empty.upcoming.text')}
          action={planner}
        />
      }
    />
  );
}

export function CompletedList(): ReactNode {
  const { t } = useText();
  const { limit, showMore } = usePaging();
  const page = useLive(completedTasks, limit);
  const { rows, actions, asListed } = useEntryRows(page?.entries);
  const dayTitle = useDayTitle();
  if (!page) {
    return null;
  }
  return (
    <EntryList
      sections={sectionsByDay(rows, (entry) => asListed(entry).completedOn, dayTitle)}
      header={
        <Text variant="heading" level={2} style={styles.title}>
          {t('tasks.views.completed')}
        </Text>
      }
      actions={actions}
      onEndReached={() => page.hasMore && showMore(page.entries.length)}
      empty={
        <EmptyState
          icon={CircleCheck}
          title={t('tasks.empty.completed.title')}
          text={t('tasks.empty.completed.text')}
        />
      }
      footer={page.hasHidden && !page.hasMore ? <OlderRecordsNotice /> : null}
    />
  );
}

const styles = StyleSheet.create({
  title: { paddingTop: space.xs, paddingBottom: space.md },
  // The button keeps its full target without making the heading taller than the others.
  move: { marginTop: -4, marginBottom: -8, paddingHorizontal: 0 },
});
