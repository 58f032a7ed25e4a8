import {
  addDays,
  addMonths,
  type Day,
  dayParts,
  type DayRange,
  daysBetween,
  earlierOf,
  makeDay,
  monthOf,
  weekOf,
} from '../calendar/days';
import { moneyMonthOf } from '../money/months';
import type { Settings } from '../settings';

export const SPANS = ['week', 'month', 'year'] as const;
export type Span = (typeof SPANS)[number];

type Starts = Pick<Settings, 'weekStart' | 'monthStartDay'>;

/** The week, month or year that holds `day`, or the one `offset` from it. Months are the budgets'. */
export function spanAt(span: Span, day: Day, starts: Starts, offset = 0): DayRange {
  const year = dayParts(day).year + offset;
  switch (span) {
    case 'week':
      return weekOf(addDays(day, 7 * offset), starts.weekStart);
    case 'month':
      return moneyMonthOf(day, starts.monthStartDay, offset);
    case 'year':
      return { from: makeDay(year, 1, 1), to: makeDay(year, 12, 31) };
  }
}

/** For how many of its first days a span is too young to look back on. */
const YOUNG_DAYS: Record<Span, number> = { week: 6, month: 10, year: 31 };

/** The one that a review opens on: the current span once enough of it has passed, or else the last. */
export function firstOffset(span: Span, today: Day, starts: Starts): 0 | -1 {
  return daysBetween(spanAt(span, today, starts).from, today) < YOUNG_DAYS[span] ? -1 : 0;
}

/** A week's days, a month's runs of seven days, or a year's months. */
export function slicesOf(span: Span, { from, to }: DayRange): DayRange[] {
  if (span === 'year') {
    return Array.from({ length: 12 }, (_, index) => monthOf(addMonths(from, index)));
  }
  const days = span === 'week' ? 1 : 7;
  return Array.from({ length: Math.floor(daysBetween(from, to) / days) + 1 }, (_, index) => ({
    from: addDays(from, index * days),
    to: earlierOf(to, addDays(from, (index + 1) * days - 1)),
  }));
}

const USUAL_OF: Record<Span, number> = { week: 5, month: 3, year: 1 };

/** The spans that say what is usual, oldest first. Each is cut to the days passed of one under way. */
export function earlierSpans(span: Span, whole: DayRange, today: Day, starts: Starts): DayRange[] {
  return Array.from({ length: USUAL_OF[span] }, (_, index) => {
    const { from, to } = spanAt(span, whole.from, starts, index - USUAL_OF[span]);
    const cut = addDays(from, daysBetween(whole.from, today));
    return { from, to: whole.to <= today ? to : earlierOf(to, cut) };
  });
}
