import { type Day, daysBetween } from '../calendar/days';

/** A year too few leaves a row at least this far before a statement of half a year or less. */
const GAP_DAYS = 150;
/** More than these are an older part of the history. */
const MOST = { rows: 10, share: 0.25 };

/** The last day of the few rows that lie far before the rest of their file, as a mistyped year does. */
export function lastStrayDay(rows: { day: Day }[]): Day | null {
  const days = rows.map(({ day }) => day).sort();
  const most = Math.min(MOST.rows, Math.round(days.length * MOST.share));
  for (let count = days.length > 2 ? most : 0; count > 0; count--) {
    const [last, next] = [days[count - 1], days[count]] as [Day, Day];
    if (daysBetween(last, next) >= GAP_DAYS) {
      return last;
    }
  }
  return null;
}
