import { cached } from '../cached';
import { type Day, toEpochDay } from '../calendar/days';
import { addToGroup } from '../collections';
import type { Minor } from '../money/amount';

/** What a transaction does to one account. A transfer has two. */
export interface Move {
  accountId: string;
  day: Day;
  /** Signed, in the account's currency. */
  change: Minor;
  /** What tells the row apart in a bank's file. Empty for an entry that no file has brought. */
  key: string;
}

export interface Pairing<Stored> {
  stored: Stored;
  /** The very same row was imported before. Otherwise it only looks like the same payment. */
  isSame: boolean;
}

type ByDay<Stored> = Map<number, Stored[]>;

/** A card payment can take this long to reach the statement. */
export const MATCH_DAYS = 5;

/**
 * Finds for each row of a file the stored move that it stands for, if any. A stored move stands for
 * one row only, so two equal fares stay two. The nearest day wins.
 */
export function pairMoves<Stored extends Move>(
  incoming: Move[],
  stored: Stored[],
): (Pairing<Stored> | undefined)[] {
  const pairings: (Pairing<Stored> | undefined)[] = incoming.map(() => undefined);
  const byKey = new Map<string, Stored[]>();
  for (const move of stored.filter(({ key }) => key !== '')) {
    addToGroup(byKey, `${move.accountId} ${move.key}`, move);
  }
  const taken = new Set<Stored>();
  for (const [at, { accountId, key }] of byKey.size > 0 ? incoming.entries() : []) {
    const same = byKey.get(`${accountId} ${key}`)?.pop();
    if (same) {
      taken.add(same);
      pairings[at] = { stored: same, isSame: true };
    }
  }

  const epochDayOf = cached(toEpochDay);
  const byAmount = new Map<string, { typed: ByDay<Stored>; imported: ByDay<Stored> }>();
  for (const move of stored.filter((candidate) => !taken.has(candidate))) {
    const amountKey = `${move.accountId} ${move.change}`;
    const alike = byAmount.get(amountKey) ?? { typed: new Map(), imported: new Map() };
    byAmount.set(amountKey, alike);
    addToGroup(move.key === '' ? alike.typed : alike.imported, epochDayOf(move.day), move);
  }
  const hopeful = (byAmount.size > 0 ? incoming : []).flatMap(({ accountId, change, day }, at) => {
    const alike = !pairings[at] && byAmount.get(`${accountId} ${change}`);
    return alike ? [{ at, alike, epochDay: epochDayOf(day) }] : [];
  });
  for (let distance = 0; distance <= MATCH_DAYS; distance++) {
    for (const { at, alike, epochDay } of hopeful.filter((row) => !pairings[row.at])) {
      // What another file brought carries the bank's own date, so it must be the same day.
      const found =
        alike.imported.get(epochDay)?.pop() ??
        alike.typed.get(epochDay - distance)?.pop() ??
        alike.typed.get(epochDay + distance)?.pop();
      pairings[at] = found && { stored: found, isSame: false };
    }
  }
  return pairings;
}
