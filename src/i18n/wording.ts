import { WEEKDAYS } from '@/domain/calendar/days';
import type { Repeat } from '@/domain/calendar/repeat';
import type { Problem } from '@/domain/problems';
import type { Language } from '@/domain/settings';

import { type DateFormats, dateFormats } from './date-formats';
import { type NumberFormats, numberFormats } from './number-formats';
import { type Translate, translatorFor } from './translate';

export interface Formats extends NumberFormats, DateFormats {
  /** "Every 2 weeks on Mon, Thu". */
  repeat: (repeat: Repeat | null) => string;
  problem: (problem: Problem) => string;
  /** For a Spanish month or weekday that starts a line. */
  capitalize: (text: string) => string;
}

export interface Wording {
  language: Language;
  /** The language with the device's region, such as `es-MX`. */
  locale: string;
  t: Translate;
  format: Formats;
}

export function wordingFor(language: Language, region: string | null, hour12?: boolean): Wording {
  const locale = region ? `${language}-${region}` : language;
  const t = translatorFor(language);
  const dates = dateFormats(locale, t, hour12);
  const format: Formats = {
    ...numberFormats(locale),
    ...dates,
    repeat(repeat) {
      if (!repeat) {
        return t('ui.repeat.none');
      }
      const every = t(`ui.repeat.every.${repeat.unit}`, { count: repeat.interval });
      const days = WEEKDAYS.filter(
        (day) => repeat.unit === 'week' && repeat.weekdays?.includes(day),
      )
        .map((day) => dates.weekday(day, 'short'))
        .join(', ');
      return days ? t('ui.repeat.onDays', { every, days }) : every;
    },
    problem: ({ code, params }) => t(`problems.${code}`, params),
    capitalize: (text) => text.charAt(0).toUpperCase() + text.slice(1),
  };
  return { language, locale, t, format };
}
