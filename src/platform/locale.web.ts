import { getLocales } from 'expo-localization';

import { LANGUAGES } from '@/domain/settings';

import type * as native from './locale';

export const deviceLocale: typeof native.deviceLocale = () => {
  const locales = getLocales();
  const spoken = locales.flatMap(({ languageCode }) =>
    LANGUAGES.filter((language) => language === languageCode),
  );
  return {
    language: spoken[0] ?? 'en',
    region: locales.find(({ regionCode }) => regionCode)?.regionCode ?? null,
    currency: null,
    startsOnSunday: undefined,
    hour12: undefined,
  };
};

export const declareLanguage: typeof native.declareLanguage = (language) => {
  document.documentElement.lang = language;
};
