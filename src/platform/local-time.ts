import { type Day, dayParts, type TimeOfDay } from '@/domain/calendar/days';

/** In the device's time zone. A time that the clocks skip falls an hour later; one they repeat, the first time. */
export function localInstantOf(day: Day, time: TimeOfDay): number {
  const { year, month, dayOfMonth } = dayParts(day);
  return new Date(
    year,
    month - 1,
    dayOfMonth,
    Number(time.slice(0, 2)),
    Number(time.slice(3)),
  ).getTime();
}
