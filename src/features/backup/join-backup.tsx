import { type ReactNode, useState } from 'react';

import { useStore } from '@/data/engine/live/live';
import type { Wire } from '@/data/online/api/contract';
import { joinBackup } from '@/data/online/backup/backup';
import { readRecoveryKey } from '@/domain/sync/recovery-key';
import { useText } from '@/i18n';
import { Text } from '@/ui/content/text';
import { Button } from '@/ui/controls/button';
import { FieldError } from '@/ui/controls/field';

import { backupServices } from '../shared/backup-services';
import { mayUpload } from '../shared/may-upload';
import { useRequest } from '../shared/use-request';
import { useActivity } from './activity';
import { BackupFrame } from './backup-frame';
import { KeyField } from './key-parts';

interface JoinBackupProps {
  vault: Wire<'Vault'>;
  /** Why the key is needed again, if this device once synced. */
  notice: ReactNode;
  /** The other ways on. */
  children: ReactNode;
}

export function JoinBackup({ vault, notice, children }: JoinBackupProps): ReactNode {
  const { t } = useText();
  const store = useStore();
  const [typed, setTyped] = useState('');
  const [error, setError] = useState<string>();
  const join = useRequest(async () => {
    const key = readRecoveryKey(typed);
    if (key && !(await mayUpload(store))) {
      return;
    }
    if (key && (await joinBackup(backupServices(store), vault, key))) {
      useActivity.getState().syncNow();
    } else {
      setError(t(key ? 'backup.key.wrong' : 'backup.key.mistyped'));
    }
  });
  const submit = (): void => void join.run();
  const footer = (
    <>
      <FieldError error={join.errors.form} />
      <Button label={t('backup.key.joinAction')} busy={join.busy} onPress={submit} />
    </>
  );
  return (
    <BackupFrame footer={footer}>
      {notice}
      <Text variant="strong" level={2}>
        {t('backup.key.joinTitle')}
      </Text>
      <Text tone="muted">{t('backup.key.join')}</Text>
      <KeyField value={typed} error={error} onChangeText={setTyped} onSubmitEditing={submit} />
      {children}
    </BackupFrame>
  );
}
