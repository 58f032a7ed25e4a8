import * as v from 'valibot';

import type { Change } from '@/data/engine/store/change';
import type { Local } from '@/data/engine/store/reader';

const positionRule = v.object({
  vaultId: v.string(),
  /** The number of the last batch that this device holds. */
  sequence: v.number(),
  /** Batches offered as the next number, whose fate is not known yet. */
  offered: v.array(v.string()),
  /** Another device's rows have arrived since the areas last looked them over. */
  unsettled: v.boolean(),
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
