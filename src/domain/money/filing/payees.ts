import { fold } from '../../text';
import type { CategoryKind } from '../categories';

const NOT_A_LETTER = /[^0-9a-z\u00df-\u1fff\u3040-\ud7ff]+/g;

/** What the spellings of one name have in common: "McDonald's" and "MC DONALDS" are one payee. */
export function payeeKey(name: string): string {
  return fold(name).replace(NOT_A_LETTER, '') || name.trim();
}

export interface KnownPayee {
  id: string;
  name: string;
  /** The category of most of its latest payments, for money out and for money in. */
  usual: Partial<Record<CategoryKind, string>>;
}

/** How many of a payee's latest payments its usual category is read from. */
export const HABIT_PAYMENTS = 5;

/** The category that more than half have. A shop that sells everything has none. */
export function usualAmong(categoryIds: string[]): string | undefined {
  return categoryIds.find(
    (id) => categoryIds.filter((other) => other === id).length * 2 > categoryIds.length,
  );
}
