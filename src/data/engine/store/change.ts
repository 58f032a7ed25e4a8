import type { Day } from '@/domain/calendar/days';
import { idRule, validate } from '@/domain/validation';
import type { SqlConnection, SqlRow, SqlValue } from '@/platform/database/sql-connection';

import { writeLocal } from '../database/local-values';
import type { BatchRows, Edition, PendingRows, Resolver, Watermelon } from '../database/watermelon';
import type { Authorship, Clocks } from '../schema/clocks';
import { blankRow, checkFields, encodeValue, type Fields } from '../schema/codec';
import type { NewValues, Patch, Row, TableName } from '../schema/rows';
import { SYNC_STATE } from '../schema/schema';
import { wasUndone } from '../schema/table';
import { type Context, type Local, Reader, type ReaderServices } from './reader';
import { localSource, Writes } from './staleness';

/** A row as it was when the action began (null if new), and as it is now. */
export interface Written<Name extends TableName = TableName> {
  before: Row<Name> | null;
  after: Row<Name>;
}

export type Action<Args extends unknown[], Value> = (
  change: Change,
  ...args: Args
) => Promise<Value>;

export interface ChangeServices extends Omit<ReaderServices, 'kept'> {
  watermelon: Watermelon;
  newId: () => string;
}

function entriesOf<Value>(
  tables: Map<TableName, Map<string, Value>>,
  table: TableName,
): Map<string, Value> {
  const entries = tables.get(table) ?? new Map<string, Value>();
  tables.set(table, entries);
  return entries;
}

/**
 * What an action reads and writes through. Writes gather into one batch, which is sent early only
 * when a SELECT needs to see them. All of it commits together or not at all.
 */
export class Change extends Reader {
  readonly newId: () => string;
  readonly journal = new Map<TableName, Map<string, Written>>();
  readonly writes = new Writes();
  readonly edition: Edition;
  /** False once the journal no longer holds all that was written. */
  isUndoable = true;
  private readonly connection: SqlConnection;
  private readonly watermelon: Watermelon;
  private pending: PendingRows = new Map();
  private sent: Promise<void> = Promise.resolve();
  private isAutomatic = false;

  constructor(services: ChangeServices, context: Context, now: number) {
    super(services, context, now);
    this.connection = services.connection;
    this.watermelon = services.watermelon;
    this.newId = services.newId;
    this.edition = { now, formerClocks: new Map() };
  }

  /** Adds a row. For a fixed id that may exist already, deleted or not, use `put`. */
  insert<Name extends TableName>(
    table: Name,
    values: NewValues<Name>,
    id = this.newId(),
  ): Row<Name> {
    const columns = this.schema.columnsOf(table);
    const row = checkFields(columns, Object.assign(this.newStamps(), values), blankRow(columns));
    row.id = validate(idRule, id);
    return this.stage(table, null, row as Row<Name>);
  }

  /** Makes the row with this id hold these values, creating or reviving it. An undone one starts afresh. */
  async put<Name extends TableName>(
    table: Name,
    id: string,
    values: NewValues<Name>,
  ): Promise<Row<Name>> {
    const row = await this.findEvenDeleted(table, id);
    const blank =
      row &&
      wasUndone(row) &&
      checkFields(this.schema.columnsOf(table), { ...this.newStamps(), ...values });
    const revived = (blank || { deletedAt: null, ...values }) as Patch<Name>;
    const made = row ? this.patch(table, row, revived) : this.insert(table, values, id);
    // An imported row only repeats its file, which another device may have corrected since.
    if (row?.deletedAt !== null && !this.isAutomatic && !(values as Fields).importId) {
      this.attribute(table, id, { said: 'all' });
    }
    return made;
  }

  async update<Name extends TableName>(
    table: Name,
    id: string,
    patch: Patch<Name>,
  ): Promise<Row<Name>> {
    return this.patch(table, await this.get(table, id), patch);
  }

  async remove<Name extends TableName>(table: Name, id: string): Promise<Row<Name>> {
    return this.discard(table, await this.get(table, id));
  }

  /** Adds a deleted row with no content, which keeps a fixed id from being made again. */
  bury(table: TableName, id: string, left: Fields = {}): void {
    const columns = this.schema.columnsOf(table);
    const given = { ...this.newStamps(), deletedAt: this.now, ...left };
    const row = {
      ...blankRow(columns),
      ...checkFields(this.schema.lastingColumns(table), given),
      id: validate(idRule, id),
    };
    this.stage(table, null, row as Row<TableName>);
  }

  /** `remove` for a row that this action has read already. */
  discard<Name extends TableName>(table: Name, row: Row<Name>): Row<Name> {
    return this.patch(table, row, { deletedAt: this.now } as Patch<Name>);
  }

