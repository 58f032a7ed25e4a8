import type { ReactNode } from 'react';

import { keepProfile } from '@/data/online/account/session';
import { signedInAccount } from '@/data/online/api/owner';
import { bareHandle } from '@/domain/handle';
import { useText } from '@/i18n';
import { Text } from '@/ui/content/text';
import { showToast } from '@/ui/overlays/overlays';

import { FormScreen } from '../shared/form-screen';
import { useDraft } from '../shared/use-draft';
import { useRequest } from '../shared/use-request';
import { useSnapshot } from '../shared/use-snapshot';
import { HandleField, PasswordField } from './fields';

function HandleForm({ current }: { current: string }): ReactNode {
  const { t } = useText();
  const draft = useDraft({ handle: current });
  const { run, busy, errors } = useRequest(async (server) => {
    const json = { handle: bareHandle(draft.values.handle) };
    await server.save(keepProfile, await server.call('put /me/handle', { json }));
    showToast(t('common.saved'));
    draft.leave('/profile');
  });
  const submit = (): void => void run();
  return (
    <FormScreen
      title={t('online.account.changeHandle')}
      accent="xp"
      onSave={submit}
      busy={busy}
      error={errors.form}
    >
      <HandleField
        value={draft.values.handle}
        error={errors.handle}
        onChangeText={(handle) => draft.set({ handle })}
        onSubmitEditing={submit}
      />
    </FormScreen>
  );
}

export function HandleFormScreen(): ReactNode {
  const account = useSnapshot(signedInAccount);
  return account === undefined ? null : <HandleForm current={account?.handle ?? ''} />;
}

export function PasswordFormScreen(): ReactNode {
  const { t } = useText();
  const draft = useDraft({ currentPassword: '', newPassword: '' });
  const { run, busy, errors } = useRequest(async (server) => {
    await server.call('put /me/password', { json: draft.values });
    showToast(t('online.account.passwordChanged'));
    draft.leave('/profile');
  });
  const submit = (): void => void run();
  return (
    <FormScreen
      title={t('online.account.changePassword')}
      accent="xp"
      onSave={submit}
      busy={busy}
      error={errors.form}
    >
      <PasswordField
        label={t('online.account.currentPassword')}
        value={draft.values.currentPassword}
        error={errors.currentPassword}
        onChangeText={(currentPassword) => draft.set({ currentPassword })}
      />
      <PasswordField
        isNew
        label={t('online.account.newPassword')}
        value={draft.values.newPassword}
        error={errors.newPassword}
        onChangeText={(newPassword) => draft.set({ newPassword })}
        onSubmitEditing={submit}
      />
      <Text variant="caption">{t('online.account.signsOthersOut')}</Text>
    </FormScreen>
  );
}
