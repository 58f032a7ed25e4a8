import * as v from 'valibot';

import type { Change } from '@/data/engine/store/change';
import type { Local } from '@/data/engine/store/reader';

const snapshotRule = v.object({
  /** The schema version under which it began. Rows are renumbered when that changes. */
  schema: v.number(),
  /** The number of its first batch. */
  first: v.number(),
  /** The next row to send: its table's place in the schema, and the rowid that it follows. */
  table: v.number(),
  after: v.number(),
  bytes: v.number(),
});
export type Snapshot = v.InferOutput<typeof snapshotRule>;

const positionRule = v.object({
  vaultId: v.string(),
  /** The number of the last batch that this device holds. */
  sequence: v.number(),
  /** That batch's mark. */
  mark: v.optional(v.string()),
  /** Batches offered as the next number, whose fate is not known yet. */
  offered: v.array(v.string()),
  /** Another device's rows have arrived since the areas last looked them over. */
  unsettled: v.boolean(),
  /** The snapshot that this device is part of the way through. */
  snapshot: v.optional(snapshotRule),
  /** The last known size of a snapshot. */
  snapshotBytes: v.optional(v.number()),
});
export type SyncPosition = v.InferOutput<typeof positionRule>;

export const SYNC_POSITION: Local<SyncPosition | null> = {
  key: 'sync-position',
  rule: v.fallback(v.nullable(positionRule), null),
};

/** Starts on a vault from its first batch. Rows synced to an earlier vault are new to this one. */
export async function joinVault(change: Change, vaultId: string): Promise<void> {
  if ((await change.getLocal(SYNC_POSITION))?.vaultId === vaultId) {
    return;
  }
  for (const table of change.schema.tableNames) {
    await change.markForSync(`update ${table} set _status = 'created' where _status != 'created'`);
  }
  await change.setLocal(SYNC_POSITION, {
    vaultId,
    sequence: 0,
    offered: [],
    unsettled: false,
  });
}

/**
 * Reads the vault again from its start, when it no longer holds this device's last batch. Every
 * row waits as unsent until the vault shows it, so whatever the server has lost is sent again.
 */
export async function startOver(change: Change, position: SyncPosition): Promise<void> {
  for (const table of change.schema.tableNames) {
    await change.markForSync(`update ${table} set _status = 'updated' where _status = 'synced'`);
  }
  await change.setLocal(SYNC_POSITION, {
    ...position,
    sequence: 0,
    mark: undefined,
    snapshot: undefined,
  });
}
