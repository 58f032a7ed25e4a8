import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import { useAppContext, useStore } from '@/data/engine/live/live';
import { deleteBackup, leaveBackup } from '@/data/online/backup/backup';
import { useText } from '@/i18n';
import { FieldError } from '@/ui/controls/field';
import { Card } from '@/ui/layout/card';
import { ListRow } from '@/ui/layout/list-row';
import { confirm } from '@/ui/overlays/overlays';

import { backupServices } from '../shared/backup-services';
import { useRequest } from '../shared/use-request';

interface BackupOptionsProps {
  /** The backup on the server, if this device may replace or delete it. */
  vaultId: string | undefined;
  isLinked: boolean;
  onStartNew: () => void;
  onDeleted: () => void;
}

export function BackupOptions({
  vaultId,
  isLinked,
  onStartNew,
  onDeleted,
}: BackupOptionsProps): ReactNode {
  const { t } = useText();
  const services = backupServices(useStore());
  // Before onboarding the device is empty, and must not take the place of a backup.
  const replaceable = useAppContext().settings.onboarded ? vaultId : undefined;
  const request = useRequest((_server, work: () => Promise<void>) => work());

  async function ask(
    name: 'startNew' | 'turnOff' | 'remove',
    work: () => Promise<void>,
  ): Promise<void> {
    const agreed = await confirm({
      title: t(`backup.sync.${name}Title`),
      message: t(`backup.sync.${name}Message`),
      confirmLabel: t(name === 'remove' ? 'common.delete' : `backup.sync.${name}Confirm`),
      destructive: name !== 'turnOff',
    });
    if (agreed) {
      await request.run(work);
    }
  }

  if (!replaceable && !isLinked) {
    return null;
  }
  return (
    <>
      <Card rows>
        {replaceable ? (
          <ListRow
            icon={CloudUpload}
            tone="tasks"
            title={t('backup.sync.startNew')}
            subtitle={t('backup.sync.startNewAbout')}
            onPress={() => void ask('startNew', async () => onStartNew())}
          />
        ) : null}
        {isLinked && (
          <ListRow
            icon={CloudOff}
            tone="gray"
            title={t('backup.sync.turnOff')}
            onPress={() => void ask('turnOff', () => leaveBackup(services))}
          />
        )}
        {replaceable ? (
          <ListRow
            icon={Trash}
            tone="danger"
            titleTone="danger"
            title={t('backup.sync.remove')}
            onPress={() =>
              void ask('remove', () => deleteBackup(services, replaceable).then(onDeleted))
            }
          />
        ) : null}
      </Card>
      <FieldError error={request.errors.form} />
    </>
  );
}
