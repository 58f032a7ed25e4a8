import { sha256 } from '@noble/hashes/sha2.js';
import { base32crockford } from '@scure/base';

export const RECOVERY_KEY_BYTES = 16;

const WRITTEN_LENGTH = 28;

/** Seven groups of four characters. The last byte is a check, which tells a typo from a wrong key. */
export function writeRecoveryKey(key: Uint8Array): string {
  const text = base32crockford.encode(Uint8Array.of(...key, ...sha256(key).subarray(0, 1)));
  return text.replace(/(.{4})(?=.)/g, '$1-');
}

/** Takes any letter case, spaces or dashes, and O, I or L for 0 and 1. Null for a mistyped key. */
export function readRecoveryKey(text: string): Uint8Array | null {
  const characters = text.replace(/[\s\-‐–—]/g, '');
  if (characters.length !== WRITTEN_LENGTH) {
    return null;
  }
  try {
    const bytes = base32crockford.decode(characters);
    const key = bytes.slice(0, RECOVERY_KEY_BYTES);
    return sha256(key)[0] === bytes[RECOVERY_KEY_BYTES] ? key : null;
  } catch {
    return null;
  }
}
