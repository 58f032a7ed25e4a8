import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { checkServer } from '@/data/online/account/own-server';
import { signOut } from '@/data/online/account/session';
import { signedInAccount } from '@/data/online/api/owner';
import type { Server } from '@/data/online/api/server';
import { useText } from '@/i18n';
import { ownServer } from '@/platform/security/own-server';
import { Text } from '@/ui/content/text';
import { Button } from '@/ui/controls/button';
import { TextField } from '@/ui/controls/text-field';
import { confirm, showToast } from '@/ui/overlays/overlays';

import { FormScreen } from '../shared/form-screen';
import { goBack } from '../shared/navigation';
import { openSession, useSession } from '../shared/session';
import { useRequest } from '../shared/use-request';
import { AS_TYPED } from './fields';

export function ServerFormScreen(): ReactNode {
  const { t } = useText();
  const [chosen] = useState(ownServer.read);
  const [typed, setTyped] = useState(chosen ?? '');

  async function mayLeave(server: Server): Promise<boolean> {
    const account = await server.store.read(signedInAccount);
    if (!account) {
      return true;
    }
    const sure = await confirm({
      title: t('online.server.switchTitle'),
      message: t('online.server.switchBody', { handle: account.handle }),
      confirmLabel: t('online.server.switch'),
    });
    if (sure) {
      await signOut(server);
    }
    return sure;
  }

  const { run, busy, errors } = useRequest(async (server, address: string | null) => {
    const url = address === null ? null : await checkServer(address);
    if (url === chosen) {
      goBack('/settings');
    } else if (await mayLeave(server)) {
      ownServer.write(url);
      router.dismissTo('/');
      // Everything that knew the old server ends with the store.
      await openSession(useSession.getState().name);
      showToast(t('online.server.changed'));
    }
  });
  const submit = (): void => void run(typed);
  return (
    <FormScreen
      title={t('online.server.title')}
      accent="xp"
      saveLabel={t('online.server.use')}
      onSave={submit}
      busy={busy}
      error={errors.form}
    >
      <Text tone="muted">{t('online.server.body')}</Text>
      <TextField
        label={t('online.server.address')}
        hint={t('online.server.hint')}
        inputMode="url"
        autoComplete="off"
        {...AS_TYPED}
        value={typed}
        error={errors.address}
        onChangeText={setTyped}
        onSubmitEditing={submit}
      />
      {chosen !== null && (
        <Button
          label={t('online.server.useDefault')}
          variant="ghost"
          small
          onPress={() => void run(null)}
        />
      )}
    </FormScreen>
  );
}
