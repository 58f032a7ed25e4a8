import { type Href, router, useLocalSearchParams } from 'expo-router';
import Hourglass from 'lucide-react-native/icons/hourglass';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { type ReactNode, useRef, useState } from 'react';
import type { TextInput } from 'react-native';

import { useAppContext } from '@/data/engine/live/live';
import { type Account, dataOwner } from '@/data/online/api/owner';
import { bareHandle } from '@/domain/handle';
import { useText } from '@/i18n';
import { ownServer } from '@/platform/security/own-server';
import { Button } from '@/ui/controls/button';
import { Segmented } from '@/ui/controls/segmented';
import { Card } from '@/ui/layout/card';
import { EmptyState, Notice } from '@/ui/layout/notice';
import { Screen } from '@/ui/layout/screen';

import { FormScreen } from '../shared/form-screen';
import { goBack } from '../shared/navigation';
import { useServer } from '../shared/server';
import { useRequest } from '../shared/use-request';
import { useSnapshot } from '../shared/use-snapshot';
import { ClaimForm } from './claim-form';
import { EmailField, HandleField, PasswordField } from './fields';
import { ResetForm } from './reset-form';
import { ServerRow } from './server-row';
import { useArrival } from './use-arrival';

type Mode = 'in' | 'up' | 'reset' | 'claim';

/** `next` is followed only if it is one of the app's own paths. */
function moveOn(next: string | undefined): void {
  if (next && /^(\/[\w-]+)+$/.test(next)) {
    router.replace(next as Href);
  } else {
    goBack();
  }
}

function SignInForm({ owner }: { owner: Account | null }): ReactNode {
  const { t } = useText();
  const { onboarded } = useAppContext().settings;
  const params = useLocalSearchParams<{ mode?: string; next?: string }>();
  const [mode, setMode] = useState<Mode>(params.mode === 'up' ? 'up' : 'in');
  const [email, setEmail] = useState(
    mode === 'in' && owner?.status !== 'deleted' ? (owner?.email ?? '') : '',
  );
  const [handle, setHandle] = useState('');
  const [password, setPassword] = useState('');
  const handleInput = useRef<TextInput>(null);
  const passwordInput = useRef<TextInput>(null);
  const { arrive, question } = useArrival(() => moveOn(params.next));

  const credentials = { email: email.trim(), password };
  const signIn = useRequest(async (server) =>
    arrive(await server.authenticate('post /auth/sign-in', credentials)),
  );
  const newAccount = { ...credentials, handle: bareHandle(handle) };
  const signUp = useRequest(async (server) =>
    arrive(await server.authenticate('post /auth/sign-up', newAccount)),
  );

  if (question) {
    return question;
  }
  if (mode === 'reset') {
    return <ResetForm initialEmail={email} onSession={arrive} onBack={() => setMode('in')} />;
  }
  if (mode === 'claim') {
    return <ClaimForm form={newAccount} onSession={arrive} onBack={() => setMode('up')} />;
  }
  const isNew = mode === 'up';
  const { run, busy, waiting, failure, errors } = isNew ? signUp : signIn;
  const submit = (): void => void run();
  const options = [
    { value: 'in', label: t('online.account.signIn') },
    { value: 'up', label: t('online.account.create') },
  ] as const;
  return (
    <FormScreen
      title={t('online.account.title')}
      accent="xp"
      saveLabel={t(isNew ? 'online.account.create' : 'online.account.signIn')}
      onSave={submit}
      busy={busy}
      error={errors.form}
      footer={waiting && <Notice icon={Hourglass} tone="xp" text={t('online.startingWait')} />}
    >
      <Segmented
        tabs
        label={t('online.account.title')}
        options={options}
        value={mode}
        onChange={setMode}
      />
      <EmailField
        value={email}
        error={errors.email}
        onChangeText={setEmail}
        returnKeyType="next"
        onSubmitEditing={() => (isNew ? handleInput : passwordInput).current?.focus()}
      />
      {failure === 'email_taken' && (
        <Button
          label={t('online.email.claim')}
          variant="ghost"
          small
          onPress={() => setMode('claim')}
        />
      )}
      {isNew && (
        <HandleField
          ref={handleInput}
          value={handle}
          error={errors.handle}
          onChangeText={setHandle}
          returnKeyType="next"
          onSubmitEditing={() => passwordInput.current?.focus()}
        />
      )}
      <PasswordField
        ref={passwordInput}
        isNew={isNew}
        value={password}
        error={errors.password}
        onChangeText={setPassword}
        returnKeyType="go"
        onSubmitEditing={submit}
      />
      {isNew ? (
        <Notice icon={ShieldCheck} tone="money" text={t('online.account.privacy')} />
      ) : (
        <Button
          label={t('online.reset.forgot')}
          variant="ghost"
          small
          onPress={() => setMode('reset')}
        />
      )}
      {/* A new device has no Settings yet, and a password should not go to a forgotten choice. */}
      {(!onboarded || ownServer.read() !== null) && (
        <Card rows>
          <ServerRow />
        </Card>
      )}
    </FormScreen>
  );
}

export function SignInScreen(): ReactNode {
  const { t } = useText();
  const { unavailable } = useServer();
  const owner = useSnapshot(dataOwner);
  if (unavailable) {
    return (
      <Screen title={t('online.account.title')} accent="xp" onClose={goBack}>
        <EmptyState
          icon="users"
          title={t('online.solo')}
          text={t(`online.failures.${unavailable}`)}
          action={
            unavailable === 'no_server'
              ? { label: t('online.server.title'), onPress: () => router.push('/server-form') }
              : undefined
          }
        />
      </Screen>
    );
  }
  return owner === undefined ? null : <SignInForm owner={owner} />;
}
