import { UNSYNCED } from '@/data/engine/schema/table';
import type { Change } from '@/data/engine/store/change';

/**
 * When two devices import the same rows, the rows end up under the import that synced first. The
 * other import then counts only what is left to it.
 */
export async function settleSharedImports(change: Change): Promise<void> {
  for (const record of await change.rows('imports', { where: UNSYNCED })) {
    if (Object.keys(record.accountIds).length === 0) {
      continue;
    }
    const sql = 'select count(*) from transactions where import_id = ?';
    const count = await change.number(sql, [record.id]);
    if (count >= record.count) {
      continue;
    }
    const isEmpty = count + record.matches.length === 0;
    change.patch('imports', record, { count, deletedAt: isEmpty ? change.now : null });
  }
}
