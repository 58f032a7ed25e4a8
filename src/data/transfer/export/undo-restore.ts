import type { TableName } from '@/data/engine/schema/rows';
import type { Change, Written } from '@/data/engine/store/change';
import { IN_LIST } from '@/data/engine/store/lists';
import { type Journal, undoJournal } from '@/data/engine/store/undo';

import { SYNC_POSITION } from '../sync/position';

const ROWS_PER_STEP = 5000;
// The plus keeps SQLite on the ids, and off the index of all unsent rows.
const NEVER_SENT = `+_status = 'created' and id ${IN_LIST}`;

async function removeUnsent(change: Change, table: TableName, added: Written[]): Promise<void> {
  for (let start = 0; start < added.length; start += ROWS_PER_STEP) {
    const ids = JSON.stringify(
      added.slice(start, start + ROWS_PER_STEP).map(({ after }) => after.id),
    );
    // Marking them first lets the triggers take them out of the sums.
    await change.execute(
      `update ${table} set deleted_at = ? where deleted_at is null and ${NEVER_SENT}`,
      [change.now, ids],
    );
    await change.execute(`delete from ${table} where ${NEVER_SENT}`, [ids]);
  }
}

/**
 * Rows that the restore added and that never synced are removed outright. Left as deleted rows,
 * they would one day sync, and delete the originals on the device that the file came from.
 */
export async function undoRestore(change: Change, journal: Journal): Promise<void> {
  // With an upload's fate unknown, the server may hold them, and must learn that they went.
  if (!(await change.getLocal(SYNC_POSITION))?.offered.length) {
    for (const [table, written] of journal) {
      const added = written.filter(({ before }) => !before);
      // Plain SQL goes unseen. One ordinary write tells live queries, and XP settles row by row.
      const live = added.filter(({ after }) => after.deletedAt === null);
      await undoJournal(change, [[table, table === 'xp_events' ? live : live.slice(0, 1)]]);
      await removeUnsent(change, table, added);
    }
  }
  await undoJournal(change, journal);
}
