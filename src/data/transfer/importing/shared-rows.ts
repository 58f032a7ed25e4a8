import type { Fields } from '@/data/engine/schema/codec';
import { UNSYNCED } from '@/data/engine/schema/table';
import type { Change } from '@/data/engine/store/change';
import { minor } from '@/domain/money/amount';

import { effectUpTo, statedDayOf } from './stated-balance';

/**
 * When two devices import the same rows, the rows end up under the import that synced first. The
 * other import then counts only what is left to it, and cancels only that from a stated balance.
 */
export async function settleSharedImports(change: Change): Promise<void> {
  for (const record of await change.rows('imports', { where: UNSYNCED })) {
    if (Object.keys(record.accountIds).length === 0) {
      continue;
    }
    const all = await change.rows('transactions', {
      where: 'import_id = ?',
      args: [record.id],
      withDeleted: true,
    });
    const own = all.filter((row) => !statedDayOf(row));
    if (own.length >= record.count) {
      continue;
    }
    for (const adjustment of all.filter(statedDayOf)) {
      const { effect } = effectUpTo(
        own,
        adjustment.accountId,
        statedDayOf(adjustment) ?? adjustment.day,
      );
      const left = { amount: minor(Math.abs(effect)), accountAmount: minor(-effect) };
      change.patch('transactions', adjustment, effect === 0 ? { deletedAt: change.now } : left);
    }
    const isEmpty = own.length + record.matches.length === 0;
    change.patch('imports', record, { count: own.length, deletedAt: isEmpty ? change.now : null });
  }
}

/**
 * Two devices imported the same row before syncing, and one has taken its copy back, which says
 * nothing about the other's. A row whose key has moved to a transfer was not taken back.
 */
export function keptImport(local: Fields, remote: Fields): Fields | undefined {
  const [kept, gone] = local.deleted_at === null ? [local, remote] : [remote, local];
  const areTwoImports = local.import_id && remote.import_id && local.import_id !== remote.import_id;
  const isOneLeft = kept.deleted_at === null && gone.deleted_at !== null && gone.import_key;
  return local._status === 'created' && areTwoImports && isOneLeft ? kept : undefined;
}
