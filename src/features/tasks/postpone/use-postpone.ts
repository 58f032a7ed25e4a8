import { rescheduleTasks, skipOccurrence, undateTasks } from '@/data/areas/tasks/picked';
import { useAppContext } from '@/data/engine/live/live';
import type { Day } from '@/domain/calendar/days';
import { useText } from '@/i18n';

import { type ActionHandle, useAction } from '../../shared/use-action';

/** Puts tasks on a day, or with null on none, and says what changed. */
export function useReschedule(): (keys: string[], day: Day | null) => void {
  const { t, format } = useText();
  const { today } = useAppContext();
  const reschedule = useAction(rescheduleTasks, {
    undo: true,
    message(tasks, _keys, chosen) {
      const day = format.relativeDay(chosen, today);
      const [only] = tasks.length === 1 ? tasks : [];
      return only
        ? t(only.dueDay === chosen ? 'tasks.dueOn' : 'tasks.planner.moved', { day })
        : t('tasks.select.dated', { count: tasks.length, day });
    },
  });
  const undate = useAction(undateTasks, {
    undo: true,
    message: (count) => t('tasks.select.undated', { count }),
  });
  return (keys, day) => void (day ? reschedule.run(keys, day) : undate.run(keys));
}

export function useSkip(onSaved?: () => void): ActionHandle<[string, boolean?], unknown>['run'] {
  const { t, format } = useText();
  const { today } = useAppContext();
  return useAction(skipOccurrence, {
    undo: true,
    onSaved,
    message: (day) =>
      day ? t('tasks.skip.next', { day: format.relativeDay(day, today) }) : t('tasks.skip.last'),
  }).run;
}
