import * as v from 'valibot';

import type { Problems } from '@/domain/problems';
import { Refused } from '@/domain/refusal';
import { problemOf } from '@/domain/validation';

import { type Row, TABLE_NAMES, type TableName, TABLES } from './rows';
import { type Column, STAMP_COLUMNS } from './table';

export type Fields = Record<string, unknown>;
export type RawValue = string | number | boolean | null;

export interface NamedColumn extends Column {
  key: string;
  sqlName: string;
}

const COLUMNS = Object.fromEntries(
  TABLE_NAMES.map((name) => [
    name,
    Object.entries<Column>({ ...TABLES[name].columns, ...STAMP_COLUMNS }).map(([key, column]) => ({
      ...column,
      key,
      sqlName: key.replace(/[A-Z]/g, (capital) => `_${capital.toLowerCase()}`),
    })),
  ]),
) as Record<TableName, NamedColumn[]>;

export function columnsOf(table: TableName): NamedColumn[] {
  return COLUMNS[table];
}

/** Checks and cleans the given columns' values, or refuses with a problem for each bad one. */
export function checkFields(columns: NamedColumn[], fields: Fields): Fields {
  const checked: Fields = {};
  let problems: Problems | undefined;
  for (const { key, rule } of columns) {
    const result = v.safeParse(rule, fields[key]);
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

export function encodeRow(table: TableName, row: Fields): Record<string, RawValue> {
  const raw: Record<string, RawValue> = { id: row.id as string };
  for (const column of COLUMNS[table]) {
    raw[column.sqlName] = encodeValue(column, row[column.key]);
  }
  return raw;
}

export function decodeRow<Name extends TableName>(table: Name, raw: Fields): Row<Name> {
  const row: Fields = { id: raw.id };
  for (const { key, sqlName, storage } of COLUMNS[table]) {
    const value = raw[sqlName];
    if (storage === 'json' && typeof value === 'string') {
      // A row restored as only its id has empty text here.
      row[key] = value === '' ? null : JSON.parse(value);
    } else {
      row[key] = storage === 'boolean' ? Boolean(value) : value;
    }
  }
  return row as Row<Name>;
}
