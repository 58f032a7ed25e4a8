import type { Action } from '@/data/engine/store/change';
import type { Store } from '@/data/engine/store/store';

import type { Sealer } from './batch-format';
import { SYNC_POSITION, type SyncPosition } from './position';
import { SyncStopped } from './stop';

export interface Usage {
  usedBytes: number;
  quotaBytes: number;
}

export interface VaultPage {
  /** The last batch's number. */
  head: number;
  /** The number of the first of `batches`. It skips those that a snapshot has replaced. */
  first: number;
  batches: Uint8Array[];
  /** Of the batch that was asked after, or null if it is not held. An older server does not say. */
  mark?: string | null;
  /** Left out by an older server, which cannot drop batches. */
  usage?: Usage;
}

/** One vault on the server. Each call throws `SyncStopped` if it is gone or full. */
export interface Vault {
  /** The first few batches numbered above `after`, in order. */
  pull(after: number): Promise<VaultPage>;
  /** False if another batch has taken this number. */
  append(sequence: number, bytes: Uint8Array): Promise<boolean>;
  /** Drops the batches below `first`, provided that the batch numbered `last` has this mark. */
  dropBefore(first: number, last: number, mark: string): Promise<void>;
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
export async function step<Value>(
  { store, sealer }: SyncRun,
  action: Action<[SyncPosition], Value>,
): Promise<Value> {
  const outcome = await store.run(async (change) => {
    const position = await change.getLocal(SYNC_POSITION);
    if (position?.vaultId !== sealer.vaultId) {
      throw new SyncStopped('vaultGone');
    }
    return change.automatically(() => action(change, position));
  });
  if (!outcome.ok) {
    const { refusal } = outcome;
    throw refusal.kind === 'failed'
      ? refusal.cause
      : new Error(`Sync was refused: ${refusal.kind}`);
  }
  return outcome.value;
}
