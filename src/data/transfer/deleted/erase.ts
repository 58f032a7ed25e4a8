import type { NamedColumn } from '@/data/engine/schema/codec';
import type { TableName } from '@/data/engine/schema/rows';
import type { Schema } from '@/data/engine/schema/schema';
import type { Change } from '@/data/engine/store/change';
import type { Reader } from '@/data/engine/store/reader';
import { isNeededSql, linksFrom } from '@/data/engine/store/references';
import { DAY_MS } from '@/domain/calendar/days';

const DAYS_KEPT = 30;

/** Deletions before this instant are no longer recent. */
export function keptSince({ now }: Reader): number {
  return now - DAYS_KEPT * DAY_MS;
}

export function hasContentSql(schema: Schema, table: TableName): string {
  const filled = schema.erasableColumns(table).map(({ sqlName }) => `"${sqlName}" not in ('', 0)`);
  return `(${filled.join(' or ')})`;
}

/** As WatermelonDB stores a value that is missing. */
function emptySql({ optional, storage }: NamedColumn): string {
  if (optional) {
    return 'null';
  }
  return storage === 'string' || storage === 'json' ? "''" : '0';
}

/** A part can outlive its record, as when another device added it. A subtask stands on its own. */
async function deleteStrandedParts(change: Change, table: TableName): Promise<void> {
  const { schema } = change;
  for (const { column, target } of linksFrom(schema, table)) {
    const erased = `select id from ${target}
      where deleted_at is not null and ${hasContentSql(schema, target)} is not true`;
    const where = `deleted_at is null and ${column.sqlName} in (${erased})`;
    if (
      column.isOwner &&
      target !== table &&
      (await change.number(`select 1 from ${table} where ${where} limit 1`))
    ) {
      const deletedAt = `select deleted_at from ${target} where id = ${table}.${column.sqlName}`;
      await change.execute(
        `update ${table} set deleted_at = (${deletedAt}) where ${where}`,
        [],
        [table],
      );
    }
  }
}

/**
 * Empties the rows that were deleted over 30 days ago, but for those that a living or recently
 * deleted record shows. Every device does this for itself, so nothing is sent.
 */
export async function eraseOldDeletions(change: Change): Promise<void> {
  const { schema } = change;
  const since = keptSince(change);
  for (const table of schema.tableNames) {
    await deleteStrandedParts(change, table);
    const needed = isNeededSql(schema, table, 'user.deleted_at is null or user.deleted_at >= ?');
    const where = `deleted_at < ? and updated_at < ? and ${hasContentSql(schema, table)}
      and not ${needed}`;
    const args = where.match(/\?/g)?.map(() => since);
    if (await change.number(`select 1 from ${table} where ${where} limit 1`, args)) {
      const emptied = schema
        .erasableColumns(table)
        .map((column) => `"${column.sqlName}" = ${emptySql(column)}`);
      await change.execute(`update ${table} set ${emptied.join()} where ${where}`, args, [table]);
    }
  }
}
