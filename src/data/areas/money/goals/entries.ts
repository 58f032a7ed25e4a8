import * as v from 'valibot';

import { requireEditable } from '@/data/areas/plans/limits';
import { convertMoney } from '@/data/areas/rates/load';
import type { Row } from '@/data/engine/schema/rows';
import type { Change } from '@/data/engine/store/change';
import type { Day } from '@/domain/calendar/days';
import { type Minor, minor } from '@/domain/money/amount';
import { type GoalEntry, potsOf, withdrawalsFrom } from '@/domain/money/goals/pots';
import { refuseField, refuseFutureDay } from '@/domain/refusal';
import { amountRule, dayRule, validate } from '@/domain/validation';

import { goalEntries } from './queries';

export interface GoalMove {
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
  await requireEditable(change, 'goals', goalId);
  const { day } = validate(moveSchema, { ...move, day: move.day ?? change.today });
  refuseFutureDay(day, change.today);
  return { goal, day };
}

/** Sets money aside from the goal's account. Returns whether this is what reached the target. */
export async function contribute(change: Change, goalId: string, move: GoalMove): Promise<boolean> {
  const { goal, day } = await checkMove(change, goalId, move);
  if (goal.archived) {
    refuseField('form', { code: 'invalid' });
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
  change.insert('goal_contributions', {
    goalId,
    amount,
    day,
    accountId: account?.id ?? null,
    accountAmount: account ? minor(-Math.max(1, taken)) : null,
  });
  return saved < goal.target && saved + amount >= goal.target;
}

/** Gives money back to the accounts that it came from. */
export async function withdraw(change: Change, goalId: string, move: GoalMove): Promise<void> {
  const { day } = await checkMove(change, goalId, move);
  const entries = withdrawalsFrom(potsOf(await goalEntries(change, goalId)), move.amount);
  for (const entry of entries ?? refuseField('amount', { code: 'moreThanSaved' })) {
    change.insert('goal_contributions', { ...entry, goalId, day });
  }
}

/** Later withdrawals are worked out again, since they gave back a share of what was there. */
export async function deleteGoalEntry(change: Change, id: string): Promise<void> {
  const { goalId, accountId } = await change.get('goal_contributions', id);
  await requireEditable(change, 'goals', goalId);
  let pots: GoalEntry[] = [];
  let isLater = false;
  for (const row of await goalEntries(change, goalId)) {
    if (row.id === id) {
      change.discard('goal_contributions', row);
      isLater = true;
    } else if (row.accountId === accountId) {
      let entry: GoalEntry = row;
      if (isLater && row.amount < 0) {
        entry =
          withdrawalsFrom(pots, minor(-row.amount))?.[0] ??
          refuseField('form', { code: 'moreThanSaved' });
        change.patch('goal_contributions', row, entry);
      }
      pots = potsOf([...pots, entry]);
    }
  }
}
