import { type Day, dayParts, makeDay, type TimeOfDay } from '@/domain/calendar/days';

export interface Moment {
  /** Milliseconds since 1970. */
  now: number;
  today: Day;
}

export function localDayOf(instant: number): Day {
  const date = new Date(instant);
  return makeDay(date.getFullYear(), date.getMonth() + 1, date.getDate());
}

export function endOfLocalDay(day: Day): number {
  return new Date(`${day}T23:59:59`).getTime();
}

export function currentMoment(): Moment {
  const now = Date.now();
  return { now, today: localDayOf(now) };
}

export function currentTime(): TimeOfDay {
  return new Date().toTimeString().slice(0, 5);
}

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
