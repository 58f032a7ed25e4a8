import { findMatches, type Unsaved } from '@/data/areas/money/matching/find';
import type { Paid } from '@/data/areas/money/matching/payments';
import type { Reader } from '@/data/engine/store/reader';
import type { Match } from '@/domain/money/matching/matcher';

import type { MoneyReading } from './targets';

/** A row of the file is held by its place, since saving gives new accounts and their rows other ids. */
type End = number | Paid;

interface Kept {
  basis: string;
  matches: (Pick<Match, 'certainty'> & { ends: [End, End] })[];
}

const kept = new WeakMap<MoneyReading, Kept>();

interface Matters {
  targets: { accountId?: string | null; currency: string }[];
  revived?: number[];
  withoutClosing?: boolean;
}

/** Changes whenever a file's matches could: with any write, the day, or these of the user's choices. */
export async function matchBasis(db: Reader, choices: Matters): Promise<string> {
  return JSON.stringify([
    await db.number('select total_changes()'),
    db.today,
    choices.targets.map(({ accountId, currency }) => [accountId, currency]),
    choices.revived ?? [],
    Boolean(choices.withoutClosing),
  ]);
}

/** Matching is the slowest part of a plan, so saving takes the preview's while its basis stands. */
export async function fileMatches(
  db: Reader,
  { reading, basis }: { reading: MoneyReading; basis: string },
  newcomers: Paid[],
  unsaved: Unsaved,
): Promise<Match<Paid>[]> {
  const earlier = kept.get(reading);
  if (earlier?.basis === basis) {
    const paidAt = (end: End): Paid => (typeof end === 'number' ? (newcomers[end] as Paid) : end);
    return earlier.matches.map(({ ends: [newcomer, other], certainty }) => ({
      newcomer: paidAt(newcomer),
      other: paidAt(other),
      certainty,
    }));
  }
  const matches = await findMatches(db, newcomers, unsaved);
  const places = new Map(matches.length > 0 ? newcomers.map((paid, at) => [paid, at]) : []);
  const endOf = (paid: Paid): End => places.get(paid) ?? paid;
  kept.set(reading, {
    basis,
    matches: matches.map(({ newcomer, other, certainty }) => ({
      ends: [endOf(newcomer), endOf(other)],
      certainty,
    })),
  });
  return matches;
}
