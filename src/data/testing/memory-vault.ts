import { createSealer, markOf } from '@/data/transfer/sync/batch-format';
import { joinVault } from '@/data/transfer/sync/position';
import type { Vault, VaultPage } from '@/data/transfer/sync/run';
import { syncWithVault } from '@/data/transfer/sync/sync';

import { nodeCipher } from './node-cipher';
import { openTestApp, type TestApp } from './test-app';

const BATCHES_PER_PULL = 3;
const QUOTA_BYTES = 200_000_000;

/** The server's rules for a vault, in memory, so that tests can steer races and faults. */
export class MemoryVault implements Vault {
  batches: Uint8Array[] = [];
  /** How many batches snapshots have replaced. */
  dropped = 0;
  readonly id: string;
  readonly key = new Uint8Array(16).fill(7);

  constructor(id = 'vault') {
    this.id = id;
  }

  get head(): number {
    return this.dropped + this.batches.length;
  }

  get usedBytes(): number {
    return this.batches.reduce((sum, { length }) => sum + length, 0);
  }

  async pull(after: number): Promise<VaultPage> {
    const start = Math.max(after - this.dropped, 0);
    return {
      head: this.head,
      first: this.dropped + start + 1,
      batches: this.batches.slice(start, start + BATCHES_PER_PULL),
      mark: this.markAt(after),
      usage: { usedBytes: this.usedBytes, quotaBytes: QUOTA_BYTES },
    };
  }

  async append(sequence: number, bytes: Uint8Array): Promise<boolean> {
    const isNext = sequence === this.head + 1;
    if (isNext) {
      this.batches.push(bytes);
    }
    return isNext;
  }

  async dropBefore(first: number, last: number, mark: string): Promise<void> {
    if (this.markAt(last) === mark) {
      this.dropped += this.batches.splice(0, first - 1 - this.dropped).length;
    }
  }

  /** Returns a function that puts the vault back as it is now. */
  dump(): () => void {
    const held = { batches: [...this.batches], dropped: this.dropped };
    return () => Object.assign(this, held, { batches: [...held.batches] });
  }

  /** Syncs a device, with another key or with some calls going wrong if given. */
  async sync(app: TestApp, { vault = {} as Partial<Vault>, key = this.key } = {}): Promise<void> {
    await app.act(joinVault, this.id);
    await syncWithVault({
      store: app.store,
      vault: {
        pull: (...args) => this.pull(...args),
        append: (...args) => this.append(...args),
        dropBefore: (...args) => this.dropBefore(...args),
        ...vault,
      },
      sealer: createSealer(nodeCipher, key, this.id),
    });
  }

  private markAt(sequence: number): string | null {
    const batch = this.batches[sequence - this.dropped - 1];
    return batch ? markOf(batch) : null;
  }
}

interface Pair {
  phone: TestApp;
  tablet: TestApp;
  /** Until both have everything. */
  sync: () => Promise<void>;
}

/** The app, and a new device that has all that it has. */
export async function pairedDevices(phone: TestApp, isTabletFirst = false): Promise<Pair> {
  const vault = new MemoryVault();
  const tablet = await openTestApp({ plan: 'pro', onboarded: false });
  await vault.sync(phone);
  await vault.sync(tablet);
  async function sync(): Promise<void> {
    const [first, second] = isTabletFirst ? [tablet, phone] : [phone, tablet];
    for (const app of [first, second, first, second]) {
      await vault.sync(app);
    }
  }
  return { phone, tablet, sync };
}
