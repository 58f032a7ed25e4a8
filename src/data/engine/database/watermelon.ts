import { appSchema, Database, Model, Q, tableSchema } from '@nozbe/watermelondb';
import type { DatabaseAdapter } from '@nozbe/watermelondb/adapters/type';
import { synchronize } from '@nozbe/watermelondb/sync';

import type { SqlConnection, SqlRow } from '@/platform/database/sql-connection';

import { encodeRow, type Fields } from '../schema/codec';
import type { TableName } from '../schema/rows';
import type { Schema } from '../schema/schema';
import { createAdapter } from './adapter';

export type PendingRows = Map<TableName, Map<string, { row: Fields; isNew: boolean }>>;

/** Whole rows as SQLite holds them, without WatermelonDB's bookkeeping. */
export type BatchRows = [TableName, SqlRow[]][];

/** Gives the row to keep. In `merged`, each column edited here has won over the incoming row. */
export type Resolver = (table: TableName, local: Fields, remote: Fields, merged: Fields) => Fields;

/** Writes records through WatermelonDB, which marks their changed columns and merges by them. */
export class Watermelon {
  private readonly schema: Schema;
  private readonly adapter: DatabaseAdapter;
  private readonly modelClasses: (typeof Model)[];

  constructor(connection: SqlConnection, schema: Schema) {
    const tables = schema.tableNames.map((name) =>
      tableSchema({
        name,
        columns: schema.columnsOf(name).map(({ sqlName, storage, optional }) => ({
          name: sqlName,
          type: storage === 'json' ? 'string' : storage,
          isOptional: optional,
        })),
      }),
    );
    this.schema = schema;
    this.adapter = createAdapter(connection, appSchema({ version: schema.version, tables }));
    this.modelClasses = schema.tableNames.map(
      (name) =>
        class extends Model {
          static override table: string = name;
        },
    );
  }

  /** Sends the rows as one batch. */
  async write(pending: PendingRows): Promise<void> {
    const database = this.open();
    await database.write(async () => {
      const stored: [Model, Fields][] = [];
      const created: [TableName, Fields][] = [];
      for (const [table, rows] of pending) {
        const raw = (id: string): Fields =>
          encodeRow(this.schema.columnsOf(table), rows.get(id)?.row ?? {});
        const ids: string[] = [];
        for (const [id, { isNew }] of rows) {
          if (isNew) {
            created.push([table, raw(id)]);
          } else {
            ids.push(id);
          }
        }
        const byId = ids.length > 0 && database.get(table).query(Q.where('id', Q.oneOf(ids)));
        for (const record of byId ? await byId.fetch() : []) {
          stored.push([record, raw(record.id)]);
        }
      }
      // WatermelonDB wants records prepared and batched with no wait in between.
      const updates = stored.map(([record, { id: _id, ...raw }]) =>
        record.prepareUpdate(() => {
          for (const [column, value] of Object.entries(raw)) {
            record._setRaw(column, value as string);
          }
        }),
      );
      await database.batch([
        ...created.map(([table, raw]) => database.get(table).prepareCreateFromDirtyRaw(raw)),
        ...updates,
      ]);
    });
  }

  async merge(rows: BatchRows, sequence: number, resolve: Resolver): Promise<void> {
    const changes = Object.fromEntries(
      rows.map(([table, updated]) => [table, { created: [], updated, deleted: [] }]),
    );
    await synchronize({
      database: this.open(),
      sendCreatedAsUpdated: true,
      pullChanges: async () => ({ changes, timestamp: sequence }),
      conflictResolver: (table, ...copies) => resolve(table as TableName, ...copies),
    });
  }

  /** A `Database` keeps every record it has touched, even after a failed write, so each use has its own. */
  private open(): Database {
    return new Database({ adapter: this.adapter, modelClasses: this.modelClasses });
  }
}
