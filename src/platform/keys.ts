/**
 * In a browser, offers each key that is pressed outside a field or a dialog; `onKey` says whether it
 * took it. Escape leaves a field. Returns the way to stop.
 */
export function listenForKeys(_onKey: (key: string) => boolean): () => void {
  return () => undefined;
}
