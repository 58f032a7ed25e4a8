import { addDays, type Day, earlierOf, toEpochDay } from '../calendar/days';
import type { EpochDay, History } from '../habits/history';
import { periodsWithin, verdictOf } from '../habits/periods';
import type { Absence } from './absence';

/**
 * The days of an absence that belong to a period which is neither met nor excused. The days of
 * leaving and returning were partly spent away, which excuses a day but not its week or month.
 */
export function lostDays(history: History, { leftOn, backOn }: Absence, today: Day): EpochDay[] {
  const [left, back] = [toEpochDay(leftOn), toEpochDay(backOn)];
  const last = toEpochDay(earlierOf(backOn, addDays(today, -1)));
  return periodsWithin(history, left, last).flatMap((period) => {
    const verdict = verdictOf(history, period, toEpochDay(today));
    if (verdict === 'met' || verdict === 'excused') {
      return [];
    }
    if (period.frequency === 'daily') {
      return [period.from];
    }
    const from = Math.max(period.from, left + 1);
    const length = Math.min(period.to, back - 1) - from + 1;
    return Array.from({ length }, (_, index) => from + index);
  });
}
