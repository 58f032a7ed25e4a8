import { type Language, LANGUAGES } from '../settings';
import { Phrases, phrasesOf, type PhraseList } from './phrases';
import { EN_CUES, EN_FORMS } from './words/en-cues';
import { EN_QUANTITIES } from './words/en-quantities';
import { ES_CUES, ES_FORMS } from './words/es-cues';
import { ES_QUANTITIES } from './words/es-quantities';
import type { Role } from './words/roles';

export interface Sense {
  role: Role;
  /** The key under which the phrase is listed, for roles that have values. */
  value: string;
  language: Language;
}

type RoleLists = Record<Role, PhraseList | Partial<Record<string, PhraseList>>>;

const WORDS: Record<Language, RoleLists> = {
  en: { ...EN_QUANTITIES, ...EN_CUES },
  es: { ...ES_QUANTITIES, ...ES_CUES },
};

function buildSenses(): Phrases<Sense> {
  const senses = new Phrases<Sense>();
  for (const language of LANGUAGES) {
    for (const [role, lists] of Object.entries(WORDS[language])) {
      for (const [value, list] of Object.entries(
        typeof lists === 'string' ? { '': lists } : lists,
      )) {
        const sense = { role: role as Role, value, language };
        phrasesOf(list ?? '').forEach((words) => senses.add(words, sense));
      }
    }
  }
  return senses;
}

/** Both languages in one table, since people mix them within a line. */
export const SENSES = buildSenses();

/** In a line in this language, these words lose the other language's meaning. */
export const FALSE_FRIENDS: Record<Language, Set<string>> = {
  en: new Set(phrasesOf(EN_FORMS.falseFriends).flat()),
  es: new Set(phrasesOf(ES_FORMS.falseFriends).flat()),
};
