import MailCheck from 'lucide-react-native/icons/mail-check';
import { type ReactNode, useState } from 'react';

import type { Wire } from '@/data/online/api/contract';
import { useText } from '@/i18n';
import { showToast } from '@/platform/feedback/toast';
import { Text } from '@/ui/content/text';
import { Button } from '@/ui/controls/button';
import { TextField } from '@/ui/controls/text-field';
import { Notice } from '@/ui/layout/notice';

import { FormScreen } from '../shared/form-screen';
import { useRequest } from '../shared/use-request';
import { EmailField, PasswordField } from './fields';

interface ResetFormProps {
  initialEmail: string;
  onSession: (session: Wire<'Session'>) => Promise<void>;
  onBack: () => void;
}

export function ResetForm({ initialEmail, onSession, onBack }: ResetFormProps): ReactNode {
  const { t, language } = useText();
  const [typedEmail, setEmail] = useState(initialEmail);
  const [sent, setSent] = useState(false);
  const [code, setCode] = useState('');
  const [newPassword, setNewPassword] = useState('');
  const email = typedEmail.trim();

  const send = useRequest(async (server) => {
    await server.callPublic('post /auth/password-reset', { json: { email, language } });
    if (sent) {
      showToast(t('online.reset.sentAgain'));
    }
    setSent(true);
  });
  const finish = useRequest(async (server) => {
    const json = { email, code: code.replace(/\D/g, ''), newPassword };
    await onSession(await server.callPublic('post /auth/password-reset/confirm', { json }));
  });

  const step = sent ? finish : send;
  const submit = (): void => void step.run();
  return (
    <FormScreen
      title={t('online.reset.title')}
      accent="xp"
      onClose={undefined}
      onBack={sent ? () => setSent(false) : onBack}
      saveLabel={t(sent ? 'online.reset.finish' : 'online.reset.send')}
      onSave={submit}
      busy={step.busy}
      error={step.errors.form ?? send.errors.form}
    >
      {sent ? (
        <>
          <Notice icon={MailCheck} tone="xp" text={t('online.reset.sent', { email })} />
          <TextField
            label={t('online.reset.code')}
            inputMode="numeric"
            autoComplete="one-time-code"
            value={code}
            error={finish.errors.code}
            onChangeText={setCode}
          />
          <PasswordField
            isNew
            label={t('online.account.newPassword')}
            value={newPassword}
            error={finish.errors.newPassword}
            onChangeText={setNewPassword}
            onSubmitEditing={submit}
          />
          <Button
            label={t('online.reset.sendAgain')}
            variant="ghost"
            small
            busy={send.busy}
            onPress={() => void send.run()}
          />
        </>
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
