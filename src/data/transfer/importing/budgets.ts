import { putLimit } from '@/data/areas/money/budgets/limits';
import { wasUndone } from '@/data/engine/schema/table';
import type { Change } from '@/data/engine/store/change';
import type { Reader } from '@/data/engine/store/reader';
import { addDays, type Day, earlierOf } from '@/domain/calendar/days';
import type { ReadBudget, Skipped } from '@/domain/importing/reading';
import { type Minor, ZERO } from '@/domain/money/amount';
import { budgetIdOf } from '@/domain/money/budgets/terms';
import type { Currency } from '@/domain/money/currency';

import type { Filing } from './filing';
import { exactMinor } from './money-rows';

export interface PlannedBudget {
  categoryId: string;
  name: string;
  currency: Currency;
  /** Oldest first. The last one rolls over, beginning with `carried`. */
  limits: { fromDay: Day; amount: Minor }[];
  carried: Minor;
}

/** Whatever the payday is, a month's middle lies in the budget month of its name. */
const TO_MID_MONTH = 14;

function amountsOf(
  { limits, carried }: ReadBudget,
  currency: Currency,
  today: Day,
): Pick<PlannedBudget, 'limits' | 'carried'> | null {
  const left = carried === '0' ? ZERO : exactMinor(carried, currency);
  const read = limits.flatMap(({ month, amount: text }) => {
    const amount = exactMinor(text, currency);
    const fromDay = earlierOf(addDays(month, TO_MID_MONTH), today);
    return typeof amount === 'number' ? { fromDay, amount } : [];
  });
  return typeof left === 'number' && read.length === limits.length
    ? { limits: read, carried: left }
    : null;
}

/** The largest first, since the oldest stay editable on the free plan. The user's own budgets stand. */
export async function planBudgets(
  db: Reader,
  read: ReadBudget[],
  filing: Filing,
  currency: Currency,
): Promise<{ budgets: PlannedBudget[]; skipped: Skipped[] }> {
  const budgets = new Map<string, PlannedBudget>();
  const skipped: Skipped[] = [];
  for (const budget of read) {
    const { line, category: name } = budget;
    const category = filing.categoryOf('', name, true);
    const stored = category && (await db.findEvenDeleted('budgets', budgetIdOf(category.id)));
    const amounts = amountsOf(budget, currency, db.today);
    if (!category || !amounts) {
      skipped.push({ line, reason: 'badValue', text: name });
    } else if ((stored && !wasUndone(stored)) || budgets.has(category.id)) {
      skipped.push({ line, reason: 'hasBudget', text: name });
    } else {
      budgets.set(category.id, { ...amounts, categoryId: category.id, name, currency });
    }
  }
  const sizeOf = ({ limits }: PlannedBudget): number => limits.at(-1)?.amount ?? 0;
  return { budgets: [...budgets.values()].sort((a, b) => sizeOf(b) - sizeOf(a)), skipped };
}

/** Adds them past the free limit, and returns their ids. */
export async function saveBudgets(change: Change, budgets: PlannedBudget[]): Promise<string[]> {
  for (const [at, { categoryId, currency, limits, carried }] of budgets.entries()) {
    const budgetId = budgetIdOf(categoryId);
    await change.put('budgets', budgetId, { categoryId, createdAt: change.now + at });
    for (const [index, limit] of limits.entries()) {
      const rollover = index === limits.length - 1;
      if (rollover || limit.amount !== limits[index - 1]?.amount) {
        await putLimit(change, budgetId, { ...limit, currency, rollover });
      }
      if (rollover && carried > 0) {
        const carry = { budgetId, day: limit.fromDay, amount: carried, currency };
        await change.put('budget_carries', `${budgetId}.imported`, carry);
      }
    }
  }
  return budgets.map(({ categoryId }) => budgetIdOf(categoryId));
}
