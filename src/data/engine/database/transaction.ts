import type { SqlConnection } from '@/platform/database/sql-connection';

export async function inTransaction<Value>(
  connection: SqlConnection,
  work: () => Promise<Value>,
): Promise<Value> {
  await connection.exec('begin immediate');
  try {
    const value = await work();
    await connection.exec('commit');
    return value;
  } catch (error) {
    // After a full disk SQLite has rolled back by itself, and a second rollback is an error.
    await connection.exec('rollback').catch(() => undefined);
    throw error;
  }
}

/** Takes back whatever `work` wrote. */
export async function inTrial<Value>(
  connection: SqlConnection,
  work: () => Promise<Value>,
): Promise<Value> {
  await connection.exec('begin immediate');
  try {
    return await work();
  } finally {
    await connection.exec('rollback');
  }
}
