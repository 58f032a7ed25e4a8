/** expo-sharing opens the app with a link of its own. */
export function redirectSystemPath({ path }: { path: string }): string {
  return /^[\w.+-]+:\/\/expo-sharing\b/.test(path) ? '/shared' : path;
}
