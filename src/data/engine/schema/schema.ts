import type { Language } from '@/domain/settings';

import { blankRow, decodeRow, type Fields, type NamedColumn, sqlNameOf } from './codec';
import type { Row, TableName } from './rows';
import { type Column, type Derived, STAMP_COLUMNS, type Table, UNSYNCED } from './table';

/** The part of an area's declaration that shapes the database. */
export interface Stored {
  tables?: Record<string, Table>;
  derived?: Derived[];
}

/** The column by which WatermelonDB knows whether a row has been synced. */
export const SYNC_STATE = '_status';

function namedColumns({ columns }: Table): NamedColumn[] {
  return Object.entries<Column>({ ...columns, ...STAMP_COLUMNS }).map(([key, column]) => ({
    ...column,
    key,
    sqlName: sqlNameOf(key),
    sqlGroup: (column.mergesWith ?? [key]).map(sqlNameOf),
  }));
}

function isLasting({ key, outlastsErasure = false }: NamedColumn): boolean {
  return outlastsErasure || key in STAMP_COLUMNS;
}

const OWN_INDEXES = {
  status: `(${SYNC_STATE}) where ${UNSYNCED}`,
  deletion: '(deleted_at) where deleted_at is not null',
};

function indexesOf(name: string, { indexes }: Table): Derived[] {
  return Object.entries({ ...indexes, ...OWN_INDEXES }).map(([suffix, definition]) => ({
    name: `${name}_by_${suffix}`,
    sql: `create index ${name}_by_${suffix} on "${name}" ${definition}`,
  }));
}

/** Every area's tables and sums, at one version. */
export class Schema {
  readonly version: number;
  readonly tableNames: TableName[];
  /** Indexes and sums. */
  readonly derived: Derived[];
  private readonly tables: Map<string, Table & { named: NamedColumn[] }>;
  private readonly sums: Map<string, Derived>;
  private readonly sumSources = new Map<string, string[]>();

  constructor(version: number, areas: readonly Stored[]) {
    const tables = areas.flatMap((area) => Object.entries(area.tables ?? {}));
    const sums = areas.flatMap((area) => area.derived ?? []);
    this.version = version;
    this.tableNames = tables.map(([name]) => name as TableName);
    this.tables = new Map(
      tables.map(([name, table]) => [name, { ...table, named: namedColumns(table) }]),
    );
    this.sums = new Map(sums.map((sum) => [sum.name, sum]));
    this.derived = [...tables.flatMap(([name, table]) => indexesOf(name, table)), ...sums];
  }

  isTable(name: string): name is TableName {
    return this.tables.has(name);
  }

  table(name: TableName): Table {
    return this.declared(name);
  }

  /** With the stamps, and without the id. */
  columnsOf(name: TableName): NamedColumn[] {
    return this.declared(name).named;
  }

  decode<Name extends TableName>(name: Name, raw: Fields): Row<Name> {
    return decodeRow(this.columnsOf(name), raw) as Row<Name>;
  }

  nameOf(name: TableName, row: Fields, language: Language): string | null {
    const { nameOf } = this.table(name);
    return nameOf ? nameOf(row, language) : ((row.name as string | undefined) ?? null);
  }

  /** The steps that a row of that version has yet to take, in order. */
  stepsAfter(name: TableName, version: number): NonNullable<Table['upgrades']>[number][] {
    return Object.entries(this.table(name).upgrades ?? {})
      .filter(([target]) => Number(target) > version && Number(target) <= this.version)
      .map(([, step]) => step);
  }

  /** A row that `version` wrote, as this version would have. Fields of no column are dropped. */
  upgraded(name: TableName, version: number, old: Fields): Fields {
    const row = blankRow(this.columnsOf(name));
    row.id = old.id;
    for (const { key, storage } of this.columnsOf(name)) {
      row[key] = old[key] ?? (storage === 'boolean' ? false : null);
    }
    for (const step of this.isBare(name, row) ? [] : this.stepsAfter(name, version)) {
      Object.assign(row, step(row as Parameters<typeof step>[0]));
    }
    return row;
  }

  /** The columns that are emptied when a deleted row is erased. */
  erasableColumns(name: TableName): NamedColumn[] {
    return this.columnsOf(name).filter((column) => !isLasting(column));
  }

  lastingColumns(name: TableName): NamedColumn[] {
    return this.columnsOf(name).filter(isLasting);
  }

  /** Whether a row is deleted and nothing is left of it but its id and stamps. */
  isBare(name: TableName, row: Fields): boolean {
    return row.deletedAt !== null && this.erasableColumns(name).every(({ key }) => !row[key]);
  }

  /**
   * The tables and sums that a statement names. SQL cannot touch one without naming it, and a
   * view carries the name of its sum, so none is missed.
   */
  namedIn(sql: string): string[] {
    const words = new Set(sql.match(/\w+/g)?.map((word) => word.split('__')[0] ?? word));
    return [...words].filter(
      (word) => this.tables.has(word) || this.sums.has(word) || word === SYNC_STATE,
    );
  }

  /** Everything whose writes can change what the statement reads. */
  sourcesOf(sql: string): string[] {
    return this.namedIn(sql).flatMap((name) => {
      const sum = this.sums.get(name);
      if (sum && !this.sumSources.has(name)) {
        // Set first, since a sum's SQL names the sum itself.
        this.sumSources.set(name, [name]);
        this.sumSources.set(name, this.sourcesOf(sum.sql));
      }
      return this.sumSources.get(name) ?? name;
    });
  }

  private declared(name: string): Table & { named: NamedColumn[] } {
    const table = this.tables.get(name);
    if (!table) {
      throw new Error(`No area declares the table ${name}`);
    }
    return table;
  }
}
