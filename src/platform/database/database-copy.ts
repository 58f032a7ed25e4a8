import { openDatabaseAsync } from 'expo-sqlite';

import { shareFile } from '../files/share-file';
import { JOURNAL_PRAGMAS } from './storage';

/** Hands over a database as it is, whatever its schema. The app must not have it open. */
export async function shareDatabaseCopy(name: string): Promise<void> {
  const database = await openDatabaseAsync(name);
  try {
    await database.execAsync(JOURNAL_PRAGMAS);
    await shareFile(name, await database.serializeAsync(), 'application/vnd.sqlite3');
  } finally {
    await database.closeAsync();
  }
}
