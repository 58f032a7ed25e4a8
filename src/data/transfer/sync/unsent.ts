import { IN_LIST } from '@/data/engine/database/lists';
import type { BatchRows } from '@/data/engine/database/watermelon';
import { CLOCKS } from '@/data/engine/schema/clocks';
import type { TableName } from '@/data/engine/schema/rows';
import { UNSYNCED } from '@/data/engine/schema/table';
import type { Change } from '@/data/engine/store/change';
import type { Reader } from '@/data/engine/store/reader';
import type { SqlRow } from '@/platform/database/sql-connection';

import { SYNC_POSITION } from './position';

const ROWS_PER_BATCH = 2000;
/** At three bytes a character this stays under the server's 8 MB, even if nothing compresses. */
const CHARACTERS_PER_BATCH = 2_000_000;

function selectColumns({ schema }: Reader, table: TableName): string {
  const columns = schema.columnsOf(table).map(({ sqlName }) => `"${sqlName}"`);
  return `select id, ${CLOCKS}, ${columns.join(', ')} from ${table}`;
}

export function countUnsent(db: Reader): Promise<number> {
  const counts = db.schema.tableNames.map(
    (table) => `(select count(*) from ${table} where ${UNSYNCED})`,
  );
  return db.number(`select ${counts.join(' + ')}`);
}

/** Whether the device has synced, and has sent everything. */
export async function isLevel(db: Reader): Promise<boolean> {
  const position = await db.getLocal(SYNC_POSITION);
  return Boolean(position?.sequence) && (await countUnsent(db)) === 0;
}

/** The next batch's worth of rows that this device made or changed. */
export async function nextUnsent(db: Reader): Promise<BatchRows> {
  const batch: BatchRows = [];
  let rowsLeft = ROWS_PER_BATCH;
  let charactersLeft = CHARACTERS_PER_BATCH;
  for (const table of db.schema.tableNames) {
    const rows: SqlRow[] = [];
    for (const row of await db.raw(`${selectColumns(db, table)} where ${UNSYNCED} limit ?`, [
      rowsLeft,
    ])) {
      if (charactersLeft > 0) {
        charactersLeft -= Object.values(row).join().length;
        rows.push(row);
      }
    }
    if (rows.length > 0) {
      batch.push([table, rows]);
      rowsLeft -= rows.length;
    }
  }
  return batch;
}

/**
 * Notes that the server holds these rows. A row edited meanwhile stays unsent for just the columns
 * that differ. WatermelonDB's own marking is quadratic, and would keep the sent columns as edits.
 */
export async function markSent(change: Change, sent: BatchRows): Promise<void> {
  const byIds = `where id ${IN_LIST}`;
  for (const [table, rows] of sent) {
    const sentById = new Map(rows.map((row) => [row.id, row]));
    const ids = JSON.stringify([...sentById.keys()]);
    await change.markForSync(`update ${table} set _status = 'synced', _changed = '' ${byIds}`, [
      ids,
    ]);
    for (const row of await change.raw(`${selectColumns(change, table)} ${byIds}`, [ids])) {
      const edited = Object.keys(row).filter(
        (column) => row[column] !== sentById.get(row.id)?.[column],
      );
      if (edited.length > 0) {
        await change.markForSync(
          `update ${table} set _status = 'updated', _changed = ? where id = ?`,
          [edited.join(','), String(row.id)],
        );
      }
    }
  }
}
