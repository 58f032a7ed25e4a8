import type { SqlConnection } from '@/platform/database/sql-connection';

export const READ_LOCAL = 'select value from local_storage where key = ?';

export async function writeLocal(
  connection: SqlConnection,
  key: string,
  value: string,
): Promise<void> {
  await connection.query('insert or replace into local_storage values (?, ?)', [key, value]);
}
