import { SyncStopped } from '@/data/transfer/sync/stop';
import type { Vault } from '@/data/transfer/sync/sync';

import { ApiFailure, failedWith } from '../api/failure';
import type { Server } from '../api/server';

const FRAME_HEADER_BYTES = 8;

/** A frame is a batch's number and length, then its bytes. The seal proves the number. */
function readFrames(buffer: ArrayBuffer): Uint8Array[] {
  const view = new DataView(buffer);
  const batches: Uint8Array[] = [];
  for (let at = 0; at < buffer.byteLength;) {
    const length = view.getUint32(at + FRAME_HEADER_BYTES / 2);
    batches.push(new Uint8Array(buffer, at + FRAME_HEADER_BYTES, length));
    at += FRAME_HEADER_BYTES + length;
  }
  return batches;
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
      const head = response.headers.get('Vault-Head');
      const body = await response.arrayBuffer().catch(() => null);
      // A hotel's sign-in page must not pass for an emptied backup.
      if (head === null || body === null) {
        throw new ApiFailure('offline');
      }
      return { head: Number(head), batches: readFrames(body) };
    },
    append: (sequence, bytes) =>
      server
        .call('put /vault/{vaultId}/batches/{sequence}', { path: { vaultId, sequence }, bytes })
        .then(
          () => true,
          (error: unknown) => !failedWith(error, 'vault_head_moved') && stopIfRefused(error),
        ),
  };
}
