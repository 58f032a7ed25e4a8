import { backupDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import {
  copiesAmong,
  copiesToKeep,
  type Copy,
  copyName,
  type CopyReason,
} from '@/domain/sync/copies';

import { listCopyFiles, openCopyFile, removeCopyFile, saveCopyFile } from './copy-files';
import { deleteDatabase } from './database-removal';
import { openConnection } from './sqlite';
import { using } from './turns';

/** How SQLite words SQLITE_CORRUPT and SQLITE_NOTADB. expo-sqlite passes on only the words. */
const DAMAGE = /malformed|not a database/;

export async function listCopies(): Promise<Copy[]> {
  return copiesAmong(await listCopyFiles());
}

export async function removeCopies(but: Copy[] = []): Promise<void> {
  for (const file of await listCopyFiles()) {
    if (!but.some(({ name }) => file.startsWith(name) && !file.includes('.part'))) {
      await removeCopyFile(file);
    }
  }
}

export function removeOldCopies(): Promise<void> {
  return listCopies().then((copies) => removeCopies(copiesToKeep(copies)));
}

export async function saveCopy(database: SQLiteDatabase, reason: CopyReason): Promise<string> {
  const name = copyName(Date.now(), reason);
  await saveCopyFile(name, database);
  return name;
}

/**
 * Copies a database that the app could not open. If the `cause` was damage, the file is then
 * deleted, copied or not, since SQLite may refuse to write over it.
 */
export async function setAside(databaseName: string, cause: unknown): Promise<void> {
  const saving = openConnection(databaseName, () => undefined).then((connection) =>
    saveCopy(connection.database, 'goingBack').finally(() => connection.close()),
  );
  if (DAMAGE.test(String(cause))) {
    await saving.catch(console.warn);
    await deleteDatabase(databaseName);
  } else {
    await saving;
  }
}

/** In one transaction, so a kill leaves the database as it was. The app must not have it open. */
export async function replaceWithCopy(databaseName: string, copy: string): Promise<void> {
  const sourceDatabase = await openCopyFile(copy);
  try {
    const replaced = await openConnection(databaseName, () => undefined);
    await using(() =>
      backupDatabaseAsync({ sourceDatabase, destDatabase: replaced.database }),
    ).finally(() => replaced.close());
  } finally {
    await sourceDatabase.closeAsync();
  }
}
