import { deleteDatabaseAsync } from 'expo-sqlite';

/** The app must not have it open. */
export function deleteDatabase(name: string): Promise<void> {
  return deleteDatabaseAsync(name);
}
