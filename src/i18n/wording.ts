import type { Repeat } from '@/domain/calendar/repeat';
import type { Problem } from '@/domain/problems';
import type { Language } from '@/domain/settings';

import { type DateFormats, dateFormats } from './date-formats';
import { type NumberFormats, numberFormats } from './number-formats';
import { repeatWords } from './repeat-words';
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
  const t = translatorFor(language, region);
  const dates = dateFormats(locale, t, hour12);
  const format: Formats = {
    ...numberFormats(locale),
    ...dates,
    repeat: (repeat) => (repeat ? repeatWords(t, dates, repeat) : t('ui.repeat.none')),
    problem: ({ code, params }) => t(`problems.${code}`, params),
    capitalize: (text) => text.charAt(0).toUpperCase() + text.slice(1),
  };
  return { language, locale, t, format };
}

/** Every amount looks the same, whatever its size or sign. */
export function withHiddenAmounts(wording: Wording): Wording {
  return { ...wording, format: { ...wording.format, money: () => '••••' } };
}
