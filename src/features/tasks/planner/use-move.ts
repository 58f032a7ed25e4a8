import { planEntry } from '@/data/areas/tasks/bills';
import type { AgendaItem } from '@/data/areas/tasks/entries';
import { useAppContext } from '@/data/engine/live/live';
import type { Day } from '@/domain/calendar/days';
import { plannerDayOf } from '@/domain/tasks/order';
import { useText } from '@/i18n';
import { useLatest } from '@/ui/use-latest';

import { useAction } from '../../shared/use-action';
import { type Place, TRAY } from './drag';
import type { NoteStep } from './use-last-step';

export function useMove(note: NoteStep): (entry: AgendaItem, place: Place) => void {
  const { t, format } = useText();
  const { today } = useAppContext();
  const plan = useAction(planEntry);

  function describe(plannedDay: Day | null, dueDay: Day | null): string {
    const day = plannedDay ?? dueDay;
    const key = plannedDay ? 'tasks.planner.moved' : 'tasks.planner.backOnDue';
    return day ? t(key, { day: format.relativeDay(day, today) }) : t('tasks.planner.removed');
  }

  return useLatest(async (entry: AgendaItem, place: Place) => {
    const plannedDay = place === TRAY ? null : place;
    const outcome = plannedDay !== plannerDayOf(entry) && (await plan.run(entry, plannedDay));
    if (outcome && outcome.ok) {
      note(
        describe(plannedDay, entry.dueDay),
        plannedDay === entry.plannedDay ? undefined : outcome,
      );
    }
  });
}
