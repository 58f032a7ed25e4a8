import type { Reader } from '@/data/engine/store/reader';
import { type Minor, minor } from '@/domain/money/amount';

import type { TransactionInput } from '../ledger/transaction-values';
import { accountsWithBalance, statedBalanceAfter } from '../stated/queries';
import { accountBalances } from '../sums/balances';
import { draftOf } from './new-payment';

export interface CashShortfall {
  /** What the account holds before the entry. */
  held: Minor;
}

/**
 * Set when this entry takes cash below zero, after the `earlier` ones of its line. Cash that is below
 * zero already has been asked about, and cash that was never given a balance is only a sum.
 */
export async function cashShortfall(
  db: Reader,
  input: TransactionInput | null,
  earlier: TransactionInput[] = [],
): Promise<CashShortfall | null> {
  const account = input && (await db.find('accounts', input.accountId));
  const draft = input && account?.kind === 'cash' ? await draftOf(db, input) : null;
  if (!draft || draft.accountAmount >= 0 || draft.day > db.today) {
    return null;
  }
  const { accountId, day } = draft;
  const [given, stated, balances, others] = await Promise.all([
    accountsWithBalance(db),
    statedBalanceAfter(db, { accountId, day }),
    accountBalances(db),
    Promise.all(earlier.map((other) => draftOf(db, other))),
  ]);
  const held = others.reduce<number>(
    (sum, other) =>
      sum +
      (other?.accountId === accountId ? other.accountAmount : 0) +
      (other?.toAccountId === accountId ? (other.toAmount ?? 0) : 0),
    balances.find(({ id }) => id === accountId)?.balance ?? 0,
  );
  return given.includes(accountId) && !stated && held >= 0 && held + draft.accountAmount < 0
    ? { held: minor(held) }
    : null;
}
