import type { Change } from '@/data/engine/store/change';
import { laterOf } from '@/domain/calendar/days';
import { type Minor, minor } from '@/domain/money/amount';
import { sumAfter } from '@/domain/money/instalments/parts';
import { rescaled } from '@/domain/money/transactions';
import { refuseField } from '@/domain/refusal';
import { amountRule, validate } from '@/domain/validation';

import { findPlan, type Plan, savingId } from '../instalment-plans';
import { addTransaction, deleteTransactions } from '../ledger/transactions';

async function planAt(change: Change, id: string): Promise<Plan> {
  return (await findPlan(change, id)) ?? refuseField('form', { code: 'missingRecord' });
}

/** Makes the later instalments due today. `settledAt`, in the card's currency, is what the card asks for them. */
export async function payOffPlan(change: Change, id: string, settledAt?: Minor): Promise<void> {
  const plan = await planAt(change, id);
  const day = laterOf(change.today, plan.day);
  const left = sumAfter(plan.parts, day);
  if (left === 0) {
    refuseField('form', { code: 'noInstalmentsLeft' });
  }
  const amount = minor(left - (settledAt === undefined ? left : validate(amountRule, settledAt)));
  if (amount < 0) {
    refuseField('amount', { code: 'moreThanInstalments' });
  }
  await change.update('transactions', id, { paidOffOn: day });
  if (amount > 0) {
    const { accountId, categoryId, note } = plan;
    const splits = plan.splits && rescaled(plan.splits, amount);
    const saving = { type: 'refund', amount, accountId, categoryId, splits, note, day } as const;
    await addTransaction(change, { ...saving, id: savingId(id), refundOfId: id, revives: true });
  }
}

/** Takes back paying off. */
export async function resumePlan(change: Change, id: string): Promise<void> {
  await change.update('transactions', id, { paidOffOn: null });
  await deleteTransactions(change, [savingId(id)]);
}
