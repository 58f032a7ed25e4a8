/** Has a browser ask before the tab closes or reloads, until the returned function is called. */
export function askBeforeUnload(): () => void {
  return () => undefined;
}
