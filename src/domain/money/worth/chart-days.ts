import {
  addDays,
  addMonths,
  type Day,
  type DayRange,
  daysBetween,
  FIRST_DAY,
  monthsBetween,
} from '../../calendar/days';
import { firstVisibleDay, type Plan } from '../../plans/limits';

export const SPANS = ['month', 'quarter', 'half', 'year', 'all'] as const;
export type Span = (typeof SPANS)[number];

const MAX_POINTS = 190;
const WEEK = 7;

/** The range that the chart opens on. */
export function usualSpan(plan: Plan): Span {
  return plan === 'free' ? 'quarter' : 'half';
}

/** The day that a chart ending today starts on. A quarter is exactly what the free plan shows. */
export function spanStart(span: Span, today: Day): Day {
  if (span === 'all') {
    return FIRST_DAY;
  }
  if (span === 'quarter') {
    return firstVisibleDay('free', today);
  }
  return addMonths(today, -{ month: 1, half: 6, year: 12 }[span]);
}

/** Both ends of the range and, between them, every day, every week or the ends of months. */
export function chartDays({ from, to }: DayRange, maxPoints = MAX_POINTS): Day[] {
  const length = daysBetween(from, to);
  const months = monthsBetween(from, to);
  const stride = Math.ceil(months / maxPoints);
  function stepsBack(steps: number): Day {
    if (length <= maxPoints * WEEK) {
      return addDays(to, -steps * (length <= maxPoints ? 1 : WEEK));
    }
    return steps === 0 ? to : addMonths(to, -steps * stride, 31);
  }
  const days: Day[] = [];
  for (let day = to; day > from; day = stepsBack(days.length)) {
    days.push(day);
  }
  return [from, ...days.reverse()];
}
