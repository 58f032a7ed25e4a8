import { type Language, LANGUAGES } from '@/domain/settings';

import type * as native from './locale';

export const deviceLocale: typeof native.deviceLocale = () => {
  const locales = navigator.languages.map((tag) => new Intl.Locale(tag.replace(/@.*/, '')));
  const spoken = locales.flatMap((locale) => LANGUAGES.filter((language) => language === locale.language));
  return {
    language: spoken[0] ?? 'en',
    region: locales[0]?.region ?? locales[0]?.maximize().region ?? null,
    currency: null,
    startsOnSunday: undefined,
    hour12: undefined,
  };
};

export function declareLanguage(language: Language): void {
  document.documentElement.lang = language;
}
