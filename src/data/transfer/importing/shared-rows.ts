import { UNSYNCED } from '@/data/engine/schema/table';
import type { Change } from '@/data/engine/store/change';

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
      const { effect } = effectUpTo(own, adjustment.accountId, statedDayOf(adjustment) ?? '');
      const left = { amount: Math.abs(effect), accountAmount: -effect };
      change.patch('transactions', adjustment, effect === 0 ? { deletedAt: change.now } : left);
    }
    const isEmpty = own.length + record.matches.length === 0;
    change.patch('imports', record, { count: own.length, deletedAt: isEmpty ? change.now : null });
  }
}
