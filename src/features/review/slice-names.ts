import { dayParts, type DayRange, weekdayOf } from '@/domain/calendar/days';
import type { Span } from '@/domain/review/spans';
import type { Wording } from '@/i18n';

/** A slice's name under its column, and in full. */
export function sliceNames({ format }: Wording, span: Span, slice: DayRange): [string, string] {
  const { from, to } = slice;
  switch (span) {
    case 'week':
      return [format.weekday(weekdayOf(from), 'narrow'), format.day(from, 'long')];
    case 'month': {
      const ends = new Set([dayParts(from).dayOfMonth, dayParts(to).dayOfMonth]);
      return [[...ends].join('–'), format.range(slice)];
    }
    case 'year':
      return [format.month(from).charAt(0).toUpperCase(), format.month(from)];
  }
}
