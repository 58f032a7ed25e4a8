import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { keepProfile, refreshProfile } from '@/data/online/account/session';
import { signedInAccount } from '@/data/online/api/owner';
import { useText } from '@/i18n';
import { Text } from '@/ui/content/text';
import { Button } from '@/ui/controls/button';
import { showToast } from '@/ui/overlays/overlays';

import { FormScreen } from '../shared/form-screen';
import { useDraft } from '../shared/use-draft';
import { firstError, useRequest } from '../shared/use-request';
import { useSnapshot } from '../shared/use-snapshot';
import { CodeStep, useMailing } from './code-step';
import { EmailField, PasswordField } from './fields';

interface EmailFormProps {
  current: string;
  startsAsChange: boolean;
}

/** Confirms the account's address, or a new one in its place. */
function EmailForm({ current, startsAsChange }: EmailFormProps): ReactNode {
  const { t, language } = useText();
  const [isChange, setIsChange] = useState(startsAsChange);
  const draft = useDraft({ email: '', currentPassword: '', code: '' });
  const { currentPassword, code } = draft.values;
  const email = isChange ? draft.values.email.trim() : current;

  function done(): void {
    showToast(t(isChange ? 'online.email.changed' : 'online.email.confirmed'));
    draft.leave('/profile');
  }

  const mailing = useMailing(async (server) => {
    if (!isChange) {
      return server.call('post /me/email/code', { json: { language } });
    }
    const json = { email, currentPassword, language };
    const { awaitsCode } = await server.call('put /me/email', { json });
    if (!awaitsCode) {
      await refreshProfile(server);
      done();
    }
    return awaitsCode;
  });
  const finish = useRequest(async (server) => {
    await server.save(keepProfile, await server.call('post /me/email/confirm', { json: { code } }));
    done();
  });

  const asked = mailing.state !== 'unasked';
  const step = asked ? finish : mailing;
  const submit = (): void => void step.run();
  const { code: codeError, ...otherErrors } = finish.errors;
  const firstLabel = isChange ? 'online.email.next' : 'online.reset.send';
  return (
    <FormScreen
      title={t(isChange ? 'online.email.change' : 'online.email.confirm')}
      accent="xp"
      {...(asked && { onClose: undefined, onBack: mailing.startOver })}
      saveLabel={t(asked ? 'online.email.finish' : firstLabel)}
      onSave={submit}
      busy={step.busy}
      error={asked ? firstError(otherErrors, mailing.errors) : mailing.errors.form}
    >
      {asked && (
        <CodeStep
          mailing={mailing}
          sentText={t('online.email.sent', { email })}
          code={code}
          error={codeError}
          onChange={(typed) => draft.set({ code: typed })}
          onSubmit={submit}
        />
      )}
      {!asked && isChange && (
        <>
          <EmailField
            label={t('online.email.new')}
            value={draft.values.email}
            error={mailing.errors.email}
            onChangeText={(typed) => draft.set({ email: typed })}
          />
          <PasswordField
            label={t('online.account.currentPassword')}
            value={currentPassword}
            error={mailing.errors.currentPassword}
            onChangeText={(typed) => draft.set({ currentPassword: typed })}
            onSubmitEditing={submit}
          />
        </>
      )}
      {!asked && !isChange && (
        <>
          <Text tone="muted">{t('online.email.confirmBody', { email })}</Text>
          <Button
            label={t('online.email.useAnother')}
            variant="ghost"
            small
            onPress={() => setIsChange(true)}
          />
        </>
      )}
    </FormScreen>
  );
}

export function EmailFormScreen(): ReactNode {
  const { mode } = useLocalSearchParams<{ mode?: string }>();
  const account = useSnapshot(signedInAccount);
  const confirms = mode === 'confirm' && account?.emailNeeds !== 'change';
  return account === undefined ? null : (
    <EmailForm current={account?.email ?? ''} startsAsChange={!confirms} />
  );
}
