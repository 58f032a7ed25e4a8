import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { planEntry } from '@/data/areas/tasks/bills';
import type { AgendaItem } from '@/data/areas/tasks/entries';
import { useAppContext } from '@/data/engine/live/live';
import type { Day } from '@/domain/calendar/days';
import { plannerDayOf } from '@/domain/tasks/order';
import { useText } from '@/i18n';
import { useLatest } from '@/ui/use-latest';

import { useAction } from '../../shared/use-action';
import { type Place, TRAY } from './drag';

export interface LastMove {
  message: string;
  undo?: () => void;
}

/** The tray shows the last move and its Undo, since a snackbar would cover the next task to drag. */
export function useMove(): [
  move: (entry: AgendaItem, place: Place) => void,
  last: LastMove | null,
] {
  const { t, format } = useText();
  const { today } = useAppContext();
  const plan = useAction(planEntry);
  const [last, setLast] = useState<LastMove | null>(null);

  function describe(plannedDay: Day | null, dueDay: Day | null): string {
    const day = plannedDay ?? dueDay;
    const key = plannedDay ? 'tasks.planner.moved' : 'tasks.planner.backOnDue';
    return day ? t(key, { day: format.relativeDay(day, today) }) : t('tasks.planner.removed');
  }

  const move = useLatest(async (entry: AgendaItem, place: Place) => {
    const plannedDay = place === TRAY ? null : place;
    if (plannedDay === plannerDayOf(entry) || !(await plan.run(entry, plannedDay)).ok) {
      return;
    }
    const message = describe(plannedDay, entry.dueDay);
    const undo = (): void => {
      setLast(null);
      void plan.run(entry, entry.plannedDay);
    };
    setLast({ message, undo: plannedDay === entry.plannedDay ? undefined : undo });
    AccessibilityInfo.announceForAccessibility(message);
  });
  return [move, last];
}
