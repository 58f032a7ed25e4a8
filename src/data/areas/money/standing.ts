import type { Reader } from '@/data/engine/store/reader';
import { canBeSpentFrom } from '@/domain/money/ahead/spending-accounts';
import type { Total } from '@/domain/money/rates/total';

import { type BudgetMonth, budgetMonth } from './budgets/month';
import { type AccountBalance, accountBalances } from './sums/balances';
import { netWorthOver } from './worth/history';

export interface Standing {
  /** Cash, banks and cards in use. */
  accounts: AccountBalance[];
  worth: Total;
  budgets: BudgetMonth;
}

/** Where the money stands today. One query, so that its figures never disagree for a frame. */
export async function standing(db: Reader): Promise<Standing> {
  const [accounts, [worth], budgets] = await Promise.all([
    accountBalances(db),
    netWorthOver(db, [db.today]),
    budgetMonth(db),
  ]);
  return { accounts: accounts.filter(canBeSpentFrom), worth: worth as Total, budgets };
}
