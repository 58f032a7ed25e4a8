import {
  breakWithin,
  type EpochDay,
  type History,
  isLimitOn,
  totalOn,
  totalWithin,
} from './history';
import { periodAt } from './periods';

/** Whether what was logged on that day took a limit habit's period past its limit, or further. */
export function isSlipOn(history: History, day: EpochDay): boolean {
  if (totalOn(history, day) === 0 || !isLimitOn(history, day) || breakWithin(history, day, day)) {
    return false;
  }
  const period = periodAt(history, day);
  return period.isLimit && totalWithin(history, period.countsFrom, day, period) > period.target;
}

/** Counted from its first day as a limit if there has been none. */
export function daysSinceSlip(history: History, today: EpochDay): number {
  let day = today;
  while (day > history.start && isLimitOn(history, day - 1) && !isSlipOn(history, day)) {
    day -= 1;
  }
  return today - day;
}
