import { router } from 'expo-router';
import CalendarArrowUp from 'lucide-react-native/icons/calendar-arrow-up';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Trash from 'lucide-react-native/icons/trash';
import { useContext, useMemo, useState } from 'react';

import { deleteTask, postponeTask, type Task } from '@/data/areas/tasks/actions';
import type { AgendaItem } from '@/data/areas/tasks/entries';
import { setTaskDone } from '@/data/areas/tasks/save';
import { useAppContext } from '@/data/engine/live/live';
import { addDays, type Day, weekOf } from '@/domain/calendar/days';
import { currentText, useText } from '@/i18n';
import { showMenu } from '@/ui/overlays/overlays';
import { SceneFocused } from '@/ui/theme/theme';
import { useLatest } from '@/ui/use-latest';

import { useAction } from '../shared/use-action';
import { useBillActions } from './use-bill-actions';

export interface EntryActions {
  toggle: (entry: AgendaItem, done: boolean) => void;
  open: (entry: Pick<AgendaItem, 'id'> & Partial<Pick<AgendaItem, 'kind'>>) => void;
  offerMenu: (entry: AgendaItem) => void;
}

const NONE: ReadonlySet<string> = new Set();

/** For a task that was just ticked: when it comes back, if it repeats. */
export function nextDueMessage(task: Task, today: Day): string | undefined {
  const { t, format } = currentText();
  return !task.completedOn && task.dueDay
    ? t('tasks.nextOn', { day: format.relativeDay(task.dueDay, today) })
    : undefined;
}

/**
 * What a row can do, made once for a whole list. `ticked` holds the keys of the rows ticked since
 * the list came into view: they stay in place, so that a slip is one tap to take back.
 */
export function useEntryActions(): { actions: EntryActions; ticked: ReadonlySet<string> } {
  const { t, format } = useText();
  const { today, settings } = useAppContext();
  const [ticked, setTicked] = useState(NONE);
  if (!useContext(SceneFocused) && ticked !== NONE) {
    setTicked(NONE);
  }
  const bills = useBillActions();
  const tick = useAction(setTaskDone, {
    message: (task, _, done) => (done ? nextDueMessage(task, today) : undefined),
  });
  const reopen = useAction(setTaskDone, { message: t('tasks.reopened'), undo: true });
  const remove = useAction(deleteTask, { message: t('tasks.deleted'), undo: true });
  const postpone = useAction(postponeTask, {
    message: (_task, _id, day) => t('tasks.dueOn', { day: format.relativeDay(day, today) }),
    undo: true,
  });

  const toggle = useLatest((entry: AgendaItem, done: boolean) => {
    if (done) {
      setTicked((keys) => new Set(keys).add(entry.key));
    }
    if (entry.kind === 'bill') {
      bills.toggle(entry, done);
    } else {
      void (done || ticked.has(entry.key) ? tick : reopen).run(entry.id, done);
    }
  });
  const open = useLatest((entry: Parameters<EntryActions['open']>[0]) =>
    entry.kind === 'bill' ? bills.open(entry) : router.push(`/task-form?id=${entry.id}`),
  );
  const offerMenu = useLatest((entry: AgendaItem) => {
    if (entry.kind === 'bill') {
      bills.offerMenu(entry);
      return;
    }
    const days = [
      { label: t('tasks.menu.today'), icon: 'sun' as const, day: today },
      { label: t('tasks.menu.tomorrow'), icon: Sunrise, day: addDays(today, 1) },
      {
        label: t('tasks.menu.nextWeek'),
        icon: CalendarArrowUp,
        day: addDays(weekOf(today, settings.weekStart).to, 1),
      },
    ];
    showMenu({
      title: entry.title,
      items: [
        ...days
          .filter(({ day }) => !entry.completedOn && day !== entry.dueDay)
          .map(({ day, ...item }) => ({
            ...item,
            onPress: () => void postpone.run(entry.id, day),
          })),
        { label: t('common.edit'), icon: 'pencil', onPress: () => open(entry) },
        {
          label: t('common.delete'),
          icon: Trash,
          destructive: true,
          onPress: () => void remove.run(entry.id),
        },
      ],
    });
  });
  const actions = useMemo(() => ({ toggle, open, offerMenu }), [toggle, open, offerMenu]);
  return { actions, ticked };
}
