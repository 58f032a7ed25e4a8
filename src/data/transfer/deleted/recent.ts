import { DELETED_BY_USER } from '@/data/engine/schema/clocks';
import type { Fields } from '@/data/engine/schema/codec';
import type { Patch, Row, TableName } from '@/data/engine/schema/rows';
import { runStep, startDay } from '@/data/engine/store/area-steps';
import type { Change } from '@/data/engine/store/change';
import { joinNamesakes } from '@/data/engine/store/namesakes';
import type { Reader } from '@/data/engine/store/reader';
import { linksFrom, linksTo } from '@/data/engine/store/references';
import type { Day } from '@/domain/calendar/days';
import type { Money } from '@/domain/money/amount';
import { refuseField } from '@/domain/refusal';

import { hasContentSql, keptSince } from './erase';

export interface DeletedRecord {
  table: TableName;
  id: string;
  deletedAt: number;
  name: string | null;
  money: Money | null;
  /** The day that the record is about. */
  day: Day | null;
}

function recoverableSql(db: Reader, table: TableName): string {
  const { schema } = db;
  const ownersLive = linksFrom(schema, table)
    .filter(({ column }) => column.isOwner)
    .map(
      ({ column, target }) => `not exists (select 1 from ${target} owner
        where owner.id = ${table}.${column.sqlName} and owner.deleted_at is not null)`,
    );
  const own = `(${schema.table(table).recoverable?.where ?? 'true'})`;
  return [
    'deleted_at >= ?',
    DELETED_BY_USER,
    hasContentSql(schema, table),
    own,
    ...ownersLive,
  ].join(' and ');
}

async function describe(
  db: Reader,
  table: TableName,
  row: Row<TableName> & Fields,
): Promise<DeletedRecord> {
  const { schema, settings } = db;
  const { columns, recoverable: { namedAfter = '', amount = '' } = {} } = schema.table(table);

  async function referredBy(key: string): Promise<[TableName, Fields] | null> {
    const target = columns[key]?.refersTo as TableName | undefined;
    const found = target && row[key] ? await db.findEvenDeleted(target, String(row[key])) : null;
    return target && found && !schema.isBare(target, found) ? [target, found] : null;
  }

  const namesake = await referredBy(namedAfter);
  const { currencyFrom = '' } = columns[amount] ?? {};
  const currency = columns[currencyFrom]?.refersTo
    ? (await referredBy(currencyFrom))?.[1].currency
    : row[currencyFrom];
  return {
    table,
    id: row.id,
    deletedAt: Number(row.deletedAt),
    name:
      schema.nameOf(table, row, settings.language) ??
      (namesake && schema.nameOf(...namesake, settings.language)),
    money: currency ? ({ amount: row[amount], currency } as Money) : null,
    day: (row.day as Day | undefined) ?? null,
  };
}

/** What the user has deleted in the last 30 days, in every area, the latest first. */
export async function recentlyDeleted(db: Reader, limit: number): Promise<DeletedRecord[]> {
  const tables = db.schema.tableNames.filter((table) => db.schema.table(table).recoverable);
  const found = await Promise.all(
    tables.map(async (table) => {
      const rows = await db.rows(table, {
        where: recoverableSql(db, table),
        args: [keptSince(db)],
        withDeleted: true,
        orderBy: 'deleted_at desc',
        limit,
      });
      return rows.map((row) => ({ table, row }));
    }),
  );
  const latest = found
    .flat()
    .sort((one, other) => Number(other.row.deletedAt) - Number(one.row.deletedAt))
    .slice(0, limit);
  return Promise.all(latest.map(({ table, row }) => describe(db, table, row)));
}

/** Brings back these rows, and the parts that were deleted with them. */
async function revive(change: Change, table: TableName, rows: Row<TableName>[]): Promise<void> {
  const { heirIn } = change.schema.table(table).uniqueName ?? {};
  const patch = { deletedAt: null, ...(heirIn && { [heirIn]: null }) } as Patch<TableName>;
  const owners = new Set(rows.map(({ id }) => id));
  rows.forEach((row) => change.patch(table, row, patch));
  const [{ deletedAt = null } = {}] = rows;
  for (const link of deletedAt === null ? [] : linksTo(change.schema, table)) {
    if (link.column.isOwner) {
      const where = `deleted_at = ? and ${hasContentSql(change.schema, link.table)}`;
      const parts = await change.rows(link.table, { where, args: [deletedAt], withDeleted: true });
      const isPart = (row: Fields): boolean => owners.has(row[link.column.key] as string);
      await revive(change, link.table, parts.filter(isPart));
    }
  }
}

export async function recoverRecord(change: Change, table: TableName, id: string): Promise<void> {
  const rows = await change.rows(table, {
    where: `id = ? and ${recoverableSql(change, table)}`,
    args: [id, keptSince(change)],
    withDeleted: true,
  });
  if (rows.length === 0 && !(await change.find(table, id))) {
    refuseField('form', { code: 'missingRecord' });
  }
  await revive(change, table, rows);
  // Since it went, its name may have been taken, and what it was filed under deleted.
  await joinNamesakes(change);
  await runStep(change, 'afterRestore');
  await startDay(change);
}
