import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { analyse } from 'chardet';

const SAMPLE_BYTES = 8192;
const WELL_FORMED = 80;
const SUPPORTED = /^(UTF-8|UTF-16|windows|ISO-8859)/;

/** Hermes's own TextDecoder knows only UTF-8. */
export function decodeText(bytes: Uint8Array): string {
  // Detection is slow, so it sees only the stretch where the first accent is.
  let accent = 0;
  while (accent < bytes.length && (bytes[accent] ?? 0) < 0x80) {
    accent++;
  }
  const start = Math.max(0, accent - (accent % 4) - SAMPLE_BYTES / 4);
  const likely = analyse(bytes.subarray(start, start + SAMPLE_BYTES));
  // `detect` alone calls a short UTF-8 statement Latin-1 for its Spanish words, garbling its accents.
  const best =
    likely.find(({ name, confidence }) => name === 'UTF-8' && confidence >= WELL_FORMED) ??
    likely.find(({ name }) => SUPPORTED.test(name));
  return legacyHookDecode(bytes, best?.name);
}
