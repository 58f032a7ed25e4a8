import { hkdf } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, concatBytes } from '@noble/hashes/utils.js';
import { deflateSync, inflateSync, strFromU8, strToU8 } from 'fflate';

import type { BatchRows } from '@/data/engine/database/watermelon';
import type { TableName } from '@/data/engine/schema/rows';
import type { SqlRow, SqlValue } from '@/platform/database/sql-connection';
import type { Cipher } from '@/platform/security/cipher-type';

import { SyncStopped } from './stop';

/** Format 1 is sealed alike, but its apps would take a compacted list for a damaged one. */
const FORMAT_VERSION = 2;
const TAG_BYTES = 16;
const KEY_BYTES = 32;

export interface Batch {
  /** Random. By it a device knows its own batch when the server's reply was lost. */
  id: string;
  /** The schema version that wrote it. */
  schema: number;
  rows: BatchRows;
  /** It and the batches after it hold every row, so a device may start here. */
  opensSnapshot?: boolean;
}

interface Body extends Omit<Batch, 'rows'> {
  tables: { name: TableName; columns: string[]; rows: SqlValue[][] }[];
}

export interface Sealer {
  vaultId: string;
  seal(sequence: number, batch: Batch): Promise<Uint8Array>;
  open(sequence: number, bytes: Uint8Array): Promise<Batch>;
}

export function pack({ rows, ...about }: Batch): Uint8Array {
  const tables = rows.map(([name, records]) => {
    const columns = Object.keys(records[0] ?? {});
    return {
      name,
      columns,
      rows: records.map((row) => columns.map((column) => row[column] ?? null)),
    };
  });
  const body: Body = { ...about, tables };
  return deflateSync(strToU8(JSON.stringify(body)), { level: 1 });
}

function unpack(bytes: Uint8Array): Batch {
  const { tables, ...about } = JSON.parse(strFromU8(inflateSync(bytes))) as Body;
  return {
    ...about,
    rows: tables.map(({ name, columns, rows }) => {
      const blank: SqlRow = Object.fromEntries(columns.map((column) => [column, null]));
      const filled = rows.map((values) => {
        const row = { ...blank };
        columns.forEach((column, at) => (row[column] = values[at] ?? null));
        return row;
      });
      return [name, filled];
    }),
  };
}

/** A sealed batch's last bytes, which tell it from any other that could have its number. */
export function markOf(sealed: Uint8Array): string {
  return bytesToHex(sealed.subarray(-TAG_BYTES));
}

/** The server keeps it, so that a new device can tell a wrong key from a bad batch. */
export function keyCheckOf(recoveryKey: Uint8Array, vaultId: string): string {
  return bytesToHex(hkdf(sha256, recoveryKey, strToU8(vaultId), strToU8('key check'), KEY_BYTES));
}

/** Each batch is bound to its format, vault and number, so the server cannot move or swap one. */
export function createSealer(cipher: Cipher, recoveryKey: Uint8Array, vaultId: string): Sealer {
  const key = hkdf(sha256, recoveryKey, strToU8(vaultId), strToU8('sync batch'), KEY_BYTES);
  const place = (format: number, sequence: number): Uint8Array =>
    strToU8(`${format}.${vaultId}.${sequence}`);
  return {
    vaultId,
    async seal(sequence, batch) {
      return concatBytes(
        Uint8Array.of(FORMAT_VERSION),
        await cipher.seal(key, pack(batch), place(FORMAT_VERSION, sequence)),
      );
    },
    async open(sequence, bytes) {
      const [format = 0] = bytes;
      if (format > FORMAT_VERSION) {
        throw new SyncStopped('newer');
      }
      const plain = await cipher.open(key, bytes.slice(1), place(format, sequence)).catch(() => {
        throw new SyncStopped('unreadable');
      });
      return unpack(plain);
    },
  };
}

export function rowsIn({ rows }: Batch): number {
  return rows.reduce((sum, [, some]) => sum + some.length, 0);
}
