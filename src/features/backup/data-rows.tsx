import { router } from 'expo-router';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Cloud from 'lucide-react-native/icons/cloud';
import History from 'lucide-react-native/icons/history';
import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';

import { useLive } from '@/data/engine/live/live';
import type { Reader } from '@/data/engine/store/reader';
import { dataOwner } from '@/data/online/api/owner';
import { activeBackup, BACKUP_LINK, type BackupLink } from '@/data/online/backup/link';
import { useText } from '@/i18n';
import { Text } from '@/ui/content/text';
import { ListRow } from '@/ui/layout/list-row';

import { ExportRow } from './export-row';
import { useSyncStatus } from './use-sync-status';

async function backupState(db: Reader): Promise<BackupLink | 'signInToResume' | 'off'> {
  const [owner, link] = [await dataOwner(db), await db.getLocal(BACKUP_LINK)];
  const isPaused = link && link.userId === owner?.userId;
  return (await activeBackup(db)) ?? (isPaused ? 'signInToResume' : 'off');
}

function StatusLine({ link }: { link: BackupLink }): ReactNode {
  const { t } = useText();
  const status = useSyncStatus(link);
  return (
    <Text variant="caption" tone={status === 'stopped' ? 'warning' : 'muted'}>
      {t(`backup.sync.status.${status}`)}
    </Text>
  );
}

export function DataRows(): ReactNode {
  const { t } = useText();
  const state = useLive(backupState) ?? 'off';
  return (
    <>
      <ListRow
        icon={Cloud}
        tone="money"
        title={t('backup.sync.title')}
        subtitle={
          typeof state === 'string' ? t(`backup.sync.${state}`) : <StatusLine link={state} />
        }
        chevron
        onPress={() => router.push('/backup-restore')}
      />
      <ExportRow />
      <ListRow
        icon={ArchiveRestore}
        tone="habits"
        title={t('backup.restore.title')}
        subtitle={t('backup.restore.about')}
        chevron
        onPress={() => router.push('/restore')}
      />
      <ListRow
        icon={History}
        tone="tasks"
        title={t('backup.copies.title')}
        subtitle={t('backup.copies.about')}
        chevron
        onPress={() => router.push('/copies')}
      />
      <ListRow
        icon={Undo2}
        tone="gray"
        title={t('backup.deleted.title')}
        subtitle={t('backup.deleted.about')}
        chevron
        onPress={() => router.push('/recently-deleted')}
      />
    </>
  );
}

export function DeleteAllRow(): ReactNode {
  const { t } = useText();
  return (
    <ListRow
      icon={Trash}
      tone="danger"
      titleTone="danger"
      title={t('backup.erase.title')}
      chevron
      onPress={() => router.push('/delete-all')}
    />
  );
}
