import type { SqlConnection, SqlRow, SqlValue } from '@/platform/database/sql-connection';

import { localSource } from '../database/adapter';
import { sourcesOf } from '../database/derived';

const MAX_STATEMENTS = 150;
const MAX_KEPT_CHARACTERS = 100_000;
const CHARACTERS_A_VALUE = 16;

interface Entry {
  /** Any word of the statement may name a table, so none that it reads is missed. */
  sources: Set<string>;
  rows: Promise<SqlRow[]>;
}

function isLarge(rows: SqlRow[]): boolean {
  let characters = 0;
  return rows.some((row) => {
    for (const value of Object.values(row)) {
      characters += typeof value === 'string' ? value.length : CHARACTERS_A_VALUE;
    }
    return characters > MAX_KEPT_CHARACTERS;
  });
}

/**
 * Remembers the rows of recent SELECTs until one of their tables is written. Screens share most of
 * their statements, and a save changes few of them, so most trips to SQLite's thread are spared.
 */
export class StatementCache implements Pick<SqlConnection, 'query'> {
  private readonly connection: SqlConnection;
  private readonly entries = new Map<string, Entry>();

  constructor(connection: SqlConnection) {
    this.connection = connection;
  }

  async query(sql: string, args: SqlValue[]): Promise<SqlRow[]> {
    const key = sql + JSON.stringify(args);
    const entry = this.entries.get(key) ?? this.start(key, sql, args);
    // A map keeps its keys in the order they were added, so the first is the least recently used.
    this.entries.delete(key);
    this.entries.set(key, entry);
    const [oldest] = this.entries.keys();
    if (oldest && this.entries.size > MAX_STATEMENTS) {
      this.entries.delete(oldest);
    }
    return (await entry.rows).map((row) => ({ ...row }));
  }

  forget(written: ReadonlySet<string>): void {
    const names = [...written].map((source) =>
      source.startsWith(localSource('')) ? 'local_storage' : source,
    );
    for (const [key, { sources }] of this.entries) {
      if (names.some((name) => sources.has(name))) {
        this.entries.delete(key);
      }
    }
  }

  private start(key: string, sql: string, args: SqlValue[]): Entry {
    const rows = this.connection.query(sql, args);
    const drop = (): boolean => this.entries.delete(key);
    rows.then((found) => isLarge(found) && drop(), drop);
    return { rows, sources: new Set([...new Set(sql.match(/\w+/g))].flatMap(sourcesOf)) };
  }
}
