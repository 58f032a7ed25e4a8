import type { ColorName, IconName } from '../appearance';

export const CATEGORY_KINDS = ['expense', 'income'] as const;
export type CategoryKind = (typeof CATEGORY_KINDS)[number];

/** Stands in a total for a category's id: a shortfall that the user counts as spending. */
export const UNLOGGED = 'unlogged';

/** The categories every user starts with. Their names follow the language until renamed. */
export const SEED_CATEGORIES = {
  food: { kind: 'expense', icon: 'utensils', color: 'orange' },
  groceries: { kind: 'expense', icon: 'shopping-cart', color: 'blue' },
  transport: { kind: 'expense', icon: 'bus', color: 'yellow' },
  housing: { kind: 'expense', icon: 'house', color: 'teal' },
  bills: { kind: 'expense', icon: 'receipt', color: 'purple' },
  health: { kind: 'expense', icon: 'heart-pulse', color: 'red' },
  fun: { kind: 'expense', icon: 'ticket', color: 'pink' },
  shopping: { kind: 'expense', icon: 'shopping-bag', color: 'purple' },
  travel: { kind: 'expense', icon: 'plane', color: 'teal' },
  education: { kind: 'expense', icon: 'graduation-cap', color: 'blue' },
  gifts: { kind: 'expense', icon: 'gift', color: 'pink' },
  other: { kind: 'expense', icon: 'tag', color: 'gray' },
  salary: { kind: 'income', icon: 'briefcase', color: 'green' },
  'other-income': { kind: 'income', icon: 'coins', color: 'green' },
} as const satisfies Record<string, { kind: CategoryKind; icon: IconName; color: ColorName }>;

export type CategoryKey = keyof typeof SEED_CATEGORIES;
export const CATEGORY_KEYS = Object.keys(SEED_CATEGORIES) as CategoryKey[];

export function seedCategoryId(key: CategoryKey): string {
  return `category.${key}`;
}
