import type { BatchRows } from '@/data/engine/database/watermelon';
import { CLOCKS } from '@/data/engine/schema/clocks';
import type { TableName } from '@/data/engine/schema/rows';
import { UNSYNCED } from '@/data/engine/schema/table';
import type { Change } from '@/data/engine/store/change';
import type { Reader } from '@/data/engine/store/reader';
import type { SqlRow, SqlValue } from '@/platform/database/sql-connection';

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

/** Fills one batch, a table at a time. */
export class BatchFiller {
  readonly rows: BatchRows = [];
  private rowsLeft = ROWS_PER_BATCH;
  private charactersLeft = CHARACTERS_PER_BATCH;

  get isFull(): boolean {
    return this.rowsLeft <= 0 || this.charactersLeft <= 0;
  }

  /** Takes as many of the selected rows as fit, and returns them. */
  async take(
    db: Reader,
    table: TableName,
    selection: string,
    args: SqlValue[] = [],
  ): Promise<SqlRow[]> {
    const taken: SqlRow[] = [];
    const sql = `${selectColumns(db, table)} ${selection} limit ?`;
    for (const row of this.isFull ? [] : await db.raw(sql, [...args, this.rowsLeft])) {
      if (this.charactersLeft > 0) {
        this.charactersLeft -= Object.values(row).join().length;
        taken.push(row);
      }
    }
    if (taken.length > 0) {
      this.rows.push([table, taken]);
      this.rowsLeft -= taken.length;
    }
    return taken;
  }
}

/** The next batch's worth of rows that this device made or changed. */
export async function nextUnsent(db: Reader): Promise<BatchRows> {
  const batch = new BatchFiller();
  for (const table of db.schema.tableNames) {
    await batch.take(db, table, `where ${UNSYNCED}`);
  }
  return batch.rows;
}

/**
 * Notes that the server holds these rows. One that was edited meanwhile has another revision, and
 * stays unsent. WatermelonDB's own marking takes quadratic time.
 */
export async function markSent(change: Change, sent: BatchRows): Promise<void> {
  for (const [table, rows] of sent) {
    const revisions = rows.map((row) => `${JSON.stringify(row.id)}:${row.updated_at}`);
    await change.markForSync(
      `update ${table} set _status = iif(updated_at = sent.value, 'synced', 'updated'), _changed = ''
       from json_each(?) as sent where ${table}.id = sent.key and +_status != 'synced'`,
      [`{${revisions.join()}}`],
    );
  }
}
