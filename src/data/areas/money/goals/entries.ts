import * as v from 'valibot';

import { requireEditable } from '@/data/areas/plans/limits';
import { convertMoney } from '@/data/areas/rates/load';
import type { Row } from '@/data/engine/schema/rows';
import { UNDONE } from '@/data/engine/schema/table';
import type { Change } from '@/data/engine/store/change';
import type { Reader } from '@/data/engine/store/reader';
import { type Day, FIRST_DAY, LAST_DAY } from '@/domain/calendar/days';
import { addToGroup } from '@/domain/collections';
import { type Minor, minor, sumOf } from '@/domain/money/amount';
import { type DatedEntry, leastSaved, withdrawalsFrom } from '@/domain/money/goals/pots';
import { refuseField, refuseFutureDay } from '@/domain/refusal';
import { amountRule, dayRule, validate } from '@/domain/validation';

import { goalEntries } from './queries';

export interface GoalMove {
  /** For a contribution that another device may make too. */
  id?: string;
  /** Positive, in the goal's currency. */
  amount: Minor;
  /** What a contribution takes from an account in another currency. Converted unless given. */
  accountAmount?: Minor | null;
  /** Today unless given. */
  day?: Day;
}

const moveSchema = v.object({
  amount: amountRule,
  accountAmount: v.nullish(amountRule),
  day: dayRule,
});

async function checkMove(
  change: Change,
  goalId: string,
  move: GoalMove,
): Promise<{ goal: Row<'goals'>; day: Day }> {
  const goal = await change.get('goals', goalId);
  const { day } = validate(moveSchema, { ...move, day: move.day ?? change.today });
  refuseFutureDay(day, change.today);
  return { goal, day };
}

/** Sets money aside from the goal's account. Returns whether this is what reached the target. */
export async function contribute(change: Change, goalId: string, move: GoalMove): Promise<boolean> {
  const { goal, day } = await checkMove(change, goalId, move);
  await requireEditable(change, 'goals', goalId);
  if (goal.archived) {
    refuseField('form', { code: 'invalid' });
  }
  if (goal.follows && goal.accountId) {
    refuseField('form', { code: 'goalFollowsAccount' });
  }
  const { amount } = move;
  const account = await change.find('accounts', goal.accountId ?? '');
  let taken = amount;
  if (account && account.currency !== goal.currency) {
    const money = { amount, currency: goal.currency };
    taken =
      move.accountAmount ??
      (await convertMoney(change, money, account.currency, day))?.amount ??
      refuseField('accountAmount', { code: 'noRate' });
  }
  const saved = (await goalEntries(change, goalId)).reduce((sum, entry) => sum + entry.amount, 0);
  const values = {
    goalId,
    amount,
    day,
    accountId: account?.id ?? null,
    accountAmount: account ? minor(-Math.max(1, taken)) : null,
  };
  await change.put('goal_contributions', move.id ?? change.newId(), values);
  return saved < goal.target && saved + amount >= goal.target;
}

/** Gives money back to the accounts that it came from. No plan keeps the user from their money. */
export async function withdraw(change: Change, goalId: string, move: GoalMove): Promise<void> {
  const { day } = await checkMove(change, goalId, move);
  const held = await goalEntries(change, goalId);
  if (!withdrawalsFrom(held, move.amount, LAST_DAY)) {
    refuseField('amount', { code: 'moreThanSaved' });
  }
  const entries = withdrawalsFrom(held, move.amount, day);
  for (const entry of entries ?? refuseField('day', { code: 'notSavedYet' })) {
    change.insert('goal_contributions', { ...entry, goalId, day });
  }
}

/** Later withdrawals are worked out again, since they gave back a share of what was there. */
export async function deleteGoalEntry(change: Change, id: string): Promise<void> {
  const deleted = await change.get('goal_contributions', id);
  await requireEditable(change, 'goals', deleted.goalId);
  const pot = (await goalEntries(change, deleted.goalId)).filter(
    ({ accountId }) => accountId === deleted.accountId,
  );
  const at = pot.findIndex((row) => row.id === id);
  const kept: DatedEntry[] = pot.slice(0, at);
  if (deleted.amount > 0 && leastSaved(pot, deleted.day) < deleted.amount) {
    refuseField('form', { code: 'moreThanSaved' });
  }
  change.discard('goal_contributions', deleted);
  for (const row of pot.slice(at + 1)) {
    const [entry = row] =
      (row.amount < 0 && withdrawalsFrom(kept, minor(-row.amount), LAST_DAY)) || [];
    kept.push(change.patch('goal_contributions', row, { accountAmount: entry.accountAmount }));
  }
}

/** The entries of each goal and account, in the order in which they were made. */
async function allPots(db: Reader): Promise<Row<'goal_contributions'>[][]> {
  const pots = new Map<string, Row<'goal_contributions'>[]>();
  for (const entry of await db.rows('goal_contributions', { orderBy: 'created_at, id' })) {
    addToGroup(pots, `${entry.goalId} ${entry.accountId}`, entry);
  }
  return [...pots.values()];
}

/** How many goals gave an account back, on some day, more than it had put in by then. */
export async function countOverdrawnGoals(db: Reader): Promise<number> {
  return (await allPots(db)).filter((pot) => leastSaved(pot, FIRST_DAY) < 0).length;
}

/** Two devices can each take out the same money. The latest withdrawals then get only what was left. */
export async function capWithdrawals(change: Change): Promise<void> {
  for (const pot of await allPots(change)) {
    let kept = pot;
    for (const row of pot.filter(({ amount }) => amount < 0).reverse()) {
      if (sumOf(kept.map(({ amount }) => amount)) >= 0) {
        break;
      }
      kept = kept.filter((other) => other !== row);
      const left = sumOf(kept.map(({ amount }) => amount));
      const [rest] = (left > 0 && withdrawalsFrom(kept, left, LAST_DAY)) || [];
      change.patch('goal_contributions', row, rest ?? { deletedAt: UNDONE });
    }
  }
}
