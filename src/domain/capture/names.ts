import type { Named } from './entries';
import { SENSES } from './lexicon';
import { phrasesOf } from './phrases';
import { isOneSlipApart } from './spelling';
import { wordsOf } from './tokens';
import { EN_FORMS } from './words/en-cues';
import { ES_FORMS } from './words/es-cues';

const ENDING =
  /^(.{3,}?)(?:aciones|acion|amientos?|ations?|ating|ated|ates?|ando|iendo|[aei]mos|[ai]d[oa]s?|ing|ed|[aei]r(?:me|se)?|[aeo]?s|[aeioy])$/;

function cut(word: string): string {
  return word
    .replace(ENDING, '$1')
    .replace(/(...)y$/, '$1')
    .replace(/(.)\1$/, '$1')
    .replace(/(qu|z)$/, 'c')
    .replace(/gu$/, 'g');
}

function pairs(lists: Record<string, string>[]): [string, string][] {
  return lists
    .flatMap((list) => Object.entries(list))
    .flatMap(([key, list]) => phrasesOf(list).map(([word = '']): [string, string] => [word, key]));
}

const PLAIN_OF_PAST = new Map(pairs([EN_FORMS.past, ES_FORMS.past]));
const SAME = new Map(
  pairs([EN_FORMS.same, ES_FORMS.same]).map(([word, key]) => [cut(word), cut(key)]),
);

/** What "meditated", "meditation" and "medité" have in common. */
export function stemOf(word: string): string {
  return cut(PLAIN_OF_PAST.get(word) ?? word);
}

export function isPastForm(word: string): boolean {
  return PLAIN_OF_PAST.has(word) || /...(ed|[ai]d[oa]|[ai]mos)$/.test(word);
}

function isSameStem(first: string, second: string): boolean {
  if (first === second || (SAME.get(first) ?? first) === (SAME.get(second) ?? second)) {
    return true;
  }
  const shortest = Math.min(first.length, second.length);
  if (shortest < 5 || first[0] !== second[0]) {
    return false;
  }
  const begins = first.startsWith(second) || second.startsWith(first);
  return begins || isOneSlipApart(first, second, shortest > 6);
}

/** The words of a name or note that say something: no articles, numbers or units. */
function keyWords(text: string): string[] {
  const words = wordsOf(text).filter((word) => /^[^\d\W]|^[^\0-\xbf]/.test(word));
  const telling = words.filter((word) =>
    SENSES.at([word], 0).every(({ value }) => !['small', 'joiner', 'minutes'].includes(value.role)),
  );
  return telling.length > 0 ? telling : words;
}

export interface NameMatch {
  record: Named;
  /** For each word said, whether it is part of the name. */
  used: boolean[];
  /** For each word of the name, whether it was said. */
  said: boolean[];
}

// Keyed by the list, which lives as long as the sheet is open, so each keystroke reuses the stems.
const STEMS = new WeakMap<Named[], Map<string, [record: number, word: number][]>>();
const LENGTHS = new WeakMap<Named[], number[]>();

function indexOf(records: Named[]): Map<string, [number, number][]> {
  const known = STEMS.get(records);
  if (known) {
    return known;
  }
  const index = new Map<string, [number, number][]>();
  const names = records.map(({ name }) => keyWords(name).map(stemOf));
  names.forEach((stems, record) =>
    stems.forEach((stem, word) => {
      const places = index.get(stem) ?? [];
      places.push([record, word]);
      index.set(stem, places);
    }),
  );
  STEMS.set(records, index);
  LENGTHS.set(
    records,
    names.map(({ length }) => length),
  );
  return index;
}

function count(flags: boolean[]): number {
  return flags.filter(Boolean).length;
}

/** The records that share words with what was said, the fullest match first. */
export function matchNames(records: Named[], words: string[]): NameMatch[] {
  const index = indexOf(records);
  const matches = new Map<number, NameMatch>();
  words.map(stemOf).forEach((stem, position) => {
    for (const [known, places] of stem ? index : []) {
      for (const [place, word] of isSameStem(stem, known) ? places : []) {
        const match = matches.get(place) ?? {
          record: records[place] as Named,
          used: words.map(() => false),
          said: Array<boolean>(LENGTHS.get(records)?.[place] ?? 0).fill(false),
        };
        match.used[position] = true;
        match.said[word] = true;
        matches.set(place, match);
      }
    }
  });
  const score = ({ said }: NameMatch): number => count(said) + count(said) / said.length;
  return [...matches.values()].sort((first, second) => score(second) - score(first));
}
