import Sqlite from 'better-sqlite3';

import type { SqlConnection, SqlRow } from '@/platform/database/sql-connection';

/** Real SQLite in Node, for tests, benchmarks and commands. */
export function openNodeConnection(file = ':memory:'): SqlConnection {
  const database = new Sqlite(file);
  const statements = new Map<string, Sqlite.Statement>();
  return {
    async exec(sql) {
      database.exec(sql);
    },
    async query(sql, args) {
      const statement = statements.get(sql) ?? database.prepare(sql);
      statements.set(sql, statement);
      if (statement.reader) {
        return statement.all(args) as SqlRow[];
      }
      statement.run(args);
      return [];
    },
    async close() {
      database.close();
    },
  };
}
