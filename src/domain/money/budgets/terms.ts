import { addMonths, type Day, type DayRange, monthsBetween } from '../../calendar/days';
import { type Minor, minor, type Money, ZERO } from '../amount';
import { moneyMonthOf, namingDayOf } from '../months';

/** The first day of the calendar month that a budget month is named after. */
export type MonthKey = Day;

export interface Terms extends Money {
  fromMonth: MonthKey;
  rollover: boolean;
}

export type Standing = 'within' | 'nearly' | 'over';

export function budgetIdOf(categoryId: string): string {
  return `budget.${categoryId}`;
}

export function monthKeyOf(day: Day, startDay: number): MonthKey {
  return addMonths(namingDayOf(moneyMonthOf(day, startDay)), 0, 1);
}

export function monthNamed(key: MonthKey, startDay: number): DayRange {
  return moneyMonthOf(key, startDay, monthsBetween(monthKeyOf(key, startDay), key));
}

/** `history` ascends. Undefined before the budget began. */
export function termsIn<Item extends Terms>(history: Item[], month: MonthKey): Item | undefined {
  return history.filter(({ fromMonth }) => fromMonth <= month).pop();
}

/** The first month whose leftover reaches `month`: the start of an unbroken run with rollover on. */
export function rolloverStart(history: Terms[], month: MonthKey): MonthKey {
  let start = month;
  for (const terms of history.filter(({ fromMonth }) => fromMonth <= month).reverse()) {
    if (!terms.rollover) {
      break;
    }
    start = terms.fromMonth;
  }
  return start;
}

/** Nearly spent from 80% through 100%, over above that. */
export function standingOf(spent: Minor, available: Minor): Standing {
  if (spent > available) {
    return 'over';
  }
  return spent * 5 >= available * 4 ? 'nearly' : 'within';
}

/** Rounded down, so that spending it every day never goes over. */
export function perDay(left: Minor, days: number): Minor {
  return days > 0 ? minor(Math.floor(Math.max(0, left) / days)) : ZERO;
}
