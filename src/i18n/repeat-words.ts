import { WEEKDAYS } from '@/domain/calendar/days';
import { LAST_OF_MONTH, type Repeat } from '@/domain/calendar/repeat';

import type { DateFormats } from './date-formats';
import type { Translate } from './translate';

export const NTH_NAMES = {
  1: 'first',
  2: 'second',
  3: 'third',
  4: 'fourth',
  '-1': 'last',
} as const;
const ORDINAL_ENDINGS = ['th', 'st', 'nd', 'rd'] as const;

export function isLastWorkingDay({ unit, monthDays, nthWeekday, weekend }: Repeat): boolean {
  const isLastDay = unit === 'month' && !nthWeekday && monthDays?.join() === `${LAST_OF_MONTH}`;
  return isLastDay && weekend === 'before';
}

function monthDayWords(t: Translate, day: number): string {
  const ending = (day > 10 && day < 14 ? null : ORDINAL_ENDINGS[day % 10]) ?? 'th';
  return t(`ui.repeat.monthDay.${day === LAST_OF_MONTH ? 'last' : ending}`, { day });
}

function daysInMonthWords(t: Translate, dates: DateFormats, repeat: Repeat): string {
  const { nthWeekday, monthDays = [] } = repeat;
  if (nthWeekday) {
    const nth = t(`ui.repeat.nth.${NTH_NAMES[nthWeekday.nth]}`);
    return t('ui.repeat.nthWeekday', { nth, weekday: dates.weekday(nthWeekday.weekday) });
  }
  if (isLastWorkingDay(repeat)) {
    return t('ui.repeat.monthDay.lastWorking');
  }
  const days = [...new Set(monthDays)].sort((one, other) => one - other);
  const words = days.map((day) => monthDayWords(t, day));
  const last = words.pop() ?? '';
  return words.length > 0 ? t('ui.repeat.and', { first: words.join(', '), last }) : last;
}

/** "Every 2 weeks on Mon, Thu", or "Every month on the 15th and the last day, 6 times". */
export function repeatWords(t: Translate, dates: DateFormats, repeat: Repeat): string {
  const { unit, interval, weekdays, weekend, times } = repeat;
  const every = t(`ui.repeat.every.${unit}`, { count: interval });
  const inWeek = WEEKDAYS.filter((day) => unit === 'week' && weekdays?.includes(day))
    .map((day) => dates.weekday(day, 'short'))
    .join(', ');
  const days = unit === 'month' ? daysInMonthWords(t, dates, repeat) : inWeek;
  return [
    days ? t('ui.repeat.onDays', { every, days }) : every,
    weekend && !isLastWorkingDay(repeat) && t(`ui.repeat.moved.${weekend}`),
    times && t('ui.repeat.times', { count: times }),
  ]
    .filter(Boolean)
    .join(', ');
}
