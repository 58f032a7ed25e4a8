import * as v from 'valibot';

import { requireEditable, requireSlot } from '@/data/areas/plans/limits';
import { loadRates } from '@/data/areas/rates/load';
import type { Row } from '@/data/engine/schema/rows';
import type { Change } from '@/data/engine/store/change';
import { addMonths } from '@/domain/calendar/days';
import { type Minor, minor } from '@/domain/money/amount';
import { budgetIdOf, monthKeyOf, type Terms, termsIn } from '@/domain/money/budgets/terms';
import type { Currency } from '@/domain/money/currency';
import { refuseField } from '@/domain/refusal';
import { amountRule, currencyRule, validate } from '@/domain/validation';

export interface LimitInput {
  amount: Minor;
  /** Unless given, the base currency for a new budget and no change for an existing one. */
  currency?: Currency;
  rollover?: boolean;
  /** Next month goes back to the usual limit. */
  onlyThisMonth?: boolean;
}

const limitSchema = v.object({ amount: amountRule, currency: currencyRule });

function limitsOf(change: Change, budgetId: string): Promise<Row<'budget_limits'>[]> {
  return change.rows('budget_limits', {
    where: 'budget_id = ?',
    args: [budgetId],
    orderBy: 'from_month',
  });
}

export async function putTerms(change: Change, budgetId: string, terms: Terms): Promise<void> {
  const { fromMonth, amount, currency, rollover } = terms;
  const values = { budgetId, fromMonth, amount, currency, rollover };
  await change.put('budget_limits', `${budgetId}.${fromMonth.slice(0, 7)}`, values);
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
  await change.put('budgets', id, { categoryId, createdAt: change.now });
  const fromMonth = monthKeyOf(change.today, change.settings.monthStartDay);
  await putTerms(change, id, { ...limit, fromMonth, rollover });
  return id;
}

/** Applies from the current month on. Past months keep the limits they had. */
export async function editBudget(change: Change, id: string, input: LimitInput): Promise<void> {
  await change.get('budgets', id);
  await requireEditable(change, 'budgets', id);
  const month = monthKeyOf(change.today, change.settings.monthStartDay);
  const nextMonth = addMonths(month, 1);
  const history = await limitsOf(change, id);
  const current = termsIn(history, month) ?? history[0];
  const usual = termsIn(history, nextMonth);
  const { currency = current?.currency, rollover = current?.rollover ?? false } = input;
  const limit = validate(limitSchema, { amount: input.amount, currency });
  await putTerms(change, id, { ...limit, fromMonth: month, rollover });
  if (input.onlyThisMonth && usual) {
    await putTerms(change, id, { ...usual, fromMonth: nextMonth, rollover });
    return;
  }
  for (const later of history.filter(({ fromMonth }) => fromMonth > month)) {
    change.discard('budget_limits', later);
  }
}

export async function deleteBudget(change: Change, id: string): Promise<void> {
  await change.remove('budgets', id);
  for (const limit of await limitsOf(change, id)) {
    change.discard('budget_limits', limit);
  }
}

/** Month by month, since the past months' spending has moved too. */
async function addLimitsTo(
  change: Change,
  from: Row<'budgets'>,
  categoryId: string,
): Promise<void> {
  const heirId = budgetIdOf(categoryId);
  const [given, held] = await Promise.all([limitsOf(change, from.id), limitsOf(change, heirId)]);
  const all = [...given, ...held];
  const rates = await loadRates(
    change,
    all.map(({ currency }) => currency),
  );
  if (!(await change.find('budgets', heirId))) {
    await change.put('budgets', heirId, { categoryId, createdAt: from.createdAt });
  }
  for (const fromMonth of new Set(all.map((limit) => limit.fromMonth))) {
    const [kept, added] = [held, given].flatMap((history) => termsIn(history, fromMonth) ?? []);
    if (kept) {
      const extra = added && rates.convert(added, kept.currency, fromMonth);
      const amount = minor(kept.amount + (extra?.amount ?? 0));
      await putTerms(change, heirId, { ...kept, fromMonth, amount });
    }
  }
}

/** A deleted category's budget follows its records, or is deleted if they went nowhere. */
export async function rehomeBudgets(change: Change): Promise<void> {
  const orphans = await change.rows('budgets', {
    where: 'category_id in (select id from categories where deleted_at is not null)',
  });
  for (const budget of orphans) {
    const category = await change.findEvenDeleted('categories', budget.categoryId);
    const heir = await change.find('categories', category?.movedToId ?? '');
    if (heir) {
      await addLimitsTo(change, budget, heir.id);
    }
    await deleteBudget(change, budget.id);
  }
}
