import type { SqlConnection, SqlValue } from '@/platform/database/sql-connection';

/**
 * Each statement costs a trip to SQLite's thread, and saves every page that it touches in case it
 * fails. So rows go many at a time, in a few sizes, since the connection keeps each size prepared.
 */
const ROWS_PER_STATEMENT = [300, 100, 25, 5];

export function bindable(values: unknown[]): SqlValue[] {
  return values.map((value) => (typeof value === 'boolean' ? Number(value) : (value as SqlValue)));
}

/** WatermelonDB's insert, or its update by id, for `count` rows of `width` values. */
function forManyRows(sql: string, width: number, count: number): string {
  const row = `(${'?,'.repeat(width - 1)}?)`;
  const values = `values ${`${row},`.repeat(count - 1)}${row}`;
  if (sql.startsWith('insert')) {
    return sql.slice(0, sql.lastIndexOf('values')) + values;
  }
  let column = 0;
  return sql
    .replace(/\?/g, () => `given.column${++column}`)
    .replace(' where "id" is ', ` from (${values}) as given where "id" = `);
}

/** Runs a statement that writes one row, for each of these. */
export async function runRows(
  connection: SqlConnection,
  sql: string,
  rows: unknown[][],
): Promise<void> {
  let done = 0;
  for (const count of /^(insert|update)/.test(sql) ? ROWS_PER_STATEMENT : []) {
    for (; done + count <= rows.length; done += count) {
      // `flat` is several times slower than this.
      const values = ([] as unknown[]).concat(...rows.slice(done, done + count));
      await connection.query(forManyRows(sql, values.length / count, count), bindable(values));
    }
  }
  for (const row of rows.slice(done)) {
    await connection.query(sql, bindable(row));
  }
}
