import { addMonths, type Day, type DayRange, daysBetween } from '../../calendar/days';
import { LAST_OF_MONTH } from '../../calendar/repeat';
import { type Minor, minor } from '../amount';
import { perDay } from './terms';

const MID_MONTH = 15;

/** The part of a month's limit that is not available yet. */
export interface Release {
  day: Day;
  amount: Minor;
  /** The days until then, today included. */
  daysBefore: number;
  /** The part of the month's bills that falls due from then on. */
  upcoming: Minor;
}

/** The payday half a month from the one on which the month starts. */
export function usualSecondPayday(monthStartDay: number): number {
  if (monthStartDay === MID_MONTH || monthStartDay === LAST_OF_MONTH) {
    return monthStartDay === MID_MONTH ? LAST_OF_MONTH : MID_MONTH;
  }
  return monthStartDay + (monthStartDay < MID_MONTH ? MID_MONTH : -MID_MONTH);
}

/** Null once the second half has come. The first half takes the odd cent. */
export function secondHalf(
  limit: Minor,
  payday: number,
  month: DayRange,
  today: Day,
): Omit<Release, 'upcoming'> | null {
  const day = [0, 1]
    .map((later) => addMonths(month.from, later, payday))
    .find((one) => one >= month.from);
  const waits = day && month.from <= today && today < day && day <= month.to;
  return waits
    ? { day, amount: minor(Math.floor(limit / 2)), daysBefore: daysBetween(today, day) }
    : null;
}

/** What can be spent each day, once what is upcoming is set aside. Rounded down. */
export function dailyAllowance(
  left: Minor,
  { upcoming, release }: { upcoming: Minor; release: Release | null },
  daysLeft: number,
): Minor {
  const overMonth = perDay(minor(left + (release?.amount ?? 0) - upcoming), daysLeft);
  const untilThen =
    release && perDay(minor(left - upcoming + release.upcoming), release.daysBefore);
  return minor(Math.min(overMonth, untilThen ?? overMonth));
}
