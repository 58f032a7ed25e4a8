import * as v from 'valibot';

import { instantRule } from '@/domain/validation';

export interface Column<Value = unknown> {
  storage: 'string' | 'number' | 'boolean' | 'json';
  optional: boolean;
  /** Checked on every write, so forms, capture, import and restore all obey it. */
  rule: v.GenericSchema<unknown, Value>;
}

export function text<Value extends string>(rule: v.GenericSchema<unknown, Value>): Column<Value> {
  return { storage: 'string', optional: false, rule };
}

export function oneOf<const Value extends string>(values: readonly Value[]): Column<Value> {
  return text(v.picklist(values));
}

export function number<Value extends number>(rule: v.GenericSchema<unknown, Value>): Column<Value> {
  return { storage: 'number', optional: false, rule };
}

export function flag(): Column<boolean> {
  return { storage: 'boolean', optional: false, rule: v.optional(v.boolean(), false) };
}

export function json<Value>(rule: v.GenericSchema<unknown, Value>): Column<Value> {
  return { storage: 'json', optional: false, rule };
}

export function optional<Value>(column: Column<Value>): Column<Value | null> {
  return { ...column, optional: true, rule: v.optional(v.nullable(column.rule), null) };
}

/** Every table has these. `updatedAt` rises with each write, so it also serves as a revision. */
export const STAMP_COLUMNS = {
  createdAt: number(instantRule),
  updatedAt: number(instantRule),
  deletedAt: optional(number(instantRule)),
};

/** Selects the rows that this device has made or changed since it last synced. Indexed. */
export const UNSYNCED = "_status in ('created', 'updated')";

/** Columns are camelCase here and snake_case in SQL. */
export interface Table<Columns extends Record<string, Column> = Record<string, Column>> {
  columns: Columns;
  /** By name: what follows `create index … on table`, such as `(day) where deleted_at is null`. */
  indexes?: Record<string, string>;
  /** Columns that only make sense together, and so come from one device when edits meet. */
  mergeTogether?: string[][];
}

export function table<Columns extends Record<string, Column>>(
  columns: Columns,
  options: { indexes?: Table['indexes']; mergeTogether?: (keyof Columns & string)[][] } = {},
): Table<Columns> {
  return { columns, ...options };
}

export type ValuesOf<Columns> = {
  [Name in keyof Columns]: Columns[Name] extends Column<infer Value> ? Value : never;
};

/**
 * Something computed from the records and kept only on this device: an index, or a table of sums
 * that triggers keep in step. It is built again whenever its SQL changes.
 */
export interface Derived {
  /** Every object that `sql` creates has this name, or starts with it and two underscores. */
  name: string;
  /** A live query that reads it runs again when one of these tables is written. */
  sources: string[];
  sql: string;
}
