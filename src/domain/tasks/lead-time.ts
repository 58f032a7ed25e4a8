import { addDays, type Day, type TimeOfDay } from '../calendar/days';
import { MINUTES_A_DAY } from './schedule';

export interface Moment {
  day: Day;
  time: TimeOfDay;
}

/** By the clock on the wall, so that a day before 09:00 is 09:00 on the night the clocks change too. */
export function minutesBefore({ day, time }: Moment, minutes: number): Moment {
  const total = Number(time.slice(0, 2)) * 60 + Number(time.slice(3)) - minutes;
  const days = Math.floor(total / MINUTES_A_DAY);
  const ofDay = total - days * MINUTES_A_DAY;
  const parts = [Math.floor(ofDay / 60), ofDay % 60].map((part) => String(part).padStart(2, '0'));
  return { day: addDays(day, days), time: parts.join(':') };
}
