import type * as native from './incoming';
import { readPicked } from './pick-file.web';

/** Where public/share-target.js leaves the form that the system posted. */
const CACHE = 'shared';
const KEY = '/shared';

let dropped: File | undefined;

async function takePosted(): Promise<FormData | undefined> {
  // Plain HTTP has no caches, and no share target either.
  const response = await globalThis.caches?.match(KEY, { cacheName: CACHE });
  const form = await response?.formData();
  await globalThis.caches?.delete(CACHE);
  // React Native's types replace the browser's FormData here with their own.
  return form as FormData | undefined;
}

export const takeIncoming: typeof native.takeIncoming = async (maxBytesFor) => {
  const form = dropped ? undefined : await takePosted();
  const file = dropped ?? form?.get('file');
  dropped = undefined;
  if (file instanceof File && file.name !== '') {
    return readPicked(file, maxBytesFor(file.name));
  }
  const text = form?.get('text') || form?.get('title');
  return typeof text === 'string' && text !== '' ? { kind: 'text', text } : { kind: 'cancelled' };
};

export const onFileDropped: typeof native.onFileDropped = (listener) => {
  function handle(event: DragEvent): void {
    if (!event.dataTransfer?.types.includes('Files')) {
      return;
    }
    // Otherwise the browser would leave the app to show the file.
    event.preventDefault();
    if (event.type === 'drop') {
      dropped = event.dataTransfer.files[0];
      listener();
    }
  }
  const stop = new AbortController();
  window.addEventListener('dragover', handle, { signal: stop.signal });
  window.addEventListener('drop', handle, { signal: stop.signal });
  return () => stop.abort();
};
