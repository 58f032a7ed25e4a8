import { containsGlob } from '../search';

export const MAX_SEARCH_LENGTH = 100;

/** An SQLite GLOB pattern for each word. */
export function searchPatterns(text: string): string[] {
  const words = text.slice(0, MAX_SEARCH_LENGTH).match(/\S+/g) ?? [];
  return words.map(containsGlob);
}
