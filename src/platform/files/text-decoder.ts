import { TextDecoder } from '@exodus/bytes/encoding-lite.js';

/** A phone's own TextDecoder knows only UTF-8, and the detector of encodings needs the standard one. */
export function completeTextDecoder(): void {
  Object.assign(globalThis, { TextDecoder });
}
