import type { SqlConnection } from '@/platform/database/sql-connection';

import { CLOCKS, CLOCKS_OF_UNSENT } from '../schema/clocks';
import { toSqlRow } from '../schema/codec';
import type { TableName } from '../schema/rows';
import type { Schema } from '../schema/schema';
import { builtDerived, dropDerived } from './derived';
import { READ_LOCAL, writeLocal } from './local-values';
import { inTransaction } from './transaction';
import { updateRows } from './write-rows';

/** The file was written by a version of the app that this one cannot read. It is left untouched. */
export class UnknownSchemaError extends Error {}

/** The local value that holds the oldest version whose rows the areas have yet to look over. */
export const UPGRADED_FROM_KEY = 'upgraded-from';

const ROWS_PER_STEP = 3000;

// Numeric affinity stores whole numbers as integers, however a platform binds them.
const AFFINITY = { string: 'text', json: 'text', number: 'numeric', boolean: 'numeric' };

const OWN_TABLES = `
  create table "local_storage" ("key" varchar(16) primary key not null, "value" text not null);
  create table derived (name text primary key, sql text);`;

function definitionOf(schema: Schema, table: TableName): string {
  const columns = schema
    .columnsOf(table)
    .map(({ sqlName, storage }) => `"${sqlName}" ${AFFINITY[storage]}`);
  return `(id text primary key, _status text, _changed text, ${CLOCKS} text, ${columns.join(', ')})`;
}

/** Copies the rows into a table made as a new database's is, so that the two cannot differ. */
async function rebuild(connection: SqlConnection, schema: Schema, table: TableName): Promise<void> {
  const held = await connection.query('select name from pragma_table_info(?)', [table]);
  const values = new Map(held.map(({ name }) => [String(name), `"${name}"`]));
  const newFlags = schema
    .columnsOf(table)
    .filter(({ storage, sqlName }) => storage === 'boolean' && !values.has(sqlName));
  newFlags.forEach(({ sqlName }) => values.set(sqlName, '0'));
  values.set(CLOCKS, values.get(CLOCKS) ?? CLOCKS_OF_UNSENT);
  await connection.exec(`
    alter table "${table}" rename to outgrown;
    create table "${table}" ${definitionOf(schema, table)};
    insert into "${table}" (${[...values.keys()].map((name) => `"${name}"`).join()})
      select ${[...values.values()].join()} from outgrown order by rowid;
    drop table outgrown;`);
}

/** Every device takes the same steps, so the rows keep their revisions and are not sent again. */
async function upgradeRows(
  connection: SqlConnection,
  schema: Schema,
  table: TableName,
  fromVersion: number,
): Promise<void> {
  const declared = schema.columnsOf(table);
  const columns = declared.map(({ sqlName }) => sqlName);
  for (let after: unknown = 0; after !== undefined;) {
    const page = await connection.query(
      `select rowid, * from "${table}" where rowid > ? order by rowid limit ${ROWS_PER_STEP}`,
      [Number(after)],
    );
    const rows = page.flatMap((old) => {
      const row = toSqlRow(
        declared,
        schema.upgraded(table, fromVersion, schema.decode(table, old)),
      );
      return columns.some((name) => row[name] !== old[name]) ? [row] : [];
    });
    await updateRows(connection, { table, columns, rows });
    after = page.at(-1)?.rowid;
  }
}

async function upgrade(
  connection: SqlConnection,
  schema: Schema,
  fromVersion: number,
): Promise<void> {
  const stored = await connection.query(
    "select name, sql from sqlite_master where type = 'table'",
    [],
  );
  const definitions = new Map(stored.map(({ name, sql }) => [name, String(sql)]));
  const outgrown = schema.tableNames.filter(
    (table) => definitions.get(table)?.endsWith(definitionOf(schema, table)) === false,
  );
  for (const { name, sql } of await builtDerived(connection)) {
    const isOutdated = !schema.derived.some((wanted) => wanted.sql === sql);
    const sources = schema.sourcesOf(sql);
    if (isOutdated || outgrown.some((table) => sources.includes(table))) {
      await dropDerived(connection, name);
    }
  }
  for (const table of schema.tableNames) {
    if (!definitions.has(table)) {
      await connection.exec(`create table "${table}" ${definitionOf(schema, table)}`);
    } else if (outgrown.includes(table)) {
      await rebuild(connection, schema, table);
    }
    if (schema.stepsAfter(table, fromVersion).length > 0) {
      await upgradeRows(connection, schema, table, fromVersion);
    }
  }
}

/** Makes a new database, or brings an older one to this schema. One transaction holds all of it. */
export async function migrate(
  connection: SqlConnection,
  schema: Schema,
  beforeUpgrade?: () => Promise<unknown>,
): Promise<void> {
  const [row] = await connection.query('pragma user_version', []);
  const fromVersion = Number(row?.user_version);
  if (fromVersion === schema.version) {
    return;
  }
  if (fromVersion > schema.version) {
    throw new UnknownSchemaError(`Schema ${fromVersion} is newer than ${schema.version}`);
  }
  if (fromVersion > 0) {
    await beforeUpgrade?.();
  }
  await inTransaction(connection, async () => {
    if (fromVersion === 0) {
      const tables = schema.tableNames.map(
        (table) => `create table "${table}" ${definitionOf(schema, table)};`,
      );
      await connection.exec(OWN_TABLES + tables.join(''));
    } else {
      await upgrade(connection, schema, fromVersion);
      const [unfinished] = await connection.query(READ_LOCAL, [UPGRADED_FROM_KEY]);
      const oldest = Number(unfinished?.value) || fromVersion;
      await writeLocal(connection, UPGRADED_FROM_KEY, String(oldest));
      // WatermelonDB made this index beside the key's own, in version 1.
      await connection.exec('drop index if exists local_storage_key_index');
    }
    await connection.exec(`pragma user_version = ${schema.version}`);
  });
}
