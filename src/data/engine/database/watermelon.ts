import { appSchema, Database, Model, Q, tableSchema } from '@nozbe/watermelondb';
import type { DatabaseAdapter } from '@nozbe/watermelondb/adapters/type';
import { synchronize } from '@nozbe/watermelondb/sync';

import type { SqlConnection, SqlRow } from '@/platform/database/sql-connection';

import { type Authorship, CLOCKS, clocksAfter, readClocks, writeClocks } from '../schema/clocks';
import { encodeRow, type Fields, type NamedColumn } from '../schema/codec';
import type { TableName } from '../schema/rows';
import type { Schema } from '../schema/schema';
import { createAdapter } from './adapter';

interface PendingRow extends Authorship {
  row: Fields;
  isNew: boolean;
}

export type PendingRows = Map<TableName, Map<string, PendingRow>>;

/** Whole rows as SQLite holds them, without WatermelonDB's bookkeeping. */
export type BatchRows = [TableName, SqlRow[]][];

/** Gives the row to keep. */
export type Resolver = (table: TableName, local: Fields, remote: Fields) => Fields;

function isEdit({ key, signFollows }: NamedColumn, before: unknown, after: unknown): boolean {
  const isTurned = signFollows && before === -Number(after);
  return before !== after && key !== 'updatedAt' && !isTurned;
}

/** The row as WatermelonDB takes it, with the clocks that this write leaves it. */
function clockedRaw(
  columns: NamedColumn[],
  pending: PendingRow,
  stored: Fields | null,
  now: number,
): Fields {
  const raw: Fields = encodeRow(columns, pending.row);
  // A row that is made deleted must not lose to a living copy that nobody has touched.
  const changed = columns.filter((column) =>
    stored
      ? isEdit(column, stored[column.sqlName], raw[column.sqlName])
      : column.key === 'deletedAt' && raw.deleted_at !== null,
  );
  raw[CLOCKS] = writeClocks(
    clocksAfter(stored ? readClocks(stored) : {}, changed, pending, now),
    raw,
  );
  return raw;
}

/** Writes and merges records through WatermelonDB, which marks those that have yet to be sent. */
export class Watermelon {
  private readonly schema: Schema;
  private readonly adapter: DatabaseAdapter;
  private readonly modelClasses: (typeof Model)[];

  constructor(connection: SqlConnection, schema: Schema) {
    const tables = schema.tableNames.map((name) =>
      tableSchema({
        name,
        columns: [
          { name: CLOCKS, type: 'string', isOptional: true },
          ...schema.columnsOf(name).map(({ sqlName, storage, optional }) => ({
            name: sqlName,
            type: storage === 'json' ? 'string' : storage,
            isOptional: optional,
          })),
        ],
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
  async write(pending: PendingRows, now: number): Promise<void> {
    const database = this.open();
    await database.write(async () => {
      const stored: [Model, Fields][] = [];
      const created: [TableName, Fields][] = [];
      for (const [table, rows] of pending) {
        const raw = (id: string, held: Fields | null): Fields =>
          clockedRaw(this.schema.columnsOf(table), rows.get(id) as PendingRow, held, now);
        const ids: string[] = [];
        for (const [id, { isNew }] of rows) {
          if (isNew) {
            created.push([table, raw(id, null)]);
          } else {
            ids.push(id);
          }
        }
        const byId = ids.length > 0 && database.get(table).query(Q.where('id', Q.oneOf(ids)));
        for (const record of byId ? await byId.fetch() : []) {
          stored.push([record, raw(record.id, record._raw)]);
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

  async merge(rows: BatchRows, resolve: Resolver): Promise<void> {
    const changes = Object.fromEntries(
      rows.map(([table, updated]) => [table, { created: [], updated, deleted: [] }]),
    );
    await synchronize({
      database: this.open(),
      sendCreatedAsUpdated: true,
      // Sync keeps its own position, which can go back. WatermelonDB's must not.
      pullChanges: async () => ({ changes, timestamp: Number.MAX_SAFE_INTEGER }),
      conflictResolver: (table, local, remote) => resolve(table as TableName, local, remote),
    });
  }

  /** A `Database` keeps every record it has touched, even after a failed write, so each use has its own. */
  private open(): Database {
    return new Database({ adapter: this.adapter, modelClasses: this.modelClasses });
  }
}
