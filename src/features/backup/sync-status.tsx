import Cloud from 'lucide-react-native/icons/cloud';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import KeyRound from 'lucide-react-native/icons/key-round';
import { type ReactNode, useState } from 'react';

import type { Wire } from '@/data/online/api/contract';
import { heldRecoveryKey } from '@/data/online/backup/backup';
import type { BackupLink } from '@/data/online/backup/link';
import { useText } from '@/i18n';
import { secrets } from '@/platform/security/secrets';
import { ProgressBar } from '@/ui/content/progress-bar';
import { Text } from '@/ui/content/text';
import { Button } from '@/ui/controls/button';
import { Card } from '@/ui/layout/card';
import { ListRow } from '@/ui/layout/list-row';
import { Sheet } from '@/ui/overlays/sheet';

import { useActivity } from './activity';
import { KeyCard } from './key-parts';
import { useSyncStatus } from './use-sync-status';
import { dayAndTime } from './when';

const MEGABYTE = 1024 * 1024;
const NEARLY_FULL = 0.8;

export function StatusCard({ link }: { link: BackupLink }): ReactNode {
  const { t, format } = useText();
  const status = useSyncStatus(link);
  const { phase, progress, syncNow } = useActivity();
  const title = t(`backup.sync.status.${status}`);
  const isFailing = status === 'offline' || status === 'failed';
  return (
    <Card testID="sync-status">
      <ListRow
        icon={status === 'synced' ? CloudCheck : Cloud}
        tone={isFailing || link.stopped ? 'warning' : 'money'}
        title={title}
        subtitle={
          link.syncedAt
            ? t('backup.sync.lastSynced', { when: dayAndTime(format, link.syncedAt) })
            : undefined
        }
      />
      {progress && <ProgressBar value={progress.done / progress.total} label={title} />}
      {isFailing && <Text variant="caption">{t('backup.sync.willRetry')}</Text>}
      <Button
        small
        variant="secondary"
        label={t('backup.sync.now')}
        busy={phase === 'syncing'}
        onPress={syncNow}
      />
    </Card>
  );
}

export function StorageCard({ status }: { status: Wire<'VaultStatus'> }): ReactNode {
  const { t, format } = useText();
  const used = status.vault?.usedBytes ?? 0;
  const share = used / status.quotaBytes;
  const megabytes = (bytes: number): string =>
    format.number(Math.ceil((bytes / MEGABYTE) * 10) / 10, 1);
  return (
    <Card
      title={t('backup.sync.storage')}
      aside={t('backup.sync.used', { used: megabytes(used), quota: megabytes(status.quotaBytes) })}
    >
      <ProgressBar value={share} tone={share < NEARLY_FULL ? 'money' : 'warning'} />
    </Card>
  );
}

export function ShowKey(): ReactNode {
  const { t } = useText();
  const [key, setKey] = useState<Uint8Array | null>(null);
  return (
    <Card rows>
      <ListRow
        icon={KeyRound}
        tone="warning"
        title={t('backup.key.show')}
        chevron
        onPress={() => void heldRecoveryKey(secrets).then(setKey)}
      />
      {key && (
        <Sheet title={t('backup.key.title')} onClose={() => setKey(null)}>
          <KeyCard recoveryKey={key} />
        </Sheet>
      )}
    </Card>
  );
}
