import { router } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';

import { useLive } from '@/data/engine/live/live';
import { quietBackupReminder } from '@/data/online/backup/reminder';
import { backupTrouble, markDeletionTold, type Trouble } from '@/data/online/backup/trouble';
import { useText } from '@/i18n';
import { Row } from '@/ui/content/stack';
import { Text } from '@/ui/content/text';
import { Button, IconButton } from '@/ui/controls/button';
import { Card } from '@/ui/layout/card';
import { Notice, type Offer } from '@/ui/layout/notice';

import { useAction } from '../shared/use-action';
import { useExport } from './use-export';

function openBackup(): void {
  router.push('/backup-restore');
}

/** On Home: the records have long had no copy. */
export function BackupReminder(): ReactNode {
  const { t } = useText();
  const { start, progress } = useExport();
  const quiet = useAction(quietBackupReminder);
  return (
    <Card
      title={t('backup.reminder.title')}
      aside={
        <IconButton
          icon={X}
          variant="ghost"
          label={t('backup.reminder.later')}
          onPress={() => void quiet.run()}
        />
      }
    >
      <Text variant="caption">{t('backup.reminder.text')}</Text>
      <Row wrap>
        <Button small variant="tinted" label={t('backup.sync.turnOn')} onPress={openBackup} />
        <Button
          small
          variant="secondary"
          label={t('backup.export.title')}
          busy={progress !== null}
          onPress={start}
        />
      </Row>
    </Card>
  );
}

/** On Home: the records are not being kept safe as the user thinks. */
export function BackupTroubleNotice(): ReactNode {
  const { t } = useText();
  const trouble = useLive(backupTrouble);
  const told = useAction(markDeletionTold);
  if (!trouble) {
    return null;
  }
  const signIn = { label: t('backup.trouble.signIn'), onPress: () => router.push('/sign-in') };
  const review = { label: t('backup.sync.review'), onPress: openBackup };
  const remedies: Record<Trouble, Offer> = {
    accountDeleted: { label: t('backup.trouble.told'), onPress: () => void told.run() },
    signInEnded: signIn,
    signInEndedSync: signIn,
    stopped: review,
    stalled: review,
    folder: { ...review, onPress: () => router.push('/copies') },
  };
  return (
    <Notice
      icon={CloudOff}
      tone="warning"
      text={t(`backup.trouble.${trouble}`)}
      action={remedies[trouble]}
    />
  );
}
