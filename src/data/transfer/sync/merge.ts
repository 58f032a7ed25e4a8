import type { BatchRows } from '@/data/engine/database/watermelon';
import { checkFields, type Fields, toSqlRow } from '@/data/engine/schema/codec';
import type { TableName } from '@/data/engine/schema/rows';
import type { Schema } from '@/data/engine/schema/schema';
import { finishUpgrades, noteVersion, runStep, startDay } from '@/data/engine/store/area-steps';
import type { Change } from '@/data/engine/store/change';
import { idRule, validate } from '@/domain/validation';

import type { Batch } from './batch-format';
import { SyncStopped } from './stop';
import { countUnsent } from './unsent';

/**
 * A row that came from an earlier backup or an export has no record of which columns were edited.
 * If it is a later revision of the same row, the vault's copy must not take it back in time.
 */
function isLaterCopy(local: Fields, remote: Fields): boolean {
  return (
    local._status === 'created' &&
    !local._changed &&
    local.created_at === remote.created_at &&
    Number(local.updated_at) > Number(remote.updated_at)
  );
}

/** Refines WatermelonDB's merge, in which each column edited here wins over the incoming row. */
function resolve(
  { schema, areas }: Change,
  table: TableName,
  local: Fields,
  remote: Fields,
  merged: Fields,
): Fields {
  if (isLaterCopy(local, remote)) {
    return { ...local };
  }
  const kept = areas.map((area) => area.preferredCopy?.(local, remote)).find(Boolean);
  // The revision must rise past both devices', whatever their clocks say.
  const revision = Math.max(Number(local.updated_at), Number(remote.updated_at) + 1);
  if (kept) {
    return kept === local
      ? { ...local, updated_at: revision }
      : { ...remote, _status: 'synced', _changed: '' };
  }
  const columns = schema.columnsOf(table);
  const changed = String(local._changed).split(',');
  const edited = columns.filter(({ sqlName }) => changed.includes(sqlName));
  for (const { key, sqlName } of columns) {
    if (edited.some(({ mergesWith }) => mergesWith?.includes(key))) {
      merged[sqlName] = local[sqlName];
    }
  }
  const differs = columns.some(({ sqlName, storage }) => {
    const value = storage === 'boolean' ? Number(merged[sqlName]) : merged[sqlName];
    const incoming = storage === 'boolean' ? Number(remote[sqlName]) : remote[sqlName];
    return sqlName !== 'updated_at' && value !== incoming;
  });
  if (!differs) {
    return { ...remote, _status: 'synced', _changed: '' };
  }
  return { ...merged, updated_at: revision };
}

/** The batch's rows as this version writes them. Each passes the same checks as a typed one. */
function currentRows(schema: Schema, batch: Batch): BatchRows {
  try {
    return batch.rows.map(([table, rows]) => {
      const columns = schema.columnsOf(table);
      const current = rows.map((raw) => {
        const row = schema.upgraded(table, batch.schema, schema.decode(table, raw));
        validate(idRule, row.id);
        // A deleted row may have been emptied.
        if (row.deletedAt === null) {
          checkFields(columns, row);
        }
        return toSqlRow(columns, row);
      });
      return [table, current];
    });
  } catch {
    throw new SyncStopped('unreadable');
  }
}

export async function mergeBatch(change: Change, sequence: number, batch: Batch): Promise<void> {
  const rows = currentRows(change.schema, batch);
  await noteVersion(change, batch.schema);
  for (const area of change.areas) {
    await area.beforeMerge?.(change, rows);
  }
  await change.merge(rows, sequence, (...copies) => resolve(change, ...copies));
}

export async function settleMerge(change: Change): Promise<void> {
  await finishUpgrades(change);
  // Each device's records agree with themselves, so only unsent rows can be at odds with new ones.
  if ((await countUnsent(change)) > 0) {
    await runStep(change, 'afterMerge');
  }
  // What arrived may have fallen due since the other device last opened.
  if (change.settings.onboarded) {
    await startDay(change);
  }
}
