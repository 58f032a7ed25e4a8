import { CLOCKS, readClocks } from '@/data/engine/schema/clocks';
import { decodeRow, type Fields } from '@/data/engine/schema/codec';
import type { TableName } from '@/data/engine/schema/rows';
import { UNDONE } from '@/data/engine/schema/table';
import type { Reader } from '@/data/engine/store/reader';
import { isNeededSql } from '@/data/engine/store/references';
import type { SqlRow } from '@/platform/database/sql-connection';

/** Few enough that a phone draws a frame between two pages. */
const ROWS_PER_PAGE = 250;

export interface Page {
  rows: Fields[];
  /** Beside each row, what only the JSON holds of it. */
  extras: (Fields | undefined)[];
  /** Where the next page starts, if there is one. */
  next: number | null;
}

export type Pages = (after: number) => Promise<Page>;

function pagesOf(
  db: Reader,
  table: TableName,
  where: string,
  read: (raw: SqlRow) => Fields,
): Pages {
  return async (after) => {
    const found = await db.raw(
      `select rowid, * from ${table} not indexed where rowid > ? and ${where} order by rowid limit ?`,
      [after, ROWS_PER_PAGE + 1],
    );
    const page = found.slice(0, ROWS_PER_PAGE);
    return {
      rows: page.map(read),
      extras: page.map((raw) => (raw[CLOCKS] === null ? undefined : { [CLOCKS]: readClocks(raw) })),
      next: found.length > page.length ? Number(page.at(-1)?.rowid) : null,
    };
  };
}

export function livingPages(db: Reader, table: TableName): Pages {
  return pagesOf(db, table, 'deleted_at is null', (raw) => {
    const { deletedAt: _deletedAt, ...row } = db.schema.decode(table, raw);
    return row;
  });
}

export function deletedIds(db: Reader, table: TableName, where = 'true'): Promise<string[]> {
  return db.values('id', `select id from ${table} where deleted_at > ${UNDONE} and ${where}`);
}

/** When each row was deleted, and its content only if a living record still shows it. */
export async function deletedPages(db: Reader, table: TableName): Promise<Pages> {
  const needed = new Set(await deletedIds(db, table, isNeededSql(db.schema, table)));
  return pagesOf(db, table, `deleted_at > ${UNDONE}`, (raw) => {
    const { schema } = db;
    const columns = needed.has(String(raw.id))
      ? schema.columnsOf(table)
      : schema.lastingColumns(table);
    return decodeRow(columns, raw);
  });
}
