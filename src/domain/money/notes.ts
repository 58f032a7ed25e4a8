import { fold } from '../text';
import type { CategoryKind } from './categories';
import { categoryKindOf, type EntryType } from './transactions';

/** A note that the user has written, with what its latest transaction was filed under. */
export interface KnownNote {
  note: string;
  folded: string;
  type: EntryType;
  categoryId: string | null;
  accountId: string;
  toAccountId: string | null;
  uses: number;
}

/** Notes that start with the text come first, then those with a word that does; the most used lead. */
export function suggestNotes(known: KnownNote[], typed: string, limit: number): KnownNote[] {
  const wanted = fold(typed.trim());
  const starting = known.filter(({ folded }) => folded.startsWith(wanted));
  const inside = known.filter(
    ({ folded }) => !folded.startsWith(wanted) && folded.includes(` ${wanted}`),
  );
  return [...starting, ...inside].slice(0, limit);
}

/** Digits and signs are dropped, so that "UBER *TRIP 8841" and "Uber trip 17" are the same words. */
function wordsOf(folded: string): string {
  return folded.replace(/[\s!-@[-`{-~]+/g, ' ').trim();
}

export type FiledNote = Pick<KnownNote, 'folded' | 'type' | 'categoryId'>;
export type CategoryRecall = (text: string, kind: CategoryKind) => string | null;

/** Finds the id of the category that the user chose before for the same words. */
export function recallCategories(known: FiledNote[]): CategoryRecall {
  const chosen = new Map<string, string>();
  const keysOf = (folded: string, kind: CategoryKind | null): string[] =>
    [folded, wordsOf(folded)].map((text, index) => (text ? `${kind} ${index} ${text}` : ''));
  for (const { folded, type, categoryId } of known) {
    for (const key of keysOf(folded, categoryKindOf(type))) {
      if (key && categoryId && !chosen.has(key)) {
        chosen.set(key, categoryId);
      }
    }
  }
  return (text, kind) => {
    const [same = '', sameWords = ''] = keysOf(fold(text.trim()), kind);
    return chosen.get(same) ?? chosen.get(sameWords) ?? null;
  };
}
