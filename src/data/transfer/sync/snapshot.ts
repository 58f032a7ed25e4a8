import type { BatchRows } from '@/data/engine/database/watermelon';
import type { Change } from '@/data/engine/store/change';
import type { Reader } from '@/data/engine/store/reader';

import { eraseOldDeletions } from '../deleted/erase';
import { pack } from './batch-format';
import { type Snapshot, SYNC_POSITION, type SyncPosition } from './position';
import type { Usage } from './run';
import { BatchFiller } from './unsent';

/** Under two, since a sample packs a little worse than the whole. */
const OUTGROWN_AT = 1.5;
const SMALLEST_WORTH_COMPACTING = 64_000;
const ROWS_IN_SAMPLE = 200;

async function estimateSnapshot(db: Reader): Promise<number> {
  let bytes = 0;
  for (const table of db.schema.tableNames) {
    const count = await db.number(`select count(*) from ${table}`);
    const sample = new BatchFiller();
    const rows = await sample.take(db, table, 'where rowid % ? = 0', [
      Math.ceil(count / ROWS_IN_SAMPLE) || 1,
    ]);
    if (rows.length > 0) {
      const { length } = pack({ id: '', schema: db.schema.version, rows: sample.rows });
      bytes += Math.ceil((length * count) / rows.length);
    }
  }
  return bytes;
}

/** Begins a snapshot if the list has outgrown the records, and there is room for one beside it. */
export async function beginSnapshotIfDue(
  change: Change,
  position: SyncPosition,
  { usedBytes, quotaBytes }: Usage,
): Promise<boolean> {
  const isOutgrown = (bytes: number): boolean =>
    usedBytes > Math.max(bytes * OUTGROWN_AT, SMALLEST_WORTH_COMPACTING);
  const { snapshotBytes: known = 0, sequence } = position;
  if (!isOutgrown(known)) {
    return false;
  }
  const snapshotBytes = Math.max(known, await estimateSnapshot(change));
  const isDue = isOutgrown(snapshotBytes) && usedBytes + snapshotBytes * OUTGROWN_AT < quotaBytes;
  if (isDue) {
    await eraseOldDeletions(change);
  }
  const snapshot = isDue ? startOfSnapshot(change, sequence + 1) : undefined;
  await change.setLocal(SYNC_POSITION, { ...position, snapshotBytes, snapshot });
  return isDue;
}

export function startOfSnapshot({ schema }: Reader, first: number): Snapshot {
  return { schema: schema.version, first, table: 0, after: 0, bytes: 0 };
}

/**
 * A snapshot is every row sent once more, in ordinary batches. Other devices may write between
 * them, and a row that changes meanwhile is sent as any edit is.
 */
export async function nextOfSnapshot(db: Reader, from: Snapshot): Promise<[BatchRows, Snapshot]> {
  const batch = new BatchFiller();
  const reached = { ...from };
  for (const table of db.schema.tableNames.slice(from.table)) {
    const rows = await batch.take(db, table, 'where rowid > ? order by rowid', [reached.after]);
    if (batch.isFull) {
      const last = String(rows.at(-1)?.id);
      reached.after = await db.number(`select rowid from ${table} where id = ?`, [last]);
      break;
    }
    reached.table += 1;
    reached.after = 0;
  }
  return [batch.rows, reached];
}
