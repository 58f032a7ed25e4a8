import { type CategoryKey, type CategoryKind, SEED_CATEGORIES } from '../money/categories';
import type { Language } from '../settings';
import { Phrases, phrasesOf } from './phrases';
import { isOneSlipApart, soundOf } from './spelling';
import { wordsOf } from './tokens';
import { EN_CATEGORIES } from './words/en-categories';
import { ES_CATEGORIES } from './words/es-categories';
import { MERCHANTS } from './words/merchants';
import type { CategoryWords } from './words/roles';

interface Meaning {
  key: CategoryKey;
  /** Null for a merchant. */
  language: Language | null;
  vague: boolean;
}

export interface CategoryMatch extends Meaning {
  start: number;
  end: number;
}

const MEANINGS = new Phrases<Meaning>();
const BY_SOUND = new Map<string, Meaning>();
const BY_INITIAL = new Map<string, [string, Meaning][]>();
const MIN_SLIP_LENGTH = 6;

function learn(lists: CategoryWords['things'], language: Language | null, vague: boolean): void {
  for (const [key, list] of Object.entries(lists)) {
    const meaning = { key: key as CategoryKey, language, vague };
    for (const words of phrasesOf(list)) {
      const [word = ''] = words;
      MEANINGS.add(words, meaning);
      if (words.length === 1 && word.length >= MIN_SLIP_LENGTH - 1) {
        const sameInitial = BY_INITIAL.get(word.charAt(0)) ?? [];
        sameInitial.push([word, meaning]);
        BY_INITIAL.set(word.charAt(0), sameInitial);
        BY_SOUND.set(soundOf(word), meaning);
      }
    }
  }
}

learn(EN_CATEGORIES.things, 'en', false);
learn(ES_CATEGORIES.things, 'es', false);
learn(MERCHANTS, null, false);
learn(EN_CATEGORIES.vague, 'en', true);
learn(ES_CATEGORIES.vague, 'es', true);

const PLAIN_FORMS: [RegExp, string][] = [
  [/s$/, ''],
  [/es$/, ''],
  [/quit([oa])s?$/, 'c$1'],
  [/(?:it|ill)([oa])s?$/, '$1'],
  [/e?cit[oa]s?$/, ''],
];

const MAY_BE_INFLECTED = /...s$|.(it|ill)[oa]$/;

function lookUp(words: string[], start: number, language: Language): CategoryMatch | null {
  const word = words[start] ?? '';
  let found = MEANINGS.at(words, start);
  // The last word of "gift cards" or "bus passes" is the one that takes the plural.
  const next = words[start + 1] ?? '';
  const singular = next.endsWith('s') ? MEANINGS.at([word, next.slice(0, -1)], 0) : [];
  if (singular[0]?.end === 2 && (found[0]?.end ?? 0) < start + 2) {
    found = singular.map(({ value, end }) => ({ value, end: start + end }));
  }
  for (const [ending, plain] of found.length === 0 && MAY_BE_INFLECTED.test(word)
    ? PLAIN_FORMS
    : []) {
    const forms = ending.test(word) ? MEANINGS.at([word.replace(ending, plain)], 0) : [];
    found.push(...forms.map(({ value }) => ({ value, end: start + 1 })));
  }
  const longest = found.filter(({ end }) => end === found[0]?.end);
  const best = longest.find(({ value }) => value.language === language) ?? longest[0];
  return best ? { ...best.value, start, end: best.end } : null;
}

export function findCategories(words: string[], language: Language): CategoryMatch[] {
  const matches: CategoryMatch[] = [];
  for (let start = 0; start < words.length; start++) {
    const found = words[start] ? lookUp(words, start, language) : null;
    if (found) {
      matches.push(found);
      start = found.end - 1;
    }
  }
  return matches;
}

export function findMisspelled(word: string): CategoryKey | null {
  const sounded = word.length >= 4 ? BY_SOUND.get(soundOf(word)) : undefined;
  const near = word.length >= MIN_SLIP_LENGTH - 1 ? BY_INITIAL.get(word.charAt(0)) : undefined;
  const slipped = near?.find(
    ([known]) =>
      (known.length >= MIN_SLIP_LENGTH || known.length === word.length) &&
      isOneSlipApart(word, known, word.length > MIN_SLIP_LENGTH),
  );
  return (sounded ?? slipped?.[1])?.key ?? null;
}

/** What was bought outranks where, and a present is a present whatever it is. */
function rank({ key, vague, language }: CategoryMatch, spoken: Language): number {
  if (vague) {
    return 0;
  }
  // "Ingreso nómina" is a salary: the catch-all gives way to the word that names it.
  if (key === 'other-income') {
    return 1;
  }
  if (key === 'gifts') {
    return 4;
  }
  return language === spoken ? 3 : 2;
}

/** In an English compound the last word names the thing: a bacon sandwich is no bacon. */
function outranks(next: CategoryMatch, best: CategoryMatch, spoken: Language): boolean {
  const isCompound = spoken === 'en' && next.language === 'en' && next.start === best.end;
  return rank(next, spoken) + (isCompound ? 0.5 : 0) > rank(best, spoken);
}

export function bestCategory(
  matches: CategoryMatch[],
  kind: CategoryKind,
  language: Language,
): CategoryMatch | null {
  return matches
    .filter(({ key }) => SEED_CATEGORIES[key].kind === kind)
    .reduce<CategoryMatch | null>(
      (best, next) => (!best || outranks(next, best, language) ? next : best),
      null,
    );
}

/** The seeded category for a bank's description of a payment, where its words give a clear one. */
export function guessCategory(
  description: string,
  kind: CategoryKind,
  language: Language,
): CategoryKey | null {
  const matches = findCategories(wordsOf(description), language).filter(({ vague }) => !vague);
  // On a statement the merchant comes first, and the rest is an address or a reference.
  const merchant = matches.find((match) => match.language === null && kind === 'expense');
  return (merchant ?? bestCategory(matches, kind, language))?.key ?? null;
}
