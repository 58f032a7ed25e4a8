import type { Change } from '@/data/engine/store/change';
import type { Reader } from '@/data/engine/store/reader';
import { type Minor, minor } from '@/domain/money/amount';
import { seedCategoryId } from '@/domain/money/categories';

import { type Category, listCategories } from '../lists';
import { createBudget } from './actions';
import { usualByCategory } from './views';

/** As many as the free plan has. */
const SUGGESTED = 3;
/** A limit changes nothing about the rent, and says nothing about "other". */
const UNSUITED = (['housing', 'bills', 'other'] as const).map(seedCategoryId);

export interface Suggestion {
  category: Category;
  /** In the base currency. */
  amount: Minor;
}

/** To two significant digits: 312.40 becomes 320. */
function roundedUp(amount: Minor): Minor {
  const step = 10 ** Math.max(0, String(amount).length - 2);
  return minor(Math.ceil(amount / step) * step);
}

/** First budgets, for the everyday categories on which the most has lately been spent. */
export async function suggestedBudgets(db: Reader): Promise<Suggestion[]> {
  const [usual, categories] = await Promise.all([
    usualByCategory(db, { currency: db.settings.baseCurrency }),
    listCategories(db),
  ]);
  return [...usual]
    .flatMap(([id, amount]) => {
      const category = categories.find((one) => one.id === id && !one.archived);
      const isSuited = category && amount > 0 && !UNSUITED.includes(category.id);
      return isSuited ? { category, amount: roundedUp(amount) } : [];
    })
    .slice(0, SUGGESTED);
}

export async function takeSuggestedBudgets(change: Change): Promise<void> {
  for (const { category, amount } of await suggestedBudgets(change)) {
    await createBudget(change, { categoryId: category.id, amount });
  }
}
