import { Database, Model } from '@nozbe/watermelondb';

import type { SqlConnection } from '@/platform/database/sql-connection';

import { TABLE_NAMES } from '../schema/rows';
import { createAdapter } from './adapter';

export function createWatermelon(
  connection: SqlConnection,
  onWrite: (source: string) => void,
): Database {
  return new Database({
    adapter: createAdapter(connection, onWrite),
    modelClasses: TABLE_NAMES.map(
      (name) =>
        class extends Model {
          static override table: string = name;
        },
    ),
  });
}

/**
 * WatermelonDB keeps every record it has touched, with its edits even when the write failed.
 * Nothing outside a write holds a record, so they are dropped after each batch.
 */
export function forgetRecords(database: Database): void {
  for (const name of TABLE_NAMES) {
    database.get(name)._cache.unsafeClear();
  }
}
