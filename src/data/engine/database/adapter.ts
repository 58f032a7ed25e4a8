import encodeBatch from '@nozbe/watermelondb/adapters/sqlite/encodeBatch';
import encodeQuery from '@nozbe/watermelondb/adapters/sqlite/encodeQuery';
import type { BatchOperation, DatabaseAdapter } from '@nozbe/watermelondb/adapters/type';
import type { SerializedQuery } from '@nozbe/watermelondb/Query';
import { type RawRecord, sanitizedRaw } from '@nozbe/watermelondb/RawRecord';
import { fromPromise } from '@nozbe/watermelondb/utils/fp/Result';

import type { SqlConnection, SqlRow } from '@/platform/database/sql-connection';

import { IN_LIST } from '../store/lists';
import { APP_SCHEMA } from './app-schema';
import { bindable, runRows } from './many-rows';
import { MIGRATIONS } from './migrations';

// From 1,000 operations on, the encoder drops and rebuilds indexes around the batch.
const OPERATIONS_PER_ENCODING = 900;

/**
 * Sync asks for a batch's rows by their ids. The encoder would write them into the SQL, and the
 * connection would then keep a huge statement that never runs again.
 */
function listedIds({ description }: SerializedQuery): unknown[] | undefined {
  const [only, ...others] = description.where.filter(
    (clause) => clause.type !== 'where' || clause.left !== '_status',
  );
  if (only?.type !== 'where' || only.left !== 'id' || others.length > 0) {
    return undefined;
  }
  const { operator, right } = only.comparison;
  return operator === 'oneOf' && 'values' in right ? right.values : undefined;
}

function unsupported(): never {
  throw new Error('Records are deleted by setting deleted_at, and the database is never reset');
}

/**
 * Runs WatermelonDB on a plain SQLite connection. Its own adapters lose writes on the web and wipe
 * the file when a migration is missing. The store opens the transaction around every use.
 */
export function createAdapter(
  connection: SqlConnection,
  onWrite: (table: string) => void,
): DatabaseAdapter {
  function select(query: SerializedQuery, count = false): Promise<SqlRow[]> {
    const ids = count ? undefined : listedIds(query);
    if (ids) {
      return connection.query(`select * from "${query.table}" where id ${IN_LIST}`, [
        JSON.stringify(ids),
      ]);
    }
    const [sql, args] = encodeQuery(query, count);
    return connection.query(sql, bindable(args));
  }

  function toRecords(table: string, rows: SqlRow[]): RawRecord[] {
    const schema = APP_SCHEMA.tables[table] ?? unsupported();
    return rows.map((row) => sanitizedRaw(row, schema));
  }

  async function find(table: string, id: string): Promise<RawRecord | undefined> {
    return toRecords(
      table,
      await connection.query(`select * from "${table}" where id = ?`, [id]),
    )[0];
  }

  async function batch(operations: BatchOperation[]): Promise<void> {
    for (const [, table] of operations) {
      onWrite(table);
    }
    for (let start = 0; start < operations.length; start += OPERATIONS_PER_ENCODING) {
      const some = operations.slice(start, start + OPERATIONS_PER_ENCODING);
      for (const [, , sql, rows] of encodeBatch(some, APP_SCHEMA)) {
        await runRows(connection, sql, rows);
      }
    }
  }

  async function getLocal(key: string): Promise<string | undefined> {
    const [row] = await connection.query('select value from local_storage where key = ?', [key]);
    return row?.value as string | undefined;
  }

  async function writeLocal(sql: string, key: string, ...values: string[]): Promise<void> {
    onWrite(localSource(key));
    await connection.query(sql, [key, ...values]);
  }

  return {
    schema: APP_SCHEMA,
    migrations: MIGRATIONS,
    dbName: 'app',
    find: (table, id, done) => fromPromise(find(table, id), done),
    query: (query, done) =>
      fromPromise(
        select(query).then((rows) => toRecords(query.table, rows)),
        done,
      ),
    queryIds: (query, done) =>
      fromPromise(
        select(query).then((rows) => rows.map(({ id }) => String(id))),
        done,
      ),
    unsafeQueryRaw: (query, done) => fromPromise(select(query), done),
    count: (query, done) =>
      fromPromise(
        select(query, true).then(([row]) => Number(row?.count)),
        done,
      ),
    batch: (operations, done) => fromPromise(batch(operations), done),
    getLocal: (key, done) => fromPromise(getLocal(key), done),
    setLocal: (key, value, done) =>
      fromPromise(
        writeLocal('insert or replace into local_storage (key, value) values (?, ?)', key, value),
        done,
      ),
    removeLocal: (key, done) =>
      fromPromise(writeLocal('delete from local_storage where key = ?', key), done),
    getDeletedRecords: (_table, done) => done({ value: [] }),
    destroyDeletedRecords: unsupported,
    unsafeResetDatabase: unsupported,
    unsafeExecute: unsupported,
    unsafeLoadFromSync: unsupported,
    provideSyncJson: unsupported,
  };
}

/** The name under which live queries follow one local value. */
export function localSource(key: string): string {
  return `local:${key}`;
}
