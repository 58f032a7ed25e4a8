import { strFromU8, unzipSync, ZipPassThrough } from 'fflate';
import * as v from 'valibot';

import {
  EXPORT_APP,
  EXPORT_FORMAT,
  type Manifest,
  MANIFEST_FILE,
  manifestRule,
  MAX_EXPORT_BYTES,
} from './manifest';

const MEGABYTE = 1_000_000;
const MAX_FILE_BYTES = 500 * MEGABYTE;
const MAX_UNPACKED_BYTES = 50_000 * MEGABYTE;

export type ExportFault = 'notAnExport' | 'damaged' | 'newer' | 'tooLarge';

export class UnusableExport extends Error {
  readonly fault: ExportFault;

  constructor(fault: ExportFault) {
    super(`Unusable export: ${fault}`);
    this.fault = fault;
  }
}

export interface ExportArchive {
  manifest: Manifest;
  /** Unpacks one JSON file, and checks it against the manifest's checksum. */
  read(name: string, crc: number): unknown;
}

function orFault<Value>(fault: ExportFault, work: () => Value): Value {
  try {
    return work();
  } catch {
    throw new UnusableExport(fault);
  }
}

/** The unzipper does not check checksums, so the zipper computes this one. */
function crcOf(bytes: Uint8Array): number {
  const file = new ZipPassThrough('');
  file.ondata = () => undefined;
  file.push(bytes, true);
  return file.crc;
}

function listSizes(zip: Uint8Array): Map<string, number> {
  const sizes = new Map<string, number>();
  const isZip = strFromU8(zip.subarray(0, 2)) === 'PK';
  orFault(isZip ? 'damaged' : 'notAnExport', () =>
    unzipSync(zip, { filter: ({ name, originalSize }) => !sizes.set(name, originalSize) }),
  );
  return sizes;
}

/** Reads the manifest and refuses what cannot be restored, without unpacking any record. */
export function openExport(zip: Uint8Array, schemaVersion: number): ExportArchive {
  if (zip.length > MAX_EXPORT_BYTES) {
    throw new UnusableExport('tooLarge');
  }
  const sizes = listSizes(zip);
  // Some browsers unpack a download, and zipping it again adds a folder.
  const manifestPath = [...sizes.keys()].find((path) => path.split('/').at(-1) === MANIFEST_FILE);
  if (!manifestPath) {
    throw new UnusableExport('notAnExport');
  }
  const folder = manifestPath.slice(0, -MANIFEST_FILE.length);

  function unpack(name: string): Uint8Array {
    const path = folder + name;
    if ((sizes.get(path) ?? 0) > MAX_FILE_BYTES) {
      throw new UnusableExport('tooLarge');
    }
    return orFault('damaged', () =>
      v.parse(
        v.instance(Uint8Array),
        unzipSync(zip, { filter: (file) => file.name === path })[path],
      ),
    );
  }

  const parse = (bytes: Uint8Array): unknown =>
    orFault('damaged', () => JSON.parse(strFromU8(bytes)));
  const stated = parse(unpack(MANIFEST_FILE));
  if (
    !v.is(v.object({ app: v.literal(EXPORT_APP), format: v.number(), schema: v.number() }), stated)
  ) {
    throw new UnusableExport('notAnExport');
  }
  if (stated.format > EXPORT_FORMAT || stated.schema > schemaVersion) {
    throw new UnusableExport('newer');
  }
  const manifest = orFault('damaged', () => v.parse(manifestRule, stated));
  const listed = [...manifest.files, ...manifest.deletedFiles];
  const unpacked = listed.reduce((sum, { name }) => sum + (sizes.get(folder + name) ?? 0), 0);
  if (unpacked > MAX_UNPACKED_BYTES) {
    throw new UnusableExport('tooLarge');
  }
  return {
    manifest,
    read(name, crc) {
      const bytes = unpack(name);
      if (crcOf(bytes) !== crc) {
        throw new UnusableExport('damaged');
      }
      return parse(bytes);
    },
  };
}
