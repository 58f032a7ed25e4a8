import { fold } from '@/domain/text';

import { DELETED_BY_USER } from '../schema/clocks';
import type { Fields } from '../schema/codec';
import type { Patch, Row, TableName } from '../schema/rows';
import { type Table, UNDONE, UNSYNCED } from '../schema/table';
import type { Change } from './change';
import { type Link, linksTo } from './references';

function repointed({ field }: Link, value: unknown, from: string, to: string): unknown {
  if (!Array.isArray(value)) {
    return to;
  }
  return field
    ? value.map((part: Fields) => (part[field] === from ? { ...part, [field]: to } : part))
    : [...new Set(value.map((id) => (id === from ? to : id)))];
}

async function repoint(change: Change, target: TableName, from: string, to: string): Promise<void> {
  for (const link of linksTo(change.schema, target)) {
    const { key } = link.column;
    const users = await change.rows(link.table, {
      where: `id in (select user.id from ${link.from} and user.deleted_at is null and ${link.id} = ?)`,
      args: [from],
    });
    for (const row of users) {
      const value = repointed(link, (row as Fields)[key], from, to);
      change.patch(link.table, row, { [key]: value } as Patch<TableName>);
    }
  }
}

async function joinIn(
  change: Change,
  table: TableName,
  { among = [], heirIn }: NonNullable<Table['uniqueName']>,
): Promise<void> {
  const { starters = 'null' } = change.schema.table(table);
  const unsent = new Set(await change.values('id', `select id from ${table} where ${UNSYNCED}`));
  // Those joined before count too, since a third device may have gone on using one.
  const rows = await change.rows(table, {
    where: `deleted_at is null or (deleted_at > ${UNDONE} and not ${DELETED_BY_USER})`,
    withDeleted: true,
    orderBy: `deleted_at is not null, (${starters}) desc, created_at, id`,
  });
  const firsts = new Map<string, Row<TableName>>();
  for (const row of rows.filter((held) => !change.schema.isBare(table, held))) {
    const name = fold(change.schema.nameOf(table, row, change.settings.language) ?? row.id);
    const key = JSON.stringify([name, among.map((column) => (row as Fields)[column])]);
    const first = firsts.get(key) ?? row;
    firsts.set(key, first);
    const isNew = row.deletedAt !== null || unsent.has(row.id) || unsent.has(first.id);
    if (first === row || first.deletedAt !== null || !isNew) {
      continue;
    }
    const heir = heirIn ? { [heirIn]: first.id } : {};
    change.patch(table, row, { ...heir, deletedAt: row.deletedAt ?? change.now });
    if (!heirIn) {
      await repoint(change, table, row.id, first.id);
    }
  }
}

/** Where names are unique, records that were given the same name apart become the oldest of them. */
export function joinNamesakes(change: Change): Promise<void> {
  return change.automatically(async () => {
    for (const table of change.schema.tableNames) {
      const { uniqueName } = change.schema.table(table);
      if (uniqueName) {
        await joinIn(change, table, uniqueName);
      }
    }
  });
}
