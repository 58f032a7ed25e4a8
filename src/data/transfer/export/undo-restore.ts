import { IN_LIST } from '@/data/engine/database/lists';
import type { TableName } from '@/data/engine/schema/rows';
import { runStep } from '@/data/engine/store/area-steps';
import type { Change, Written } from '@/data/engine/store/change';
import { type Journal, undoJournal } from '@/data/engine/store/undo';

import { SYNC_POSITION } from '../sync/position';

const ROWS_PER_STEP = 5000;
// The plus keeps SQLite on the ids, and off the index of all unsent rows.
const NEVER_SENT = `+_status = 'created' and deleted_at is not null and id ${IN_LIST}`;

async function removeUnsent(change: Change, table: TableName, added: Written[]): Promise<void> {
  for (let start = 0; start < added.length; start += ROWS_PER_STEP) {
    const ids = JSON.stringify(
      added.slice(start, start + ROWS_PER_STEP).map(({ after }) => after.id),
    );
    await change.execute(`delete from ${table} where ${NEVER_SENT}`, [ids]);
  }
}

/**
 * Rows that the restore added and that never synced are removed outright. Left as deleted rows,
 * they would one day sync, and delete the originals on the device that the file came from.
 */
export async function undoRestore(change: Change, journal: Journal): Promise<void> {
  await undoJournal(change, journal);
  // With an upload's fate unknown, the server may hold them, and must learn that they went.
  if ((await change.getLocal(SYNC_POSITION))?.offered.length) {
    return;
  }
  // Follow-ups come first, since they may bring back a row that a later record uses.
  await runStep(change, 'followUp');
  for (const [table, written] of journal) {
    await removeUnsent(
      change,
      table,
      written.filter(({ before }) => !before),
    );
  }
}
