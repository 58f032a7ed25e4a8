import { getRandomValues, randomUUID } from 'expo-crypto';
import { type ReactNode, useState } from 'react';

import { useStore } from '@/data/engine/live/live';
import { startBackup } from '@/data/online/backup/backup';
import { readRecoveryKey, RECOVERY_KEY_BYTES } from '@/domain/sync/recovery-key';
import { useText } from '@/i18n';
import { Text } from '@/ui/content/text';
import { Button } from '@/ui/controls/button';

import { backupServices } from '../shared/backup-services';
import { FormScreen } from '../shared/form-screen';
import { mayUpload } from '../shared/may-upload';
import { useRequest } from '../shared/use-request';
import { KeyCard, KeyField } from './key-parts';

interface NewBackupProps {
  replaces: string | undefined;
  onClose: () => void;
}

/** Shows a new key and has it typed back. Until then nothing changes, here or on the server. */
export function NewBackup({ replaces, onClose }: NewBackupProps): ReactNode {
  const { t } = useText();
  const store = useStore();
  const [made] = useState(() => ({
    vaultId: randomUUID(),
    key: getRandomValues(new Uint8Array(RECOVERY_KEY_BYTES)),
  }));
  const [confirming, setConfirming] = useState(false);
  const [typed, setTyped] = useState('');
  const [error, setError] = useState<string>();
  const start = useRequest(async () => {
    if (await mayUpload(store)) {
      await startBackup(backupServices(store), { ...made, replaces });
      onClose();
    }
  });

  function submit(): void {
    const key = readRecoveryKey(typed);
    if (key?.join() === made.key.join()) {
      setError(undefined);
      void start.run();
    } else {
      setError(t(key ? 'backup.key.notThisKey' : 'backup.key.mistyped'));
    }
  }

  const screen = { title: t('backup.key.title'), accent: 'money', onClose } as const;
  return confirming ? (
    <FormScreen
      {...screen}
      saveLabel={t('backup.sync.turnOn')}
      onSave={submit}
      busy={start.busy}
      error={start.errors.form}
    >
      <Text tone="muted">{t('backup.key.confirm')}</Text>
      <KeyField value={typed} error={error} onChangeText={setTyped} onSubmitEditing={submit} />
      <Button
        small
        variant="ghost"
        label={t('backup.key.showAgain')}
        onPress={() => setConfirming(false)}
      />
    </FormScreen>
  ) : (
    <FormScreen {...screen} saveLabel={t('backup.key.saved')} onSave={() => setConfirming(true)}>
      <KeyCard recoveryKey={made.key} />
    </FormScreen>
  );
}
