import * as v from 'valibot';

import type { Day } from '@/domain/calendar/days';
import { byId } from '@/domain/collections';
import type { Plan } from '@/domain/plans/limits';
import { refuseField } from '@/domain/refusal';
import type { Settings } from '@/domain/settings';
import type { SqlConnection, SqlRow, SqlValue } from '@/platform/database/sql-connection';

import { IN_LIST } from '../database/lists';
import { READ_LOCAL } from '../database/local-values';
import { sqlNameOf } from '../schema/codec';
import type { Row, TableName } from '../schema/rows';
import type { Schema } from '../schema/schema';
import type { Area } from './area';
import { idOf, type KeptResults } from './kept-results';
import { localSource } from './staleness';

const MAX_KEPT_CHARACTERS = 100_000;
const CHARACTERS_A_VALUE = 16;

/** What every query and action may depend on. When any of it changes, live queries run again. */
export interface Context {
  today: Day;
  settings: Settings;
  plan: Plan;
  /** The device's, such as `MX`. It changes words only, never what is stored. */
  region: string | null;
}

/** A value that stays on this device: never exported or synced. Its rule needs a fallback. */
export interface Local<Value> {
  key: string;
  rule: v.GenericSchema<unknown, Value>;
}

export interface Selection {
  where?: string;
  args?: SqlValue[];
  orderBy?: string;
  limit?: number;
  withDeleted?: boolean;
}

export type Query<Args extends unknown[], Value> = (db: Reader, ...args: Args) => Promise<Value>;

export interface ReaderServices {
  connection: SqlConnection;
  schema: Schema;
  areas: readonly Area[];
  /** Without it, everything is read afresh. */
  kept?: KeptResults;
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

function camelCaseKeys(rows: SqlRow[]): SqlRow[] {
  const names = Object.keys(rows[0] ?? {});
  if (!names.some((name) => name.includes('_'))) {
    return rows;
  }
  const keys = names.map((name) =>
    name.replace(/_([a-z])/g, (_, letter: string) => letter.toUpperCase()),
  );
  return rows.map((row) =>
    Object.fromEntries(names.map((name, index) => [keys[index], row[name]])),
  );
}

/** Reads one consistent state of the database, and notes which tables it read. */
export class Reader implements Context {
  readonly today: Day;
  readonly settings: Settings;
  readonly plan: Plan;
  readonly region: string | null;
  /** Milliseconds since 1970, fixed for this read or write. */
  readonly now: number;
  readonly sources = new Set<string>();
  readonly schema: Schema;
  readonly areas: readonly Area[];
  private readonly reading: ReaderServices;

  constructor(services: ReaderServices, context: Context, now: number) {
    this.reading = services;
    this.schema = services.schema;
    this.areas = services.areas;
    this.today = context.today;
    this.settings = context.settings;
    this.plan = context.plan;
    this.region = context.region;
    this.now = now;
  }

  /** Any SELECT; result columns come back in camelCase. */
  async all<Result>(sql: string, args: SqlValue[] = []): Promise<Result[]> {
    return camelCaseKeys(await this.raw(sql, args)) as Result[];
  }

  /**
   * Like `all`, for long results, of which it takes the named columns. Rows cross from SQLite's
   * thread slowly and one at a time, while these cross at once, as one text.
   */
  async many<Result>(
    keys: readonly (keyof Result & string)[],
    sql: string,
    args: SqlValue[] = [],
  ): Promise<Result[]> {
    const columns = keys.map((key) => `"${sqlNameOf(key)}"`).join();
    const rows = await this.packed<unknown[]>(`json_array(${columns})`, sql, args);
    return rows.map((values) => {
      const row: Record<string, unknown> = {};
      for (let at = 0; at < keys.length; at += 1) {
        row[keys[at] as string] = values[at];
      }
      return row as Result;
    });
  }

  /** Like `many`, for the values of one column. */
  values<Value>(key: string, sql: string, args: SqlValue[] = []): Promise<Value[]> {
    return this.packed<Value>(sqlNameOf(key), sql, args);
  }

