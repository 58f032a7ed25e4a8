import type { Day, TimeOfDay } from '../calendar/days';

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
  const compare = (a: string, b: string): number => Number(a > b) - Number(a < b);
  return [...items].sort(
    (a, b) =>
      compare(lead(a), lead(b)) ||
      a.priority - b.priority ||
      a.position - b.position ||
      compare(a.key, b.key),
  );
}
