import { type Minor, minor } from '../amount';
import { divideRounded } from '../rates/convert';

export interface GoalEntry {
  /** In the goal's currency. Negative for a withdrawal. */
  amount: Minor;
  accountId: string | null;
  /** The signed effect on the account, in the account's currency. */
  accountAmount: Minor | null;
}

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
 * The entries that take `amount` out, or null if there is not that much. Each account gets back the
 * same share of what it gave, whatever rates did since, so emptying a goal leaves nothing behind.
 */
export function withdrawalsFrom(pots: GoalEntry[], amount: Minor): GoalEntry[] | null {
  if (amount > pots.reduce((sum, pot) => sum + pot.amount, 0)) {
    return null;
  }
  let left = amount;
  return pots.flatMap((pot) => {
    const taken = Math.min(left, pot.amount);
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
