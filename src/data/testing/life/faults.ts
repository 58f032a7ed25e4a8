import fc from 'fast-check';

import type { Vault } from '@/data/transfer/sync/run';

import type { MemoryVault } from '../memory-vault';
import type { TestApp } from '../test-app';

const KINDS = ['none', 'lostRequest', 'lostReply', 'cutOff', 'killed', 'compaction'] as const;

/** What goes wrong in one sync, and how far into it. */
export interface Fault {
  kind: (typeof KINDS)[number];
  after: number;
}

export const FAULTS: fc.Arbitrary<Fault> = fc.record({
  kind: fc.constantFrom(...KINDS),
  after: fc.nat(299),
});

class Interrupted extends Error {}

function interrupt(): never {
  throw new Interrupted();
}

function networkWith(vault: MemoryVault, { kind, after }: Fault): Partial<Vault> {
  let pullsLeft = after % 3;
  return {
    async pull(since) {
      if (kind === 'cutOff' && pullsLeft-- === 0) {
        interrupt();
      }
      const page = await vault.pull(since);
      const outgrown = { usedBytes: 1e9, quotaBytes: Infinity };
      return kind === 'compaction' ? { ...page, usage: outgrown } : page;
    },
    async append(sequence, bytes) {
      const isIn = kind === 'lostRequest' ? interrupt() : await vault.append(sequence, bytes);
      return kind === 'lostReply' ? interrupt() : isIn;
    },
  };
}

/** One attempt to sync. A kill is a statement that fails, which takes its transaction with it. */
export async function syncWithFault(vault: MemoryVault, app: TestApp, fault: Fault): Promise<void> {
  const { connection } = app;
  const { query } = connection;
  let statementsLeft = fault.kind === 'killed' ? fault.after : Infinity;
  connection.query = async (sql, args) => (statementsLeft-- > 0 ? query(sql, args) : interrupt());
  try {
    await vault.sync(app, { vault: networkWith(vault, fault) });
  } catch (error) {
    if (!(error instanceof Interrupted)) {
      throw error;
    }
  } finally {
    connection.query = query;
  }
}
