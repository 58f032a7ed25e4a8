import { fold } from './text';

// Accented Latin, Greek and Cyrillic letters.
const LETTER_BLOCKS = [
  [0xc0, 0x24f],
  [0x370, 0x4ff],
  [0x1e00, 0x1eff],
] as const;

const spellings = new Map<string, string>();

/** Every character that folds to this one. */
function spellingsOf(letter: string): string {
  if (spellings.size === 0) {
    for (const [first, last] of LETTER_BLOCKS) {
      for (let code = first; code <= last; code += 1) {
        const character = String.fromCharCode(code);
        spellings.set(fold(character), (spellings.get(fold(character)) ?? '') + character);
      }
    }
  }
  const capital = letter.toUpperCase();
  return letter + (capital.length === 1 ? capital : '') + (spellings.get(letter) ?? '');
}

function globOf(letter: string): string {
  const all = spellingsOf(letter);
  return new Set(all).size > 1 || '*?['.includes(letter) ? `[${all}]` : letter;
}

/**
 * An SQLite GLOB pattern for text that contains this, whatever its case and accents. SQL cannot
 * fold, so it spells out each letter's forms, and no second copy of the text is kept in step.
 */
export function containsGlob(text: string): string {
  return `*${Array.from(fold(text).normalize('NFC'), globOf).join('')}*`;
}

export const MAX_SEARCH_LENGTH = 100;

/** A record matches when it holds every one of these, in any order. */
export function wordsOf(text: string): string[] {
  return fold(text.slice(0, MAX_SEARCH_LENGTH)).match(/\S+/g) ?? [];
}

/** The records whose name holds every word: the same name first, then those that start so. */
export function namedLike<Item extends { name: string }>(items: Item[], words: string[]): Item[] {
  const typed = words.join(' ');
  return items
    .map((item) => ({ item, name: fold(item.name) }))
    .filter(({ name }) => words.every((word) => name.includes(word)))
    .map(({ item, name }) => ({
      item,
      fit: Number(name === typed) + Number(name.startsWith(typed)),
    }))
    .sort((one, other) => other.fit - one.fit)
    .map(({ item }) => item);
}
