import type { NamedColumn } from '../schema/codec';
import type { Row, TableName } from '../schema/rows';
import type { Schema } from '../schema/schema';
import type { Reader } from './reader';

/** The ways in which a column holds the id `target.id`, as conditions on a row called `user`. */
function conditionsOf({ sqlName, item, itemFields, ...column }: NamedColumn, to: string): string[] {
  const inList = (value: string): string =>
    `user.${sqlName} is not null and exists (select 1 from json_each(nullif(user.${sqlName}, ''))
      where ${value} = target.id)`;
  return [
    ...(column.refersTo === to && !column.isOwner ? [`user.${sqlName} = target.id`] : []),
    ...(item?.refersTo === to ? [inList('value')] : []),
    ...Object.entries(itemFields ?? {})
      .filter(([, field]) => field.refersTo === to)
      .map(([key]) => inList(`value ->> '${key}'`)),
  ];
}

/** Holds for a row called `target` while a living row refers to it. Its own parts do not count. */
function isUsedSql(schema: Schema, table: TableName): string {
  const checks = schema.tableNames.flatMap((user) =>
    schema
      .columnsOf(user)
      .flatMap((column) => conditionsOf(column, table))
      .map(
        (uses) => `exists (select 1 from ${user} user where user.deleted_at is null and ${uses})`,
      ),
  );
  return checks.join(' or ') || 'false';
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
