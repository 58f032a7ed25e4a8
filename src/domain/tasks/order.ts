import type { Day, TimeOfDay } from '../calendar/days';
import { compareText } from '../text';

export interface Sortable {
  key: string;
  priority: number;
  position: number;
  dueDay: Day | null;
  dueTime: TimeOfDay | null;
  plannedDay: Day | null;
}

/** Sorts after every day and time. */
export const LAST = '9999';

/** The earlier of the due and planned days. */
export function firstDayOf({
  dueDay,
  plannedDay,
}: Pick<Sortable, 'dueDay' | 'plannedDay'>): Day | null {
  return dueDay && plannedDay && dueDay < plannedDay ? dueDay : (plannedDay ?? dueDay);
}

export function plannerDayOf({ dueDay, plannedDay }: Sortable): Day | null {
  return plannedDay ?? dueDay;
}

/** A due time counts only on the due day itself. */
export function timeOn({ dueDay, dueTime }: Sortable, day: Day | null): string {
  return (dueDay === day ? dueTime : null) ?? LAST;
}

/** Orders by the given text, then priority, then age. Ticking a row never moves it. */
export function sortBy<Item extends Sortable>(items: Item[], lead: (item: Item) => string): Item[] {
  return [...items].sort(
    (first, second) =>
      compareText(lead(first), lead(second)) ||
      first.priority - second.priority ||
      first.position - second.position ||
      compareText(first.key, second.key),
  );
}
