export type SqlValue = string | number | null;
export type SqlRow = Record<string, SqlValue>;

/** One SQLite connection: expo-sqlite in the app, better-sqlite3 in Node. */
export interface SqlConnection {
  /** Runs statements that take no arguments and return nothing. */
  exec(sql: string): Promise<void>;
  /** Runs one statement and returns its rows, if any. */
  query(sql: string, args: SqlValue[]): Promise<SqlRow[]>;
  close(): Promise<void>;
}
