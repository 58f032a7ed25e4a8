import * as v from 'valibot';

import type { Language } from '@/domain/settings';
import { because, instantRule } from '@/domain/validation';

export interface Column<Value = unknown> {
  storage: 'string' | 'number' | 'boolean' | 'json';
  optional: boolean;
  /** Checked on every write, so forms, capture, import, restore and sync all obey it. */
  rule: v.GenericSchema<unknown, Value>;
  /** For money: the column that holds its currency, or that refers to a record with one. */
  currencyFrom?: string;
  /** The table whose ids it holds. */
  refersTo?: string;
  /** The row is a part of the record that it refers to, and no reason to keep that record. */
  isOwner?: boolean;
  /** It stays when a deleted row is erased. */
  outlastsErasure?: boolean;
  /** Its sign follows from another column, so a change of sign alone is no edit of it. */
  signFollows?: boolean;
  /** The columns that come from one device when edits meet, this one included. */
  mergesWith?: string[];
  /** For a JSON list: what each of its items is, or the fields that each has. */
  item?: Column;
  itemFields?: Columns;
}

export type Columns = Record<string, Column>;

export type ValuesOf<Declared> = {
  [Name in keyof Declared]: Declared[Name] extends Column<infer Value> ? Value : never;
};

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

export function listOf<Value>(item: Column<Value>): Column<Value[]> {
  return { ...json(v.array(item.rule)), item };
}

/** A JSON list of up to `max` parts, whose fields are declared as columns are. */
export function partsOf<Fields extends Columns>(
  itemFields: Fields,
  max: number,
): Column<ValuesOf<Fields>[]> {
  const rules = Object.entries(itemFields).map(([key, { rule }]) => [key, rule] as const);
  const rule = v.pipe(
    v.array(v.object(Object.fromEntries(rules))),
    v.maxLength(max, because('tooMany', { max })),
  );
  return { ...json(rule as v.GenericSchema<unknown, ValuesOf<Fields>[]>), itemFields };
}

export function optional<Value>(column: Column<Value>): Column<Value | null> {
  return { ...column, optional: true, rule: v.optional(v.nullable(column.rule), null) };
}

/** Columns that are valid only together, and so merge as one. Spread the result into a table. */
export function together<Group extends Columns>(columns: Group): Group {
  const mergesWith = Object.keys(columns);
  return Object.fromEntries(
    Object.entries(columns).map(([key, column]) => [key, { ...column, mergesWith }]),
  ) as unknown as Group;
}

/** Every table has these. `updatedAt` rises with each write, so it also serves as a revision. */
export const STAMP_COLUMNS = {
  createdAt: number(instantRule),
  updatedAt: number(instantRule),
  deletedAt: optional(number(instantRule)),
};

/** The `deletedAt` of a row whose making was undone. Nobody deleted it, so it keeps nothing out. */
export const UNDONE = 1;

export function wasUndone(row: { deletedAt: number | null }): boolean {
  return row.deletedAt === UNDONE;
}

/** Selects the rows that this device has made or changed since it last synced. Indexed. */
export const UNSYNCED = "_status in ('created', 'updated')";

/** Gives the values to change in a row of the version before. Its new columns are null or false. */
type UpgradeStep<Values> = (row: Values & { id: string; createdAt: number }) => Partial<Values>;

type Copy<Values> = Values & { deletedAt: number | null };

interface TableOptions<Values> {
  /** By name: what follows `create index … on table`, such as `(day) where deleted_at is null`. */
  indexes?: Record<string, string>;
  /** A day column. With it, a write leaves the results about earlier days standing. */
  datedBy?: keyof Values & string;
  /** By the version that each leads to. They serve the database, exports and sync batches alike. */
  upgrades?: Record<number, UpgradeStep<Values>>;
  /**
   * What to change in a row merged from two devices' edits, so that it is as valid as a typed one.
   * `later` is the copy whose `together` columns were edited last, and `earlier` the other.
   */
  mend?: (merged: Copy<Values>, later: Copy<Values>, earlier: Copy<Values>) => Partial<Values>;
  /** What a record is called, if that is not its `name`. */
  nameOf?: (row: Values, language: Language) => string | null;
  /** No two records that agree in the `among` columns share a name. Two devices' become one. */
  uniqueName?: {
    among?: (keyof Values & string)[];
    /** What two names that are the same have in common, if more than case and accents may differ. */
    keyOf?: (name: string) => string;
    /** Takes the id of the one that stays. The area then moves the records, in its own way. */
    heirIn?: keyof Values & string;
  };
  /** Its deleted records wait in Recently deleted, unless their owner is deleted too. */
  recoverable?: {
    /** SQL that holds for the deleted rows that the user thinks of as records. */
    where?: string;
    /** Refers to the record whose name stands in where it has none. */
    namedAfter?: keyof Values & string;
    /** Money to show beside it. */
    amount?: keyof Values & string;
  };
  /** SQL that holds for the rows that a new user starts with. */
  starters?: string;
  /** SQL that holds for a deleted row whose content is needed, though nothing refers to it. */
  keptWhile?: string;
}

/** Columns are camelCase here and snake_case in SQL. */
export interface Table<Declared extends Columns = Columns> extends TableOptions<
  Record<string, unknown>
> {
  columns: Declared;
}

export function table<Declared extends Columns>(
  columns: Declared,
  options: TableOptions<ValuesOf<NoInfer<Declared>>> = {},
): Table<Declared> {
  return { columns, ...options } as Table<Declared>;
}

/**
 * Something computed from the records and kept only on this device: an index, or a table of sums
 * that triggers keep in step. It is built again whenever its SQL, or a table that it names, changes.
 */
export interface Derived {
  /** Every object that `sql` creates has this name, or starts with it and two underscores. */
  name: string;
  sql: string;
}
