import * as v from 'valibot';

import { requireEditable } from '@/data/areas/plans/limits';
import type { Change } from '@/data/engine/store/change';
import { type Minor, minor } from '@/domain/money/amount';
import { refuseField } from '@/domain/refusal';
import { amountRule, validate } from '@/domain/validation';

import { budgetMonth } from './month';

/** Moves some of what one budget has left, in its currency, to another. It holds for this month. */
export async function moveBetweenBudgets(
  change: Change,
  { fromId, toId, amount }: { fromId: string; toId: string; amount: Minor },
): Promise<void> {
  validate(v.object({ amount: amountRule }), { amount });
  const { budgets } = await budgetMonth(change);
  const [giver, taker] = [fromId, toId].map((wanted) => budgets.find(({ id }) => id === wanted));
  if (!giver || !taker || giver === taker) {
    refuseField('fromId', { code: giver && taker ? 'invalid' : 'missingRecord' });
  }
  if (amount > giver.available - giver.spent.amount) {
    refuseField('amount', { code: 'moreThanLeft' });
  }
  const move = { day: change.today, currency: giver.currency, isMove: true };
  await requireEditable(change, 'budgets', fromId);
  await requireEditable(change, 'budgets', toId);
  change.insert('budget_carries', { ...move, budgetId: fromId, amount: minor(-amount) });
  change.insert('budget_carries', { ...move, budgetId: toId, amount });
}
