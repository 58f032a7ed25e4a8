import { fold } from '../text';

export const MAX_SEARCH_LENGTH = 100;

const LAST_LATIN_LETTER = 0x17f;

function spellingsOf(letter: string): string {
  let spellings = letter + (letter.toUpperCase().length === 1 ? letter.toUpperCase() : '');
  for (let code = 0xc0; code <= LAST_LATIN_LETTER; code += 1) {
    const accented = String.fromCharCode(code);
    if (fold(accented) === letter) {
      spellings += accented;
    }
  }
  return spellings;
}

function globOf(character: string): string {
  const plain = fold(character);
  if (/^[a-z]$/.test(plain)) {
    return `[${spellingsOf(plain)}]`;
  }
  const upper = character.toUpperCase();
  if (upper !== character && upper.length === character.length) {
    return `[${character}${upper}]`;
  }
  return '*?['.includes(character) ? `[${character}]` : character;
}

/**
 * An SQLite GLOB pattern per word that ignores case and accents, which LIKE cannot do. Matching
 * this way needs no second copy of the text to keep in step with sync and restore.
 */
export function searchPatterns(text: string): string[] {
  const words = text.slice(0, MAX_SEARCH_LENGTH).normalize('NFC').toLowerCase().match(/\S+/g) ?? [];
  return words.map((word) => `*${Array.from(word, globOf).join('')}*`);
}
