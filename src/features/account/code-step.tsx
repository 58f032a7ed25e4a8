import MailCheck from 'lucide-react-native/icons/mail-check';
import MailWarning from 'lucide-react-native/icons/mail-warning';
import { type ReactNode, useState } from 'react';

import { failedWith } from '@/data/online/api/failure';
import type { Server } from '@/data/online/api/server';
import { useText } from '@/i18n';
import { Button } from '@/ui/controls/button';
import { TextField } from '@/ui/controls/text-field';
import { Notice } from '@/ui/layout/notice';
import { showToast } from '@/ui/overlays/overlays';

import { type RequestHandle, useRequest } from '../shared/use-request';

export interface Mailing extends RequestHandle<[]> {
  /** What became of the latest mail. The server goes on trying one that is `delayed`. */
  state: 'unasked' | 'sent' | 'delayed';
  startOver: () => void;
}

/** Asks for a mailed code. `ask` resolves to false if it turned out that none is needed. */
export function useMailing(ask: (server: Server) => Promise<boolean | void>): Mailing {
  const { t } = useText();
  const [state, setState] = useState<Mailing['state']>('unasked');
  const request = useRequest(async (server) => {
    try {
      if ((await ask(server)) === false) {
        return;
      }
    } catch (error) {
      if (!failedWith(error, 'mail_delayed')) {
        throw error;
      }
      setState('delayed');
      return;
    }
    if (state !== 'unasked') {
      showToast(t('online.reset.sentAgain'));
    }
    setState('sent');
  });
  return { ...request, state, startOver: () => setState('unasked') };
}

interface CodeStepProps {
  mailing: Mailing;
  sentText: string;
  code: string;
  error: string | undefined;
  onChange: (code: string) => void;
  onSubmit?: () => void;
  /** Further fields. */
  children?: ReactNode;
}

export function CodeStep({
  mailing,
  sentText,
  code,
  children,
  ...field
}: CodeStepProps): ReactNode {
  const { t } = useText();
  return (
    <>
      {mailing.state === 'sent' ? (
        <Notice icon={MailCheck} tone="xp" text={sentText} />
      ) : (
        <Notice icon={MailWarning} tone="warning" text={t('online.failures.mail_delayed')} />
      )}
      <TextField
        label={t('online.reset.code')}
        inputMode="numeric"
        autoComplete="one-time-code"
        maxLength={32}
        value={code}
        error={field.error}
        onChangeText={field.onChange}
        onSubmitEditing={field.onSubmit}
      />
      {children}
      <Button
        label={t('online.reset.sendAgain')}
        variant="ghost"
        small
        busy={mailing.busy}
        onPress={() => void mailing.run()}
      />
    </>
  );
}
