import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { openNodeConnection } from '@/data/testing/node-connection';
import type { SqlValue } from '@/platform/database/sql-connection';

let folder: string | undefined;

export function databasePath(name: string): string {
  folder ??= mkdtempSync(join(tmpdir(), 'phone-'));
  return join(folder, name);
}

export function eraseDatabases(): void {
  if (folder) {
    rmSync(folder, { recursive: true });
  }
  folder = undefined;
}

/** The part of expo-sqlite that the app uses, on real SQLite files. */
export const expoSqlite = {
  async openDatabaseAsync(name: string) {
    const connection = openNodeConnection(name === ':memory:' ? name : databasePath(name));
    return {
      execAsync: connection.exec,
      closeAsync: connection.close,
      prepareAsync: async (sql: string) => ({
        async executeAsync(args: SqlValue[]) {
          const rows = await connection.query(sql, args);
          return { getAllAsync: async () => rows };
        },
        finalizeAsync: async () => undefined,
      }),
    };
  },
  async deleteDatabaseAsync(name: string) {
    rmSync(databasePath(name));
  },
};
