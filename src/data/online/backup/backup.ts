import { createSealer, keyCheckOf } from '@/data/transfer/sync/batch-format';
import { joinVault } from '@/data/transfer/sync/position';
import type { SyncProgress } from '@/data/transfer/sync/run';
import { SyncStopped } from '@/data/transfer/sync/stop';
import { syncWithVault } from '@/data/transfer/sync/sync';
import { readRecoveryKey, writeRecoveryKey } from '@/domain/sync/recovery-key';
import { Turns } from '@/domain/turns';
import type { Cipher } from '@/platform/security/cipher-type';
import type { Secrets } from '@/platform/security/secret-names';

import type { Wire } from '../api/contract';
import { ApiFailure } from '../api/failure';
import { signedInAccount } from '../api/owner';
import type { Server } from '../api/server';
import { activeBackup, BACKUP_LINK, noteSyncFailure, noteSyncResult } from './link';
import { markOffered } from './offer';
import { serverVault } from './server-vault';

export interface BackupServices {
  server: Server;
  secrets: Secrets;
  cipher: Cipher;
}

export interface NewBackup {
  vaultId: string;
  key: Uint8Array;
  /** The backup that the user has agreed to lose. */
  replaces?: string;
}

export async function heldRecoveryKey(secrets: Secrets): Promise<Uint8Array | null> {
  return readRecoveryKey((await secrets.read('recovery-key')) ?? '');
}

async function link(
  { server, secrets }: BackupServices,
  vaultId: string,
  key: Uint8Array,
): Promise<void> {
  const account = await server.store.read(signedInAccount);
  if (!account) {
    throw new ApiFailure('signed_out');
  }
  await secrets.write('recovery-key', writeRecoveryKey(key));
  await server.save(async (change) => {
    await joinVault(change, vaultId);
    await markOffered(change, account.userId);
    await change.setLocal(BACKUP_LINK, {
      userId: account.userId,
      vaultId,
      syncedAt: null,
      stopped: null,
    });
  });
}

/** Safe to repeat. The key in use is replaced only once the server has the new vault. */
export async function startBackup(
  services: BackupServices,
  { vaultId, key, replaces }: NewBackup,
): Promise<void> {
  const json = { id: vaultId, keyCheck: keyCheckOf(key, vaultId), replaces };
  await services.server.call('put /vault', { json });
  await link(services, vaultId, key);
}

/** False, and nothing changes, if the key is another backup's. */
export async function joinBackup(
  services: BackupServices,
  vault: Wire<'Vault'>,
  key: Uint8Array,
): Promise<boolean> {
  const fits = vault.keyCheck === keyCheckOf(key, vault.id);
  if (fits) {
    await link(services, vault.id, key);
  }
  return fits;
}

/** Stops syncing this device. The records and the server's copy both stay. */
export async function leaveBackup({ server, secrets }: BackupServices): Promise<void> {
  await server.save((change) => change.setLocal(BACKUP_LINK, null));
  await secrets.remove('recovery-key');
}

export async function deleteBackup(services: BackupServices, vaultId: string): Promise<void> {
  await services.server.call('delete /vault/{vaultId}', { path: { vaultId } });
  await leaveBackup(services);
}

async function syncOnce(
  { server, secrets, cipher }: BackupServices,
  onProgress?: (progress: SyncProgress) => void,
): Promise<void> {
  const { store } = server;
  const vaultId = (await store.read(activeBackup))?.vaultId;
  if (!vaultId) {
    return;
  }
  try {
    const key = await heldRecoveryKey(secrets);
    if (!key) {
      throw new SyncStopped('keyMissing');
    }
    const sealer = createSealer(cipher, key, vaultId);
    const vault = serverVault(server, vaultId);
    const requireOn = async (): Promise<void> => {
      if ((await store.read(activeBackup))?.vaultId !== vaultId) {
        throw new ApiFailure('signed_out');
      }
    };
    await syncWithVault({
      store,
      sealer,
      onProgress,
      // Turning the backup off also ends a long first run.
      vault: {
        ...vault,
        pull: (after) => requireOn().then(() => vault.pull(after)),
        append: (sequence, bytes) => requireOn().then(() => vault.append(sequence, bytes)),
      },
    });
    await server.save(noteSyncResult, vaultId, null);
  } catch (error) {
    if (!(error instanceof SyncStopped)) {
      await store.run(noteSyncFailure, vaultId);
      throw error;
    }
    await server.save(noteSyncResult, vaultId, error.reason);
  }
}

/** The background task may start one while the app's own is under way. */
const runs = new WeakMap<Server, Turns>();

/** One run, if the backup is on. A stop is recorded for the user; other failures are thrown. */
export function syncBackup(
  services: BackupServices,
  onProgress?: (progress: SyncProgress) => void,
): Promise<void> {
  const turns = runs.get(services.server) ?? new Turns();
  runs.set(services.server, turns);
  return turns.write(() => syncOnce(services, onProgress));
}
