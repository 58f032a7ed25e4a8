import type { SqlConnection, SqlValue } from '@/platform/database/sql-connection';

/**
 * Each statement costs a trip to SQLite's thread, and saves every page that it touches in case it
 * fails. So rows go many at a time, in a few sizes, since the connection keeps each size prepared.
 */
const ROWS_PER_STATEMENT = [300, 100, 25, 5, 1];

export interface RowsToWrite {
  table: string;
  /** As named in SQL, without the id. */
  columns: string[];
  rows: Record<string, unknown>[];
}

async function runInGroups(
  connection: SqlConnection,
  { columns, rows }: RowsToWrite,
  statement: (values: string) => string,
): Promise<void> {
  const names = ['id', ...columns];
  const placeholders = `(${names.map(() => '?').join()})`;
  let done = 0;
  for (const count of ROWS_PER_STATEMENT) {
    for (; done + count <= rows.length; done += count) {
      const args: SqlValue[] = [];
      for (const row of rows.slice(done, done + count)) {
        for (const name of names) {
          const value = row[name];
          args.push(typeof value === 'boolean' ? Number(value) : (value as SqlValue));
        }
      }
      await connection.query(statement(`values ${Array(count).fill(placeholders).join()}`), args);
    }
  }
}

export function insertRows(connection: SqlConnection, written: RowsToWrite): Promise<void> {
  const names = written.columns.map((name) => `"${name}"`).join();
  return runInGroups(
    connection,
    written,
    (values) => `insert into "${written.table}" (id, ${names}) ${values}`,
  );
}

export function updateRows(connection: SqlConnection, written: RowsToWrite): Promise<void> {
  const set = written.columns.map((name, at) => `"${name}" = given.column${at + 2}`).join();
  return runInGroups(
    connection,
    written,
    (values) =>
      `update "${written.table}" set ${set} from (${values}) as given where id = given.column1`,
  );
}
