/** Has a browser ask before the tab closes or reloads, until the returned function is called. */
export function askBeforeUnload(): () => void {
  return () => undefined;
}

/**
 * Calls `onBack` in place of a browser's own Back, until the returned function is called.
 * A phone's back button and gesture go through the navigator, which can be stopped already.
 */
export function catchBrowserBack(_onBack: () => void): () => void {
  return () => undefined;
}
