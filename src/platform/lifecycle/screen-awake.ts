import { useKeepAwake } from 'expo-keep-awake';

/** Keeps the screen from locking while the component is mounted. */
export function useScreenAwake(): void {
  // On Android, letting go fails if the activity has gone first.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
}
