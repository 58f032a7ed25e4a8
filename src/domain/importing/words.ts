import { fold } from '../text';
import { MAX_NOTE_LENGTH } from '../validation';

/** Lower-case words without accents or signs, as headings and flags are compared. */
export function plainWords(text: string): string {
  return fold(text.replace(/([a-z])([A-Z][a-z])/g, '$1 $2'))
    .replace(/[^a-z0-9#]+/g, ' ')
    .replace(/#(?=\w)/g, '')
    .trim();
}

export function tidy(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** Joins a payee and its memos, leaving out what another piece says already. */
export function joinNote(pieces: string[]): string {
  return pieces.reduce((note, whole) => {
    const piece = tidy(whole.slice(0, MAX_NOTE_LENGTH));
    if (piece.includes(note)) {
      return piece;
    }
    return note.includes(piece) ? note : `${note} · ${piece}`.slice(0, MAX_NOTE_LENGTH);
  }, '');
}

/** A short name for a text, the same on every device. Not for secrets. */
export function fingerprint(text: string): string {
  let first = 0x811c9dc5;
  let second = text.length;
  for (let index = 0; index < text.length; index++) {
    const code = text.charCodeAt(index);
    first = Math.imul(first ^ code, 0x01000193);
    second = Math.imul(second ^ code, 0x5bd1e995) ^ (second >>> 15);
  }
  return (first >>> 0).toString(36) + (second >>> 0).toString(36);
}
