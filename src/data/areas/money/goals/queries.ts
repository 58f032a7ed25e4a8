import { readOnlyIds } from '@/data/areas/plans/limits';
import { loadRates } from '@/data/areas/rates/load';
import type { Row } from '@/data/engine/schema/rows';
import type { Reader } from '@/data/engine/store/reader';
import { type Minor, minor, ZERO } from '@/domain/money/amount';
import type { DatedEntry } from '@/domain/money/goals/pots';
import { isListed } from '@/domain/plans/limits';
import { compareText } from '@/domain/text';

import { type AccountBalance, accountBalances } from '../sums/balances';

export interface Goal extends Row<'goals'> {
  saved: Minor;
  /** The part of `saved` that contributions make up. The rest is a followed account's balance. */
  contributed: Minor;
  readOnly: boolean;
}

/** In the order in which they were made. */
export function goalEntries(db: Reader, goalId: string): Promise<Row<'goal_contributions'>[]> {
  return db.rows('goal_contributions', {
    where: 'goal_id = ?',
    args: [goalId],
    orderBy: 'created_at, id',
  });
}

/** By goal, its followed account's balance, in the goal's currency at today's rate. */
async function followedBalances(db: Reader, goals: Row<'goals'>[]): Promise<Map<string, number>> {
  const following = goals.filter(({ follows }) => follows);
  const accounts = following.length > 0 ? await accountBalances(db) : [];
  const rates = await loadRates(
    db,
    [...following, ...accounts].map(({ currency }) => currency),
  );
  return new Map(
    following.map(({ id, accountId, currency }) => {
      const account = accounts.find((one) => one.id === accountId);
      const held = account && { amount: account.balance, currency: account.currency };
      return [id, Math.max(0, (held && rates.convert(held, currency, db.today))?.amount ?? 0)];
    }),
  );
}

/** Archived ones too, oldest first. */
export async function listGoals(db: Reader): Promise<Goal[]> {
  const [goals, sums, readOnly] = await Promise.all([
    db.rows('goals', { orderBy: 'created_at, id' }),
    db.all<{ goalId: string; saved: Minor }>(
      `select goal_id, sum(amount) as saved from goal_contributions
        where deleted_at is null group by goal_id`,
    ),
    readOnlyIds(db, 'goals'),
  ]);
  const saved = new Map(sums.map((sum) => [sum.goalId, sum.saved]));
  const followed = await followedBalances(db, goals);
  return goals.map((goal) => ({
    ...goal,
    saved: minor((saved.get(goal.id) ?? 0) + (followed.get(goal.id) ?? 0)),
    contributed: saved.get(goal.id) ?? ZERO,
    readOnly: readOnly.includes(goal.id),
  }));
}

export interface GoalDetail {
  goal: Goal | null;
  accounts: AccountBalance[];
  /** The entries that the plan shows, newest first. */
  history: Row<'goal_contributions'>[];
  hasOlder: boolean;
  /** All of them, in the order in which they were made. */
  entries: DatedEntry[];
}

export async function goalDetail(db: Reader, id: string): Promise<GoalDetail> {
  const [goals, entries, accounts] = await Promise.all([
    listGoals(db),
    goalEntries(db, id),
    accountBalances(db),
  ]);
  const history = entries
    .filter((entry) => isListed(db, entry))
    .sort((first, second) => compareText(first.day, second.day))
    .reverse();
  return {
    goal: goals.find((goal) => goal.id === id) ?? null,
    accounts,
    history,
    hasOlder: history.length < entries.length,
    entries,
  };
}
