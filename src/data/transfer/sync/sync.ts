import type { Action, Change } from '@/data/engine/store/change';
import type { Store } from '@/data/engine/store/store';

import type { Batch, Sealer } from './batch-format';
import { mergeBatch, settleMerge } from './merge';
import { SYNC_POSITION, type SyncPosition } from './position';
import { SyncStopped } from './stop';
import { countUnsent, markSent, nextUnsent } from './unsent';

/** Each commit waits for the disk and makes screens read again, while a tap waits for the commit. */
const ROWS_PER_COMMIT = 6000;
const BATCH_COST_IN_ROWS = 50;

/** One vault on the server. Both calls throw `SyncStopped` if it is gone or full. */
export interface Vault {
  /** The last batch's number, and the first few batches numbered above `after`, in order. */
  pull(after: number): Promise<{ head: number; batches: Uint8Array[] }>;
  /** False if another batch has taken this number. */
  append(sequence: number, bytes: Uint8Array): Promise<boolean>;
}

export interface SyncProgress {
  direction: 'down' | 'up';
  done: number;
  total: number;
}

export interface SyncRun {
  store: Store;
  vault: Vault;
  sealer: Sealer;
  onProgress?: (progress: SyncProgress) => void;
}

/** Runs one step, unless the device has left this vault since the run began. */
async function step<Value>(
  { store, sealer }: SyncRun,
  action: Action<[SyncPosition], Value>,
): Promise<Value> {
  const outcome = await store.run(async (change) => {
    const position = await change.getLocal(SYNC_POSITION);
    if (position?.vaultId !== sealer.vaultId) {
      throw new SyncStopped('vaultGone');
    }
    return action(change, position);
  });
  if (!outcome.ok) {
    const { refusal } = outcome;
    throw refusal.kind === 'failed'
      ? refusal.cause
      : new Error(`Sync was refused: ${refusal.kind}`);
  }
  return outcome.value;
}

/** The rows and the new position commit together, so an interruption never skips or repeats a batch. */
async function takeBatch(
  change: Change,
  position: SyncPosition,
  sequence: number,
  batch: Batch,
): Promise<SyncPosition> {
  if (sequence !== position.sequence + 1) {
    return position;
  }
  const own = position.offered.includes(batch.id);
  await (own ? markSent(change, batch.rows) : mergeBatch(change, sequence, batch));
  const reached = {
    ...position,
    sequence,
    offered: [],
    unsettled: position.unsettled || !own,
  };
  await change.setLocal(SYNC_POSITION, reached);
  return reached;
}

const rowsIn = ({ rows }: Batch): number => rows.reduce((sum, [, some]) => sum + some.length, 0);

/** Opens as many as one commit takes. One that will not open fails when its own turn comes. */
async function openSome(
  { store, sealer }: SyncRun,
  first: number,
  sealed: Uint8Array[],
): Promise<Batch[]> {
  const opened: Batch[] = [];
  let cost = 0;
  for (const bytes of sealed) {
    try {
      const batch = await sealer.open(first + opened.length, bytes);
      if (batch.schema > store.schema.version) {
        throw new SyncStopped('newer');
      }
      opened.push(batch);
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

async function pull(run: SyncRun): Promise<void> {
  const start = await step(run, async (_change, position) => position.sequence);
  let sequence = start;
  for (;;) {
    const { head, batches } = await run.vault.pull(sequence);
    if (head < sequence || (head > sequence && batches.length === 0)) {
      throw new SyncStopped('rolledBack');
    }
    for (const last = sequence + batches.length; sequence < last;) {
      const first = sequence + 1;
      const opened = await openSome(run, first, batches.slice(sequence - last));
      await step(run, async (change, position) => {
        let reached = position;
        for (const [at, batch] of opened.entries()) {
          reached = await takeBatch(change, reached, first + at, batch);
        }
      });
      sequence += opened.length;
      run.onProgress?.({ direction: 'down', done: sequence - start, total: head - start });
    }
    if (sequence >= head) {
      break;
    }
  }
  await step(run, async (change, position) => {
    if (position.unsettled) {
      await settleMerge(change);
      await change.setLocal(SYNC_POSITION, { ...position, unsettled: false });
    }
  });
}

async function offerNext(change: Change, position: SyncPosition): Promise<[number, Batch] | null> {
  const rows = await nextUnsent(change);
  if (rows.length === 0) {
    return null;
  }
  const id = change.newId();
  await change.setLocal(SYNC_POSITION, { ...position, offered: [...position.offered, id] });
  return [position.sequence + 1, { id, schema: change.schema.version, rows }];
}

/** False if another device got in first. */
async function push(run: SyncRun): Promise<boolean> {
  const total = await run.store.read(countUnsent);
  let done = 0;
  for (let offer = await step(run, offerNext); offer; offer = await step(run, offerNext)) {
    const [sequence, batch] = offer;
    if (!(await run.vault.append(sequence, await run.sealer.seal(sequence, batch)))) {
      return false;
    }
    await step(run, (change, position) => takeBatch(change, position, sequence, batch));
    done += rowsIn(batch);
    run.onProgress?.({ direction: 'up', done, total: Math.max(total, done) });
  }
  return true;
}

/** Brings a device that has joined the vault level with it. It always pulls before it uploads. */
export async function syncWithVault(run: SyncRun): Promise<void> {
  do {
    await pull(run);
  } while (!(await push(run)));
}
