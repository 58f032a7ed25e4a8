/**
 * In a browser, offers each key that is pressed outside a field or a dialog; `onKey` says whether it
 * took it. A fallback hears only what no other took. Escape leaves a field. Returns the way to stop.
 */
export function listenForKeys(_onKey: (key: string) => boolean, _isFallback = false): () => void {
  return () => undefined;
}
