import type { Href } from 'expo-router';

import { openExport, UnusableExport } from '@/data/transfer/export/archive';
import { MAX_EXPORT_BYTES } from '@/data/transfer/export/manifest';
import { MAX_FILE_BYTES } from '@/domain/importing/unreadable';
import { takeIncoming } from '@/platform/files/incoming';

import { handedFile, handedText } from '../shared/handed';

/** Far more than Quick add reads, so that it still says that the text is too long. */
const MAX_TEXT_LENGTH = 50_000;

const isZip = (name: string): boolean => /\.zip$/i.test(name);

/** A damaged export, or one from a newer app, is still for Restore to explain. */
function isOwnExport(name: string, bytes: Uint8Array): boolean {
  try {
    openExport(bytes, Infinity);
    return true;
  } catch (error) {
    return isZip(name) && error instanceof UnusableExport && error.fault !== 'notAnExport';
  }
}

/** Takes what was shared, and names the preview that it belongs in. Nothing is saved. */
export async function destinationOfShare(): Promise<Href | null> {
  const incoming = await takeIncoming((name) => (isZip(name) ? MAX_EXPORT_BYTES : MAX_FILE_BYTES));
  if (incoming.kind === 'cancelled') {
    return null;
  }
  if (incoming.kind === 'text') {
    handedText.give(incoming.text.slice(0, MAX_TEXT_LENGTH));
    return '/capture';
  }
  handedFile.give(incoming);
  return incoming.kind === 'picked' && isOwnExport(incoming.name, incoming.bytes)
    ? '/restore'
    : '/import';
}
