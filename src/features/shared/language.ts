import type { Language } from '@/domain/settings';
import { setLocale } from '@/i18n';
import { declareLanguage, deviceLocale } from '@/platform/locale';

/** Shows the app in this language, with numbers and dates by the device's region. */
export function showLanguage(language: Language): void {
  const { region, hour12 } = deviceLocale();
  setLocale(language, region, hour12);
  declareLanguage(language);
}
