import type { Vault, VaultPage } from '@/data/transfer/sync/run';
import { SyncStopped } from '@/data/transfer/sync/stop';

import { ApiFailure, failedWith } from '../api/failure';
import type { Server } from '../api/server';
import type { WholeReply } from '../api/transport';

const FRAME_HEADER_BYTES = 8;

const NO_MARK = 'none';

function offline(): never {
  throw new ApiFailure('offline');
}

/**
 * A frame is a batch's number and length, then its bytes. A hotel's sign-in page, or a reply that
 * was cut short and handed over as whole, must not pass for an emptied or a damaged backup.
 */
function readPage({ headers, body }: WholeReply, since: number): VaultPage {
  const head = Number(headers.get('Vault-Head') ?? offline());
  const view = new DataView(body.buffer, body.byteOffset);
  const batches: Uint8Array[] = [];
  for (let at = 0; at < body.byteLength;) {
    const start = at + FRAME_HEADER_BYTES;
    at =
      start + (start > body.byteLength ? offline() : view.getUint32(at + FRAME_HEADER_BYTES / 2));
    batches.push(at > body.byteLength ? offline() : body.subarray(start, at));
  }
  if (batches.length === 0 && head > since) {
    offline();
  }
  const mark = headers.get('Vault-Mark') ?? undefined;
  const [usedBytes = 0, quotaBytes] = headers.get('Vault-Usage')?.split('/').map(Number) ?? [];
  return {
    head,
    first: batches.length > 0 ? view.getUint32(0) : since + 1,
    batches,
    mark: mark === NO_MARK ? null : mark,
    usage: quotaBytes ? { usedBytes, quotaBytes } : undefined,
  };
}

function stopIfRefused(error: unknown): never {
  if (failedWith(error, 'vault_not_found', 'vault_replaced')) {
    throw new SyncStopped('vaultGone');
  }
  throw failedWith(error, 'vault_full') ? new SyncStopped('quotaFull') : error;
}

export function serverVault(server: Server, vaultId: string): Vault {
  return {
    async pull(since) {
      const response = await server
        .request('get /vault/{vaultId}/batches', { path: { vaultId }, query: { since } })
        .catch(stopIfRefused);
      return readPage(response, since);
    },
    append: (sequence, bytes) =>
      server
        .call('put /vault/{vaultId}/batches/{sequence}', { path: { vaultId, sequence }, bytes })
        .then(
          () => true,
          (error: unknown) => !failedWith(error, 'vault_head_moved') && stopIfRefused(error),
        ),
    async dropBefore(before, last, mark) {
      await server
        .call('delete /vault/{vaultId}/batches', {
          path: { vaultId },
          query: { before, last, mark },
        })
        .catch(stopIfRefused);
    },
  };
}
