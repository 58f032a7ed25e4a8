import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { File } from 'expo-file-system';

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

interface FakeDatabase {
  bytes(): Promise<Uint8Array>;
  /** What the file holds once it is closed. */
  replacement?: Uint8Array;
}

/** The part of expo-sqlite that the app uses, on real SQLite files. */
export const expoSqlite = {
  async backupDatabaseAsync(databases: Record<'sourceDatabase' | 'destDatabase', FakeDatabase>) {
    databases.destDatabase.replacement = await databases.sourceDatabase.bytes();
  },
  /** A database in a named directory is also a file of Jest's expo-file-system. */
  async openDatabaseAsync(name: string, _options?: object, directory?: string) {
    const path = name === ':memory:' ? name : databasePath(name);
    const file = directory ? new File(directory, name) : null;
    if (file?.exists) {
      writeFileSync(path, await file.bytes());
    }
    const connection = openNodeConnection(path);
    return {
      execAsync: connection.exec,
      async bytes() {
        await connection.exec('pragma wal_checkpoint(truncate)');
        return readFileSync(path);
      },
      async closeAsync(this: FakeDatabase) {
        await connection.close();
        if (this.replacement) {
          writeFileSync(path, this.replacement);
          file?.write(new Uint8Array(this.replacement));
        }
      },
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
