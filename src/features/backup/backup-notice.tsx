import { router } from 'expo-router';
import Cloud from 'lucide-react-native/icons/cloud';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';

import { useLive } from '@/data/engine/live/live';
import type { Reader } from '@/data/engine/store/reader';
import { activeBackup } from '@/data/online/backup/link';
import { needsBackupReminder, quietBackupReminder } from '@/data/online/backup/reminder';
import { useText } from '@/i18n';
import { Row } from '@/ui/content/stack';
import { Text } from '@/ui/content/text';
import { Button, IconButton } from '@/ui/controls/button';
import { Card } from '@/ui/layout/card';
import { Notice } from '@/ui/layout/notice';

import { useIsSample } from '../shared/session';
import { useAction } from '../shared/use-action';
import { useExport } from './use-export';

async function noticeDue(db: Reader): Promise<'stopped' | 'reminder' | null> {
  if ((await activeBackup(db))?.stopped) {
    return 'stopped';
  }
  return (await needsBackupReminder(db)) ? 'reminder' : null;
}

function openBackup(): void {
  router.push('/backup-restore');
}

function Reminder(): ReactNode {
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

/** On Home: sync has stopped, or there has long been no copy of the records. */
export function BackupNotice(): ReactNode {
  const { t } = useText();
  const due = useLive(noticeDue);
  if (useIsSample() || !due) {
    return null;
  }
  return due === 'reminder' ? (
    <Reminder />
  ) : (
    <Notice
      icon={Cloud}
      tone="warning"
      text={t('backup.sync.status.stopped')}
      action={{ label: t('backup.sync.review'), onPress: openBackup }}
    />
  );
}
