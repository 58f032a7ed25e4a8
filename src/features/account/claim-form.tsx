import { type ReactNode, useState } from 'react';

import type { Wire } from '@/data/online/api/contract';
import { useText } from '@/i18n';
import { Text } from '@/ui/content/text';

import { FormScreen } from '../shared/form-screen';
import { firstError, useRequest } from '../shared/use-request';
import { CodeStep, useMailing } from './code-step';

interface ClaimFormProps {
  form: Pick<Wire<'SignUp'>, 'email' | 'handle' | 'password'>;
  onSession: (session: Wire<'Session'>) => Promise<void>;
  onBack: () => void;
}

/** Finishes a sign-up whose address someone else has typed into their account. */
export function ClaimForm({ form, onSession, onBack }: ClaimFormProps): ReactNode {
  const { t, language } = useText();
  const { email } = form;
  const [code, setCode] = useState('');
  const mailing = useMailing((server) =>
    server.callPublic('post /auth/email-claim', { json: { email, language } }),
  );
  const finish = useRequest(async (server) =>
    onSession(await server.authenticate('post /auth/sign-up', { ...form, code })),
  );
  const asked = mailing.state !== 'unasked';
  const step = asked ? finish : mailing;
  const submit = (): void => void step.run();
  const { code: codeError, ...otherErrors } = finish.errors;
  return (
    <FormScreen
      title={t('online.email.claimTitle')}
      accent="xp"
      onClose={undefined}
      onBack={onBack}
      saveLabel={t(asked ? 'online.account.create' : 'online.reset.send')}
      onSave={submit}
      busy={step.busy}
      error={firstError(otherErrors, mailing.errors)}
    >
      {asked ? (
        <CodeStep
          mailing={mailing}
          sentText={t('online.email.sent', { email })}
          code={code}
          error={codeError}
          onChange={setCode}
          onSubmit={submit}
        />
      ) : (
        <Text tone="muted">{t('online.email.claimBody', { email })}</Text>
      )}
    </FormScreen>
  );
}
