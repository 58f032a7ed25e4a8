import type { ExportFields } from '@/data/engine/store/area';
import type { Reader } from '@/data/engine/store/reader';
import { byId } from '@/domain/collections';

import { budgetMonth } from './budgets/month';
import { listGoals } from './goals/queries';
import { listCategories } from './lists';
import { upcomingRepeats } from './repeats/views';
import { accountBalances } from './sums/balances';

export async function moneyExportFields(db: Reader): Promise<ExportFields> {
  const accounts = await accountBalances(db);
  const balances = byId(accounts);
  const budgets = byId((await budgetMonth(db)).budgets);
  const goals = byId(await listGoals(db));
  const rules = byId((await upcomingRepeats(db)).rules);
  return {
    names: { accounts, categories: await listCategories(db) },
    computed: {
      accounts: ({ id, currency }) => ({
        balance: { amount: balances.get(id)?.balance ?? 0, currency },
      }),
      budgets({ id }) {
        const budget = budgets.get(id);
        const money = (amount?: number): unknown => budget && { amount, currency: budget.currency };
        return {
          monthlyLimit: money(budget?.limit),
          currency: budget?.currency,
          spent: money(budget?.spent.amount),
        };
      },
      repeats({ id }) {
        const rule = rules.get(id);
        return {
          currentAmount: rule && { amount: rule.amount, currency: rule.currency },
          nextOn: rule?.nextOn,
        };
      },
      goals: ({ id, currency }) => ({ saved: { amount: goals.get(id)?.saved ?? 0, currency } }),
    },
  };
}
