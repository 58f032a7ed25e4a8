import type { Change } from '@/data/engine/store/change';
import type { Reader } from '@/data/engine/store/reader';
import { addDays, earlierOf } from '@/domain/calendar/days';
import { isSpentFrom } from '@/domain/money/ahead/spending-accounts';
import { type Minor, minor } from '@/domain/money/amount';

import { currentPlans, notYetDue } from '../instalment-plans';
import { accountsWithBalance, lastStatedDays } from '../stated/queries';
import { type AccountBalance, accountBalances } from '../sums/balances';

export interface AheadAccount extends AccountBalance {
  isSpentFrom: boolean;
  /** It was given a balance. Otherwise it has only the sum of its entries. */
  isKnown: boolean;
  /** The balance that safe to spend starts from. A card's is without its later instalments. */
  counted: Minor;
}

const FOLLOWED =
  'select account_id from goals where deleted_at is null and follows and not archived';

/**
 * The accounts in use. Cash or a bank that was never given a balance cannot really have been below
 * zero when the user last stated what they have, so only what it has lost since then counts.
 */
export async function aheadAccounts(db: Reader): Promise<AheadAccount[]> {
  const [all, known, statedDays, followed, plans] = await Promise.all([
    accountBalances(db),
    accountsWithBalance(db),
    lastStatedDays(db),
    db.values<string>('accountId', FOLLOWED),
    currentPlans(db),
  ]);
  const accounts = all
    .filter(({ archived }) => !archived)
    .map((account) => ({
      ...account,
      isSpentFrom:
        isSpentFrom(account, all) && (account.purpose !== null || !followed.includes(account.id)),
      isKnown: known.includes(account.id),
      counted: minor(account.balance + notYetDue(plans, account.id, db.today)),
    }));
  const holders = accounts.filter((account) => account.isSpentFrom && account.kind !== 'card');
  const unknown = holders.filter(({ isKnown }) => !isKnown);
  const statedOn = holders
    .flatMap(({ id }) => statedDays.get(id) ?? [])
    .sort()
    .at(-1);
  if (statedOn && unknown.length > 0) {
    const before = await accountBalances(db, addDays(earlierOf(statedOn, db.today), -1));
    for (const account of unknown) {
      const then = before.find(({ id }) => id === account.id)?.balance ?? 0;
      account.counted = minor(account.counted - Math.min(0, then));
    }
  }
  return accounts;
}

export async function setSpentFrom(change: Change, id: string, isOn: boolean): Promise<void> {
  await change.update('accounts', id, { purpose: isOn ? 'spending' : 'apart' });
}
