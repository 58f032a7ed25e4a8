import { type Day, dayParts, type DayRange, FIRST_DAY, makeDay } from '../../calendar/days';
import { firstVisibleDay } from '../../plans/limits';
import { moneyMonthOf } from '../months';

export const NAMED_PERIODS = ['days', 'half', 'year', 'lastYear', 'all'] as const;

/** What a report covers. A month is counted from the current one. */
export type Period =
  | { kind: 'month'; offset: number }
  | { kind: (typeof NAMED_PERIODS)[number] }
  | { kind: 'custom'; range: DayRange };

export function rangeOf(period: Period, today: Day, monthStartDay: number): DayRange {
  const { year } = dayParts(today);
  switch (period.kind) {
    case 'month':
      return moneyMonthOf(today, monthStartDay, period.offset);
    case 'days':
      return { from: firstVisibleDay('free', today), to: today };
    case 'half':
      return { from: moneyMonthOf(today, monthStartDay, -5).from, to: today };
    case 'year':
      return { from: makeDay(year, 1, 1), to: today };
    case 'lastYear':
      return { from: makeDay(year - 1, 1, 1), to: makeDay(year - 1, 12, 31) };
    case 'all':
      return { from: FIRST_DAY, to: today };
    case 'custom':
      return period.range;
  }
}
