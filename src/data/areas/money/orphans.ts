import type { Change } from '@/data/engine/store/change';
import { heirOf } from '@/data/engine/store/heirs';
import { deletedButUsed } from '@/data/engine/store/references';
import { byId } from '@/domain/collections';
import { ZERO } from '@/domain/money/amount';
import { RECOVERED_NAME } from '@/domain/money/names';

import { rehomeBudgets } from './budgets/merge';
import { filedUnder, refile } from './categories';

/** A restore keeps nothing of a deleted row but its id. */
const isBare = (row: { kind: string }): boolean => !row.kind;

function recovered(change: Change): { name: string; position: number; archived: boolean } {
  return { name: RECOVERED_NAME[change.settings.language], position: 0, archived: false };
}

/** Without its account, an entry's money or a stated balance would be in no total. */
async function reviveAccounts(change: Change): Promise<void> {
  const restated = await change.rows('accounts', {
    where: `deleted_at is not null and exists (select 1 from stated_balances
      where account_id = accounts.id and deleted_at is null and source != 'opening')`,
    withDeleted: true,
  });
  const used = await deletedButUsed(change, 'accounts');
  for (const account of byId([...used, ...restated]).values()) {
    if (isBare(account)) {
      const [own] = await change.rows('transactions', {
        where: 'account_id = ? and amount = abs(account_amount)',
        args: [account.id],
        limit: 1,
      });
      const currency = own?.currency ?? change.settings.baseCurrency;
      const values = {
        ...recovered(change),
        kind: 'bank',
        currency,
        openingBalance: ZERO,
      } as const;
      await change.put('accounts', account.id, values);
    } else {
      const stated = await change.rows('stated_balances', {
        where: 'account_id = ? and deleted_at = ?',
        args: [account.id, account.deletedAt],
        withDeleted: true,
      });
      stated.forEach((row) => change.patch('stated_balances', row, { deletedAt: null }));
      change.patch('accounts', account, { deletedAt: null });
    }
  }
}

async function mendCategories(change: Change): Promise<void> {
  const deleted = await deletedButUsed(change, 'categories');
  if (deleted.length === 0) {
    return;
  }
  const categories = byId(await change.rows('categories', { withDeleted: true }));
  const filed = await filedUnder(
    change,
    deleted.map(({ id }) => id),
  );
  const records = [...filed.transactions, ...filed.repeats];
  const heirs = new Map<string | null, string>();
  for (const category of deleted) {
    const { id } = category;
    const heir = heirOf(id, categories);
    const record = records.find((row) =>
      (('splits' in row && row.splits) || [row]).some(({ categoryId }) => categoryId === id),
    );
    if (heir) {
      heirs.set(id, heir);
    } else if (record) {
      const kind = record.type === 'income' ? 'income' : 'expense';
      const content = { ...recovered(change), kind, icon: 'tag', color: 'gray' } as const;
      const patch = { ...(isBare(category) && content), movedToId: null, deletedAt: null };
      categories.set(id, change.patch('categories', category, patch));
    }
  }
  refile(change, filed, heirs);
}

/**
 * One device can delete an account or a category while another is still using it. The records
 * then follow the category's heir, and whatever has no heir comes back.
 */
export async function mendOrphans(change: Change): Promise<void> {
  await reviveAccounts(change);
  await mendCategories(change);
  await rehomeBudgets(change);
}

/** Undoing an import or a restore can take away what a later entry was filed under. */
export async function keepRecordsFiled(change: Change): Promise<void> {
  const written = [...change.written('accounts'), ...change.written('categories')];
  if (written.some(({ after }) => after.deletedAt !== null)) {
    await mendOrphans(change);
  }
}
