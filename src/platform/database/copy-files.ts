import { Directory, File, Paths } from 'expo-file-system';
import { backupDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import { making, using } from './turns';

function folder(): Directory {
  return new Directory(Paths.document, 'copies');
}

export async function listCopyFiles(): Promise<string[]> {
  return folder().exists
    ? folder()
        .list()
        .map(({ name }) => name)
    : [];
}

export function openCopyFile(name: string): Promise<SQLiteDatabase> {
  return making(() => openDatabaseAsync(name, {}, folder().uri));
}

/** No write may be under way. The file gets its name only once it is whole. */
export async function saveCopyFile(name: string, sourceDatabase: SQLiteDatabase): Promise<void> {
  folder().create({ idempotent: true });
  const partial = `${name}.part`;
  const destDatabase = await openCopyFile(partial);
  try {
    await using(() => backupDatabaseAsync({ sourceDatabase, destDatabase }));
  } finally {
    await destDatabase.closeAsync();
  }
  new File(folder(), partial).rename(name);
}

export async function removeCopyFile(name: string): Promise<void> {
  new File(folder(), name).delete();
}
