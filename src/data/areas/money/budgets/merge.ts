import { loadRates } from '@/data/areas/rates/load';
import type { Row } from '@/data/engine/schema/rows';
import { UNDONE } from '@/data/engine/schema/table';
import type { Change } from '@/data/engine/store/change';
import type { Day } from '@/domain/calendar/days';
import { minor } from '@/domain/money/amount';
import { type Allowance, historyOf, isSameAllowance } from '@/domain/money/budgets/limits';
import { budgetIdOf, monthKeyOf, termsIn } from '@/domain/money/budgets/terms';
import { categoryName } from '@/domain/money/names';
import { fold } from '@/domain/text';

import { deleteBudget } from './actions';
import { limitsOf, putLimit } from './limits';
import { budgetMonth } from './month';

/** Day by day, since the past months' spending has moved too. */
async function addLimitsTo(change: Change, budgetId: string, heirId: string): Promise<void> {
  const { today, settings } = change;
  const both = [await limitsOf(change, heirId), await limitsOf(change, budgetId)];
  const all = both.flat();
  const rates = await loadRates(
    change,
    all.map(({ currency }) => currency),
  );

  function together(parts: (Allowance | undefined)[], day: Day): Allowance | undefined {
    const [kept, added] = parts.filter((part) => part !== undefined);
    if (!kept || !added) {
      return kept;
    }
    const amount = minor(kept.amount + (rates.convert(added, kept.currency, day)?.amount ?? 0));
    // It rolls over if either did, so that what was saved up stays, and still follows late entries.
    return { amount, currency: kept.currency, rollover: kept.rollover || added.rollover };
  }

  both[0]?.forEach((limit) => change.discard('budget_limits', limit));
  for (const fromDay of new Set([today, ...all.map((limit) => limit.fromDay)])) {
    const month = monthKeyOf(fromDay, settings.monthStartDay);
    const said = both.map((limits) => limits.filter((limit) => limit.fromDay <= fromDay));
    const usual = together(
      said.map((limits) => limits.findLast(({ onlyThisMonth }) => !onlyThisMonth)),
      fromDay,
    );
    const current = together(
      said.map((limits) => termsIn(historyOf(limits, settings.monthStartDay), month)),
      fromDay,
    );
    if (usual) {
      await putLimit(change, heirId, { ...usual, fromDay, changes: null });
    }
    if (current && !(usual && isSameAllowance(usual, current))) {
      await putLimit(change, heirId, { ...current, fromDay, onlyThisMonth: true });
    }
  }
}

/** Two devices made the same category, so its two budgets are one, and the later limit holds. */
async function copyLimitsTo(change: Change, budgetId: string, heirId: string): Promise<void> {
  for (const limit of await limitsOf(change, budgetId)) {
    await putLimit(change, heirId, limit);
  }
}

/** A deleted category's budget follows its records, or is deleted if they went nowhere. */
export async function rehomeBudgets(change: Change): Promise<void> {
  const orphans = await change.rows('budgets', {
    where: 'category_id in (select id from categories where deleted_at is not null)',
  });
  const nameOf = (row: Row<'categories'>): string =>
    fold(categoryName(row, change.settings.language));
  for (const budget of orphans) {
    const category = await change.findEvenDeleted('categories', budget.categoryId);
    const heir = await change.find('categories', category?.movedToId ?? '');
    if (!category || !heir) {
      await deleteBudget(change, budget.id);
      continue;
    }
    const heirId = budgetIdOf(heir.id);
    if (!(await change.find('budgets', heirId))) {
      await change.put('budgets', heirId, {
        categoryId: heir.id,
        secondPayday: budget.secondPayday,
        createdAt: budget.createdAt,
      });
    }
    const isNamesake = nameOf(category) === nameOf(heir);
    await (isNamesake ? copyLimitsTo : addLimitsTo)(change, budget.id, heirId);
    const moves = await change.rows('budget_carries', {
      where: 'budget_id = ? and is_move',
      args: [budget.id],
    });
    moves.forEach((move) => change.patch('budget_carries', move, { budgetId: heirId }));
    await deleteBudget(change, budget.id);
    // It lives on in the heir's, so recovering the category must not bring it back a second time.
    change.patch('budgets', budget, { deletedAt: UNDONE });
  }
}

/**
 * Runs `merge`, after which two categories' pasts are one and no longer tell what each had carried.
 * The heir's budget is given the gap, so that it holds what both did.
 */
export async function keepingCarry(
  change: Change,
  { fromId, heirId }: { fromId: string; heirId: string },
  merge: () => Promise<void>,
): Promise<void> {
  const before = (await budgetMonth(change)).budgets.filter(({ category }) =>
    [fromId, heirId].includes(category.id),
  );
  await merge();
  const heir = (await budgetMonth(change)).budgets.find(({ category }) => category.id === heirId);
  if (!heir) {
    return;
  }
  const { id: budgetId, currency } = heir;
  const day = change.today;
  const rates = await loadRates(change, [currency, ...before.map((budget) => budget.currency)]);
  const held = before.reduce((sum, budget) => {
    const carried = { amount: budget.carried, currency: budget.currency };
    return sum + (rates.convert(carried, currency, day)?.amount ?? 0);
  }, 0);
  if (held !== heir.carried) {
    const amount = minor(held - heir.carried);
    await change.put('budget_carries', `carry.${fromId}`, { budgetId, day, amount, currency });
  }
}
