import { copyDatabase, openCopyStore } from '@/data/device-store';
import type { Store } from '@/data/engine/store/store';
import { COPY_FOLDER, type CopyFolder } from '@/data/transfer/copies/folder';
import { eraseOldDeletions } from '@/data/transfer/deleted/erase';
import { DAILY_COPIES_KEPT } from '@/domain/sync/copies';
import { Turns } from '@/domain/turns';
import { currentText } from '@/i18n';
import { localDayOf } from '@/platform/clock';
import { listCopies, removeOldCopies } from '@/platform/database/copies';
import { removeFromFolder, saveInFolder } from '@/platform/files/chosen-folder';

const turns = new Turns();

/** It reads a copy, since an export holds up every save until it is written. */
async function exportTo(folder: CopyFolder, copy: string): Promise<CopyFolder> {
  const { exportName, exportZip } = await import('@/data/transfer/export/write');
  const store = await openCopyStore(copy);
  const zip = await store.read(exportZip, currentText().format.marks).finally(() => store.close());
  const saved = await saveInFolder(
    folder.uri,
    exportName(store.context.today),
    zip,
    'application/zip',
  );
  const files = [saved, ...folder.files];
  removeFromFolder(folder.uri, files.splice(DAILY_COPIES_KEPT));
  return { ...folder, files, savedAt: Date.now(), hasFailed: false };
}

/** A folder that has gone is noted for the user, and tried again the next time. */
export async function saveToFolder(store: Store, folder: CopyFolder, copy: string): Promise<void> {
  const saved = await exportTo(folder, copy).catch(() => ({ ...folder, hasFailed: true }));
  await store.run(async (change) => {
    if ((await change.getLocal(COPY_FOLDER))?.uri === folder.uri) {
      await change.setLocal(COPY_FOLDER, saved);
    }
  });
}

async function doWhatIsDue(store: Store): Promise<void> {
  const isToday = (at: number | null): boolean =>
    at !== null && localDayOf(at) === store.context.today;
  let copy = (await listCopies()).find(({ reason, at }) => reason === 'daily' && isToday(at))?.name;
  if (!copy) {
    // The copy comes first, since a clock that is far ahead would erase too much.
    copy = await copyDatabase(store, 'daily').finally(async () => {
      await store.run(eraseOldDeletions);
      await store.checkpoint();
    });
    await removeOldCopies();
  }
  const folder = await store.read((db) => db.getLocal(COPY_FOLDER));
  if (folder && !isToday(folder.savedAt)) {
    await saveToFolder(store, folder, copy);
  }
}

/** Makes the day's copies, and erases old deletions. After the day's first run it does nothing. */
export function takeDailyCare(store: Store): Promise<void> {
  return turns.write(() => doWhatIsDue(store));
}
