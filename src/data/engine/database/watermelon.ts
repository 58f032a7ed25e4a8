import { appSchema, Database, Model, Q, tableSchema } from '@nozbe/watermelondb';
import type { DatabaseAdapter } from '@nozbe/watermelondb/adapters/type';
import { synchronize } from '@nozbe/watermelondb/sync';

import type { SqlConnection, SqlRow } from '@/platform/database/sql-connection';

import {
  type Authorship,
  CLOCKS,
  type Clocks,
  clocksAfter,
  readClocks,
  undoneMaking,
  writeClocks,
} from '../schema/clocks';
import { encodeRow, type Fields, type NamedColumn } from '../schema/codec';
import type { TableName } from '../schema/rows';
import type { Schema } from '../schema/schema';
import { UNDONE } from '../schema/table';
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

/** One action's writes. */
export interface Edition {
  now: number;
  /** The clocks that each row had before them, by table and id. */
  formerClocks: Map<string, Clocks>;
  /** The action that this one takes back whole. */
  undoes?: Edition;
}

function clocksOfNew(columns: NamedColumn[], pending: PendingRow, now: number): Clocks {
  // A row that is made deleted must not lose to a living copy that nobody has touched.
  const changed =
    pending.row.deletedAt === null ? [] : columns.filter(({ key }) => key === 'deletedAt');
  return clocksAfter({}, changed, pending, now);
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
  async write(pending: PendingRows, edition: Edition): Promise<void> {
    const database = this.open();
    await database.write(async () => {
      const stored: [Model, Fields][] = [];
      const created: [TableName, Fields][] = [];
      for (const [table, rows] of pending) {
        const ids: string[] = [];
        for (const [id, row] of rows) {
          if (row.isNew) {
            created.push([table, this.toRaw(table, row, null, edition)]);
          } else {
            ids.push(id);
          }
        }
        const byId = ids.length > 0 && database.get(table).query(Q.where('id', Q.oneOf(ids)));
        for (const record of byId ? await byId.fetch() : []) {
          const row = rows.get(record.id) as PendingRow;
          stored.push([record, this.toRaw(table, row, record._raw, edition)]);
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

  /** The row as WatermelonDB takes it, with the clocks that this write leaves it. */
  private toRaw(
    table: TableName,
    pending: PendingRow,
    stored: Fields | null,
    { now, formerClocks, undoes }: Edition,
  ): Fields {
    const columns = this.schema.columnsOf(table);
    const raw: Fields = encodeRow(columns, pending.row);
    if (!stored) {
      raw[CLOCKS] = writeClocks(clocksOfNew(columns, pending, now), raw);
      return raw;
    }
    const key = `${table} ${String(stored.id)}`;
    const held = readClocks(stored);
    formerClocks.set(key, formerClocks.get(key) ?? held);
    // An edit that is undone before it was sent must not beat another device's.
    const former = stored._status === 'synced' ? undefined : undoes?.formerClocks.get(key);
    const changed = columns.filter((column) =>
      isEdit(column, stored[column.sqlName], raw[column.sqlName]),
    );
    const isAfresh = stored.deleted_at === UNDONE && stored.created_at !== raw.created_at;
    const known = isAfresh ? { ...held, ...undoneMaking(Number(stored.created_at)) } : held;
    raw[CLOCKS] = writeClocks(former ?? clocksAfter(known, changed, pending, now), raw);
    return raw;
  }

  /** A `Database` keeps every record it has touched, even after a failed write, so each use has its own. */
  private open(): Database {
    return new Database({ adapter: this.adapter, modelClasses: this.modelClasses });
  }
}
