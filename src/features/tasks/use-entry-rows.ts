import { router } from 'expo-router';
import CalendarArrowUp from 'lucide-react-native/icons/calendar-arrow-up';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ListChecks from 'lucide-react-native/icons/list-checks';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Trash from 'lucide-react-native/icons/trash';
import { useContext, useMemo } from 'react';

import type { AgendaItem } from '@/data/areas/tasks/entries';
import { setOccurrenceDone, type Ticked } from '@/data/areas/tasks/save';
import { useAppContext } from '@/data/engine/live/live';
import type { Undoable } from '@/data/engine/store/store';
import { addDays, type Day, weekOf } from '@/domain/calendar/days';
import { firstDayOf } from '@/domain/tasks/order';
import { currentText, useText } from '@/i18n';
import { showMenu } from '@/ui/overlays/overlays';
import { useLatest } from '@/ui/use-latest';

import { useAction } from '../shared/use-action';
import { useSteadyRows } from '../shared/use-steady-rows';
import { useReschedule, useSkip } from './postpone/use-postpone';
import { SelectionContext } from './select/selection';
import { useBillActions } from './use-bill-actions';
import { useDeleteTask } from './use-delete-task';

export interface EntryActions {
  toggle: (entry: AgendaItem, done: boolean) => void;
  open: (entry: Pick<AgendaItem, 'id'> & Partial<Pick<AgendaItem, 'kind'>>) => void;
  offerMenu: (entry: AgendaItem) => void;
  offerDays: (entry: AgendaItem) => void;
}

export interface EntryOptions {
  /** Whether a row shows even though it was not just tapped. */
  isListed?: (entry: AgendaItem) => boolean;
  /** For a list that shows its own Undo. */
  onToggled?: (entry: AgendaItem, outcome: Undoable) => void;
}

interface EntryRows {
  rows: AgendaItem[];
  actions: EntryActions;
  /** The row as it was before its first tap, which is what decides its section. */
  asListed: (entry: AgendaItem) => AgendaItem;
}

type HeldEntry = AgendaItem & { was?: AgendaItem };

export function isOpen({ completedOn }: AgendaItem): boolean {
  return completedOn === null;
}

export function nextDueMessage({ nextDay }: Ticked, today: Day): string | undefined {
  const { t, format } = currentText();
  return nextDay ? t('tasks.nextOn', { day: format.relativeDay(nextDay, today) }) : undefined;
}

/** A list's rows and what they can do. A ticked row stays in place, so a slip is one tap to take back. */
export function useEntryRows(
  entries: readonly AgendaItem[] = [],
  { isListed, onToggled }: EntryOptions = {},
): EntryRows {
  const { t } = useText();
  const { today, settings } = useAppContext();
  const { rows, hold, release, heldAs } = useSteadyRows<HeldEntry>(
    entries,
    ({ key }) => key,
    isListed,
  );
  const asListed = (entry: AgendaItem): AgendaItem => heldAs(entry)?.was ?? entry;
  const bills = useBillActions();
  const tick = useAction(setOccurrenceDone, { message: (ticked) => nextDueMessage(ticked, today) });
  const reopen = useAction(setOccurrenceDone, { message: t('tasks.reopened'), undo: true });
  const remove = useDeleteTask();
  const skip = useSkip();
  const selection = useContext(SelectionContext);
  const reschedule = useReschedule();

  // Its new state shows once saved. A repeating task's finished occurrence is another record.
  const follow = useLatest((entry: HeldEntry) => heldAs(entry) && hold(entry));
  const toggle = useLatest(async (entry: AgendaItem, done: boolean) => {
    const was = asListed(entry);
    const toggled = { ...entry, completedOn: done ? today : null, was };
    hold({ ...entry, was });
    const outcome = await (entry.kind === 'bill'
      ? bills.setDone(entry.id, done)
      : (done || isOpen(was) || onToggled ? tick : reopen).run(entry.key, done));
    if (outcome.ok) {
      follow({ ...toggled, id: outcome.value?.task.id ?? entry.id });
      onToggled?.(toggled, outcome);
    }
  });
  const open = useLatest((entry: Parameters<EntryActions['open']>[0]) =>
    entry.kind === 'bill' ? bills.open(entry) : router.push(`/task-form?id=${entry.id}`),
  );
  const offerDays = useLatest((entry: AgendaItem) =>
    entry.kind === 'bill'
      ? bills.offerMenu(entry)
      : router.push({ pathname: '/postpone-sheet', params: { id: entry.key } }),
  );
  const offerMenu = useLatest((entry: AgendaItem) => {
    // What the menu does may well take the row out of this list.
    release(entry);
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
          .filter(({ day }) => !entry.completedOn && day !== firstDayOf(entry))
          .map(({ day, ...item }) => ({
            ...item,
            onPress: () => reschedule([entry.key], day),
          })),
        isOpen(entry) && {
          label: t('tasks.planner.otherDay'),
          icon: CalendarClock,
          onPress: () => offerDays(entry),
        },
        isOpen(entry) &&
          entry.repeats && {
            label: t('tasks.skip.one'),
            icon: SkipForward,
            onPress: () => void skip(entry.key),
          },
        isOpen(entry) &&
          selection && {
            label: t('tasks.select.start'),
            icon: ListChecks,
            onPress: () => selection.start(entry.key),
          },
        { label: t('common.edit'), icon: 'pencil', onPress: () => open(entry) },
        {
          label: t('common.delete'),
          icon: Trash,
          destructive: true,
          onPress: () => remove(entry.id, entry.repeats),
        },
      ],
    });
  });
  const actions = useMemo(
    () => ({ toggle, open, offerMenu, offerDays }),
    [toggle, open, offerMenu, offerDays],
  );
  return { rows, actions, asListed };
}
