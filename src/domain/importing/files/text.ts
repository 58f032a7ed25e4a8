import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';

/** With any other code page on the list, a short Spanish file can pass for Polish or Russian. */
const ENCODINGS = ['utf-8', 'windows-1252', 'utf-16le', 'utf-16be'];

/** The detector is large, and slow to start, so it loads with the first file. */
export async function decodeText(bytes: Uint8Array): Promise<string> {
  const { chardet } = await import('jschardet');
  const { encoding } = chardet.detect(bytes, {
    includeEncodings: ENCODINGS,
    maxBytes: Number.MAX_SAFE_INTEGER,
  });
  // It spells "utf-16le" as Python does.
  return legacyHookDecode(bytes, encoding?.replace('-16-', '-16'));
}

/** Gets the detector's start out of the way, while the user is still looking for the file. */
export async function warmDecoder(): Promise<void> {
  await decodeText(Uint8Array.of(0x61));
}
