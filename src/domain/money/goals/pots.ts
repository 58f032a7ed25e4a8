import { type Day, laterOf } from '../../calendar/days';
import { type Minor, minor } from '../amount';
import { divideRounded } from '../rates/convert';

export interface GoalEntry {
  /** In the goal's currency. Negative for a withdrawal. */
  amount: Minor;
  accountId: string | null;
  /** The signed effect on the account, in the account's currency. */
  accountAmount: Minor | null;
}

export type DatedEntry = GoalEntry & { day: Day };

/** The sum of a goal's entries for each account that they came from, the latest used first. */
export function potsOf(oldestFirst: GoalEntry[]): GoalEntry[] {
  const pots = new Map<string | null, GoalEntry>();
  for (const { amount, accountId, accountAmount } of oldestFirst) {
    const pot = pots.get(accountId);
    pots.delete(accountId);
    pots.set(accountId, {
      accountId,
      amount: minor((pot?.amount ?? 0) + amount),
      accountAmount:
        accountId === null ? null : minor((pot?.accountAmount ?? 0) + (accountAmount ?? 0)),
    });
  }
  return [...pots.values()].reverse();
}

/**
 * The entries that take `amount` out on `day`, or null if there is not that much to spare from then
 * on. Each account gets back the same share of what it gave, whatever rates did since, so emptying
 * a goal leaves nothing behind.
 */
export function withdrawalsFrom(
  entries: DatedEntry[],
  amount: Minor,
  day: Day,
): GoalEntry[] | null {
  const pots = potsOf(entries).map((pot) => {
    const own = entries.filter(({ accountId }) => accountId === pot.accountId);
    return { ...pot, spare: leastSaved(own, day) };
  });
  if (amount > pots.reduce((sum, { spare }) => sum + spare, 0)) {
    return null;
  }
  let left = amount;
  return pots.flatMap((pot) => {
    const taken = Math.min(left, pot.spare);
    if (taken <= 0) {
      return [];
    }
    left = minor(left - taken);
    const accountAmount =
      pot.accountAmount === null
        ? null
        : minor(
            Number(divideRounded(BigInt(-pot.accountAmount) * BigInt(taken), BigInt(pot.amount))),
          );
    return { accountId: pot.accountId, amount: minor(-taken), accountAmount };
  });
}

/** The least that these entries add up to at the end of any day from `from` on. */
export function leastSaved(entries: DatedEntry[], from: Day): Minor {
  const byDay = new Map<Day, number>([[from, 0]]);
  for (const { day, amount } of entries) {
    const counted = laterOf(day, from);
    byDay.set(counted, (byDay.get(counted) ?? 0) + amount);
  }
  let saved = 0;
  let least = Infinity;
  for (const day of [...byDay.keys()].sort()) {
    saved += byDay.get(day) ?? 0;
    least = Math.min(least, saved);
  }
  return minor(least);
}
