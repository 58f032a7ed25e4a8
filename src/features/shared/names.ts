import type { CategoryKey } from '@/domain/money/categories';
import type { Translate } from '@/i18n';

/** A seeded category follows the language until it is renamed. */
export function categoryName(
  t: Translate,
  category: { name: string | null; seedKey: CategoryKey | null } | null | undefined,
): string {
  return (
    category?.name ??
    t(category?.seedKey ? `seeds.categories.${category.seedKey}` : 'seeds.uncategorized')
  );
}

/** Only the seeded cash account has no name of its own. */
export function accountName(
  t: Translate,
  account: { name: string | null } | null | undefined,
): string {
  return account?.name ?? t(account ? 'seeds.cash' : 'seeds.deletedAccount');
}
