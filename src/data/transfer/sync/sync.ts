import type { Change } from '@/data/engine/store/change';

import { type Batch, markOf, rowsIn } from './batch-format';
import { type Snapshot, SYNC_POSITION, type SyncPosition } from './position';
import { pull, takeBatch } from './pull';
import { step, type SyncRun } from './run';
import { beginSnapshotIfDue, nextOfSnapshot, startOfSnapshot } from './snapshot';
import { countUnsent, nextUnsent } from './unsent';

interface Offer {
  sequence: number;
  batch: Batch;
  /** For a part of a snapshot: how far that has got once the part is in. */
  snapshot?: Snapshot;
}

/** Unsent rows go first, so that an edit never waits for a snapshot. */
async function offerNext(change: Change, position: SyncPosition): Promise<Offer | null> {
  const sequence = position.sequence + 1;
  const { version: schema } = change.schema;
  let rows = await nextUnsent(change);
  let { snapshot } = position;
  if (rows.length > 0 || !snapshot) {
    snapshot = undefined;
  } else {
    const isUnderWay = snapshot.bytes > 0 && snapshot.schema === schema;
    const from = isUnderWay ? snapshot : startOfSnapshot(change, sequence);
    [rows, snapshot] = await nextOfSnapshot(change, from);
  }
  if (rows.length === 0) {
    return null;
  }
  const id = change.newId();
  await change.setLocal(SYNC_POSITION, { ...position, offered: [...position.offered, id] });
  const opensSnapshot = snapshot?.first === sequence || undefined;
  return { sequence, batch: { id, schema, rows, opensSnapshot }, snapshot };
}

/** The number of bytes sent, or null if another device got in first. */
async function push(run: SyncRun): Promise<number | null> {
  const total = await run.store.read(countUnsent);
  let done = 0;
  let sent = 0;
  for (let offer = await step(run, offerNext); offer; offer = await step(run, offerNext)) {
    const { sequence, batch, snapshot } = offer;
    const sealed = await run.sealer.seal(sequence, batch);
    if (!(await run.vault.append(sequence, sealed))) {
      return null;
    }
    const advance = snapshot && {
      snapshot: { ...snapshot, bytes: snapshot.bytes + sealed.length },
    };
    await step(run, (change, position) =>
      takeBatch(change, { ...position, ...advance }, { sequence, mark: markOf(sealed), batch }),
    );
    sent += sealed.length;
    done += rowsIn(batch);
    run.onProgress?.({ direction: 'up', done, total: Math.max(total, done) });
  }
  return sent;
}

/** Once all is sent, a snapshot under way is whole, and the batches before it can go. */
async function finishSnapshot(run: SyncRun): Promise<boolean> {
  const { snapshot, sequence, mark } = await step(run, async (_change, position) => position);
  if (!snapshot || !mark) {
    return false;
  }
  await run.vault.dropBefore(snapshot.first, sequence, mark);
  await step(run, (change, position) =>
    change.setLocal(SYNC_POSITION, {
      ...position,
      snapshot: undefined,
      snapshotBytes: snapshot.bytes,
    }),
  );
  return true;
}

/**
 * Brings a device that has joined the vault level with it, and compacts the vault when that is due.
 * It always pulls before it uploads.
 */
export async function syncWithVault(run: SyncRun): Promise<void> {
  for (;;) {
    const usage = await pull(run);
    const sent = await push(run);
    if (sent === null) {
      continue;
    }
    if ((await finishSnapshot(run)) || !usage) {
      return;
    }
    const grown = { ...usage, usedBytes: usage.usedBytes + sent };
    if (!(await step(run, (change, position) => beginSnapshotIfDue(change, position, grown)))) {
      return;
    }
  }
}
