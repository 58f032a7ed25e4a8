import { cached } from '@/domain/cached';
import {
  addDays,
  asDay,
  type Day,
  dayParts,
  type DayRange,
  daysBetween,
  type TimeOfDay,
  type Weekday,
} from '@/domain/calendar/days';

import type { Translate } from './translate';

const STYLES = {
  short: { day: 'numeric', month: 'short' },
  medium: { day: 'numeric', month: 'short', year: 'numeric' },
  weekday: { weekday: 'short', day: 'numeric', month: 'short' },
  long: { weekday: 'long', day: 'numeric', month: 'long' },
  full: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
  'month-long': { month: 'long' },
  'month-short': { month: 'short' },
  'month-year': { month: 'long', year: 'numeric' },
  'month-shortYear': { month: 'short', year: 'numeric' },
  'weekday-long': { weekday: 'long' },
  'weekday-short': { weekday: 'short' },
  'weekday-narrow': { weekday: 'narrow' },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;

const A_SUNDAY: Day = asDay('2023-01-01');

export interface DateFormats {
  /** 6 Jan · 6 Jan 2027 (the default) · Wed 6 Jan · Wednesday 6 January · the same with the year. */
  day: (day: Day, style?: 'short' | 'medium' | 'weekday' | 'long' | 'full') => string;
  /** Today, Yesterday, Tomorrow, then "Fri 8 Jan", or "8 Jan 2026" in another year. */
  relativeDay: (day: Day, today: Day) => string;
  range: (range: DayRange) => string;
  /** January (the default) · Jan · January 2027 · Jan 2027. Lower case in Spanish. */
  month: (day: Day, style?: 'long' | 'short' | 'year' | 'shortYear') => string;
  weekday: (weekday: Weekday, style?: 'long' | 'short' | 'narrow') => string;
  time: (time: TimeOfDay) => string;
  /** The local time of day at an instant. */
  timeAt: (instant: number) => string;
  /** 1 h 5 min. */
  duration: (minutes: number) => string;
  /** 1:12 or 1:02:03. */
  clock: (seconds: number) => string;
}

export function twoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** `hour12` is the device's own choice of clock, where it has one. */
export function dateFormats(locale: string, t: Translate, hour12?: boolean): DateFormats {
  const formatter = cached((style: keyof typeof STYLES) => {
    const format = new Intl.DateTimeFormat(locale, { ...STYLES[style], timeZone: 'UTC' });
    return cached((day: Day) => format.format(new Date(`${day}T12:00:00Z`)));
  });
  const timeFormatter = cached((timeZone: 'UTC') => {
    // `hour12: false` writes midnight as 24:00 in American English.
    const hourCycle = hour12 ? 'h12' : 'h23';
    const cycle = hour12 === undefined ? {} : ({ hourCycle } as const);
    return new Intl.DateTimeFormat(locale, {
      hour: 'numeric',
      minute: '2-digit',
      timeZone,
      ...cycle,
    });
  });
  const time = cached((value: TimeOfDay) =>
    timeFormatter('UTC').format(new Date(`${A_SUNDAY}T${value}:00Z`)),
  );
  const sameYear = (one: Day, other: Day): boolean => dayParts(one).year === dayParts(other).year;

  return {
    day: (day, style = 'medium') => formatter(style)(day),
    relativeDay(day, today) {
      const near = (['yesterday', 'today', 'tomorrow'] as const)[daysBetween(today, day) + 1];
      return near
        ? t(`common.${near}`)
        : formatter(sameYear(day, today) ? 'weekday' : 'medium')(day);
    },
    range({ from, to }) {
      const format = formatter(sameYear(from, to) ? 'short' : 'medium');
      return from === to ? format(from) : `${format(from)} – ${format(to)}`;
    },
    month: (day, style = 'long') => formatter(`month-${style}`)(day),
    weekday: (weekday, style = 'long') => formatter(`weekday-${style}`)(addDays(A_SUNDAY, weekday)),
    time,
    timeAt(instant) {
      const date = new Date(instant);
      return time(`${twoDigits(date.getHours())}:${twoDigits(date.getMinutes())}`);
    },
    duration(total) {
      const parts = { hours: Math.floor(Math.round(total) / 60), minutes: Math.round(total) % 60 };
      if (parts.hours === 0) {
        return t('ui.duration.minutes', parts);
      }
      return t(parts.minutes === 0 ? 'ui.duration.hours' : 'ui.duration.both', parts);
    },
    clock(total) {
      const seconds = Math.max(0, Math.floor(total));
      const minutes = Math.floor(seconds / 60);
      const lead =
        minutes < 60 ? minutes : `${Math.floor(minutes / 60)}:${twoDigits(minutes % 60)}`;
      return `${lead}:${twoDigits(seconds % 60)}`;
    },
  };
}
