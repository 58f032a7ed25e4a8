import * as v from 'valibot';

import { requireEditable, requireSlot } from '@/data/areas/plans/limits';
import type { Change } from '@/data/engine/store/change';
import { addMonths } from '@/domain/calendar/days';
import type { Minor } from '@/domain/money/amount';
import { historyOf, isSameAllowance, soleChange } from '@/domain/money/budgets/limits';
import { budgetIdOf, monthKeyOf, termsIn } from '@/domain/money/budgets/terms';
import type { Currency } from '@/domain/money/currency';
import { refuseField } from '@/domain/refusal';
import { amountRule, currencyRule, validate } from '@/domain/validation';

import { limitsOf, putLimit } from './limits';

export interface LimitInput {
  amount: Minor;
  /** Unless given, the base currency for a new budget and no change for an existing one. */
  currency?: Currency;
  rollover?: boolean;
  /** Next month goes back to the usual limit, currency and rollover. */
  onlyThisMonth?: boolean;
  /** The day of the month on which the second half is released. Null gives it all at once. */
  secondPayday?: number | null;
}

const limitSchema = v.object({ amount: amountRule, currency: currencyRule });

async function discardParts(change: Change, id: string, deletedAt = change.now): Promise<void> {
  for (const table of ['budget_limits', 'budget_carries'] as const) {
    for (const row of await change.rows(table, { where: 'budget_id = ?', args: [id] })) {
      change.patch(table, row, { deletedAt });
    }
  }
}

/** Starts with the current month. Returns the budget's id, which is made from the category's. */
export async function createBudget(
  change: Change,
  input: LimitInput & { categoryId: string },
): Promise<string> {
  const { categoryId, rollover = false, currency = change.settings.baseCurrency } = input;
  const id = budgetIdOf(categoryId);
  if (!categoryId) {
    refuseField('categoryId', { code: 'required' });
  }
  if ((await change.get('categories', categoryId, 'categoryId')).kind !== 'expense') {
    refuseField('categoryId', { code: 'invalid' });
  }
  if (await change.find('budgets', id)) {
    refuseField('categoryId', { code: 'budgetExists' });
  }
  const limit = validate(limitSchema, { amount: input.amount, currency });
  await requireSlot(change, 'budgets');
  // Another device may have changed an earlier budget after this one deleted it.
  await discardParts(change, id);
  await change.put('budgets', id, {
    categoryId,
    secondPayday: input.secondPayday ?? null,
    createdAt: change.now,
  });
  await putLimit(change, id, { ...limit, fromDay: change.today, rollover });
  return id;
}

/** Applies from the current month on. Past months keep the limits they had. */
export async function editBudget(
  change: Change,
  id: string,
  input: Partial<LimitInput>,
): Promise<void> {
  const budget = await change.get('budgets', id);
  await requireEditable(change, 'budgets', id);
  if (input.secondPayday !== undefined) {
    change.patch('budgets', budget, { secondPayday: input.secondPayday });
  }
  const { today, settings } = change;
  const limits = await limitsOf(change, id);
  const history = historyOf(limits, settings.monthStartDay);
  const month = monthKeyOf(today, settings.monthStartDay);
  const current = termsIn(history, month) ?? history[0];
  const next = termsIn(history, addMonths(month, 1)) ?? current;
  const {
    amount = current?.amount,
    currency = current?.currency,
    rollover = current?.rollover ?? false,
    onlyThisMonth = Boolean(current && next && !isSameAllowance(current, next)),
  } = input;
  const limit = { ...validate(limitSchema, { amount, currency }), rollover };
  const affected = onlyThisMonth ? [current] : [current, next];
  if (affected.every((terms) => terms && isSameAllowance(terms, limit))) {
    return;
  }
  if (onlyThisMonth) {
    return putLimit(change, id, { ...limit, fromDay: today, onlyThisMonth });
  }
  // Naming the one thing that changed lets another device's change of the other stand.
  const usual = limits.findLast((old) => !old.onlyThisMonth && old.fromDay <= today);
  const changes = usual ? soleChange(usual, limit) : null;
  for (const old of limits) {
    const isOverridden = old.fromDay === today && (old.onlyThisMonth || changes === null);
    if (isOverridden || old.fromDay > today) {
      change.discard('budget_limits', old);
    }
  }
  await putLimit(change, id, { ...limit, fromDay: today, changes });
}

export async function deleteBudget(
  change: Change,
  id: string,
  deletedAt = change.now,
): Promise<void> {
  await change.update('budgets', id, { deletedAt });
  await discardParts(change, id, deletedAt);
}
