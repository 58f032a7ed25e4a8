import { SEED_NAMES } from '@/domain/money/names';

const { cash, ...categories } = SEED_NAMES.en;

export const seeds = {
  cash,
  uncategorized: 'Uncategorized',
  deletedAccount: 'Deleted account',
  categories,
};
