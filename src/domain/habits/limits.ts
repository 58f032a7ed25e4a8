import { breakWithin, type EpochDay, type History, totalOn, totalWithin } from './history';
import { periodAt } from './periods';

/** Whether what was logged on that day took a limit habit's period past its limit, or further. */
export function isSlipOn(history: History, day: EpochDay): boolean {
  if (totalOn(history, day) === 0 || breakWithin(history, day, day)) {
    return false;
  }
  const { countsFrom, unit, target } = periodAt(history, day);
  return totalWithin(history, countsFrom, day, unit) > target;
}

/** Counted from the habit's first day if there has been none. */
export function daysSinceSlip(history: History, today: EpochDay): number {
  let day = today;
  while (day > history.start && !isSlipOn(history, day)) {
    day -= 1;
  }
  return today - day;
}
