import { unzipSync } from 'fflate';

import { MAX_UNPACKED_BYTES, Unreadable } from '../unreadable';

const MAX_ENTRIES = 5000;

/** Unpacks the files whose paths match. An entry never grows past the size that it states. */
export function unpack(zip: Uint8Array, wanted: RegExp): Map<string, Uint8Array> {
  let size = 0;
  let entries = 0;
  try {
    unzipSync(zip, {
      filter({ originalSize }) {
        size += originalSize;
        entries += 1;
        if (size > MAX_UNPACKED_BYTES || entries > MAX_ENTRIES) {
          throw new Unreadable('unpacksTooLarge');
        }
        return false;
      },
    });
    const files = unzipSync(zip, {
      filter: ({ name }) => wanted.test(name) && !name.startsWith('__MACOSX'),
    });
    return new Map(Object.entries(files));
  } catch (error) {
    throw error instanceof Unreadable ? error : new Unreadable('damaged');
  }
}
