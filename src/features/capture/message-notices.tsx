import Check from 'lucide-react-native/icons/check';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';

import type { Reading } from '@/domain/capture/entries';
import { useText } from '@/i18n';
import { Notice } from '@/ui/layout/notice';

const FEES_SHOWN = 5;

/** What became of the pasted messages that add nothing. */
export function MessageNotices({
  notices,
  fees,
  added,
}: NonNullable<Reading['pasted']> & { added: number }): ReactNode {
  const { t } = useText();
  const listed = fees.slice(0, FEES_SHOWN).join(', ') + (fees.length > FEES_SHOWN ? '…' : '');
  return (
    <>
      {added > 0 && <Notice icon={Check} text={t('capture.messages.added', { count: added })} />}
      {notices > 0 && (
        <Notice icon={ShieldCheck} text={t('capture.messages.notices', { count: notices })} />
      )}
      {fees.length > 0 && (
        <Notice tone="warning" text={t('capture.messages.fees', { fees: listed })} />
      )}
    </>
  );
}
