import {
  addDays,
  addMonths,
  type Day,
  dayParts,
  type DayRange,
  daysBetween,
  earlierOf,
  FIRST_DAY,
  makeDay,
  monthsBetween,
} from '../../calendar/days';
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

/**
 * What a range is held against: the year before for one that starts a year, as many months before
 * for one that starts a month, or else as many days. Of one under way, only as much as has passed.
 */
export function periodBefore({ from, to }: DayRange, today: Day, monthStartDay: number): DayRange {
  const passed = daysBetween(from, earlierOf(to, today));
  const last = moneyMonthOf(to, monthStartDay);
  const months = monthsBetween(from, last.from) + 1;
  const startsMonth = moneyMonthOf(from, monthStartDay).from === from;
  const isOneMonth = startsMonth && last.from === from && last.to === to;
  if (from.endsWith('-01-01') && !isOneMonth && to.slice(0, 4) === from.slice(0, 4)) {
    return { from: addMonths(from, -12), to: addMonths(earlierOf(to, today), -12) };
  }
  const start = startsMonth
    ? moneyMonthOf(from, monthStartDay, -months).from
    : addDays(from, -passed - 1);
  const isOver = startsMonth && last.to === to && to <= today;
  const eve = addDays(from, -1);
  return { from: start, to: isOver ? eve : earlierOf(eve, addDays(start, passed)) };
}
