import { openDatabaseAsync, type SQLiteDatabase, type SQLiteStatement } from 'expo-sqlite';

import type { SqlConnection, SqlRow } from './sql-connection';
import { claimStorage, JOURNAL_PRAGMAS } from './storage';
import { making, using } from './turns';

const MAX_IDLE_STATEMENTS = 200;
const MAX_IDLE_COPIES = 8;
// It fills only as pages are read. With the usual 2 MB, a search or a restore reads each many times.
const PAGE_CACHE_KILOBYTES = 24_000;

export interface DeviceConnection extends SqlConnection {
  database: SQLiteDatabase;
}

function finalize(statements: SQLiteStatement[]): Promise<unknown> {
  return Promise.all(statements.map((statement) => using(() => statement.finalizeAsync())));
}

/** `onWaiting` is called if another browser tab holds the database; opening resumes when it closes. */
export async function openConnection(
  name: string,
  onWaiting: () => void,
): Promise<DeviceConnection> {
  await claimStorage(onWaiting);
  return connectTo(await making(() => openDatabaseAsync(name)));
}

export async function connectTo(database: SQLiteDatabase): Promise<DeviceConnection> {
  try {
    await database.execAsync(`pragma cache_size = -${PAGE_CACHE_KILOBYTES}; ${JOURNAL_PRAGMAS}`);
  } catch (error) {
    // On a phone, a damaged file that stayed open could not be deleted.
    await database.closeAsync();
    throw error;
  }
  // Preparing and finalising each cost a trip to SQLite's thread, so statements are reused.
  // One in use is out of the map, which keeps two concurrent queries off the same cursor.
  const idle = new Map<string, SQLiteStatement[]>();

  async function release(sql: string, statement: SQLiteStatement): Promise<void> {
    const copies = idle.get(sql) ?? [];
    if (copies.length >= MAX_IDLE_COPIES) {
      await finalize([statement]);
      return;
    }
    // Added afresh, so that the first key is the least recently used.
    idle.delete(sql);
    idle.set(sql, [...copies, statement]);
    const [oldest] = idle;
    if (oldest && idle.size > MAX_IDLE_STATEMENTS) {
      idle.delete(oldest[0]);
      await finalize(oldest[1]);
    }
  }

  return {
    database,
    exec: (sql) => using(() => database.execAsync(sql)),
    async query(sql, args) {
      const statement = idle.get(sql)?.pop() ?? (await making(() => database.prepareAsync(sql)));
      let rows: SqlRow[];
      try {
        rows = await using(async () => (await statement.executeAsync<SqlRow>(args)).getAllAsync());
      } catch (error) {
        // Finalising a failed statement reports the same failure again.
        await finalize([statement]).catch(() => undefined);
        throw error;
      }
      await release(sql, statement);
      return rows;
    },
    async close() {
      await finalize([...idle.values()].flat());
      idle.clear();
      await database.closeAsync();
    },
  };
}
