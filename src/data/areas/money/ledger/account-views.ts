import { loadRates } from '@/data/areas/rates/load';
import type { Reader } from '@/data/engine/store/reader';
import type { Day } from '@/domain/calendar/days';
import { type Minor, ZERO } from '@/domain/money/amount';

import { setAsideFrom } from '../set-aside';
import { type AccountBalance, accountBalances, holdingsOver } from '../sums/balances';
import { accountHasRecords, openingBalanceOf } from './accounts';

export interface ValuedAccount extends AccountBalance {
  /** In the base currency at today's rate, or null without one. */
  baseBalance: Minor | null;
}

export async function valuedAccounts(db: Reader): Promise<ValuedAccount[]> {
  const base = db.settings.baseCurrency;
  const accounts = await accountBalances(db);
  const rates = await loadRates(db, [base, ...accounts.map(({ currency }) => currency)]);
  return accounts.map((account) => {
    const held = { amount: account.balance, currency: account.currency };
    return { ...account, baseBalance: rates.convert(held, base, db.today)?.amount ?? null };
  });
}

export interface AccountDetail extends ValuedAccount {
  hasRecords: boolean;
  /** What has left the balance for goals, which the account's history does not list. */
  inGoals: Minor;
  openedWith: Minor | undefined;
}

export async function accountDetail(db: Reader, id: string): Promise<AccountDetail | null> {
  const [accounts, hasRecords, inGoals] = await Promise.all([
    valuedAccounts(db),
    accountHasRecords(db, id),
    setAsideFrom(db, id, db.today),
  ]);
  const account = accounts.find((candidate) => candidate.id === id);
  return account
    ? { ...account, hasRecords, inGoals, openedWith: await openingBalanceOf(db, account) }
    : null;
}

/** An account's balance at the end of each day, as its bank would state it: goals included. */
export async function closingBalances(
  db: Reader,
  id: string,
  days: Day[],
): Promise<[Day, Minor][]> {
  const ascending = [...days].sort();
  const account = (await holdingsOver(db, ascending)).find((candidate) => candidate.id === id);
  return ascending.map((day, index) => [day, account?.balances[index] ?? ZERO]);
}
