import type { AppSchema } from '@nozbe/watermelondb';
import {
  encodeMigrationSteps,
  encodeSchema,
} from '@nozbe/watermelondb/adapters/sqlite/encodeSchema';
import type { SchemaMigrations } from '@nozbe/watermelondb/Schema/migrations';
import { stepsForMigration } from '@nozbe/watermelondb/Schema/migrations/stepsForMigration';

import type { SqlConnection } from '@/platform/database/sql-connection';

import { TABLE_NAMES, TABLES } from '../schema/rows';
import { type Derived, UNSYNCED } from '../schema/table';
import { DERIVED } from './derived';
import { inTransaction } from './transaction';

/** The file was written by a version of the app that this one cannot read. It is left untouched. */
export class UnknownSchemaError extends Error {}

export async function migrate(
  connection: SqlConnection,
  schema: AppSchema,
  migrations: SchemaMigrations,
): Promise<void> {
  const [row] = await connection.query('pragma user_version', []);
  const fromVersion = Number(row?.user_version);
  const toVersion = schema.version;
  if (fromVersion === toVersion) {
    return;
  }
  let sql = `${encodeSchema(schema)}create table derived (name text primary key, sql text);`;
  if (fromVersion > 0) {
    const steps =
      fromVersion < toVersion && stepsForMigration({ migrations, fromVersion, toVersion });
    if (!steps) {
      throw new UnknownSchemaError(`No migration from schema ${fromVersion} to ${toVersion}`);
    }
    sql = encodeMigrationSteps(steps);
  }
  await inTransaction(connection, () =>
    connection.exec(`${sql};pragma user_version = ${toVersion}`),
  );
}

function indexes(): Derived[] {
  return TABLE_NAMES.flatMap((table) =>
    Object.entries({ ...TABLES[table].indexes, status: `(_status) where ${UNSYNCED}` }).map(
      ([suffix, definition]) => {
        const name = `${table}_by_${suffix}`;
        return { name, sources: [table], sql: `create index ${name} on "${table}" ${definition}` };
      },
    ),
  );
}

async function dropDerived(connection: SqlConnection, name: string): Promise<void> {
  const objects = await connection.query(
    "select type, name from sqlite_master where name = ? or name glob (? || '__*')",
    [name, name],
  );
  await connection.exec(
    objects.map((object) => `drop ${object.type} if exists "${object.name}";`).join(''),
  );
  await connection.query('delete from derived where name = ?', [name]);
}

/** Builds the indexes and sums that are missing or were made by other SQL, and drops the rest. */
export async function buildDerived(connection: SqlConnection): Promise<void> {
  const wanted = [...indexes(), ...DERIVED];
  const built = await connection.query('select name, sql from derived', []);
  const outdated = built.filter(({ sql }) => !wanted.some((derived) => derived.sql === sql));
  const missing = wanted.filter(({ sql }) => !built.some((derived) => derived.sql === sql));
  if (outdated.length + missing.length === 0) {
    return;
  }
  await inTransaction(connection, async () => {
    for (const { name } of outdated) {
      await dropDerived(connection, String(name));
    }
    for (const { name, sql } of missing) {
      await connection.exec(sql);
      await connection.query('insert into derived values (?, ?)', [name, sql]);
    }
  });
}
