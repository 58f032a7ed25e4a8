import { IN_LIST } from '@/data/engine/database/lists';
import { UNDONE, UNSYNCED } from '@/data/engine/schema/table';
import type { Change } from '@/data/engine/store/change';

/** The same file, imported on two devices before they synced, is one import: the first to sync. */
async function dropTwins(change: Change): Promise<void> {
  const twins = await change.values<string>(
    'id',
    `with files as (
      select imports.id, imports.${UNSYNCED} as is_unsent,
        (select group_concat(row_ids) from (select row_ids from statement_parts
          where import_id = imports.id and deleted_at is null order by id)) as held
      from imports where deleted_at is null
        and layout in (select layout from imports where ${UNSYNCED}))
    select id from files where is_unsent and held in (select held from files where not is_unsent)`,
  );
  const args = [JSON.stringify(twins)];
  for (const part of await change.rows('statement_parts', {
    where: `import_id ${IN_LIST}`,
    args,
  })) {
    change.patch('statement_parts', part, { deletedAt: UNDONE });
  }
  for (const id of twins) {
    await change.update('imports', id, { deletedAt: UNDONE });
  }
}

/** Undoing an import on one device says nothing of the rows that another device's import holds. */
async function reviveHeld(change: Change): Promise<void> {
  const held = (list: string, table: string): string =>
    `deleted_at = ${UNDONE} and account_id != '' and id in (select value from ${table} holder,
      json_each(holder.${list}) where holder.deleted_at is null and holder.${list} != '')`;
  const [rows, closings] = await Promise.all([
    change.rows('transactions', {
      where: `sightings is null and ${held('row_ids', 'statement_parts')}`,
      withDeleted: true,
    }),
    change.rows('stated_balances', { where: held('closing_ids', 'imports'), withDeleted: true }),
  ]);
  rows.forEach((row) => change.patch('transactions', row, { deletedAt: null }));
  closings.forEach((row) => change.patch('stated_balances', row, { deletedAt: null }));
}

export async function settleSharedImports(change: Change): Promise<void> {
  if ((await change.number(`select count(*) from imports where ${UNSYNCED}`)) > 0) {
    await dropTwins(change);
    await reviveHeld(change);
  }
}
