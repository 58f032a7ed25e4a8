import Smartphone from 'lucide-react-native/icons/smartphone';
import UserRound from 'lucide-react-native/icons/user-round';
import { type ReactNode, useState } from 'react';

import { useLive } from '@/data/engine/live/live';
import { deleteAccount } from '@/data/online/account/session';
import { failedWith } from '@/data/online/api/failure';
import { dataOwner, signedInAccount } from '@/data/online/api/owner';
import { useText } from '@/i18n';
import { Text } from '@/ui/content/text';
import { Button } from '@/ui/controls/button';
import { TextField } from '@/ui/controls/text-field';
import { Card, SectionHeader } from '@/ui/layout/card';
import { ListRow } from '@/ui/layout/list-row';
import { Notice } from '@/ui/layout/notice';
import { Screen } from '@/ui/layout/screen';
import { confirm, showToast } from '@/ui/overlays/overlays';

import { eraseDevice } from '../shared/erase-device';
import { goBack } from '../shared/navigation';
import { openSignIn } from '../shared/online-parts';
import { failureText, useRequest } from '../shared/use-request';
import { ExportRow } from './export-row';
import { ownDataOnly } from './own-data-only';

function DeleteAll(): ReactNode {
  const { t } = useText();
  const owner = useLive(dataOwner);
  const hasAccount = owner ? owner.status !== 'deleted' : false;
  const [typed, setTyped] = useState('');
  const [refused, setRefused] = useState(false);
  const word = t('backup.erase.word');
  const instruction = t('backup.erase.field', { word });

  /** The server goes first: once the device is erased, nothing here can reach the account. */
  const erase = useRequest(async (server) => {
    let accountRemains = hasAccount;
    if (await server.store.read(signedInAccount)) {
      try {
        await deleteAccount(server);
        accountRemains = false;
      } catch (error) {
        // With no reply, or no session, there is no telling.
        const isUnknown = failedWith(error, 'offline', 'signed_out');
        const deviceOnly = await confirm({
          title: t(isUnknown ? 'backup.erase.unknownTitle' : 'backup.erase.unreachableTitle'),
          message: t('backup.erase.unreachable', { cause: failureText(t, error) }),
          confirmLabel: t('backup.erase.deviceOnly'),
          destructive: true,
        });
        if (!deviceOnly) {
          return;
        }
      }
    }
    if (await eraseDevice()) {
      showToast(t(accountRemains ? 'backup.erase.deviceDone' : 'backup.erase.done'));
    }
  });

  function submit(): void {
    const confirmed = ['DELETE', word].includes(typed.trim().toUpperCase());
    setRefused(!confirmed);
    if (confirmed) {
      void erase.run();
    }
  }

  const isSignedIn = owner?.status === 'signedIn';
  const leavesAccount = owner && hasAccount && !isSignedIn && !erase.busy;
  const footer = (
    <Button
      tone="danger"
      label={t(leavesAccount ? 'backup.erase.deviceOnly' : 'backup.erase.action')}
      busy={erase.busy}
      onPress={submit}
    />
  );
  return (
    <Screen title={t('backup.erase.title')} onBack={() => goBack()} footer={footer}>
      <SectionHeader title={t('backup.erase.goes')} />
      <Card rows>
        <ListRow icon={Smartphone} tone="danger" title={t('backup.erase.device')} />
        {isSignedIn && (
          <ListRow
            icon={UserRound}
            tone="danger"
            title={t('backup.erase.account')}
            subtitle={owner.email}
          />
        )}
      </Card>
      {leavesAccount ? (
        <Notice
          tone="warning"
          text={t('backup.erase.signedOut', { email: owner.email })}
          action={{ label: t('online.account.signIn'), onPress: () => openSignIn() }}
        />
      ) : null}
      <Text tone="muted">{t('backup.erase.final')}</Text>
      <Card rows>
        <ExportRow />
      </Card>
      <TextField
        label={instruction}
        value={typed}
        error={refused ? t('backup.erase.notTyped', { word }) : undefined}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        onChangeText={setTyped}
      />
    </Screen>
  );
}

export const DeleteAllScreen = ownDataOnly(DeleteAll);
