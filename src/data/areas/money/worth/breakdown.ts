import { loadRates } from '@/data/areas/rates/load';
import type { Reader } from '@/data/engine/store/reader';
import type { ColorName, IconName } from '@/domain/appearance';
import type { AccountKind } from '@/domain/money/accounts';
import { type Minor, minor, type Money } from '@/domain/money/amount';
import { addTo, emptyTotal, sumTotals, type Total } from '@/domain/money/rates/total';

import { type ValuedAccount, valuedAccounts } from '../ledger/account-views';
import { peopleBalances, type PersonBalance } from '../people/balances';

export const WORTH_GROUPS = ['accounts', 'assets', 'debts'] as const;
type WorthGroup = (typeof WORTH_GROUPS)[number];

const GROUP_OF: Record<AccountKind, WorthGroup> = {
  cash: 'accounts',
  bank: 'accounts',
  asset: 'assets',
  card: 'debts',
  debt: 'debts',
};

interface SetAside {
  goalId: string;
  name: string;
  icon: IconName;
  color: ColorName;
  accountId: string;
  amount: Minor;
}

/** What one goal holds of one account's money, in that account's currency. */
export interface GoalHolding extends SetAside, Money {
  accountName: string;
  baseAmount: Minor | null;
}

/** The five totals add up to net worth exactly. */
export type WorthBreakdown = Record<WorthGroup, { total: Total; rows: ValuedAccount[] }> & {
  goals: { total: Total; rows: GoalHolding[] };
  people: { total: Total; rows: PersonBalance[] };
};

const SET_ASIDE = `select c.goal_id, g.name, g.icon, g.color, c.account_id, -sum(c.account_amount) as amount
  from goal_contributions c join goals g on g.id = c.goal_id
  where c.deleted_at is null and g.deleted_at is null and c.day <= ?
  group by c.goal_id, c.account_id having sum(c.account_amount) != 0 order by g.created_at`;

export async function worthBreakdown(db: Reader): Promise<WorthBreakdown> {
  const base = db.settings.baseCurrency;
  const [accounts, setAside, people] = await Promise.all([
    valuedAccounts(db),
    db.all<SetAside>(SET_ASIDE, [db.today]),
    peopleBalances(db),
  ]);
  const rates = await loadRates(db, [base, ...accounts.map(({ currency }) => currency)]);
  const empty = (): { total: Total; rows: [] } => ({ total: emptyTotal(base), rows: [] });
  const groups: WorthBreakdown = {
    accounts: empty(),
    assets: empty(),
    debts: empty(),
    goals: empty(),
    people: {
      total: sumTotals(
        base,
        people.map(({ total }) => total),
      ),
      rows: people.filter(({ balances }) => balances.length > 0),
    },
  };
  for (const account of accounts) {
    const { id, currency, balance } = account;
    const group = groups[GROUP_OF[account.kind]];
    const own = { amount: balance, currency };
    addTo(group.total, rates.convert(own, base, db.today), own);
    if (!account.archived || balance !== 0) {
      group.rows.push(account);
    }
    // Each goal is worth what it adds to the account's rounded value, so no cent goes astray.
    let running = { amount: balance, value: account.baseBalance };
    for (const row of setAside.filter(({ accountId }) => accountId === id)) {
      const amount = minor(running.amount + row.amount);
      const whole = rates.convert({ amount, currency }, base, db.today);
      const added =
        whole && running.value !== null
          ? { ...whole, amount: minor(whole.amount - running.value) }
          : null;
      addTo(groups.goals.total, added, { amount: row.amount, currency });
      groups.goals.rows.push({
        ...row,
        currency,
        accountName: account.name,
        baseAmount: added?.amount ?? null,
      });
      running = { amount, value: whole?.amount ?? null };
    }
  }
  return groups;
}
