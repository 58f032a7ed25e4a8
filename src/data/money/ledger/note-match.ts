import { fold } from '@/domain/text';
import type { SqlValue } from '@/platform/sql-connection';

export interface Condition {
  sql: string;
  args: SqlValue[];
}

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
 * Matches notes that contain the text, whatever its case and accents. The browser's SQLite has no
 * full-text search and SQL cannot fold, so the pattern spells out each letter's forms. LIKE is much
 * faster and settles every plain ASCII note. Nothing is stored that sync could leave stale.
 */
export function noteContains(text: string): Condition {
  const folded = fold(text).normalize('NFC');
  return {
    sql: `(note like ? escape '\\' or (length(note) < octet_length(note) and note glob ?))`,
    args: [`%${folded.replace(/[\\%_]/g, '\\$&')}%`, `*${[...folded].map(globOf).join('')}*`],
  };
}
