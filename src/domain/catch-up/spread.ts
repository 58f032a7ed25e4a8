import {
  addDays,
  type Day,
  type DayRange,
  daysBetween,
  weekOf,
  type WeekStart,
} from '../calendar/days';

const FEWEST_DAYS = 3;

/** The rest of this week or, where it is nearly over, the seven days from today. */
export function spreadRange(today: Day, weekStart: WeekStart): DayRange {
  const { to } = weekOf(today, weekStart);
  return { from: today, to: daysBetween(today, to) + 1 >= FEWEST_DAYS ? to : addDays(today, 6) };
}

/** The day of the `index`th of `count` things, shared evenly and in order from the first day on. */
export function spreadDay({ from, to }: DayRange, index: number, count: number): Day {
  const days = Math.min(count, daysBetween(from, to) + 1);
  return addDays(from, Math.floor((index * days) / count));
}
