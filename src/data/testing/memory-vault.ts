import { createSealer } from '@/data/transfer/sync/batch-format';
import { joinVault } from '@/data/transfer/sync/position';
import { syncWithVault, type Vault } from '@/data/transfer/sync/sync';

import { nodeCipher } from './node-cipher';
import type { TestApp } from './test-app';

const BATCHES_PER_PULL = 3;

/** The server's two rules for a vault, in memory, so that tests can steer races and faults. */
export class MemoryVault implements Vault {
  readonly batches: Uint8Array[] = [];
  readonly id: string;
  readonly key = new Uint8Array(16).fill(7);

  constructor(id = 'vault') {
    this.id = id;
  }

  async pull(after: number): ReturnType<Vault['pull']> {
    return {
      head: this.batches.length,
      batches: this.batches.slice(after, after + BATCHES_PER_PULL),
    };
  }

  async append(sequence: number, bytes: Uint8Array): Promise<boolean> {
    const isNext = sequence === this.batches.length + 1;
    if (isNext) {
      this.batches.push(bytes);
    }
    return isNext;
  }

  /** Syncs a device, through a faulty network or with another key if given. */
  async sync(app: TestApp, { vault = this as Vault, key = this.key } = {}): Promise<void> {
    await app.act(joinVault, this.id);
    await syncWithVault({
      store: app.store,
      vault,
      sealer: createSealer(nodeCipher, key, this.id),
    });
  }
}
