import { SEED_NAMES } from '@/domain/money/names';

import type { seeds as english } from '../en/seeds';

const { cash, ...categories } = SEED_NAMES.es;

export const seeds: typeof english = {
  cash,
  uncategorized: 'Sin categoría',
  deletedAccount: 'Cuenta eliminada',
  categories,
};
