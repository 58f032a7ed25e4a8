import type { Currency } from '@/domain/money/currency';
import type { Language } from '@/domain/settings';

import en from './en/currency-names.json';
import es from './es/currency-names.json';

const NAMES: Record<Language, Record<Currency, string>> = { en, es };

export function currencyName(currency: Currency, language: Language): string {
  return NAMES[language][currency] ?? currency;
}
