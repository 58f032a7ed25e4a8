import * as v from 'valibot';

import type { Problems } from '@/domain/problems';
import { Refused } from '@/domain/refusal';
import { problemOf } from '@/domain/validation';
import type { SqlRow } from '@/platform/database/sql-connection';

import type { Column } from './table';

export type Fields = Record<string, unknown>;
export type RawValue = string | number | boolean | null;

export interface NamedColumn extends Column {
  key: string;
  sqlName: string;
  /** The SQL names of the columns that merge as one with it, itself included. */
  sqlGroup: string[];
}

export function sqlNameOf(key: string): string {
  return key.replace(/[A-Z]/g, (capital) => `_${capital.toLowerCase()}`);
}

const blanks = { key: new WeakMap<object, Fields>(), sqlName: new WeakMap<object, Fields>() };

/**
 * A row of nulls, to be filled in. A wide object that gains its fields one at a time becomes a hash
 * table, which takes twice the memory and is slow to copy.
 */
export function blankRow<Value>(
  columns: NamedColumn[],
  names: keyof typeof blanks = 'key',
): Record<string, Value | null> {
  let blank = blanks[names].get(columns);
  if (!blank) {
    blank = Object.fromEntries([
      ['id', null],
      ...columns.map((column) => [column[names], null]),
    ]) as Fields;
    blanks[names].set(columns, blank);
  }
  return { ...blank } as Record<string, null>;
}

/** Checks and cleans the given columns' values, or refuses with a problem for each bad one. */
export function checkFields(columns: NamedColumn[], fields: Fields, checked: Fields = {}): Fields {
  let problems: Problems | undefined;
  for (const { key, rule, optional } of columns) {
    const value = fields[key];
    if (optional && (value === null || value === undefined)) {
      checked[key] = null;
      continue;
    }
    const result = v.safeParse(rule, value);
    if (result.success) {
      checked[key] = result.output;
    } else {
      problems = { ...problems, [key]: problemOf(result.issues[0]) };
    }
  }
  if (problems) {
    throw new Refused({ kind: 'invalid', problems });
  }
  return checked;
}

export function encodeValue({ storage }: Column, value: unknown): RawValue {
  return storage === 'json' && value !== null ? JSON.stringify(value) : (value as RawValue);
}

export function encodeRow(columns: NamedColumn[], row: Fields): Record<string, RawValue> {
  const raw = blankRow<RawValue>(columns, 'sqlName');
  raw.id = row.id as string;
  for (const column of columns) {
    raw[column.sqlName] = encodeValue(column, row[column.key]);
  }
  return raw;
}

/** A column that the row lacks is null, or false for a flag. */
export function decodeRow(columns: NamedColumn[], raw: Fields): Fields {
  const row = blankRow(columns);
  row.id = raw.id;
  for (const { key, sqlName, storage } of columns) {
    const value = raw[sqlName] ?? null;
    if (storage === 'json' && typeof value === 'string') {
      // A row restored as only its id has empty text here.
      row[key] = value === '' ? null : JSON.parse(value);
    } else {
      row[key] = storage === 'boolean' ? Boolean(value) : value;
    }
  }
  return row;
}

/** The row as SQLite holds it, where a flag is 0 or 1. */
export function toSqlRow(columns: NamedColumn[], row: Fields): SqlRow {
  const raw: SqlRow = blankRow(columns, 'sqlName');
  raw.id = row.id as string;
  for (const column of columns) {
    const value = encodeValue(column, row[column.key]);
    raw[column.sqlName] = typeof value === 'boolean' ? Number(value) : value;
  }
  return raw;
}
