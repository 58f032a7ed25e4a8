import { cached } from '@/domain/cached';

import type { NamedColumn } from '../schema/codec';
import type { Row, TableName } from '../schema/rows';
import type { Schema } from '../schema/schema';
import type { Reader } from './reader';

/** One way in which a column of a row called `user` holds ids of another table. */
export interface Link {
  table: TableName;
  column: NamedColumn;
  target: TableName;
  /** For a list of parts: the field of each that holds the id. */
  field?: string;
  /** SQL: the rows that hold an id, ending in a condition. */
  from: string;
  /** SQL: that id. */
  id: string;
}

export function linksFrom(schema: Schema, table: TableName): Link[] {
  return schema.columnsOf(table).flatMap((column) => {
    const { sqlName, refersTo, item, itemFields = {} } = column;
    const held = `user.${sqlName} is not null`;
    const from = `${table} user, json_each(nullif(user.${sqlName}, '')) where ${held}`;
    return [
      { from: `${table} user where ${held}`, id: `user.${sqlName}`, target: refersTo },
      { from, id: 'value', target: item?.refersTo },
      ...Object.entries(itemFields).map(([field, { refersTo: target }]) => ({
        from,
        id: `value ->> '${field}'`,
        target,
        field,
      })),
    ].flatMap((link) => (link.target ? [{ ...link, table, column } as Link] : []));
  });
}

const allLinks = cached((schema: Schema) =>
  schema.tableNames.flatMap((table) => linksFrom(schema, table)),
);

export function linksTo(schema: Schema, target: TableName): Link[] {
  return allLinks(schema).filter((link) => link.target === target);
}

/** A record's own parts do not count as using it. */
function usesOf(schema: Schema, table: TableName): Link[] {
  return linksTo(schema, table).filter(({ column }) => !column.isOwner);
}

/** Holds for a row called `target` while a living row refers to it. For a few rows at a time. */
function isUsedSql(schema: Schema, table: TableName): string {
  const checks = usesOf(schema, table).map(
    ({ from, id }) =>
      `exists (select 1 from ${from} and user.deleted_at is null and ${id} = target.id)`,
  );
  return checks.join(' or ') || 'false';
}

/**
 * Holds for a deleted row whose content is still needed: by its table's own word, or because a
 * row that meets the condition `users` refers to it.
 */
export function isNeededSql(
  schema: Schema,
  table: TableName,
  users = 'user.deleted_at is null',
): string {
  const used = usesOf(schema, table).map(
    ({ from, id }) => `id in (select ${id} from ${from} and (${users}))`,
  );
  return `coalesce(${[schema.table(table).keptWhile ?? 'false', ...used].join(' or ')}, false)`;
}

/** Whether any living record refers to this one, by the columns' declarations. */
export async function hasRecords(db: Reader, table: TableName, id: string): Promise<boolean> {
  const sql = `select ${isUsedSql(db.schema, table)} from (select ? as id) target`;
  return (await db.number(sql, [id])) === 1;
}

/** The deleted rows that living records still refer to, as they can after a merge or an undo. */
export function deletedButUsed<Name extends TableName>(
  db: Reader,
  table: Name,
): Promise<Row<Name>[]> {
  return db.rows(table, {
    where: `id in (select id from ${table} target
      where deleted_at is not null and (${isUsedSql(db.schema, table)}))`,
    withDeleted: true,
  });
}
