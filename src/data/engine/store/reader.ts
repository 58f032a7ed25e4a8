import * as v from 'valibot';

import type { Day } from '@/domain/calendar/days';
import { byId } from '@/domain/collections';
import type { Plan } from '@/domain/plans/limits';
import { refuseField } from '@/domain/refusal';
import type { Settings } from '@/domain/settings';
import type { SqlConnection, SqlRow, SqlValue } from '@/platform/database/sql-connection';

import { localSource } from '../database/adapter';
import { sourcesOf } from '../database/derived';
import { decodeRow } from '../schema/codec';
import type { Row, TableName } from '../schema/rows';
import { IN_LIST } from './lists';

/** What every query and action may depend on. When any of it changes, live queries run again. */
export interface Context {
  today: Day;
  settings: Settings;
  plan: Plan;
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
  /** Milliseconds since 1970, fixed for this read or write. */
  readonly now: number;
  readonly sources = new Set<string>();
  protected readonly connection: Pick<SqlConnection, 'query'>;

  constructor(connection: Pick<SqlConnection, 'query'>, context: Context, now: number) {
    this.connection = connection;
    this.today = context.today;
    this.settings = context.settings;
    this.plan = context.plan;
    this.now = now;
  }

  /** Any SELECT; result columns come back in camelCase. Name each table after FROM or JOIN. */
  async all<Result>(sql: string, args: SqlValue[] = []): Promise<Result[]> {
    return camelCaseKeys(await this.raw(sql, args)) as Result[];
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
    return (await this.raw(sql, [...args, limit])).map((raw) => decodeRow(table, raw));
  }

  async findEvenDeleted<Name extends TableName>(
    table: Name,
    id: string,
  ): Promise<Row<Name> | null> {
    this.sources.add(table);
    const [raw] = await this.connection.query(`select * from ${table} where id = ?`, [id]);
    return raw ? decodeRow(table, raw) : null;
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
    this.sources.add(localSource(key));
    const [row] = await this.connection.query('select value from local_storage where key = ?', [
      key,
    ]);
    return v.parse(rule, row ? JSON.parse(String(row.value)) : undefined);
  }

  /** Like `all`, with the columns named as in SQL. */
  raw(sql: string, args: SqlValue[]): Promise<SqlRow[]> {
    for (const [, name = ''] of sql.matchAll(/\b(?:from|join)\s+"?(\w+)/gi)) {
      for (const source of sourcesOf(name)) {
        this.sources.add(source);
      }
    }
    return this.connection.query(sql, args);
  }
}
