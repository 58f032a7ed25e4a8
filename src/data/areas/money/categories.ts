import type { Row } from '@/data/engine/schema/rows';
import type { Change } from '@/data/engine/store/change';
import { nextPosition } from '@/data/engine/store/positions';
import type { Reader } from '@/data/engine/store/reader';
import type { ColorName, IconName } from '@/domain/appearance';
import type { CategoryKind } from '@/domain/money/categories';
import { refiled } from '@/domain/money/transactions';
import { refuseField } from '@/domain/refusal';
import { requireUniqueName } from '@/domain/unique-name';

import { keepingCarry, rehomeBudgets } from './budgets/merge';
import { inCategories } from './ledger/filter';
import { listCategories } from './lists';
import {
  countRepeatsFiledUnder,
  type FiledTerms,
  refileTerms,
  termsFiledUnder,
} from './repeats/filing';

export interface CategoryInput {
  name: string;
  kind: CategoryKind;
  icon: IconName;
  color: ColorName;
}

export async function createCategory(
  change: Change,
  input: CategoryInput,
  id?: string,
): Promise<Row<'categories'>> {
  const categories = await listCategories(change);
  requireUniqueName(
    categories.filter(({ kind }) => kind === input.kind),
    input.name,
  );
  return change.insert(
    'categories',
    { ...input, position: await nextPosition(change, 'categories') },
    id,
  );
}

/** The kind never changes, since it would turn the category's spending into income. */
export async function editCategory(
  change: Change,
  id: string,
  { name, icon, color }: Partial<Omit<CategoryInput, 'kind'>>,
): Promise<void> {
  const row = await change.get('categories', id);
  const siblings = (await listCategories(change)).filter(({ kind }) => kind === row.kind);
  // Saving a seeded category under its shown name keeps that name following the language.
  const renamed =
    name !== undefined && name.trim() !== siblings.find((category) => category.id === id)?.name;
  if (renamed) {
    requireUniqueName(
      siblings.filter((category) => category.id !== id),
      name,
    );
  }
  change.patch('categories', row, { icon, color, name: renamed ? name : undefined });
}

export async function setCategoryArchived(
  change: Change,
  id: string,
  archived: boolean,
): Promise<void> {
  await change.update('categories', id, { archived });
}

/** How many transactions and repeats would need another category if this one were deleted. */
export async function countCategoryRecords(db: Reader, id: string): Promise<number> {
  const { sql, args } = inCategories([id]);
  const entries = await db.number(`select count(*) from transactions where ${sql}`, args);
  return entries + (await countRepeatsFiledUnder(db, id));
}

interface Filed {
  transactions: Row<'transactions'>[];
  repeats: FiledTerms[];
}

export async function filedUnder(db: Reader, ids: string[]): Promise<Filed> {
  const { sql, args } = inCategories(ids);
  const [transactions, repeats] = await Promise.all([
    db.rows('transactions', { where: sql, args }),
    termsFiledUnder(db, ids),
  ]);
  return { transactions, repeats };
}

/** `heirs` gives, by a category's id, the category that takes its records. */
export function refile(change: Change, filed: Filed, heirs: Map<string | null, string>): void {
  for (const row of filed.transactions) {
    change.patch(
      'transactions',
      row,
      refiled(row, (id) => heirs.get(id)),
    );
  }
  for (const row of filed.repeats) {
    refileTerms(change, row, heirs);
  }
}

/** Its transactions, repeats and budget go to `movedToId`, which only an unused category can do without. */
export async function deleteCategory(
  change: Change,
  id: string,
  movedToId: string | null,
): Promise<void> {
  const category = await change.get('categories', id);
  if (movedToId === null) {
    if ((await countCategoryRecords(change, id)) > 0) {
      refuseField('movedToId', { code: 'required' });
    }
    change.discard('categories', category);
    await rehomeBudgets(change);
    return;
  }
  const heir = await change.get('categories', movedToId, 'movedToId');
  if (heir.id === id || heir.kind !== category.kind) {
    refuseField('movedToId', { code: 'invalid' });
  }
  await keepingCarry(change, { fromId: id, heirId: movedToId }, async () => {
    refile(change, await filedUnder(change, [id]), new Map([[id, movedToId]]));
    change.patch('categories', category, { movedToId, deletedAt: change.now });
    await rehomeBudgets(change);
  });
}
