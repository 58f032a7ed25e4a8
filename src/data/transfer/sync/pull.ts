import type { Change } from '@/data/engine/store/change';

import { type Batch, markOf, rowsIn } from './batch-format';
import { mergeBatch, settleMerge } from './merge';
import { startOver, SYNC_POSITION, type SyncPosition } from './position';
import { step, type SyncRun, type Usage, type VaultPage } from './run';
import { SyncStopped } from './stop';
import { markSent } from './unsent';

/** Each commit waits for the disk and makes screens read again, while a tap waits for the commit. */
const ROWS_PER_COMMIT = 6000;
const BATCH_COST_IN_ROWS = 50;

/** A batch, and where the vault holds it. */
export interface Held {
  sequence: number;
  mark: string;
  batch: Batch;
}

/** The rows and the new position commit together, so an interruption never skips or repeats a batch. */
export async function takeBatch(
  change: Change,
  position: SyncPosition,
  { sequence, mark, batch }: Held,
): Promise<SyncPosition> {
  if (sequence <= position.sequence) {
    return position;
  }
  // Only a device can seal a batch as a snapshot, so the server cannot hide others behind one.
  if (sequence > position.sequence + 1 && !(position.sequence === 0 && batch.opensSnapshot)) {
    throw new SyncStopped('rolledBack');
  }
  const own = position.offered.includes(batch.id);
  await (own ? markSent(change, batch.rows) : mergeBatch(change, batch));
  const reached = {
    ...position,
    sequence,
    mark,
    offered: [],
    unsettled: position.unsettled || !own,
  };
  await change.setLocal(SYNC_POSITION, reached);
  return reached;
}

/** Opens as many as one commit takes. One that will not open fails when its own turn comes. */
async function openSome(
  { store, sealer }: SyncRun,
  first: number,
  sealed: Uint8Array[],
): Promise<Held[]> {
  const opened: Held[] = [];
  let cost = 0;
  for (const bytes of sealed) {
    try {
      const sequence = first + opened.length;
      const batch = await sealer.open(sequence, bytes);
      if (batch.schema > store.schema.version) {
        throw new SyncStopped('newer');
      }
      opened.push({ sequence, mark: markOf(bytes), batch });
      cost += rowsIn(batch) + BATCH_COST_IN_ROWS;
    } catch (error) {
      if (opened.length === 0) {
        throw error;
      }
      break;
    }
    if (cost >= ROWS_PER_COMMIT) {
      break;
    }
  }
  return opened;
}

/** It does not if the server was put back from a dump, or if a snapshot replaced that batch. */
function followsOn({ sequence, mark }: SyncPosition, page: VaultPage): boolean {
  const isSameBatch = mark === undefined || page.mark === undefined || page.mark === mark;
  return sequence === 0 || (page.head >= sequence && page.first === sequence + 1 && isSameBatch);
}

async function takePage(
  run: SyncRun,
  { first, batches, head }: VaultPage,
  start: number,
): Promise<void> {
  for (let done = 0; done < batches.length;) {
    const opened = await openSome(run, first + done, batches.slice(done));
    await step(run, async (change, position) => {
      let reached = position;
      for (const held of opened) {
        reached = await takeBatch(change, reached, held);
      }
    });
    done += opened.length;
    run.onProgress?.({ direction: 'down', done: first + done - start, total: head + 1 - start });
  }
}

/** Takes in every batch that this device lacks. */
export async function pull(run: SyncRun): Promise<Usage | undefined> {
  let start: number | undefined;
  for (;;) {
    const position = await step(run, async (_change, held) => held);
    const page = await run.vault.pull(position.sequence);
    if (!followsOn(position, page)) {
      await step(run, startOver);
      start = undefined;
      continue;
    }
    start ??= page.first;
    await takePage(run, page, start);
    if (page.first + page.batches.length > page.head) {
      await step(run, async (change, reached) => {
        // A device that last synced under schema 1 has no mark yet.
        const mark = reached.mark ?? page.mark ?? undefined;
        if (reached.unsettled) {
          await settleMerge(change);
        }
        if (reached.unsettled || mark !== reached.mark) {
          await change.setLocal(SYNC_POSITION, { ...reached, mark, unsettled: false });
        }
      });
      return page.usage;
    }
  }
}
