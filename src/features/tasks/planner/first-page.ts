import { unplannedTasks, weekAgenda } from '@/data/areas/tasks/agenda';
import { useAppContext, useReadAhead } from '@/data/engine/live/live';
import { weekOf } from '@/domain/calendar/days';

/** How many cards a day, or the tray, holds before "Show more". */
export const FIRST_PAGE = 8;

/** Reads this week ahead, so that the planner's first frame has its cards. */
export function usePlannerReadAhead(): void {
  const { today, settings } = useAppContext();
  const week = weekOf(today, settings.weekStart);
  useReadAhead(weekAgenda, week, FIRST_PAGE);
  useReadAhead(unplannedTasks, week.from, FIRST_PAGE);
}
