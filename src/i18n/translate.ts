import { createInstance } from 'i18next';

import type { ProblemCode } from '@/domain/problems';
import { inRegionalWords } from '@/domain/regional-words';
import type { Language } from '@/domain/settings';

import { en } from './en';
import { es } from './es';

type Paths<Tree> = {
  [Key in keyof Tree & string]: Tree[Key] extends string
    ? Key extends `${infer Stem}_${'zero' | 'one' | 'other'}`
      ? Stem
      : Key
    : `${Key}.${Paths<Tree[Key]>}`;
}[keyof Tree & string];

/** A dotted path into the English text. Plurals (`days_one`, `days_other`) go by their stem. */
export type TextKey = Paths<typeof en>;
export type Translate = (key: TextKey, params?: Record<string, string | number>) => string;

const i18next = createInstance();
void i18next.init({
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  resources: {
    en: { translation: en satisfies { problems: Record<ProblemCode, string> } },
    es: { translation: es },
  },
  // Text is drawn by React, never parsed as HTML.
  interpolation: { escapeValue: false },
});
// Hermes has no Intl.PluralRules, and browsers ask for a Spanish "many" form at a million.
i18next.services.pluralResolver.getSuffix = (_language: string, count: number) =>
  count === 1 ? '_one' : '_other';

/** Swaps the words of a text before its parameters are filled in, so the user's own stay as typed. */
function followRegion(language: Language, region: string | null, key: TextKey): void {
  for (const path of [key, `${key}_zero`, `${key}_one`, `${key}_other`]) {
    const written: unknown = i18next.getResource(language, 'translation', path);
    if (typeof written === 'string') {
      const text = inRegionalWords(written, language, region);
      i18next.addResource(`${language}-${region}`, 'translation', path, text, { silent: true });
    }
  }
}

export function translatorFor(language: Language, region: string | null = null): Translate {
  const isRegional = language === 'es' && region !== null;
  const translate = i18next.getFixedT(isRegional ? `${language}-${region}` : language);
  const plain = new Map<TextKey, string>();
  const followed = new Set<TextKey>();
  return (key, params) => {
    if (isRegional && !followed.has(key)) {
      followed.add(key);
      followRegion(language, region, key);
    }
    if (params) {
      // Under `replace`, a parameter named like one of i18next's options stays a parameter.
      const count = typeof params.count === 'number' ? params.count : undefined;
      return translate(key, { count, replace: params });
    }
    const text = plain.get(key) ?? translate(key);
    plain.set(key, text);
    return text;
  };
}
