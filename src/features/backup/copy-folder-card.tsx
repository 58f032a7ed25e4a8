import Folder from 'lucide-react-native/icons/folder';
import FolderX from 'lucide-react-native/icons/folder-x';
import { type ReactNode, useState } from 'react';

import { copyDatabase } from '@/data/device-store';
import { useLive, useStore } from '@/data/engine/live/live';
import type { Change } from '@/data/engine/store/change';
import type { Reader } from '@/data/engine/store/reader';
import { COPY_FOLDER, type CopyFolder } from '@/data/transfer/copies/folder';
import { useText } from '@/i18n';
import { chooseFolder, lastNameIn } from '@/platform/files/chosen-folder';
import { Card } from '@/ui/layout/card';
import { ListRow } from '@/ui/layout/list-row';
import { showSnackbar } from '@/ui/overlays/overlays';

import { useAction } from '../shared/use-action';
import { saveToFolder } from './daily-care';
import { dayAndTime } from './when';

function copyFolder(db: Reader): Promise<CopyFolder | null> {
  return db.getLocal(COPY_FOLDER);
}

function setCopyFolder(change: Change, folder: CopyFolder | null): Promise<void> {
  return change.setLocal(COPY_FOLDER, folder);
}

export function CopyFolderCard({ onCopied }: { onCopied: () => void }): ReactNode {
  const { t, format } = useText();
  const store = useStore();
  const folder = useLive(copyFolder);
  const set = useAction(setCopyFolder);
  const [isBusy, setBusy] = useState(false);

  async function choose(): Promise<void> {
    const uri = await chooseFolder();
    if (uri) {
      const files = uri === folder?.uri ? folder.files : [];
      const chosen = { uri, files, savedAt: null, hasFailed: false };
      await set.run(chosen);
      await saveToFolder(store, chosen, await copyDatabase(store, 'daily'));
      onCopied();
    }
  }

  function start(): void {
    setBusy(true);
    void choose()
      .catch(() => showSnackbar({ message: t('backup.copies.folder.failed') }))
      .finally(() => setBusy(false));
  }

  function statusOf({ hasFailed, savedAt }: CopyFolder): string {
    if (hasFailed || savedAt === null) {
      return t(hasFailed ? 'backup.copies.folder.failed' : 'backup.export.working');
    }
    return t('backup.copies.folder.saved', { when: dayAndTime(format, savedAt) });
  }

  return (
    <Card rows>
      <ListRow
        icon={Folder}
        tone={folder?.hasFailed ? 'warning' : 'tasks'}
        title={folder ? lastNameIn(folder.uri) : t('backup.copies.folder.choose')}
        subtitle={folder ? statusOf(folder) : t('backup.copies.folder.about')}
        chevron
        disabled={isBusy}
        onPress={start}
      />
      {folder && (
        <ListRow
          icon={FolderX}
          tone="gray"
          title={t('backup.copies.folder.stop')}
          onPress={() => void set.run(null)}
        />
      )}
    </Card>
  );
}
