import type { Clause, Span } from './clause';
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

export function isPast(clause: Clause, unit: Span | undefined): boolean {
  const word = unit ? clause.line.word(unit.start) : '';
  const written = clause.textOf(unit ? [unit] : []);
  // Without its accent, "medite" is still the first person of the past.
  const isSpanish = clause.line.language === 'es' || /[éí]$/.test(written);
  const isImpersonal = written.endsWith('ó') && clause.line.word((unit?.start ?? 0) - 1) === 'se';
  const isPerfect = /^(he|hemos)$/.test(word) && isPastForm(clause.line.word((unit?.end ?? 0) - 1));
  return isPerfect || isPastForm(word) || isImpersonal || (isSpanish && /..[^e][ei]$/.test(word));
}

const MIN_FUZZY_LENGTH = 5;

function isNearStem(first: string, second: string): boolean {
  const shortest = Math.min(first.length, second.length);
  const begins = first.startsWith(second) || second.startsWith(first);
  return begins || isOneSlipApart(first, second, shortest > 6);
}

function meaningOf(stem: string): string {
  return SAME.get(stem) ?? stem;
}

/** The words of a name or note that say something: no articles, numbers or units. */
function keyWords(text: string): string[] {
  const words = wordsOf(text).filter((word) => /^[^\d\W]|^[^\0-\xbf]/.test(word));
  const telling = words.filter((word) =>
    SENSES.at([word], 0).every(({ value }) => !['small', 'joiner', 'minutes'].includes(value.role)),
  );
  return telling.length > 0 ? telling : words;
}

export interface NameMatch<Known extends Named> {
  record: Known;
  /** For each word said, whether it is part of the name. */
  used: boolean[];
  /** For each word of the name, whether it was said. */
  said: boolean[];
}

interface NameIndex {
  /** Where each meaning stands: in which record, and as which of its words. */
  places: Map<string, [record: number, word: number][]>;
  /** The longer stems by their first two letters, among which slips are looked for. */
  stems: Map<string, Set<string>>;
  lengths: number[];
}

// Keyed by the list, which lives as long as the sheet is open, so each keystroke reuses its index.
const INDEXES = new WeakMap<Named[], NameIndex>();

function buildIndex(records: Named[]): NameIndex {
  const index: NameIndex = { places: new Map(), stems: new Map(), lengths: [] };
  records.forEach(({ name }, record) => {
    const stems = keyWords(name).map(stemOf);
    index.lengths.push(stems.length);
    stems.forEach((stem, word) => {
      const places = index.places.get(meaningOf(stem)) ?? [];
      places.push([record, word]);
      index.places.set(meaningOf(stem), places);
      if (stem.length >= MIN_FUZZY_LENGTH) {
        const opening = stem.slice(0, 2);
        index.stems.set(opening, (index.stems.get(opening) ?? new Set<string>()).add(stem));
      }
    });
  });
  INDEXES.set(records, index);
  return index;
}

const MAX_MATCHES = 5;

/** The few records that share most words with what was said, the fullest match first. */
export function matchNames<Known extends Named>(
  records: Known[],
  words: string[],
): NameMatch<Known>[] {
  const { places, stems, lengths } = INDEXES.get(records) ?? buildIndex(records);
  const hits = words.map(stemOf).map((stem) => {
    const alike = stem.length >= MIN_FUZZY_LENGTH ? (stems.get(stem.slice(0, 2)) ?? []) : [];
    const near = [stem, ...[...alike].filter((known) => isNearStem(stem, known))];
    return [...new Set(near.map(meaningOf))].flatMap((meaning) => places.get(meaning) ?? []);
  });
  const scores = new Map<number, number>();
  for (const [record] of hits.flat()) {
    scores.set(record, (scores.get(record) ?? 0) + 1 + 1 / (lengths[record] ?? 1));
  }
  const best = [...scores].sort((first, second) => second[1] - first[1]).slice(0, MAX_MATCHES);
  return best.map(([record]) => {
    const own = hits.map((found) => found.filter((place) => place[0] === record));
    const said = new Set(own.flat().map(([, word]) => word));
    return {
      record: records[record] as Known,
      used: own.map((found) => found.length > 0),
      said: Array.from({ length: lengths[record] ?? 0 }, (_, word) => said.has(word)),
    };
  });
}
