import type { SqlValue } from '@/platform/database/sql-connection';

import type { Reader } from './reader';

/**
 * Reads a statement whose one value, `tuples`, is a `json_group_array`. Rows cross from SQLite's
 * thread slowly and one at a time, while one long text crosses at once.
 */
export async function selectTuples<Tuple>(
  db: Reader,
  sql: string,
  args: SqlValue[] = [],
): Promise<Tuple[]> {
  const [row] = await db.all<{ tuples: string }>(sql, args);
  return JSON.parse(row?.tuples ?? '[]') as Tuple[];
}
