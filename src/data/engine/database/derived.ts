import type { SqlConnection } from '@/platform/database/sql-connection';

import type { Schema } from '../schema/schema';
import { inTransaction } from './transaction';

interface Built {
  name: string;
  sql: string;
}

export async function builtDerived(connection: SqlConnection): Promise<Built[]> {
  return (await connection.query('select name, sql from derived', [])) as unknown as Built[];
}

export async function dropDerived(connection: SqlConnection, name: string): Promise<void> {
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
export async function buildDerived(connection: SqlConnection, { derived }: Schema): Promise<void> {
  const built = await builtDerived(connection);
  const outdated = built.filter(({ sql }) => !derived.some((wanted) => wanted.sql === sql));
  const missing = derived.filter(({ sql }) => !built.some((held) => held.sql === sql));
  if (outdated.length + missing.length === 0) {
    return;
  }
  await inTransaction(connection, async () => {
    for (const { name } of outdated) {
      await dropDerived(connection, name);
    }
    for (const { name, sql } of missing) {
      await connection.exec(sql);
      await connection.query('insert into derived values (?, ?)', [name, sql]);
    }
  });
}