  /** The first column of the first row, for counts and sums. No row, or NULL, gives 0. */
  async number(sql: string, args: SqlValue[] = []): Promise<number> {
    const [row = {}] = await this.raw(sql, args);
    return Number(Object.values(row)[0] ?? 0);
  }

  /** Whole rows of one table, without the deleted ones unless asked for. */
  async rows<Name extends TableName>(table: Name, selection: Selection = {}): Promise<Row<Name>[]> {
    const { where = '1', args = [], orderBy, limit = -1, withDeleted } = selection;
    const alive = withDeleted ? '' : 'deleted_at is null and';
    const order = orderBy ? `order by ${orderBy}` : '';
    const sql = `select * from ${table} where ${alive} (${where}) ${order} limit ?`;
    return (await this.raw(sql, [...args, limit])).map((raw) => this.schema.decode(table, raw));
  }

  async findEvenDeleted<Name extends TableName>(
    table: Name,
    id: string,
  ): Promise<Row<Name> | null> {
    const [raw] = await this.select(`select * from ${table} where id = ?`, [id], [table]);
    return raw ? this.schema.decode(table, raw) : null;
  }

  async findAllEvenDeleted<Name extends TableName>(
    table: Name,
    ids: string[],
  ): Promise<Map<string, Row<Name>>> {
    const rows = await this.rows(table, {
      where: `id ${IN_LIST}`,
      args: [JSON.stringify(ids)],
      withDeleted: true,
    });
    return byId(rows);
  }

  async find<Name extends TableName>(table: Name, id: string): Promise<Row<Name> | null> {
    const row = await this.findEvenDeleted(table, id);
    return row?.deletedAt === null ? row : null;
  }

  /** Like `find`, but refuses the action, at `field`, when the record is gone. */
  async get<Name extends TableName>(table: Name, id: string, field = 'form'): Promise<Row<Name>> {
    return (await this.find(table, id)) ?? refuseField(field, { code: 'missingRecord' });
  }

  async getLocal<Value>({ key, rule }: Local<Value>): Promise<Value> {
    const [row] = await this.select(READ_LOCAL, [key], [localSource(key)]);
    return v.parse(rule, row ? JSON.parse(String(row.value)) : undefined);
  }

  /** Like `all`, with the columns named as in SQL. */
  raw(sql: string, args: SqlValue[]): Promise<SqlRow[]> {
    return this.select(sql, args);
  }

  /**
   * A costly query's result, kept until it is stale. No row of a dated table after `upTo` may have
   * a part in it. `query` must be a module-level function, and callers must not change the result.
   */
  async keep<Args extends unknown[], Value>(
    upTo: Day,
    query: Query<Args, Value>,
    ...args: Args
  ): Promise<Value> {
    const { kept } = this.reading;
    if (!kept) {
      return query(this, ...args);
    }
    const { today, settings, plan, region } = this;
    const result = kept.get(JSON.stringify([idOf(query), upTo, today, args]), () => {
      const db = new Reader(this.reading, { today, settings, plan, region }, this.now);
      return { upTo, sources: db.sources, value: query(db, ...args) };
    });
    const value = await result.value;
    result.sources.forEach((source) => this.sources.add(source));
    return value;
  }

  private async packed<Value>(value: string, sql: string, args: SqlValue[]): Promise<Value[]> {
    const [row] = await this.raw(`select json_group_array(${value}) as list from (${sql})`, args);
    return JSON.parse(String(row?.list)) as Value[];
  }

  private async select(sql: string, args: SqlValue[], sources?: string[]): Promise<SqlRow[]> {
    const { connection, kept } = this.reading;
    if (!kept) {
      (sources ?? this.schema.sourcesOf(sql)).forEach((source) => this.sources.add(source));
      return connection.query(sql, args);
    }
    const result = kept.get(
      sql + JSON.stringify(args),
      () => ({
        sources: new Set(sources ?? this.schema.sourcesOf(sql)),
        value: connection.query(sql, args),
      }),
      isLarge,
    );
    result.sources.forEach((source) => this.sources.add(source));
    return (await result.value).map((row) => ({ ...row }));
  }
}
