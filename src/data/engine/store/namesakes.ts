import { fold } from '@/domain/text';

import { DELETED_BY_USER } from '../schema/clocks';
import type { Fields } from '../schema/codec';
import type { Row, TableName } from '../schema/rows';
import { type Table, UNDONE, UNSYNCED } from '../schema/table';
import type { Change } from './change';
import { repoint } from './heirs';

async function joinIn(
  change: Change,
  table: TableName,
  { among = [], keyOf = fold, heirIn }: NonNullable<Table['uniqueName']>,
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
    const name = keyOf(change.schema.nameOf(table, row, change.settings.language) ?? row.id);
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
