import { getCalendars, getLocales } from 'expo-localization';

import { type Language, LANGUAGES } from '@/domain/settings';

export interface DeviceLocale {
  /** The first of the user's languages that the app speaks. */
  language: Language;
  /** Such as `MX`. */
  region: string | null;
  /** Browsers do not say. */
  currency: string | null;
  /** Whether the device's calendar starts on Sunday, where it says. */
  startsOnSunday: boolean | undefined;
  hour12: boolean | undefined;
}

export function deviceLocale(): DeviceLocale {
  const locales = getLocales();
  const { firstWeekday, uses24hourClock } = getCalendars()[0];
  const spoken = locales.flatMap(({ languageCode }) =>
    LANGUAGES.filter((language) => language === languageCode),
  );
  return {
    language: spoken[0] ?? 'en',
    region: locales.find(({ regionCode }) => regionCode)?.regionCode ?? null,
    currency: locales[0].currencyCode,
    startsOnSunday: firstWeekday ? firstWeekday === 1 : undefined,
    hour12: typeof uses24hourClock === 'boolean' ? !uses24hourClock : undefined,
  };
}

/** Tells a browser's screen reader and spell checker the page's language. Phones need no telling. */
export function declareLanguage(_language: Language): void {}
