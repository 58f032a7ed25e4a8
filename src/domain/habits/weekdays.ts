import { type Day, type Weekday, weekdayOf, WEEKDAYS } from '../calendar/days';
import type { HabitDay } from './days';

export interface WeekdayShare {
  weekday: Weekday;
  /** The days that count: not skipped, paused or resting, and not today while it is open. */
  days: number;
  /** How much of them was done, from 0 to 1. */
  share: number;
}

/** Monday first. */
export function weekdayPattern(cells: HabitDay[], today: Day): WeekdayShare[] {
  const pattern = WEEKDAYS.map((weekday) => ({ weekday, days: 0, done: 0 }));
  for (const { day, state, fill } of cells) {
    const entry = pattern[weekdayOf(day) - 1];
    const isOpen = state === 'empty' || state === 'partial';
    if (entry && (state === 'done' || state === 'slip' || (isOpen && day < today))) {
      entry.days += 1;
      entry.done += fill;
    }
  }
  return pattern.map(({ weekday, days, done }) => ({ weekday, days, share: days && done / days }));
}
