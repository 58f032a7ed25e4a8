import { type ReactNode, useState } from 'react';

import type { Wire } from '@/data/online/api/contract';
import { useText } from '@/i18n';
import { Text } from '@/ui/content/text';

import { FormScreen } from '../shared/form-screen';
import { useRequest } from '../shared/use-request';
import { CodeStep, useMailing } from './code-step';
import { EmailField, PasswordField } from './fields';

interface ResetFormProps {
  initialEmail: string;
  onSession: (session: Wire<'Session'>) => Promise<void>;
  onBack: () => void;
}

export function ResetForm({ initialEmail, onSession, onBack }: ResetFormProps): ReactNode {
  const { t, language } = useText();
  const [typedEmail, setEmail] = useState(initialEmail);
  const [code, setCode] = useState('');
  const [newPassword, setNewPassword] = useState('');
  const email = typedEmail.trim();

  const send = useMailing((server) =>
    server.callPublic('post /auth/password-reset', { json: { email, language } }),
  );
  const finish = useRequest(async (server) => {
    const form = { email, code, newPassword };
    await onSession(await server.authenticate('post /auth/password-reset/confirm', form));
  });

  const sent = send.state !== 'unasked';
  const step = sent ? finish : send;
  const submit = (): void => void step.run();
  return (
    <FormScreen
      title={t('online.reset.title')}
      accent="xp"
      onClose={undefined}
      onBack={sent ? send.startOver : onBack}
      saveLabel={t(sent ? 'online.reset.finish' : 'online.reset.send')}
      onSave={submit}
      busy={step.busy}
      error={step.errors.form ?? send.errors.form}
    >
      {sent ? (
        <CodeStep
          mailing={send}
          sentText={t('online.reset.sent', { email })}
          code={code}
          error={finish.errors.code}
          onChange={setCode}
        >
          <PasswordField
            isNew
            label={t('online.account.newPassword')}
            value={newPassword}
            error={finish.errors.newPassword}
            onChangeText={setNewPassword}
            onSubmitEditing={submit}
          />
        </CodeStep>
      ) : (
        <>
          <Text tone="muted">{t('online.reset.body')}</Text>
          <EmailField
            value={typedEmail}
            error={send.errors.email}
            onChangeText={setEmail}
            onSubmitEditing={submit}
          />
        </>
      )}
    </FormScreen>
  );
}
