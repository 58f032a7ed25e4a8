import type { DirtyRaw } from '@nozbe/watermelondb/RawRecord';
import { synchronize } from '@nozbe/watermelondb/sync';

import { forgetRecords } from '@/data/engine/database/watermelon';
import { columnsOf } from '@/data/engine/schema/codec';
import { type TableName, TABLES } from '@/data/engine/schema/rows';
import type { Change } from '@/data/engine/store/change';

import type { BatchRows } from './batch-format';

/**
 * A row that came from an earlier backup or an export has no record of which columns were edited.
 * If it is a later revision of the same row, the vault's copy must not take it back in time.
 */
function isLaterCopy(local: DirtyRaw, remote: DirtyRaw): boolean {
  return (
    local._status === 'created' &&
    !local._changed &&
    local.created_at === remote.created_at &&
    local.updated_at > remote.updated_at
  );
}

/**
 * Two devices imported the same row before syncing, and one has taken its copy back, which says
 * nothing about the other's. A row whose key has moved to a transfer was not taken back.
 */
function keptImport(local: DirtyRaw, remote: DirtyRaw): DirtyRaw | undefined {
  const [kept, gone] = local.deleted_at === null ? [local, remote] : [remote, local];
  const areTwoImports = local.import_id && remote.import_id && local.import_id !== remote.import_id;
  const isOneLeft = kept.deleted_at === null && gone.deleted_at !== null && gone.import_key;
  return local._status === 'created' && areTwoImports && isOneLeft ? kept : undefined;
}

/** Refines WatermelonDB's merge, in which each column edited here wins over the incoming row. */
function resolve(name: string, local: DirtyRaw, remote: DirtyRaw, merged: DirtyRaw): DirtyRaw {
  if (isLaterCopy(local, remote)) {
    return { ...local };
  }
  const kept = keptImport(local, remote);
  if (kept) {
    return kept === local
      ? { ...local, updated_at: Math.max(local.updated_at, remote.updated_at + 1) }
      : { ...remote, _status: 'synced', _changed: '' };
  }
  const columns = columnsOf(name as TableName);
  const edited = String(local._changed).split(',');
  for (const keys of TABLES[name as TableName].mergeTogether ?? []) {
    const group = columns.filter(({ key }) => keys.includes(key)).map(({ sqlName }) => sqlName);
    if (group.some((column) => edited.includes(column))) {
      for (const column of group) {
        merged[column] = local[column];
      }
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
  // The revision must rise past both devices', whatever their clocks say.
  return { ...merged, updated_at: Math.max(local.updated_at, remote.updated_at + 1) };
}

export async function mergeRows(change: Change, sequence: number, rows: BatchRows): Promise<void> {
  const changes = Object.fromEntries(
    rows.map(([table, updated]) => [table, { created: [], updated, deleted: [] }]),
  );
  await synchronize({
    database: change.watermelon,
    sendCreatedAsUpdated: true,
    pullChanges: async () => ({ changes, timestamp: sequence }),
    conflictResolver: resolve,
  });
  forgetRecords(change.watermelon);
}