  /** `update` for a row that this action has read already. Changing nothing writes nothing. */
  patch<Name extends TableName>(table: Name, read: Row<Name>, patch: Patch<Name>): Row<Name> {
    const row = this.latest(table, read.id) ?? read;
    const given = this.schema
      .columnsOf(table)
      .filter(({ key }) => (patch as Fields)[key] !== undefined);
    const checked = checkFields(given, patch);
    const changed = given.filter(
      (column) =>
        encodeValue(column, checked[column.key]) !==
        encodeValue(column, (row as Fields)[column.key]),
    );
    if (changed.length === 0) {
      return row;
    }
    const updatedAt = Math.max(this.now, row.updatedAt + 1);
    const patched = this.stage(table, row, { ...row, ...checked, updatedAt });
    const { said = [] } = this.pending.get(table)?.get(row.id) ?? {};
    if (!this.isAutomatic && said !== 'all' && this.journal.get(table)?.get(row.id)?.before) {
      this.attribute(table, row.id, { said: new Set([...said, ...changed.map(({ key }) => key)]) });
    }
    return patched;
  }

  /** Runs what the app does by itself. None of it wins over the user's edit on another device. */
  async automatically<Value>(work: () => Promise<Value>): Promise<Value> {
    const was = this.isAutomatic;
    this.isAutomatic = true;
    try {
      return await work();
    } finally {
      this.isAutomatic = was;
    }
  }

  /** Gives a row that was just written from an export the clocks that it had there. */
  restoreClocks(table: TableName, id: string, brought: Clocks): void {
    this.attribute(table, id, { brought });
  }

  setLocal<Value>({ key }: Local<Value>, value: Value): Promise<void> {
    this.writes.add(localSource(key));
    return writeLocal(this.connection, key, JSON.stringify(value));
  }

  /**
   * Writes by plain SQL, which undo, follow-ups and sync do not see. Whatever was read from a table
   * that it names is stale afterwards, unless `written` says which of them it writes.
   */
  async execute(
    sql: string,
    args: SqlValue[] = [],
    written: string[] = this.schema.namedIn(sql),
  ): Promise<void> {
    written.forEach((source) => this.writes.add(source));
    await this.raw(sql, args);
  }

  /** `execute` for a statement that only marks rows as sent or unsent. */
  markForSync(sql: string, args: SqlValue[] = []): Promise<void> {
    return this.execute(sql, args, [SYNC_STATE]);
  }

  /** Takes in another device's rows. Undo and follow-ups do not see them. */
  async merge(rows: BatchRows, resolve: Resolver): Promise<void> {
    await this.flush();
    rows.forEach(([table]) => this.writes.add(table));
    await this.watermelon.merge(rows, resolve);
  }

  /** The rows of a table that this action has written so far. */
  written<Name extends TableName>(table: Name): Written<Name>[] {
    return [...(this.journal.get(table)?.values() ?? [])] as Written<Name>[];
  }

  /** Sends what has gathered. A long action calls this between chunks so that the screen can draw. */
  flush(): Promise<void> {
    const { pending } = this;
    if (pending.size > 0) {
      this.pending = new Map();
      this.sent = this.sent.then(() => this.watermelon.write(pending, this.edition));
    }
    return this.sent;
  }

  override async findEvenDeleted<Name extends TableName>(
    table: Name,
    id: string,
  ): Promise<Row<Name> | null> {
    return this.latest(table, id) ?? super.findEvenDeleted(table, id);
  }

  override async raw(sql: string, args: SqlValue[]): Promise<SqlRow[]> {
    await this.flush();
    return this.connection.query(sql, args);
  }

  private attribute(table: TableName, id: string, authorship: Authorship): void {
    Object.assign(this.pending.get(table)?.get(id) ?? {}, authorship);
  }

  private newStamps(): Fields {
    return { createdAt: this.now, updatedAt: this.now };
  }

  private latest<Name extends TableName>(table: Name, id: string): Row<Name> | undefined {
    return this.journal.get(table)?.get(id)?.after as Row<Name> | undefined;
  }

  private stage<Name extends TableName>(
    table: Name,
    before: Row<Name> | null,
    after: Row<Name>,
  ): Row<Name> {
    const { datedBy = '' } = this.schema.table(table);
    for (const row of [before ?? after, after] as Fields[]) {
      this.writes.add(table, (row[datedBy] as Day | null) ?? undefined);
    }
    const journal = entriesOf(this.journal, table);
    const earlier = journal.get(after.id);
    journal.set(after.id, { before: earlier ? earlier.before : before, after } as Written);
    const pending = entriesOf(this.pending, table);
    pending.set(after.id, { isNew: before === null, ...pending.get(after.id), row: after });
    return after;
  }
}
