import { File } from 'expo-file-system';
import {
  clearSharedPayloads,
  getResolvedSharedPayloadsAsync,
  getSharedPayloads,
} from 'expo-sharing';

import type { TakeIncoming } from './incoming-type';

export const takeIncoming: TakeIncoming = async (maxBytesFor) => {
  try {
    // Resolving a web address would fetch it.
    const payloads = getSharedPayloads();
    const hasAddress = payloads.some(({ shareType }) => shareType === 'url');
    const resolved = hasAddress ? [] : await getResolvedSharedPayloadsAsync();
    // Android calls a CSV file text, so only its copy tells them apart.
    const shared = resolved.find(({ contentUri }) => contentUri);
    if (!shared?.contentUri) {
      const text = payloads.map(({ value }) => value).join('\n');
      return text === '' ? { kind: 'cancelled' } : { kind: 'text', text };
    }
    const file = new File(shared.contentUri);
    const name = shared.originalName ?? file.name;
    return file.size > maxBytesFor(name)
      ? { kind: 'tooLarge' }
      : { kind: 'picked', name, bytes: await file.bytes() };
  } finally {
    // This deletes the copy too.
    clearSharedPayloads();
  }
};

/** Only a browser has files dropped on it. Returns how to stop. */
export function onFileDropped(_listener: () => void): () => void {
  return () => undefined;
}
