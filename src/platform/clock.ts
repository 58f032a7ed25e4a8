import { type Day, makeDay } from '@/domain/calendar/days';

export interface Moment {
  /** Milliseconds since 1970. */
  now: number;
  today: Day;
}

export function localDayOf(instant: number): Day {
  const date = new Date(instant);
  return makeDay(date.getFullYear(), date.getMonth() + 1, date.getDate());
}

export function currentMoment(): Moment {
  const now = Date.now();
  return { now, today: localDayOf(now) };
}
