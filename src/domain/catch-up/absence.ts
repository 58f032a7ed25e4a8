import { addDays, type Day, type DayRange, daysBetween } from '../calendar/days';

export const AWAY_DAYS = 7;

export interface Absence {
  /** The last day on which anything was logged. */
  leftOn: Day;
  /** The next such day, or today. */
  backOn: Day;
}

/** The latest stretch of a week or more between two of these days, or since the last. */
export function latestAbsence(loggedDays: Day[], today: Day): Absence | null {
  let backOn = today;
  for (const leftOn of [...loggedDays].sort().reverse()) {
    if (daysBetween(leftOn, backOn) >= AWAY_DAYS) {
      return { leftOn, backOn };
    }
    backOn = leftOn;
  }
  return null;
}

export function daysAway({ leftOn, backOn }: Absence): number {
  return daysBetween(leftOn, backOn);
}

/** The whole days on which nothing was logged. */
export function gapOf({ leftOn, backOn }: Absence): DayRange {
  return { from: addDays(leftOn, 1), to: addDays(backOn, -1) };
}
