import { type Database, type Model, Q } from '@nozbe/watermelondb';

import { forgetRecords } from '../database/watermelon';
import { encodeRow, type Fields } from '../schema/codec';
import type { TableName } from '../schema/rows';
import { IN_LIST } from './lists';

export type PendingRows = Map<TableName, Map<string, { row: Fields; isNew: boolean }>>;

/** Sends the rows to WatermelonDB as one batch, which also marks their changed columns for sync. */
export async function writeBatch(database: Database, pending: PendingRows): Promise<void> {
  await database.write(async () => {
    const stored: Model[] = [];
    for (const [table, rows] of pending) {
      const ids = [...rows].filter(([, { isNew }]) => !isNew).map(([id]) => id);
      if (ids.length > 0) {
        const byId = Q.unsafeSqlQuery(`select * from ${table} where id ${IN_LIST}`, [
          JSON.stringify(ids),
        ]);
        for (const record of await database.get(table).query(byId).fetch()) {
          stored.push(record);
        }
      }
    }
    const updates = stored.map((record) =>
      record.prepareUpdate(() => {
        const table = record.table as TableName;
        const { id: _id, ...raw } = encodeRow(table, pending.get(table)?.get(record.id)?.row ?? {});
        for (const [column, value] of Object.entries(raw)) {
          record._setRaw(column, value);
        }
      }),
    );
    const creations = [...pending].flatMap(([table, rows]) =>
      [...rows.values()]
        .filter(({ isNew }) => isNew)
        .map(({ row }) => database.get(table).prepareCreateFromDirtyRaw(encodeRow(table, row))),
    );
    await database.batch([...creations, ...updates]);
  });
  forgetRecords(database);
}
