import type { AppSchema } from '@nozbe/watermelondb';
import type { BatchOperation, DatabaseAdapter } from '@nozbe/watermelondb/adapters/type';
import type { SerializedQuery } from '@nozbe/watermelondb/Query';
import { type RawRecord, sanitizedRaw } from '@nozbe/watermelondb/RawRecord';

import type { SqlConnection } from '@/platform/database/sql-connection';

import { IN_LIST } from './lists';
import { READ_LOCAL, writeLocal } from './local-values';
import { insertRows, updateRows } from './write-rows';

function unsupported(): never {
  throw new Error('WatermelonDB only fetches rows by id, and creates and updates them');
}

function answer<Value>(
  work: Promise<Value>,
  done: (result: { value: Value } | { error: Error }) => void,
): void {
  work.then(
    (value) => done({ value }),
    (error: Error) => done({ error }),
  );
}

function listedIds({ description }: SerializedQuery): unknown[] {
  const [only, ...others] = description.where.filter(
    (clause) => clause.type !== 'where' || clause.left !== '_status',
  );
  if (only?.type !== 'where' || only.left !== 'id' || others.length > 0) {
    unsupported();
  }
  const { operator, right } = only.comparison;
  return operator === 'oneOf' && 'values' in right ? right.values : unsupported();
}

/**
 * Runs WatermelonDB on a plain SQLite connection. Its own adapters lose writes on the web and wipe
 * the file when a migration is missing. The store opens the transaction around every use.
 */
export function createAdapter(connection: SqlConnection, schema: AppSchema): DatabaseAdapter {
  async function recordsOf(query: SerializedQuery): Promise<RawRecord[]> {
    const table = schema.tables[query.table] ?? unsupported();
    const rows = await connection.query(`select * from "${table.name}" where id ${IN_LIST}`, [
      JSON.stringify(listedIds(query)),
    ]);
    return rows.map((row) => sanitizedRaw(row, table));
  }

  async function batch(operations: BatchOperation[]): Promise<void> {
    const tables = new Map<string, Record<'create' | 'update', RawRecord[]>>();
    for (const [kind, table, raw] of operations) {
      const rows = tables.get(table) ?? { create: [], update: [] };
      tables.set(table, rows);
      rows[kind === 'create' || kind === 'update' ? kind : unsupported()].push(raw as RawRecord);
    }
    for (const [table, { create, update }] of tables) {
      const columns = ['_status', '_changed', ...Object.keys(schema.tables[table]?.columns ?? {})];
      await insertRows(connection, { table, columns, rows: create });
      await updateRows(connection, { table, columns, rows: update });
    }
  }

  async function getLocal(key: string): Promise<string | undefined> {
    const [row] = await connection.query(READ_LOCAL, [key]);
    return row?.value as string | undefined;
  }

  return {
    schema,
    dbName: 'app',
    query: (query, done) => answer(recordsOf(query), done),
    batch: (operations, done) => answer(batch(operations), done),
    getLocal: (key, done) => answer(getLocal(key), done),
    setLocal: (key, value, done) => answer(writeLocal(connection, key, value), done),
    getDeletedRecords: (_table, done) => done({ value: [] }),
    find: unsupported,
    queryIds: unsupported,
    unsafeQueryRaw: unsupported,
    count: unsupported,
    removeLocal: unsupported,
    destroyDeletedRecords: unsupported,
    unsafeResetDatabase: unsupported,
    unsafeExecute: unsupported,
    unsafeLoadFromSync: unsupported,
    provideSyncJson: unsupported,
  };
}
