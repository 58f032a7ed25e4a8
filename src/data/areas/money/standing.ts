import type { Reader } from '@/data/engine/store/reader';
import { canBeSpentFrom } from '@/domain/money/ahead/spending-accounts';
import type { Total } from '@/domain/money/rates/total';

import { type BudgetMonth, budgetMonth } from './budgets/month';
import { peopleBalances, type PersonBalance } from './people/balances';
import { type AccountBalance, accountBalances } from './sums/balances';
import { netWorthOver } from './worth/history';

export interface Standing {
  /** Cash, banks and cards in use. */
  accounts: AccountBalance[];
  /** Those who owe or are owed. */
  people: PersonBalance[];
  worth: Total;
  budgets: BudgetMonth;
}

/** Where the money stands today. One query, so that its figures never disagree for a frame. */
export async function standing(db: Reader): Promise<Standing> {
  const [accounts, people, [worth], budgets] = await Promise.all([
    accountBalances(db),
    peopleBalances(db),
    netWorthOver(db, [db.today]),
    budgetMonth(db),
  ]);
  return {
    accounts: accounts.filter(canBeSpentFrom),
    people: people.filter(({ balances }) => balances.length > 0),
    worth: worth as Total,
    budgets,
  };
}
