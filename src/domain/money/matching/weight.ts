import type { Day } from '../../calendar/days';
import type { Payees } from './payees';
import type { Figures } from './payment';
import type { Side } from './sides';

/** A sure match is made. The others are asked about, and a likely one with "the same" as its answer. */
export const CERTAINTIES = ['possible', 'likely', 'sure'] as const;
export type Certainty = (typeof CERTAINTIES)[number];

/** How strongly two sides look like one payment. Each point is worth about a digit of an amount. */
export interface Weight {
  points: number;
  certainty: Certainty;
}

export interface Knowledge {
  payees: Payees;
  /** People's names, by their ids. */
  people: Map<string | null, string>;
  /** The days among very many payments. Given only around a file's shared costs. */
  crowded: Set<Day>;
  wordsOf: (note: string | null) => string[];
  /** Whether one file holds both rows. */
  shareFile: (firstId: string, secondId: string) => boolean;
  /** The days between a repeat's occurrences. */
  periodOf: (repeatId: string | null) => number;
  /** The day of an account's latest stated balance. */
  statedOn: (accountId: string) => Day | undefined;
  /** The card that a bank's row says it pays. */
  cardOf: (row: Figures) => string | undefined;
  /** Whether the user types these words with this amount again and again. */
  isRoutine: (side: Side) => boolean;
  /** Whether other entries of this one's category turn up in that account's rows. */
  isHabit: (typed: Side, accountId: string) => boolean;
}

/** A card payment can take this long to reach the statement. */
export const POSTING_DAYS = 5;

export const POINTS: Record<Certainty, number> = { possible: 1, likely: 3, sure: 4 };

/** Null for too few points. However many there are, it is no more certain than `atMost`. */
export function weighed(points: number, atMost: Certainty): Weight | null {
  const certainty = CERTAINTIES.slice(0, CERTAINTIES.indexOf(atMost) + 1).findLast(
    (level) => points >= POINTS[level],
  );
  return certainty ? { points, certainty } : null;
}
